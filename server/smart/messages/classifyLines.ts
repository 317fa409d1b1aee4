import { hasRole, isVerb, listNoteWords } from './noteWords';
import { findLoneFee, listCandidates } from './selectAmount';
import { countWords, splitAfter } from './spans';
import {
  countBytes,
  getText,
  hasKind,
  hasLabel,
  isFormattedAsMoney,
  isKind,
  isPriceList,
  listMoney,
  NOTICE_KINDS,
  OWN_ACCOUNT_KINDS,
  TOTAL_KINDS,
  TRANSACTION_KINDS,
  type MoneyToken,
  type Passage,
} from './tokens';

/**
 * - `note`: short items with prices, which can also be the items of an order.
 * - `alert`: a sentence that reports a transaction, a code, a bill or an offer.
 * - `total`: the total or subtotal of an order.
 * - `heading`: a few words, or a typed remark, that have nothing to do with banking.
 * - `other`: a field, a footer or any other text.
 */
export type LineKind = 'note' | 'alert' | 'total' | 'heading' | 'other';

export interface Line extends Passage {
  kind: LineKind;
  startsParagraph: boolean;
  /** The first number that can be the amount of a transaction. */
  amount: MoneyToken | undefined;
}

const MIN_ALERT_BYTES = 20;
const MIN_REFERENCE_LENGTH = 3;
const MAX_HEADING_WORDS = 4;
const MAX_WORDS_PER_PRICE = 14;
const MAX_WORDS_WITHOUT_VERB = 8;
const MAX_WORDS_PER_PLAIN_ITEM = 4;
const MAX_WORDS_PER_LIST_ITEM = 2.5;
// "Payly: Noor ...", "Good news! Your ..."
const NOTIFICATION_TITLE = /^\D{1,30}[:!] \p{Lu}/u;

/** True when a line uses a word such as "debited" or "transaction", as opposed to "paid" or "salary". */
function hasBankWording(line: Passage): boolean {
  const keywords = line.tokens.filter((token) =>
    isKind(token, [...TRANSACTION_KINDS, ...OWN_ACCOUNT_KINDS, 'card', 'amount', 'balance', 'confirmation'])
  );
  if (keywords.length === 0) return false;
  const noteKeywords = listNoteWords(line).filter((word) => hasRole(word, 'expenseVerb', 'incomeVerb', 'incomeNoun'));
  const noteKeywordStartsByEnd = new Map(noteKeywords.map(({ start, end }) => [end, start]));
  return keywords.some(({ start, end }) => start < (noteKeywordStartsByEnd.get(end) ?? Infinity));
}

/** True for a notification whose words are not in the vocabulary. Unlike a note's, its type needs evidence. */
function isUnknownAlert(line: Passage, wordsPerPrice: number): boolean {
  if (wordsPerPrice <= MAX_WORDS_PER_LIST_ITEM) return false;
  const words = listNoteWords(line);
  if (words.some(({ role }) => role === 'addressee')) return true;
  const hasTitle = !isTypedNote(line) && NOTIFICATION_TITLE.test(getText(line));
  return !words.some(isVerb) && (hasTitle || wordsPerPrice > MAX_WORDS_WITHOUT_VERB);
}

function isNote(line: Passage): boolean {
  const { tokens } = line;
  const money = listMoney(tokens);
  const wordsPerPrice = countWords(getText(line)) / money.length;
  if (money.length === 0 || wordsPerPrice > MAX_WORDS_PER_PRICE) return false;
  if (tokens.some(({ kind, start, end }) => kind === 'reference' && end - start >= MIN_REFERENCE_LENGTH)) return false;
  if (money.some((token) => hasLabel(token, ['balance', 'amountDue', 'amount', 'subtotal']))) return false;
  if (money.some((token) => hasLabel(token, TOTAL_KINDS)) && !isPriceList(tokens)) return false;
  if (hasKind(tokens, ['declined', 'verificationCode', 'reminder', 'summary'])) return false;

  const hasCurrency = money.some(({ currency }) => currency !== null);
  const isShort = wordsPerPrice <= (hasCurrency ? MAX_WORDS_PER_LIST_ITEM : MAX_WORDS_PER_PLAIN_ITEM);
  if (hasKind(tokens, ['advertisement']) && !isShort) return false;
  if (!hasCurrency) return (isShort && !hasKind(tokens, ['credited'])) || !hasBankWording(line);
  if (isUnknownAlert(line, wordsPerPrice)) return false;
  const hasFee =
    money.some(({ label }) => label === 'adjustment') &&
    (hasKind(tokens, TRANSACTION_KINDS) || getText(line).includes(':'));
  const isList = isShort && money.filter(isFormattedAsMoney).length > 1 && getText(line).includes(', ');
  return !hasFee && (isList || !hasBankWording(line));
}

/** The fields of an alert and the address in a footer have numbers too, but no day and no lower-case initial. */
export function isTypedNote(note: Passage): boolean {
  return hasKind(note.tokens, ['relativeDay']) || /^(?:[-*•] )?\p{Ll}/u.test(getText(note));
}

function isHeading(line: Passage): boolean {
  const isAboutBanking = hasKind(line.tokens, [
    ...TRANSACTION_KINDS,
    ...NOTICE_KINDS,
    'reference',
    'balance',
    'card',
    'amount',
    'money',
    'greeting',
  ]);
  return !isAboutBanking && (isTypedNote(line) || countWords(getText(line)) <= MAX_HEADING_WORDS);
}

function classifyLine(line: Passage, amount: MoneyToken | undefined): LineKind {
  if (isNote(line)) return 'note';
  const [firstMoney] = listMoney(line.tokens).filter((money) => isFormattedAsMoney(money) || money.label !== null);
  if (firstMoney && hasLabel(firstMoney, [...TOTAL_KINDS, 'subtotal'])) return 'total';
  if (isHeading(line)) return 'heading';
  const reportsTransaction = amount !== undefined && hasKind(line.tokens, [...TRANSACTION_KINDS, 'card', 'reference']);
  const isSentence = countBytes(line) >= MIN_ALERT_BYTES;
  return isSentence && (reportsTransaction || hasKind(line.tokens, NOTICE_KINDS)) ? 'alert' : 'other';
}

/** Returns the lines of `paste` that are not blank. */
export function classifyLines({ source, tokens }: Passage): Line[] {
  const tokensByLine = splitAfter(tokens, ({ kind }) => kind === 'lineEnd');
  const lines: Line[] = [];
  let start = 0;
  let startsParagraph = true;
  for (const [index, text] of source.split('\n').entries()) {
    const line = { source, start, end: start + text.length + 1, tokens: tokensByLine[index] ?? [] };
    const isBlank = !/[\p{L}\d]/u.test(text);
    const amount = listCandidates(line.tokens).find(isFormattedAsMoney) ?? findLoneFee(line.tokens);
    if (!isBlank) lines.push({ ...line, kind: classifyLine(line, amount), startsParagraph, amount });
    startsParagraph = isBlank;
    start = line.end;
  }
  return lines;
}
