import type { ParseOptions } from '@/core/api/smart';
import { getDay, type OffsetDateTime } from '@/core/calendar/dateTime';
import { addDays, type LocalDay } from '@/core/calendar/day';

import type { DateFieldOrder } from '../common/dateFormats';
import {
  buildOccurredAt,
  findDates,
  findTimes,
  getLocaleDateOrder,
  inferDateOrder,
  isAmbiguousDate,
  resolveDateParts,
  type DateToken,
} from '../common/dates';
import { createKeywordClassifier } from '../common/text';
import { DATE_LABEL_KEYWORDS } from '../vocabulary/receiptDetails';

import { getCellAt, getColumnText, type ReceiptLine } from './receiptLines';

interface DateCandidate {
  day: LocalDay;
  time: string | undefined;
  lineIndex: number;
  score: number;
  isGuess: boolean;
}

interface DateConvention {
  order: DateFieldOrder;
  isGuess: boolean;
}

const YEAR_FIRST_CURRENCIES = ['JPY', 'CNY', 'KRW', 'TWD', 'HUF', 'SEK'];
/** Shops in these countries use both orders. */
const MIXED_ORDER_CURRENCIES = ['CAD', 'PHP'];

/** An earlier date is a code that resembles a date. */
const EARLIEST_DAY = '2000-01-01';

/** A date of this length, such as 25-01-11, can be a code, so it proves no order. */
const SHORT_DATE_LENGTH = 8;

const LABEL_SCORES = { issued: 4, generic: 2, unrelated: -3 };
const YEAR_SCORE = 4;
const TIME_SCORE = 2;
const GUESSED_ORDER_SCORE = -2;
const REPETITION_SCORE = 1.5;
const MIN_SCORE_MARGIN = 1;
const MIN_CONFIDENCE = 0.8;

const findDateLabel = createKeywordClassifier(DATE_LABEL_KEYWORDS);

/** The shop's country sets the order, and the currency identifies the country better than the device's locale does. */
function getDateConvention(tokens: DateToken[], currency: string, locale: string): DateConvention {
  if (YEAR_FIRST_CURRENCIES.includes(currency)) return { order: 'yearFirst', isGuess: false };
  const provenOrder = inferDateOrder(tokens.filter(({ start, end }) => end - start > SHORT_DATE_LENGTH));
  if (provenOrder) return { order: provenOrder, isGuess: false };
  if (MIXED_ORDER_CURRENCIES.includes(currency)) return { order: 'monthFirst', isGuess: true };
  if (currency !== 'USD') return { order: 'dayFirst', isGuess: false };
  return { order: 'monthFirst', isGuess: getLocaleDateOrder(locale) !== 'monthFirst' };
}

/** Returns the first reading of `token` that is not in the future, starting with the conventional order. */
function resolveDay(
  token: DateToken,
  convention: DateConvention,
  today: LocalDay
): { day: LocalDay; isGuess: boolean } | null {
  for (const order of [convention.order, 'dayFirst', 'monthFirst', 'yearFirst'] as const) {
    const parts = token.readings[order];
    const day = parts && resolveDateParts(parts, today);
    if (day && day >= EARLIEST_DAY && day <= addDays(today, 1)) {
      const isOverridden = order !== convention.order && token.readings[convention.order] !== null;
      return { day, isGuess: isOverridden || (convention.isGuess && isAmbiguousDate(token)) };
    }
  }
  return null;
}

function findCandidates(lines: ReceiptLine[], currency: string, { locale, now }: ParseOptions): DateCandidate[] {
  const matches = lines.flatMap((line, lineIndex) =>
    findDates(line.text, { locale }).map((token, index, tokens) => {
      const labelText = line.text.slice(tokens[index - 1]?.end ?? 0, token.start);
      return { line, lineIndex, token, labelText };
    })
  );
  const convention = getDateConvention(
    matches.map(({ token }) => token),
    currency,
    locale
  );

  return matches.flatMap(({ line, lineIndex, token, labelText }) => {
    const resolved = resolveDay(token, convention, getDay(now));
    if (!resolved) return [];
    const cell = getCellAt(line, token.start);
    const time = findTimes(line.text)[0]?.time;
    const textAbove = getColumnText(lines[lineIndex - 1], cell);
    const heading = time || /\d/.test(textAbove) ? '' : textAbove;
    const label = (findDateLabel(labelText) ?? findDateLabel(heading))?.label;
    const hasYear = Object.values(token.readings).some((parts) => parts?.year);
    const score =
      (label ? LABEL_SCORES[label] : 0) + (hasYear ? YEAR_SCORE : 0) + (time ? TIME_SCORE : 0) + cell.confidence;
    const isGuess = resolved.isGuess || !hasYear || label === 'unrelated' || cell.confidence < MIN_CONFIDENCE;
    return { day: resolved.day, time, lineIndex, score: score + (resolved.isGuess ? GUESSED_ORDER_SCORE : 0), isGuess };
  });
}

/** Merges the candidates of each day into the best one, and sorts the days by descending score. */
function rankDays(candidates: DateCandidate[]): DateCandidate[] {
  const sortedCandidates = candidates.toSorted((first, second) => second.score - first.score);
  return [...new Set(sortedCandidates.map(({ day }) => day))]
    .flatMap((day) => {
      const [best, repetition] = sortedCandidates.filter((candidate) => candidate.day === day);
      if (!best || !repetition) return best ?? [];
      return { ...best, score: best.score + REPETITION_SCORE, isGuess: best.isGuess && repetition.isGuess };
    })
    .sort((first, second) => second.score - first.score);
}

/** Returns the time nearest to `lineIndex`. A line with two times states opening hours. */
function findNearestTime(lines: ReceiptLine[], lineIndex: number): string | undefined {
  return lines
    .map(({ text }, index) => ({ times: findTimes(text), distance: Math.abs(index - lineIndex) }))
    .filter(({ times }) => times.length === 1)
    .sort((first, second) => first.distance - second.distance)[0]?.times[0]?.time;
}

/** Returns when the purchase was made, or null if `lines` have no date. `currency` is the receipt's currency. */
export function findPurchaseTime(
  lines: ReceiptLine[],
  currency: string,
  options: ParseOptions
): { occurredAt: OffsetDateTime; isGuess: boolean } | null {
  const [best, second] = rankDays(findCandidates(lines, currency, options));
  if (!best) return null;
  const time = best.time ?? findNearestTime(lines, best.lineIndex) ?? null;
  return {
    occurredAt: buildOccurredAt(best.day, time, options.now),
    isGuess: best.isGuess || (second !== undefined && best.score - second.score < MIN_SCORE_MARGIN),
  };
}
