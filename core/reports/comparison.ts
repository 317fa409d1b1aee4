import { addDays, addMonths, type DayRange, type LocalDay } from '../calendar/day';
import { shiftPeriod, type Period } from '../calendar/period';

export interface ComparisonRange extends DayRange {
  /** True if the range is only the start of the previous period. */
  isPartial: boolean;
}

export interface AmountChange {
  differenceMinor: number;
  /** The unsigned size of the change. Null where a percentage would mislead, so the difference is shown instead. */
  percent: number | null;
}

const MAX_CHANGE_PERCENT = 999;

/** Returns the previous period. While `period` is in progress, it ends on the day that corresponds to `today`. */
export function getComparisonRange(period: Period, today: LocalDay): ComparisonRange {
  const { startDay, endDay } = shiftPeriod(period, -1);
  const isInProgress = period.startDay <= today && today < period.endDay;
  if (!isInProgress) return { startDay, endDay, isPartial: false };

  const correspondingDays = { week: addDays(today, -7), month: addMonths(today, -1), year: addMonths(today, -12) };
  const correspondingDay = correspondingDays[period.unit];
  return { startDay, endDay: correspondingDay, isPartial: correspondingDay < endDay };
}

/** Compares two sums that cannot be negative. */
export function computeChange(currentMinor: number, previousMinor: number): AmountChange {
  const differenceMinor = currentMinor - previousMinor;
  if (previousMinor === 0) return { differenceMinor, percent: null };

  const percent = Math.round((Math.abs(differenceMinor) * 100) / previousMinor);
  // "100% less" would claim that nothing remains.
  const roundsToZeroRemaining = differenceMinor < 0 && percent === 100 && currentMinor > 0;
  const isMeaningful = percent > 0 && percent <= MAX_CHANGE_PERCENT && !roundsToZeroRemaining;
  return { differenceMinor, percent: isMeaningful ? percent : null };
}
