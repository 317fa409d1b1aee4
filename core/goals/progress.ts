import { addDays, type DayRange, type LocalDay } from '../calendar/day';
import { sumAmounts } from '../money/amount';
import type { Goal } from '../records/kinds';
import type { DayTotal } from '../totals';

import { creditClosedDays, getNetMinor, getScheduledEndDay, type GoalTerms } from './credits';
import { getGoalDay, type GoalHistory } from './goalDays';
import { hasOpenPause } from './pauses';
import { getDailyPlan, type DailyPlan } from './plan';

export type GoalState = 'active' | 'paused' | 'achieved' | 'expired' | 'archived';

export interface GoalProgress extends DailyPlan {
  state: GoalState;
  /** The starting amount plus the credits of closed days. */
  savedMinor: number;
  /** The day on which the target was reached or the user completed the goal. */
  achievedOn: LocalDay | null;
  /** From the start date to today or the goal's last day. It is empty (`endDay` < `startDay`) if no day counts. */
  elapsedRange: DayRange;
  /** Null when today does not count toward the goal. */
  todayStatus: 'pending' | 'credited' | null;
  /** The amount that today adds at day close. */
  pendingCreditMinor: number;
  isYesterdayMissed: boolean;
  /** Income minus expenses over `elapsedRange`, paused days included. It can be negative. */
  netSavingsMinor: number;
  /** True when the credits, which are never negative, exceed `netSavingsMinor`. */
  isOverstated: boolean;
}

export interface GoalWithProgress {
  goal: Goal;
  progress: GoalProgress;
}

function getState(goal: GoalTerms, achievedOn: LocalDay | null, today: LocalDay): GoalState {
  if (goal.archived) return 'archived';
  if (achievedOn !== null) return 'achieved';
  if (today > goal.deadline) return 'expired';
  return hasOpenPause(goal.pauses) ? 'paused' : 'active';
}

function getElapsedRange(goal: GoalTerms, reachedOn: LocalDay | null, today: LocalDay): DayRange {
  const startDay = goal.startDate;
  if (goal.startMinor >= goal.targetMinor) return { startDay, endDay: addDays(startDay, -1) };
  const lastDay = reachedOn ?? getScheduledEndDay(goal);
  return { startDay, endDay: lastDay < today ? lastDay : today };
}

/** `dayTotals` must be sorted oldest first. Days outside the goal's range are ignored. */
export function getGoalProgress(goal: GoalTerms, dayTotals: readonly DayTotal[], today: LocalDay): GoalProgress {
  const { savedMinor, reachedOn } = creditClosedDays(goal, dayTotals, today);
  const achievedOn = reachedOn ?? goal.completedOn;
  const elapsedRange = getElapsedRange(goal, reachedOn, today);
  const history: GoalHistory = { goal, dayTotals, elapsedRange, today };

  const goalToday = getGoalDay(history, today);
  const todayStatus = goalToday?.status === 'pending' || goalToday?.status === 'credited' ? goalToday.status : null;
  const pendingCreditMinor = goalToday?.creditedMinor ?? 0;

  const elapsedTotals = dayTotals.filter(({ day }) => elapsedRange.startDay <= day && day <= elapsedRange.endDay);
  const netSavingsMinor = sumAmounts(elapsedTotals.map(getNetMinor));

  // After travel to the west, the local date can precede the start date.
  const firstPlanDay = today < goal.startDate ? goal.startDate : today;
  return {
    ...getDailyPlan(goal, savedMinor, firstPlanDay),
    state: getState(goal, achievedOn, today),
    savedMinor,
    achievedOn,
    elapsedRange,
    todayStatus,
    pendingCreditMinor,
    isYesterdayMissed: getGoalDay(history, addDays(today, -1))?.status === 'missed',
    netSavingsMinor,
    isOverstated: netSavingsMinor < savedMinor - goal.startMinor + pendingCreditMinor,
  };
}
