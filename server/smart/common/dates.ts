import { DATE_ONLY_TIME, type DateOrder } from '@/core/api/smart';
import { getDay, type OffsetDateTime } from '@/core/calendar/dateTime';
import { addDays, type LocalDay } from '@/core/calendar/day';

import {
  DATE_FORMATS,
  type DateFieldOrder,
  type DateParts,
  type DateReadings,
  type DateSearchOptions,
} from './dateFormats';
import { parseLocale } from './locale';

/** `start` and `end` are indexes into the searched text. */
export interface DateToken {
  start: number;
  end: number;
  readings: DateReadings;
}

export interface TimeToken {
  start: number;
  end: number;
  /** HH:mm:ss */
  time: string;
}

const TIME =
  /(?:(上午|下午|晚上|午前|午後|오전|오후) ?)?(?:(?<![\d:+])|(?<=[-/.]\d\d|[-/.]\d{4}))(\d{1,2})(?:(?::|h|[時时点시] ?)(\d\d)(?:[:分분] ?(\d\d)|[分분])?(?!\d)|(?:\.(\d\d))?(?= ?[ap]\.?m\b))(?: ?([ap])\.?m\b)?/gi;
const AFTERNOON_MARKER = /^(?:p|下午|晚上|午後|오후)$/i;
const MONTH_FIRST_REGIONS = 'US PR GU VI AS MP UM MH PH CA CN JP KR TW'.split(' ');

/** Finds the dates of a normalized text, from left to right. */
export function findDates(text: string, options: DateSearchOptions = {}): DateToken[] {
  const tokens: DateToken[] = [];
  let remainingText = text;
  for (const { pattern, isLenientOnly, read } of DATE_FORMATS) {
    if (!/\d/.test(remainingText)) break;
    if (isLenientOnly && !options.isLenient) continue;

    let maskedText = '';
    for (let match = pattern.exec(remainingText); match; match = pattern.exec(remainingText)) {
      const readings = read(match.slice(1), options);
      if (readings.dayFirst ?? readings.monthFirst ?? readings.yearFirst) {
        tokens.push({ start: match.index, end: pattern.lastIndex, readings });
        maskedText += remainingText.slice(maskedText.length, match.index) + '#'.repeat(match[0].length);
      } else {
        pattern.lastIndex = match.index + 2;
      }
    }
    remainingText = maskedText + remainingText.slice(maskedText.length);
  }
  return tokens.sort((a, b) => a.start - b.start);
}

/** Finds the times of a normalized text: "15:04", "3:04:05 PM", "3pm", "15h04", "下午3点04分". */
export function findTimes(text: string): TimeToken[] {
  return [...text.matchAll(TIME)].flatMap((match) => {
    const [matchedText, prefix, hourText, colonMinute, second = '00', periodMinute, suffix] = match;
    const minute = colonMinute ?? periodMinute ?? '00';
    const marker = prefix ?? suffix;
    let hour = Number(hourText);
    if (marker && hour <= 12) hour = (hour % 12) + (AFTERNOON_MARKER.test(marker) ? 12 : 0);
    if (hour > 23 || minute > '59' || second > '59') return [];
    return { start: match.index, end: match.index + matchedText.length, time: `${padField(hour)}:${minute}:${second}` };
  });
}

function padField(value: number): string {
  return String(value).padStart(2, '0');
}

/** True when day-first and month-first are both possible and give different dates, as for 03/04/2026. */
export function isAmbiguousDate({ readings: { dayFirst, monthFirst } }: DateToken): boolean {
  return dayFirst !== null && monthFirst !== null && dayFirst.month !== monthFirst.month;
}

/** Returns the order that most of `tokens` prove (13/04/2026 proves day-first), or null without a majority. */
export function inferDateOrder(tokens: Iterable<DateToken>): DateOrder | null {
  let dayFirstMargin = 0;
  for (const { readings } of tokens) {
    dayFirstMargin += Number(readings.dayFirst !== null) - Number(readings.monthFirst !== null);
  }
  if (dayFirstMargin === 0) return null;
  return dayFirstMargin > 0 ? 'dayFirst' : 'monthFirst';
}

/** Returns the order of the locale's numeric dates: year-first for ja-JP, month-first for en-US. */
export function getLocaleFieldOrder(locale: string): DateFieldOrder {
  const { language, region = 'US' } = parseLocale(locale);
  const parts = new Intl.DateTimeFormat(`${language}-${region}`).formatToParts(0);
  const firstField = parts.find(({ type }) => type === 'year' || type === 'month' || type === 'day')?.type;
  if (firstField === 'year') return 'yearFirst';
  // Intl falls back to US English for a region that has no English data, such as en-EG.
  const isFallback = language === 'en' && !MONTH_FIRST_REGIONS.includes(region);
  return firstField === 'month' && !isFallback ? 'monthFirst' : 'dayFirst';
}

/** Returns whether the locale writes the day before or after the month when the year is last or missing. */
export function getLocaleDateOrder(locale: string): DateOrder {
  const fieldOrder = getLocaleFieldOrder(locale);
  if (fieldOrder !== 'yearFirst') return fieldOrder;
  // Sweden, South Africa and French Canada write ISO dates, and the day first in every other form.
  const { language, region } = parseLocale(locale);
  return language === 'sv' || language === 'fr' || region === 'ZA' || region === 'SE' ? 'dayFirst' : 'monthFirst';
}

/** Formats `parts`. A missing year is the latest one that puts the date no more than a day after `referenceDay`. */
export function resolveDateParts({ year, month, day }: DateParts, referenceDay: LocalDay): LocalDay {
  const monthAndDay = `${padField(month)}-${padField(day)}`;
  if (year !== null) return `${year}-${monthAndDay}`;
  const latestDay = addDays(referenceDay, 1);
  const latestYear = Number(latestDay.slice(0, 4)) - (monthAndDay > latestDay.slice(5) ? 1 : 0);
  return `${monthAndDay === '02-29' ? latestYear - (latestYear % 4) : latestYear}-${monthAndDay}`;
}

/** Returns the date of `token` in `order`, or in another order when that one is impossible. */
export function resolveDate({ readings }: DateToken, order: DateFieldOrder, referenceDay: LocalDay): LocalDay {
  const parts = readings[order] ?? readings.monthFirst ?? readings.dayFirst ?? readings.yearFirst;
  if (!parts) throw new RangeError('token.readings has no valid date');
  return resolveDateParts(parts, referenceDay);
}

/**
 * Combines `day` and `time` (HH:mm or HH:mm:ss) with the UTC offset of `now`.
 * A null `time` is noon, or the time of `now` when `day` is today.
 */
export function buildOccurredAt(day: LocalDay, time: string | null, now: OffsetDateTime): OffsetDateTime {
  const offset = now.endsWith('Z') ? '+00:00' : now.slice(-6);
  const defaultTime = day === getDay(now) ? now.slice(11, 16) : DATE_ONLY_TIME;
  return `${day}T${(time ?? defaultTime).padEnd(8, ':00')}${offset}`;
}
