import type { TextColumnRole } from '../../vocabulary/statementHeaders';
import { hasDateAndAmount, type CellParser } from '../cells';
import { findMaxBy } from '../collections';
import type { Table } from '../statement';

import { selectAmountColumns } from './amountColumns';
import { selectFlagColumn, type FlagColumn } from './flagColumn';
import type { AmountColumns } from './numberColumn';
import { profileColumns, type Column } from './profileColumns';

export interface ColumnMapping {
  /** In order of preference. A row takes its date from the first that has one. */
  dates: Column[];
  time: Column | undefined;
  amounts: AmountColumns;
  fee: Column | undefined;
  currency: Column | undefined;
  flag: FlagColumn | undefined;
  statuses: Column[];
  /** In order of preference as the source of the merchant's name. */
  descriptions: Column[];
  transactionCount: number;
}

const DESCRIPTION_ROLES: readonly (TextColumnRole | null)[] = [
  'name',
  'payee',
  'payer',
  'description',
  'memo',
  null,
  'type',
];

/** Higher for an early column of varied words than for one of codes or of one repeated value. */
function scoreDescriptiveness({ samples, index, textRole }: Column): number {
  const letterCount =
    [...new Set(samples)]
      .join(' ')
      .match(/(?<![\p{L}\d])\p{L}{2,}(?![\p{L}\d])/gu)
      ?.join('').length ?? 0;
  return (textRole === null ? letterCount : Math.min(letterCount, new Set(samples).size)) / (index + 1);
}

function rankDescriptionColumns(columns: readonly Column[]): Column[] {
  return columns
    .filter(({ content, textRole }) => content === 'text' && DESCRIPTION_ROLES.includes(textRole))
    .map((column) => {
      const score = scoreDescriptiveness(column);
      return {
        column,
        score,
        rank: score === 0 ? DESCRIPTION_ROLES.length : DESCRIPTION_ROLES.indexOf(column.textRole),
      };
    })
    .sort((a, b) => a.rank - b.rank || b.score - a.score)
    .map(({ column }) => column);
}

/**
 * True when `column` is the currency of an adjacent original amount. A column between that amount and the account's is
 * ambiguous: it is the account's if the table has a second currency column.
 */
function isForeignCurrencyColumn(column: Column, columns: readonly Column[], amount: Column): boolean {
  const isAdjacent = ({ index }: Column): boolean => Math.abs(index - column.index) === 1;
  if (isAdjacent(amount)) return false;
  const adjacentAmounts = columns
    .filter(isAdjacent)
    .filter(({ numberRole, content }) => numberRole === 'amount' && content !== 'currency');
  const hasSecondCurrencyColumn = columns.some(
    ({ content, index }) => content === 'currency' && index !== column.index
  );
  const foreignAmounts = adjacentAmounts.filter(({ amountPriority }) => amountPriority < 0);
  return foreignAmounts.length > 0 && (foreignAmounts.length === adjacentAmounts.length || !hasSecondCurrencyColumn);
}

/** Selects the currency column that belongs to `amount`, and not to an original amount in another currency. */
function selectCurrencyColumn(columns: readonly Column[], amount: Column): Column | undefined {
  const candidates = columns.filter(
    (column) =>
      column.content === 'currency' &&
      column.amountPriority >= Math.min(0, amount.amountPriority) &&
      !isForeignCurrencyColumn(column, columns, amount)
  );
  // Where each amount has its own currency column, the first pair shows on which side it is.
  const firstAmount =
    columns.find(({ numberRole, content }) => numberRole === amount.numberRole && content === 'number') ?? amount;
  const side = Math.sign((columns.find(({ content }) => content === 'currency')?.index ?? 0) - firstAmount.index);
  return findMaxBy(
    candidates,
    (column) =>
      4 * Number(column.amountPriority === amount.amountPriority) - Math.abs(column.index - amount.index - side / 4)
  );
}

/** Works out the role of each column. Returns null for a table that has no dates or no amounts. */
export function mapColumns(table: Table, parser: CellParser, currency: string): ColumnMapping | null {
  const rows = table.rows.map(({ cells }) => cells).filter((cells) => hasDateAndAmount(cells, parser));
  if (rows.length === 0) return null;
  const columns = profileColumns(table.header, rows, parser);
  const scoreDate = ({ isDate, datePriority }: Column): number => Number(isDate) + datePriority;
  const dates = columns.filter(({ content }) => content === 'date').sort((a, b) => scoreDate(b) - scoreDate(a));
  const amounts = selectAmountColumns(columns, parser, currency);
  const amount = amounts?.sources[0]?.column;
  if (dates.length === 0 || !amounts || !amount) return null;

  return {
    dates,
    time: columns.find(({ content }) => content === 'time'),
    amounts,
    fee: columns.find(({ content, numberRole }) => content === 'number' && numberRole === 'fee'),
    currency: selectCurrencyColumn(columns, amount),
    flag: selectFlagColumn(columns),
    statuses: columns.filter(({ textRole }) => textRole === 'status'),
    descriptions: rankDescriptionColumns(columns),
    transactionCount: rows.length,
  };
}
