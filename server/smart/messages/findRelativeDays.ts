import { addDays, getWeekday, type LocalDay } from '@/core/calendar/day';

import type { Vocabulary } from '../common/text';
import {
  COUNT_WORDS,
  DAYS_AGO_TEMPLATES,
  LAST_WEEKDAY_TEMPLATES,
  PREVIOUS_WEEK_TEMPLATES,
  RECENT_DAY_KEYWORDS,
  WEEKDAY_TEMPLATES,
  WEEKS_AGO_TEMPLATES,
} from '../vocabulary/relativeDays';

import { createKeywordFinder, type FoldedText } from './keywordFinder';
import type { Token } from './tokens';

/** Returns how many days ago a phrase is. Weekdays are numbered from 0 for Monday. */
type CountDaysAgo = (currentWeekday: number) => number;
type Phrase = [CountDaysAgo, Vocabulary];
type Templates = Readonly<Record<string, string>>;

const DAYS_PER_WEEK = 7;
const MAX_COUNT = 31;

function fillTemplates(templates: Templates, listValues: (language: string) => string[]): Vocabulary {
  return Object.fromEntries(
    Object.entries(templates).map(([language, template]) => [
      language,
      listValues(language)
        .map((value) => template.replaceAll('#', value))
        .join(),
    ])
  );
}

function listCountPhrases(count: number): Phrase[] {
  const listNumerals = (language: string): string[] => [
    String(count),
    COUNT_WORDS[language]?.[count - 1] ?? String(count),
  ];
  return [
    [() => count, fillTemplates(DAYS_AGO_TEMPLATES, listNumerals)],
    [() => count * DAYS_PER_WEEK, fillTemplates(WEEKS_AGO_TEMPLATES, listNumerals)],
  ];
}

function listWeekdayPhrases(weekday: number): Phrase[] {
  // 1 January 2001 was a Monday.
  const date = new Date(2001, 0, 1 + weekday);
  const listNames = (language: string): string[] => {
    const longName = date.toLocaleDateString(language, { weekday: 'long' });
    // Other languages' short names are also ordinary words, such as "sun" and "mar".
    if (language === 'zh') return [longName, date.toLocaleDateString(language, { weekday: 'short' })];
    return [longName, longName.replace('曜日', '曜')];
  };
  const countDaysSince: CountDaysAgo = (current) => (current - weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return [
    [countDaysSince, fillTemplates(WEEKDAY_TEMPLATES, listNames)],
    [(current) => countDaysSince(current) || DAYS_PER_WEEK, fillTemplates(LAST_WEEKDAY_TEMPLATES, listNames)],
    [(current) => current + DAYS_PER_WEEK - weekday, fillTemplates(PREVIOUS_WEEK_TEMPLATES, listNames)],
  ];
}

const findPhrases = createKeywordFinder([
  ...RECENT_DAY_KEYWORDS.map((keywords, dayCount): Phrase => [() => dayCount, keywords]),
  ...Array.from({ length: MAX_COUNT }, (_, index) => listCountPhrases(index + 1)).flat(),
  ...Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => listWeekdayPhrases(weekday)).flat(),
]);

/** Finds phrases such as "yesterday", "hace 3 días" and "上周五", in any of the app's languages. */
export function findRelativeDays(foldedText: FoldedText, today: LocalDay): Token[] {
  const currentWeekday = (getWeekday(today) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return findPhrases(foldedText).map(({ start, end, label: countDaysAgo }) => ({
    kind: 'relativeDay',
    start,
    end,
    day: addDays(today, -countDaysAgo(currentWeekday)),
    isGuess: false,
  }));
}
