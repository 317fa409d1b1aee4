import type { ParsedDraft } from '@/core/api/smart';

import type { AmountContext } from './amountContext';
import { hasLetters } from './spans';
import {
  DIRECTION_KINDS,
  findKind,
  hasKind,
  hasLabel,
  isKind,
  listMoney,
  OWN_ACCOUNT_KINDS,
  splitSentences,
  TOTAL_KINDS,
  type Token,
  type TokenKind,
} from './tokens';

type EntryType = ParsedDraft['type'];

interface Direction {
  type: EntryType;
  isGuess: boolean;
}

const ACCOUNT_KINDS: readonly TokenKind[] = ['identifier', 'accountName', 'card', 'reference', 'balance'];

/** The first keyword decides, because a message names the user's side first: "A/c debited; shop credited". */
function readStatedDirection(tokens: readonly Token[]): EntryType | null {
  if (hasKind(tokens, ['refund'])) return 'income';
  const kind = findKind(tokens, DIRECTION_KINDS);
  if (kind === 'debited' || kind === 'sentByUser' || kind === 'purchase') return 'expense';
  if (kind === 'deposit') return findKind(tokens, ['debited', 'credited']) === 'debited' ? 'expense' : 'income';
  const account = findKind(tokens, OWN_ACCOUNT_KINDS);
  if (account) return account === 'toOwnAccount' ? 'income' : 'expense';
  if (kind === 'credited') return 'income';
  if (kind !== 'sent') return null;
  // "Interest $2.00 paid on your deposit"
  const isEarned = listMoney(tokens)[0]?.label === 'creditFlag' && !hasKind(tokens, ['recipient', 'merchant']);
  return isEarned ? 'income' : 'expense';
}

function readSign({ money }: AmountContext): EntryType | null {
  if (money.sign === null) return null;
  return money.sign === '+' ? 'income' : 'expense';
}

/** Reads "Dr" and "Cr". The one nearest to the amount decides, and one after the balance describes the balance. */
function readFlag({ money, before, sentence }: AmountContext): EntryType | null {
  const balanceStart = sentence.find(({ kind, start }) => kind === 'balance' && start > money.start)?.start ?? Infinity;
  const [flag] = [...before, ...sentence]
    .filter(({ kind, start }) => (kind === 'debitFlag' || kind === 'creditFlag') && start < balanceStart)
    .sort((a, b) => Math.abs(a.start - money.start) - Math.abs(b.start - money.start));
  if (!flag) return null;
  return flag.kind === 'creditFlag' ? 'income' : 'expense';
}

/** A flag in "Amt: 9.00 CR" outranks the lines above it. Any flag outranks a description, which is free text. */
function readFields(context: AmountContext): EntryType | null {
  const { before, sentence } = context;
  const isAmountField = sentence.every((token) => isKind(token, ['amount', 'money', 'debitFlag', 'creditFlag']));
  if (isAmountField && hasKind(sentence, ['debitFlag', 'creditFlag'])) return readFlag(context);
  const titleTokens = splitSentences(before)
    .filter(([label]) => !isKind(label, ['merchant']))
    .flat();
  return readStatedDirection(titleTokens) ?? readFlag(context) ?? readStatedDirection(before);
}

function inferDirection({ before, sentence, after }: AmountContext): Direction {
  const tokens = [...before, ...sentence, ...after];
  if (hasKind(sentence, ['payment']) && hasKind(sentence, ['merchant'])) return { type: 'expense', isGuess: false };
  const laterType = readStatedDirection(after);
  if (laterType) return { type: laterType, isGuess: laterType === 'income' && hasKind(sentence, ['payment', 'card']) };
  if (hasKind(tokens, ['card']) && !hasKind(tokens, ['transfer'])) return { type: 'expense', isGuess: false };

  const partyTokens = tokens.slice(tokens.findIndex(({ kind }) => kind === 'money'));
  if (findKind(partyTokens, ['sender', 'recipient', 'merchant']) === 'sender' && !hasKind(sentence, ['recipient'])) {
    return { type: 'income', isGuess: true };
  }
  const isPayment =
    hasKind(tokens, ['payment', 'merchant']) ||
    (hasKind(tokens, ['transfer']) && hasKind(sentence, ['recipient', 'confirmation']));
  return { type: 'expense', isGuess: !isPayment || hasKind(after, ['creditFlag']) };
}

/** True for "to Noor Aziz", but not for "to your account" or "to Harbor Bank A/c 7031". */
function namesRecipient(source: string, sentence: readonly Token[]): boolean {
  const markerIndex = sentence.findIndex(({ kind }) => kind === 'recipient');
  const [marker, nextToken] = [sentence[markerIndex], sentence[markerIndex + 1]];
  // Later in the sentence, the word gives a purpose: "credited $25 towards interest".
  if (!marker || markerIndex > sentence.findIndex(({ kind }) => kind === 'credited') + 1) return false;
  return !nextToken || (hasLetters(source.slice(marker.end, nextToken.start)) && !isKind(nextToken, ACCOUNT_KINDS));
}

/** A bank confirms an outgoing transfer with "credited to" the payee. Returns null for any other message. */
function readCreditToPayee(source: string, { money, sentence }: AmountContext): Direction | null {
  if (money.sign || findKind(sentence, DIRECTION_KINDS) !== 'credited') return null;
  if (hasKind(sentence, [...OWN_ACCOUNT_KINDS, 'deposit', 'creditFlag', 'card'])) return null;
  if (hasKind(sentence, ['payeeAccount'])) {
    return findKind(sentence, ['sender', 'payeeAccount']) === 'sender' ? null : { type: 'expense', isGuess: false };
  }
  const isOutgoing = hasKind(sentence, ['ownTransfer']) || namesRecipient(source, sentence);
  return isOutgoing && !hasKind(sentence, ['sender']) ? { type: 'expense', isGuess: true } : null;
}

/** Decides between expense and income, from the strongest evidence that the message has. */
export function readDirection(source: string, context: AmountContext): Direction {
  const { money, before, sentence } = context;
  const isRefund = hasKind([...before, ...sentence], ['refund']);
  if (isRefund) return { type: 'income', isGuess: findKind(sentence, DIRECTION_KINDS) === 'debited' };
  if (hasLabel(money, TOTAL_KINDS)) return { type: readStatedDirection(sentence) ?? 'expense', isGuess: false };
  const creditToPayee = readCreditToPayee(source, context);
  if (creditToPayee) return creditToPayee;

  // "Sent" alone leaves the side open: "You've got money! Ana sent $9."
  const statement = findKind(sentence, DIRECTION_KINDS) === 'sent' ? [...before, ...sentence] : sentence;
  const type = readSign(context) ?? readStatedDirection(statement) ?? readFields(context);
  return type ? { type, isGuess: false } : inferDirection(context);
}
