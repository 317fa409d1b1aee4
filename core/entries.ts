import type { LocalDay } from './calendar/day';
import type { EntryType } from './records/fields';
import type { Entry } from './records/kinds';

/** The fields that an entry's row displays. */
export type EntrySummary = Pick<
  Entry,
  'id' | 'type' | 'amountMinor' | 'categoryId' | 'occurredAt' | 'note' | 'attachmentKey' | 'repeatRuleId'
>;

/** An omitted field matches every entry. Both days are inclusive. */
export interface EntryFilter {
  type?: EntryType;
  categoryId?: string;
  startDay?: LocalDay;
  endDay?: LocalDay;
}

/** Positive for income and negative for an expense. */
export function getSignedAmount({ type, amountMinor }: Pick<Entry, 'type' | 'amountMinor'>): number {
  return type === 'income' ? amountMinor : -amountMinor;
}
