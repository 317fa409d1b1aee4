import { findCurrencies, type CurrencyContext, type CurrencyMatch } from '../common/currencies';
import { createKeywordClassifier } from '../common/text';
import { hasForeignSymbols } from '../documents/unreadSymbols';
import { DECIMAL_POINT_CURRENCIES } from '../vocabulary/currencies';
import { CURRENCY_HINT_KEYWORDS } from '../vocabulary/receiptDetails';

import { classifyLabel } from './classifyLabel';
import type { ReceiptLine } from './receiptLines';

const DECIMAL_SEPARATOR = /(?<=\d)[.,](?=\d\d$)/;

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

/** True when the amounts have another symbol than the ledger's currency, or a decimal comma that its country lacks. */
function hasForeignNotation(lines: ReceiptLine[], { currency }: CurrencyContext): boolean {
  const cells = lines.flatMap((line) => line.cells);
  const labelledLines = lines.filter(({ text }) => classifyLabel(text) !== null);
  const separators = labelledLines.flatMap(({ text }) => DECIMAL_SEPARATOR.exec(text)?.[0] ?? []);
  const hasDecimalCommas = separators.length > 1 && !separators.includes('.');
  return hasForeignSymbols(cells, currency) || (hasDecimalCommas && DECIMAL_POINT_CURRENCIES.includes(currency));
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
  if (hintedCurrency) return { currency: hintedCurrency, isGuess: true };
  return marker ?? { currency: context.currency, isGuess: hasForeignNotation(lines, context) };
}
