import { classifyLines } from './classifyLines';
import { areNoteLines, groupBlocks, type Block } from './groupBlocks';
import { getText, hasKind, joinPassages, TOTAL_KINDS, TRANSACTION_KINDS, type Passage } from './tokens';

export interface Message extends Passage {
  isNote: boolean;
}

/** True when a block has the card number, date or balance that a complete alert has. */
function hasDetails({ tokens }: Block): boolean {
  return hasKind(tokens, ['reference', 'date', 'balance']);
}

function isCompleteMessage(block: Block): boolean {
  if (block.kind === 'order') return hasKind(block.tokens, TOTAL_KINDS);
  if (block.kind === 'notice') return hasKind(block.tokens, ['verificationCode']);
  return block.kind === 'transaction' && hasDetails(block) && hasKind(block.tokens, TRANSACTION_KINDS);
}

/** Returns the index of the block with which the order starts. Notes before its greeting are not its items. */
function findOrderStart(precedingBlocks: readonly Block[], totalBlock: Block): number {
  const firstIndex = precedingBlocks.findLastIndex(isCompleteMessage) + 1;
  const greetingOffset = precedingBlocks
    .slice(firstIndex)
    .findIndex(({ kind, lines }) => kind !== 'order' && lines[0]?.kind !== 'note');
  if (greetingOffset >= 0) return firstIndex + greetingOffset;
  return totalBlock.lines.some(({ kind }) => kind === 'note') ? precedingBlocks.length : firstIndex;
}

/** Joins each total with the greeting and the items above it, which would otherwise be read as notes. */
function joinOrders(blocks: readonly Block[]): Block[] {
  const joinedBlocks: Block[] = [];
  for (const block of blocks) {
    const parts = [
      ...(block.kind === 'order' && isCompleteMessage(block)
        ? joinedBlocks.splice(findOrderStart(joinedBlocks, block))
        : []),
      block,
    ];
    joinedBlocks.push({ ...block, ...joinPassages(parts), lines: parts.flatMap(({ lines }) => lines) });
  }
  return joinedBlocks;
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
      // An e-mail repeats its amount. Two alerts for equal amounts have the same details.
      return block.amountText === mainBlock.amountText && (isEmail || hasDetails(block) !== hasDetails(mainBlock));
    case 'notice':
      return isEmail && !hasKind(block.tokens, ['verificationCode', 'declined']);
    case 'notes':
      // The address in a footer has numbers too, but no day and no lower-case initial.
      return isEmail && !hasKind(block.tokens, ['relativeDay']) && !/^\p{Ll}/u.test(getText(block));
  }
}

function groupMessages(blocks: readonly Block[]): Block[][] {
  const messages: Block[][] = [[]];
  let mainBlock: Block | undefined;
  for (const block of blocks) {
    const message = messages.at(-1) ?? [];
    const isEmail = message.length > 1 || mainBlock?.kind === 'order';
    const followsUnrelatedText =
      block.kind === 'notes' && !mainBlock && !areNoteLines([...message, block].flatMap(({ lines }) => lines));
    if (followsUnrelatedText || (mainBlock && !continuesMessage(block, mainBlock, isEmail))) {
      // A fragment such as "Credit alert" is the title of the message after it.
      const lastBlock = message.at(-1);
      const hasTitle =
        block.kind === 'transaction' &&
        lastBlock?.kind === 'fragment' &&
        hasKind(lastBlock.tokens, TRANSACTION_KINDS) &&
        !hasDetails(lastBlock);
      messages.push(hasTitle ? message.splice(-1) : []);
      mainBlock = undefined;
    }
    messages.at(-1)?.push(block);
    if (block.kind !== 'fragment') mainBlock ??= block;
  }
  return messages.filter((message) => message.length > 0);
}

/** Splits a paste into messages. One message can be a line, a paragraph, or the many paragraphs of an e-mail. */
export function splitMessages(paste: Passage): Message[] {
  return groupMessages(joinOrders(groupBlocks(classifyLines(paste)))).map((blocks) => ({
    ...joinPassages(blocks),
    isNote: areNoteLines(blocks.flatMap(({ lines }) => lines)),
  }));
}
