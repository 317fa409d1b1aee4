import type { ParseOptions } from '@/core/api/smart';

import { findDates } from '../../common/dates';
import type { TextPage } from '../../documents/positionedText';
import { hasForeignSymbols } from '../../documents/unreadSymbols';
import { hasDateAndAmount, type CellParser } from '../cells';
import { countWhere } from '../collections';
import { createSkippedRow, mergeTables, type Statement } from '../statement';

import { buildLabelledTable } from './labelledTable';
import { hasDateAndAmountCells, type PageLine, type PageTable } from './pageLine';
import { readLines } from './readLines';
import { splitIntoSegments, splitPanels } from './segments';
import { buildUnlabelledTable } from './unlabelledTable';

function countTransactions(tables: readonly PageTable[], parser: CellParser): number {
  return countWhere(
    tables.flatMap(({ rows }) => rows),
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
  const unlabelledTable = buildUnlabelledTable(
    segments.flatMap(({ lines }) => lines),
    options.locale
  );
  // The only recognized header can be that of a small summary table.
  const isLabelled = countTransactions(labelledTables, parser) > countTransactions([unlabelledTable], parser) / 3;

  const tables = isLabelled ? labelledTables : [unlabelledTable];
  const otherLines = tables.flatMap((table) => table.otherLines);
  const outsideLines = isLabelled ? [...titleLines, ...excludedLines] : excludedLines;
  return {
    tables: mergeTables(tables),
    contextLines: [...outsideLines, ...otherLines].map(({ text }) => text),
    skipped: [
      ...outsideLines
        .filter((line) => hasDateAndAmountCells(line))
        .map(({ text }) => createSkippedRow([text], 'summary')),
      ...otherLines.filter(isIncompleteRow).map(({ text }) => createSkippedRow([text], 'missingAmount')),
    ],
    isReconstructed: true,
    hasForeignSymbols: hasForeignSymbols(
      pages.flatMap(({ boxes }) => boxes),
      options.currency
    ),
  };
}
