import type { LocalDay } from '../calendar/day';
import type { Goal } from '../records/kinds';
import type { DayTotal } from '../totals';

import { isDayPaused } from './pauses';

/** The fields of a goal that determine its progress. */
export type GoalTerms = Pick<
  Goal,
  'targetMinor' | 'startMinor' | 'startDate' | 'deadline' | 'pauses' | 'completedOn' | 'archived'
>;

export interface ClosedDaysResult {
  savedMinor: number;
  /** The day on which `savedMinor` reached the target, or null. */
  reachedOn: LocalDay | null;
}

export function getNetMinor({ incomeMinor, expenseMinor }: DayTotal): number {
  return incomeMinor - expenseMinor;
}

export function getCreditMinor(dayTotal: DayTotal): number {
  return Math.max(0, getNetMinor(dayTotal));
}

/** The last day that counts if the target is not reached first. */
export function getScheduledEndDay({ deadline, completedOn }: GoalTerms): LocalDay {
  return completedOn !== null && completedOn < deadline ? completedOn : deadline;
}

/** Adds the credits of the days before `today` until the target is reached. `dayTotals` must be sorted oldest first. */
export function creditClosedDays(goal: GoalTerms, dayTotals: readonly DayTotal[], today: LocalDay): ClosedDaysResult {
  if (goal.startMinor >= goal.targetMinor) return { savedMinor: goal.startMinor, reachedOn: goal.startDate };

  const endDay = getScheduledEndDay(goal);
  let savedMinor = goal.startMinor;
  for (const dayTotal of dayTotals) {
    const { day } = dayTotal;
    if (day >= today || day > endDay) break;
    if (day < goal.startDate || isDayPaused(goal.pauses, day)) continue;
    savedMinor += getCreditMinor(dayTotal);
    if (savedMinor >= goal.targetMinor) return { savedMinor, reachedOn: day };
  }
  return { savedMinor, reachedOn: null };
}
