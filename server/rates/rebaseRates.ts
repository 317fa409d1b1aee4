import type { RatesResponse } from '@/core/api/rates';

import type { EuroRates } from './readRatesSource';

/** Removes floating-point error, such as 1.4999999999999998 for 1.65 / 1.1, which can change a rounded amount. */
const SIGNIFICANT_DIGITS = 14;

/** Computes the cross rates of `base` through the euro. */
export function rebaseRates({ date, ratesPerEuro }: EuroRates, base: string): RatesResponse {
  const basePerEuro = ratesPerEuro[base];
  if (basePerEuro === undefined) return { base, date: null, rates: {} };

  const rates = Object.entries(ratesPerEuro).map(([currency, rate]) => [
    currency,
    Number((rate / basePerEuro).toPrecision(SIGNIFICANT_DIGITS)),
  ]);
  return { base, date, rates: Object.fromEntries(rates) };
}
