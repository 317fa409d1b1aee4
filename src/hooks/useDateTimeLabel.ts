import { getDay, getTime, type OffsetDateTime } from '@/core/calendar/dateTime';

import { useDayLabel } from './useDayLabel';
import { useLocale } from './useLocale';

/** For example "Yesterday, 12:41 PM". */
export function useDateTimeLabel(dateTime: OffsetDateTime): string {
  const { formatTime } = useLocale();
  const dayLabel = useDayLabel(getDay(dateTime), 'short');
  return `${dayLabel}, ${formatTime(getTime(dateTime))}`;
}
