import type { RatesResponse } from '../api/rates';
import { MAX_AMOUNT_MINOR } from '../money/amount';
import { formatAmountInput } from '../money/formatMoney';
import { getDecimalShift } from '../money/relabel';
import { countCodePoints, MAX_LENGTHS, truncateText } from '../records/fields';

import type { Draft } from './draft';

type Money = Pick<Draft, 'amountMinor' | 'currency'>;

export type ExchangeRates = Pick<RatesResponse, 'base' | 'rates'>;

// Babel can compile `**` to Math.pow, which rejects a bigint.
function appendZeros(digits: string | number, zeroCount: number): bigint {
  return BigInt(`${digits}${'0'.repeat(Math.max(0, zeroCount))}`);
}

/** Returns `amountMinor` × 10^`decimalShift` ÷ `rate`, rounded half up. It uses the decimal digits of `rate` exactly. */
function divideByRate(amountMinor: number, rate: number, decimalShift: number): number {
  const [mantissa = '', rateExponent] = rate.toExponential().split('e');
  const rateDigits = mantissa.replace('.', '');
  const exponent = decimalShift + rateDigits.length - 1 - Number(rateExponent);
  const dividend = appendZeros(amountMinor, exponent);
  const divisor = appendZeros(rateDigits, -exponent);
  return Number((2n * dividend + divisor) / (2n * divisor));
}

/**
 * Converts to the base currency, to at least one minor unit. The amount stays in its own currency if there is no rate
 * or the result would exceed `MAX_AMOUNT_MINOR`.
 */
export function convertMoney({ amountMinor, currency }: Money, { base, rates }: ExchangeRates): Money {
  const rate = rates[currency];
  if (currency === base || rate === undefined) return { amountMinor, currency };

  const convertedMinor = Math.max(1, divideByRate(amountMinor, rate, getDecimalShift(currency, base)));
  return convertedMinor > MAX_AMOUNT_MINOR
    ? { amountMinor, currency }
    : { amountMinor: convertedMinor, currency: base };
}

/** Appends a converted draft's original amount, as in "Ferry (17.00 GBP)". A long note is shortened to make room. */
export function composeEntryNote(
  draft: Pick<Draft, 'note' | 'currency' | 'originalAmountMinor' | 'originalCurrency'>,
  locale: string
): string {
  const { note, originalAmountMinor, originalCurrency: currency } = draft;
  if (currency === draft.currency) return note;

  const originalAmount = `${formatAmountInput(originalAmountMinor, { locale, currency })} ${currency}`;
  if (note === '') return originalAmount;

  const suffix = ` (${originalAmount})`;
  const maxLength = MAX_LENGTHS.note - suffix.length;
  return countCodePoints(note) <= maxLength ? note + suffix : `${truncateText(note, maxLength - 1)}…${suffix}`;
}
