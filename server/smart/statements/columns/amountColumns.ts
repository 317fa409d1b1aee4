import type { CellParser } from '../cells';
import { findMaxBy } from '../collections';

import { areComplementary, createPair, toNumberColumn, type AmountColumns, type NumberColumn } from './numberColumn';
import type { Column } from './profileColumns';
import { selectByContent } from './unlabelledAmounts';

/** Prefers the fullest column, then the billed amount, then one formatted as money, then the total after a fee. */
function scoreLabelledColumn(column: NumberColumn, fee: NumberColumn | undefined): number {
  if (column.nonZeroCount === 0) return -Infinity;
  const nonZeroRate = column.nonZeroCount / column.values.length;
  const followsFee = fee?.index === column.index - 1;
  return 4 * nonZeroRate + column.amountPriority + Number(column.hasMoneyFormat) / 2 + Number(followsFee) / 4;
}

function selectByHeader(columns: readonly NumberColumn[]): AmountColumns['sources'] | null {
  const fee = columns.find(({ numberRole }) => numberRole === 'fee');
  const scoreColumn = (column: NumberColumn): number => scoreLabelledColumn(column, fee);
  const [amount, debit, credit] = ['amount', 'debit', 'credit'].map((role) =>
    findMaxBy(
      columns.filter(({ numberRole }) => numberRole === role),
      scoreColumn
    )
  );

  if (debit && credit && debit.nonZeroCount + credit.nonZeroCount >= 0.9 * (amount?.nonZeroCount ?? 0)) {
    return createPair(debit, credit);
  }
  const counterparts = columns.filter(({ numberRole }) => numberRole !== 'balance');
  const creditCounterpart = debit && counterparts.find((column) => areComplementary(debit, column));
  if (debit && creditCounterpart) return createPair(debit, creditCounterpart);
  const debitCounterpart = credit && counterparts.find((column) => areComplementary(credit, column));
  if (credit && debitCounterpart) return createPair(debitCounterpart, credit);

  if (amount?.content === 'number') return [{ column: amount, type: null }];
  if (debit?.content === 'number') return [{ column: debit, type: 'expense' }];
  if (credit?.content === 'number') return [{ column: credit, type: credit.hasNegativeValue ? null : 'income' }];

  // One column for each currency, headed "CAD" and "USD".
  const currencyColumns = columns.filter(({ numberRole, headerCurrency }) => numberRole === null && headerCurrency);
  const valueCount = currencyColumns.reduce((count, { nonZeroCount }) => count + nonZeroCount, 0);
  return valueCount === currencyColumns[0]?.values.length
    ? currencyColumns.map((column) => ({ column, type: null }))
    : null;
}

/** Selects the columns that hold the transactions' amounts, by header or else by content. */
export function selectAmountColumns(columns: readonly Column[], parser: CellParser): AmountColumns | null {
  const numberColumns = columns
    .filter(({ content, numberRole }) => (content === 'number' || content === 'empty') && numberRole !== 'identifier')
    .map((column) => toNumberColumn(column, parser));
  const balances = numberColumns.filter(({ numberRole, content }) => numberRole === 'balance' && content === 'number');
  const balance = findMaxBy(balances.toReversed(), ({ fillRate }) => fillRate);
  const sources = selectByHeader(numberColumns);
  if (sources) return { sources, balance };
  return selectByContent(
    numberColumns,
    balance,
    columns.filter(({ content }) => content === 'text')
  );
}
