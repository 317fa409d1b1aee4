import { foldText } from '../common/text';

import { isTypedNote, type Line } from './classifyLines';
import { countWords } from './spans';
import {
  COMPLETION_KINDS,
  countBytes,
  DIRECTION_KINDS,
  getText,
  hasKind,
  hasLabel,
  isBalanceNotice,
  isKind,
  listMoney,
  NOTICE_KINDS,
  TOTAL_KINDS,
  TRANSACTION_KINDS,
} from './tokens';

const MIN_SENTENCE_BYTES = 40;
const MAX_TITLE_WORDS = 5;
const MAX_ALERT_LINE_COUNT = 16;

function isSentence(line: Line): boolean {
  const isField =
    isKind(line.tokens[0], ['amount']) && listMoney(line.tokens).length === 1 && !hasKind(line.tokens, ['reference']);
  return !isField && countBytes(line) >= MIN_SENTENCE_BYTES;
}

function isOneLineMessage(line: Line): boolean {
  if (line.kind === 'alert') return isSentence(line) || hasKind(line.tokens, ['verificationCode']);
  return line.kind === 'other' && isSentence(line) && isBalanceNotice(line.tokens);
}

function reportsTransaction({ kind, amount, tokens }: Line): boolean {
  if (!amount || kind === 'total') return false;
  return (
    kind === 'alert' || (amount.currency !== null && amount.label !== 'adjustment' && hasKind(tokens, COMPLETION_KINDS))
  );
}

/** True for "Online purchase", but not for a field such as "Desc: POS purchase". */
function isTitle(line: Line): boolean {
  const isCode = hasKind(line.tokens, ['verificationCode']) && hasKind(line.tokens, ['reference', 'money']);
  return (
    (isCode || hasKind(line.tokens, TRANSACTION_KINDS)) &&
    !isKind(line.tokens[0], ['merchant', 'instruction']) &&
    countWords(getText(line)) <= MAX_TITLE_WORDS
  );
}

/** Messages of one sender start with the same line, apart from its numbers. */
function haveSameTemplate(a: Line, b: Line): boolean {
  const getTemplate = (line: Line): string => foldText(getText(line)).replace(/\d/g, '0');
  return a.end - a.start === b.end - b.start && getTemplate(a) === getTemplate(b);
}

function startsAfterNotes(line: Line, lastNote: Line): boolean {
  if (line.kind !== 'alert' && line.kind !== 'other') return false;
  return isTypedNote(lastNote) || isOneLineMessage(line) || reportsTransaction(line);
}

function startsAfterOneLineMessage(line: Line, message: Line): boolean {
  // Without an amount or a period, a line such as "Purchase declined" is the title of the next one.
  if (!message.amount && !hasKind(message.tokens, ['sentenceEnd'])) return false;
  if (line.kind === 'note') return isSentence(line) || isTypedNote(line) || !getText(line).includes(':');
  if (line.kind === 'total') return isTypedNote(line) || (isSentence(line) && !isKind(line.tokens[0], TOTAL_KINDS));
  const namesTransaction =
    hasKind(line.tokens, [...TRANSACTION_KINDS, 'greeting']) && !hasKind(line.tokens, NOTICE_KINDS);
  return line.kind === 'other' ? namesTransaction && hasKind(message.tokens, ['money']) : isOneLineMessage(line);
}

/** A balance ends an alert, so a code, a purchase or a signed amount below it is another message. */
function startsAfterBalance({ kind, amount, tokens }: Line): boolean {
  return kind === 'alert'
    ? hasKind(tokens, ['verificationCode'])
    : amount !== undefined && (amount.sign !== null || hasLabel(amount, DIRECTION_KINDS));
}

/** True when `line` is the first line of another message. */
function startsMessage(line: Line, group: readonly Line[]): boolean {
  const [firstLine] = group;
  const lastLine = group.at(-1);
  if (line.startsParagraph || !firstLine || !lastLine) return true;
  const startsWithNote =
    (firstLine.kind === 'heading' && isTypedNote(firstLine) ? group[1] : firstLine)?.kind === 'note';
  if (startsWithNote && lastLine.kind === 'note') return startsAfterNotes(line, lastLine);
  if (startsWithNote && isOneLineMessage(line)) return true;
  if (group.length === 1 && isOneLineMessage(firstLine) && startsAfterOneLineMessage(line, firstLine)) return true;

  const recentLines = group.slice(-MAX_ALERT_LINE_COUNT);
  if (!recentLines.some(({ amount, tokens }) => amount ?? hasKind(tokens, ['amountDue']))) return false;
  if (reportsTransaction(line)) return true;
  if (startsAfterBalance(line) && recentLines.some(({ tokens }) => hasKind(tokens, ['balance']))) return true;
  // With a currency, a lower-case line can be the rest of a wrapped sentence.
  return line.kind === 'note'
    ? isTypedNote(line) && !listMoney(line.tokens).some(({ currency }) => currency)
    : haveSameTemplate(line, firstLine);
}

/**
 * An alert with one field per line has its amount in the middle. When `line` has the amount of a second alert,
 * returns how many lines at the end of `group` open that alert: those from its title or its date. Otherwise returns 0.
 */
function countOpeningLines(line: Line, group: readonly Line[]): number {
  if (!line.amount || line.startsParagraph) return 0;
  const lines = group.slice(-MAX_ALERT_LINE_COUNT);
  const amountIndex = lines.findIndex(({ amount }) => amount);
  const dateIndex = lines.findIndex(({ tokens }) => hasKind(tokens, ['date']));
  const isComplete = dateIndex >= 0 || lines.some(({ tokens }) => hasKind(tokens, ['balance', 'verificationCode']));
  const firstAmount = lines[amountIndex]?.amount;
  // An order has many prices, and an e-mail repeats its amount.
  if (!firstAmount || !isComplete || lines[amountIndex]?.kind === 'total' || line.kind === 'total') return 0;
  if (firstAmount.numberText === line.amount.numberText) return 0;

  const startIndex = lines.findIndex(
    (other, index) => index > amountIndex && (isTitle(other) || (index > dateIndex && hasKind(other.tokens, ['date'])))
  );
  return startIndex < 0 ? 0 : lines.length - startIndex;
}

/** Groups lines at blank lines, and wherever another message evidently starts. */
export function groupLines(lines: readonly Line[]): Line[][] {
  const groups: Line[][] = [];
  for (const line of lines) {
    const group = groups.at(-1) ?? [];
    const openingLineCount = countOpeningLines(line, group);
    if (openingLineCount > 0) groups.push([...group.splice(-openingLineCount), line]);
    else if (startsMessage(line, group)) groups.push([line]);
    else group.push(line);
  }
  return groups;
}
