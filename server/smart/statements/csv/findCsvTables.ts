import { createKeywordClassifier } from '../../common/text';
import { DATE_PART_HEADERS } from '../../vocabulary/statementHeaders';
import { hasDateAndAmount, type CellParser } from '../cells';
import { countWhere } from '../collections';
import { interpretHeader, isAmountHeader, isDescriptionHeader } from '../headers';
import { createSkippedRow, mergeTables, type Statement, type Table } from '../statement';

import { realignRows } from './realignRows';

const findDatePart = createKeywordClassifier(DATE_PART_HEADERS);

function hasOnlyLabels(cells: readonly string[], { parseDate, parseAmount }: CellParser): boolean {
  return !cells.some((cell) => parseAmount(cell) ?? parseDate(cell)) && countWhere(cells, Boolean) >= 2;
}

function isKnownHeader(cells: readonly string[], parser: CellParser): boolean {
  if (!hasOnlyLabels(cells, parser)) return false;
  const meanings = cells.map(interpretHeader);
  const hasAmount = meanings.some((meaning) => isAmountHeader(meaning) || meaning.numberRole === 'balance');
  const hasDescriptions = countWhere(meanings, isDescriptionHeader) >= 2 && countWhere(cells, Boolean) >= 4;
  return hasAmount && (hasDescriptions || meanings.some(({ isDate }) => isDate));
}

/** For a file without a known header: the index of the first row that is about as wide as the typical transaction. */
function findFirstDataIndex(rows: readonly string[][], parser: CellParser): number {
  const dataRows = rows.filter((cells) => hasDateAndAmount(cells, parser));
  const medianWidth =
    dataRows.map((cells) => countWhere(cells, Boolean)).sort((a, b) => a - b)[dataRows.length >> 1] ?? 0;
  const middleIndex = rows.indexOf(dataRows[dataRows.length >> 1] ?? []);
  const headerIndex = rows
    .slice(0, Math.max(0, middleIndex))
    .findIndex((cells) => countWhere(cells, Boolean) >= medianWidth && hasOnlyLabels(cells, parser));
  const dataIndex = rows.findIndex(
    (cells, index) =>
      index > headerIndex && countWhere(cells, Boolean) > medianWidth / 2 && hasDateAndAmount(cells, parser)
  );
  return dataIndex < 0 ? rows.length : dataIndex;
}

/** Replaces separate year, month and day columns with one date column. */
function joinDateParts(table: Table): Table {
  const parts = table.header.map(findDatePart);
  const indexes = ['year', 'month', 'day'].map((label) =>
    parts.findIndex((part) => part?.isExact && part.label === label)
  );
  if (indexes.includes(-1)) return table;
  const omitParts = (cells: string[]): string[] => cells.filter((_, index) => !indexes.includes(index));
  return {
    header: ['Date', ...omitParts(table.header)],
    rows: table.rows.map(({ cells }) => ({
      cells: [indexes.map((index) => cells[index]).join('-'), ...omitParts(cells)],
    })),
  };
}

function splitAtHeaders(rows: readonly string[][], parser: CellParser): { titleRows: string[][]; tables: Table[] } {
  const titleRows: string[][] = [];
  const tables: Table[] = [];
  for (const cells of rows) {
    const table = tables.at(-1);
    if (isKnownHeader(cells, parser)) tables.push({ header: cells, rows: [] });
    else if (table) table.rows.push({ cells });
    else titleRows.push(cells);
  }
  return { titleRows, tables: mergeTables(tables) };
}

function splitAtFirstDataRow(
  rows: readonly string[][],
  parser: CellParser
): { titleRows: string[][]; tables: Table[] } {
  const dataIndex = findFirstDataIndex(rows, parser);
  const previousRow = rows[dataIndex - 1] ?? [];
  const isHeader =
    hasOnlyLabels(previousRow, parser) && previousRow.length >= countWhere(rows[dataIndex] ?? [], Boolean);
  return {
    titleRows: rows.slice(0, isHeader ? dataIndex - 1 : dataIndex),
    tables: [{ header: isHeader ? previousRow : [], rows: rows.slice(dataIndex).map((cells) => ({ cells })) }],
  };
}

/** Separates the rows of a delimited file into its title rows and its tables. */
export function findCsvTables(rows: readonly string[][], parser: CellParser): Statement {
  const sections = splitAtHeaders(rows, parser);
  // The only known header can be that of a summary, above or below a table without one.
  const hasLabelledRows = sections.tables.some(
    ({ header, rows: tableRows }) => header.map(interpretHeader).some(isAmountHeader) && tableRows.length > 0
  );
  const { titleRows, tables } = hasLabelledRows ? sections : splitAtFirstDataRow(rows, parser);
  return {
    tables: tables.map((table) => joinDateParts(realignRows(table, parser))),
    contextLines: titleRows.map((cells) => cells.join(' ')),
    skipped: titleRows
      .filter((cells) => hasDateAndAmount(cells, parser))
      .map((cells) => createSkippedRow(cells, 'summary')),
    isReconstructed: false,
  };
}
