import { countWhere, findMaxBy } from '../collections';
import { suggestType } from '../descriptions';

import { areComplementary, createPair, hasRival, type AmountColumns, type NumberColumn } from './numberColumn';
import type { Column } from './profileColumns';

/** Comparing columns in pairs is quadratic, so it is limited to this many columns. */
const MAX_CANDIDATE_COUNT = 12;
const MAX_HINT_ROW_COUNT = 200;

/** Counts the rows whose amount equals the rise, or the fall, of `balance`, in the row order that fits better. */
function compareWithBalance(amount: NumberColumn, balance: NumberColumn): { riseCount: number; fallCount: number } {
  const countChanges = (offset: number, sign: number): number =>
    countWhere(
      amount.values,
      (value, index) =>
        value !== 0 &&
        (balance.values[index] ?? NaN) - (balance.values[index + offset] ?? NaN) === sign * Math.abs(value)
    );
  const oldestFirst = { riseCount: countChanges(-1, 1), fallCount: countChanges(-1, -1) };
  const newestFirst = { riseCount: countChanges(1, 1), fallCount: countChanges(1, -1) };
  return newestFirst.riseCount + newestFirst.fallCount > oldestFirst.riseCount + oldestFirst.fallCount
    ? newestFirst
    : oldestFirst;
}

function explainsBalance(amount: NumberColumn, balance: NumberColumn): boolean {
  if (amount === balance || balance.fillRate < 0.7) return false;
  const { riseCount, fallCount } = compareWithBalance(amount, balance);
  return riseCount + fallCount >= Math.max(1, amount.nonZeroCount / 2);
}

/** Decides which of two unlabelled columns holds debits: by sign, then by balance, then by descriptions. */
export function orderPair(
  first: NumberColumn,
  second: NumberColumn,
  balance: NumberColumn | undefined,
  textColumns: readonly Column[]
): AmountColumns {
  const scoreBalance = (column: NumberColumn): number => {
    const { riseCount = 0, fallCount = 0 } = balance ? compareWithBalance(column, balance) : {};
    return fallCount - riseCount;
  };
  const hints = first.values
    .slice(0, MAX_HINT_ROW_COUNT)
    .map((_, index) => suggestType(textColumns.map(({ cells }) => cells[index]).join(' ')));
  const scoreHints = ({ values }: NumberColumn): number =>
    countWhere(hints, (hint, index) => hint === 'expense' && values[index]) -
    countWhere(hints, (hint, index) => hint === 'income' && values[index]);

  const hintMargin = scoreHints(first) - scoreHints(second);
  const isConventional = first.nonZeroCount > second.nonZeroCount;
  // A card's balance rises with each charge, so the balance cannot overrule both the descriptions and the usual order.
  const balanceMargin = isConventional && hintMargin > 0 ? 0 : scoreBalance(first) - scoreBalance(second);
  const signMargin = Math.abs(hintMargin) > 1 ? 0 : Number(first.hasNegativeValue) - Number(second.hasNegativeValue);
  const margin = signMargin || balanceMargin || hintMargin;
  return {
    sources: margin >= 0 ? createPair(first, second) : createPair(second, first),
    balance,
    warning: margin === 0 && !isConventional ? 'type' : undefined,
  };
}

function isIdentifierColumn({ samples, hasMoneyFormat: isMoney }: NumberColumn): boolean {
  return !isMoney && samples.some((cell) => /^0\d|\d{9}/.test(cell));
}

/** Selects the amount columns among those without a known header, by their format and the running balance. */
export function selectByContent(
  columns: readonly NumberColumn[],
  labelledBalance: NumberColumn | undefined,
  textColumns: readonly Column[]
): AmountColumns | null {
  const unlabelled = columns
    .filter((column) => column.numberRole === null && column.nonZeroCount > 0 && !isIdentifierColumn(column))
    .slice(0, MAX_CANDIDATE_COUNT);
  const balance =
    labelledBalance ??
    unlabelled.findLast((candidate) => unlabelled.some((column) => explainsBalance(column, candidate)));
  const candidates = unlabelled.filter((column) => column !== balance);
  const isProven = (column: NumberColumn): boolean => balance !== undefined && explainsBalance(column, balance);
  const scoreColumn = (column: NumberColumn): number =>
    4 * Number(isProven(column)) +
    3 * Number(column.hasMoneyFormat) +
    Number(column.hasNegativeValue) / 2 +
    Math.round((2 * column.nonZeroCount) / column.values.length);

  const pairs = candidates.flatMap((first, index) =>
    candidates
      .slice(index + 1)
      .filter((second) => areComplementary(first, second))
      .map((second) => ({ first, second }))
  );
  const pair = findMaxBy(pairs, ({ first, second }) => scoreColumn(first) + scoreColumn(second));
  const amount = findMaxBy(candidates, scoreColumn);
  if (!amount) return null;
  if (pair && (pair.first.hasMoneyFormat || pair.second === amount || !amount.hasMoneyFormat)) {
    return orderPair(pair.first, pair.second, balance, textColumns);
  }
  return {
    sources: [{ column: amount, type: null }],
    balance,
    warning: hasRival(amount, candidates, scoreColumn) && !isProven(amount) ? 'amount' : undefined,
  };
}
