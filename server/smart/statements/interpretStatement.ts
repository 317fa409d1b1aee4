import { SMART_LIMITS, type ParsedDraft, type ParseOptions, type ParseResult } from '@/core/api/smart';
import type { EntryType } from '@/core/records/fields';

import { createDraft } from '../common/createDraft';
import type { CurrencyMatch } from '../common/currencies';
import { buildOccurredAt, type DateToken } from '../common/dates';
import { InputError } from '../common/InputError';
import { createKeywordMatcher } from '../common/text';
import { ACCOUNT_HEADERS, CARD_HEADERS, CARD_TITLES } from '../vocabulary/statementHeaders';

import { createCellParser, type CellParser } from './cells';
import { findMaxBy } from './collections';
import { mapColumns, type ColumnMapping } from './columns/mapColumns';
import { interpretHeader, isDescriptionHeader } from './headers';
import { inferNumberFormat } from './rows/numberFormat';
import { readRows } from './rows/readRows';
import { createDayResolver, type DayResolver } from './rows/resolveDays';
import { createTypeResolver } from './rows/resolveTypes';
import { checkRunningBalance, includeSeparateFees } from './rows/runningBalance';
import { findStatementCurrency } from './rows/statementCurrency';
import type { Transaction } from './rows/transaction';
import { createRowLimitError, createSkippedRow, type Statement, type Table } from './statement';

interface StatementContext {
  options: ParseOptions;
  parser: CellParser;
  resolveDay: DayResolver['resolveDay'];
  defaultCurrency: CurrencyMatch;
  hasCardTitle: boolean;
  isReconstructed: boolean;
}

/** The period, the currency and the kind of account are named near the start. */
const MAX_CONTEXT_LINE_COUNT = 300;

const hasAccountHeaderWord = createKeywordMatcher(ACCOUNT_HEADERS);
const hasCardHeaderWord = createKeywordMatcher(CARD_HEADERS);
const hasCardTitleWord = createKeywordMatcher(CARD_TITLES);

/** Maps the tables that list transactions. Beside one with descriptions, a table without them is a summary. */
function mapTransactionTables(
  tables: readonly Table[],
  parser: CellParser,
  currency: string
): Map<Table, ColumnMapping> {
  const candidates = tables.flatMap((table) => {
    const mapping = mapColumns(table, parser, currency);
    const isDescribed =
      table.header.map(interpretHeader).some(isDescriptionHeader) || table.rows.some(({ sectionType }) => sectionType);
    return mapping ? { table, mapping, isDescribed } : [];
  });
  const largest = findMaxBy(candidates, ({ mapping, isDescribed }) => mapping.transactionCount + Number(isDescribed));
  return new Map(
    candidates
      .filter((candidate) => candidate === largest || candidate.isDescribed)
      .map(({ table, mapping }) => [table, mapping])
  );
}

function listDateTokens(mappings: readonly ColumnMapping[], parser: CellParser): DateToken[] {
  const cells = new Set(mappings.flatMap(({ dates }) => dates.flatMap((column) => column.cells)));
  return [...cells].flatMap((cell) => parser.parseDate(cell)?.token ?? []);
}

function buildDraft(transaction: Transaction, type: EntryType, { resolveDay, options }: StatementContext): ParsedDraft {
  const { date, amountMinor, currency, merchants, description, warnings } = transaction;
  const { day, alternativeDay, isGuess } = resolveDay(date.token);
  const draft = createDraft({
    type,
    amountMinor,
    currency,
    occurredAt: buildOccurredAt(day, date.time, options.now),
    merchant: merchants[type],
    context: description,
    warnings: isGuess ? [...warnings, 'date'] : warnings,
  });
  if (alternativeDay === day) return draft;
  return { ...draft, alternativeOccurredAt: buildOccurredAt(alternativeDay, date.time, options.now) };
}

