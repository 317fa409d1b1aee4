import { and, asc, eq, gt, gte, isNull } from 'drizzle-orm';

import type { LocalDay } from '@/core/calendar/day';

import type { QueryBuilder } from '../database';
import { dayTotals } from '../schema/dayTotals';
import { ledgers } from '../schema/records';

/** Returns the days from `startDay` on with an entry that the user logged or confirmed, in any ledger. */
export async function listLoggedDays(db: QueryBuilder, startDay: LocalDay): Promise<LocalDay[]> {
  const rows = await db
    .selectDistinct({ day: dayTotals.day })
    .from(ledgers)
    // A cross join fixes the loop order, so SQLite searches the primary key of `day_totals` once per ledger.
    .crossJoin(dayTotals)
    .where(
      and(
        isNull(ledgers.deletedAt),
        eq(dayTotals.ledgerId, ledgers.id),
        gte(dayTotals.day, startDay),
        gt(dayTotals.loggedCount, 0)
      )
    )
    .orderBy(asc(dayTotals.day));
  return rows.map(({ day }) => day);
}
