import { interpretHeader } from '../headers';

import { createPageTable, groupTableRows, type LineGroup } from './groupRows';
import { findColumn, type PageColumn } from './pageColumns';
import { reclassifyAsText, type PageCell, type PageLine, type PageTable } from './pageLine';

const MAX_FLAG_LENGTH = 8;

/** True for a date or a number that is part of a description, such as a purchase date or an exchange rate. */
function isInsideDescription(cell: PageCell, line: PageLine, columns: readonly PageColumn[]): boolean {
  const column = findColumn(columns, cell);
  const isLeadingDate = cell.kind === 'date' && cell === line.cells[0] && column === columns[0];
  return column !== undefined && column.isKnown && column.kind !== cell.kind && !isLeadingDate;
}

function selectColumn(columns: readonly PageColumn[], cell: PageCell): PageColumn | undefined {
  const column = findColumn(columns, cell);
  const isFlag =
    cell.kind === 'text' && cell.text.length <= MAX_FLAG_LENGTH && column?.kind === 'amount' && column.hasTextRole;
  return cell.kind === 'amount' || isFlag
    ? column
    : findColumn(
        columns.filter(({ kind }) => kind === cell.kind),
        cell
      );
}

function readCells({ lines, date }: LineGroup, columns: readonly PageColumn[]): string[] {
  const cells = [...lines.flatMap((line) => line.cells), ...(date ? [date] : [])];
  const cellColumns = cells.map((cell) => selectColumn(columns, cell));
  const readColumn = (column: PageColumn): string => {
    const members = cells.filter((_, index) => cellColumns[index] === column);
    return members.find(({ kind }) => kind !== 'text')?.text ?? members.map(({ text }) => text).join(' ');
  };
  // Two extra cells hold the date and the text of a table whose header has no label for them.
  const unlabelledDate = columns.some(({ kind }) => kind === 'date') ? undefined : date;
  const unlabelledText = cells.filter(({ kind }, index) => kind === 'text' && !cellColumns[index]);
  return [...columns.map(readColumn), unlabelledDate?.text ?? '', unlabelledText.map(({ text }) => text).join(' ')];
}

/** Builds a table whose cells are assigned to the columns of its printed header. */
export function buildLabelledTable(lines: readonly PageLine[], columns: readonly PageColumn[]): PageTable {
  const groupedLines = groupTableRows(
    lines.map((line) => reclassifyAsText(line, (cell) => isInsideDescription(cell, line, columns))),
    columns.some(({ label }) => interpretHeader(label).numberRole === 'balance')
  );
  const header = columns.map(({ label }) => label);
  return createPageTable(header, groupedLines, (group) => readCells(group, columns));
}
