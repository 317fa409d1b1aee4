import { addMonths, getMonth, type LocalDay, type LocalMonth } from '../calendar/day';

/** The limits in force for a month. */
export interface MonthLimits {
  /** The month that stores the limits. It is earlier than the requested month when they are inherited. */
  sourceMonth: LocalMonth;
  totalLimitMinor: number | null;
  categoryLimits: { categoryId: string; limitMinor: number }[];
}

export interface LimitChange {
  ledgerId: string;
  month: LocalMonth;
  /** Null for the monthly total. */
  categoryId: string | null;
  /** Null removes the limit. */
  limitMinor: number | null;
}

export type LimitStatus = 'withinLimit' | 'nearLimit' | 'overLimit';

const NEAR_LIMIT_PERCENT = 80;

/** Compares integers, so exactly 80% and exactly 100% are both `nearLimit`. */
export function getLimitStatus(spentMinor: number, limitMinor: number): LimitStatus {
  if (spentMinor > limitMinor) return 'overLimit';
  return spentMinor * 100 >= limitMinor * NEAR_LIMIT_PERCENT ? 'nearLimit' : 'withinLimit';
}

/** Returns a whole percentage that agrees with the status: 79.6% is 79, and 100.2% is 101. */
export function getUsedPercent(spentMinor: number, limitMinor: number): number {
  const percent = Math.floor((spentMinor * 100) / limitMinor);
  return spentMinor > limitMinor ? Math.max(percent, 101) : percent;
}

/** Returns the month after `month` if it has ended. An edit of `month` must not be inherited by that month. */
export function findNextClosedMonth(month: LocalMonth, today: LocalDay): LocalMonth | null {
  const nextMonth = getMonth(addMonths(`${month}-01`, 1));
  return nextMonth < getMonth(today) ? nextMonth : null;
}
