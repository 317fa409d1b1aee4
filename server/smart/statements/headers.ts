import { createKeywordClassifier, createKeywordMatcher } from '../common/text';
import {
  AMOUNT_HEADERS,
  AUXILIARY_NUMBER_HEADERS,
  BALANCE_HEADERS,
  BILLED_HEADERS,
  CREDIT_HEADER_SUFFIX,
  CREDIT_HEADERS,
  DEBIT_HEADERS,
  FEE_HEADERS,
  FOREIGN_HEADERS,
  IDENTIFIER_HEADER_SUFFIX,
  IDENTIFIER_HEADERS,
  PAYMENT_HEADERS,
} from '../vocabulary/statementAmountHeaders';
import {
  CURRENCY_LABELS,
  DATE_HEADERS,
  GENERIC_DESCRIPTION_HEADERS,
  TEXT_HEADERS,
  TRANSACTION_DATE_HEADERS,
  VALUE_DATE_HEADERS,
  type TextColumnRole,
} from '../vocabulary/statementHeaders';

export type NumberColumnRole = 'amount' | 'debit' | 'credit' | 'balance' | 'fee' | 'auxiliary' | 'identifier';

/** What a header means for each kind of content. "Valuta" is a date in German and a currency in Swedish. */
export interface HeaderMeaning {
  isDate: boolean;
  isCurrency: boolean;
  /** Higher for the column that is the better source of a row's date. */
  datePriority: number;
  numberRole: NumberColumnRole | null;
  /** 1 for the amount billed to the account, -1 for an amount in the merchant's currency, otherwise 0. */
  amountPriority: number;
  textRole: TextColumnRole | null;
}

const MAX_HEADER_LENGTH = 64;

const hasAmountWord = createKeywordMatcher(AMOUNT_HEADERS);
const hasAuxiliaryWord = createKeywordMatcher(AUXILIARY_NUMBER_HEADERS);
const hasBalanceWord = createKeywordMatcher(BALANCE_HEADERS);
const hasBilledWord = createKeywordMatcher(BILLED_HEADERS);
const hasCreditWord = createKeywordMatcher(CREDIT_HEADERS);
const hasDateWord = createKeywordMatcher(DATE_HEADERS);
const hasDebitWord = createKeywordMatcher(DEBIT_HEADERS);
const hasFeeWord = createKeywordMatcher(FEE_HEADERS);
const hasForeignWord = createKeywordMatcher(FOREIGN_HEADERS);
const hasGenericDescriptionWord = createKeywordMatcher(GENERIC_DESCRIPTION_HEADERS);
const hasIdentifierWord = createKeywordMatcher(IDENTIFIER_HEADERS);
const hasPaymentWord = createKeywordMatcher(PAYMENT_HEADERS);
const hasTransactionDateWord = createKeywordMatcher(TRANSACTION_DATE_HEADERS);
const hasValueDateWord = createKeywordMatcher(VALUE_DATE_HEADERS);
const findTextRole = createKeywordClassifier(TEXT_HEADERS);

export const hasCurrencyLabel = createKeywordMatcher(CURRENCY_LABELS);

function findNumberRole(label: string): NumberColumnRole | null {
  if (IDENTIFIER_HEADER_SUFFIX.test(label)) return 'identifier';
  if (hasBalanceWord(label)) return 'balance';
  if (hasAuxiliaryWord(label) && !(hasBilledWord(label) && hasAmountWord(label))) return 'auxiliary';
  const isDebit = hasDebitWord(label);
  const isCredit = hasCreditWord(label) || CREDIT_HEADER_SUFFIX.test(label);
  if (isDebit !== isCredit) return isDebit ? 'debit' : 'credit';
  if (hasFeeWord(label) && !hasBilledWord(label)) return 'fee';
  if (isDebit || hasAmountWord(label)) return 'amount';
  if (hasIdentifierWord(label)) return 'identifier';
  return hasPaymentWord(label) ? 'debit' : null;
}

export function interpretHeader(header: string): HeaderMeaning {
  // Splitting camel case also restores most of the spaces that OCR drops.
  const label = header.length > MAX_HEADER_LENGTH ? '' : header.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
  const numberRole = findNumberRole(label);
  const isGenericDescription = numberRole === null && hasGenericDescriptionWord(label);
  return {
    isDate: hasDateWord(label),
    isCurrency: hasCurrencyLabel(label),
    datePriority: Number(hasTransactionDateWord(label)) - Number(hasValueDateWord(label)),
    numberRole,
    amountPriority: Number(hasBilledWord(label)) - Number(hasForeignWord(label)),
    textRole: findTextRole(label)?.label ?? (isGenericDescription ? 'description' : null),
  };
}

export function isAmountHeader({ isDate, numberRole }: HeaderMeaning): boolean {
  return !isDate && (numberRole === 'amount' || numberRole === 'debit' || numberRole === 'credit');
}

export function isDescriptionHeader({ isDate, textRole }: HeaderMeaning): boolean {
  return !isDate && textRole !== null && textRole !== 'other' && textRole !== 'status';
}
