import type { ParseOptions } from '@/core/api/smart';

import { findDates, findTimes } from '../../common/dates';
import { normalizeText } from '../../common/text';
import type { TextBox, TextPage } from '../../documents/positionedText';
import { groupIntoLines } from '../../documents/textLines';
import { hasMoneyFormat, type CellParser } from '../cells';
import { countWhere } from '../collections';

import { joinCells, type PageCell, type PageLine } from './pageLine';
import { createRelativeDayParser } from './relativeDays';

interface LineContext {
  parser: CellParser;
  locale: string;
  parseRelativeDay: (text: string) => string | null;
  /** False for a statement in a currency such as the yen, where a bare integer can be an amount. */
  hasDecimalAmounts: boolean;
}

// Gaps are in multiples of the text's height.
const MAX_LETTER_GAP = 0.1;
const MAX_WORD_GAP = 0.55;
const MAX_AFFIX_GAP = 3;
/** Smaller text is invisible markup for the bank's printing system. In fractions of the page's width. */
const MIN_TEXT_HEIGHT = 0.004;
const MAX_BOX_COUNT_PER_LINE = 400;
const MAX_AMOUNT_WORD_COUNT = 4;
const DECIMAL_AMOUNT = /\d[.,]\d\d(?![\d./-]\d|\d)/;
const SIGN_OR_MARKER = /^(?:[+\-$€£¥]|\p{L}{1,2}\.?)$/u;

/** Returns part of `cell`, positioned as if all characters had the same width. */
function sliceCell(cell: PageCell, start: number, end: number, kind: PageCell['kind'] = 'text'): PageCell[] {
  const text = cell.text.slice(start, end).trim();
  const characterWidth = (cell.right - cell.left) / cell.text.length;
  return text === ''
    ? []
    : [{ ...cell, kind, text, left: cell.left + start * characterWidth, right: cell.left + end * characterWidth }];
}

/** Joins the words of a phrase, which a PDF can position one by one, and splits at bullets and runs of spaces. */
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
    else phrases[phrases.length - 1] = joinCells(previous, cell, Math.abs(gap) > MAX_LETTER_GAP ? ' ' : '');
  }
  return phrases.flatMap((phrase) =>
    [...phrase.text.matchAll(/[^\s·•|]+(?: [^\s·•|]+)*/g)].flatMap(({ 0: text, index }) =>
      sliceCell(phrase, index, index + text.length)
    )
  );
}

function isAmountText(text: string, { parser, hasDecimalAmounts }: LineContext): boolean {
  const amount = parser.parseAmount(text);
  if (!amount || /^0\d/.test(amount.numberText) || /\d\.$/.test(text)) return false;
  if (hasDecimalAmounts) return DECIMAL_AMOUNT.test(`0${amount.numberText}`) || amount.currency !== null;
  return hasMoneyFormat(amount) || amount.numberText.length <= 8;
}

/** Splits the amounts off the end of a phrase that runs into them. */
function splitTrailingAmounts(cell: PageCell, context: LineContext, maxCount = 3): PageCell[] {
  if (isAmountText(cell.text, context)) return [{ ...cell, kind: 'amount' }];
  const wordStarts = [...cell.text.matchAll(/ /g)].map(({ index }) => index + 1).slice(-MAX_AMOUNT_WORD_COUNT);
  const start = wordStarts.find((index) => {
    const text = cell.text.slice(index);
    // In "STORE 12 345.00" and "STORE - 5.00", the first number and the dash belong to the description.
    return /\d[.,]\d/.test(text) && !/\d \d+\.|^- /.test(text) && isAmountText(text, context);
  });
  if (start === undefined || maxCount === 0) return [cell];
  return [
    ...sliceCell(cell, 0, start).flatMap((head) => splitTrailingAmounts(head, context, maxCount - 1)),
    ...sliceCell(cell, start, cell.text.length, 'amount'),
  ];
}

/** Returns the length of the date that begins `text`, with its weekday and time, or 0. */
function measureLeadingDate(text: string, { locale, parseRelativeDay }: LineContext): number {
  const [token] = findDates(text.slice(0, 48), { isLenient: true, locale });
  if (!token) return 0;
  const prefix = text.slice(0, token.start);
  if (!/^(?:\p{L}{2,3}\.?, ?|\p{Lu}\p{Ll}{1,2}\.? )?$/u.test(prefix) && !parseRelativeDay(prefix)) return 0;
  const [time] = findTimes(text.slice(token.end));
  return token.end + (time && time.start <= 5 ? time.end : 0);
}

function classifyPhrase(cell: PageCell, context: LineContext, maxDateCount = 2): PageCell[] {
  const relativeDay = context.parseRelativeDay(cell.text);
  if (relativeDay) return [{ ...cell, kind: 'date', text: relativeDay }];
  // "12.05" is a date on the left of the page, and an amount elsewhere.
  const isAmount =
    cell.left > 0.3 && isAmountText(cell.text.split(' ')[0] ?? '', context) && /^\d+\.\d\d(?: |$)/.test(cell.text);
  const dateLength =
    isAmount || maxDateCount === 0 || /^\d{6}(?!\d)/.test(cell.text) ? 0 : measureLeadingDate(cell.text, context);
  if (dateLength === 0) return splitTrailingAmounts(cell, context);
  return [
    ...sliceCell(cell, 0, dateLength, 'date'),
    ...sliceCell(cell, dateLength, cell.text.length).flatMap((tail) => classifyPhrase(tail, context, maxDateCount - 1)),
  ];
}

/** Joins an amount with a sign, a symbol or a marker such as CR that is set apart from it. */
function attachAffixes(cells: readonly PageCell[], height: number, { parser }: LineContext): PageCell[] {
  const joinedCells: PageCell[] = [];
  for (const cell of cells) {
    const previous = joinedCells.at(-1);
    const affix = previous?.kind === 'amount' ? cell : cell.kind === 'amount' && previous;
    // A dash that is not close to the amount stands for an empty column.
    const maxGap = (affix && affix.text === '-' ? 1.2 : MAX_AFFIX_GAP) * height;
    const isAffix = previous && affix && SIGN_OR_MARKER.test(affix.text) && cell.left - previous.right < maxGap;
    if (isAffix && parser.parseAmount(`${previous.text} ${cell.text}`)) {
      joinedCells[joinedCells.length - 1] = { ...joinCells(previous, cell), kind: 'amount' };
    } else {
      joinedCells.push(cell);
    }
  }
  return joinedCells;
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
  const decimalCount = countWhere(lineEnds, (text) => DECIMAL_AMOUNT.test(text));
  const context: LineContext = {
    parser,
    locale: options.locale,
    parseRelativeDay: createRelativeDayParser(options),
    hasDecimalAmounts: decimalCount > countWhere(lineEnds, parser.parseAmount) / 3,
  };
  return lines.map((line) => ({
    ...line,
    cells: attachAffixes(
      line.cells.flatMap((cell) => classifyPhrase(cell, context)),
      line.height,
      context
    ),
  }));
}
