import type { ParseOptions } from '@/core/api/smart';
import { getDay } from '@/core/calendar/dateTime';

import { findTimes } from '../common/dates';
import { normalizeText } from '../common/text';
import { ABBREVIATIONS } from '../vocabulary/messageFields';

import { findCalendarDays } from './findCalendarDays';
import { findMoney } from './findMoney';
import { findRelativeDays } from './findRelativeDays';
import { createKeywordFinder, foldWithIndexes, listVocabularies } from './keywordFinder';
import { labelMoney } from './labelMoney';
import { findSpans, removeOverlaps, type Span } from './spans';
import { MESSAGE_KEYWORDS, type Passage, type Token } from './tokens';

const LINK = /https?:\/\/\S+/g;
const SENTENCE_END = new RegExp(
  String.raw`[!?;|。]|(?<!(?<![\p{L}\d])(?:\p{L}|${ABBREVIATIONS.join('|')})|\.)\.(?![\d.)]|com\b)`,
  'giu'
);
const LIST_NUMBER = /^\d\d?(?=[.)] \p{L})/gmu;
// "8€50", "35块5"
const CURRENCY_AS_DECIMAL_POINT = /(?<=\d)([€块])(\d\d?)(?![.,]?\d)/g;
// "7.00,15-10-2026"
const COMMA_AFTER_DECIMALS = /(?<=\d\.\d\d),(?=\d)/g;
// "2026:07:10", which would otherwise be read as a time.
const DATE_WITH_COLONS = /(?<!\d)(20\d\d):(\d\d):(\d\d)/g;
const MASK_CHARACTER = '~';

const findKeywords = createKeywordFinder(listVocabularies(MESSAGE_KEYWORDS));

function maskSpans(text: string, sortedSpans: readonly Span[]): string {
  let maskedText = '';
  for (const { start, end } of sortedSpans) {
    maskedText += text.slice(maskedText.length, start) + MASK_CHARACTER.repeat(end - start);
  }
  return maskedText + text.slice(maskedText.length);
}

/** Finds the amounts, dates, references, keywords and boundaries of a text. Other words have no token. */
export function tokenizeText(rawText: string, options: ParseOptions): Passage {
  const text = normalizeText(rawText)
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(DATE_WITH_COLONS, '$1-$2-$3')
    .replace(COMMA_AFTER_DECIMALS, ', ')
    .replace(CURRENCY_AS_DECIMAL_POINT, '.$2$1');
  const foldedText = foldWithIndexes(text);
  const nonMoneyTokens = removeOverlaps<Token>(
    [
      ...findSpans(text, LINK).map((span): Token => ({ ...span, kind: 'reference' })),
      ...findRelativeDays(foldedText, getDay(options.now)),
      ...findCalendarDays(text, options),
      ...findSpans(text, LIST_NUMBER).map((span): Token => ({ ...span, kind: 'sentenceEnd' })),
      ...findTimes(text).map((time): Token => ({ ...time, kind: 'time' })),
    ],
    text.length
  );
  const tokens = removeOverlaps<Token>(
    [
      ...nonMoneyTokens,
      ...findMoney(maskSpans(text, nonMoneyTokens), options),
      ...findKeywords(foldedText).map(({ label, start, end }) => ({ kind: label, start, end })),
      ...findSpans(text, SENTENCE_END).map((span): Token => ({ ...span, kind: 'sentenceEnd' })),
      ...findSpans(text, /\n/g).map((span): Token => ({ ...span, kind: 'lineEnd' })),
    ],
    text.length
  );
  return { source: text, start: 0, end: text.length, tokens: labelMoney(text, tokens) };
}
