import { sql, type Placeholder, type SQL } from 'drizzle-orm';

import type { DayRange, LocalDay } from '@/core/calendar/day';

import { entries } from '../schema/records';

/** Matches the undeleted entries of a ledger, which is the condition that the `entries_by_time` index requires. */
export function isEntryInLedger(ledgerId: string | Placeholder): SQL {
  return sql`${entries.ledgerId} = ${ledgerId} and ${entries.deletedAt} is null`;
}

/** `occurredAt` starts with the entry's local day, so a range of days is a range of strings. */
export function isEntryInRange({ startDay, endDay }: Record<keyof DayRange, LocalDay | Placeholder>): SQL {
  return sql`${entries.occurredAt} >= ${startDay} and ${entries.occurredAt} < date(${endDay}, '+1 day')`;
}
