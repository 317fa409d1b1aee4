import type { LocalTime } from './dateTime';
import type { LocalDay } from './day';

const DAY_STYLES = {
  /** Friday, January 8 */
  weekdayLong: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Fri, Jan 8, 2027 */
  weekdayMedium: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  /** Fri */
  weekdayShort: { weekday: 'short' },
  /** F */
  weekdayNarrow: { weekday: 'narrow' },
  /** Jan 8, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Jan 8 */
  monthDay: { month: 'short', day: 'numeric' },
  /** January 2027 */
  monthYear: { year: 'numeric', month: 'long' },
  /** January */
  monthLong: { month: 'long' },
  /** Jan */
  monthShort: { month: 'short' },
  /** 2027 */
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

const formatterCache = new Map<string, Intl.DateTimeFormat>();

// Values are parsed and formatted in UTC, so the device's time zone cannot shift them.
function formatInUtc(isoText: string, locale: string, options: Intl.DateTimeFormatOptions): string {
  const cacheKey = `${locale} ${JSON.stringify(options)}`;
  const formatter = formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  formatterCache.set(cacheKey, formatter);
  return formatter.format(new Date(isoText));
}

export function formatDay(day: LocalDay, locale: string, style: DayStyle = 'medium'): string {
  return formatInUtc(day, locale, DAY_STYLES[style]);
}

/** `uses24HourClock` is the device's setting; null selects the locale's convention. */
export function formatTime(time: LocalTime, locale: string, uses24HourClock: boolean | null): string {
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  const hourOptions: Intl.DateTimeFormatOptions = uses24HourClock === null ? {} : { hourCycle };
  return formatInUtc(`1970-01-01T${time}:00Z`, locale, { hour: 'numeric', minute: '2-digit', ...hourOptions });
}
