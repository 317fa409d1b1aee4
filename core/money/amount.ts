import { getFractionDigits } from './currency';

/** The largest amount in any currency. It exceeds a 32-bit integer. */
export const MAX_AMOUNT_MINOR = 9_999_999_999;

/** Converts to a floating-point value for display only. Arithmetic stays in minor units. */
export function toMajorUnits(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** getFractionDigits(currency);
}

export function sumAmounts(amountsMinor: readonly number[]): number {
  return amountsMinor.reduce((totalMinor, amountMinor) => totalMinor + amountMinor, 0);
}
