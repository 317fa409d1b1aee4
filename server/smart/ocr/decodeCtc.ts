export interface RecognizedLine {
  text: string;
  /** The mean probability of the characters, from 0 to 1. */
  confidence: number;
  /** The probability of the least certain digit, or 1 without digits. */
  digitConfidence: number;
  /** True when the line is a number after a character that the model's alphabet lacks, such as €, £ or ₹. */
  hasUnreadSymbol: boolean;
}

const BLANK_INDEX = 0;

/** The model outputs blanks for a character that it lacks. Without one, the first digit comes before these steps. */
const MIN_STEP_AFTER_SYMBOL = { unsigned: 3, signed: 5 };

/** By the kind of character after the space. */
const MIN_SPACE_PROBABILITIES = { letter: 0.02, narrowLetter: 0.25, other: 0.12 };

/**
 * The model was trained mostly on Chinese, so between two words the blank usually outscores the space. The
 * probability of the space is still far higher there than inside a word.
 */
function isWordBoundary(spaceProbability: number, nextCharacter: string): boolean {
  // In a monospaced font, the margin of a narrow letter resembles a space.
  if (/[il]/.test(nextCharacter)) return spaceProbability >= MIN_SPACE_PROBABILITIES.narrowLetter;
  return spaceProbability >= MIN_SPACE_PROBABILITIES[/[a-z]/i.test(nextCharacter) ? 'letter' : 'other'];
}

function findMaxIndex(values: Float32Array): number {
  let maxIndex = 0;
  let maxValue = 0;
  // Probabilities sum to 1, so a value above 0.5 is the maximum.
  for (let index = 0; index < values.length && maxValue <= 0.5; index += 1) {
    const value = values[index] ?? 0;
    if (value > maxValue) {
      maxIndex = index;
      maxValue = value;
    }
  }
  return maxIndex;
}

/** Excludes the blank and the space, which compete with a character for its position but not for its identity. */
function sumCharacterProbabilities(step: Float32Array): number {
  return 1 - (step[BLANK_INDEX] ?? 0) - (step.at(-1) ?? 0);
}

function startsWithUnreadSymbol(text: string, firstDigitStep: number): boolean {
  if (/^[+-] ?\d/.test(text)) return firstDigitStep >= MIN_STEP_AFTER_SYMBOL.signed;
  return /^\d/.test(text) && firstDigitStep >= MIN_STEP_AFTER_SYMBOL.unsigned;
}

/** Greedy CTC decoding of `probabilities`, a row-major matrix with one row per time step and one column per class. */
export function decodeCtc(probabilities: Float32Array, alphabet: string[]): RecognizedLine {
  const spaceIndex = alphabet.length - 1;
  const scores: number[] = [];
  let text = '';
  let previousIndex = BLANK_INDEX;
  let spaceProbability = 0;
  let digitConfidence = 1;
  let firstDigitStep: number | undefined;

  for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
    const step = probabilities.subarray(offset, offset + alphabet.length);
    const index = findMaxIndex(step);
    if (index === BLANK_INDEX || index === spaceIndex) {
      spaceProbability = Math.max(spaceProbability, step[spaceIndex] ?? 0);
    } else if (index !== previousIndex) {
      const character = alphabet[index] ?? '';
      text += isWordBoundary(spaceProbability, character) ? ` ${character}` : character;
      const probability = step[index] ?? 0;
      scores.push(probability);
      if (/\d/.test(character)) {
        firstDigitStep ??= offset / alphabet.length;
        digitConfidence = Math.min(digitConfidence, probability / sumCharacterProbabilities(step));
      }
      spaceProbability = 0;
    }
    previousIndex = index;
  }

  // NFKC maps the model's full-width digits and punctuation to ASCII.
  const normalizedText = text.normalize('NFKC').trim();
  return {
    text: normalizedText,
    confidence: scores.reduce((sum, score) => sum + score, 0) / Math.max(1, scores.length),
    digitConfidence,
    hasUnreadSymbol: startsWithUnreadSymbol(normalizedText, firstDigitStep ?? 0),
  };
}
