import { foldText } from '../common/text';

import type { Line } from './classifyLines';
import { listCandidates, selectAmount } from './selectAmount';
import {
  countBytes,
  DIRECTION_KINDS,
  getText,
  hasKind,
  isFormattedAsMoney,
  isKind,
  joinPassages,
  listMoney,
  NOTICE_KINDS,
  TRANSACTION_KINDS,
  type MoneyToken,
  type Passage,
} from './tokens';

/** A `fragment` is a greeting, a field or a footer, which is not a message by itself. */
type BlockKind = 'notes' | 'transaction' | 'notice' | 'order' | 'fragment';

/** Consecutive lines that belong to one message. */
export interface Block extends Passage {
  kind: BlockKind;
  lines: Line[];
  /** The amount of a transaction or an order, as written. */
  amountText: string | undefined;
}

const MIN_ONE_LINE_MESSAGE_BYTES = 40;

function hasAmount(line: Line): boolean {
  return listCandidates(line.tokens).some(isFormattedAsMoney);
}

function isOneLineMessage(line: Line): boolean {
  const isLong = countBytes(line) >= MIN_ONE_LINE_MESSAGE_BYTES;
  const isField =
    isKind(line.tokens[0], ['amount']) && listMoney(line.tokens).length === 1 && !hasKind(line.tokens, ['reference']);
  return line.kind === 'alert' && !isField && (isLong || hasKind(line.tokens, ['verificationCode']));
}

/** Messages of one sender start with the same line, apart from its numbers. */
function haveSameTemplate(a: Line, b: Line): boolean {
  const getTemplate = (line: Line): string => foldText(getText(line)).replace(/\d/g, '0');
  return a.end - a.start === b.end - b.start && getTemplate(a) === getTemplate(b);
}

/** True when `line` starts another message although no blank line precedes it. */
function interruptsGroup(line: Line, group: readonly Line[], groupHasAmount: boolean): boolean {
  const [firstLine] = group;
  if (!firstLine) return true;
  // Without an amount or a period, a line such as "Purchase declined" is the title of the next one.
  if (
    group.length === 1 &&
    isOneLineMessage(firstLine) &&
    (groupHasAmount || hasKind(firstLine.tokens, ['sentenceEnd']))
  ) {
    const isNote = line.kind === 'note' && !getText(line).includes(':');
    const isTitle =
      groupHasAmount &&
      line.kind === 'other' &&
      hasKind(line.tokens, TRANSACTION_KINDS) &&
      !hasKind(line.tokens, NOTICE_KINDS);
    if (isOneLineMessage(line) || isNote || isTitle) return true;
  }
  if (line.kind !== 'alert') return groupHasAmount && line.kind === 'other' && haveSameTemplate(line, firstLine);
  const followsNotes = firstLine.kind === 'note' && group.at(-1)?.kind === 'note';
  return followsNotes ? isOneLineMessage(line) || hasAmount(line) : groupHasAmount && hasAmount(line);
}

function groupLines(lines: readonly Line[]): Line[][] {
  const groups: Line[][] = [];
  let groupHasAmount = false;
  for (const line of lines) {
    if (line.startsParagraph || interruptsGroup(line, groups.at(-1) ?? [], groupHasAmount)) {
      groups.push([]);
      groupHasAmount = false;
    }
    groups.at(-1)?.push(line);
    groupHasAmount ||= hasAmount(line);
  }
  return groups;
}

export function areNoteLines(lines: readonly Line[]): boolean {
  return lines.some(({ kind }) => kind === 'note') && lines.every(({ kind }) => kind === 'note' || kind === 'heading');
}

function classifyBlock(lines: readonly Line[], { tokens }: Passage, money: MoneyToken | undefined): BlockKind {
  if (lines.some((line) => line.kind === 'total' && (!money || line.tokens.includes(money)))) return 'order';
  // "You paid $25 to Ana" is read as a note when it is alone, but it can also be a paragraph of an e-mail.
  if (money?.currency && listMoney(tokens).length === 1 && hasKind(tokens, DIRECTION_KINDS)) return 'transaction';
  if (areNoteLines(lines)) return 'notes';
  if (money && (money.sign !== null || hasKind(tokens, [...TRANSACTION_KINDS, 'card', 'amount', 'reference'])))
    return 'transaction';
  const isBalanceNotice = hasKind(tokens, ['balance']) && hasKind(tokens, ['identifier']);
  return isBalanceNotice || hasKind(tokens, NOTICE_KINDS) ? 'notice' : 'fragment';
}

/** Groups lines into blocks, at blank lines and wherever a line evidently starts another message. */
export function groupBlocks(allLines: readonly Line[]): Block[] {
  return groupLines(allLines).map((lines) => {
    const passage = joinPassages(lines);
    const money = selectAmount(passage.tokens)?.money;
    return { ...passage, kind: classifyBlock(lines, passage, money), lines, amountText: money?.numberText };
  });
}
