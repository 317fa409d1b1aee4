import type { EntryType } from '@/core/records/fields';

import { createKeywordClassifier, createKeywordMatcher, foldText, listKeywords, type Vocabulary } from '../common/text';
import { EXPENSE_CATEGORY_KEYWORDS, INCOME_CATEGORY_KEYWORDS } from '../vocabulary/categories';
import { DIRECTION_HINTS } from '../vocabulary/statementDirections';
import { BALANCE_PHRASES, BALANCE_WORDS, TOTAL_PHRASES, TOTAL_WORDS } from '../vocabulary/statementRows';
import { CARD_REPAYMENT_KEYWORDS } from '../vocabulary/transfers';

function mergeVocabularies(vocabularies: readonly (Vocabulary | undefined)[]): Vocabulary {
  return { all: vocabularies.flatMap((vocabulary) => listKeywords(vocabulary ?? {})) };
}

/** Spaces are unreliable: OCR drops them, and letter-spaced PDF text has extra ones. */
function extractLetters(text: string): string {
  return foldText(text).replace(/[\d ]/g, '');
}

const BALANCE_DESCRIPTION = new RegExp(
  `^(?:${listKeywords(BALANCE_PHRASES).map(extractLetters).join('|')})|` +
    `^(?:${listKeywords(BALANCE_WORDS).map(extractLetters).join('|')})$`
);

const { salary, investments, refunds } = INCOME_CATEGORY_KEYWORDS;
const findDirectionHint = createKeywordClassifier({
  expense: DIRECTION_HINTS.expense,
  income: mergeVocabularies([DIRECTION_HINTS.income, CARD_REPAYMENT_KEYWORDS, salary, investments, refunds]),
});
const hasExpenseCategoryWord = createKeywordMatcher(mergeVocabularies(Object.values(EXPENSE_CATEGORY_KEYWORDS)));

const hasTotalPhrase = createKeywordMatcher(TOTAL_PHRASES);

export const hasTotalWord = createKeywordMatcher(mergeVocabularies([TOTAL_WORDS, TOTAL_PHRASES]));

/** True for "Total deposits", but not for "Payment to Total Fitness". */
export function isTotalDescription(description: string): boolean {
  return hasTotalWord(description.split(' ', 2).join(' ')) || hasTotalPhrase(description);
}

/** True for "Opening balance" and its equivalents. */
export function isBalanceDescription(description: string): boolean {
  return BALANCE_DESCRIPTION.test(extractLetters(description));
}

/** Returns the direction that the words of `description` suggest. */
export function suggestType(description: string): EntryType | null {
  return findDirectionHint(description)?.label ?? (hasExpenseCategoryWord(description) ? 'expense' : null);
}
