import type { ParsedDraft } from '@/core/api/smart';

import type { AmountContext } from './amountContext';
import { DIRECTION_KINDS, findKind, hasKind, hasLabel, OWN_ACCOUNT_KINDS, TOTAL_KINDS, type Token } from './tokens';

type EntryType = ParsedDraft['type'];

/** The first keyword decides, because a message names the user's side first: "A/c debited; shop credited". */
function readStatedDirection(tokens: readonly Token[]): EntryType | null {
  if (hasKind(tokens, ['refund'])) return 'income';
  const kind = findKind(tokens, DIRECTION_KINDS);
  if (kind === 'debited' || kind === 'sentByUser' || kind === 'purchase') return 'expense';
  if (kind === 'deposit') return findKind(tokens, ['debited', 'credited']) === 'debited' ? 'expense' : 'income';
  const account = findKind(tokens, OWN_ACCOUNT_KINDS);
  if (account) return account === 'toOwnAccount' ? 'income' : 'expense';
  if (kind === 'credited') return 'income';
  return kind === 'sent' ? 'expense' : null;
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

function inferDirection({ before, sentence, after }: AmountContext): { type: EntryType; isGuess: boolean } {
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

/** Decides between expense and income, from the strongest evidence that the message has. */
export function readDirection(context: AmountContext): { type: EntryType; isGuess: boolean } {
  const { money, before, sentence } = context;
  const isRefund = hasKind([...before, ...sentence], ['refund']);
  if (isRefund) return { type: 'income', isGuess: findKind(sentence, DIRECTION_KINDS) === 'debited' };
  if (hasLabel(money, TOTAL_KINDS)) return { type: readStatedDirection(sentence) ?? 'expense', isGuess: false };

  // "Sent" alone leaves the side open: "You've got money! Ana sent $9."
  const statement = findKind(sentence, DIRECTION_KINDS) === 'sent' ? [...before, ...sentence] : sentence;
  const type = readSign(context) ?? readStatedDirection(statement) ?? readStatedDirection(before) ?? readFlag(context);
  return type ? { type, isGuess: false } : inferDirection(context);
}
