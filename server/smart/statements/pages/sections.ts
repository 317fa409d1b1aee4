import type { EntryType } from '@/core/records/fields';

import { createKeywordClassifier, createKeywordMatcher } from '../../common/text';
import { SECTION_HEADINGS } from '../../vocabulary/statementDirections';

import { isTotalLine } from './groupRows';
import { hasCell, hasDateAndAmountCells, type PageLine } from './pageLine';

type Section = EntryType | 'mixed' | 'excluded';

const MAX_HEADING_WORD_COUNT = 7;
/** A heading that is followed by more lines than this without a row heads a notice, not a table. */
const MAX_LINES_BEFORE_FIRST_ROW = 6;
/** Text that is indented further from the rows' left edge is a wrapped description. In fractions of the page's width. */
const MAX_HEADING_INDENT = 0.02;

const findSectionWord = createKeywordClassifier(SECTION_HEADINGS);
const hasExpenseWord = createKeywordMatcher(SECTION_HEADINGS.expense);
const hasIncomeWord = createKeywordMatcher(SECTION_HEADINGS.income);

function readSectionHeading(line: PageLine, rowLeft: number): Section | null {
  const [cell] = line.cells;
  const title = cell?.text.replace(/\(.*| (?:from|for) .*/, '') ?? '';
  if (cell?.kind !== 'text' || line.cells.length > 2 || hasCell(line, 'amount')) return null;
  const isWrappedDescription = cell.left > rowLeft + MAX_HEADING_INDENT && line.gapAbove < line.height;
  if (isWrappedDescription || title.split(' ').length > MAX_HEADING_WORD_COUNT || title.endsWith('.')) return null;
  const section = findSectionWord(title)?.label ?? null;
  if (section === 'excluded') return section;
  return hasExpenseWord(title) && hasIncomeWord(title) ? 'mixed' : section;
}

function hasNegativeAmount({ cells }: PageLine): boolean {
  return /[-(]/.test(cells.findLast(({ kind }) => kind === 'amount')?.text ?? '');
}

/** Returns a function to be called with each line in turn, which returns the section that the line is in. */
export function createSectionTracker(): (line: PageLine) => Section {
  let current: { section: Section; lineCount: number; firstRow?: PageLine } = { section: 'mixed', lineCount: 0 };
  let rowLeft = 1;

  return (line) => {
    const heading = readSectionHeading(line, rowLeft);
    if (heading) current = { section: heading, lineCount: 0 };
    current.lineCount += 1;

    if (hasDateAndAmountCells(line)) {
      rowLeft = line.cells[0]?.left ?? rowLeft;
      current.firstRow ??= line;
      // A change of sign shows that a new section began under a heading that is not in the vocabulary.
      const hasSignChanged = hasNegativeAmount(line) !== hasNegativeAmount(current.firstRow);
      if (hasSignChanged && current.section !== 'excluded') current.section = 'mixed';
    }
    const isNotice = !current.firstRow && current.lineCount > MAX_LINES_BEFORE_FIRST_ROW;
    const isDateHeading = line.cells.length === 1 && hasCell(line, 'date') && line.gapAbove > line.height;
    const endsExclusion = current.section === 'excluded' && !heading && (isDateHeading || line.gapAbove === Infinity);
    if (isNotice || endsExclusion || isTotalLine(line)) current.section = 'mixed';
    return current.section;
  };
}
