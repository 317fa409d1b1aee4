import type { ParseOptions } from '@/core/api/smart';
import { getDay } from '@/core/calendar/dateTime';
import { addDays, type LocalDay } from '@/core/calendar/day';

import { findTimes } from '../../common/dates';
import { parseLocale } from '../../common/locale';
import { foldText, listKeywords } from '../../common/text';
import { RELATIVE_DAY_HEADINGS } from '../../vocabulary/statementRows';

const DAYS_PER_WEEK = 7;
const TIME_PREPOSITION = / (?:at|um|a|as|a las|alle|om)$/;

/** Returns a function that rewrites "Yesterday, 18:20" or "Monday" as a date and a time, and other text as null. */
export function createRelativeDayParser({ now, locale }: ParseOptions): (text: string) => string | null {
  const today = getDay(now);
  const daysByName = new Map<string, LocalDay>();
  for (const language of ['en', parseLocale(locale).language]) {
    const format = new Intl.DateTimeFormat(language, { weekday: 'long', timeZone: 'UTC' });
    for (let age = 1; age <= DAYS_PER_WEEK; age += 1) {
      const day = addDays(today, -age);
      daysByName.set(foldText(format.format(new Date(day))), day);
    }
  }
  RELATIVE_DAY_HEADINGS.forEach((names, age) => {
    for (const name of listKeywords(names)) daysByName.set(foldText(name), addDays(today, -age));
  });

  return (text) => {
    const [time] = findTimes(text);
    const name = foldText(time ? text.slice(0, time.start) + text.slice(time.end) : text);
    const day = daysByName.get(name.replace(TIME_PREPOSITION, ''));
    return day === undefined ? null : `${day} ${time?.time ?? ''}`.trim();
  };
}
