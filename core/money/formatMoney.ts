import { toMajorUnits } from './amount';
import { getFractionDigits } from './currency';

export interface MoneyFormat {
  locale: string;
  currency: string;
}

export interface NumberSeparators {
  decimalSeparator: string;
  groupSeparator: string;
}

// Constructing an Intl.NumberFormat is slow on Hermes, and lists format an amount per row.
const formatterCache = new Map<string, Intl.NumberFormat>();

export function getNumberFormatter(locale: string, options: Intl.NumberFormatOptions = {}): Intl.NumberFormat {
  const cacheKey = `${locale} ${JSON.stringify(options)}`;
  const formatter = formatterCache.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

// CLDR's default precision differs from ISO 4217 for some currencies (IQD, RSD), so it is always set explicitly.
function getPrecisionOptions(currency: string): Intl.NumberFormatOptions {
  const fractionDigits = getFractionDigits(currency);
  return { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits };
}

export function formatMoney(amountMinor: number, { locale, currency }: MoneyFormat): string {
  const formatter = getNumberFormatter(locale, { style: 'currency', currency, ...getPrecisionOptions(currency) });
  // Adding 0 converts -0, which Intl prints with a minus sign, to 0.
  return formatter.format(toMajorUnits(amountMinor, currency) + 0);
}

/** Formats an amount as the initial text of an input: no symbol and no grouping. `parseAmount` is its inverse. */
export function formatAmountInput(amountMinor: number, { locale, currency }: MoneyFormat): string {
  const text = toMajorUnits(amountMinor, currency).toFixed(getFractionDigits(currency));
  return text.replace('.', getNumberSeparators(locale).decimalSeparator);
}

/** Reads the separators from a formatted sample, because Hermes on iOS has no `formatToParts`. */
export function getNumberSeparators(locale: string): NumberSeparators {
  const sample = getNumberFormatter(locale).format(1234567.8);
  return {
    decimalSeparator: sample.endsWith(',8') ? ',' : '.',
    groupSeparator: /4(\D)567/.exec(sample)?.[1] ?? ',',
  };
}
