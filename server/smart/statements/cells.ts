import type { ParseOptions } from '@/core/api/smart';
import { addDays } from '@/core/calendar/day';
import { isCurrencyCode } from '@/core/money/currency';
import { ENTRY_TYPES, type EntryType } from '@/core/records/fields';

import { findCurrencies, resolveCurrency, type CurrencyMatch } from '../common/currencies';
import { findDates, findTimes, type DateToken } from '../common/dates';
import { toMinorUnits } from '../common/numbers';
import { AMOUNT_MARKERS } from '../vocabulary/statementDirections';

import { memoize } from './collections';

export interface AmountCell {
  /** The unsigned number as written. Its value depends on the file's decimal separator. */
  numberText: string;
  sign: '+' | '-' | null;
  /** The direction of a marker such as CR or DR. */
  markerType: EntryType | null;
  currency: CurrencyMatch | null;
  hasGarbledSymbol: boolean;
}

export interface DateCell {
  token: DateToken;
  time: string | null;
}

/** Each function returns null unless the whole cell is such a value. Results are cached for one file. */
export interface CellParser {
  parseAmount: (cell: string) => AmountCell | null;
  parseDate: (cell: string) => DateCell | null;
  parseCurrency: (cell: string) => CurrencyMatch | null;
  /** Unlike the others, searches within the text, as for "Amount (EUR)". */
  findCurrency: (text: string) => CurrencyMatch | null;
}

