import countryToCurrency from 'country-to-currency';
import { getLocales } from 'expo-localization';

import { isCurrencyCode } from '@/core/money/currency';

export interface CurrencyOption {
  code: string;
  name: string;
}

const FALLBACK_CURRENCY = 'USD';

const currencyByRegion: Record<string, string> = countryToCurrency;

/** A browser reports no currency, so its region determines it. */
export function getDeviceCurrency(): string {
  const [{ currencyCode, regionCode }] = getLocales();
  const currency = currencyCode ?? currencyByRegion[regionCode ?? ''];
  return currency && isCurrencyCode(currency) ? currency : FALLBACK_CURRENCY;
}

/** Reads the name from a formatted amount, because Hermes has no `Intl.DisplayNames`. */
export function getCurrencyName(currency: string, language: string): string {
  const options = { style: 'currency', currency, currencyDisplay: 'name', minimumFractionDigits: 0 } as const;
  const name = new Intl.NumberFormat(language, options).format(1).replace('1', '').trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Returns the currencies that a country uses, which excludes ISO 4217's funds and metals, ordered by name. */
export function listCurrencyOptions(language: string): CurrencyOption[] {
  const collator = new Intl.Collator(language);
  return [...new Set(Object.values(currencyByRegion))]
    .filter(isCurrencyCode)
    .map((code) => ({ code, name: getCurrencyName(code, language) }))
    .sort((first, second) => collator.compare(first.name, second.name));
}
