import { classifyLines, isTypedNote, type Line } from './classifyLines';
import { areNoteLines, groupBlocks, type Block } from './groupBlocks';
import {
  COMPLETION_KINDS,
  getText,
  hasKind,
  joinPassages,
  TOTAL_KINDS,
  TRANSACTION_KINDS,
  type Passage,
} from './tokens';

export interface Message extends Passage {
  lines: Line[];
  isNote: boolean;
}

/** True when a block has the card number, date or balance that a complete alert has. */
function hasDetails({ tokens }: Block): boolean {
  return hasKind(tokens, ['reference', 'date', 'balance']);
}

function isCompleteMessage(block: Block): boolean {
  if (block.kind === 'order' || block.kind === 'notes') return hasKind(block.tokens, TOTAL_KINDS);
  if (block.kind === 'notice') return hasKind(block.tokens, ['verificationCode']);
  return block.kind === 'transaction' && hasDetails(block) && hasKind(block.tokens, TRANSACTION_KINDS);
}

/** Notes, and alerts of another amount, that precede the greeting of an order are not part of it. */
function canStartOrder({ kind, lines, tokens, amountText }: Block, totalBlock: Block): boolean {
  const isOtherAlert =
    kind === 'transaction' &&
    amountText !== totalBlock.amountText &&
    hasKind(tokens, [...COMPLETION_KINDS, 'card', 'transfer']) &&
    !hasKind(tokens, ['greeting']);
  return !isOtherAlert && kind !== 'order' && lines[0]?.kind !== 'note';
}

/** Returns the index of the block with which the order starts. */
function findOrderStart(precedingBlocks: readonly Block[], totalBlock: Block): number {
  const firstIndex = precedingBlocks.findLastIndex(isCompleteMessage) + 1;
  const greetingOffset = precedingBlocks.slice(firstIndex).findIndex((block) => canStartOrder(block, totalBlock));
  if (greetingOffset >= 0) return firstIndex + greetingOffset;
  return totalBlock.lines.some(({ kind }) => kind === 'note') ? precedingBlocks.length : firstIndex;
}

/** A list of prices with a total is an order only below the greeting of an e-mail. */
function endsOrder(block: Block, precedingBlocks: readonly Block[]): boolean {
  if (!hasKind(block.tokens, TOTAL_KINDS)) return false;
  if (block.kind !== 'notes' || isTypedNote(block)) return block.kind === 'order';
  return precedingBlocks
    .slice(precedingBlocks.findLastIndex(isCompleteMessage) + 1)
    .some(({ kind, tokens }) => kind !== 'notes' && hasKind(tokens, ['greeting', 'purchase', 'identifier']));
}

/** Joins each total with the greeting and the items above it, which would otherwise be read as notes. */
function joinOrders(blocks: readonly Block[]): Block[] {
  const joinedBlocks: Block[] = [];
  for (const block of blocks) {
    if (endsOrder(block, joinedBlocks)) {
      const parts = [...joinedBlocks.splice(findOrderStart(joinedBlocks, block)), block];
      joinedBlocks.push({
        ...block,
        ...joinPassages(parts),
        kind: 'order',
        lines: parts.flatMap(({ lines }) => lines),
      });
    } else {
      joinedBlocks.push(block);
    }
  }
  return joinedBlocks;
}

/** Separate alerts are both complete, differ in direction, start with the same word, or are both notes. */
function areSeparateAlerts(a: Block, b: Block): boolean {
  const getFirstWord = (block: Block): string | undefined => /\p{L}+/u.exec(getText(block))?.[0];
  if (a.type && b.type && a.type !== b.type) return true;
  return (
    (hasDetails(a) && hasDetails(b)) || getFirstWord(a) === getFirstWord(b) || areNoteLines([...a.lines, ...b.lines])
  );
}

/** A code, a request or a declined attempt has the same amount as the payment that follows it. */
function areNoticeAndPayment(a: Block, b: Block): boolean {
  return a.isUnpaid !== b.isUnpaid && hasKind((a.isUnpaid ? b : a).tokens, [...COMPLETION_KINDS, 'balance']);
}

/** `mainBlock` is the first block of the message that is not a fragment. */
function continuesMessage(block: Block, mainBlock: Block, isEmail: boolean): boolean {
  if (mainBlock.kind === 'notes') return false;
  // A receipt can state its total first and itemize it below.
  if (mainBlock.kind === 'order' && block.kind === 'order' && !hasKind(block.tokens, TOTAL_KINDS)) return true;
  switch (block.kind) {
    case 'fragment':
      return true;
    case 'transaction':
    case 'order':
      if (areNoticeAndPayment(block, mainBlock)) return false;
      // An e-mail repeats its amount. Two alerts can also have equal amounts.
      return block.amountText === mainBlock.amountText && (isEmail || !areSeparateAlerts(block, mainBlock));
    case 'notice':
      return isEmail && !hasKind(block.tokens, ['verificationCode', 'declined']);
    case 'notes':
      return isEmail && !isTypedNote(block);
  }
}

/** After the greeting of an e-mail, lines with prices are its items and not notes. */
function isEmailItem(block: Block, [firstBlock]: readonly Block[]): boolean {
  const followsGreeting = firstBlock?.kind === 'fragment' && hasKind(firstBlock.tokens, ['greeting']);
  return followsGreeting && block.kind === 'notes' && block.amountText !== undefined;
}

function startsMessage(block: Block, message: readonly Block[], mainBlock: Block | undefined): boolean {
  if (mainBlock) return !continuesMessage(block, mainBlock, message.length > 1 || mainBlock.kind === 'order');
  // Notes keep a heading such as "Yesterday", but no other text before them.
  return (
    block.kind === 'notes' &&
    !isEmailItem(block, message) &&
    !areNoteLines([...message, block].flatMap(({ lines }) => lines))
  );
}

/** True for a paragraph such as "Credit alert", which belongs to the transaction after it. */
function isTitle(block: Block | undefined): boolean {
  return block?.kind === 'fragment' && hasKind(block.tokens, TRANSACTION_KINDS) && !hasDetails(block);
}

function groupMessages(blocks: readonly Block[]): Block[][] {
  let message: Block[] = [];
  let mainBlock: Block | undefined;
  const messages = [message];
  for (const block of blocks) {
    if (startsMessage(block, message, mainBlock)) {
      message = block.kind === 'transaction' && isTitle(message.at(-1)) ? message.splice(-1) : [];
      mainBlock = undefined;
      messages.push(message);
    }
    if (block.kind !== 'fragment' && !isEmailItem(block, message)) mainBlock ??= block;
    message.push(block);
  }
  return messages.filter(({ length }) => length > 0);
}

/** Splits a paste into messages. One message can be a line, a paragraph, or the many paragraphs of an e-mail. */
export function splitMessages(paste: Passage): Message[] {
  return groupMessages(joinOrders(groupBlocks(classifyLines(paste)))).map((blocks) => {
    const lines = blocks.flatMap((block) => block.lines);
    return { ...joinPassages(blocks), lines, isNote: areNoteLines(lines) };
  });
}
