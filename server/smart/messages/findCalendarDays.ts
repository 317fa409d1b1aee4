import type { ParseOptions } from '@/core/api/smart';
import { getDay } from '@/core/calendar/dateTime';
import { addDays } from '@/core/calendar/day';

import type { DateFieldOrder, DateSearchOptions } from '../common/dateFormats';
import {
  findDates,
  getLocaleDateOrder,
  getLocaleFieldOrder,
  isAmbiguousDate,
  resolveDateParts,
  type DateToken,
} from '../common/dates';
import { parseLocale } from '../common/locale';

import { findSpans } from './spans';
import type { Token } from './tokens';

/** The currencies of the countries whose banks write the month before the day. */
export const MONTH_FIRST_CURRENCIES = ['USD', 'CAD', 'PHP', 'JPY', 'CNY', 'KRW', 'TWD', 'HUF'];
/** An older date without a year is as likely to be a few weeks in the future. */
const MAX_AGE_DAYS_WITHOUT_YEAR = 330;

// "03/04", "am 3.4.", or "03.04" and "03-04" before a time. Without the time, those two are an amount and a range.
const DATE_WITHOUT_YEAR =
  /(?<![\w/.,*-])(?:(?!24\/7)\d\d?\/\d\d?(?![\w/]|[.,]\d)|(?<![A-Z]{3} |[$€£₹¥])\d\d[.-]\d\d\.?(?= \d\d:\d\d)|(?<=\bam )\d\d?\.\d\d?\.(?!\d))/g;
// In "taxi 20 Jan 3", the date is "Jan 3" for a user who writes the month first.
const DATE_AFTER_PRICE = /(?<=(?<!\bon|:) \$?\d\d? )[a-z]{3,9}\.? \d\d?(?:st|nd|rd|th)?(?=$|[\n,;])/gi;

function findDatesByPattern(text: string, pattern: RegExp, searchOptions: DateSearchOptions): DateToken[] {
  return findSpans(text, pattern).flatMap((span) =>
    findDates(text.slice(span.start, span.end), searchOptions).map((date) => ({ ...date, ...span }))
  );
}

/** Returns the field orders from the most to the least likely. */
function listFieldOrders({ locale, currency }: ParseOptions): DateFieldOrder[] {
  // Phones everywhere are set to American English, so the ledger's currency has to agree with the locale.
  const isMonthFirst = MONTH_FIRST_CURRENCIES.includes(currency) && getLocaleDateOrder(locale) === 'monthFirst';
  const orders: DateFieldOrder[] = isMonthFirst ? ['monthFirst', 'dayFirst'] : ['dayFirst', 'monthFirst'];
  const isYearFirst = getLocaleFieldOrder(locale) === 'yearFirst' && parseLocale(locale).language !== 'en';
  return isYearFirst ? ['yearFirst', ...orders] : [...orders, 'yearFirst'];
}

/** Finds the written dates of `text`, and takes the likeliest reading of each that is not in the future. */
export function findCalendarDays(text: string, options: ParseOptions): Token[] {
  const today = getDay(options.now);
  const tomorrow = addDays(today, 1);
  const orders = listFieldOrders(options);
  const overridesLocale = orders[0] === 'dayFirst' && getLocaleDateOrder(options.locale) === 'monthFirst';
  const dates = [
    ...(orders[0] === 'monthFirst' ? findDatesByPattern(text, DATE_AFTER_PRICE, options) : []),
    ...findDates(text, options),
    ...findDatesByPattern(text, DATE_WITHOUT_YEAR, { isLenient: true }),
  ];

  return dates.map((date) => {
    const day = orders
      .flatMap((order) => date.readings[order] ?? [])
      .map((parts) => resolveDateParts(parts, today))
      .find((reading) => reading <= tomorrow);
    const hasYear = Object.values(date.readings).some((parts) => parts?.year);
    const isGuess =
      day === undefined ||
      (!hasYear && day < addDays(today, -MAX_AGE_DAYS_WITHOUT_YEAR)) ||
      (overridesLocale && isAmbiguousDate(date));
    const assumesMonthFirst = orders[0] === 'monthFirst' && isAmbiguousDate(date);
    return { kind: 'date', start: date.start, end: date.end, day: day ?? today, isGuess, assumesMonthFirst };
  });
}
