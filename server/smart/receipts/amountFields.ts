import { MAX_AMOUNT_MINOR } from '@/core/money/amount';
import { getFractionDigits } from '@/core/money/currency';

import { findCurrencies, type CurrencyContext } from '../common/currencies';
import { findDates, findTimes } from '../common/dates';
import { findNumbers, toMinorUnits, type NumberToken } from '../common/numbers';

import { classifyLabel, correctSpelling, isTotalRole, type AmountRole } from './classifyLabel';
import { getCellAt, getColumnText, isFromOcr, type ReceiptLine } from './receiptLines';

/** A label with the amount after it, or the last amount of a line without a label. */
export interface AmountField {
  role: AmountRole | null;
  amountMinor: number;
  sign: '+' | '-' | null;
  /** All the amounts after the label. A row of a table has several. */
  rowAmountsMinor: number[];
  lineIndex: number;
  /** The index of the amount in the line's text. */
  textIndex: number;
  confidence: number;
}

interface AmountNotation extends CurrencyContext {
  /** Matches the decimals of an amount. Null if the receipt prints whole amounts. */
  fractionPattern: RegExp | null;
}

const PERCENTAGE = /\d+(?:[.,]\d+)? ?%/g;
const NEGATIVE_PREFIX = /(?<![-:\d])-(?:[^\s\d-]{1,3} ?)?$/;
const NEGATIVE_SUFFIX = /^-(?![-\d])/;
const POSITIVE_PREFIX = /^\+ ?[^\s\d]{0,3} ?$/;
const OPENING_PARENTHESIS = /\([^\s\d]{0,3} ?$/;
const REPAIRED_AMOUNT_CONFIDENCE = 0.5;

/** Replaces dates, times and percentages with spaces, so that indexes into `text` stay valid. */
function maskNonAmounts(text: string): string {
  const dates = findDates(text).filter(({ readings }) => (readings.dayFirst ?? readings.monthFirst)?.year);
  return [...dates, ...findTimes(text)]
    .reduce((masked, { start, end }) => masked.slice(0, start).padEnd(end) + masked.slice(end), text)
    .replace(PERCENTAGE, (percentage) => ' '.repeat(percentage.length));
}

function detectNotation(maskedTexts: string[], context: CurrencyContext): AmountNotation {
  const fractionPattern = new RegExp(`[.,]\\d{${getFractionDigits(context.currency) || 2}}$`);
  const hasFractions = maskedTexts.flatMap(findNumbers).some(({ text }) => fractionPattern.test(text));
  return {
    ...context,
    fractionPattern: hasFractions && getFractionDigits(context.currency) > 0 ? fractionPattern : null,
  };
}

/** Reads `token` as an amount, or returns null if it is a quantity or an identifier. */
function readAmount(
  line: ReceiptLine,
  token: NumberToken,
  role: AmountRole | null,
  notation: AmountNotation
): Pick<AmountField, 'amountMinor' | 'confidence'> | null {
  const { confidence } = getCellAt(line, token.start);
  const amountMinor = toMinorUnits(token.text, notation.currency);
  if (amountMinor === null || amountMinor > MAX_AMOUNT_MINOR) return null;
  if (notation.fractionPattern?.test(token.text)) return { amountMinor, confidence };

  const isLastNumber = !/\d|\p{L}{4}/u.test(line.text.slice(token.end));
  if (!isLastNumber || /^0\d|\d{8}/.test(token.text)) return null;
  if (!notation.fractionPattern) return { amountMinor, confidence };

  // The receipt prints decimals elsewhere, so OCR has probably missed this total's separator.
  if (isTotalRole(role) && isFromOcr({ confidence }) && /^\d{3,5}$/.test(token.text)) {
    return { amountMinor: Number(token.text), confidence: REPAIRED_AMOUNT_CONFIDENCE };
  }
  const hasCurrency = findCurrencies(line.text, notation).some(
    ({ start, end }) => Math.abs(token.start - end) <= 1 || Math.abs(start - token.end) <= 1
  );
  const isAmount = (role !== null && hasCurrency) || (isTotalRole(role) && token.text.length > 2);
  return isAmount ? { amountMinor, confidence } : null;
}

/** Parentheses negate only a total. Around other amounts they mark a remark, such as the tax included. */
function readSign(text: string, token: NumberToken, role: AmountRole | null): AmountField['sign'] {
  const [prefix, suffix] = [text.slice(0, token.start), text.slice(token.end)];
  if (NEGATIVE_PREFIX.test(prefix) || NEGATIVE_SUFFIX.test(suffix)) return '-';
  if (isTotalRole(role) && OPENING_PARENTHESIS.test(prefix) && suffix.startsWith(')')) return '-';
  return POSITIVE_PREFIX.test(prefix) ? '+' : null;
}

function classifyLineLabel(line: ReceiptLine, label: string): AmountRole | null {
  return classifyLabel(line.cells.some(isFromOcr) ? correctSpelling(label) : label);
}

function readLineFields(line: ReceiptLine, lineIndex: number, notation: AmountNotation): AmountField[] {
  const fields: AmountField[] = [];
  let role: AmountRole | null = null;
  let rowAmountsMinor: number[] = [];
  let labelStart = 0;
  for (const token of findNumbers(line.text)) {
    const labelRole = classifyLineLabel(line, line.text.slice(labelStart, token.start));
    labelStart = token.end;
    if (labelRole) {
      role = labelRole;
      rowAmountsMinor = [];
    }

    const amount = readAmount(line, token, role, notation);
    if (!amount) continue;
    if (rowAmountsMinor.length > 0) fields.pop();
    rowAmountsMinor.push(amount.amountMinor);
    // In a "Total" row that ends with a smaller amount, the last column is the tax.
    const isTaxColumn = isTotalRole(role) && amount.amountMinor < Math.max(...rowAmountsMinor);
    fields.push({
      ...amount,
      role: isTaxColumn ? 'tax' : role,
      sign: readSign(line.text, token, role),
      rowAmountsMinor,
      lineIndex,
      textIndex: token.start,
    });
  }
  return fields;
}

/** Returns the role of an amount that is alone on its line, from a label above or below that has no amount itself. */
function findDetachedRole(field: AmountField, lines: ReceiptLine[], fieldsByLine: AmountField[][]): AmountRole | null {
  const line = lines[field.lineIndex];
  if (!line || field.rowAmountsMinor.length > 1) return null;
  const [above, below] = [field.lineIndex - 1, field.lineIndex + 1].map((index) =>
    fieldsByLine[index]?.length === 0 ? lines[index] : undefined
  );

  // Other headings, such as "Total", also stand above the first item of a table.
  if (classifyLabel(getColumnText(above, getCellAt(line, field.textIndex))) === 'finalTotal') return 'finalTotal';
  if (/\p{L}{4}/u.test(line.text)) return null;
  const [aboveRole, belowRole] = [above, below].map((label) =>
    label && label.cells.length <= 2 && !/\d/.test(label.text) ? classifyLineLabel(label, label.text) : null
  );
  return aboveRole ?? belowRole ?? null;
}

/** Returns the amounts of `lines` in reading order. `context.currency` is the receipt's currency. */
export function findAmountFields(lines: ReceiptLine[], context: CurrencyContext): AmountField[] {
  const maskedLines = lines.map((line) => ({ ...line, text: maskNonAmounts(line.text) }));
  const notation = detectNotation(
    maskedLines.map(({ text }) => text),
    context
  );
  const fieldsByLine = maskedLines.map((line, lineIndex) => readLineFields(line, lineIndex, notation));
  return fieldsByLine
    .flat()
    .map((field) => ({ ...field, role: field.role ?? findDetachedRole(field, maskedLines, fieldsByLine) }));
}
