import type { ParseOptions } from '@/core/api/smart';
import type { EntryType } from '@/core/records/fields';

import { findDates } from '../../common/dates';
import { createKeywordClassifier, createKeywordMatcher } from '../../common/text';
import type { TextPage } from '../../documents/positionedText';
import { SECTION_HEADINGS } from '../../vocabulary/statementDirections';
import { hasDateAndAmount, type CellParser } from '../cells';
import { countWhere } from '../collections';
import { isBalanceDescription } from '../descriptions';
import { createSkippedRow, mergeTables, type Statement } from '../statement';

import { buildLabelledTable, buildUnlabelledTable, type BuiltTable } from './buildTable';
import { isTotalLine, type SectionLine } from './groupRows';
import { findColumn, readHeader, type PageColumn } from './pageColumns';
import { getDescription, hasCell, type PageLine } from './pageLine';
import { readLines } from './readLines';

type Section = EntryType | 'mixed' | 'excluded';

/** The lines from one header to the next. The first segment, above all headers, has no columns. */
interface Segment {
  columns: PageColumn[];
  lines: SectionLine[];
}

const MAX_HEADING_WORD_COUNT = 7;
/** Text that is indented further from the rows' left edge is a wrapped description. In fractions of the page's width. */
const MAX_HEADING_INDENT = 0.02;

const findSectionWord = createKeywordClassifier(SECTION_HEADINGS);
const hasExpenseWord = createKeywordMatcher(SECTION_HEADINGS.expense);
const hasIncomeWord = createKeywordMatcher(SECTION_HEADINGS.income);

function readSectionHeading(line: PageLine, rowLeft: number): Section | null {
  const [cell] = line.cells;
  const title = cell?.text.replace(/\(.*/, '') ?? '';
  if (cell?.kind !== 'text' || line.cells.length > 2 || hasCell(line, 'amount')) return null;
  const isWrappedDescription = cell.left > rowLeft + MAX_HEADING_INDENT && line.gapAbove < line.height;
  if (isWrappedDescription || title.split(' ').length > MAX_HEADING_WORD_COUNT || title.endsWith('.')) return null;
  const section = findSectionWord(title)?.label ?? null;
  if (section === 'excluded') return section;
  return hasExpenseWord(title) && hasIncomeWord(title) ? 'mixed' : section;
}

function splitIntoSegments(lines: readonly PageLine[]): { segments: Segment[]; excludedLines: PageLine[] } {
  let segment: Segment = { columns: [], lines: [] };
  const segments = [segment];
  const excludedLines: PageLine[] = [];
  let section: Section = 'mixed';
  let rowLeft = 1;
  let nextIndex = 0;

  for (const [index, line] of lines.entries()) {
    if (index < nextIndex) continue;
    const header = readHeader(lines, index);
    if (header) {
      segment = { columns: header.columns, lines: [] };
      segments.push(segment);
      nextIndex = index + header.lineCount;
      if (section === 'excluded' && line.gapAbove === Infinity) section = 'mixed';
      continue;
    }
    section = readSectionHeading(line, rowLeft) ?? section;
    if (section === 'excluded' && line.cells.length === 1 && hasCell(line, 'date') && line.gapAbove > line.height)
      section = 'mixed';
    if (section === 'excluded') excludedLines.push(line);
    else segment.lines.push({ ...line, sectionType: section === 'mixed' ? undefined : section });

    if (hasCell(line, 'date') && hasCell(line, 'amount')) rowLeft = line.cells[0]?.left ?? rowLeft;
    if (isTotalLine(line) && !isBalanceDescription(getDescription(line))) section = 'mixed';
  }
  return { segments, excludedLines };
}

/** Splits a table that is printed in side-by-side panels, as lists of checks are, into one segment for each panel. */
function splitPanels(segment: Segment): Segment[] {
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

function countTransactions(builtTables: readonly BuiltTable[], parser: CellParser): number {
  return countWhere(
    builtTables.flatMap(({ table }) => table.rows),
    ({ cells }) => hasDateAndAmount(cells, parser)
  );
}

/** True for a line that starts like a transaction. A period, such as "1 May to 31 May", also ends with a date. */
function isIncompleteRow({ cells }: PageLine): boolean {
  return cells[0]?.kind === 'date' && cells.at(-1)?.kind === 'text' && findDates(cells.at(-1)?.text ?? '').length === 0;
}

/** Rebuilds the tables of a PDF, a scan or a screenshot from the positions of its text. */
export function findPageTables(pages: readonly TextPage[], parser: CellParser, options: ParseOptions): Statement {
  const { segments, excludedLines } = splitIntoSegments(readLines(pages, parser, options));
  const labelledTables = segments
    .slice(1)
    .flatMap(splitPanels)
    .map(({ lines, columns }) => buildLabelledTable(lines, columns));
  const titleLines = segments[0]?.lines ?? [];
  const unlabelledTable = buildUnlabelledTable(segments.flatMap(({ lines }) => lines));
  // The only recognized header can be that of a small summary table.
  const isLabelled = countTransactions(labelledTables, parser) > countTransactions([unlabelledTable], parser) / 3;

  const builtTables = isLabelled ? labelledTables : [unlabelledTable];
  const otherLines = builtTables.flatMap((builtTable) => builtTable.otherLines);
  const outsideLines = isLabelled ? [...titleLines, ...excludedLines] : excludedLines;
  return {
    tables: mergeTables(builtTables.map(({ table }) => table)),
    contextLines: [...outsideLines, ...otherLines].map(({ text }) => text),
    skipped: [
      ...outsideLines
        .filter((line) => hasCell(line, 'date') && hasCell(line, 'amount'))
        .map(({ text }) => createSkippedRow([text], 'summary')),
      ...otherLines.filter(isIncompleteRow).map(({ text }) => createSkippedRow([text], 'missingAmount')),
    ],
    isReconstructed: true,
  };
}
