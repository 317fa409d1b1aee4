import { listKeywords } from '../common/text';
import { EXPENSE_CATEGORY_KEYWORDS, INCOME_CATEGORY_KEYWORDS } from '../vocabulary/categories';
import { NOTE_KEYWORDS } from '../vocabulary/notes';
import { RECENT_DAY_KEYWORDS } from '../vocabulary/relativeDays';
import {
  CENT_WORDS,
  COMMON_ENTRY_WORDS,
  CURRENCY_WORDS,
  SCALE_WORDS,
  SMALL_NUMBER_WORDS,
  TENS_WORDS,
} from '../vocabulary/speech';

// All scores are added to a natural log probability.
const EXPECTED_WORD_SCORE = 0.5;
const UNEXPECTED_WORD_SCORE = -2;
// The model can write "twelve fifty" as "1250", which loses the difference from "twelve hundred fifty".
const DIGIT_SCORE = -1.5;
// The model tends to repeat a short clip.
const REPETITION_SCORE = -3;

const MALFORMED_NUMBER_SCORE = -3;
// "eighteen nine" for "eighty nine", and "hundred" without a count for "earned"
const MALFORMED_NUMBER = new RegExp(`teen[ -](?:${SMALL_NUMBER_WORDS.slice(1, 10).join('|')})\\W|^ hundred`, 'i');

const VOCABULARIES = [
  ...Object.values({ ...NOTE_KEYWORDS, ...EXPENSE_CATEGORY_KEYWORDS, ...INCOME_CATEGORY_KEYWORDS }),
  ...RECENT_DAY_KEYWORDS,
  { en: COMMON_ENTRY_WORDS },
  { en: [...SMALL_NUMBER_WORDS, ...TENS_WORDS, ...Object.keys(SCALE_WORDS), ...CURRENCY_WORDS, ...CENT_WORDS] },
];

function listWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z']+/g) ?? [];
}

const expectedWords = new Set(VOCABULARIES.flatMap(({ en = '' }) => listKeywords({ en }).flatMap(listWords)));
const expectedPrefixes = new Set(
  [...expectedWords].flatMap((word) => Array.from(word, (_, index) => word.slice(0, index + 1)))
);

/** Scores how much a transcript resembles a spoken entry. Its last word can be incomplete unless a space follows it. */
export function scoreWording(transcript: string): number {
  const words = listWords(transcript);
  const incompleteIndex = /[a-z]$/i.test(transcript) ? words.length - 1 : -1;
  const expectedCount = words.filter((word, index) =>
    (index === incompleteIndex ? expectedPrefixes : expectedWords).has(word)
  ).length;
  const wordPairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  return (
    EXPECTED_WORD_SCORE * expectedCount +
    UNEXPECTED_WORD_SCORE * (words.length - expectedCount) +
    (MALFORMED_NUMBER.test(transcript) ? MALFORMED_NUMBER_SCORE : 0) +
    DIGIT_SCORE * transcript.replace(/\D/g, '').length +
    REPETITION_SCORE * (wordPairs.length - new Set(wordPairs).size)
  );
}
