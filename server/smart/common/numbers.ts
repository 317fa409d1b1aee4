import { getFractionDigits } from '@/core/money/currency';

import { parseLocale } from './locale';

export type DecimalSeparator = '.' | ',';

/** An unsigned number as written, such as "1.234,50". `start` and `end` are indexes into the searched text. */
export interface NumberToken {
  text: string;
  start: number;
  end: number;
}

const NUMBER = new RegExp(
  [
    // Grouped by spaces or apostrophes: 1 234,50
    /(?<![\d.,:/])[1-9]\d{0,2}(?:[ ']\d{3}){1,4}(?:[.,]\d{1,2})?(?![\d/:]|[.,]\d)/.source,
    /\d+(?:[.,]\d+)*/.source,
    /(?<![^\s$£€(+-])\.\d{2}(?![\d.])/.source,
  ].join('|'),
  'g'
);
// Groups of two are allowed before the last group, for the Indian system (1,23,456).
const INTEGER = /^(?:\d*|\d{1,3}([.,' ])(?:\d{2,3}\1){0,5}\d{3})$/;
const SINGLE_SEPARATOR_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Finds the number tokens of a normalized text. Dates, times and identifiers are not excluded. */
export function findNumbers(text: string): NumberToken[] {
  return Array.from(text.matchAll(NUMBER), (match) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function splitNumber(numberText: string, separator: DecimalSeparator): { integer: string; fraction: string } | null {
  const index = numberText.indexOf(separator);
  const integer = index < 0 ? numberText : numberText.slice(0, index);
  const fraction = numberText.slice(integer.length + 1);
  if (integer + fraction === '' || !INTEGER.test(integer) || /\D/.test(fraction)) return null;
  return { integer: integer.replace(/\D/g, ''), fraction };
}

/** True for "1,234" and "1.234", whose separator can be a decimal or a group separator. */
export function isAmbiguousNumber(numberText: string): boolean {
  return SINGLE_SEPARATOR_BEFORE_THREE_DIGITS.test(numberText);
}

/** Returns the decimal separator that `numberText` proves: "," for "12,50" and "1.234.567", null for "1,234". */
function getDecimalSeparatorEvidence(numberText: string): DecimalSeparator | null {
  const periodIndex = numberText.lastIndexOf('.');
  const commaIndex = numberText.lastIndexOf(',');
  if (periodIndex === commaIndex || isAmbiguousNumber(numberText)) return null;
  const candidates: DecimalSeparator[] = periodIndex > commaIndex ? ['.', ','] : [',', '.'];
  return candidates.find((separator) => splitNumber(numberText, separator) !== null) ?? null;
}

/** Returns the decimal separator that most of `numberTexts` prove, or null without a majority. */
export function inferDecimalSeparator(numberTexts: Iterable<string>): DecimalSeparator | null {
  const counts = { '.': 0, ',': 0 };
  for (const numberText of numberTexts) {
    const separator = getDecimalSeparatorEvidence(numberText);
    if (separator) counts[separator] += 1;
  }
  if (counts['.'] === counts[',']) return null;
  return counts['.'] > counts[','] ? '.' : ',';
}

export function getLocaleDecimalSeparator(locale: string): DecimalSeparator {
  return (1.5).toLocaleString(parseLocale(locale), { numberingSystem: 'latn' }).includes(',') ? ',' : '.';
}

function chooseDecimalSeparator(
  numberText: string,
  fractionDigits: number,
  documentSeparator: DecimalSeparator | null
): DecimalSeparator {
  if (!isAmbiguousNumber(numberText)) return getDecimalSeparatorEvidence(numberText) ?? '.';
  if (documentSeparator) return documentSeparator;
  return fractionDigits < 3 && numberText.includes('.') ? ',' : '.';
}

/**
 * Converts an unsigned number to minor units with integer arithmetic, rounding surplus decimals half up.
 * `documentSeparator` decides an ambiguous number; without it, "1.234" is 1234 unless `currency` has three decimals.
 * Returns null for a malformed number such as "1.2.3". The result can be 0 or exceed MAX_AMOUNT_MINOR.
 */
export function toMinorUnits(
  numberText: string,
  currency: string,
  documentSeparator: DecimalSeparator | null = null
): number | null {
  const fractionDigits = getFractionDigits(currency);
  const parts = splitNumber(numberText, chooseDecimalSeparator(numberText, fractionDigits, documentSeparator));
  if (!parts) return null;
  const amountMinor = Number(parts.integer + parts.fraction.slice(0, fractionDigits).padEnd(fractionDigits, '0'));
  return parts.fraction.charAt(fractionDigits) >= '5' ? amountMinor + 1 : amountMinor;
}

/** True for "12.50" in a currency without decimals. `toMinorUnits` rounds it, but it is probably in another currency. */
export function hasUnexpectedFraction(
  numberText: string,
  currency: string,
  documentSeparator: DecimalSeparator | null = null
): boolean {
  if (getFractionDigits(currency) > 0) return false;
  const parts = splitNumber(numberText, chooseDecimalSeparator(numberText, 0, documentSeparator));
  return parts !== null && Number(parts.fraction) > 0;
}
