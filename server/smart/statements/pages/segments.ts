import { countWhere } from '../collections';

import { findColumn, readHeader, type PageColumn } from './pageColumns';
import { getOverlap, hasCell, type PageLine } from './pageLine';
import { createSectionTracker } from './sections';

/** The lines from one header to the next. The first segment, above all headers, has no columns. */
interface Segment {
  columns: PageColumn[];
  lines: PageLine[];
}

/** A title can have one line that resembles a row. */
const MIN_LEADING_ROW_COUNT = 2;
const MAX_SAMPLE_ROW_COUNT = 50;

function isTransactionLine(line: PageLine): boolean {
  return line.cells[0]?.kind === 'date' && hasCell(line, 'text') && hasCell(line, 'amount');
}

/** True when `line` has a date above a date of `row`, and an amount above one of its amounts. */
function isAlignedWith(line: PageLine, row: PageLine): boolean {
  return ['date', 'amount'].every((kind) =>
    line.cells.some(
      (cell) =>
        cell.kind === kind && row.cells.some((rowCell) => rowCell.kind === kind && getOverlap(cell, rowCell) > 0)
    )
  );
}

/** Gives the first header's columns to the rows above it, as in a first section whose own header was not recognized. */
function labelLeadingRows(segments: Segment[]): Segment[] {
  const [title, firstTable, ...otherTables] = segments;
  if (!title || !firstTable) return segments;
  const tableRows = firstTable.lines.filter(isTransactionLine).slice(0, MAX_SAMPLE_ROW_COUNT);
  const isLeadingRow = (line: PageLine): boolean =>
    isTransactionLine(line) && tableRows.some((row) => isAlignedWith(line, row));
  if (countWhere(title.lines, isLeadingRow) < MIN_LEADING_ROW_COUNT) return segments;
  const startIndex = title.lines.findIndex(isLeadingRow);
  return [
    { columns: [], lines: title.lines.slice(0, startIndex) },
    { columns: firstTable.columns, lines: title.lines.slice(startIndex) },
    firstTable,
    ...otherTables,
  ];
}

/** Splits at each table header. `excludedLines` are those of sections such as "Daily balances". */
export function splitIntoSegments(lines: readonly PageLine[]): { segments: Segment[]; excludedLines: PageLine[] } {
  const segments: Segment[] = [{ columns: [], lines: [] }];
  const excludedLines: PageLine[] = [];
  const trackSection = createSectionTracker();
  let nextIndex = 0;

  for (const [index, line] of lines.entries()) {
    if (index < nextIndex) continue;
    const header = readHeader(lines, index);
    if (header) {
      segments.push({ columns: header.columns, lines: [] });
      nextIndex = index + header.lineCount;
      continue;
    }
    const section = trackSection(line);
    if (section === 'excluded') excludedLines.push(line);
    else segments.at(-1)?.lines.push({ ...line, sectionType: section === 'mixed' ? undefined : section });
  }
  return { segments: labelLeadingRows(segments), excludedLines };
}

/** Splits a table that is printed in side-by-side panels, as lists of checks are, into one segment for each panel. */
export function splitPanels(segment: Segment): Segment[] {
  const { columns, lines } = segment;
  const panelWidth = columns.findIndex(({ label }, index) => index > 1 && label === columns[0]?.label);
  if (panelWidth < 0 || columns.some(({ label }, index) => label !== columns[index % panelWidth]?.label))
    return [segment];
  return Array.from({ length: Math.floor(columns.length / panelWidth) }, (_, panelIndex) => {
    const panelColumns = columns.slice(panelIndex * panelWidth, (panelIndex + 1) * panelWidth);
    const panelLines = lines.map((line) => ({
      ...line,
      cells: line.cells.filter((cell) => panelColumns.some((column) => column === findColumn(columns, cell))),
    }));
    return { columns: panelColumns, lines: panelLines };
  });
}
