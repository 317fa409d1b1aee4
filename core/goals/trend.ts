import { addDays, countDaysBetween, type LocalDay } from '../calendar/day';

import { creditClosedDays, type GoalTerms } from './credits';
import type { GoalHistory } from './goalDays';

const MAX_INTERVAL_COUNT = 30;

/** The amounts at the start of `day`. */
export interface GoalTrendPoint {
  day: LocalDay;
  savedMinor: number;
  /** What equal daily amounts from the start date to the deadline would have saved. */
  plannedMinor: number;
}

function getPlannedMinor({ startMinor, targetMinor, startDate, deadline }: GoalTerms, closedDayCount: number): number {
  const planDayCount = countDaysBetween(startDate, deadline) + 1;
  return startMinor + Math.round(((targetMinor - startMinor) * closedDayCount) / planDayCount);
}

/** Samples the closed days at up to 31 evenly spaced points. Returns no points until a day has closed. */
export function getGoalTrend({ goal, dayTotals, elapsedRange, today }: GoalHistory): GoalTrendPoint[] {
  const firstOpenDay = elapsedRange.endDay < today ? addDays(elapsedRange.endDay, 1) : today;
  const closedDayCount = countDaysBetween(goal.startDate, firstOpenDay);
  if (closedDayCount < 1) return [];

  const intervalCount = Math.min(closedDayCount, MAX_INTERVAL_COUNT);
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const dayOffset = Math.round((index * closedDayCount) / intervalCount);
    const day = addDays(goal.startDate, dayOffset);
    return {
      day,
      savedMinor: creditClosedDays(goal, dayTotals, day).savedMinor,
      plannedMinor: getPlannedMinor(goal, dayOffset),
    };
  });
}
