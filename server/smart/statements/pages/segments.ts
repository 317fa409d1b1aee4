import { findColumn, readHeader, type PageColumn } from './pageColumns';
import type { PageLine } from './pageLine';
import { createSectionTracker } from './sections';

/** The lines from one header to the next. The first segment, above all headers, has no columns. */
interface Segment {
  columns: PageColumn[];
  lines: PageLine[];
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
  return { segments, excludedLines };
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
