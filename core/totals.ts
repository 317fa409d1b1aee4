import type { LocalDay } from './calendar/day';
import type { EntryType } from './records/fields';

/** The sums of one ledger's entries on one day. Days without entries have no value. */
export interface DayTotal {
  day: LocalDay;
  incomeMinor: number;
  expenseMinor: number;
  /** The number of entries that the user logged or confirmed. 0 if a repeat rule generated all of them. */
  loggedCount: number;
}

export interface CategoryTotal {
  categoryId: string;
  type: EntryType;
  totalMinor: number;
}
