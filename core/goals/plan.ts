import { addDays, addMonths, countDaysBetween, type LocalDay } from '../calendar/day';

export const GOAL_LENGTHS = ['thirtyDays', 'threeMonths', 'sixMonths', 'oneYear'] as const;

export type GoalLength = (typeof GOAL_LENGTHS)[number];

const MONTH_COUNTS = { threeMonths: 3, sixMonths: 6, oneYear: 12 };

export interface DailyPlan {
  remainingMinor: number;
  /** Includes today and the deadline. */
  daysLeft: number;
  requiredTodayMinor: number;
}

/** Returns the deadline of a plan of `length` whose first day is `today`. */
export function getDeadlineForLength(length: GoalLength, today: LocalDay): LocalDay {
  const dayAfterPlan = length === 'thirtyDays' ? addDays(today, 30) : addMonths(today, MONTH_COUNTS[length]);
  return addDays(dayAfterPlan, -1);
}

export function getDailyPlan(
  goal: { targetMinor: number; deadline: LocalDay },
  savedMinor: number,
  firstDay: LocalDay
): DailyPlan {
  const remainingMinor = Math.max(0, goal.targetMinor - savedMinor);
  const daysLeft = Math.max(1, countDaysBetween(firstDay, goal.deadline) + 1);
  return { remainingMinor, daysLeft, requiredTodayMinor: Math.ceil(remainingMinor / daysLeft) };
}
