import { addDays } from '../calendar/day';

import type { GoalHistory } from './goalDays';
import { isDayPaused } from './pauses';

/**
 * Counts the consecutive days, back from the end of `elapsedRange`, on which the user logged or confirmed an entry.
 * A day without one ends the streak, unless it is today or a paused day.
 */
export function countStreakDays({ goal, dayTotals, elapsedRange, today }: GoalHistory): number {
  const loggedDays = new Set(dayTotals.filter(({ loggedCount }) => loggedCount > 0).map(({ day }) => day));
  let dayCount = 0;
  for (let day = elapsedRange.endDay; day >= elapsedRange.startDay; day = addDays(day, -1)) {
    if (loggedDays.has(day)) dayCount += 1;
    else if (day !== today && !isDayPaused(goal.pauses, day)) break;
  }
  return dayCount;
}
