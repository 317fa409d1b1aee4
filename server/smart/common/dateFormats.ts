import type { DateOrder } from '@/core/api/smart';

import { parseLocale } from './locale';
import { parseMonthName } from './monthNames';

/** `yearFirst` is a separate order only with a two-digit year, as in 26/03/04. */
export type DateFieldOrder = DateOrder | 'yearFirst';

export interface DateParts {
  /** Null when the text has no year. */
  year: number | null;
  month: number;
  day: number;
}

/** The date under each field order, or null where that order is impossible. All are equal for "2026-03-04". */
export type DateReadings = Record<DateFieldOrder, DateParts | null>;

export interface DateSearchOptions {
  /** Adds the locale's language to English for abbreviated months without a year: "3 ago" is a date only in Spanish. */
  locale?: string;
  /** For text known to hold a date, such as a table cell. Also accepts "03/04", "040326" and "3 ago". */
  isLenient?: boolean;
}

interface DateFormat {
  pattern: RegExp;
  isLenientOnly?: boolean;
  read: (groups: (string | undefined)[], options: DateSearchOptions) => DateReadings;
}

type Field = string | number | null | undefined;

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const BUDDHIST_ERA_OFFSET = 543;
const MINGUO_ERA_OFFSET = 1911;
const REIWA_ERA_OFFSET = 2018;
const HEISEI_ERA_OFFSET = 1988;
const LEAP_YEAR = 2000;

function toGregorianYear(year: number): number {
  // Thai documents abbreviate the Buddhist year 2569 to 69.
  if (year >= 60 && year < 80) return 2500 + year - BUDDHIST_ERA_OFFSET;
  if (year < 100) return year + (year < 60 ? 2000 : 1900);
  if (year < 150) return year + MINGUO_ERA_OFFSET;
  return year > 2540 && year < 2600 ? year - BUDDHIST_ERA_OFFSET : year;
}

/** Returns null unless the fields form a calendar date. `yearField` is undefined for a date without a year. */
function createParts(yearField: Field, monthField: Field, dayField: Field): DateParts | null {
  const year = yearField === undefined ? null : toGregorianYear(Number(yearField));
  const month = Number(monthField);
  const day = Number(dayField);
  if (year !== null && (year < MIN_YEAR || year > MAX_YEAR)) return null;
  if (!(month >= 1 && month <= 12 && day >= 1)) return null;
  return day <= 28 || day <= new Date(Date.UTC(year ?? LEAP_YEAR, month, 0)).getUTCDate() ? { year, month, day } : null;
}

function readUnambiguous(year: Field, month: Field, day: Field): DateReadings {
  const parts = createParts(year, month, day);
  return { dayFirst: parts, monthFirst: parts, yearFirst: parts };
}

function readNumeric(first?: string, second?: string, third?: string): DateReadings {
  return {
    dayFirst: createParts(third, second, first),
    monthFirst: createParts(third, first, second),
    yearFirst: first?.length === 2 && third?.length === 2 ? createParts(first, second, third) : null,
  };
}

function readNamed(year: Field, name: string | undefined = '', day: Field, options: DateSearchOptions): DateReadings {
  const isDistinctive = options.isLenient === true || year !== undefined || name.length > 4;
  const languages = isDistinctive ? undefined : ['en', parseLocale(options.locale ?? 'en').language];
  return readUnambiguous(year, parseMonthName(name, languages), day);
}

function readJapaneseEra([era = '', year, month, day]: (string | undefined)[]): DateReadings {
  return readUnambiguous(Number(year) + (/R|令和/.test(era) ? REIWA_ERA_OFFSET : HEISEI_ERA_OFFSET), month, day);
}

