import { findCurrencies, type CurrencyContext, type CurrencyToken } from '../common/currencies';
import { findNumbers, type NumberToken } from '../common/numbers';
import { COUNTER_CHARACTERS, MULTIPLIERS } from '../vocabulary/notes';

import type { Span } from './spans';
import type { MoneyToken, Token } from './tokens';

const CONTEXT_LENGTH = 6;
const GAP_AFTER_CURRENCY = /^[.:]? {0,3}[-+($]? ?$/;
const GAP_BEFORE_CURRENCY = /^(?:[k千천万만]|[.,]-)? ?\(?$/;
const MULTIPLIER_SUFFIX = /^(?:k(?!\p{L})|[千천万만])/u;
// "XX1234", "•••• 1234", "#1234", "AB12", "12/34", "12-34"
const REFERENCE_PREFIX = /(?:[*•#]|© ?|[*•x]{2} |\.\.|[a-z_]|\w\/|\d[-:])$/i;
const REFERENCE_SUFFIX = /^(?:[*#@]|[-/:]\d|(?!(?:[cd]r|k|x|kg|g|l|ml)\b)[a-z])/i;
const REFERENCE_DIGITS = /^0\d+$|^\d{9,}$/;
// "(1234)", "카드1234승인"
const ENCLOSED_CARD_DIGITS = /^(?:\(\d{4}\)|\p{sc=Hangul}\d{4}\p{sc=Hangul})$/u;
const NON_MONEY_SUFFIX = new RegExp(`^(?: ?%|[${COUNTER_CHARACTERS}])`);
const LEADING_SIGN = /(?:(?<![\w.)-])-|(?<!\d ?)\+ ?)$/;
const TRAILING_SIGN = /^[-+](?=\n|$)/;

function getTextBefore(text: string, { start }: Span): string {
  return text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
}

function getTextAfter(text: string, { end }: Span): string {
  return text.slice(end, end + CONTEXT_LENGTH);
}

/** Decides whose marker is between two numbers, as in "card 1234 USD 5.00" and "5.00 USD 7-Eleven". */
function isSuffixMarker(text: string, previous: NumberToken, marker: CurrencyToken, next: NumberToken): boolean {
  if (REFERENCE_PREFIX.test(getTextBefore(text, previous)) || marker.end === next.start) return false;
  if (previous.end === marker.start || REFERENCE_DIGITS.test(next.text)) return true;
  if (/\D/.test(previous.text) || getTextBefore(text, next).endsWith('(')) return true;
  return !/\D/.test(next.text) && /[^ -~£₹]/.test(text.charAt(marker.start));
}

function pairCurrencies(
  text: string,
  numbers: readonly NumberToken[],
  context: CurrencyContext
): Map<NumberToken, CurrencyToken> {
  const markers = new Map<NumberToken, CurrencyToken>();
  let nextIndex = 0;
  for (const marker of findCurrencies(text, context)) {
    while ((numbers[nextIndex]?.start ?? Infinity) < marker.start) nextIndex += 1;
    const previous = numbers[nextIndex - 1];
    const next = numbers[nextIndex];
    const followsNumber = previous && GAP_BEFORE_CURRENCY.test(text.slice(previous.end, marker.start));
    const precedesNumber = next && GAP_AFTER_CURRENCY.test(text.slice(marker.end, next.start));
    const prefix = previous && markers.get(previous);

    if (precedesNumber && (!followsNumber || prefix || !isSuffixMarker(text, previous, marker, next))) {
      // In "MXN $50", the code comes first and is kept.
      if (!markers.has(next)) markers.set(next, marker);
    } else if (followsNumber && (!prefix || prefix.end - prefix.start === 1)) {
      // In "$4.99 CAD", the code replaces the symbol.
      markers.set(previous, { ...marker, start: prefix?.start ?? marker.start });
    }
  }
  return markers;
}

function isReference(
  text: string,
  number: NumberToken,
  marker: CurrencyToken | undefined,
  ledgerCurrency: string
): boolean {
  if (/[.,]\d\d$/.test(number.text)) return false;
  // An abbreviation of "account" can look like a currency: "TK 0071xxx".
  if (marker && marker.currency !== ledgerCurrency && /^\d{8,}$/.test(number.text)) return true;
  if (marker) return /^0\d+$|^\d{10,}$/.test(number.text) || /^(?:xx|\*\*)/i.test(getTextAfter(text, number));
  return (
    REFERENCE_DIGITS.test(number.text) ||
    ENCLOSED_CARD_DIGITS.test(text.slice(number.start - 1, number.end + 1)) ||
    REFERENCE_PREFIX.test(getTextBefore(text, number)) ||
    REFERENCE_SUFFIX.test(getTextAfter(text, number))
  );
}

function createMoneyToken(text: string, number: NumberToken, marker: CurrencyToken | undefined): MoneyToken {
  const suffix = MULTIPLIER_SUFFIX.exec(getTextAfter(text, number))?.[0] ?? '';
  const span = {
    start: Math.min(number.start, marker?.start ?? Infinity),
    end: Math.max(number.end + suffix.length, marker?.end ?? 0),
  };
  const leadingSign = LEADING_SIGN.exec(getTextBefore(text, span))?.[0] ?? '';
  const trailingSign = TRAILING_SIGN.exec(getTextAfter(text, span))?.[0] ?? '';
  const signText = leadingSign + text.slice(span.start, number.start) + trailingSign;
  return {
    kind: 'money',
    start: span.start - leadingSign.length,
    end: span.end,
    numberText: number.text,
    multiplier: MULTIPLIERS[suffix] ?? 1,
    currency: marker ?? null,
    sign: (['+', '-'] as const).find((sign) => signText.includes(sign)) ?? null,
    label: null,
  };
}

/** Returns a `money` or a `reference` token for each number of `text`, in which dates and times are masked. */
export function findMoney(text: string, context: CurrencyContext): Token[] {
  const numbers = findNumbers(text);
  const markers = pairCurrencies(text, numbers, context);
  return numbers.flatMap((number): Token | [] => {
    const marker = markers.get(number);
    if (!marker && NON_MONEY_SUFFIX.test(getTextAfter(text, number))) return [];
    if (isReference(text, number, marker, context.currency))
      return { kind: 'reference', start: number.start, end: number.end };
    return createMoneyToken(text, number, marker);
  });
}
