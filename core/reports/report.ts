import type { Period } from '../calendar/period';
import { sumAmounts } from '../money/amount';
import type { EntryType } from '../records/fields';
import type { CategoryTotal } from '../totals';

import { computeChange, type AmountChange, type ComparisonRange } from './comparison';
import type { TrendPoint } from './trend';

export interface ReportAmount {
  totalMinor: number;
  /** Null if the comparison range has no entries. */
  change: AmountChange | null;
}

export interface ReportCategory extends ReportAmount {
  categoryId: string;
}

export interface TypeBreakdown extends ReportAmount {
  /** Largest first. */
  categories: ReportCategory[];
}

export interface ReportTotals extends Record<EntryType, TypeBreakdown> {
  net: ReportAmount;
}

export interface Report {
  period: Period;
  comparisonRange: ComparisonRange;
  totals: ReportTotals;
  trend: TrendPoint[];
  /** The trend of the whole previous period. */
  previousTrend: TrendPoint[];
}

function sumTotals(totals: readonly CategoryTotal[], type: EntryType): number {
  return sumAmounts(totals.filter((total) => total.type === type).map(({ totalMinor }) => totalMinor));
}

function computeBreakdown(
  type: EntryType,
  totals: readonly CategoryTotal[],
  previousTotals: readonly CategoryTotal[]
): TypeBreakdown {
  function compareAmount(totalMinor: number, comparedTotals: readonly CategoryTotal[]): ReportAmount {
    const change = previousTotals.length === 0 ? null : computeChange(totalMinor, sumTotals(comparedTotals, type));
    return { totalMinor, change };
  }

  const categories = totals
    .filter((total) => total.type === type)
    .map(({ categoryId, totalMinor }) => {
      const comparedTotals = previousTotals.filter((total) => total.categoryId === categoryId);
      return { categoryId, ...compareAmount(totalMinor, comparedTotals) };
    });
  return { ...compareAmount(sumTotals(totals, type), previousTotals), categories };
}

/** Derives the totals from the category sums, so the two cannot disagree. `totals` are ordered largest first. */
export function computeReportTotals(
  totals: readonly CategoryTotal[],
  previousTotals: readonly CategoryTotal[]
): ReportTotals {
  const income = computeBreakdown('income', totals, previousTotals);
  const expense = computeBreakdown('expense', totals, previousTotals);
  // The net amount can be negative, so its change has no meaningful percentage.
  const netChange =
    income.change && expense.change
      ? { differenceMinor: income.change.differenceMinor - expense.change.differenceMinor, percent: null }
      : null;
  return { income, expense, net: { totalMinor: income.totalMinor - expense.totalMinor, change: netChange } };
}
