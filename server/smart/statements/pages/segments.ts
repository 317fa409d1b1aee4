import { findColumn, readHeader, type PageColumn } from './pageColumns';
import { hasCell, type PageLine } from './pageLine';
import { createSectionTracker } from './sections';

/** The lines from one header to the next. The first segment, above all headers, has no columns. */
interface Segment {
  columns: PageColumn[];
  lines: PageLine[];
}

const MIN_LEADING_ROW_COUNT = 4;

/** Gives the first header's columns to the rows above it, as on a first page whose own header was not recognized. */
function labelLeadingRows(segments: Segment[]): Segment[] {
  const [{ lines = [] } = {}, { columns = [] } = {}] = segments;
  const rows = lines.filter((line) => {
    const [cell] = line.cells;
    return (
      cell?.kind === 'date' &&
      findColumn(columns, cell)?.kind === 'date' &&
      hasCell(line, 'text') &&
      hasCell(line, 'amount')
    );
  });
  if (rows.length < MIN_LEADING_ROW_COUNT) return segments;
  const startIndex = lines.findIndex((line) => line === rows[0]);
  return [
    { columns: [], lines: lines.slice(0, startIndex) },
    { columns, lines: lines.slice(startIndex) },
    ...segments.slice(1),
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
