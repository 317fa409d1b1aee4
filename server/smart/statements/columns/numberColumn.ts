import type { EntryType } from '@/core/records/fields';

import { toMinorUnits } from '../../common/numbers';
import { hasMoneyFormat, type CellParser } from '../cells';
import { countWhere, getFraction } from '../collections';

import type { Column } from './profileColumns';

export interface AmountColumns {
  /** Columns of signed or flagged amounts, which have no type, or a debit and a credit column. */
  sources: { column: Column; type: EntryType | null }[];
  balance: Column | undefined;
  /** Set when the headers and the running balance leave more than one choice of columns. */
  warning?: 'amount' | 'type';
}

export interface NumberColumn extends Column {
  /** Signed values in hundredths, for comparing columns. An empty cell is 0. */
  values: number[];
  nonZeroCount: number;
  hasMoneyFormat: boolean;
  hasNegativeValue: boolean;
}

export function toNumberColumn(column: Column, { parseAmount }: CellParser): NumberColumn {
  const amounts = column.cells.map((cell) => parseAmount(cell));
  const values = amounts.map((amount) =>
    amount ? (toMinorUnits(amount.numberText, 'USD') ?? 0) * (amount.sign === '-' ? -1 : 1) : 0
  );
  return {
    ...column,
    values,
    nonZeroCount: countWhere(values, Boolean),
    hasMoneyFormat: amounts.some((amount) => amount && hasMoneyFormat(amount)),
    hasNegativeValue: values.some((value) => value < 0),
  };
}

/** True when nearly every row has a value in exactly one of the two columns. */
export function areComplementary(first: NumberColumn, second: NumberColumn): boolean {
  if (
    first === second ||
    first.nonZeroCount === 0 ||
    second.nonZeroCount === 0 ||
    Math.abs(first.index - second.index) > 2
  )
    return false;
  const overlapRate = getFraction(first.values, (value, index) => value && second.values[index]);
  return overlapRate <= 0.05 && first.nonZeroCount + second.nonZeroCount >= 0.7 * first.values.length;
}

/** True when another of `candidates` scores the same as `amount` and has other values. */
export function hasRival(
  amount: NumberColumn,
  candidates: readonly NumberColumn[],
  scoreColumn: (column: NumberColumn) => number
): boolean {
  return candidates.some(
    (column) =>
      column.values.some((value, index) => value !== amount.values[index]) &&
      scoreColumn(column) === scoreColumn(amount) &&
      (column.hasNegativeValue || !amount.hasNegativeValue)
  );
}

export function createPair(debit: Column, credit: Column): AmountColumns['sources'] {
  return [
    { column: debit, type: 'expense' },
    { column: credit, type: 'income' },
  ];
}
