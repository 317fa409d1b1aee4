import { countWhere, findMaxBy } from '../collections';
import { interpretHeader, isAmountHeader, isDescriptionHeader, type HeaderMeaning } from '../headers';

import { getOverlap, joinCells, type PageCell, type PageLine, type Span } from './pageLine';

export interface PageColumn extends Span {
  label: string;
  kind: PageCell['kind'];
  /** False when the label is not in the vocabulary, so the column can hold anything. */
  isKnown: boolean;
  /** True for a label such as "Dr/Cr", which can head flags as well as amounts. */
  hasTextRole: boolean;
}

const MAX_LABEL_LENGTH = 48;
/** A note beside the header, such as "There were 2 withdrawals", has a count between its words. */
const SIDE_NOTE = /\p{L} \d+ \p{L}/u;
const MAX_TITLE_LEFT = 0.4;
/** The largest gap between the lines of a wrapped header, in multiples of the line's height. */
const MAX_WRAP_GAP = 0.6;
/** How far a cell can be from a label to its right and still belong to it, in fractions of the page's width. */
const MAX_LABEL_DISTANCE = 0.04;

function isLabelLine({ cells }: PageLine): boolean {
  return cells.every(({ kind, text }) => kind === 'text' && text.length <= MAX_LABEL_LENGTH);
}

function isKnown({ isDate, numberRole, textRole }: HeaderMeaning): boolean {
  return isDate || numberRole !== null || textRole !== null;
}

/** Repairs letter-spaced text, such as "Bal ance", when the label is otherwise unknown. */
function repairLabel(text: string): string {
  const compactText = text.replaceAll(' ', '');
  return !isKnown(interpretHeader(text)) && isKnown(interpretHeader(compactText)) ? compactText : text;
}

function getColumnKind({ isDate, numberRole, textRole }: HeaderMeaning): PageColumn['kind'] {
  if (isDate) return 'date';
  if (numberRole === null || numberRole === 'identifier') return 'text';
  return textRole === 'description' || textRole === 'memo' ? 'text' : 'amount';
}

/** Adds the cells of a neighboring line to the labels that they continue. A title that spans labels is left out. */
function mergeWrappedLine(labels: readonly PageCell[], line: PageLine, isAbove: boolean): PageCell[] {
  const mergedLabels = [...labels];
  for (const cell of line.cells) {
    const [label, secondLabel] = labels.filter((candidate) => getOverlap(candidate, cell) > 0);
    const { isDate, numberRole } = interpretHeader(cell.text);
    const isTitle = line.cells.length === 1 && cell.left < MAX_TITLE_LEFT && !isDate && numberRole !== 'identifier';
    if (secondLabel || isTitle) continue;
    if (label) mergedLabels[labels.indexOf(label)] = isAbove ? joinCells(cell, label) : joinCells(label, cell);
    else mergedLabels.push(cell);
  }
  return mergedLabels.sort((a, b) => a.left - b.left);
}

/** Returns the columns of the table header at `lines[index]`, which can wrap onto the lines around it, or null. */
export function readHeader(
  lines: readonly PageLine[],
  index: number
): { columns: PageColumn[]; lineCount: number } | null {
  const [above, line, below] = [lines[index - 1], lines[index], lines[index + 1]];
  if (!line || line.cells.length < 2 || !isLabelLine(line)) return null;
  if (countWhere(line.cells, ({ text }) => isKnown(interpretHeader(repairLabel(text)))) < 2) return null;

  const wrapsAbove = above && isLabelLine(above) && line.gapAbove < MAX_WRAP_GAP * line.height;
  const wrapsBelow = below && isLabelLine(below) && line.gapBelow < MAX_WRAP_GAP * line.height;
  const upperLabels = wrapsAbove ? mergeWrappedLine(line.cells, above, true) : line.cells;
  const labels = wrapsBelow ? mergeWrappedLine(upperLabels, below, false) : upperLabels;
  const columns = labels.map(({ text, left, right }) => {
    const label = SIDE_NOTE.test(text) ? '' : repairLabel(text);
    const meaning = interpretHeader(label);
    return {
      label,
      left,
      right,
      meaning,
      kind: getColumnKind(meaning),
      isKnown: isKnown(meaning),
      hasTextRole: meaning.textRole !== null,
    };
  });

  const hasDate = columns.some(({ kind }) => kind === 'date');
  const hasDescription = columns.some(({ kind, meaning }) => kind === 'text' && isDescriptionHeader(meaning));
  const hasAmount = columns.some(({ kind, meaning }) => kind === 'amount' && (hasDate || isAmountHeader(meaning)));
  return hasAmount && (hasDate || hasDescription)
    ? { columns, lineCount: wrapsBelow && below.cells.length > 1 ? 2 : 1 }
    : null;
}

/** Returns the column that `cell` is under. A cell between two labels belongs to the left one, whose column it is in. */
export function findColumn(columns: readonly PageColumn[], cell: PageCell): PageColumn | undefined {
  const nearest = findMaxBy(columns, (column) => getOverlap(column, cell));
  if (nearest && getOverlap(nearest, cell) > 0) return nearest;
  const leftColumn = columns.findLast(({ left }) => left <= cell.left);
  if (!leftColumn || leftColumn.kind === cell.kind) return leftColumn ?? nearest;
  return nearest && getOverlap(nearest, cell) > -MAX_LABEL_DISTANCE ? nearest : leftColumn;
}
