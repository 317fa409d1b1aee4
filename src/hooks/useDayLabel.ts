import { addDays, type LocalDay } from '@/core/calendar/day';

import { useToday } from './useClock';
import { useLocale } from './useLocale';

const DAY_STYLES = {
  short: { currentYear: 'monthDay', otherYear: 'medium' },
  long: { currentYear: 'weekdayLong', otherYear: 'weekdayMedium' },
} as const;

/** "Today", "Yesterday" or a date, with the year only if it is not the current year. */
export function useDayLabel(day: LocalDay, length: keyof typeof DAY_STYLES): string {
  const { t, formatDay } = useLocale();
  const today = useToday();

  if (day === today) return t('common.today');
  if (day === addDays(today, -1)) return t('common.yesterday');
  const { currentYear, otherYear } = DAY_STYLES[length];
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? currentYear : otherYear);
}
