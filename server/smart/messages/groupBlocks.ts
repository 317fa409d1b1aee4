import type { ParsedDraft } from '@/core/api/smart';

import { getAmountContext } from './amountContext';
import type { Line } from './classifyLines';
import { findSkipReason } from './findSkipReason';
import { groupLines } from './groupLines';
import { readDirection } from './readDirection';
import { selectAmount } from './selectAmount';
import {
  DIRECTION_KINDS,
  hasKind,
  isBalanceNotice,
  isPriceList,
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
  /** True when the amount is that of a code, a declined payment, a bill or an offer. */
  isUnpaid: boolean;
  /** The direction of the amount, unless it is a guess. */
  type: ParsedDraft['type'] | undefined;
}

export function areNoteLines(lines: readonly Line[]): boolean {
  const kinds = new Set(lines.map(({ kind }) => kind));
  if (!kinds.has('note') || kinds.has('alert') || kinds.has('other')) return false;
  return !kinds.has('total') || isPriceList(lines.flatMap(({ tokens }) => tokens));
}

function classifyBlock(lines: readonly Line[], { tokens }: Passage, money: MoneyToken | undefined): BlockKind {
  const hasTotal = lines.some((line) => line.kind === 'total' && (!money || line.tokens.includes(money)));
  if (hasTotal) return areNoteLines(lines) ? 'notes' : 'order';
  // "You paid $25 to Ana" is read as a note when it is alone, but it can also be a paragraph of an e-mail.
  if (money?.currency && listMoney(tokens).length === 1 && hasKind(tokens, DIRECTION_KINDS)) return 'transaction';
  if (areNoteLines(lines)) return 'notes';
  if (money && (money.sign !== null || hasKind(tokens, [...TRANSACTION_KINDS, 'card', 'amount', 'reference'])))
    return 'transaction';
  if (money?.currency && hasKind(tokens, ['balance'])) return 'transaction';
  return isBalanceNotice(tokens) || hasKind(tokens, NOTICE_KINDS) ? 'notice' : 'fragment';
}

/** Groups lines into blocks, at blank lines and wherever a line evidently starts another message. */
export function groupBlocks(allLines: readonly Line[]): Block[] {
  return groupLines(allLines).map((lines) => {
    const passage = joinPassages(lines);
    const money = selectAmount(passage.tokens)?.money;
    const context = money && getAmountContext(passage.tokens, money);
    const direction = context && readDirection(passage.source, context);
    return {
      ...passage,
      kind: classifyBlock(lines, passage, money),
      lines,
      amountText: money?.numberText,
      isUnpaid: context !== undefined && findSkipReason(context) !== null,
      type: direction?.isGuess ? undefined : direction?.type,
    };
  });
}
