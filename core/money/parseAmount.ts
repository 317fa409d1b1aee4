import { MAX_AMOUNT_MINOR } from './amount';
import { getFractionDigits } from './currency';
import { getNumberSeparators, type MoneyFormat } from './formatMoney';

export type AmountErrorCode = 'empty' | 'invalid' | 'ambiguous' | 'tooManyDecimals' | 'tooSmall' | 'tooLarge';

export type AmountParseResult = { ok: true; amountMinor: number } | { ok: false; error: AmountErrorCode };

// Groups of two are allowed before the last group, for the Indian system (1,23,456).
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;
const SINGLE_SEPARATOR_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const DECIMAL_NUMBER = /^(.*)([.,])(\d*)$/;

/** Maps full-width and Arabic keypad characters to ASCII. */
function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[٫。]/g, '.')
    .replace(/[’٬]/g, "'")
    .replace(/[−–]/g, '-');
}

function combineDigits(integerText: string, fractionText: string, currency: string): AmountParseResult {
  const fractionDigits = getFractionDigits(currency);
  if (fractionText.length > fractionDigits) return { ok: false, error: 'tooManyDecimals' };
  return { ok: true, amountMinor: Number(integerText.replace(/\D/g, '') + fractionText.padEnd(fractionDigits, '0')) };
}

function parseDecimalNumber(text: string, currency: string): AmountParseResult {
  const [, integerText = '', separator, fractionText = ''] = DECIMAL_NUMBER.exec(text) ?? [];
  if (separator === undefined || text === separator) return { ok: false, error: 'invalid' };
  const isGrouped = GROUPED_INTEGER.test(integerText) && !integerText.includes(separator);
  if (!isGrouped && !/^\d*$/.test(integerText)) return { ok: false, error: 'invalid' };
  return combineDigits(integerText, fractionText, currency);
}

function parseOperand(text: string, { locale, currency }: MoneyFormat): AmountParseResult {
  // "1,234" can be a grouped integer or a decimal number. The locale and the currency decide, or it is ambiguous.
  const separator = SINGLE_SEPARATOR_BEFORE_THREE_DIGITS.exec(text)?.[1];
  if (separator !== undefined) {
    const { decimalSeparator, groupSeparator } = getNumberSeparators(locale);
    if (separator === decimalSeparator) return parseDecimalNumber(text, currency);
    if (separator !== groupSeparator || getFractionDigits(currency) >= 3) return { ok: false, error: 'ambiguous' };
  }
  if (/^\d+$/.test(text) || GROUPED_INTEGER.test(text)) return combineDigits(text, '', currency);
  return parseDecimalNumber(text, currency);
}

/**
 * Parses a typed amount, or a sum such as "12.50+3.20", to minor units with integer arithmetic.
 * Both "." and "," are accepted as the decimal separator, because a keypad may offer only one of them.
 */
export function parseAmount(text: string, format: MoneyFormat, minimumMinor = 1): AmountParseResult {
  const expression = normalizeCharacters(text).trim();
  if (expression === '') return { ok: false, error: 'empty' };

  let totalMinor = 0;
  for (const term of expression.split(/(?=[+-])/)) {
    const operand = parseOperand(term.replace(/^[+-]/, '').trim(), format);
    if (!operand.ok) return operand;
    if (operand.amountMinor > MAX_AMOUNT_MINOR) return { ok: false, error: 'tooLarge' };
    totalMinor += term.startsWith('-') ? -operand.amountMinor : operand.amountMinor;
  }

  if (totalMinor < minimumMinor) return { ok: false, error: 'tooSmall' };
  if (totalMinor > MAX_AMOUNT_MINOR) return { ok: false, error: 'tooLarge' };
  return { ok: true, amountMinor: totalMinor };
}
