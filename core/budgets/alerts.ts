import { getDay } from '../calendar/dateTime';
import { getMonth, type LocalMonth } from '../calendar/day';
import { sumAmounts } from '../money/amount';
import type { Entry } from '../records/kinds';

import { getLimitStatus, getUsedPercent, type MonthLimits } from './limits';

export type BudgetedEntry = Pick<Entry, 'ledgerId' | 'type' | 'amountMinor' | 'categoryId' | 'occurredAt'>;

export interface EntryChanges {
  savedEntries: readonly BudgetedEntry[];
  /** The previous versions of the saved entries that already existed. */
  replacedEntries?: readonly BudgetedEntry[];
}

export interface CategoryAmount {
  categoryId: string;
  amountMinor: number;
}

export interface BudgetAlert {
  month: LocalMonth;
  /** Null for the monthly total. */
  categoryId: string | null;
  usedPercent: number;
}

interface MonthChange {
  month: LocalMonth;
  limits: MonthLimits;
  /** The month's expenses after the save. */
  expenses: readonly CategoryAmount[];
  /** The signed amounts that the save added to `expenses`. */
  deltas: readonly CategoryAmount[];
}

/** Returns the signed changes to the expenses of `ledgerId`. A replaced entry has a negative amount. */
export function groupDeltasByMonth(
  ledgerId: string,
  { savedEntries, replacedEntries = [] }: EntryChanges
): Map<LocalMonth, CategoryAmount[]> {
  const negatedEntries = replacedEntries.map((entry) => ({ ...entry, amountMinor: -entry.amountMinor }));
  const deltasByMonth = new Map<LocalMonth, CategoryAmount[]>();
  for (const entry of [...savedEntries, ...negatedEntries]) {
    if (entry.type !== 'expense' || entry.ledgerId !== ledgerId) continue;
    const month = getMonth(getDay(entry.occurredAt));
    const deltas = deltasByMonth.get(month) ?? [];
    deltas.push(entry);
    deltasByMonth.set(month, deltas);
  }
  return deltasByMonth;
}

function sumForLimit(amounts: readonly CategoryAmount[], categoryId: string | null): number {
  const matches = amounts.filter((amount) => categoryId === null || amount.categoryId === categoryId);
  return sumAmounts(matches.map(({ amountMinor }) => amountMinor));
}

/** Returns an alert for each limit whose status the save made more severe. */
export function findCrossedLimits({ month, limits, expenses, deltas }: MonthChange): BudgetAlert[] {
  const totalLimit = { categoryId: null, limitMinor: limits.totalLimitMinor };
  return [...limits.categoryLimits, totalLimit].flatMap(({ categoryId, limitMinor }) => {
    const addedMinor = sumForLimit(deltas, categoryId);
    if (limitMinor === null || addedMinor <= 0) return [];
    const spentMinor = sumForLimit(expenses, categoryId);
    if (getLimitStatus(spentMinor, limitMinor) === getLimitStatus(spentMinor - addedMinor, limitMinor)) return [];
    return [{ month, categoryId, usedPercent: getUsedPercent(spentMinor, limitMinor) }];
  });
}
