import type { SkipReason } from '@/core/api/smart';

import type { AmountContext } from './amountContext';
import {
  COMPLETION_KINDS,
  DIRECTION_KINDS,
  findKind,
  hasKind,
  hasLabel,
  isKind,
  NOTICE_KINDS,
  TOTAL_KINDS,
  type Token,
  type TokenKind,
} from './tokens';

const MIN_CODE_LENGTH = 4;
const MAX_CODE_LENGTH = 8;
const MAX_SEQUENCE_GAP = 12;

/** Money that comes back after a failed payment is a transaction. */
function isDeclined({ before, sentence, after }: AmountContext): boolean {
  if (hasKind(sentence, ['refund', 'credited'])) return false;
  return (
    hasKind([...before, ...sentence], ['declined']) ||
    (hasKind(after, ['declined']) && !hasKind(sentence, COMPLETION_KINDS))
  );
}

function isCode(token: Token | undefined): boolean {
  if (token?.kind !== 'reference' && !(token?.kind === 'money' && token.currency === null)) return false;
  return token.end - token.start >= MIN_CODE_LENGTH && token.end - token.start <= MAX_CODE_LENGTH;
}

/** Real alerts end with "never share your OTP", so a keyword after the amount counts only next to a code. */
function isVerificationCode({ before, sentence, after }: AmountContext): boolean {
  if (findKind([...sentence, ...before], ['verificationCode', ...COMPLETION_KINDS]) === 'verificationCode') return true;
  const tokens = [...before, ...sentence, ...after].filter(({ kind }) => kind !== 'functionWord');
  return tokens.some(
    ({ kind }, index) => kind === 'verificationCode' && (isCode(tokens[index - 1]) || isCode(tokens[index + 1]))
  );
}

function hasSequence(
  tokens: readonly Token[],
  firstKinds: readonly TokenKind[],
  secondKinds: readonly TokenKind[]
): boolean {
  return tokens.some((token, index) => {
    const next = tokens[index + 1];
    return next && isKind(token, firstKinds) && isKind(next, secondKinds) && next.start - token.end <= MAX_SEQUENCE_GAP;
  });
}

function isReminder({ before, sentence, after }: AmountContext): boolean {
  // "The installment due on 5 May has been debited"
  if (hasSequence(sentence, ['pastTense'], ['debited', 'confirmation'])) return false;
  // "received a request", "successfully scheduled"
  const keywords = sentence.filter((token) => !isKind(token, ['relativeDay', 'functionWord', 'payment']));
  if (hasSequence(keywords, COMPLETION_KINDS, ['reminder'])) return true;
  const kind = findKind([...sentence, ...before], ['reminder', ...COMPLETION_KINDS]);
  if (kind) return kind === 'reminder';
  // "Payment of $40 on card 1234. Pay today."
  const namesPurchase = hasKind([...before, ...sentence], [...DIRECTION_KINDS, 'debitFlag', 'creditFlag', 'merchant']);
  return !namesPurchase && findKind(after, ['reminder', ...COMPLETION_KINDS]) === 'reminder';
}

function isAdvertisement({ money, before, sentence }: AmountContext): boolean {
  const keyword = [...sentence, ...before].find((token) => isKind(token, ['advertisement', ...COMPLETION_KINDS]));
  if (keyword?.kind !== 'advertisement') return false;
  // In "Purchase of $5 at Best Offer", the keyword is part of a name.
  const isInOtherSentence = !sentence.includes(keyword);
  return !sentence.some(
    (token) =>
      isKind(
        token,
        keyword.start > money.start ? [...DIRECTION_KINDS, 'payment', 'transfer', 'merchant'] : DIRECTION_KINDS
      ) &&
      (isInOtherSentence || token.start < keyword.start)
  );
}

/** Returns why a message without an amount gives no draft. */
export function findNoticeReason(tokens: readonly Token[]): SkipReason {
  const reason = NOTICE_KINDS.find((kind) => hasKind(tokens, [kind]));
  if (reason) return reason;
  if (hasKind(tokens, ['amountDue'])) return 'reminder';
  return hasKind(tokens, ['balance']) ? 'summary' : 'missingAmount';
}

/** Returns why a message with an amount gives no draft, or null when it reports a transaction. */
export function findSkipReason(context: AmountContext): SkipReason | null {
  const { money, before, sentence, after } = context;
  if (hasKind([...before, ...sentence], ['summary'])) return 'summary';
  // An order confirmation also advertises, and says what "will be" shipped.
  if (hasLabel(money, TOTAL_KINDS) && !hasKind(sentence, NOTICE_KINDS))
    return hasKind(before, ['declined']) ? 'declined' : null;
  if (isDeclined(context)) return 'declined';
  if (isVerificationCode(context)) return 'verificationCode';
  if (isReminder(context)) return 'reminder';
  if (isAdvertisement(context)) return 'advertisement';

  const namesTransaction =
    money.sign !== null ||
    hasKind([...before, ...sentence], [...DIRECTION_KINDS, 'debitFlag', 'payment', 'transfer', 'reference']);
  return !namesTransaction && hasKind(after, ['reminder', 'advertisement', 'amountDue'])
    ? findNoticeReason(after)
    : null;
}