function readTable(table: Table, mapping: ColumnMapping, context: StatementContext): ParseResult {
  const { options, parser, defaultCurrency } = context;
  const { balanceRows, skipped } = readRows(table.rows, {
    mapping,
    parser,
    numberFormat: inferNumberFormat(mapping.amounts, parser, options.locale),
    defaultCurrency,
  });
  const rows = includeSeparateFees(balanceRows);
  const transactions = rows.flatMap(({ transaction }) => transaction ?? []);
  const { signs, mismatches } = checkRunningBalance(rows);
  const misreadTransactions = new Set(context.isReconstructed && signs.size >= mismatches.length ? mismatches : []);
  const isCard = context.hasCardTitle || hasCardHeaderWord(table.header.join(' '));
  const resolveType = createTypeResolver(transactions, {
    isCard,
    isAccount: mapping.amounts.balance !== undefined || table.header.some(hasAccountHeaderWord),
    balanceSigns: signs,
  });

  const drafts = transactions.map((transaction) => {
    const { type, isGuess } = resolveType(transaction);
    const warnings = [...transaction.warnings];
    const contradictsBalance = !isCard && signs.get(transaction) === (type === 'income' ? -1 : 1);
    if (isGuess || (context.isReconstructed && contradictsBalance)) warnings.push('type');
    if (misreadTransactions.has(transaction)) warnings.push('amount');
    return buildDraft({ ...transaction, warnings }, type, context);
  });
  return { drafts, skipped };
}

/** Turns the tables of a file of any format into drafts. Throws InputError when none of them lists transactions. */
export function interpretStatement(
  statement: Statement,
  ledgerParser: CellParser,
  ledgerOptions: ParseOptions
): ParseResult {
  const contextLines = statement.contextLines.slice(0, MAX_CONTEXT_LINE_COUNT);
  const { currency, isGuess } = findStatementCurrency(contextLines, ledgerOptions);
  const contradictsSymbols = currency === ledgerOptions.currency && statement.hasForeignSymbols === true;
  const defaultCurrency = { currency, isGuess: isGuess || contradictsSymbols };
  // On a statement in Canadian dollars, "$" means CAD whatever the ledger's currency is.
  const isForeign = currency !== ledgerOptions.currency && !isGuess;
  const options = isForeign ? { ...ledgerOptions, currency } : ledgerOptions;
  const parser = isForeign ? createCellParser(options) : ledgerParser;

  const mappingsByTable = mapTransactionTables(statement.tables, parser, options.currency);
  const mappings = [...mappingsByTable.values()];
  if (mappings.length === 0) throw new InputError('no_table', 'file has no table with a date and an amount column');
  if (mappings.reduce((count, { transactionCount }) => count + transactionCount, 0) > SMART_LIMITS.maxRowCount) {
    throw createRowLimitError();
  }

  // A summary table can hold the statement's date and the credit limit.
  const summaryCells = statement.tables
    .filter((table) => !mappingsByTable.has(table))
    .flatMap(({ header, rows }) => [...header, ...(rows[0]?.cells ?? [])]);
  const contextText = [...contextLines, ...summaryCells].join(' ');
  const { resolveDay, assumedDateOrder } = createDayResolver(listDateTokens(mappings, parser), contextText, options);
  const context = {
    options,
    parser,
    resolveDay,
    defaultCurrency,
    hasCardTitle: hasCardTitleWord(contextText),
    isReconstructed: statement.isReconstructed,
  };
  const results = statement.tables.map((table): ParseResult => {
    const mapping = mappingsByTable.get(table);
    if (mapping) return readTable(table, mapping, context);
    return { drafts: [], skipped: table.rows.map(({ cells }) => createSkippedRow(cells, 'summary')) };
  });
  return {
    drafts: results.flatMap(({ drafts }) => drafts),
    skipped: [...statement.skipped, ...results.flatMap(({ skipped }) => skipped)],
    ...(assumedDateOrder && { assumedDateOrder }),
  };
}
