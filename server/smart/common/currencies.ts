import { isCurrencyCode } from '@/core/money/currency';

import { AMBIGUOUS_CURRENCY_CODES, CURRENCY_MARKERS, LOCAL_CURRENCY_MARKERS } from '../vocabulary/currencies';

import { parseLocale } from './locale';

/** The ledger's currency and the device's locale. ParseOptions satisfies this type. */
export interface CurrencyContext {
  currency: string;
  locale: string;
}

export interface CurrencyMatch {
  currency: string;
  /** True when several currencies share the marker and neither the ledger nor the locale selected one. */
  isGuess: boolean;
}

/** `start` and `end` are indexes into the searched text. */
export interface CurrencyToken extends CurrencyMatch {
  start: number;
  end: number;
}

function indexMarkers(markersByCurrencies: Readonly<Record<string, string>>): Map<string, string[]> {
  return new Map(
    Object.entries(markersByCurrencies).flatMap(([currencies, markers]) =>
      markers.split(', ').map((marker) => [marker, currencies.split(' ').filter(isCurrencyCode)] as const)
    )
  );
}

const currenciesByMarker = indexMarkers(CURRENCY_MARKERS);
const currenciesByLocalMarker = indexMarkers(LOCAL_CURRENCY_MARKERS);

const SPACED_LETTER = /[a-z\u00c0-\u024f\u0400-\u06ff\u1e00-\u1eff]/i;
const CASE_INSENSITIVE_CODES = /^(?:usd|eur|gbp|inr|jpy|cny|chf|aud|brl|pln|sek|nok|dkk|czk|huf|aed|sgd|mxn)$/i;

function toMarkerPattern(marker: string): string {
  const startBoundary = SPACED_LETTER.test(marker.charAt(0)) ? `(?<!${SPACED_LETTER.source})` : '';
  const endBoundary = SPACED_LETTER.test(marker.slice(-1)) ? `(?!${SPACED_LETTER.source})` : '';
  return startBoundary + marker.replace(/[$.]/g, '\\$&') + endBoundary;
}

const MARKER = new RegExp(
  [...currenciesByMarker.keys(), ...currenciesByLocalMarker.keys()]
    .sort((a, b) => b.length - a.length)
    .map(toMarkerPattern)
    .concat(`(?<!${SPACED_LETTER.source})[a-z]{3}(?!${SPACED_LETTER.source})`)
    .join('|'),
  'gi'
);

function selectLocalCurrency(candidates: readonly string[], context: CurrencyContext): CurrencyMatch | null {
  if (candidates.includes(context.currency)) return { currency: context.currency, isGuess: false };
  // An ISO 4217 code begins with its country's ISO 3166 code.
  const { region } = parseLocale(context.locale);
  const currency = candidates.find((candidate) => candidate.slice(0, 2) === region);
  return currency === undefined ? null : { currency, isGuess: false };
}

/** Resolves one code, symbol or word, such as "EUR", "$" or "rupees". Returns null for any other text. */
export function resolveCurrency(marker: string, context: CurrencyContext): CurrencyMatch | null {
  const code = marker.toUpperCase();
  if (isCurrencyCode(code)) {
    const isDistinctive =
      marker === code ? !AMBIGUOUS_CURRENCY_CODES.includes(code) : CASE_INSENSITIVE_CODES.test(code);
    return isDistinctive ? { currency: code, isGuess: false } : selectLocalCurrency([code], context);
  }

  const localCandidates = currenciesByLocalMarker.get(marker.toLowerCase());
  if (localCandidates) return selectLocalCurrency(localCandidates, context);

  const candidates = currenciesByMarker.get(marker.toLowerCase()) ?? [];
  const [defaultCurrency] = candidates;
  if (defaultCurrency === undefined) return null;
  if (candidates.length === 1) return { currency: defaultCurrency, isGuess: false };
  return selectLocalCurrency(candidates, context) ?? { currency: defaultCurrency, isGuess: true };
}

/** Finds the currency markers of a normalized text. The caller decides whether one is adjacent to a number. */
export function findCurrencies(text: string, context: CurrencyContext): CurrencyToken[] {
  return [...text.matchAll(MARKER)].flatMap(({ 0: marker, index }) => {
    const match = resolveCurrency(marker, context);
    return match ? { ...match, start: index, end: index + marker.length } : [];
  });
}
