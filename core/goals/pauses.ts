import type { LocalDay } from '../calendar/day';
import type { GoalPause } from '../records/kinds';

export function isDayPaused(pauses: readonly GoalPause[], day: LocalDay): boolean {
  return pauses.some(({ startDay, resumeDay }) => startDay <= day && (resumeDay === null || day < resumeDay));
}

export function hasOpenPause(pauses: readonly GoalPause[]): boolean {
  return pauses.some(({ resumeDay }) => resumeDay === null);
}

/** Has no effect while another pause is open. */
export function openPause(pauses: readonly GoalPause[], startDay: LocalDay): GoalPause[] {
  return hasOpenPause(pauses) ? [...pauses] : [...pauses, { startDay, resumeDay: null }];
}

/** Removes a pause that would contain no day, such as one that is resumed on its `startDay`. */
export function closePause(pauses: readonly GoalPause[], resumeDay: LocalDay): GoalPause[] {
  return pauses
    .map((pause) => ({ startDay: pause.startDay, resumeDay: pause.resumeDay ?? resumeDay }))
    .filter((pause) => pause.startDay < pause.resumeDay);
}
