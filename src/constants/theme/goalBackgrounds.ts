import type { Plan } from '@/core/plans';

import { aurora, balloons, city, cottage, daybreak, desert, forest, mountains, night, sea } from './goalScenes';

export const GOAL_BACKGROUNDS = { daybreak, mountains, sea, night, city, forest, desert, aurora, balloons, cottage };

export type GoalBackgroundId = keyof typeof GOAL_BACKGROUNDS;

// Object.keys is typed as string[] for every object.
export const GOAL_BACKGROUND_IDS = Object.keys(GOAL_BACKGROUNDS) as GoalBackgroundId[];

/** The only background of the free plan. */
export const DEFAULT_GOAL_BACKGROUND_ID: GoalBackgroundId = 'daybreak';

/** Returns the default without VIP, and for a `storedId` that a newer version of the app synced. */
export function resolveGoalBackgroundId(storedId: string, plan: Plan): GoalBackgroundId {
  const knownId = GOAL_BACKGROUND_IDS.find((id) => id === storedId);
  return plan === 'vip' && knownId ? knownId : DEFAULT_GOAL_BACKGROUND_ID;
}
