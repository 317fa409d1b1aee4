import type { DraftWarning, SkippedRow, SkipReason } from '@/core/api/smart';
import { MAX_AMOUNT_MINOR } from '@/core/money/amount';

import { createKeywordMatcher } from '../../common/text';
import { DECLINED_STATUSES } from '../../vocabulary/statementRows';
import type { DateCell } from '../cells';
import type { ColumnMapping } from '../columns/mapColumns';
import { hasTotalWord, isBalanceDescription } from '../descriptions';
import { createSkippedRow, type TableRow } from '../statement';

import {
  getCell,
  readAmounts,
  readBalance,
  readDate,
  readDescriptions,
  type RowAmount,
  type RowContext,
} from './rowFields';
import type { BalanceRow, Transaction } from './transaction';

const MAX_DESCRIPTION_COLUMN_COUNT = 6;
const MAX_DESCRIPTION_LENGTH = 500;

const hasDeclinedWord = createKeywordMatcher(DECLINED_STATUSES);

function readTransaction(
  row: TableRow,
  date: DateCell,
  rowAmount: RowAmount,
  context: RowContext
): Transaction | SkipReason {
  const { mapping, parser, numberFormat } = context;
  if (mapping.statuses.some((column) => hasDeclinedWord(getCell(row, column)))) return 'declined';
  const flagCell = getCell(row, mapping.flag);
  const flag = mapping.flag?.parseFlag(flagCell) ?? null;
  if (flag === 'neutral') return 'neutral';

  const { amount, columnType } = rowAmount;
  const { currency, isGuess: isCurrencyGuess } = rowAmount.currency;
  const amountMinor = numberFormat.toMinor(amount, currency);
  if (amountMinor === 0) return 'zeroAmount';
  if (amountMinor > MAX_AMOUNT_MINOR) return 'amountTooLarge';

  const warnings: DraftWarning[] = mapping.amounts.warning ? [mapping.amounts.warning] : [];
  if (row.isUncertain || numberFormat.isUncertain(amount, currency)) warnings.push('amount');
  if (isCurrencyGuess) warnings.push('currency');

  const fee = parser.parseAmount(getCell(row, mapping.fee));
  const descriptions = readDescriptions(row, mapping);
  const findMerchant = (excludedRole: 'payer' | 'payee'): string =>
    readDescriptions(row, mapping, excludedRole)[0] ?? descriptions[0] ?? '';
  return {
    date,
    amountMinor,
    feeMinor: fee ? numberFormat.toMinor(fee, currency) : 0,
    currency,
    sign: amount.markerType ? null : amount.sign,
    hasMarker: amount.markerType !== null,
    statedType: amount.markerType ?? columnType ?? flag ?? row.sectionType ?? null,
    hasUnknownFlag: flag === null && flagCell !== '',
    merchants: { expense: findMerchant('payer'), income: findMerchant('payee') },
    description: descriptions.slice(0, MAX_DESCRIPTION_COLUMN_COUNT).join(' '),
    typeText: mapping.descriptions.map((column) => (column.textRole === 'type' ? getCell(row, column) : '')).join(' '),
    warnings,
  };
}

function isSummaryRow(row: TableRow, hasDate: boolean, mapping: ColumnMapping): boolean {
  if (hasDate) return readDescriptions(row, mapping).slice(0, 2).some(isBalanceDescription);
  return row.cells.some((cell) => isBalanceDescription(cell) || hasTotalWord(cell));
}

function appendDescription(transaction: Transaction, text: string): void {
  if (transaction.description.length > MAX_DESCRIPTION_LENGTH) return;
  const description = `${transaction.description} ${text}`;
  if (transaction.merchants.expense === transaction.description)
    transaction.merchants = { expense: description, income: description };
  transaction.description = description;
}

/** Reads each row as a transaction, or reports it as skipped with the reason. */
export function readRows(
  rows: readonly TableRow[],
  context: RowContext
): { balanceRows: BalanceRow[]; skipped: SkippedRow[] } {
  const { mapping } = context;
  const balanceRows: BalanceRow[] = [];
  const skipped: SkippedRow[] = [];

  for (const row of rows) {
    const previous = balanceRows.at(-1)?.transaction;
    const ownDate = readDate(row, context);
    const amounts = readAmounts(row, context);
    const balanceMinor = readBalance(row, amounts[0]?.currency ?? context.defaultCurrency, context);
    const isSummary = isSummaryRow(row, ownDate !== null, mapping);
    const isContinuation = !isSummary && !ownDate && getCell(row, mapping.dates[0]) === '';

    if (previous && isContinuation && mapping.amounts.sources.every(({ column }) => getCell(row, column) === '')) {
      appendDescription(previous, readDescriptions(row, mapping).join(' '));
      continue;
    }
    // A table with a running balance can print the date only on each day's first row.
    const date = ownDate ?? (isContinuation && balanceMinor !== null ? previous?.date : null);
    let results: (Transaction | SkipReason)[];
    if (isSummary) results = ['summary'];
    else if (amounts.length === 0) results = ['missingAmount'];
    else results = date ? amounts.map((amount) => readTransaction(row, date, amount, context)) : ['missingDate'];

    for (const result of results) {
      if (typeof result === 'string') skipped.push(createSkippedRow(row.cells, result));
      balanceRows.push({ transaction: typeof result === 'string' ? null : result, balanceMinor });
    }
  }
  return { balanceRows, skipped };
}
