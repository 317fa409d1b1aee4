import { findCurrencies, type CurrencyContext, type CurrencyMatch, type CurrencyToken } from '../../common/currencies';
import { countWhere, findMaxBy } from '../collections';
import { hasTotalWord, isBalanceDescription } from '../descriptions';
import { hasCurrencyLabel } from '../headers';

/** Longer lines are prose, which names currencies for other reasons, such as fees abroad. */
const MAX_LINE_LENGTH = 100;
const MAX_LABEL_DISTANCE = 20;
const MIN_MENTION_COUNT = 3;

function isBesideNumber(line: string, { start, end }: CurrencyToken): boolean {
  return /\d[.,]\d{2,3} ?$/.test(line.slice(0, start)) || /^(?: ?-?\d+[.,']\d|\))/.test(line.slice(end));
}

function followsLabel(line: string, previousLine: string, { start, end }: CurrencyToken): boolean {
  const isWholeLine = end - start === line.length;
  return hasCurrencyLabel(isWholeLine ? previousLine : line.slice(Math.max(0, start - MAX_LABEL_DISTANCE), start));
}

/** Finds the account's currency in the text around the tables: after a label, beside a balance, or beside most amounts. */
export function findStatementCurrency(contextLines: readonly string[], context: CurrencyContext): CurrencyMatch {
  const lines = contextLines.map((line) => line.trim()).filter((line) => line.length <= MAX_LINE_LENGTH);
  const mentions = lines.flatMap((line, index) =>
    findCurrencies(line, context).map((token) => ({ token, line, previousLine: lines[index - 1] ?? '' }))
  );
  const amounts = mentions.filter(({ token, line }) => isBesideNumber(line, token));
  const stated =
    mentions.find(({ token, line, previousLine }) => followsLabel(line, previousLine, token)) ??
    amounts.find(({ line }) => isBalanceDescription(line) || hasTotalWord(line));
  if (stated) return stated.token;

  const countAmounts = (currency: string): number => countWhere(amounts, ({ token }) => token.currency === currency);
  const currency =
    findMaxBy([...new Set([context.currency, ...amounts.map(({ token }) => token.currency)])], countAmounts) ??
    context.currency;
  return { currency, isGuess: currency !== context.currency && countAmounts(currency) < MIN_MENTION_COUNT };
}
