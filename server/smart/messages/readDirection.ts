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
const PHONE_NUMBER = /^ \+?\d{10,13}$/;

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
function readFlag(source: string, { money, before, sentence }: AmountContext): EntryType | null {
  const balanceStart = sentence.find(({ kind, start }) => kind === 'balance' && start > money.start)?.start ?? Infinity;
  const [flag] = [...before, ...sentence]
    .filter(({ kind, start }) => (kind === 'debitFlag' || kind === 'creditFlag') && start < balanceStart)
    .sort((a, b) => Math.abs(a.start - money.start) - Math.abs(b.start - money.start));
  if (!flag) return null;
  // In "Credit Harbor: payment of $9", the flag is part of a name.
  const nextToken = sentence.find(({ start }) => start >= flag.end);
  if (nextToken?.kind === 'payment' && sentence[0] === flag && hasLetters(source.slice(flag.end, nextToken.start)))
    return null;
  return flag.kind === 'creditFlag' ? 'income' : 'expense';
}

/** A flag in "Amt: 9.00 CR" outranks the lines above it. Any flag outranks a description, which is free text. */
function readFields(source: string, context: AmountContext): EntryType | null {
  const { before, sentence } = context;
  const isAmountField = sentence.every((token) => isKind(token, ['amount', 'money', 'debitFlag', 'creditFlag']));
  if (isAmountField && hasKind(sentence, ['debitFlag', 'creditFlag'])) return readFlag(source, context);
  const titleTokens = splitSentences(before)
    .filter(([label]) => !isKind(label, ['merchant']))
    .flat();
  return readStatedDirection(titleTokens) ?? readFlag(source, context) ?? readStatedDirection(before);
}

function inferDirection({ money, before, sentence, after }: AmountContext): Direction {
  const tokens = [...before, ...sentence, ...after];
  if (hasKind(sentence, ['payment']) && hasKind(sentence, ['merchant'])) return { type: 'expense', isGuess: false };
  const amountIndex = sentence.indexOf(money);
  const namesMerchant = isKind(sentence[amountIndex + 1], ['merchant']);
  const laterType = readStatedDirection(after);
  if (namesMerchant) return { type: 'expense', isGuess: laterType === 'income' };
  // A verb in a later sentence can be about something else, unless it agrees with a payment or a card.
  if (laterType) return { type: laterType, isGuess: laterType === 'income' || !hasKind(tokens, ['payment', 'card']) };
  if (hasKind(tokens, ['card']) && !hasKind(tokens, ['transfer'])) {
    // Sentences about a card without its number, a payment or a merchant can be an offer.
    const isProse = hasKind(before, ['sentenceEnd']) && !hasKind(tokens, ['payment', 'merchant']);
    return { type: 'expense', isGuess: isProse && !hasKind([...before, ...sentence], ['reference']) };
  }

  const partyTokens = tokens.slice(tokens.findIndex(({ kind }) => kind === 'money'));
  if (findKind(partyTokens, ['sender', 'recipient', 'merchant']) === 'sender' && !hasKind(sentence, ['recipient'])) {
    return { type: 'income', isGuess: true };
  }
  // Well after the amount, "payment" and "transfer" can be part of a description, and "at" can introduce a time.
  const title = [...before, ...sentence.slice(0, amountIndex + 2)];
  const isPayment =
    hasKind(title, ['payment']) || (hasKind(title, ['transfer']) && hasKind(sentence, ['recipient', 'confirmation']));
  return { type: 'expense', isGuess: !isPayment || hasKind(after, ['creditFlag']) };
}

/** True for "to Noor Aziz" and "to 0700123456", but not for "to your account" or "to Harbor Bank A/c 7031". */
function namesRecipient(source: string, sentence: readonly Token[]): boolean {
  const markerIndex = sentence.findIndex(({ kind }) => kind === 'recipient');
  const [marker, nextToken] = [sentence[markerIndex], sentence[markerIndex + 1]];
  // Later in the sentence, the word gives a purpose: "credited $25 towards interest".
  if (!marker || markerIndex > sentence.findIndex(({ kind }) => kind === 'credited') + 1) return false;
  if (PHONE_NUMBER.test(source.slice(marker.end, nextToken?.end))) return true;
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

function readStrongestEvidence(source: string, context: AmountContext): Direction {
  const { money, before, sentence } = context;
  const isRefund = hasKind([...before, ...sentence], ['refund']);
  if (isRefund) return { type: 'income', isGuess: findKind(sentence, DIRECTION_KINDS) === 'debited' };
  if (hasLabel(money, TOTAL_KINDS)) return { type: readStatedDirection(sentence) ?? 'expense', isGuess: false };
  const creditToPayee = readCreditToPayee(source, context);
  if (creditToPayee) return creditToPayee;

  // "Sent" alone leaves the side open: "You've got money! Ana sent $9."
  const statement = findKind(sentence, DIRECTION_KINDS) === 'sent' ? [...before, ...sentence] : sentence;
  const type = readSign(context) ?? readStatedDirection(statement) ?? readFields(source, context);
  return type ? { type, isGuess: false } : inferDirection(context);
}

/** True when the message also has a sign of the opposite of `type`. */
function isContradicted(type: EntryType, { money, before, sentence, after }: AmountContext): boolean {
  if (money.sign !== null || hasLabel(money, TOTAL_KINDS)) return false;
  if (type === 'income') {
    // "Payment of $9.00 received" is as often a biller's receipt.
    const namesSide = hasKind([...before, ...sentence], ['sender', 'toOwnAccount', 'deposit', 'refund', 'card']);
    const namesPurpose = findKind(sentence, ['purpose', 'credited', 'reference']) === 'purpose';
    return !namesSide && (namesPurpose || hasKind(sentence, ['payment'])) && !hasKind(after, ['balance', 'sender']);
  }
  if (hasKind(sentence, ['debited', 'sentByUser', 'fromOwnAccount'])) return false;
  return (
    hasKind(sentence, ['deposit', 'toOwnAccount']) || (hasKind(sentence, ['sent']) && hasKind(sentence, ['creditFlag']))
  );
}

/** Decides between expense and income, from the strongest evidence that the message has. */
export function readDirection(source: string, context: AmountContext): Direction {
  const { type, isGuess } = readStrongestEvidence(source, context);
  return { type, isGuess: isGuess || isContradicted(type, context) };
}
