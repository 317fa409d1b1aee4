import { addDays, addMonths, countDaysBetween, type DayRange, type LocalDay } from '../calendar/day';

/** Long enough to contain the last three occurrences of a monthly charge. */
const CHARGE_HISTORY_DAY_COUNT = 110;

const DAYS_PER_WEEK = 7;

export interface ComparisonRanges {
  recent: DayRange;
  previous: DayRange;
}

/** One calendar month that ends today. A range of 30 days could contain a monthly bill twice, or not at all. */
export function getPastMonthRange(today: LocalDay): DayRange {
  return { startDay: addDays(addMonths(today, -1), 1), endDay: today };
}

/** Contains the last payment of a yearly charge. */
export function getPastYearRange(today: LocalDay): DayRange {
  return { startDay: addDays(addMonths(today, -12), 1), endDay: today };
}

function getRangeEndingOn(endDay: LocalDay, dayCount: number): DayRange {
  return { startDay: addDays(endDay, 1 - dayCount), endDay };
}

export function getChargeHistoryRange(today: LocalDay): DayRange {
  return getRangeEndingOn(today, CHARGE_HISTORY_DAY_COUNT);
}

/**
 * Returns the past month and the month before it. Neither range starts before `firstExpenseDay`, because every category
 * would appear to rise: a younger ledger compares equal numbers of weeks, and one under two weeks old returns null.
 */
export function getComparisonRanges(firstExpenseDay: LocalDay | null, today: LocalDay): ComparisonRanges | null {
  if (firstExpenseDay === null) return null;

  const pastMonth = getPastMonthRange(today);
  const previousMonth = { startDay: addDays(addMonths(today, -2), 1), endDay: addMonths(today, -1) };
  if (firstExpenseDay <= previousMonth.startDay) return { recent: pastMonth, previous: previousMonth };

  const weekCount = Math.floor((countDaysBetween(firstExpenseDay, today) + 1) / (2 * DAYS_PER_WEEK));
  if (weekCount < 1) return null;
  const dayCount = weekCount * DAYS_PER_WEEK;
  return { recent: getRangeEndingOn(today, dayCount), previous: getRangeEndingOn(addDays(today, -dayCount), dayCount) };
}
