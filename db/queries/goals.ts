import { and, asc, eq, isNull, sql } from 'drizzle-orm';

import { toLocalDay, type LocalDay } from '@/core/calendar/day';
import { getActionChanges, getEditedTerms, type GoalAction, type GoalFields } from '@/core/goals/changes';
import { getPaceStartDay } from '@/core/goals/forecast';
import type { GoalHistory } from '@/core/goals/goalDays';
import { getGoalProgress, type GoalState, type GoalWithProgress } from '@/core/goals/progress';
import type { Goal } from '@/core/records/kinds';

import type { QueryBuilder } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import { goals } from '../schema/records';
import type { Writer } from '../write/writer';

import { alignFormAmounts } from './ledgerAmounts';
import { findRecords } from './records';
import { listDayTotals } from './totals';

export interface GoalDetail extends GoalWithProgress {
  history: GoalHistory;
}

// Active and paused goals share a rank, so that resuming a goal does not move its card.
const STATE_RANKS: Record<GoalState, number> = { active: 0, paused: 0, expired: 1, achieved: 2, archived: 3 };

const getLedgerGoalsQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(goals)
    .where(and(eq(goals.ledgerId, sql.placeholder('ledgerId')), isNull(goals.deletedAt)))
    .orderBy(asc(goals.deadline), asc(goals.id))
);

/** Returns the ledger's goals, running ones first and the nearest deadline first among those. */
export async function listGoalsWithProgress(
  db: QueryBuilder,
  ledgerId: string,
  today: LocalDay
): Promise<GoalWithProgress[]> {
  const ledgerGoals = await getLedgerGoalsQuery(db).all({ ledgerId });
  const [startDay] = ledgerGoals.map(({ startDate }) => startDate).sort();
  if (startDay === undefined) return [];

  const dayTotals = await listDayTotals(db, ledgerId, { startDay, endDay: today });
  return ledgerGoals
    .map((goal) => ({ goal, progress: getGoalProgress(goal, dayTotals, today) }))
    .sort((first, second) => STATE_RANKS[first.progress.state] - STATE_RANKS[second.progress.state]);
}

/** Returns null if `goalId` is unknown, deleted or in another ledger. */
export async function findGoalDetail(
  db: QueryBuilder,
  ledgerId: string,
  goalId: string,
  today: LocalDay
): Promise<GoalDetail | null> {
  const goal = (await findRecords(db, 'goal', [goalId])).get(goalId);
  if (goal?.ledgerId !== ledgerId || goal.deletedAt !== null) return null;

  const paceStartDay = getPaceStartDay(today);
  const startDay = paceStartDay < goal.startDate ? paceStartDay : goal.startDate;
  const dayTotals = await listDayTotals(db, ledgerId, { startDay, endDay: today });
  const progress = getGoalProgress(goal, dayTotals, today);
  return { goal, progress, history: { goal, dayTotals, elapsedRange: progress.elapsedRange, today } };
}

async function getStoredGoal(db: QueryBuilder, goalId: string): Promise<Goal> {
  const goal = (await findRecords(db, 'goal', [goalId])).get(goalId);
  if (!goal) throw new Error(`goal ${goalId} does not exist`);
  return goal;
}

/** Creates a goal that starts today, and returns its id. */
export async function createGoal(writer: Writer, ledgerId: string, fields: GoalFields): Promise<string> {
  const id = writer.createId();
  const terms = getEditedTerms(undefined, fields, toLocalDay(writer.nowMs));
  await writer.saveRecords('goal', [{ id, ledgerId, ...fields, ...terms }]);
  return id;
}

export async function editGoal(
  writer: Writer,
  goalId: string,
  fields: GoalFields,
  formCurrency?: string
): Promise<void> {
  const goal = await getStoredGoal(writer.db, goalId);
  const alignedFields = await alignFormAmounts(writer.db, fields, { ledgerId: goal.ledgerId, formCurrency });
  const terms = getEditedTerms(goal, alignedFields, toLocalDay(writer.nowMs));
  await writer.updateRecord('goal', goalId, { ...alignedFields, ...terms });
}

export async function applyGoalAction(writer: Writer, goalId: string, action: GoalAction): Promise<void> {
  const changes = getActionChanges(await getStoredGoal(writer.db, goalId), action, toLocalDay(writer.nowMs));
  await writer.updateRecord('goal', goalId, changes);
}
