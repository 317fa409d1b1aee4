/**
 * Keywords by language code, as an array or as one comma-separated string. A keyword matches whole words, regardless
 * of case, accents and punctuation. A `*` at either end also matches inside a compound: `*gebühr`, `pharmac*`.
 * Chinese, Japanese, Korean and Thai keywords match anywhere.
 */
export type Vocabulary = Readonly<Record<string, string | readonly string[]>>;

export interface KeywordMatch<Label extends string> {
  label: Label;
  /** The matched keyword, folded by `foldText`. */
  keyword: string;
  /** True when the keyword is the entire text. */
  isExact: boolean;
}

const NON_ASCII = /[^\t\n\r -~]/;
const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Thai, kana, Han and Hangul do not separate a keyword from its neighbors with spaces.
const UNSPACED_RANGES = '\\u0e01-\\u0e3a\\u0e40-\\u0e4e\\u3041-\\u30fa\\u30fc\\u3400-\\u9fff\\uac00-\\ud7af';
const UNSPACED_CHARACTER = new RegExp(`[${UNSPACED_RANGES}]`);
const WORD = new RegExp(`[${UNSPACED_RANGES}]+|(?:(?![${UNSPACED_RANGES}])[\\p{L}\\p{M}])+|\\d+`, 'gu');
const ASCII_WORD = /[a-z]+|\d+/g;
const BASE_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** Maps full-width forms, non-Latin digits, dashes and special spaces to ASCII. Keeps case and line breaks. */
export function normalizeText(text: string): string {
  if (!NON_ASCII.test(text)) return text;
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u0966-\u096f]/g, (digit) => String(digit.charCodeAt(0) - 0x966))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/٫/g, '.')
    .replace(/٬/g, ',');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function removeAccentsAndCase(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036fßæœøłđıς]/g, (character) => BASE_LETTERS[character] ?? '');
}

/** Returns the words and digit runs of `text` in lower case, without accents, joined by single spaces. */
export function foldText(text: string): string {
  const plainText = NON_ASCII.test(text) ? removeAccentsAndCase(text) : text.toLowerCase();
  const words = NON_ASCII.test(plainText) ? normalizeText(plainText).match(WORD) : plainText.match(ASCII_WORD);
  return words?.join(' ') ?? '';
}

export function listKeywords(vocabulary: Vocabulary): string[] {
  return Object.values(vocabulary)
    .flatMap((keywords) => (typeof keywords === 'string' ? keywords.split(',') : keywords))
    .map((keyword) => keyword.trim())
    .filter((keyword) => foldText(keyword) !== '');
}

/** Keywords with the same boundaries share one alternation, which the regular expression engine factors by prefix. */
export function compileKeywordPatterns(keywords: readonly string[]): RegExp[] {
  const keywordsByTemplate = new Map<string, string[]>();
  for (const keyword of keywords) {
    const isUnspaced = UNSPACED_CHARACTER.test(keyword);
    const startBoundary = isUnspaced || keyword.startsWith('*') ? '' : '(?<![^ ])';
    const endBoundary = isUnspaced || keyword.endsWith('*') ? '' : '(?![^ ])';
    const template = `${startBoundary}(?:%)${endBoundary}`;
    const group = keywordsByTemplate.get(template) ?? [];
    group.push(foldText(keyword));
    keywordsByTemplate.set(template, group);
  }
  return [...keywordsByTemplate].map(
    ([template, group]) => new RegExp(template.replace('%', group.sort((a, b) => b.length - a.length).join('|')), 'g')
  );
}

/** Returns a function that tests whether a text contains a keyword of `vocabulary`. */
export function createKeywordMatcher(vocabulary: Vocabulary): (text: string) => boolean {
  const patterns = compileKeywordPatterns(listKeywords(vocabulary));
  return (text) => {
    const foldedText = foldText(text);
    return patterns.some((pattern) => foldedText.search(pattern) >= 0);
  };
}

/** Returns a function that finds the longest keyword in a text. A keyword listed twice belongs to the first label. */
export function createKeywordClassifier<Label extends string>(
  vocabularies: Readonly<Partial<Record<Label, Vocabulary>>>
): (text: string) => KeywordMatch<Label> | null {
  // Object.entries widens the key type to string.
  const entries = Object.entries(vocabularies) as [Label, Vocabulary][];
  const keywords = entries.flatMap(([label, words]) => listKeywords(words).map((keyword) => ({ label, keyword })));
  const labelsByKeyword = new Map(keywords.toReversed().map(({ label, keyword }) => [foldText(keyword), label]));
  const patterns = compileKeywordPatterns(keywords.map(({ keyword }) => keyword));

  return (text) => {
    const foldedText = foldText(text);
    let keyword = '';
    for (const pattern of patterns) {
      for (const match of foldedText.match(pattern) ?? []) {
        if (match.length > keyword.length) keyword = match;
      }
    }
    const label = labelsByKeyword.get(keyword);
    return label === undefined ? null : { label, keyword, isExact: keyword === foldedText };
  };
}
