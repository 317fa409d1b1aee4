import { addMonths, getMonth, listDays, type LocalDay } from '../calendar/day';
import type { Period } from '../calendar/period';
import { sumAmounts } from '../money/amount';
import type { DayTotal } from '../totals';

export type CashFlow = Pick<DayTotal, 'incomeMinor' | 'expenseMinor'>;

export interface TrendPoint extends CashFlow {
  /** The first day that the point represents. */
  day: LocalDay;
}

const MONTHS_PER_YEAR = 12;

export function sumCashFlows(cashFlows: readonly CashFlow[]): CashFlow {
  return {
    incomeMinor: sumAmounts(cashFlows.map(({ incomeMinor }) => incomeMinor)),
    expenseMinor: sumAmounts(cashFlows.map(({ expenseMinor }) => expenseMinor)),
  };
}

/** Returns the horizontal axis: each day of a week or month, or the first day of each month of a year. */
export function listTrendDays(period: Period): LocalDay[] {
  if (period.unit !== 'year') return listDays(period);
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(period.startDay, index));
}

/**
 * Returns cumulative sums per day for a week or month, and sums per month for a year. The points end at `today` or at
 * the last entry, whichever is later. `dayTotals` are those of `period`, oldest first.
 */
export function computeTrend(period: Period, dayTotals: readonly DayTotal[], today: LocalDay): TrendPoint[] {
  const lastEntryDay = dayTotals.at(-1)?.day ?? today;
  const isCounted = (total: DayTotal, day: LocalDay): boolean =>
    period.unit === 'year' ? getMonth(total.day) === getMonth(day) : total.day <= day;

  return listTrendDays(period)
    .filter((day) => day <= today || day <= lastEntryDay)
    .map((day) => ({ day, ...sumCashFlows(dayTotals.filter((total) => isCounted(total, day))) }));
}
