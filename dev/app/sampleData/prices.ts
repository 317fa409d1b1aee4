import { getFractionDigits } from '@/core/money/currency';

/** Currencies by the order of magnitude of their units per US dollar. All others count as 1. */
const CURRENCY_SCALES: [scale: number, currencies: string][] = [
  [0.3, 'BHD JOD KWD OMR'],
  [5, 'AED BOB BRL CNY DKK GTQ HKD ILS LYD MOP MYR PEN PGK PLN QAR RON SAR TND TTD'],
  [20, 'BWP CZK EGP GHS HNL MAD MDL MUR MVR MXN NAD NIO NOK PHP SEK THB TRY TWD UAH UYU ZAR ZMW'],
  [100, 'AFN ALL BDT CVE DJF DOP DZD ETB HTG INR ISK JMD JPY KES KGS MKD MZN NPR RSD RUB VUV XPF'],
  [400, 'AMD CRC HUF KMF KZT LKR PKR XAF XOF YER'],
  [1000, 'AOA ARS BIF CDF CLP IQD KRW MMK MWK NGN RWF TZS'],
  [5000, 'COP GNF KHR MGA MNT PYG UGX'],
  [10_000, 'IDR IRR LAK LBP SYP UZS VND'],
];

/** Returns a plausible price in minor units of `currency`. It is not an exchange rate. */
export function scalePrice(dollars: number, currency: string): number {
  const scale = CURRENCY_SCALES.find(([, currencies]) => currencies.includes(currency))?.[0] ?? 1;
  // Prices in the hundreds and thousands are round numbers.
  const roundedDollars = scale >= 100 ? Math.round(dollars * 10) / 10 : dollars;
  return Math.round(roundedDollars * scale * 10 ** getFractionDigits(currency));
}
