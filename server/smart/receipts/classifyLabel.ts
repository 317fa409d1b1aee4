import { createKeywordMatcher, foldText, listKeywords } from '../common/text';
import { AMOUNT_LABEL_KEYWORDS } from '../vocabulary/receiptAmounts';

/** What an amount means. `amount` is a generic label that may or may not be the total. */
export type AmountRole = Exclude<keyof typeof AMOUNT_LABEL_KEYWORDS, 'beforeTax' | 'afterAdjustment' | 'count'>;

type KeywordGroup = keyof typeof AMOUNT_LABEL_KEYWORDS;

/** The first rule whose keyword groups all occur in a label gives its role. */
const ROLE_RULES: [KeywordGroup[], AmountRole][] = [
  [['unrelated'], 'unrelated'],
  [['change'], 'change'],
  [['subtotal'], 'subtotal'],
  [['beforeTax'], 'subtotal'],
  [['total', 'rounding'], 'finalTotal'],
  [['finalTotal', 'afterAdjustment'], 'finalTotal'],
  [['total', 'afterAdjustment'], 'total'],
  [['amount', 'afterAdjustment'], 'total'],
  [['tax'], 'tax'],
  [['finalTotal'], 'finalTotal'],
  [['discount'], 'discount'],
  [['rounding'], 'rounding'],
  [['total', 'surcharge'], 'amount'],
  [['surcharge'], 'surcharge'],
  [['tendered'], 'tendered'],
  [['payment'], 'payment'],
  [['total', 'count'], 'amount'],
  [['total'], 'total'],
  [['amount'], 'amount'],
];

/** A shorter word with one letter changed is too often another word. */
const MIN_CORRECTED_LENGTH = 5;

const matchersByGroup = new Map(
  Object.entries(AMOUNT_LABEL_KEYWORDS).map(([group, vocabulary]) => [group, createKeywordMatcher(vocabulary)])
);

/** Returns "?otal", "t?tal", "to?al", "tot?l" and "tota?" for "total". */
function listWildcardPatterns(word: string): string[] {
  if (word.length < MIN_CORRECTED_LENGTH) return [];
  return Array.from(word, (_, index) => `${word.slice(0, index)}?${word.slice(index + 1)}`);
}

const knownWords = new Set(
  Object.values(AMOUNT_LABEL_KEYWORDS)
    .flatMap(listKeywords)
    .flatMap((keyword) => foldText(keyword).split(' '))
);
const knownWordsByPattern = new Map(
  [...knownWords].flatMap((word) => listWildcardPatterns(word).map((pattern) => [pattern, word]))
);

/** Replaces each word of `label` that differs from a keyword in one letter by that keyword. */
export function correctSpelling(label: string): string {
  const correctWord = (word: string): string =>
    listWildcardPatterns(word)
      .map((pattern) => knownWordsByPattern.get(pattern))
      .find((knownWord) => knownWord !== undefined) ?? word;
  return foldText(label).replace(/[a-z]+/g, (word) => (knownWords.has(word) ? word : correctWord(word)));
}

export function classifyLabel(label: string): AmountRole | null {
  const groups = new Set([...matchersByGroup].filter(([, hasKeyword]) => hasKeyword(label)).map(([group]) => group));
  return ROLE_RULES.find(([requiredGroups]) => requiredGroups.every((group) => groups.has(group)))?.[1] ?? null;
}

export function isTotalRole(role: AmountRole | null): boolean {
  return role === 'total' || role === 'finalTotal';
}

export function isPaymentRole(role: AmountRole | null): boolean {
  return role === 'payment' || role === 'tendered';
}
