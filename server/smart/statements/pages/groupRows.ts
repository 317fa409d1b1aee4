import type { EntryType } from '@/core/records/fields';

import { countWhere, getFraction } from '../collections';
import { hasTotalWord, isBalanceDescription } from '../descriptions';

import { getDescription, hasCell, type PageCell, type PageLine } from './pageLine';

export interface SectionLine extends PageLine {
  sectionType: EntryType | undefined;
}

/** The lines of one transaction. */
export interface LineGroup {
  /** The line that has the amount. */
  anchor: SectionLine;
  lines: SectionLine[];
  /** The date of an earlier row or heading, for a row that has none of its own. */
  inheritedDate?: PageCell;
}

/** The largest gap between two lines of one row, in multiples of the line's height. */
const MAX_LINE_GAP = 1.3;
/** A larger gap ends a table, so the date of the row above it is not inherited. */
const MAX_ROW_GAP = 6;
const MAX_LINE_COUNT_PER_ROW = 12;

function findDate({ cells }: PageLine): PageCell | undefined {
  return cells.find(({ kind }) => kind === 'date');
}

function isCloseToPrevious({ gapAbove, height }: PageLine): boolean {
  return gapAbove <= MAX_LINE_GAP * height;
}

/** True when the gap above `line` is clearly smaller than `otherGap`. */
function isTighterAbove(line: PageLine, otherGap: number): boolean {
  return isCloseToPrevious(line) && line.gapAbove + 0.3 * line.height < otherGap;
}

function isDateHeading(line: PageLine): boolean {
  return hasCell(line, 'date') && !hasCell(line, 'text');
}

export function isTotalLine(line: PageLine): boolean {
  return !hasCell(line, 'date') && hasCell(line, 'amount') && hasTotalWord(getDescription(line));
}

/** For a payment app's list, whose rows are separated by more space than the lines within a row. */
function groupBySpacing(lines: readonly SectionLine[]): SectionLine[][] {
  const blocks: SectionLine[][] = [];
  for (const line of lines) {
    const block = blocks.at(-1);
    const [firstLine] = block ?? [];
    const outerGap = Math.max(
      firstLine?.gapAbove === Infinity ? 0 : (firstLine?.gapAbove ?? 0),
      line.gapBelow === Infinity ? 0 : line.gapBelow
    );
    if (block && firstLine && !isDateHeading(firstLine) && isTighterAbove(line, outerGap / 1.5)) block.push(line);
    else blocks.push([line]);
  }
  return blocks;
}

/** For a printed table, where a row starts at its date or its amount, and its description can wrap. */
function groupByContent(lines: readonly SectionLine[]): SectionLine[][] {
  const datedLines = lines.filter((line) => hasCell(line, 'date') && hasCell(line, 'text'));
  const isAmountOnLastLine = getFraction(datedLines, (line) => !hasCell(line, 'amount')) > 0.25;
  const blocks: SectionLine[][] = [];
  for (const [index, line] of lines.entries()) {
    const block = blocks.at(-1) ?? [];
    const [firstLine] = block;
    const blockHasAmount = block.some((member) => hasCell(member, 'amount'));
    const blockHasDate = block.some((member) => hasCell(member, 'date'));
    const next = lines[index + 1];

    let continuesBlock: boolean;
    if (hasCell(line, 'amount'))
      continuesBlock =
        !blockHasAmount && !(blockHasDate && hasCell(line, 'date')) && (blockHasDate || !isTotalLine(line));
    else if (hasCell(line, 'date')) continuesBlock = false;
    else continuesBlock = !blockHasAmount || !(isAmountOnLastLine || (next && isTighterAbove(next, line.gapAbove)));
    // Text above a dated line is a heading, unless the date is centered beside a wrapped description.
    if (!blockHasAmount && hasCell(line, 'date') && line.gapAbove > 0) continuesBlock = false;
    if (firstLine && (blockHasAmount ? isTotalLine(firstLine) : isDateHeading(firstLine))) continuesBlock = false;

    if (firstLine && continuesBlock && isCloseToPrevious(line) && block.length < MAX_LINE_COUNT_PER_ROW)
      block.push(line);
    else blocks.push([line]);
  }
  return blocks;
}

/** Returns the rows of a table, and the lines that belong to no row. */
export function groupRows(
  lines: readonly SectionLine[],
  isList: boolean,
  hasBalance: boolean
): { groups: LineGroup[]; otherLines: PageLine[] } {
  const groups: LineGroup[] = [];
  const otherLines: PageLine[] = [];
  const hasDatedRows =
    getFraction(
      lines.filter((line) => hasCell(line, 'amount')),
      (line) => hasCell(line, 'date')
    ) > 0.6;
  let currentDate: PageCell | undefined;

  for (const block of isList ? groupBySpacing(lines) : groupByContent(lines)) {
    const anchor = block.find((line) => hasCell(line, 'amount'));
    const ownDate = block.map(findDate).find(Boolean);
    // A date heading can show the day's total.
    const isHeading = block.every(isDateHeading) && (!anchor || isList);
    const isTotal = anchor !== undefined && !ownDate && isTotalLine(anchor);
    const isAfterTable =
      !isList && block.some(({ gapAbove, height }) => gapAbove !== Infinity && gapAbove > MAX_ROW_GAP * height);

    if (anchor && !isHeading)
      groups.push({
        anchor,
        lines: block,
        inheritedDate: ownDate || isTotal || isAfterTable ? undefined : currentDate,
      });
    else otherLines.push(...block);
    if (ownDate) currentDate = ownDate;
    else if (isTotal && !isList && hasDatedRows && !isBalanceDescription(getDescription(anchor)))
      currentDate = undefined;
  }

  // Where nearly every row has its own date, the few without one are subtotals or notes.
  const inheritedCount = countWhere(groups, ({ inheritedDate }) => inheritedDate);
  const printsDateOncePerDay = isList || hasBalance || (inheritedCount >= 2 && inheritedCount >= 0.15 * groups.length);
  return {
    groups: printsDateOncePerDay ? groups : groups.map((group) => ({ ...group, inheritedDate: undefined })),
    otherLines,
  };
}
