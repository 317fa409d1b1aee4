import { randomUUID } from 'node:crypto';

import { getGoalProgress } from '@/core/goals/progress';
import type { DayTotal } from '@/core/totals';
import type { RecordInput } from '@/db/write/writer';

/** A goal of 1,200.00 over the 30 days from 1 March 2026. */
export function buildGoal(overrides: Partial<RecordInput<'goal'>> = {}): RecordInput<'goal'> {
  return {
    id: randomUUID(),
    ledgerId: 'ledger',
    name: 'Road bike',
    targetMinor: 120_000,
    startMinor: 0,
    startDate: '2026-03-01',
    deadline: '2026-03-30',
    backgroundId: 'daybreak',
    pauses: [],
    completedOn: null,
    archived: false,
    ...overrides,
  };
}

export function buildDayTotal(day: string, incomeMinor: number, expenseMinor = 0, loggedCount = 1): DayTotal {
  return { day, incomeMinor, expenseMinor, loggedCount };
}

export function buildGoalHistory(goal: RecordInput<'goal'>, dayTotals: DayTotal[], today: string) {
  return { goal, dayTotals, today, elapsedRange: getGoalProgress(goal, dayTotals, today).elapsedRange };
}
