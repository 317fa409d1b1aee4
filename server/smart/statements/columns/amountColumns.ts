import type { CellParser } from '../cells';
import { findMaxBy } from '../collections';
import { isAmountHeader } from '../headers';

import {
  areComplementary,
  createPair,
  hasRival,
  toNumberColumn,
  type AmountColumns,
  type NumberColumn,
} from './numberColumn';
import type { Column } from './profileColumns';
import { orderPair, selectByContent } from './unlabelledAmounts';

type ColumnsByRole = Record<'amount' | 'debit' | 'credit', NumberColumn | undefined>;

/** Prefers the fullest column, then the billed amount, one formatted as money or in `currency`, and a total after a fee. */
function scoreLabelledColumn(column: NumberColumn, columns: readonly Column[], currency: string): number {
  if (column.nonZeroCount === 0) return -Infinity;
  const nonZeroRate = column.nonZeroCount / column.values.length;
  const previous = columns[column.index - 1];
  const followsForeignCurrency = previous?.content === 'currency' && previous.amountPriority < 0;
  const followsFee = previous?.numberRole === 'fee';
  return (
    4 * nonZeroRate +
    column.amountPriority +
    (Number(column.hasMoneyFormat) + Number(column.headerCurrency?.currency === currency)) / 2 +
    (Number(followsFee) - Number(followsForeignCurrency)) / 4
  );
}

/** False for "Debit account" and "Credit account", which are filled on every row, and for a nearly empty pair. */
function canPairReplace(amount: NumberColumn, debit: NumberColumn, credit: NumberColumn): boolean {
  const pairCount = debit.nonZeroCount + credit.nonZeroCount;
  return pairCount >= 0.9 * amount.nonZeroCount && pairCount + amount.nonZeroCount < 3 * amount.values.length;
}

/** Finds a debit and a credit column, of which one can have an unknown header. */
function findPair(
  { amount, debit, credit }: ColumnsByRole,
  columns: readonly NumberColumn[]
): AmountColumns['sources'] | null {
  if (debit && credit && (!amount || canPairReplace(amount, debit, credit))) return createPair(debit, credit);
  const counterparts = columns.filter(({ numberRole }) => numberRole !== 'balance');
  const creditCounterpart = debit && counterparts.find((column) => areComplementary(debit, column));
  if (debit && creditCounterpart) return createPair(debit, creditCounterpart);
  const debitCounterpart = credit && counterparts.find((column) => areComplementary(credit, column));
  return credit && debitCounterpart ? createPair(debitCounterpart, credit) : null;
}

/** Finds two columns headed "Amount" and a word for a direction that is not in the vocabulary. */
function findUnorderedPair(columns: readonly NumberColumn[]): [NumberColumn, NumberColumn] | null {
  const [first, second, third] = columns.filter(isAmountHeader);
  if (!first || !second || third || first.headerCurrency?.currency !== second.headerCurrency?.currency) return null;
  const arePlainAmounts = [first, second].every(
    ({ numberRole, amountPriority, hasNegativeValue }) =>
      numberRole === 'amount' && amountPriority === 0 && !hasNegativeValue
  );
  return arePlainAmounts && areComplementary(first, second) ? [first, second] : null;
}

function findSingleColumn({ amount, debit, credit }: ColumnsByRole): AmountColumns['sources'] | null {
  if (amount?.content === 'number') return [{ column: amount, type: null }];
  if (debit?.content === 'number') return [{ column: debit, type: 'expense' }];
  return credit?.content === 'number' ? [{ column: credit, type: credit.hasNegativeValue ? null : 'income' }] : null;
}

/** Finds one column for each currency, headed "CAD" and "USD". */
function findCurrencyColumns(columns: readonly NumberColumn[]): AmountColumns['sources'] | null {
  const currencyColumns = columns.filter(({ numberRole, headerCurrency }) => numberRole === null && headerCurrency);
  const valueCount = currencyColumns.reduce((count, { nonZeroCount }) => count + nonZeroCount, 0);
  return valueCount === currencyColumns[0]?.values.length
    ? currencyColumns.map((column) => ({ column, type: null }))
    : null;
}

function selectByHeader(
  numberColumns: readonly NumberColumn[],
  scoreColumn: (column: NumberColumn) => number
): Omit<AmountColumns, 'balance'> | null {
  const listColumns = (role: string): NumberColumn[] => numberColumns.filter(({ numberRole }) => numberRole === role);
  const [amount, debit, credit] = ['amount', 'debit', 'credit'].map((role) =>
    findMaxBy(listColumns(role), scoreColumn)
  );
  const columnsByRole = { amount, debit, credit };
  const sources =
    findPair(columnsByRole, numberColumns) ?? findSingleColumn(columnsByRole) ?? findCurrencyColumns(numberColumns);
  if (!sources) return null;
  const isGuess = amount && sources[0]?.column === amount && hasRival(amount, listColumns('amount'), scoreColumn);
  return { sources, warning: isGuess ? 'amount' : undefined };
}

/** Selects the columns that hold the transactions' amounts, by header or else by content. `currency` is the account's. */
export function selectAmountColumns(
  columns: readonly Column[],
  parser: CellParser,
  currency: string
): AmountColumns | null {
  const numberColumns = columns
    .filter(({ content, numberRole }) => (content === 'number' || content === 'empty') && numberRole !== 'identifier')
    .map((column) => toNumberColumn(column, parser));
  const balances = numberColumns.filter(({ numberRole, content }) => numberRole === 'balance' && content === 'number');
  const balance = findMaxBy(balances.toReversed(), ({ fillRate }) => fillRate);
  const textColumns = columns.filter(({ content }) => content === 'text');
  const unorderedPair = findUnorderedPair(numberColumns);
  if (unorderedPair) return orderPair(...unorderedPair, balance, textColumns);
  const labelledAmounts = selectByHeader(numberColumns, (column) => scoreLabelledColumn(column, columns, currency));
  if (labelledAmounts) return { ...labelledAmounts, balance };
  return selectByContent(numberColumns, balance, textColumns);
}
