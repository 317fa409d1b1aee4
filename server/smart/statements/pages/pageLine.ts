import type { EntryType } from '@/core/records/fields';

import type { Table } from '../statement';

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
  /** The direction that the section's heading states. */
  sectionType?: EntryType;
}

export interface PageTable extends Table {
  /** The lines that belong to no transaction. */
  otherLines: PageLine[];
}

/** An amount that OCR read with a lower confidence gets a warning. */
export const MIN_AMOUNT_CONFIDENCE = 0.85;

/** Returns the width that two spans share, or minus the distance between them. */
export function getOverlap(first: Span, second: Span): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function hasCell({ cells }: PageLine, kind: PageCell['kind']): boolean {
  return cells.some((cell) => cell.kind === kind);
}

export function hasDateAndAmountCells(line: PageLine): boolean {
  return hasCell(line, 'date') && hasCell(line, 'amount');
}

export function reclassifyAsText(line: PageLine, isText: (cell: PageCell) => boolean): PageLine {
  return {
    ...line,
    cells: line.cells.map((cell) => (cell.kind !== 'text' && isText(cell) ? { ...cell, kind: 'text' } : cell)),
  };
}

/** Returns part of `cell`, positioned as if all characters had the same width. A blank part gives no cell. */
export function sliceCell(cell: PageCell, start: number, end: number, kind: PageCell['kind'] = 'text'): PageCell[] {
  const text = cell.text.slice(start, end).trim();
  if (text === '') return [];
  const characterWidth = (cell.right - cell.left) / cell.text.length;
  return [{ ...cell, kind, text, left: cell.left + start * characterWidth, right: cell.left + end * characterWidth }];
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
