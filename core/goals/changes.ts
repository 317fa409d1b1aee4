import { addDays, type LocalDay } from '../calendar/day';
import type { Goal, GoalPause } from '../records/kinds';

import type { GoalTerms } from './credits';
import { closePause, openPause } from './pauses';

/** The fields of the Goal Editor. */
export type GoalFields = Pick<Goal, 'name' | 'targetMinor' | 'startMinor' | 'deadline' | 'backgroundId'>;

export type GoalAction = 'pause' | 'resume' | 'complete' | 'reopen' | 'archive' | 'unarchive';

/** Restarts a goal that ended on `endDay`. It was not active in between, so those days become a pause. */
function getPausesForRestart(pauses: readonly GoalPause[], endDay: LocalDay, today: LocalDay): GoalPause[] {
  return closePause(openPause(pauses, addDays(endDay, 1)), today);
}

/** Returns the terms that the editor's values produce. `goal` is undefined for a new goal. */
export function getEditedTerms(
  goal: GoalTerms | undefined,
  values: Pick<GoalFields, 'targetMinor' | 'startMinor' | 'deadline'>,
  today: LocalDay
): GoalTerms {
  const { targetMinor, startMinor, deadline } = values;
  if (!goal)
    return { targetMinor, startMinor, deadline, startDate: today, pauses: [], completedOn: null, archived: false };

  const { startDate, completedOn, archived } = goal;
  const isRestarted = goal.deadline < today && deadline >= today;
  const pauses = isRestarted ? getPausesForRestart(goal.pauses, goal.deadline, today) : goal.pauses;
  return { targetMinor, startMinor, deadline, startDate, pauses, completedOn, archived };
}

export function getActionChanges(goal: GoalTerms, action: GoalAction, today: LocalDay): Partial<GoalTerms> {
  switch (action) {
    case 'pause':
      return { pauses: openPause(goal.pauses, today) };
    case 'resume':
      return { pauses: closePause(goal.pauses, today) };
    case 'complete':
      return { completedOn: goal.completedOn ?? today };
    case 'reopen':
      return { completedOn: null, pauses: getPausesForRestart(goal.pauses, goal.completedOn ?? today, today) };
    case 'archive':
      return { archived: true };
    case 'unarchive':
      return { archived: false };
  }
}
