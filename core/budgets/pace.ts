import { addDays, countDaysBetween, getMonth, getMonthRange, listDays, type LocalDay } from '../calendar/day';
import { sumAmounts } from '../money/amount';

/** An occurrence of a repeating expense that is due after today in the current month. */
export interface UpcomingRepeat {
  day: LocalDay;
  amountMinor: number;
}

/** The expenses that count against one limit in the current month. */
export interface PaceInput {
  limitMinor: number;
  spentMinor: number;
  /** The part of `spentMinor` that repeat rules generated. It is never extrapolated. */
  repeatSpentMinor: number;
  /** The part of `spentMinor` that one-off purchases make up. It is never extrapolated. */
  oneOffSpentMinor: number;
  /** The part of `spentMinor` that is dated today and that no repeat rule generated. */
  variableSpentTodayMinor: number;
  upcomingRepeats: readonly UpcomingRepeat[];
}

export interface CategorySpending extends Pick<
  PaceInput,
  'spentMinor' | 'repeatSpentMinor' | 'variableSpentTodayMinor'
> {
  categoryId: string;
  /** The largest expense that no repeat rule generated. */
  largestPurchaseMinor: number;
}

export interface Pace {
  /** What can still be spent today while leaving an equal share for each later day. */
  safeToSpendMinor: number;
  /** What would be spent by the end of today if variable spending were spread evenly over the month. */
  evenPaceMinor: number;
  upcomingRepeatMinor: number;
  /** The forecast spending at the end of the month. */
  projectedMinor: number;
  /** The day on which the limit will be used up. Null if it already is, or if the month will end within it. */
  runOutDay: LocalDay | null;
}

interface MonthPosition {
  today: LocalDay;
  endDay: LocalDay;
  /** Includes today. */
  elapsedDayCount: number;
  /** Excludes today. */
  laterDayCount: number;
}

/** With fewer elapsed days, one weekly purchase would be extrapolated as a daily one. */
const MIN_EXTRAPOLATION_DAY_COUNT = 3;

/** A one-off purchase exceeds this multiple of all the other variable spending in its category. */
const ONE_OFF_MIN_RATIO = 2;

/** A purchase below this share of the limit is everyday spending, even if it is the only one in its category. */
const ONE_OFF_MIN_LIMIT_PERCENT = 10;

/** Returns a category's largest purchase if it is a one-off for `limitMinor`, and otherwise 0. */
export function getOneOffAmount(spending: CategorySpending, limitMinor: number): number {
  const { spentMinor, repeatSpentMinor, largestPurchaseMinor } = spending;
  const otherPurchasesMinor = spentMinor - repeatSpentMinor - largestPurchaseMinor;
  const isDominant = largestPurchaseMinor > otherPurchasesMinor * ONE_OFF_MIN_RATIO;
  const isLarge = largestPurchaseMinor * 100 >= limitMinor * ONE_OFF_MIN_LIMIT_PERCENT;
  return isDominant && isLarge ? largestPurchaseMinor : 0;
}

function sumRepeats(repeats: readonly UpcomingRepeat[]): number {
  return sumAmounts(repeats.map(({ amountMinor }) => amountMinor));
}

function getSafeToSpend(input: PaceInput, { laterDayCount }: MonthPosition): number {
  const { limitMinor, spentMinor, variableSpentTodayMinor, upcomingRepeats } = input;
  const availableAtDayStartMinor = limitMinor - (spentMinor - variableSpentTodayMinor) - sumRepeats(upcomingRepeats);
  const dailyShareMinor = Math.floor(availableAtDayStartMinor / (laterDayCount + 1));
  return Math.max(0, dailyShareMinor - variableSpentTodayMinor);
}

function getEvenPace(input: PaceInput, { elapsedDayCount, laterDayCount }: MonthPosition): number {
  const { limitMinor, repeatSpentMinor, upcomingRepeats } = input;
  const variableLimitMinor = Math.max(0, limitMinor - repeatSpentMinor - sumRepeats(upcomingRepeats));
  const variableShareMinor = Math.round((variableLimitMinor * elapsedDayCount) / (elapsedDayCount + laterDayCount));
  return Math.min(limitMinor, repeatSpentMinor + variableShareMinor);
}

/** Returns the forecast spending at the end of `day`. */
function projectSpending(input: PaceInput, { today, elapsedDayCount }: MonthPosition, day: LocalDay): number {
  const { spentMinor, repeatSpentMinor, oneOffSpentMinor, upcomingRepeats } = input;
  const everydaySpentMinor =
    elapsedDayCount < MIN_EXTRAPOLATION_DAY_COUNT ? 0 : spentMinor - repeatSpentMinor - oneOffSpentMinor;
  const extrapolatedMinor = Math.floor((everydaySpentMinor * countDaysBetween(today, day)) / elapsedDayCount);
  return spentMinor + extrapolatedMinor + sumRepeats(upcomingRepeats.filter((repeat) => repeat.day <= day));
}

function findRunOutDay(input: PaceInput, position: MonthPosition): LocalDay | null {
  const { limitMinor, spentMinor } = input;
  const { today, endDay } = position;
  if (spentMinor >= limitMinor || projectSpending(input, position, endDay) <= limitMinor) return null;

  const laterDays = listDays({ startDay: addDays(today, 1), endDay });
  return laterDays.find((day) => projectSpending(input, position, day) >= limitMinor) ?? null;
}

/** Evaluates one limit for the month that contains `today`. */
export function computePace(input: PaceInput, today: LocalDay): Pace {
  const { startDay, endDay } = getMonthRange(getMonth(today));
  const position = {
    today,
    endDay,
    elapsedDayCount: countDaysBetween(startDay, today) + 1,
    laterDayCount: countDaysBetween(today, endDay),
  };
  return {
    safeToSpendMinor: getSafeToSpend(input, position),
    evenPaceMinor: getEvenPace(input, position),
    upcomingRepeatMinor: sumRepeats(input.upcomingRepeats),
    projectedMinor: projectSpending(input, position, endDay),
    runOutDay: findRunOutDay(input, position),
  };
}
