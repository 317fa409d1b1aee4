import { isTimeCell } from '../cells';
import { interpretHeader } from '../headers';

import { createPageTable, groupTableRows, type LineGroup } from './groupRows';
import { findColumn, type PageColumn } from './pageColumns';
import { reclassifyAsText, type PageCell, type PageLine, type PageTable } from './pageLine';

const DECIMAL_NUMBER = /^\d+\.\d\d$/;

/** "23.10" near the left margin was taken for a date, but under an amount's label it is an amount. */
function restoreAmounts(line: PageLine, columns: readonly PageColumn[]): PageLine {
  const isAmount = (cell: PageCell): boolean =>
    DECIMAL_NUMBER.test(cell.text) && findColumn(columns, cell)?.kind === 'amount';
  return { ...line, cells: line.cells.map((cell) => (isAmount(cell) ? { ...cell, kind: 'amount' } : cell)) };
}

/** True for a date or a number that is part of a description, such as a purchase date or an exchange rate. */
function isInsideDescription(cell: PageCell, line: PageLine, columns: readonly PageColumn[]): boolean {
  const column = findColumn(columns, cell);
  const isLeadingDate = cell.kind === 'date' && cell === line.cells[0] && column === columns[0];
  return column !== undefined && column.isKnown && column.kind !== cell.kind && !isLeadingDate;
}

function selectColumn(columns: readonly PageColumn[], cell: PageCell): PageColumn | undefined {
  const column = findColumn(columns, cell);
  // Text under an amount's label is a flag, a footnote or a side panel, and no part of the description.
  const isUnderAmountLabel = cell.kind === 'text' && column?.kind === 'amount' && cell.left >= column.left;
  if (cell.kind === 'amount' || isUnderAmountLabel) return column;
  const candidates = columns.filter(({ kind }) => kind === cell.kind);
  return findColumn(candidates, cell);
}

function readCells({ anchor, lines, date }: LineGroup, columns: readonly PageColumn[]): string[] {
  const lineCells = lines.flatMap((line) => line.cells.filter(({ kind }) => kind !== 'amount' || line === anchor));
  const time = lineCells.find(({ text }) => isTimeCell(text));
  const cells = [...lineCells.filter((cell) => cell !== time), ...(date ? [date] : [])];
  const cellColumns = cells.map((cell) => selectColumn(columns, cell));
  const readColumn = (column: PageColumn): string => {
    const members = cells.filter((_, index) => cellColumns[index] === column);
    const value = members.find(({ kind }) => kind !== 'text');
    if (value || (column.kind === 'amount' && !column.hasTextRole)) return value?.text ?? '';
    return members.map(({ text }) => text).join(' ');
  };
  // Extra cells hold the date, the time and the text for which the header has no label.
  const unlabelledDate = columns.some(({ kind }) => kind === 'date') ? undefined : date;
  const unlabelledText = cells.flatMap(({ kind, text }, index) => (kind === 'text' && !cellColumns[index] ? text : []));
  return [...columns.map(readColumn), unlabelledDate?.text ?? '', time?.text ?? '', unlabelledText.join(' ')];
}

/** Builds a table whose cells are assigned to the columns of its printed header. */
export function buildLabelledTable(lines: readonly PageLine[], columns: readonly PageColumn[]): PageTable {
  const groupedLines = groupTableRows(
    lines.map((line) =>
      reclassifyAsText(restoreAmounts(line, columns), (cell) => isInsideDescription(cell, line, columns))
    ),
    columns.some(({ label }) => interpretHeader(label).numberRole === 'balance')
  );
  const header = columns.map(({ label }) => label);
  return createPageTable(header, groupedLines, (group) => readCells(group, columns));
}
