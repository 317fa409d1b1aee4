import { createKeywordClassifier } from '../../common/text';
import { DATE_PART_HEADERS } from '../../vocabulary/statementHeaders';
import { hasDateAndAmount, type CellParser } from '../cells';
import { countWhere } from '../collections';
import { interpretHeader, isAmountHeader, isDescriptionHeader } from '../headers';
import { createSkippedRow, mergeTables, type Statement, type Table } from '../statement';

import { realignRows } from './realignRows';

interface Sections {
  titleRows: string[][];
  tables: Table[];
}

const findDatePart = createKeywordClassifier(DATE_PART_HEADERS);

function hasOnlyLabels(cells: readonly string[], { parseDate, parseAmount }: CellParser): boolean {
  return !cells.some((cell) => parseAmount(cell) ?? parseDate(cell)) && countWhere(cells, Boolean) >= 2;
}

export function isKnownHeader(cells: readonly string[], parser: CellParser): boolean {
  if (!hasOnlyLabels(cells, parser)) return false;
  const meanings = cells.map(interpretHeader);
  const hasAmount = meanings.some((meaning) => isAmountHeader(meaning) || meaning.numberRole === 'balance');
  const hasDescriptions = countWhere(meanings, isDescriptionHeader) >= 2 && countWhere(cells, Boolean) >= 4;
  return hasAmount && (hasDescriptions || meanings.some(({ isDate }) => isDate));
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

function splitAtHeaders(rows: readonly string[][], parser: CellParser): Sections {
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

/** For a file without a known header: the table is the rows that have the shape of the middle transaction. */
function splitByRowShape(rows: readonly string[][], parser: CellParser): Sections {
  const dataRows = rows.filter((cells) => hasDateAndAmount(cells, parser));
  const typicalRow = dataRows[Math.floor(dataRows.length / 2)];
  if (!typicalRow) return { titleRows: [], tables: [] };

  const dateIndex = typicalRow.findIndex((cell) => parser.parseDate(cell) && !parser.parseAmount(cell));
  const hasTypicalShape = (cells: readonly string[]): boolean =>
    cells.length > typicalRow.length / 2 && (dateIndex < 0 || parser.parseDate(cells[dateIndex] ?? '') !== null);
  const isHeader = (cells: readonly string[]): boolean =>
    hasOnlyLabels(cells, parser) && countWhere(cells, Boolean) >= countWhere(typicalRow, Boolean);

  const headerIndex = rows.slice(0, rows.indexOf(typicalRow)).findIndex(isHeader);
  const startIndex = headerIndex >= 0 ? headerIndex + 1 : rows.indexOf(dataRows.find(hasTypicalShape) ?? typicalRow);
  // A short last row with a date and a number is the closing balance.
  const endIndex = hasTypicalShape(rows.at(-1) ?? []) ? rows.length : rows.length - 1;
  return {
    titleRows: [...rows.slice(0, headerIndex >= 0 ? headerIndex : startIndex), ...rows.slice(endIndex)],
    tables: [{ header: rows[headerIndex] ?? [], rows: rows.slice(startIndex, endIndex).map((cells) => ({ cells })) }],
  };
}

/** Separates the rows of a delimited file into its title rows and its tables. */
export function findCsvTables(rows: readonly string[][], parser: CellParser): Statement {
  const sections = splitAtHeaders(rows, parser);
  // The only known header can be that of a summary, above or below a table without one.
  const hasLabelledRows = sections.tables.some(
    ({ header, rows: tableRows }) => header.map(interpretHeader).some(isAmountHeader) && tableRows.length > 0
  );
  const { titleRows, tables } = hasLabelledRows ? sections : splitByRowShape(rows, parser);
  return {
    tables: tables.map((table) => joinDateParts(realignRows(table, parser))),
    contextLines: titleRows.map((cells) => cells.join(' ')),
    skipped: titleRows
      .filter((cells) => hasDateAndAmount(cells, parser))
      .map((cells) => createSkippedRow(cells, 'summary')),
    isReconstructed: false,
  };
}
