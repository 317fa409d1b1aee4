import { data as iso4217Currencies } from 'currency-codes';

const fractionDigitsByCurrency = new Map(iso4217Currencies.map(({ code, digits }) => [code, digits]));

export function isCurrencyCode(code: string): boolean {
  return fractionDigitsByCurrency.has(code);
}

/** Returns the ISO 4217 exponent of `currency`: 2 for USD, 0 for JPY, 3 for BHD. */
export function getFractionDigits(currency: string): number {
  const fractionDigits = fractionDigitsByCurrency.get(currency);
  if (fractionDigits === undefined) {
    throw new RangeError(`currency "${currency}" is not an ISO 4217 code`);
  }
  return fractionDigits;
}
