import { getFractionDigits } from '@/core/money/currency';

import {
  CENT_WORDS,
  CURRENCY_WORDS,
  NUMBER_HOMOPHONES,
  SCALE_WORDS,
  SMALL_NUMBER_WORDS,
  TENS_WORDS,
  WHOLE_UNIT_CURRENCIES,
} from '../vocabulary/speech';

const NUMBER_VALUES = new Map([
  ...SMALL_NUMBER_WORDS.map((word, value) => [word, value] as const),
  ...TENS_WORDS.map((word, index) => [word, 20 + 10 * index] as const),
  ...Object.entries(SCALE_WORDS),
  ['oh', 0],
]);

function matchAny(words: readonly string[]): string {
  return String.raw`\b(?:${words.join('|')})\b`;
}

const DIGIT = matchAny(SMALL_NUMBER_WORDS.slice(0, 10));
const TENS = matchAny(TENS_WORDS);
const SCALE = matchAny(Object.keys(SCALE_WORDS));
const NUMBER = matchAny([...SMALL_NUMBER_WORDS, ...TENS_WORDS, 'hundred', 'thousand']);
const CURRENCY = matchAny(CURRENCY_WORDS);
const CENTS = matchAny(CENT_WORDS);
const HOMOPHONE = matchAny(Object.keys(NUMBER_HOMOPHONES));

const PUNCTUATION_IN_NUMBER = new RegExp(
  [
    // "forty-five", "eight, seventy five", "six, point two", "ten, dollars"
    `(?<=${NUMBER})(?:-|,(?= (?:${TENS}|point|${CURRENCY})))`,
    // "fifty, six dollars"
    `(?<=${TENS}),(?= ${DIGIT},? (?:point|${CURRENCY}))`,
    // "six point, three, five"
    `(?<=point(?:,? ${DIGIT})?),(?= ${DIGIT})`,
    // "two thousand, three hundred", "six dollars, and ten cents"
    `(?<=${SCALE}),(?= (?:and )?${NUMBER})|(?<=${CURRENCY}),(?= and)`,
  ].join('|'),
  'gi'
);
const MISSPELLED_NUMBER = new RegExp(
  [
    // "forty to dollars", "three thousand to hundred"
    `${HOMOPHONE}(?= (?:${CURRENCY}|${CENTS}|hundred|thousand|point|days ago))`,
    // "twenty for ninety nine"
    `(?<=${TENS} )${HOMOPHONE}(?= (?!${DIGIT})${NUMBER})`,
    // "six point to five"
    `(?<=point )${HOMOPHONE}`,
    // "twenty to on lunch"
    `(?<=${TENS} )${HOMOPHONE}(?=[.,]?$| on | for )`,
    // "ticket to seventy five", but not "came to seventy five"
    String.raw`(?<!came |comes |up )\b(?:too?|ate)(?= ${TENS})`,
  ].join('|'),
  'gi'
);
// "pizza four thirty dollars" is "pizza for thirty dollars", because 4.30 is not followed by "dollars".
const MISSPELLED_FOR = new RegExp(
  `(?<!${NUMBER} )\\bfour(?= (?!${SCALE})${NUMBER}(?: ${DIGIT})? (?:dollars|bucks|euros|pounds))`,
  'gi'
);
const NUMBER_PHRASE = new RegExp(
  String.raw`(?:\ba ${SCALE}|${NUMBER})(?: (?:point )?(?:oh )?${NUMBER}| ${SCALE}|(?<=${SCALE}) and ${NUMBER}(?!(?: ${DIGIT})? ${CENTS}))*`,
  'gi'
);
const UNITS_AND_CENTS = new RegExp(String.raw`(\d+)( ${CURRENCY})?(?: and| in)? (\d\d?) ${CENTS}`, 'gi');
const UNITS_AND_IMPLIED_CENTS = new RegExp(
  String.raw`(?<![\d.])(\d+)( ${CURRENCY}) (\d\d)(?![.,]?\d| ${CURRENCY})`,
  'gi'
);
const CENTS_ONLY = new RegExp(String.raw`\b(\d\d?) ${CENTS}`, 'gi');
const AND_A_HALF = new RegExp(`(?<=${NUMBER}) and a half`, 'gi');
const ONE_UNIT = /\ba(?= (?:dollar|euro|buck)\b)/gi;
// Converted first, so that "taxi twenty two days ago" has the numbers 20 and 2.
const DAY_COUNT = new RegExp(`${DIGIT}(?= (?:day|week)s? ago)`, 'gi');
// "12 50" and "12:50", but not the time in "at 12:50" and "12:50 pm"
const DIGIT_PAIR = /(?<![\d.,]|\bat )(\d{1,3})[ :-](\d\d)(?![.,]?\d| ?[ap]\.?m\b| days? | cents?\b)/gi;
const AMBIGUOUS_AMOUNT = new RegExp(
  [
    // "1250" can be "twelve fifty".
    String.raw`(?<![\d.,])\d{3,4}(?<!00)(?![.,]?\d)`,
    // "coffee for fifty" can be "coffee four fifty".
    String.raw`\bfor ${TENS}(?!(?:[ -]${DIGIT})? (?:${CURRENCY}|${SCALE}|${TENS}))`,
  ].join('|'),
  'i'
);

