import { countWhere, getFraction } from '../collections';
import { hasTotalWord, isBalanceDescription, isTotalDescription } from '../descriptions';
import { interpretHeader } from '../headers';

import {
  getDescription,
  hasCell,
  hasDateAndAmountCells,
  MIN_AMOUNT_CONFIDENCE,
  type PageCell,
  type PageLine,
  type PageTable,
} from './pageLine';

/** The lines of one transaction. */
export interface LineGroup {
  /** The first line that has an amount. */
  anchor: PageLine;
  lines: PageLine[];
  /** The row's own date, or else that of an earlier row or heading. */
  date: PageCell | undefined;
}

export interface GroupedLines {
  groups: LineGroup[];
  /** The lines that belong to no row. */
  otherLines: PageLine[];
}

// Gaps are in multiples of the line's height.
const MAX_LINE_GAP = 1.3;
/** A larger gap ends a table, so the date of the row above it is not inherited. */
const MAX_ROW_GAP = 6;
const MIN_GAP_DIFFERENCE = 0.3;
const MAX_LINE_COUNT_PER_ROW = 12;

export function findDateCell(lines: readonly PageLine[]): PageCell | undefined {
  return lines.flatMap(({ cells }) => cells).find(({ kind }) => kind === 'date');
}

function isCloseToPrevious({ gapAbove, height }: PageLine): boolean {
  return gapAbove <= MAX_LINE_GAP * height;
}

/** True when the gap above `line` is clearly smaller than `otherGap`. */
export function isTighterAbove(line: PageLine, otherGap: number): boolean {
  return isCloseToPrevious(line) && line.gapAbove + MIN_GAP_DIFFERENCE * line.height < otherGap;
}

export function isDateHeading(line: PageLine): boolean {
  return hasCell(line, 'date') && !hasCell(line, 'text');
}

function isSummaryLine(line: PageLine): boolean {
  if (hasCell(line, 'date') || !hasCell(line, 'amount')) return false;
  const description = getDescription(line);
  return isTotalDescription(description) || isBalanceDescription(description);
}

/** True for the total that ends a section. A balance carried to the next page does not end one. */
export function isTotalLine(line: PageLine): boolean {
  const description = getDescription(line);
  return isSummaryLine(line) && hasTotalWord(description) && interpretHeader(description).numberRole !== 'balance';
}

/** True for a fee or an original amount that is printed just beneath a row's amount and balance. */
function isSecondaryAmountLine(line: PageLine, anchor: PageLine): boolean {
  const countAmounts = ({ cells }: PageLine): number => countWhere(cells, ({ kind }) => kind === 'amount');
  return hasCell(anchor, 'date') && countAmounts(line) < countAmounts(anchor) && isTighterAbove(line, anchor.gapAbove);
}

/** Decides whether `line` belongs to the row whose lines so far are `block`. */
function continuesRow(
  block: readonly PageLine[],
  line: PageLine,
  next: PageLine | undefined,
  isAmountOnLastLine: boolean
): boolean {
  if (block.length >= MAX_LINE_COUNT_PER_ROW || !isCloseToPrevious(line)) return false;
  const anchor = block.find((member) => hasCell(member, 'amount'));
  if (anchor) {
    if (hasCell(line, 'date') || isSummaryLine(anchor)) return false;
    if (hasCell(line, 'amount')) return isSecondaryAmountLine(line, anchor);
    const startsNextRow = isAmountOnLastLine || (next !== undefined && isTighterAbove(next, line.gapAbove));
    return !startsNextRow;
  }
  if (findDateCell(block)) return !hasCell(line, 'date') && !block.every(isDateHeading);
  // Text above a dated line is a heading, unless the date is centered beside a wrapped description.
  return hasCell(line, 'date') ? line.gapAbove < -MIN_GAP_DIFFERENCE * line.height : !isSummaryLine(line);
}

function splitIntoBlocks(lines: readonly PageLine[]): PageLine[][] {
  const datedLines = lines.filter((line) => hasCell(line, 'date') && hasCell(line, 'text'));
  const isAmountOnLastLine = getFraction(datedLines, (line) => !hasCell(line, 'amount')) > 0.25;
  const blocks: PageLine[][] = [];
  for (const [index, line] of lines.entries()) {
    const block = blocks.at(-1);
    if (block && continuesRow(block, line, lines[index + 1], isAmountOnLastLine)) block.push(line);
    else blocks.push([line]);
  }
  return blocks;
}

/** Removes the value dates of a table that prints one beneath each booking date. */
function removeStackedDates(lines: readonly PageLine[]): readonly PageLine[] {
  const isStacked = (line: PageLine, index: number): boolean =>
    hasCell(line, 'date') &&
    !hasCell(line, 'amount') &&
    isCloseToPrevious(line) &&
    hasDateAndAmountCells(lines[index - 1] ?? line);
  const amountLines = lines.filter((line) => hasCell(line, 'amount') && !isSummaryLine(line));
  if (countWhere(lines, isStacked) < 0.7 * amountLines.length) return lines;
  return lines.map((line, index) =>
    isStacked(line, index) ? { ...line, cells: line.cells.filter(({ kind }) => kind !== 'date') } : line
  );
}

/** Groups the lines of a printed table, where a row starts at its date or its amount and its description can wrap. */
export function groupTableRows(lines: readonly PageLine[], hasBalance: boolean): GroupedLines {
  const groups: LineGroup[] = [];
  const otherLines: PageLine[] = [];
  let currentDate: PageCell | undefined;

  for (const block of splitIntoBlocks(removeStackedDates(lines))) {
    const anchor = block.find((line) => hasCell(line, 'amount'));
    const isDetached = block.some(({ gapAbove, height }) => gapAbove !== Infinity && gapAbove > MAX_ROW_GAP * height);
    const ownDate = findDateCell(block);
    currentDate = ownDate ?? currentDate;
    if (anchor)
      groups.push({ anchor, lines: block, date: isDetached || isSummaryLine(anchor) ? ownDate : currentDate });
    else otherLines.push(...block);
  }

  // Where nearly every row has its own date, the few without one are subtotals or notes. So are those after the last.
  const lastDatedIndex = groups.findLastIndex((group) => findDateCell(group.lines));
  const innerGroups = lastDatedIndex > 0 ? groups.slice(0, lastDatedIndex) : groups;
  const isInherited = (group: LineGroup): boolean => group.date !== findDateCell(group.lines);
  if (hasBalance || getFraction(innerGroups, isInherited) >= 0.15) return { groups, otherLines };
  return { groups: groups.map((group) => (isInherited(group) ? { ...group, date: undefined } : group)), otherLines };
}

export function createPageTable(
  header: string[],
  { groups, otherLines }: GroupedLines,
  readCells: (group: LineGroup) => string[]
): PageTable {
  const rows = groups.map((group) => ({
    cells: readCells(group),
    sectionType: group.anchor.sectionType,
    isUncertain: group.anchor.cells.some(
      ({ kind, confidence }) => kind === 'amount' && confidence < MIN_AMOUNT_CONFIDENCE
    ),
  }));
  // A summary row can name the statement's period or currency.
  const undatedLines = groups.flatMap(({ date, lines }) => (date ? [] : lines));
  return { header, rows, otherLines: [...otherLines, ...undatedLines] };
}
