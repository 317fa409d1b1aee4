import { collapseWhitespace, normalizeText } from '../common/text';
import type { TextBox, TextPage } from '../documents/positionedText';
import { groupIntoLines } from '../documents/textLines';

import { repairOcrText } from './repairOcrText';

export interface ReceiptLine {
  /** Runs of text from left to right, separated by wide gaps. */
  cells: TextBox[];
  /** The cells' text, joined by single spaces. */
  text: string;
}

/** Horizontal gaps, as fractions of the text's height. */
const MIN_WORD_GAP = 0.12;
const MIN_CELL_GAP = 1;

/** No printed line is longer. The limit bounds the cost of the regular expressions. */
const MAX_CELL_LENGTH = 300;

export function isFromOcr({ confidence }: Pick<TextBox, 'confidence'>): boolean {
  return confidence < 1;
}

function mergeIntoCells(boxes: TextBox[]): TextBox[] {
  const cells: TextBox[] = [];
  for (const box of boxes) {
    const cell = cells.at(-1);
    const gap = cell ? (box.left - cell.left - cell.width) / box.height : Infinity;
    if (cell && gap < MIN_CELL_GAP) {
      // A PDF can split one word into several boxes. OCR boxes are padded, so they overlap even across a space.
      cell.text += gap < MIN_WORD_GAP && !isFromOcr(box) ? box.text : ` ${box.text}`;
      cell.width = box.left + box.width - cell.left;
      cell.confidence = Math.min(cell.confidence, box.confidence);
    } else {
      cells.push({ ...box });
    }
  }
  return cells;
}

function normalizeCell(cell: TextBox): TextBox {
  const text = collapseWhitespace(normalizeText(cell.text))
    .slice(0, MAX_CELL_LENGTH)
    // The date and time patterns expect the usual spacing in "May 3 , 2026" and "Time:8:03".
    .replaceAll(' , ', ', ')
    .replace(/(?<=\p{L} ?):(?=\d)/gu, ': ');
  return { ...cell, text: isFromOcr(cell) ? repairOcrText(text) : text };
}

export function toReceiptLines(pages: TextPage[]): ReceiptLine[] {
  return pages
    .flatMap(({ boxes }) => groupIntoLines(boxes))
    .map(({ boxes }) => {
      const cells = mergeIntoCells(boxes).map(normalizeCell);
      return { cells, text: cells.map(({ text }) => text).join(' ') };
    });
}

/** Returns the cell that contains `textIndex`, an index into `line.text`. */
export function getCellAt(line: ReceiptLine, textIndex: number): TextBox {
  let endIndex = 0;
  for (const cell of line.cells) {
    endIndex += cell.text.length + 1;
    if (textIndex < endIndex) return cell;
  }
  throw new RangeError(`textIndex ${textIndex} is outside a line of length ${line.text.length}`);
}

/** Returns the text of `line` in the same column as `cell`. */
export function getColumnText(line: ReceiptLine | undefined, cell: TextBox): string {
  return line?.cells.find(({ left, width }) => left < cell.left + cell.width && cell.left < left + width)?.text ?? '';
}
