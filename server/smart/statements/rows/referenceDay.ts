import { addDays, countDaysBetween, type LocalDay } from '@/core/calendar/day';

import type { DateFieldOrder } from '../../common/dateFormats';
import { resolveDate, resolveDateParts, type DateToken } from '../../common/dates';
import { parseMonthName } from '../../common/monthNames';

const DAYS_PER_YEAR = 366;
/** Rows can be later than a date in the statement's text, such as the start of its period. */
const MAX_DAYS_AFTER_STATEMENT_DATE = 92;
/** The text between the two dates of a period, such as " - " or " through ". */
const PERIOD_SEPARATOR = /^ ?\S.{0,10}$/;
const MONTH_AND_YEAR = /(?<!\p{L})(\p{L}{3,12}) ?(20\d\d)(?!\d)|(20\d\d) ?[年년] ?(1[0-2]|0?[1-9]) ?[月월]/gu;

function hasYear({ readings }: DateToken): boolean {
  return Object.values(readings).some((parts) => parts?.year);
}

/** Returns the end of the twelve months that are centered on the statement's period. */
function findFromPeriod(
  text: string,
  tokens: readonly DateToken[],
  order: DateFieldOrder,
  today: LocalDay
): LocalDay | undefined {
  for (const [index, endToken] of tokens.entries()) {
    const startToken = tokens[index - 1];
    if (!startToken || !hasYear(endToken) || !PERIOD_SEPARATOR.test(text.slice(startToken.end, endToken.start)))
      continue;
    const endDay = resolveDate(endToken, order, today);
    const dayCount = countDaysBetween(resolveDate(startToken, order, endDay), endDay);
    if (dayCount > 0 && dayCount < DAYS_PER_YEAR)
      return addDays(endDay, Math.max(-1, Math.floor((DAYS_PER_YEAR - dayCount) / 2) - 2));
  }
  return undefined;
}

function listMonthStarts(text: string, today: LocalDay): LocalDay[] {
  return [...text.matchAll(MONTH_AND_YEAR)].flatMap(([, name, yearAfterName, year, monthNumber]) => {
    const month = name === undefined ? Number(monthNumber) : parseMonthName(name);
    return month === null ? [] : resolveDateParts({ year: Number(yearAfterName ?? year), month, day: 1 }, today);
  });
}

function findFromMedian(days: readonly LocalDay[]): LocalDay | undefined {
  const medianDay = days.toSorted()[Math.floor(days.length / 2)];
  return medianDay && addDays(medianDay, MAX_DAYS_AFTER_STATEMENT_DATE);
}

/** Returns the last day of the twelve months that hold a statement's rows, or null when `text` names no year. */
export function findReferenceDay(
  text: string,
  tokens: readonly DateToken[],
  order: DateFieldOrder,
  today: LocalDay
): LocalDay | null {
  const referenceDay =
    findFromPeriod(text, tokens, order, today) ??
    findFromMedian(tokens.filter(hasYear).map((token) => resolveDate(token, order, today))) ??
    findFromMedian(listMonthStarts(text, today));
  if (referenceDay === undefined) return null;
  return referenceDay < today ? referenceDay : today;
}