const MAX_VALUE_LENGTH = 48;
const MAX_TIME_LENGTH = 12;
const AMOUNT = /^(\D*?)(\d(?:[\d.,' ]*\d)?|(?<!\p{L})[.,]\d+)(?:[.,]-{1,2}|\.)?(\D*)$/u;
// A currency symbol that was saved in the wrong encoding, such as "Â£", "â‚¬" or "?".
const GARBLED_SYMBOL = /^[?\u0080-\u024f\u2010-\u20cf\ufffd]{1,3}$/;
// Shift JIS has the yen sign at the code of the backslash.
const AFFIX = /F CFA|[^-+()△▲*\\ ]+/g;
// A remark after the amount, as in "89.00 (20.00 refunded)".
const AMOUNT_REMARK = /(?<=\d[.,]\d\d) ?\(.+\)$/;
const SCIENTIFIC_NUMBER = /^[+-]?\d(?:[.,]\d+e[+-]?|e[+-])\d{1,2}$/i;
const EMPTY_CELL = /^(?:[-/.*_ ]*|n\/?a|null|none)$/i;
const DATE_PREFIX = /^(?:[\p{L}-]{1,13}[., ]{1,2})?$/u;
const DATE_SUFFIX = /^[., ]*(?:\(?\p{L}{1,9}\.?\)?|[+-]\d\d:\d\d|\*)?$/u;
const VALUE_DATE_SEPARATOR = /^(?: as of |\s+\(?)$/i;
const TIME_SUFFIX = /^(?:[^\d;\t|]{0,12}\d{1,2}[:.h时時시] ?\d\d|[ T]?\d{6})[^;\t|]*$/;
const SPREADSHEET_SERIAL_DATE = /^4\d{4}(?:[.,]\d+)?$/;
const SPREADSHEET_EPOCH = '1899-12-30';
const UNIX_TIMESTAMP = /^1[3-9]\d{8}(?:\d{3})?$/;

/** True for a blank cell and for placeholders such as "-" and "N/A". */
export function isEmptyCell(cell: string): boolean {
  return EMPTY_CELL.test(cell);
}

export function isTimeCell(cell: string): boolean {
  return cell.length <= MAX_TIME_LENGTH && findTimes(cell)[0]?.start === 0;
}

export function isZeroAmount({ numberText }: AmountCell): boolean {
  return !/[1-9]/.test(numberText);
}

/** True when more than its digits marks the cell as money, and not as an identifier or a count. */
export function hasMoneyFormat({ numberText, sign, markerType, currency }: AmountCell): boolean {
  return /\D/.test(numberText) || (sign ?? markerType ?? currency) !== null;
}

function findSign(affixes: string): AmountCell['sign'] {
  // An export that negates every amount by prefixing a minus sign writes a credit as "--900.00".
  if (affixes.trimEnd() === '--') return '+';
  if (/[-△▲]|\(.*\)/.test(affixes)) return '-';
  return affixes.includes('+') ? '+' : null;
}

/** Some programs write large amounts in scientific notation, as 1.25E7. */
function expandExponent(cell: string): string {
  return SCIENTIFIC_NUMBER.test(cell) ? String(Number(cell.replace(',', '.'))) : cell;
}

function parseAmount(cell: string, parseCurrency: CellParser['parseCurrency']): AmountCell | null {
  const [, prefix = '', numberText, suffix = ''] = (cell.length <= MAX_VALUE_LENGTH && AMOUNT.exec(cell)) || [];
  if (numberText === undefined || toMinorUnits(numberText, 'USD') === null) return null;

  const affixes = `${prefix} ${suffix}`.replace(/\((\p{L}+)\)/u, ' $1 ');
  const amount: AmountCell = {
    numberText,
    sign: findSign(affixes),
    markerType: null,
    currency: null,
    hasGarbledSymbol: false,
  };
  for (const affix of affixes.match(AFFIX) ?? []) {
    const marker = affix.toLowerCase().replace(/\.$/, '');
    // A letter directly before digits begins an identifier, as in D1234.
    const markerType =
      prefix.length === 1 && prefix === affix
        ? undefined
        : ENTRY_TYPES.find((type) => AMOUNT_MARKERS[type].includes(marker));
    const currency = parseCurrency(affix);
    if (markerType) amount.markerType = markerType;
    else if (currency) amount.currency = amount.currency && affix.length === 1 ? amount.currency : currency;
    else if (GARBLED_SYMBOL.test(affix)) amount.hasGarbledSymbol = true;
    else return null;
  }
  return amount;
}

function toDateText(cell: string): string {
  if (SPREADSHEET_SERIAL_DATE.test(cell)) return addDays(SPREADSHEET_EPOCH, Number(cell.slice(0, 5)));
  return UNIX_TIMESTAMP.test(cell) ? new Date(Number(cell.padEnd(13, '0'))).toISOString() : cell;
}

function parseDate(cell: string): DateCell | null {
  if (cell.length > MAX_VALUE_LENGTH) return null;
  const text = toDateText(cell);
  const [token, secondToken] = findDates(text, { isLenient: true });
  if (!token || !DATE_PREFIX.test(text.slice(0, token.start))) return null;
  const suffix = text.slice(token.end);
  const endsWithValueDate = secondToken && VALUE_DATE_SEPARATOR.test(text.slice(token.end, secondToken.start));
  if (DATE_SUFFIX.test(suffix) || endsWithValueDate) return { token, time: null };
  return TIME_SUFFIX.test(suffix) ? { token, time: findTimes(suffix)[0]?.time ?? null } : null;
}

export function createCellParser(options: ParseOptions): CellParser {
  const parseCurrency = memoize((cell) =>
    isCurrencyCode(cell.toUpperCase())
      ? { currency: cell.toUpperCase(), isGuess: false }
      : resolveCurrency(cell, options)
  );
  return {
    parseCurrency,
    findCurrency: (text) => findCurrencies(text, options)[0] ?? null,
    parseAmount: memoize(
      (cell) =>
        parseAmount(expandExponent(cell), parseCurrency) ?? parseAmount(cell.replace(AMOUNT_REMARK, ''), parseCurrency)
    ),
    parseDate: memoize(parseDate),
  };
}

export function hasDateAndAmount(cells: readonly string[], { parseDate, parseAmount }: CellParser): boolean {
  const dateIndex = cells.findIndex((cell) => parseDate(cell));
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && parseAmount(cell));
}
