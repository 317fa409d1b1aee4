import type { EntryType } from '@/core/records/fields';

import type { CurrencyMatch } from '../../common/currencies';
import { findTimes } from '../../common/dates';
import { isEmptyCell, isZeroAmount, type AmountCell, type CellParser, type DateCell } from '../cells';
import type { ColumnMapping } from '../columns/mapColumns';
import type { Column } from '../columns/profileColumns';
import type { TableRow } from '../statement';

import type { NumberFormat } from './numberFormat';

export interface RowContext {
  mapping: ColumnMapping;
  parser: CellParser;
  numberFormat: NumberFormat;
  defaultCurrency: CurrencyMatch;
}

export interface RowAmount {
  amount: AmountCell;
  currency: CurrencyMatch;
  columnType: EntryType | null;
}

export function getCell({ cells }: TableRow, column: { index: number } | undefined): string {
  return (column && cells[column.index]) ?? '';
}

export function readDate(row: TableRow, { mapping, parser }: RowContext): DateCell | null {
  const date = mapping.dates.map((column) => parser.parseDate(getCell(row, column))).find(Boolean);
  if (!date) return null;
  if (date.time || !mapping.time) return date;
  return { ...date, time: findTimes(getCell(row, mapping.time))[0]?.time ?? null };
}

/** Returns two amounts for a row that has both a debit and a credit. */
export function readAmounts(row: TableRow, context: RowContext): RowAmount[] {
  const { mapping, parser } = context;
  const amounts = mapping.amounts.sources.flatMap(({ column, type }) => {
    const amount = parser.parseAmount(getCell(row, column));
    return amount ? { amount, currency: readCurrency(row, column, amount, context), columnType: type } : [];
  });
  const nonZeroAmounts = amounts.filter(({ amount }) => !isZeroAmount(amount));
  if (nonZeroAmounts.length > 0) return nonZeroAmounts;
  const fee = parser.parseAmount(getCell(row, mapping.fee));
  if (!mapping.fee || !fee) return amounts.slice(0, 1);
  return [
    {
      amount: { ...fee, markerType: 'expense' },
      currency: readCurrency(row, mapping.fee, fee, context),
      columnType: null,
    },
  ];
}

function readCurrency(row: TableRow, column: Column, amount: AmountCell, context: RowContext): CurrencyMatch {
  const columnCurrency = context.parser.parseCurrency(getCell(row, context.mapping.currency));
  const statedCurrency = column.headerCurrency ?? columnCurrency ?? amount.currency;
  if (statedCurrency) return statedCurrency;
  return amount.hasGarbledSymbol ? { ...context.defaultCurrency, isGuess: true } : context.defaultCurrency;
}

export function readBalance(row: TableRow, currency: CurrencyMatch, context: RowContext): number | null {
  const balance = context.parser.parseAmount(getCell(row, context.mapping.amounts.balance));
  if (!balance) return null;
  const balanceMinor = context.numberFormat.toMinor(balance, currency.currency);
  return balance.sign === '-' || balance.markerType === 'expense' ? -balanceMinor : balanceMinor;
}

export function readDescriptions(
  row: TableRow,
  { descriptions }: ColumnMapping,
  excludedRole?: 'payer' | 'payee'
): string[] {
  return descriptions
    .filter(({ textRole }) => textRole !== excludedRole)
    .map((column) => getCell(row, column))
    .filter((cell) => !isEmptyCell(cell));
}
