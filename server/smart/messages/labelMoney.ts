import { countWords, hasLetters } from './spans';
import {
  BOUNDARY_KINDS,
  DIRECTION_KINDS,
  hasKind,
  isFormattedAsMoney,
  isKind,
  OWN_ACCOUNT_KINDS,
  SECONDARY_KINDS,
  splitSentences,
  TOTAL_KINDS,
  TRANSACTION_KINDS,
  type MoneyToken,
  type Token,
  type TokenKind,
} from './tokens';

const FIELD_KINDS: readonly TokenKind[] = [...SECONDARY_KINDS, ...TOTAL_KINDS];
const LABEL_KINDS: readonly TokenKind[] = [...FIELD_KINDS, ...TRANSACTION_KINDS, 'amount'];
const NUMBERED_KINDS: readonly TokenKind[] = [
  ...OWN_ACCOUNT_KINDS,
  'identifier',
  'card',
  'verificationCode',
  'instruction',
];
const MAX_LABEL_DISTANCE = 16;

/** True for the number in "card 1234" and "Ref: 5678". */
function isIdentifierValue(text: string, token: MoneyToken, previous: Token | undefined): boolean {
  if (!previous || !isKind(previous, NUMBERED_KINDS) || isFormattedAsMoney(token)) return false;
  const gap = text.slice(previous.end, token.start);
  // "gift card 100" and "pizza order 25" are purchases.
  const minDigitCount = previous.kind === 'card' ? 4 : 3;
  return !hasLetters(gap) && (gap.includes(':') || token.numberText.length >= minDigitCount);
}

function isAloneOnLine(text: string, tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (previous?.kind !== 'lineEnd' || (next && next.kind !== 'lineEnd')) return false;
  return !hasLetters(text.slice(previous.end, token?.start) + text.slice(token?.end, next?.start));
}

function isScopeBoundary(token: Token): boolean {
  return (
    isKind(token, BOUNDARY_KINDS) || (token.kind === 'money' && (token.label !== null || isFormattedAsMoney(token)))
  );
}

/** Returns the tokens since the previous amount or sentence. A table cell takes those of the line above it. */
function listPrecedingTokens(text: string, tokens: readonly Token[], index: number): Token[] {
  const precedingTokens = tokens.slice(Math.max(0, index - MAX_LABEL_DISTANCE), index);
  if (isAloneOnLine(text, tokens, index)) {
    while (precedingTokens.at(-1)?.kind === 'lineEnd') precedingTokens.pop();
  }
  return precedingTokens.slice(precedingTokens.findLastIndex(isScopeBoundary) + 1);
}

/** Drops the keywords inside the name in "at Total Wine for $20". */
function omitMerchantName(precedingTokens: readonly Token[]): readonly Token[] {
  const markerIndex = precedingTokens.findLastIndex((token) => isKind(token, ['merchant', 'recipient']));
  const isName = markerIndex >= 0 && isKind(precedingTokens.at(-1), ['purpose']);
  return isName
    ? precedingTokens.filter((token, index) => index < markerIndex || !isKind(token, FIELD_KINDS))
    : precedingTokens;
}

function findLeadingLabel(text: string, money: MoneyToken, precedingTokens: readonly Token[]): Token | undefined {
  const previous = precedingTokens.at(-1);
  if (previous?.kind === 'threshold' && !hasLetters(text.slice(previous.end, money.start))) return previous;
  const keywords = omitMerchantName(precedingTokens).filter((token) => isKind(token, LABEL_KINDS));
  // "Total (incl. tax)" is a total.
  if (isKind(keywords[0], TOTAL_KINDS) && keywords.at(-1)?.kind === 'adjustment') return keywords[0];
  // A general word does not replace a specific one: "available amount", "balance after this transaction".
  const keyword = keywords.findLast((token) => isKind(token, [...FIELD_KINDS, ...DIRECTION_KINDS])) ?? keywords.at(-1);
  const isNearby =
    isFormattedAsMoney(money) || countWords(text.slice(keywords.at(-1)?.end ?? money.start, money.start)) <= 1;
  return isNearby ? keyword : undefined;
}

/** Finds the label in "a $20.00 balance", unless it has its own number, as in "$5.00 Balance $20.00". */
function findTrailingLabel(text: string, money: MoneyToken, followingTokens: readonly Token[]): Token | undefined {
  const [keyword] = followingTokens;
  if (!keyword || !isKind(keyword, FIELD_KINDS) || text.slice(money.end, keyword.start) !== ' ') return undefined;
  const nextToken = followingTokens.find((token) => isKind(token, [...BOUNDARY_KINDS, 'money']));
  return nextToken?.kind === 'money' ? undefined : keyword;
}

/** In "limit from $500 to $900", the second number has the label of the first. */
function getRangeLabel(rangeStart: Token | undefined, preposition: Token | undefined): TokenKind | null {
  return rangeStart?.kind === 'money' && rangeStart.label === 'balance' && isKind(preposition, ['recipient'])
    ? 'balance'
    : null;
}

/** "You've spent $45" reports a purchase, but with "today" or "this week" it is a running total. */
function resolveSpendingVerbs(sentence: readonly Token[]): Token[] {
  const isRunningTotal =
    hasKind(sentence, ['period', 'relativeDay']) && !hasKind(sentence, ['merchant', 'card', 'reference']);
  return sentence.map((token) =>
    token.kind === 'spendingVerb' ? { ...token, kind: isRunningTotal ? 'balance' : 'debited' } : token
  );
}

/** Sets the label of each money token from the keywords around it, and turns numbered identifiers into references. */
export function labelMoney(text: string, unlabeledTokens: readonly Token[]): Token[] {
  const tokens = splitSentences(unlabeledTokens).flatMap(resolveSpendingVerbs);
  for (const [index, token] of tokens.entries()) {
    if (token.kind !== 'money') continue;
    if (isIdentifierValue(text, token, tokens[index - 1])) {
      tokens[index] = { kind: 'reference', start: token.start, end: token.end };
      continue;
    }
    const keyword =
      findLeadingLabel(text, token, listPrecedingTokens(text, tokens, index)) ??
      findTrailingLabel(text, token, tokens.slice(index + 1, index + MAX_LABEL_DISTANCE));
    tokens[index] = { ...token, label: keyword?.kind ?? getRangeLabel(tokens[index - 2], tokens[index - 1]) };
  }
  return tokens;
}
