import { OPPOSITE_DATE_ORDERS, type DateOrder, type ParseOptions } from '@/core/api/smart';
import { getDay } from '@/core/calendar/dateTime';
import { addDays, countDaysBetween, type LocalDay } from '@/core/calendar/day';

import type { DateFieldOrder } from '../../common/dateFormats';
import {
  findDates,
  getLocaleDateOrder,
  getLocaleFieldOrder,
  inferDateOrder,
  isAmbiguousDate,
  resolveDate,
  type DateToken,
} from '../../common/dates';

import { findReferenceDay } from './referenceDay';

export interface DayResolver {
  /** `alternativeDay` is the reading in the order that was not assumed. It equals `day` if there is only one. */
  resolveDay: (token: DateToken) => { day: LocalDay; alternativeDay: LocalDay; isGuess: boolean };
  /** Set when the file's dates are valid in both orders. */
  assumedDateOrder: DateOrder | undefined;
}

interface RangeMeasurement {
  startDay: LocalDay;
  dayCount: number;
  hasFutureDay: boolean;
}

/** A list that omits the year, and names it nowhere, is trusted for this many days back. */
const MAX_YEARLESS_AGE_DAYS = 180;

function measureRange(tokens: readonly DateToken[], order: DateFieldOrder, today: LocalDay): RangeMeasurement {
  const days = tokens.map((token) => resolveDate(token, order, today)).sort();
  const startDay = days[0] ?? today;
  const endDay = days.at(-1) ?? today;
  return { startDay, dayCount: countDaysBetween(startDay, endDay), hasFutureDay: endDay > addDays(today, 1) };
}

/** Reading 26/03/04 in the wrong order puts the day in the year's place, which scatters the rows over many years. */
function isYearFirst(tokens: readonly DateToken[], otherOrder: DateOrder, locale: string, today: LocalDay): boolean {
  if (tokens.some(({ readings }) => !readings.yearFirst)) return false;
  if (tokens.every(({ readings }) => readings.yearFirst === readings.dayFirst)) return false;
  const range = measureRange(tokens, 'yearFirst', today);
  const otherRange = measureRange(tokens, otherOrder, today);
  if (range.hasFutureDay) return false;
  const isMoreRecent = range.startDay > otherRange.startDay || otherRange.hasFutureDay;
  if (getLocaleFieldOrder(locale) === 'yearFirst') return isMoreRecent || range.dayCount <= otherRange.dayCount;
  return isMoreRecent && range.dayCount < otherRange.dayCount;
}

function chooseOrder(
  tokens: readonly DateToken[],
  contextTokens: readonly DateToken[],
  options: ParseOptions
): { order: DateFieldOrder; assumedDateOrder?: DateOrder; isUncertain?: boolean } {
  const today = getDay(options.now);
  const provenOrder = inferDateOrder(tokens);
  const indicatedOrder = options.dateOrder ?? inferDateOrder(contextTokens);
  const order = provenOrder ?? indicatedOrder ?? getLocaleDateOrder(options.locale);
  if (isYearFirst(tokens, order, options.locale, today)) return { order: 'yearFirst' };
  // A file whose rows prove both orders was probably edited in a spreadsheet with another locale.
  if (provenOrder) return { order, isUncertain: tokens.some(({ readings }) => !readings[order]) };
  if (!tokens.some(isAmbiguousDate)) return { order };
  if (indicatedOrder) return { order, assumedDateOrder: order };

  const otherOrder = OPPOSITE_DATE_ORDERS[order];
  const range = measureRange(tokens, order, today);
  const otherRange = measureRange(tokens, otherOrder, today);
  if (range.hasFutureDay && !otherRange.hasFutureDay) return { order: otherOrder, assumedDateOrder: otherOrder };
  return { order, assumedDateOrder: order, isUncertain: otherRange.dayCount * 2 < range.dayCount };
}

/** Determines the date order and the missing years of a file from all of its date cells and its other text. */
export function createDayResolver(
  tokens: readonly DateToken[],
  contextText: string,
  options: ParseOptions
): DayResolver {
  const today = getDay(options.now);
  const contextTokens = findDates(contextText);
  const { order, assumedDateOrder, isUncertain = false } = chooseOrder(tokens, contextTokens, options);
  const referenceDay = findReferenceDay(contextText, contextTokens, order, today);
  const latestDay = addDays(today, 1);
  const earliestYearlessDay = referenceDay ? '' : addDays(today, -MAX_YEARLESS_AGE_DAYS);

  const resolveDay: DayResolver['resolveDay'] = (token) => {
    const day = resolveDate(token, order, referenceDay ?? today);
    const isYearGuess = token.readings[order]?.year === null && day < earliestYearlessDay;
    const alternativeDay =
      assumedDateOrder && isAmbiguousDate(token)
        ? resolveDate(token, OPPOSITE_DATE_ORDERS[assumedDateOrder], referenceDay ?? today)
        : day;
    return { day, alternativeDay, isGuess: day > latestDay || isYearGuess || (isUncertain && isAmbiguousDate(token)) };
  };
  return { resolveDay, assumedDateOrder };
}
