/** A horizontal extent, in fractions of the page's width. */
export interface Span {
  left: number;
  right: number;
}

export interface PageCell extends Span {
  kind: 'date' | 'amount' | 'text';
  text: string;
  confidence: number;
}

/** A line of a page. Vertical distances are in fractions of the page's width; a page's edge is at Infinity. */
export interface PageLine {
  cells: PageCell[];
  text: string;
  height: number;
  gapAbove: number;
  gapBelow: number;
}

/** Returns the width that two spans share, or minus the distance between them. */
export function getOverlap(first: Span, second: Span): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function hasCell({ cells }: PageLine, kind: PageCell['kind']): boolean {
  return cells.some((cell) => cell.kind === kind);
}

export function joinCells(first: PageCell, second: PageCell, separator = ' '): PageCell {
  return {
    kind: first.kind,
    text: first.text + separator + second.text,
    left: Math.min(first.left, second.left),
    right: Math.max(first.right, second.right),
    confidence: Math.min(first.confidence, second.confidence),
  };
}

/** Returns the text of the line's cells that are neither dates nor amounts. */
export function getDescription({ cells }: PageLine): string {
  return cells.flatMap(({ kind, text }) => (kind === 'text' ? text : [])).join(' ');
}
