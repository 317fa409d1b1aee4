import type { LocalDay } from '@/core/calendar/day';

import type { CurrencyMatch } from '../common/currencies';
import type { TimeToken } from '../common/dates';
import { DIRECTION_KEYWORDS } from '../vocabulary/messageDirections';
import { FIELD_KEYWORDS, PARTY_KEYWORDS } from '../vocabulary/messageFields';
import { NOTICE_KEYWORDS } from '../vocabulary/messageNotices';

import { splitAfter, type Span } from './spans';

export const MESSAGE_KEYWORDS = { ...PARTY_KEYWORDS, ...NOTICE_KEYWORDS, ...FIELD_KEYWORDS, ...DIRECTION_KEYWORDS };

export type KeywordKind = keyof typeof MESSAGE_KEYWORDS;

/** A number that can be money. The span includes its currency marker and its sign. */
export interface MoneyToken extends Span {
  kind: 'money';
  numberText: string;
  /** 1000 for "2k", otherwise 1. */
  multiplier: number;
  currency: CurrencyMatch | null;
  sign: '+' | '-' | null;
  /** The kind of the keyword that describes the number, such as `balance` in "Bal: 20.00". */
  label: TokenKind | null;
}

export interface DayToken extends Span {
  kind: 'date' | 'relativeDay';
  day: LocalDay;
  isGuess: boolean;
  /** True for a date such as 03/04 that was read with the month first. */
  assumesMonthFirst?: boolean;
}

export type Token =
  | MoneyToken
  | DayToken
  | (TimeToken & { kind: 'time' })
  // A reference is a link, or a card, account, phone or transaction number.
  | (Span & { kind: KeywordKind | 'reference' | 'sentenceEnd' | 'lineEnd' });

export type TokenKind =
  KeywordKind | 'money' | 'date' | 'time' | 'relativeDay' | 'reference' | 'sentenceEnd' | 'lineEnd';

/** A line, a message or a part of one. `source` is the whole pasted text, to which all spans refer. */
export interface Passage extends Span {
  source: string;
  tokens: Token[];
}

export const BOUNDARY_KINDS: readonly TokenKind[] = ['sentenceEnd', 'lineEnd'];
export const OWN_ACCOUNT_KINDS: readonly TokenKind[] = ['toOwnAccount', 'fromOwnAccount'];
export const TOTAL_KINDS: readonly TokenKind[] = ['total', 'grandTotal'];
/** Keywords which state that a transaction has taken place. */
export const COMPLETION_KINDS: readonly TokenKind[] = ['debited', 'credited', 'sent', 'sentByUser', 'confirmation'];
/** Keywords which state the direction of a transaction. */
export const DIRECTION_KINDS: readonly TokenKind[] = [
  'debited',
  'credited',
  'sent',
  'sentByUser',
  'purchase',
  'deposit',
  'refund',
];
/** Keywords which show that a text is about a transaction. */
export const TRANSACTION_KINDS: readonly TokenKind[] = [
  ...DIRECTION_KINDS,
  'debitFlag',
  'creditFlag',
  'payment',
  'transfer',
];
/** Labels of money that is not the amount of the transaction. */
export const SECONDARY_KINDS: readonly TokenKind[] = ['balance', 'amountDue', 'subtotal', 'adjustment'];
const RECEIPT_KINDS: readonly TokenKind[] = [...SECONDARY_KINDS, 'grandTotal', 'greeting', 'reference', 'card'];
export const NOTICE_KINDS = ['declined', 'verificationCode', 'reminder', 'advertisement', 'summary'] as const;

export function isKind(token: Token | undefined, kinds: readonly TokenKind[]): boolean {
  return token !== undefined && kinds.includes(token.kind);
}

export function findKind(tokens: readonly Token[], kinds: readonly TokenKind[]): TokenKind | undefined {
  return tokens.find((token) => isKind(token, kinds))?.kind;
}

export function hasKind(tokens: readonly Token[], kinds: readonly TokenKind[]): boolean {
  return findKind(tokens, kinds) !== undefined;
}

export function hasLabel({ label }: MoneyToken, kinds: readonly TokenKind[]): boolean {
  return label !== null && kinds.includes(label);
}

export function splitSentences(tokens: readonly Token[]): Token[][] {
  return splitAfter(tokens, (token) => isKind(token, BOUNDARY_KINDS));
}

export function isBalanceNotice(tokens: readonly Token[]): boolean {
  return hasKind(tokens, ['balance']) && hasKind(tokens, ['identifier']);
}

/** True for at least two prices and their total, without the tax, card or order number that a receipt has. */
export function isPriceList(tokens: readonly Token[]): boolean {
  const money = listMoney(tokens);
  const priceCount = money.filter(({ label }) => label !== 'total').length;
  return priceCount >= 2 && priceCount < money.length && !hasKind(tokens, RECEIPT_KINDS);
}

export function isDayToken(token: Token): token is DayToken {
  return token.kind === 'date' || token.kind === 'relativeDay';
}

export function listMoney(tokens: readonly Token[]): MoneyToken[] {
  return tokens.filter((token) => token.kind === 'money');
}

/** True when a currency, a sign or a separator sets the number apart from a count or a code. */
export function isFormattedAsMoney({ currency, sign, numberText }: MoneyToken): boolean {
  return currency !== null || sign !== null || /[.,]/.test(numberText);
}

export function getText({ source, start, end }: Passage): string {
  return source.slice(start, end);
}

/** Measures a passage in UTF-8, in which a sentence has a similar length in English and in Chinese. */
export function countBytes(passage: Passage): number {
  return Buffer.byteLength(getText(passage));
}

/** Joins consecutive passages, of which there is at least one. */
export function joinPassages(passages: readonly Passage[]): Passage {
  const { source = '', start = 0 } = passages[0] ?? {};
  return { source, start, end: passages.at(-1)?.end ?? start, tokens: passages.flatMap(({ tokens }) => tokens) };
}
