import { findDates, findTimes } from '../../common/dates';

import {
  createPageTable,
  findDateCell,
  isDateHeading,
  isTighterAbove,
  type GroupedLines,
  type LineGroup,
} from './groupRows';
import { getDescription, hasCell, type PageCell, type PageLine, type PageTable } from './pageLine';

const LIST_HEADER = ['Date', 'Time', 'Name', 'Memo', 'Status', 'Amount'];
/** Short text to the left of this position is an icon or the initials in an avatar. */
const MAX_AVATAR_RIGHT = 0.16;
const MIN_GAP_RATIO = 1.5;

/** Splits where the gap between two lines is not clearly smaller than the gaps around the row. */
function splitBySpacing(lines: readonly PageLine[]): PageLine[][] {
  const blocks: PageLine[][] = [];
  for (const line of lines) {
    const block = blocks.at(-1) ?? [];
    const outerGap = Math.max(0, ...[block[0]?.gapAbove ?? 0, line.gapBelow].filter(Number.isFinite));
    if (!block.every(isDateHeading) && isTighterAbove(line, outerGap / MIN_GAP_RATIO)) block.push(line);
    else blocks.push([line]);
  }
  return blocks;
}

/** Finds a date within a subtitle, such as "Paid on Dec 28". */
function findSubtitleDate(block: readonly PageLine[], locale: string): PageCell | undefined {
  const subtitle = block.slice(1).map(getDescription).join(' ');
  const [token] = findDates(subtitle, { locale });
  return token && { kind: 'date', text: subtitle.slice(token.start, token.end), left: 0, right: 0, confidence: 1 };
}

function groupListRows(lines: readonly PageLine[], locale: string): GroupedLines {
  const groups: LineGroup[] = [];
  const otherLines: PageLine[] = [];
  let headingDate: PageCell | undefined;
  for (const block of splitBySpacing(lines)) {
    // A date heading can show the day's total, which is not a transaction.
    const anchor = block.every(isDateHeading) ? undefined : block.find((line) => hasCell(line, 'amount'));
    const date = findDateCell(block) ?? headingDate;
    if (anchor) {
      groups.push({ anchor, lines: block, date: date ?? findSubtitleDate(block, locale) });
    } else {
      headingDate = date;
      otherLines.push(...block);
    }
  }
  return { groups, otherLines };
}

function readCells({ anchor, lines, date }: LineGroup): string[] {
  const [title = '', ...details] = lines
    .flatMap(({ cells }) => cells)
    .filter(({ kind, text, right }) => kind === 'text' && !(right < MAX_AVATAR_RIGHT && /^(?:.|[A-Z]{2})$/.test(text)))
    .map(({ text }) => text);
  const subtitle = details.join(' ');
  const amount = anchor.cells.findLast(({ kind }) => kind === 'amount');
  return [date?.text ?? '', findTimes(subtitle)[0]?.time ?? '', title, subtitle, subtitle, amount?.text ?? ''];
}

/** Builds a table from a payment app's list: a title and an amount, with a date, a time or a status beneath them. */
export function buildListTable(lines: readonly PageLine[], locale: string): PageTable {
  // In a list, a word such as "Income" is a category or a filter, not a section heading.
  const listLines = lines.map((line) => ({ ...line, sectionType: undefined }));
  return createPageTable(LIST_HEADER, groupListRows(listLines, locale), readCells);
}
