import type { AmountContext } from './amountContext';
import {
  COMPLETION_KINDS,
  DIRECTION_KINDS,
  hasKind,
  hasLabel,
  isKind,
  listMoney,
  NOTICE_KINDS,
  splitSentences,
  TOTAL_KINDS,
  type Token,
} from './tokens';

const MAX_UNKNOWN_WORD_COUNT = 2;
const CODE = /^\d{5,8}$/;
// Names are capitalized, and words of up to three letters are mostly articles and prepositions.
const LOWER_CASE_WORD = /(?<= )\p{Ll}{4,}(?![^ ,])/gu;
const LEADING_LOWER_CASE_WORD = /^ \p{Ll}{4}/u;

/** Omits advice such as "if not you, call", which any alert can end with. */
function omitInstructions(tokens: readonly Token[]): Token[] {
  return splitSentences(tokens).flatMap((sentence) => {
    const startIndex = sentence.findIndex(({ kind }) => kind === 'instruction');
    return startIndex < 0 ? sentence : sentence.slice(0, startIndex);
  });
}

/** True for an unknown verb, as in "the charge was halted", or for several unknown words in the amount's sentence. */
function hasUnknownWording(source: string, { sentence, after }: AmountContext): boolean {
  const gaps = omitInstructions(sentence).map((token, index) => ({
    followsAuxiliary: isKind(token, ['pastTense', 'auxiliary']),
    text: source.slice(token.end, (sentence[index + 1] ?? after[0])?.start),
  }));
  return (
    gaps.some(({ followsAuxiliary, text }) => followsAuxiliary && LEADING_LOWER_CASE_WORD.test(text)) ||
    gaps.flatMap(({ text }) => text.match(LOWER_CASE_WORD) ?? []).length > MAX_UNKNOWN_WORD_COUNT
  );
}

/** True when the message can be a code, a decline, a bill or an offer in a wording that the vocabulary lacks. */
export function isUnconfirmed(source: string, context: AmountContext): boolean {
  const { money, before, sentence, after } = context;
  if (money.sign !== null || hasKind(sentence, ['refund'])) return false;
  // An order has its total on a separate line, and a bill has it in a sentence.
  if (hasLabel(money, TOTAL_KINDS)) return !hasKind(before, ['lineEnd']) && hasKind(after, ['reminder']);

  const statement = omitInstructions([...sentence, ...after.slice(0, 1)]);
  const tokens = omitInstructions([...before, ...sentence, ...after]);
  const hasBalance = listMoney([...sentence, ...after]).some(({ label }) => label === 'balance');
  const hasDetails = hasBalance || hasKind(tokens, ['reference', 'date', 'time']);
  if (hasKind(statement, ['failureHint']) && !(hasBalance && hasKind(statement, ['debited', 'credited']))) return true;
  if (hasKind([...before, ...sentence], ['credited'])) return hasKind(tokens, ['advertisement']) && !hasDetails;
  if (hasBalance || hasKind([...before, ...sentence], COMPLETION_KINDS)) return false;

  const isQuestion = statement.some(({ start }) => source[start] === '?');
  const hasCode = listMoney(tokens).some(
    (token) => token.start < money.start && !token.currency && CODE.test(token.numberText)
  );
  const hasNotice = hasCode || hasKind(tokens, [...NOTICE_KINDS, 'failureHint', 'otherDate']);
  const hasTimestamp = hasKind(tokens, ['date']) && hasKind(tokens, ['time']);
  const isDirectionStated = hasKind([...before, ...sentence], [...DIRECTION_KINDS, 'debitFlag', 'creditFlag']);
  if (isQuestion || (hasNotice && !hasTimestamp)) return true;
  return !(hasTimestamp && isDirectionStated) && hasUnknownWording(source, context);
}
