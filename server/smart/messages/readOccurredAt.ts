import type { ParseOptions } from '@/core/api/smart';
import { getDay, type OffsetDateTime } from '@/core/calendar/dateTime';
import { addDays, type LocalDay } from '@/core/calendar/day';

import type { DateFieldOrder } from '../common/dateFormats';
import {
  buildOccurredAt,
  getLocaleDateOrder,
  getLocaleFieldOrder,
  isAmbiguousDate,
  resolveDateParts,
  type DateToken,
} from '../common/dates';
import { parseLocale } from '../common/locale';

import type { Token } from './tokens';

interface DayReading {
  day: LocalDay;
  isGuess: boolean;
}

/** The currencies of the countries whose banks write the month before the day. */
const MONTH_FIRST_CURRENCIES = ['USD', 'CAD', 'PHP', 'JPY', 'CNY', 'KRW', 'TWD', 'HUF'];

/** Returns the field orders from the most to the least likely. */
function listFieldOrders({ locale, currency }: ParseOptions): DateFieldOrder[] {
  // Phones everywhere are set to American English, so the ledger's currency has to agree with a month-first locale.
  const isDayFirst = getLocaleDateOrder(locale) === 'dayFirst' || !MONTH_FIRST_CURRENCIES.includes(currency);
  const orders: DateFieldOrder[] = isDayFirst ? ['dayFirst', 'monthFirst'] : ['monthFirst', 'dayFirst'];
  const isYearFirst = getLocaleFieldOrder(locale) === 'yearFirst' && parseLocale(locale).language !== 'en';
  return isYearFirst ? ['yearFirst', ...orders] : [...orders, 'yearFirst'];
}

/** Takes the likeliest reading that is not in the future. */
function readDate(date: DateToken, options: ParseOptions): DayReading {
  const today = getDay(options.now);
  const readings = listFieldOrders(options).flatMap((order) => {
    const parts = date.readings[order];
    return parts ? { order, day: resolveDateParts(parts, today) } : [];
  });
  const pastReadings = readings.filter(({ day }) => day <= addDays(today, 1));
  const [reading] = pastReadings;
  if (!reading) return { day: today, isGuess: true };
  const localeReading = pastReadings.find(({ order }) => order === getLocaleFieldOrder(options.locale)) ?? reading;
  return { day: reading.day, isGuess: isAmbiguousDate(date) && localeReading.day !== reading.day };
}

export function isDayToken({ kind }: Token): boolean {
  return kind === 'date' || kind === 'relativeDay';
}

/** Combines the first day and the first time among `tokens`. Without a day, the transaction is today's. */
export function readOccurredAt(
  tokens: readonly Token[],
  options: ParseOptions
): { occurredAt: OffsetDateTime; isGuess: boolean } {
  const date = tokens.find((token) => token.kind === 'date');
  const relativeDay = tokens.find((token) => token.kind === 'relativeDay')?.day ?? getDay(options.now);
  const { day, isGuess } = date ? readDate(date, options) : { day: relativeDay, isGuess: false };
  const time = tokens.find((token) => token.kind === 'time')?.time ?? null;
  return { occurredAt: buildOccurredAt(day, time, options.now), isGuess };
}
