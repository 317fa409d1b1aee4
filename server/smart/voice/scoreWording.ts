import { listKeywords } from '../common/text';
import { EXPENSE_CATEGORY_KEYWORDS, INCOME_CATEGORY_KEYWORDS } from '../vocabulary/categories';
import { NOTE_KEYWORDS } from '../vocabulary/notes';
import { RECENT_DAY_KEYWORDS } from '../vocabulary/relativeDays';
import {
  CENT_WORDS,
  COMMON_ENTRY_WORDS,
  CURRENCY_WORDS,
  DIRECTION_WORDS,
  SCALE_WORDS,
  SMALL_NUMBER_WORDS,
  TENS_WORDS,
} from '../vocabulary/speech';

// All scores are added to a natural log probability.
const EXPECTED_WORD_SCORE = 0.5;
const UNEXPECTED_WORD_SCORE = -2;
// Without it, several short words outscore the one that gives the type: "got her from the" for "got a refund of".
const DIRECTION_WORD_SCORE = 1.5;
// The model can write "twelve fifty" as "1250", which loses the difference from "twelve hundred fifty".
const DIGIT_SCORE = -1.5;
// The model tends to repeat a short clip.
const REPETITION_SCORE = -3;

const MALFORMED_NUMBER_SCORE = -3;
const DIGIT = `(?:${SMALL_NUMBER_WORDS.slice(1, 10).join('|')})`;
const MALFORMED_NUMBER = new RegExp(
  [
    // "eighteen nine" for "eighty nine", and "six, two, five" for "sixty five"
    String.raw`(?:teen|\bten|(?<!point,? )\b${DIGIT}),?[ -]${DIGIT}\W(?!day|week)`,
    // "hundred" without a count for "earned"
    '^ hundred',
  ].join('|'),
  'i'
);

// The model confuses "sixteen" with "sixty", and round amounts are the more frequent.
const TEEN_AMOUNT_SCORE = -0.6;
const TEEN_AMOUNT = new RegExp(String.raw`teen (?:${CURRENCY_WORDS.join('|')})\b(?!.* cents)`, 'i');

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
    (words.some((word) => DIRECTION_WORDS.includes(word)) ? DIRECTION_WORD_SCORE : 0) +
    (MALFORMED_NUMBER.test(transcript) ? MALFORMED_NUMBER_SCORE : 0) +
    (TEEN_AMOUNT.test(transcript) ? TEEN_AMOUNT_SCORE : 0) +
    DIGIT_SCORE * transcript.replace(/\D/g, '').length +
    REPETITION_SCORE * (wordPairs.length - new Set(wordPairs).size)
  );
}
