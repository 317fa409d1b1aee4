import { addDays, addMonths, countDaysBetween, type LocalDay } from '../calendar/day';
import { sumAmounts } from '../money/amount';
import type { DayTotal } from '../totals';

import { getNetMinor } from './credits';
import type { GoalHistory } from './goalDays';

const MIN_PACE_DAY_COUNT = 7;

const MAX_FORECAST_DAY_COUNT = 50 * 365;

export type GoalForecast =
  | { kind: 'insufficientData' }
  /** The pace is not positive, or the date would be more than 50 years away. */
  | { kind: 'unreachable' }
  | { kind: 'estimated'; finishDay: LocalDay; dailyPaceMinor: number };

/** The pace is measured over one calendar month, so that it includes one salary and one rent. */
export function getPaceStartDay(today: LocalDay): LocalDay {
  return addMonths(today, -1);
}

function sumClosedNetMinor(dayTotals: readonly DayTotal[], startDay: LocalDay, today: LocalDay): number {
  return sumAmounts(dayTotals.filter(({ day }) => startDay <= day && day < today).map(getNetMinor));
}

/** Excludes the days before both the goal's start and the first entry, about which nothing is known. */
function getObservedStartDay({ goal, dayTotals, today }: GoalHistory): LocalDay {
  const firstEntryDay = dayTotals[0]?.day ?? today;
  const firstKnownDay = firstEntryDay < goal.startDate ? firstEntryDay : goal.startDate;
  const paceStartDay = getPaceStartDay(today);
  return firstKnownDay > paceStartDay ? firstKnownDay : paceStartDay;
}

/** Estimates when income minus expenses reaches the target. `dayTotals` must reach back to `getPaceStartDay`. */
export function forecastGoal(history: GoalHistory, savedMinor: number): GoalForecast {
  const { goal, dayTotals, today } = history;
  const observedStartDay = getObservedStartDay(history);
  const observedDayCount = countDaysBetween(observedStartDay, today);
  if (observedDayCount < MIN_PACE_DAY_COUNT) return { kind: 'insufficientData' };

  const observedNetMinor = sumClosedNetMinor(dayTotals, observedStartDay, today);
  if (observedNetMinor <= 0) return { kind: 'unreachable' };

  // `savedMinor` ignores the days that lost money, so it can exceed what the user really has.
  const realSavedMinor = Math.min(savedMinor, goal.startMinor + sumClosedNetMinor(dayTotals, goal.startDate, today));
  const requiredDayCount = Math.ceil(((goal.targetMinor - realSavedMinor) * observedDayCount) / observedNetMinor);
  if (requiredDayCount > MAX_FORECAST_DAY_COUNT) return { kind: 'unreachable' };
  return {
    kind: 'estimated',
    finishDay: addDays(today, requiredDayCount - 1),
    dailyPaceMinor: Math.round(observedNetMinor / observedDayCount),
  };
}
