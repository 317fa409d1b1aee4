import { getFractionDigits } from './currency';

/** Returns how many more decimal places `toCurrency` has than `fromCurrency`: -2 from USD to JPY. */
export function getDecimalShift(fromCurrency: string, toCurrency: string): number {
  return getFractionDigits(toCurrency) - getFractionDigits(fromCurrency);
}

/** Returns the minor units that show the same number after `decimalShift`. The result can have a fraction. */
export function shiftAmount(amountMinor: number, decimalShift: number): number {
  return decimalShift >= 0 ? amountMinor * 10 ** decimalShift : amountMinor / 10 ** -decimalShift;
}

const AMOUNT_FIELD_NAMES = ['amountMinor', 'totalLimitMinor', 'limitMinor', 'targetMinor', 'startMinor'];

/** Applies `shiftAmount` to each amount among the fields of a synced record. */
export function shiftAmountFields<Fields extends object>(fields: Fields, decimalShift: number): Fields {
  if (decimalShift === 0) return fields;
  const shiftedFields = Object.entries(fields).flatMap(([name, value]) =>
    AMOUNT_FIELD_NAMES.includes(name) && typeof value === 'number' ? [[name, shiftAmount(value, decimalShift)]] : []
  );
  return { ...fields, ...Object.fromEntries(shiftedFields) };
}

export interface AmountSample {
  count: number;
  /** The largest of the counted amounts; 0 if there are none. */
  exampleMinor: number;
}

export interface RelabelPreview {
  amounts: AmountSample;
  /** Amounts that the new currency cannot represent. One is enough to prevent the change. */
  blockedAmounts: AmountSample;
}
