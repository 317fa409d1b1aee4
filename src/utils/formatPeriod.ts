import type { DayRange, LocalDay, LocalMonth } from '@/core/calendar/day';
import type { DayStyle } from '@/core/calendar/formatDate';
import type { Period } from '@/core/calendar/period';

import type { AppLocale } from './locale';

export function formatMonth(month: LocalMonth, { formatDay }: Pick<AppLocale, 'formatDay'>): string {
  return formatDay(`${month}-01`, 'monthYear');
}

export function formatDayRange({ startDay, endDay }: DayRange, { formatDay }: AppLocale, style: DayStyle): string {
  const startText = formatDay(startDay, style);
  return startDay === endDay ? startText : `${startText} – ${formatDay(endDay, style)}`;
}

/** A week includes the year unless it ends in the year of `today`. */
export function formatPeriod(period: Period, locale: AppLocale, today: LocalDay): string {
  if (period.unit !== 'week') return locale.formatDay(period.startDay, period.unit === 'month' ? 'monthYear' : 'year');
  const endsInCurrentYear = period.endDay.startsWith(today.slice(0, 4));
  return formatDayRange(period, locale, endsInCurrentYear ? 'monthDay' : 'medium');
}
