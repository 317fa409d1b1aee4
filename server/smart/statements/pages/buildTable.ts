import { findTimes } from '../../common/dates';
import { getFraction } from '../collections';
import { interpretHeader } from '../headers';
import type { Table, TableRow } from '../statement';

import { groupRows, type LineGroup, type SectionLine } from './groupRows';
import { findColumn, inferAmountColumns, type PageColumn } from './pageColumns';
import { getDescription, hasCell, type PageCell, type PageLine } from './pageLine';

export interface BuiltTable {
  table: Table;
  /** The lines that belong to no row. */
  otherLines: PageLine[];
}

const MIN_OCR_CONFIDENCE = 0.85;

function createRow({ anchor }: LineGroup, cells: string[]): TableRow {
  const isUncertain = anchor.cells.some(({ kind, confidence }) => kind === 'amount' && confidence < MIN_OCR_CONFIDENCE);
  return { cells, sectionType: anchor.sectionType, isUncertain };
}

function listCells({ lines, inheritedDate }: LineGroup): PageCell[] {
  return [...lines.flatMap(({ cells }) => cells), ...(inheritedDate ? [inheritedDate] : [])];
}

function getDateText(group: LineGroup): string {
  return listCells(group).find(({ kind }) => kind === 'date')?.text ?? '';
}

function demoteCells(line: SectionLine, isText: (cell: PageCell) => boolean): SectionLine {
  return {
    ...line,
    cells: line.cells.map((cell) => (cell.kind !== 'text' && isText(cell) ? { ...cell, kind: 'text' } : cell)),
  };
}

/** Removes the value dates of a table that prints one beneath each booking date. */
function removeStackedDates(lines: readonly SectionLine[]): SectionLine[] {
  const isFullRow = (line: PageLine | undefined): boolean =>
    line !== undefined && hasCell(line, 'date') && hasCell(line, 'amount');
  const isStacked = (line: PageLine, index: number): boolean =>
    hasCell(line, 'date') && !hasCell(line, 'amount') && isFullRow(lines[index - 1]);
  if (getFraction(lines, isStacked) < 0.6 * getFraction(lines, (line) => hasCell(line, 'amount'))) return [...lines];
  return lines.map((line, index) =>
    isStacked(line, index) ? { ...line, cells: line.cells.filter(({ kind }) => kind !== 'date') } : line
  );
}

/** True for a date or a number that is part of a description, such as a purchase date or an exchange rate. */
function isInsideDescription(cell: PageCell, line: PageLine, columns: readonly PageColumn[]): boolean {
  const column = findColumn(columns, cell);
  if (!column || column.kind === cell.kind) return false;
  if (cell.kind === 'amount') return column.isKnown;
  const isFirstColumn = cell === line.cells[0] && column === columns[0];
  return column.isKnown && !isFirstColumn;
}

/** Builds a table whose cells are assigned to the columns of its printed header. */
export function buildLabelledTable(rawLines: readonly SectionLine[], columns: readonly PageColumn[]): BuiltTable {
  const lines = removeStackedDates(
    rawLines.map((line) => demoteCells(line, (cell) => isInsideDescription(cell, line, columns)))
  );
  const hasBalance = columns.some(({ label }) => interpretHeader(label).numberRole === 'balance');
  const { groups, otherLines } = groupRows(lines, false, hasBalance);
  const textColumns = columns.filter(({ kind }) => kind === 'text');
  const dateColumns = columns.filter(({ kind }) => kind === 'date');

  const selectColumn = (cell: PageCell): PageColumn | undefined => {
    if (cell.kind === 'date') return findColumn(dateColumns, cell);
    const column = findColumn(columns, cell);
    const isFlagColumn = column?.kind === 'amount' && column.hasTextRole && cell.text.length <= 8;
    return cell.kind === 'amount' || isFlagColumn ? column : findColumn(textColumns, cell);
  };
  const rows = groups.map((group) => {
    const cells = listCells(group).map((cell) => ({ ...cell, column: selectColumn(cell) }));
    const readColumn = (column: PageColumn | undefined): string => {
      const members = cells.filter((cell) => cell.column === column && (column !== undefined || cell.kind === 'text'));
      return members.find(({ kind }) => kind !== 'text')?.text ?? members.map(({ text }) => text).join(' ');
    };
    // The two extra cells hold the date and the text of a table whose header has no label for them.
    return createRow(group, [
      ...columns.map(readColumn),
      dateColumns.length > 0 ? '' : getDateText(group),
      readColumn(undefined),
    ]);
  });
  return { table: { header: columns.map(({ label }) => label), rows }, otherLines };
}

/** Builds a table from a payment app's list: a title and an amount, with a time or a status beneath them. */
function buildListTable(lines: readonly SectionLine[]): BuiltTable {
  const { groups, otherLines } = groupRows(lines, true, false);
  const rows = groups.map((group) => {
    // A single letter is the initial in an avatar.
    const texts = listCells(group).flatMap(({ kind, text }) => (kind === 'text' && text.length > 1 ? text : []));
    const title = texts.find((text) => /\p{L}{2}/u.test(text) && !/^[A-Z]{2}$/.test(text)) ?? texts[0] ?? '';
    const subtitle = texts.filter((text) => text !== title).join(' ');
    const amount = group.anchor.cells.findLast(({ kind }) => kind === 'amount')?.text ?? '';
    const row = createRow(group, [
      getDateText(group),
      findTimes(subtitle)[0]?.time ?? '',
      title,
      subtitle,
      subtitle,
      amount,
    ]);
    // In a list, a word such as "Income" is a category or a filter, not a section heading.
    return { ...row, sectionType: undefined };
  });
  return { table: { header: ['Date', 'Time', 'Name', 'Memo', 'Status', 'Amount'], rows }, otherLines };
}

/** Builds a table from lines that have no recognized header. */
export function buildUnlabelledTable(rawLines: readonly SectionLine[]): BuiltTable {
  const lines = rawLines.map((line) =>
    demoteCells(line, ({ kind, right }) => kind === 'amount' && right <= 0.4 && line.cells[0]?.kind !== 'date')
  );
  const amountLines = lines.filter((line) => hasCell(line, 'amount'));
  const isTableRow = (line: PageLine): boolean => line.cells[0]?.kind === 'date' && hasCell(line, 'text');
  if (getFraction(amountLines, isTableRow) < 0.2) return buildListTable(lines);

  const hasOneAmountPerLine = amountLines
    .filter(isTableRow)
    .every(({ cells }) => cells.filter(({ kind }) => kind === 'amount').length === 1);
  const inferredColumns = inferAmountColumns(lines);
  // Amounts that follow their descriptions without alignment form one column.
  const columns = hasOneAmountPerLine && inferredColumns.length !== 2 ? inferredColumns.slice(0, 1) : inferredColumns;
  const { groups, otherLines } = groupRows(removeStackedDates(lines), false, !hasOneAmountPerLine);
  const rows = groups.map((group) => {
    const amounts = group.anchor.cells.filter(({ kind }) => kind === 'amount');
    return createRow(group, [
      getDateText(group),
      group.lines.map(getDescription).join(' ').trim(),
      ...columns.map((column) => amounts.findLast((cell) => findColumn(columns, cell) === column)?.text ?? ''),
    ]);
  });
  return { table: { header: ['Date'], rows }, otherLines };
}
