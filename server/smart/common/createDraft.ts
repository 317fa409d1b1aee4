import { DRAFT_WARNINGS, type DraftWarning, type ParsedDraft } from '@/core/api/smart';
import { truncateText } from '@/core/records/fields';

import { EXPENSE_CATEGORY_KEYWORDS, INCOME_CATEGORY_KEYWORDS } from '../vocabulary/categories';
import { MERCHANT_NAMES } from '../vocabulary/merchants';
import { CARD_REPAYMENT_KEYWORDS, TRANSFER_KEYWORDS } from '../vocabulary/transfers';

import { collapseWhitespace, createKeywordClassifier, createKeywordMatcher, listKeywords } from './text';

export interface DraftFields extends Pick<
  ParsedDraft,
  'type' | 'amountMinor' | 'currency' | 'occurredAt' | 'merchant'
> {
  /** The fields that were guessed. Duplicates are removed. */
  warnings?: readonly DraftWarning[];
  /** More text to search for category and transfer keywords, such as a memo or the whole message. */
  context?: string;
}

const MAX_MERCHANT_LENGTH = 80;
const CONFIDENCE_BY_WARNING_COUNT = [0.95, 0.6, 0.45];
const MIN_CONFIDENCE = 0.3;

const categoryClassifiers = {
  expense: createKeywordClassifier(EXPENSE_CATEGORY_KEYWORDS),
  income: createKeywordClassifier(INCOME_CATEGORY_KEYWORDS),
};
const classifyMerchantName = createKeywordClassifier(MERCHANT_NAMES);
const hasTransferKeyword = createKeywordMatcher({
  ...TRANSFER_KEYWORDS,
  repayments: listKeywords(CARD_REPAYMENT_KEYWORDS),
});

/** Removes control characters, masked card numbers, long references and stray punctuation, and limits the length. */
function formatMerchant(text: string): string {
  const printableText = collapseWhitespace(truncateText(text, 4 * MAX_MERCHANT_LENGTH).replace(/\p{Cc}/gu, ' '));
  const name = collapseWhitespace(printableText.replace(/(?<!\w)\d*[x*]{4,}\d{2,}|(?<![^ ])#?\d{9,}(?![^ ])/gi, ' '));
  return truncateText(name || printableText, MAX_MERCHANT_LENGTH).replace(/^[ ,;:*/|.-]+|[ ,;:*/|-]+$/g, '');
}

/** A keyword is more specific than a chain's name, as in "Walmart Pharmacy". */
function suggestCategoryKey(type: ParsedDraft['type'], merchant: string, context: string): ParsedDraft['categoryKey'] {
  const classifyText = categoryClassifiers[type];
  const match =
    classifyText(merchant) ?? (type === 'expense' ? classifyMerchantName(merchant) : null) ?? classifyText(context);
  return match?.label ?? null;
}

/** Builds a draft. `amountMinor` must be from 1 to MAX_AMOUNT_MINOR. */
export function createDraft(fields: DraftFields): ParsedDraft {
  const { type, amountMinor, currency, occurredAt, context = '' } = fields;
  const merchant = formatMerchant(fields.merchant);
  const warnings = DRAFT_WARNINGS.filter((warning) => fields.warnings?.includes(warning));
  return {
    type,
    amountMinor,
    currency,
    occurredAt,
    merchant,
    confidence: CONFIDENCE_BY_WARNING_COUNT[warnings.length] ?? MIN_CONFIDENCE,
    warnings,
    categoryKey: suggestCategoryKey(type, merchant, context),
    isTransfer: hasTransferKeyword(context.includes(merchant) ? context : `${merchant} ${context}`),
  };
}
