import { SMART_LIMITS, type SkippedRow, type SkipReason } from '@/core/api/smart';
import { MAX_LENGTHS, truncateText, type EntryType } from '@/core/records/fields';

import { InputError } from '../common/InputError';

export interface TableRow {
  /** Normalized and trimmed. */
  cells: string[];
  /** The direction that a heading such as "Deposits" gives the rows beneath it. */
  sectionType?: EntryType;
  /** True when OCR reported a low confidence for the row's amount. */
  isUncertain?: boolean;
}

export interface Table {
  /** Empty for a table without a header row. */
  header: string[];
  rows: TableRow[];
}

/** The form to which every file format is reduced before its columns are interpreted. */
export interface Statement {
  tables: Table[];
  /** The text outside the tables, which can name the period, the currency and the kind of account. */
  contextLines: string[];
  skipped: SkippedRow[];
  /** True when rows were rebuilt from text positions, so that a balance mismatch suggests a misread. */
  isReconstructed: boolean;
  /** True when OCR skipped a symbol before the amounts that is not that of the ledger's currency. */
  hasForeignSymbols?: boolean;
}

export function createRowLimitError(): InputError {
  return new InputError('too_many_rows', `file has more than ${SMART_LIMITS.maxRowCount} rows`);
}

export function createSkippedRow(cells: readonly string[], reason: SkipReason): SkippedRow {
  return { text: truncateText(cells.filter(Boolean).join(' · '), MAX_LENGTHS.note), reason };
}

/** Joins the tables that have the same header, which repeats at each page break. */
export function mergeTables(tables: readonly Table[]): Table[] {
  const tablesByHeader = new Map<string, Table>();
  for (const { header, rows } of tables) {
    const mergedTable = tablesByHeader.get(header.join()) ?? { header, rows: [] };
    for (const row of rows) mergedTable.rows.push(row);
    tablesByHeader.set(header.join(), mergedTable);
  }
  return [...tablesByHeader.values()];
}