/** Reads consecutive numbers: "twelve fifty" gives 12 and 50, and "twelve hundred fifty" gives 1250. */
function readCardinals(words: readonly string[]): number[] {
  const cardinals: number[] = [];
  // A word continues the current number only if its value is below this bound.
  let bound = 0;
  for (const value of words.flatMap((word) => NUMBER_VALUES.get(word) ?? [])) {
    if (value >= 100) {
      const current = cardinals.pop() ?? 1;
      const multiplicand = current % (value === 100 ? 1000 : value);
      cardinals.push(current - multiplicand + multiplicand * value);
      bound = value;
    } else {
      cardinals.push(value > 0 && value < bound ? (cardinals.pop() ?? 0) + value : value);
      bound = value >= 20 ? 10 : 0;
    }
  }
  return cardinals;
}

/** A scale after the decimals multiplies the whole number: "two point five thousand". */
function convertDecimal(integerDigits: string, fractionPhrase: string): string {
  const words = fractionPhrase.split(' ');
  const scale = SCALE_WORDS[words.at(-1) ?? ''];
  const decimal = `${integerDigits}.${readCardinals(scale ? words.slice(0, -1) : words).join('')}`;
  return scale ? String(Math.round(Number(decimal) * scale)) : decimal;
}

function convertPhrase(phrase: string, usesCents: boolean): string {
  const [integerPhrase = '', fractionPhrase] = phrase.toLowerCase().split(' point ');
  const cardinals = readCardinals(integerPhrase.split(' '));
  const digits = cardinals.join('');
  if (fractionPhrase) return convertDecimal(digits, fractionPhrase);

  const [last = 0, secondLast] = cardinals.toReversed();
  const endsWithTwoDigits = secondLast !== undefined && last < 100 && (last >= 10 || secondLast === 0);
  if (!endsWithTwoDigits) return cardinals.join(', ');
  return usesCents ? `${digits.slice(0, -2)}.${digits.slice(-2)}` : digits;
}

function joinUnitsAndCents(_: string, units: string, currencyWord: string | undefined, cents: string): string {
  return `${units}.${cents.padStart(2, '0')}${currencyWord ?? ''}`;
}

function removeNumberPunctuation(transcript: string): string {
  return transcript.replace(PUNCTUATION_IN_NUMBER, (mark) => (mark === '-' ? ' ' : ''));
}

/** Rewrites the spoken numbers of an English transcript as digits: "twelve fifty on lunch" to "12.50 on lunch". */
export function convertSpokenNumbers(transcript: string, currency: string): string {
  const usesCents =
    /dollar|buck|euro|pound/i.test(transcript) ||
    (getFractionDigits(currency) > 0 && !WHOLE_UNIT_CURRENCIES.includes(currency));
  return removeNumberPunctuation(transcript)
    .replace(MISSPELLED_NUMBER, (word) => NUMBER_HOMOPHONES[word.toLowerCase()] ?? word)
    .replace(MISSPELLED_FOR, 'for')
    .replace(DIGIT_PAIR, usesCents ? '$1.$2' : '$1$2')
    .replace(ONE_UNIT, 'one')
    .replace(AND_A_HALF, ' point five')
    .replace(DAY_COUNT, (word) => convertPhrase(word, false))
    .replace(NUMBER_PHRASE, (phrase) => convertPhrase(phrase, usesCents))
    .replace(UNITS_AND_CENTS, joinUnitsAndCents)
    .replace(UNITS_AND_IMPLIED_CENTS, joinUnitsAndCents)
    .replace(CENTS_ONLY, (match, cents: string) => joinUnitsAndCents(match, '0', undefined, cents));
}

/** True when the transcript's spelling fits two different amounts. */
export function hasAmbiguousAmount(transcript: string): boolean {
  return AMBIGUOUS_AMOUNT.test(removeNumberPunctuation(transcript));
}
