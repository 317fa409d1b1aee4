import type { ParseOptions } from '@/core/api/smart';

import { normalizeText } from '../../common/text';
import type { TextBox, TextPage } from '../../documents/positionedText';
import { groupIntoLines } from '../../documents/textLines';
import type { CellParser } from '../cells';
import { countWhere } from '../collections';

import { classifyCells, hasTwoDecimals, type LineContext } from './classifyCells';
import { joinCells, sliceCell, type PageCell, type PageLine } from './pageLine';
import { createRelativeDayParser } from './relativeDays';

// Gaps are in multiples of the text's height.
const MAX_LETTER_GAP = 0.1;
const MAX_WORD_GAP = 0.65;
/** Smaller text is invisible markup for the bank's printing system. In fractions of the page's width. */
const MIN_TEXT_HEIGHT = 0.004;
const MAX_BOX_COUNT_PER_LINE = 400;
const PHRASE = /[^\s·•|>›⧫♦†‡]+(?: [^\s·•|>›⧫♦†‡]+)*/g;
/** Amounts are aligned when their right edges fall in the same or a neighboring one of this many bins. */
const ALIGNMENT_BIN_COUNT = 100;
const OCR_DIGIT_CONFUSIONS: Record<string, string> = { O: '0', o: '0', l: '1', I: '1', B: '8' };

function joinInReadingOrder(left: PageCell, right: PageCell, separator: string): PageCell {
  const isRightToLeft = [left, right].every(({ text }) => /[\p{Script=Arabic}\p{Script=Hebrew}]/u.test(text));
  return isRightToLeft ? joinCells(right, left, separator) : joinCells(left, right, separator);
}

/** Joins the words of a phrase, which a PDF can position one by one, and splits at bullets, arrows and runs of spaces. */
function groupIntoPhrases(boxes: readonly TextBox[], pageWidth: number): PageCell[] {
  const phrases: PageCell[] = [];
  for (const { text, left, width, height, confidence } of boxes.slice(0, MAX_BOX_COUNT_PER_LINE)) {
    const cell: PageCell = {
      kind: 'text',
      text: normalizeText(text),
      left: left / pageWidth,
      right: (left + width) / pageWidth,
      confidence,
    };
    const previous = phrases.at(-1);
    const gap = previous ? ((cell.left - previous.right) * pageWidth) / height : Infinity;
    // OCR already returns whole phrases, in padded boxes.
    if (!previous || gap > MAX_WORD_GAP || confidence < 1) phrases.push(cell);
    else phrases[phrases.length - 1] = joinInReadingOrder(previous, cell, Math.abs(gap) > MAX_LETTER_GAP ? ' ' : '');
  }
  return phrases.flatMap((phrase) =>
    [...phrase.text.matchAll(PHRASE)].flatMap(({ 0: text, index }) => sliceCell(phrase, index, index + text.length))
  );
}

/** Undoes typical OCR errors: a currency symbol read as a letter, and letters read in place of digits. */
function repairAmountText(text: string): string {
  return text
    .replace(/^([+-]? ?)[fESY](?=\d)/, '$1')
    .replace(/[OolIB]/g, (letter) => OCR_DIGIT_CONFUSIONS[letter] ?? letter);
}

/** Takes OCR text in a column of amounts as a low-confidence amount, so that a misread character does not lose its row. */
function recoverAlignedAmounts(lines: readonly PageLine[], parser: CellParser): PageLine[] {
  const getBin = ({ right }: PageCell): number => Math.round(right * ALIGNMENT_BIN_COUNT);
  const amountBins = new Set(
    lines.flatMap(({ cells }) => cells.filter(({ kind, left }) => kind === 'amount' && left > 0.5)).map(getBin)
  );
  const recoverCell = (cell: PageCell): PageCell => {
    const isAligned = [-1, 0, 1].some((offset) => amountBins.has(getBin(cell) + offset));
    if (cell.kind !== 'text' || cell.confidence === 1 || !isAligned || !/\d/.test(cell.text)) return cell;
    const text = repairAmountText(cell.text);
    return parser.parseAmount(text) ? { ...cell, kind: 'amount', text, confidence: 0 } : cell;
  };
  return lines.map((line) => (line.cells.length > 1 ? { ...line, cells: line.cells.map(recoverCell) } : line));
}

function readPhraseLines({ boxes, width }: TextPage): PageLine[] {
  const lines = groupIntoLines(boxes.filter(({ height }) => height / width >= MIN_TEXT_HEIGHT));
  return lines.map((line, index) => {
    const cells = groupIntoPhrases(line.boxes, width);
    return {
      cells,
      text: cells.map(({ text }) => text).join(' '),
      height: (line.bottom - line.top) / width,
      gapAbove: (line.top - (lines[index - 1]?.bottom ?? -Infinity)) / width,
      gapBelow: ((lines[index + 1]?.top ?? Infinity) - line.bottom) / width,
    };
  });
}

/** Returns the lines of all pages, each split into date, amount and text cells. */
export function readLines(pages: readonly TextPage[], parser: CellParser, options: ParseOptions): PageLine[] {
  const lines = pages.flatMap(readPhraseLines);
  const lineEnds = lines.map(({ cells }) => cells.at(-1)?.text ?? '');
  const decimalCount = countWhere(lineEnds, hasTwoDecimals);
  const context: LineContext = {
    parser,
    locale: options.locale,
    parseRelativeDay: createRelativeDayParser(options),
    hasDecimalAmounts: decimalCount > countWhere(lineEnds, parser.parseAmount) / 3,
  };
  return recoverAlignedAmounts(
    lines.map((line) => classifyCells(line, context)),
    parser
  );
}