const START = String.raw`(?<!\d|\d[.,:/])`;
// OCR drops the space between a date and the time after it.
const END = String.raw`(?:(?![.,:]?\d)|(?=,?\d\d:\d\d))`;
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th|er)?`;
const MONTH_NAME = String.raw`([\p{L}\p{M}]{3,12}|[\u0e01-\u0e4e]{1,3}\.[\u0e01-\u0e4e])`;
const FULL_YEAR = String.raw`((?:19|20|25)\d\d)`;

function compilePattern(...sources: string[]): RegExp {
  return new RegExp(sources.join(''), 'giu');
}

/** In order of precedence: a later format cannot match text that an earlier one has matched. */
export const DATE_FORMATS: readonly DateFormat[] = [
  {
    // 2026-03-04, 2026. 3. 4
    pattern: /(?<!\d)(\d{4})([-/.]) ?(\d{1,2})\2 ?(\d{1,2})(?:(?!\d)|(?=\d\d:\d\d))/g,
    read: ([year, , month, day]) => readUnambiguous(year, month, day),
  },
  { pattern: /(令和|平成|\bR|\bH) ?(\d{1,2})[年./](\d{1,2})[月./](\d{1,2})日?/g, read: readJapaneseEra },
  {
    pattern: /(?<!\d)(?:(\d{2,4}) ?[年년] ?)?(\d{1,2}) ?[月월] ?(\d{1,2})(?: ?[日일号]|(?!\d))/g,
    read: ([year, month, day]) => readUnambiguous(year, month, day),
  },
  {
    // 04/03/2026, 4. 3. 2026, 04-03-26
    pattern: compilePattern(START, String.raw`(\d{1,2})([-/.]) ?(\d{1,2})(?:\2|')(?: ?${FULL_YEAR}|(\d\d))`, END),
    read: ([first, , second, fullYear, shortYear]) => readNumeric(first, second, fullYear ?? shortYear),
  },
  {
    // 115/03/04, in the Minguo calendar
    pattern: /(?<![\d/])(1[01]\d)\/(\d\d)\/(\d\d)(?![\d/])/g,
    read: ([year, month, day]) => readUnambiguous(year, month, day),
  },
  {
    // 2026-Mar-04, 2026. március 4
    pattern: compilePattern(START, FULL_YEAR, String.raw`(?:[-/]|\. ?)`, MONTH_NAME, '[-/. ]{1,2}', DAY, END),
    read: ([year, name, day], options) => readNamed(year, name, day, options),
  },
  {
    // 4 March 2026, 4 de marzo de 2026
    pattern: compilePattern(
      START,
      DAY,
      '(?: de | of |[-/. ]{0,2})',
      MONTH_NAME,
      '(?:\\.? del? |[-/., ]{0,3})',
      FULL_YEAR,
      END
    ),
    read: ([day, name, year], options) => readNamed(year, name, day, options),
  },
  {
    // March 4, 2026, Mar-04-26
    pattern: compilePattern(
      '(?<!\\p{L})',
      MONTH_NAME,
      '[-/. ]{0,2}',
      DAY,
      `(?:[-/., ]{1,2}${FULL_YEAR}|(?:[-/]|,? ?')(\\d\\d))`,
      END
    ),
    read: ([name, day, fullYear, shortYear], options) => readNamed(fullYear ?? shortYear, name, day, options),
  },
  {
    // Mar 04 15:30:00 UTC 2026
    pattern: /\b([A-Za-z]{3}) +(\d{1,2})(?= \d\d:\d\d:\d\d (?:\S{1,9} )?(\d{4})\b)/g,
    read: ([name, day, year], options) => readNamed(year, name, day, options),
  },
  {
    // The first of the two dates "Mar 30 Apr 01", whose middle would otherwise be 30 April 2001
    pattern: /\b([A-Za-z]{3})\.? (\d{1,2})(?= ([A-Za-z]{3})\.? \d{1,2}\b)/g,
    read: ([name, day, nextName = ''], options) =>
      readNamed(undefined, parseMonthName(nextName) ? name : '', day, options),
  },
  {
    // The first of the two dates "30 Mar 01 Apr"
    pattern: /(?<![\d.,:/])(\d{1,2}) ([A-Za-z]{3})(?= \d{1,2} ([A-Za-z]{3})\b)/g,
    read: ([day, name, nextName = ''], options) =>
      readNamed(undefined, parseMonthName(nextName, ['en']) ? name : '', day, options),
  },
  {
    // 04-Mar-26, 04MAR26, 4 Mar '26
    pattern: compilePattern(START, DAY, '([-/. ]?) ?', MONTH_NAME, String.raw`[.,]?(?:\2| ?')(\d\d)`, END),
    read: ([day, , name, year], options) => readNamed(year, name, day, options),
  },
  {
    // 4 March
    pattern: compilePattern(START, DAY, '(?: de | of |[-/. ]{0,2})', MONTH_NAME, '(?!\\p{L})'),
    read: ([day, name], options) => readNamed(undefined, name, day, options),
  },
  {
    pattern: compilePattern('(?<!\\p{L})', MONTH_NAME, '[-/. ]{0,2}', DAY, '(?!\\p{L})', END),
    read: ([name, day], options) => readNamed(undefined, name, day, options),
  },
  {
    // 20260304, 20260304153000
    pattern: /(?<![\w.,-])(20\d\d)(\d\d)(\d\d)(?=(?:\d{6})?(?!\d|[.,]\d\d\b))/g,
    read: ([year, month, day]) => readUnambiguous(year, month, day),
  },
  {
    pattern: /^(\d{4}) (\d\d) (\d\d)(?!\d)/g,
    isLenientOnly: true,
    read: ([year, month, day]) => readUnambiguous(year, month, day),
  },
  {
    // 04032026, 040326, 04 03 2026
    pattern: /^(\d\d)( ?)(\d\d)\2(\d{4}|\d\d)(?![^ ])/g,
    isLenientOnly: true,
    read: ([first, , second, third]) => readNumeric(first, second, third),
  },
  {
    // 04/03, 04.03.
    pattern: /(?<![^ ])(\d{1,2})[-/.](\d{1,2})\.?(?![^ (])/g,
    isLenientOnly: true,
    read: ([first, second]) => readNumeric(first, second),
  },
];
