import { compileKeywordPatterns, foldText, listKeywords, type Vocabulary } from '../common/text';

import type { Span } from './spans';

export interface KeywordSpan<Label> extends Span {
  label: Label;
}

/** A text folded by `foldText`, with the index in the source text of each character. */
export interface FoldedText {
  text: string;
  sourceIndexes: number[];
}

// Latin runs are separate words, so that `foldText` inserts no space into a word of mixed scripts.
const WORD_OR_LINE_BREAK = /\p{sc=Latin}+|(?:(?!\p{sc=Latin})[\p{L}\p{M}])+|\d+|\n/gu;

/** Keeps line breaks, so that a keyword of several words does not match across lines. */
export function foldWithIndexes(sourceText: string): FoldedText {
  let text = '';
  const sourceIndexes: number[] = [];
  for (const { 0: word, index } of sourceText.matchAll(WORD_OR_LINE_BREAK)) {
    const foldedWord = word === '\n' ? word : foldText(word);
    text += `${foldedWord} `;
    for (let position = 0; position <= foldedWord.length; position += 1) {
      // Folding can change the length ("ß" to "ss"), so the last character maps to the last one.
      const isLast = position >= Math.min(foldedWord.length, word.length) - 1;
      sourceIndexes.push(index + (isLast ? word.length - 1 : position));
    }
  }
  return { text, sourceIndexes };
}

export function listVocabularies<Label extends string>(vocabularies: Record<Label, Vocabulary>): [Label, Vocabulary][] {
  // Object.entries widens the key type to string.
  return Object.entries(vocabularies) as [Label, Vocabulary][];
}

/** Returns a function that finds the leftmost-longest keywords. A keyword listed twice has its last label. */
export function createKeywordFinder<Label>(
  vocabularies: readonly (readonly [Label, Vocabulary])[]
): (foldedText: FoldedText) => KeywordSpan<Label>[] {
  const keywords = vocabularies.flatMap(([label, words]) => listKeywords(words).map((keyword) => ({ label, keyword })));
  const labels = new Map(keywords.map(({ label, keyword }) => [foldText(keyword), label]));
  const patterns = compileKeywordPatterns(keywords.map(({ keyword }) => keyword));

  return ({ text, sourceIndexes }) => {
    const matches = patterns
      .flatMap((pattern) => [...text.matchAll(pattern)])
      .sort((a, b) => a.index - b.index || b[0].length - a[0].length);
    const spans: KeywordSpan<Label>[] = [];
    for (const { 0: keyword, index } of matches) {
      const label = labels.get(keyword);
      const start = sourceIndexes[index] ?? 0;
      const end = (sourceIndexes[index + keyword.length - 1] ?? 0) + 1;
      if (label !== undefined && start >= (spans.at(-1)?.end ?? 0)) spans.push({ label, start, end });
    }
    return spans;
  };
}
