import { findCurrencies, type CurrencyContext, type CurrencyMatch } from '../common/currencies';
import { createKeywordClassifier } from '../common/text';
import { CURRENCY_HINT_KEYWORDS } from '../vocabulary/receiptDetails';

import { classifyLabel } from './classifyLabel';
import type { ReceiptLine } from './receiptLines';

const findCurrencyHint = createKeywordClassifier(CURRENCY_HINT_KEYWORDS);

/** Returns the markers beside the amounts of labelled lines. Item names contain too many letters that resemble one. */
function findAmountMarkers(lines: ReceiptLine[], context: CurrencyContext): CurrencyMatch[] {
  return lines
    .filter(({ text }) => classifyLabel(text) !== null || !/\p{L}{4}/u.test(text))
    .flatMap(({ text }) =>
      findCurrencies(text, context).filter(
        ({ start, end }) =>
          /^[ :)-]{0,4}\d[\d.,' ]*(?![\p{L}\d/-])/u.test(text.slice(end)) ||
          (/\d ?$/.test(text.slice(0, start)) && !/^\S*\d/.test(text.slice(end)))
      )
    );
}

/** Returns the most frequent currency marker, or else the currency that the wording implies, or else the ledger's. */
export function findCurrency(lines: ReceiptLine[], context: CurrencyContext): CurrencyMatch {
  const markers = findAmountMarkers(lines, context);
  const counts = new Map<string, number>();
  for (const { currency } of markers) counts.set(currency, (counts.get(currency) ?? 0) + 1);
  const getCount = ({ currency }: CurrencyContext | CurrencyMatch): number => counts.get(currency) ?? 0;
  const [marker] = markers.toSorted((first, second) => getCount(second) - getCount(first));
  const hintedCurrencies = findCurrencyHint(lines.map(({ text }) => text).join('\n'))?.label.split(' ') ?? [];
  const ledgerCurrency = { currency: context.currency, isGuess: false };

  if (marker && getCount(marker) === getCount(context)) return ledgerCurrency;
  if (marker && hintedCurrencies.includes(marker.currency)) return { currency: marker.currency, isGuess: false };
  // One stray marker can be an OCR error, so it does not outweigh the wording.
  if (marker && !marker.isGuess && getCount(marker) > 1) return marker;
  if (hintedCurrencies.includes(context.currency)) return ledgerCurrency;
  if (marker && !marker.isGuess) return marker;
  const [hintedCurrency] = hintedCurrencies;
  return hintedCurrency ? { currency: hintedCurrency, isGuess: true } : (marker ?? ledgerCurrency);
}
