import type { ParsedDraft } from '@/core/api/smart';

import { countWords } from './spans';
import {
  getText,
  hasLabel,
  isFormattedAsMoney,
  isKind,
  splitSentences,
  TOTAL_KINDS,
  type MoneyToken,
  type Passage,
  type Token,
  type TokenKind,
} from './tokens';

/** A run of words that can be a name. */
interface Phrase {
  text: string;
  start: number;
  /** The kind of the keyword that introduces the phrase, or `subject` before a verb such as "sent you". */
  marker: TokenKind | 'subject' | undefined;
}

const MARKERS_BY_TYPE: Record<ParsedDraft['type'], Phrase['marker'][]> = {
  expense: ['merchant', 'recipient', 'purpose', 'sender'],
  income: ['sender', 'subject', 'merchant', 'purpose'],
};
const CONNECTING_KINDS: readonly TokenKind[] = [
  'merchant',
  'recipient',
  'sender',
  'purpose',
  'functionWord',
  'auxiliary',
  'failureHint',
];
/** Keywords that are also common in names and descriptions. */
const NAME_KINDS: readonly TokenKind[] = [
  'reference',
  'advertisement',
  'adjustment',
  'threshold',
  'accountName',
  'otherDate',
  'deposit',
  'payment',
  'transfer',
];
const MAX_PHRASE_LENGTH = 120;
const LINK_OR_CODE = /https?:\S+|\w*(?:\d{4}|xx[x\d]|\d[a-z]+\d+[a-z])\w*/gi;
const APP_NAME_PREFIX = /^.*: /;
// Without a marker, such words are the rest of a sentence and not a name.
const LOWER_CASE_WORDS = /^[\p{Ll} ]+$/u;
const SHORT_WORD = /^\p{Lu}\p{Ll}{1,2}$/u;
// After the amount's sentence, a phrase with a lower-case word is advice or an offer.
const PROSE = /(?<![^ ])\p{Ll}{3,}(?![^ ])/u;
const LINK_DOMAIN = /https?:\/\/(?:www\.)?([a-z\d.-]{4,60})/i;

function isPartOfName(source: string, token: Token, phraseStart: number): boolean {
  if (token.kind === 'money') return !isFormattedAsMoney(token) && token.label === null;
  if (isKind(token, NAME_KINDS)) return true;
  // "BANK OF CYPRUS"
  return (
    isKind(token, CONNECTING_KINDS) &&
    token.start > phraseStart + 1 &&
    /^[A-Z]+$/.test(source.slice(token.start, token.end))
  );
}

function cleanName(text: string): string {
  return /[\p{L}\d].*[\p{L}\p{M}\d]/u.exec(text.slice(0, MAX_PHRASE_LENGTH).replace(LINK_OR_CODE, ''))?.[0] ?? '';
}

/** Returns the tokens from "if not you, call" or "balance" to the end of their sentence. */
function listFooterTokens(tokens: readonly Token[]): Token[] {
  return splitSentences(tokens).flatMap((sentence) => {
    const startIndex = sentence.findIndex((token) => isKind(token, ['instruction', 'balance']));
    return startIndex < 0 ? [] : sentence.slice(startIndex + 1);
  });
}

/** True for the verb in "Noor sent you $5", whose subject is the sender. */
function isVerbWithObject(source: string, token: Token): boolean {
  return token.kind === 'credited' && countWords(source.slice(token.start, token.end)) > 1;
}

function listPhrases({ source, start: messageStart, end, tokens }: Passage): Phrase[] {
  const terminatedTokens: Token[] = [...tokens, { kind: 'lineEnd', start: end, end }];
  const footerTokens = new Set(listFooterTokens(terminatedTokens));
  const keywordTexts = new Set(
    tokens
      .filter((token) => isKind(token, ['payment', 'adjustment', 'accountName']))
      .map((token) => source.slice(token.start, token.end))
  );
  const phrases: Phrase[] = [];
  let start = messageStart;
  let marker: TokenKind | undefined;
  for (const token of terminatedTokens) {
    if (isPartOfName(source, token, start)) continue;
    const text = footerTokens.has(token) ? '' : cleanName(source.slice(start, token.start));
    if (isVerbWithObject(source, token))
      phrases.push({ text: text.replace(APP_NAME_PREFIX, ''), start, marker: 'subject' });
    else phrases.push({ text, start, marker: token.kind === 'merchantSuffix' ? 'merchant' : marker });
    start = token.end;
    marker = token.kind;
  }
  return phrases.filter(({ text }) => /\p{L}{2}/u.test(text) && !keywordTexts.has(text));
}

/** An order names its shop in "your receipt from", in its links or in its first line. */
function findShop(message: Passage, phrases: readonly Phrase[]): string {
  const firstPhrase = phrases[0]?.marker === 'greeting' ? undefined : phrases[0];
  const markedPhrase = phrases
    .slice(0, 3)
    .find(({ marker }) => marker === 'sender' || marker === 'merchant' || marker === 'recipient');
  return markedPhrase?.text ?? LINK_DOMAIN.exec(getText(message))?.[1] ?? firstPhrase?.text ?? '';
}

/** Returns the name after "at", "to" or "from", or else the unrecognized words nearest to the amount. */
export function findMerchant(message: Passage, money: MoneyToken, type: ParsedDraft['type']): string {
  const phrases = listPhrases(message);
  if (hasLabel(money, TOTAL_KINDS)) return findShop(message, phrases);

  const balance = message.tokens.find(({ kind, start }) => kind === 'balance' && start > money.end);
  const sentenceEnd = message.tokens.find((token) => token.start >= money.end && isKind(token, ['sentenceEnd']));
  const rankedPhrases = [
    ...phrases.filter(({ start }) => start >= money.end && start < (balance?.start ?? message.end)),
    ...phrases.filter(({ start }) => start < money.start).reverse(),
    ...phrases,
  ].filter(
    ({ text, start, marker }) =>
      start < (sentenceEnd?.start ?? message.end) || marker === 'merchant' || !PROSE.test(text)
  );
  const [markedPhrase] = MARKERS_BY_TYPE[type].flatMap(
    (kind) => rankedPhrases.find(({ marker }) => marker === kind) ?? []
  );
  return (
    (markedPhrase ?? rankedPhrases.find(({ text }) => !LOWER_CASE_WORDS.test(text) && !SHORT_WORD.test(text)))?.text ??
    ''
  );
}
