import type { EntryType } from '@/core/records/fields';

import { createKeywordMatcher } from '../../common/text';
import { CARD_CREDIT_WORDS } from '../../vocabulary/statementDirections';
import { CARD_REPAYMENT_KEYWORDS } from '../../vocabulary/transfers';
import { getFraction } from '../collections';
import { suggestType } from '../descriptions';

import type { Transaction } from './transaction';

export interface TypeEvidence {
  /** True when the header or the title is that of a card statement. */
  isCard: boolean;
  /** True when the table has a column that is typical of a bank account, such as a balance or an IBAN. */
  isAccount: boolean;
  balanceSigns: ReadonlyMap<Transaction, number>;
}

export interface ResolvedType {
  type: EntryType;
  isGuess: boolean;
}

type TypeResolver = (transaction: Transaction) => ResolvedType;

const OPPOSITE_TYPES = { expense: 'income', income: 'expense' } as const;
const MAX_VOTE_COUNT = 300;
const MIN_CARD_MARGIN = 2;

const hasCardCreditWord = createKeywordMatcher(CARD_CREDIT_WORDS);
const hasRepaymentWord = createKeywordMatcher(CARD_REPAYMENT_KEYWORDS);

function isNegative({ sign }: Transaction): boolean {
  return sign === '-';
}

function isCardCreditDescription(description: string): boolean {
  const suggestedType = suggestType(description);
  return suggestedType ? suggestedType === 'income' : hasCardCreditWord(description);
}

/** Returns the number of rows whose stated or suggested direction agrees with `getType`, minus those that differ. */
function countAgreement(
  transactions: readonly Transaction[],
  getType: (transaction: Transaction) => EntryType
): number {
  return transactions.slice(0, MAX_VOTE_COUNT).reduce((margin, transaction) => {
    const likelyType = transaction.statedType ?? suggestType(transaction.description);
    if (likelyType === null) return margin;
    return likelyType === getType(transaction) ? margin + 1 : margin - 1;
  }, 0);
}

/** Decides what a minus sign means: an expense on an account, but a payment or a refund on most card statements. */
function inferNegativeType(transactions: readonly Transaction[], { isCard, isAccount }: TypeEvidence): ResolvedType {
  const negatives = transactions.filter(isNegative);
  const positiveRate = 1 - negatives.length / transactions.length;
  const cardMargin = countAgreement(transactions, (transaction) => (isNegative(transaction) ? 'income' : 'expense'));
  const descriptions = negatives.slice(0, MAX_VOTE_COUNT).map(({ description }) => description);
  const creditRate = getFraction(descriptions, isCardCreditDescription);
  const hasRepayments = getFraction(descriptions, hasRepaymentWord) >= 0.3;

  // Each term is one observation for or against a card statement; an account is the default.
  const score =
    Math.max(-4, Math.min(4, cardMargin)) +
    (isCard ? 1.5 : 0) +
    (isCard && creditRate === 1 ? 2 : 0) +
    (isAccount ? -2 : 0) +
    (creditRate >= 0.5 ? 1 : -1) +
    (hasRepayments ? 2 : 0) +
    6 * (positiveRate - 0.5) -
    1.5;
  if (score <= 0) {
    const isContradicted = !isAccount && cardMargin > 0 && descriptions.every((text) => suggestType(text) === 'income');
    return { type: 'expense', isGuess: isContradicted || (score > -1 && positiveRate > 0.5) };
  }
  // A savings account has mostly positive rows too, so their share alone does not prove a card.
  const hasCardEvidence = isCard || hasRepayments || cardMargin >= MIN_CARD_MARGIN;
  return { type: 'income', isGuess: score < 1 || !hasCardEvidence };
}

function createSignResolver(transactions: readonly Transaction[], evidence: TypeEvidence): TypeResolver {
  const { type, isGuess } = inferNegativeType(transactions, evidence);
  return (transaction) => ({ type: isNegative(transaction) ? type : OPPOSITE_TYPES[type], isGuess });
}

/** Returns the direction of rows that have no mark, in a table that marks one direction only ("+12.00", "12.00 CR"). */
function inferUnmarkedType(transactions: readonly Transaction[]): EntryType | null {
  const markedTypes = new Set(
    transactions.map(({ statedType, sign }) => statedType ?? (sign === '+' ? 'income' : null))
  );
  if (markedTypes.has('expense') === markedTypes.has('income')) return null;
  return markedTypes.has('income') ? 'expense' : 'income';
}

function createUnsignedResolver(
  transactions: readonly Transaction[],
  { isCard, isAccount, balanceSigns }: TypeEvidence
): TypeResolver {
  const provenTransactions = [...balanceSigns.keys()];
  const getAccountType = (transaction: Transaction): EntryType =>
    balanceSigns.get(transaction) === 1 ? 'income' : 'expense';
  const riseRate = getFraction(provenTransactions, (transaction) => getAccountType(transaction) === 'income');
  // A card's balance is a debt, which each charge raises.
  const isDebtBalance = riseRate > 0.5 && countAgreement(provenTransactions, getAccountType) < (isCard ? 1 : -2);
  const unmarkedType = inferUnmarkedType(transactions);
  const hasMarks = transactions.some(({ statedType }) => statedType !== null);
  const isAllIncome =
    isAccount && !isCard && !isDebtBalance && !hasMarks && (riseRate === 1 || transactions.length === 1);

  return (transaction) => {
    if (balanceSigns.has(transaction)) {
      const type = getAccountType(transaction);
      return { type: isDebtBalance ? OPPOSITE_TYPES[type] : type, isGuess: false };
    }
    if (transaction.sign === '+') return { type: 'income', isGuess: false };
    const namedType = suggestType(transaction.typeText);
    if (namedType) return { type: namedType, isGuess: false };
    const suggestedType = suggestType(transaction.description);
    if (unmarkedType && !transaction.hasUnknownFlag) {
      return { type: unmarkedType, isGuess: unmarkedType === 'income' && suggestedType !== 'income' };
    }
    const type = suggestedType ?? (isAllIncome ? 'income' : 'expense');
    return { type, isGuess: !isCard || hasMarks || type === 'income' };
  };
}

/** Returns a function that gives each transaction of one table its direction. */
export function createTypeResolver(transactions: readonly Transaction[], evidence: TypeEvidence): TypeResolver {
  const getNegativeRate = (type: EntryType): number =>
    getFraction(
      transactions.filter(({ statedType, hasMarker }) => statedType === type && !hasMarker),
      isNegative
    );
  const areExpensesNegative = getNegativeRate('expense') > 0.5;
  const charges = transactions.filter(({ statedType }) => statedType !== 'income');
  const areChargesNegative = areExpensesNegative || getFraction(charges, isNegative) === 1;
  const isUsuallyNegative = {
    expense: areExpensesNegative,
    income: !areChargesNegative && getNegativeRate('income') > 0.5,
  };
  const resolveUnstated = (transactions.some(isNegative) ? createSignResolver : createUnsignedResolver)(
    transactions,
    evidence
  );

  return (transaction) => {
    const { statedType } = transaction;
    if (statedType === null) return resolveUnstated(transaction);
    // A sign that differs from the rest of its column marks a reversal, such as a refund among the debits.
    const isReversal = !transaction.hasMarker && isNegative(transaction) !== isUsuallyNegative[statedType];
    return { type: isReversal ? OPPOSITE_TYPES[statedType] : statedType, isGuess: isReversal };
  };
}
