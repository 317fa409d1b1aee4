import { NOTE_KEYWORDS } from '../vocabulary/notes';

import { createKeywordFinder, foldWithIndexes, listVocabularies } from './keywordFinder';
import { findSpans, removeOverlaps, type Span } from './spans';
import { getText, isKind, type Passage, type Token } from './tokens';

export type WordRole =
  keyof typeof NOTE_KEYWORDS | 'number' | 'dateOrTime' | 'comma' | 'sentenceEnd' | 'lineEnd' | 'text';

/** One element of a note. Unlike tokens, words cover the whole text. */
export interface NoteWord extends Span {
  role: WordRole;
  token?: Token;
}

const COMMA = /[,、&]| \+ /g;
const TEXT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]|[\p{sc=Latin}\p{M}]+|[\p{L}\p{M}\p{So}\d]/gu;

const findNoteKeywords = createKeywordFinder(listVocabularies(NOTE_KEYWORDS));

function getTokenRole(token: Token): WordRole | null {
  if (token.kind === 'money') return 'number';
  if (token.kind === 'sentenceEnd' || token.kind === 'lineEnd') return token.kind;
  return isKind(token, ['date', 'relativeDay', 'time']) ? 'dateOrTime' : null;
}

export function hasRole(word: NoteWord | undefined, ...roles: WordRole[]): boolean {
  return word !== undefined && roles.includes(word.role);
}

export function isVerb(word: NoteWord): boolean {
  return hasRole(word, 'expenseVerb', 'incomeVerb', 'receivingVerb');
}

export function isDescriptive(word: NoteWord | undefined): boolean {
  return hasRole(word, 'text', 'expenseNoun', 'incomeNoun', 'objectPronoun', 'companionPreposition', 'unit', 'perUnit');
}

export function listNoteWords(note: Passage): NoteWord[] {
  const text = getText(note);
  const moveBy = (word: NoteWord, offset: number): NoteWord => ({
    ...word,
    start: word.start + offset,
    end: word.end + offset,
  });
  const words: NoteWord[] = [
    ...note.tokens.flatMap((token) => {
      const role = getTokenRole(token);
      return role ? moveBy({ role, token, start: token.start, end: token.end }, -note.start) : [];
    }),
    ...findNoteKeywords(foldWithIndexes(text)).map(({ label, start, end }) => ({ role: label, start, end })),
    ...findSpans(text, COMMA).map((span): NoteWord => ({ ...span, role: 'comma' })),
    ...findSpans(text, TEXT).map((span): NoteWord => ({ ...span, role: 'text' })),
  ];
  return removeOverlaps(words, text.length).map((word) => moveBy(word, note.start));
}
