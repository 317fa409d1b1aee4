import type { DayRange, LocalDay } from '../calendar/day';
import type { DayTotal } from '../totals';

import { getCreditMinor, type GoalTerms } from './credits';
import { isDayPaused } from './pauses';

/** Only today can be "pending": it has no entry yet, and has not closed. */
export type GoalDayStatus = 'credited' | 'missed' | 'paused' | 'pending';

export interface GoalDay {
  status: GoalDayStatus;
  creditedMinor: number;
}

/** The input of every per-day calculation. */
export interface GoalHistory {
  goal: GoalTerms;
  /** Sorted oldest first. */
  dayTotals: readonly DayTotal[];
  /** `GoalProgress.elapsedRange`. */
  elapsedRange: DayRange;
  today: LocalDay;
}

/** Returns null for a day outside `elapsedRange`. */
export function getGoalDay({ goal, dayTotals, elapsedRange, today }: GoalHistory, day: LocalDay): GoalDay | null {
  if (day < elapsedRange.startDay || day > elapsedRange.endDay) return null;
  if (isDayPaused(goal.pauses, day)) return { status: 'paused', creditedMinor: 0 };

  const dayTotal = dayTotals.find((candidate) => candidate.day === day);
  if (dayTotal) return { status: 'credited', creditedMinor: getCreditMinor(dayTotal) };
  return { status: day === today ? 'pending' : 'missed', creditedMinor: 0 };
}
