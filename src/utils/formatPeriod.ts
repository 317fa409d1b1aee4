import type { DayRange, LocalDay, LocalMonth } from '@/core/calendar/day';
import type { Period } from '@/core/calendar/period';

import type { AppLocale } from './locale';

export function formatMonth(month: LocalMonth, { formatDay }: AppLocale): string {
  return formatDay(`${month}-01`, 'monthYear');
}

/** Includes the year unless the whole range is in the year of `today`. */
export function formatDayRange({ startDay, endDay }: DayRange, { formatDay }: AppLocale, today: LocalDay): string {
  const currentYear = today.slice(0, 4);
  const style = startDay.startsWith(currentYear) && endDay.startsWith(currentYear) ? 'monthDay' : 'medium';
  return startDay === endDay
    ? formatDay(startDay, style)
    : `${formatDay(startDay, style)} – ${formatDay(endDay, style)}`;
}

export function formatPeriod(period: Period, locale: AppLocale, today: LocalDay): string {
  if (period.unit === 'week') return formatDayRange(period, locale, today);
  return locale.formatDay(period.startDay, period.unit === 'month' ? 'monthYear' : 'year');
}
