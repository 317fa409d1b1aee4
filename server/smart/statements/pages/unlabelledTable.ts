import { countWhere } from '../collections';

import { createPageTable, groupTableRows, type LineGroup } from './groupRows';
import { buildListTable } from './listTable';
import {
  getDescription,
  getOverlap,
  hasCell,
  reclassifyAsText,
  type PageCell,
  type PageLine,
  type PageTable,
  type Span,
} from './pageLine';

const MAX_COLUMN_COUNT = 8;
/** Without a header, an amount to the left of this position is a balance in a title or part of a sentence. */
const MIN_AMOUNT_RIGHT = 0.4;

function isTableRow(line: PageLine): boolean {
  const firstCell = line.cells.find(({ kind, text }) => kind === 'date' || !/^\d{1,4}$/.test(text));
  return firstCell?.kind === 'date' && hasCell(line, 'text') && hasCell(line, 'amount');
}

function isUnderAny(spans: readonly Span[], cell: Span): boolean {
  return spans.some((span) => getOverlap(span, cell) > 0);
}

/** Returns one span for each group of vertically aligned cells. */
function findAlignedSpans(cells: readonly PageCell[]): Span[] {
  const spans: Span[] = [];
  for (const cell of cells) {
    if (spans.length < MAX_COLUMN_COUNT && !isUnderAny(spans, cell)) spans.push(cell);
  }
  return spans.sort((a, b) => a.left - b.left);
}

/** Returns the amounts that are set apart from the description. */
function listDetachedAmounts({ cells, height }: PageLine): PageCell[] {
  return cells.filter(
    ({ kind, left }, index) => kind === 'amount' && left - (cells[index - 1]?.right ?? MIN_AMOUNT_RIGHT) > height / 2
  );
}

function readCells({ anchor, lines, date }: LineGroup, amountSpans: readonly Span[]): string[] {
  const amounts = anchor.cells.filter(({ kind }) => kind === 'amount');
  return [
    date?.text ?? '',
    lines.map(getDescription).join(' ').trim(),
    ...amountSpans.map((span) => amounts.find((cell) => getOverlap(span, cell) > 0)?.text ?? ''),
  ];
}

/** In a payment app's list, the line that has the amount does not begin with a date. */
function isList(lines: readonly PageLine[]): boolean {
  const rowCount = countWhere(lines, isTableRow);
  return rowCount < 2 && rowCount <= 0.2 * countWhere(lines, (line) => hasCell(line, 'amount'));
}

/** Builds a table from lines that have no recognized header. Its columns are where the dates and amounts align. */
export function buildUnlabelledTable(lines: readonly PageLine[], locale: string): PageTable {
  if (isList(lines)) {
    const isLeftAmount = ({ kind, right }: PageCell): boolean => kind === 'amount' && right < MIN_AMOUNT_RIGHT;
    return buildListTable(
      lines.map((line) => reclassifyAsText(line, isLeftAmount)),
      locale
    );
  }

  const startIndex = lines.findIndex(isTableRow);
  const endIndex = lines.findLastIndex(isTableRow) + 1;
  const tableLines = lines.slice(startIndex, endIndex);
  const rowLines = tableLines.filter(isTableRow);
  const dateSpans = findAlignedSpans(
    rowLines.flatMap(({ cells }) => cells.slice(0, 2).filter(({ kind }) => kind === 'date'))
  );
  const alignedSpans = findAlignedSpans(tableLines.flatMap(listDetachedAmounts));
  // Amounts that follow their descriptions without alignment form one column.
  const amountSpans = alignedSpans.length > 0 ? alignedSpans : [{ left: 0, right: 1 }];

  const isOutsideColumns = (cell: PageCell): boolean =>
    !isUnderAny(cell.kind === 'date' ? dateSpans : amountSpans, cell);
  // Above or below the table, a line of dates and amounts alone holds the values of a summary box.
  const isSummaryValues = (line: PageLine, index: number): boolean =>
    (index < startIndex || index >= endIndex) && !hasCell(line, 'text');
  const groupedLines = groupTableRows(
    lines.map((line, index) =>
      reclassifyAsText(line, (cell) => isOutsideColumns(cell) || isSummaryValues(line, index))
    ),
    countWhere(tableLines, (line) => listDetachedAmounts(line).length > 1) > 1
  );
  return createPageTable(['Date'], groupedLines, (group) => readCells(group, amountSpans));
}
