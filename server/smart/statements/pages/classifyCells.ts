import { findDates, findTimes } from '../../common/dates';
import { hasMoneyFormat, type CellParser } from '../cells';

import { joinCells, sliceCell, type PageCell, type PageLine } from './pageLine';

export interface LineContext {
  parser: CellParser;
  locale: string;
  parseRelativeDay: (text: string) => string | null;
  /** False for a statement in a currency such as the yen, where a bare integer can be an amount. */
  hasDecimalAmounts: boolean;
}

const MAX_AMOUNT_WORD_COUNT = 4;
const MAX_DATE_LENGTH = 48;
/** "12.05" is a date to the left of this position, and an amount to the right of it. */
const MAX_SHORT_DATE_LEFT = 0.3;
// Gaps are in multiples of the text's height. A dash that is not close to an amount stands for an empty column.
const MAX_AFFIX_GAP = 3;
const MAX_MINUS_GAP = 1.2;
const SIGN_OR_MARKER = /^(?:[+\-$€£¥]|\p{L}{1,2}\.?)$/u;

export function hasTwoDecimals(text: string): boolean {
  return /\d[.,]\d\d(?![\d./-]\d|\d)/.test(text);
}

function isAmountText(text: string, { parser, hasDecimalAmounts }: LineContext): boolean {
  const amount = parser.parseAmount(text);
  if (!amount || /^0\d/.test(amount.numberText) || /\d\.$/.test(text)) return false;
  if (hasDecimalAmounts)
    return hasTwoDecimals(`0${amount.numberText}`) || amount.currency !== null || /^[+-]/.test(text);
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
  const [token] = findDates(text.slice(0, MAX_DATE_LENGTH), { isLenient: true, locale });
  if (!token) return 0;
  const prefix = text.slice(0, token.start);
  if (!/^(?:\p{L}{2,3}\.?, ?|\p{Lu}\p{Ll}{1,2}\.? )?$/u.test(prefix) && !parseRelativeDay(prefix)) return 0;
  const [time] = findTimes(text.slice(token.end));
  return token.end + (time && time.start <= 5 ? time.end : 0);
}

function classifyPhrase(cell: PageCell, context: LineContext, maxDateCount = 2): PageCell[] {
  const relativeDay = context.parseRelativeDay(cell.text);
  if (relativeDay) return [{ ...cell, kind: 'date', text: relativeDay }];
  const isNumber =
    /^\d{6}(?!\d)/.test(cell.text) || (cell.left > MAX_SHORT_DATE_LEFT && /^\d+\.\d\d(?: |$)/.test(cell.text));
  const dateLength = isNumber || maxDateCount === 0 ? 0 : measureLeadingDate(cell.text, context);
  if (dateLength === 0) return splitTrailingAmounts(cell, context);
  return [
    ...sliceCell(cell, 0, dateLength, 'date'),
    ...sliceCell(cell, dateLength, cell.text.length).flatMap((tail) => classifyPhrase(tail, context, maxDateCount - 1)),
  ];
}

function isAffixPair(left: PageCell, right: PageCell, height: number, parser: CellParser): boolean {
  const [amount, affix] = left.kind === 'amount' ? [left, right] : [right, left];
  if (amount.kind !== 'amount' || !SIGN_OR_MARKER.test(affix.text)) return false;
  const maxGap = (affix.text === '-' ? MAX_MINUS_GAP : MAX_AFFIX_GAP) * height;
  return right.left - left.right < maxGap && parser.parseAmount(`${left.text} ${right.text}`) !== null;
}

/** Splits the phrases of `line` into dates, amounts and text. A detached sign, symbol or CR joins its amount. */
export function classifyCells(line: PageLine, context: LineContext): PageLine {
  const cells: PageCell[] = [];
  for (const cell of line.cells.flatMap((phrase) => classifyPhrase(phrase, context))) {
    const previous = cells.at(-1);
    if (previous && isAffixPair(previous, cell, line.height, context.parser)) {
      cells[cells.length - 1] = { ...joinCells(previous, cell), kind: 'amount' };
    } else {
      cells.push(cell);
    }
  }
  return { ...line, cells };
}
