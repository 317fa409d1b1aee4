import { findCurrencies, type CurrencyContext, type CurrencyMatch, type CurrencyToken } from '../../common/currencies';
import { createKeywordMatcher } from '../../common/text';
import { CURRENCY_LABELS } from '../../vocabulary/statementHeaders';
import { countWhere, findMaxBy } from '../collections';

/** Longer lines are prose, which names currencies for other reasons, such as fees abroad. */
const MAX_LINE_LENGTH = 100;

const hasCurrencyLabel = createKeywordMatcher(CURRENCY_LABELS);

function isBesideNumber(line: string, { start, end }: CurrencyToken): boolean {
  return /\d[.,]\d{2,3} ?$/.test(line.slice(0, start)) || /^ ?-?\d+[.,']\d/.test(line.slice(end));
}

/** Finds the account's currency in the text around the tables: after a label, or else beside the most amounts. */
export function findStatementCurrency(contextLines: readonly string[], context: CurrencyContext): CurrencyMatch | null {
  const lines = contextLines.map((line) => line.trim()).filter((line) => line.length <= MAX_LINE_LENGTH);
  const matches: CurrencyMatch[] = [];
  for (const [index, line] of lines.entries()) {
    for (const token of findCurrencies(line, context)) {
      const isWholeLine = token.end - token.start === line.length;
      if (
        hasCurrencyLabel(
          isWholeLine ? (lines[index - 1] ?? '') : line.slice(Math.max(0, token.start - 20), token.start)
        )
      )
        return token;
      if (isBesideNumber(line, token) || line.charAt(token.end) === ')') matches.push(token);
    }
  }
  const currencies = [...new Set(matches.map(({ currency }) => currency))];
  const mostFrequent = findMaxBy(currencies, (candidate) =>
    countWhere(matches, ({ currency }) => currency === candidate)
  );
  return (
    findMaxBy(
      matches.filter(({ currency }) => currency === mostFrequent),
      ({ isGuess }) => Number(!isGuess)
    ) ?? null
  );
}
