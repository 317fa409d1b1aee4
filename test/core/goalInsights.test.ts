import { describe, expect, test } from 'vitest';

import { listDays } from '@/core/calendar/day';
import { listMonthWeeks } from '@/core/calendar/monthWeeks';
import { forecastGoal } from '@/core/goals/forecast';
import { getGoalProgress } from '@/core/goals/progress';
import { countStreakDays } from '@/core/goals/streak';
import { getGoalTrend } from '@/core/goals/trend';
import { buildDayTotal, buildGoal, buildGoalHistory } from '@/test/support/goals';

function buildDailyTotals(startDay, endDay, incomeMinor, expenseMinor = 0) {
  return listDays({ startDay, endDay }).map((day) => buildDayTotal(day, incomeMinor, expenseMinor));
}

function getForecast(goal, dayTotals, today) {
  return forecastGoal(buildGoalHistory(goal, dayTotals, today), getGoalProgress(goal, dayTotals, today).savedMinor);
}

describe('streak', () => {
  const dayTotals = buildDailyTotals('2026-03-02', '2026-03-04', 0, 500);

  test('includes today once it is logged', () => {
    expect(countStreakDays(buildGoalHistory(buildGoal(), dayTotals, '2026-03-04'))).toBe(3);
  });

  test('continues while today is not logged yet', () => {
    expect(countStreakDays(buildGoalHistory(buildGoal(), dayTotals, '2026-03-05'))).toBe(3);
  });

  test('ends with a missed day', () => {
    expect(countStreakDays(buildGoalHistory(buildGoal(), dayTotals, '2026-03-06'))).toBe(0);
  });

  test('ends with a day that has only generated entries', () => {
    const totalsWithRepeat = [...dayTotals, buildDayTotal('2026-03-05', 0, 500, 0)];
    expect(countStreakDays(buildGoalHistory(buildGoal(), totalsWithRepeat, '2026-03-06'))).toBe(0);
  });

  test('continues across a pause', () => {
    const goal = buildGoal({ pauses: [{ startDay: '2026-03-05', resumeDay: '2026-03-09' }] });
    expect(countStreakDays(buildGoalHistory(goal, dayTotals, '2026-03-09'))).toBe(3);
  });
});

describe('forecast', () => {
  test('needs seven closed days', () => {
    expect(getForecast(buildGoal(), buildDailyTotals('2026-03-01', '2026-03-07', 4000), '2026-03-07').kind).toBe(
      'insufficientData'
    );
  });

  test('is the deadline when the pace equals the plan', () => {
    expect(getForecast(buildGoal(), buildDailyTotals('2026-03-01', '2026-03-07', 4000), '2026-03-08')).toEqual({
      kind: 'estimated',
      finishDay: '2026-03-30',
      dailyPaceMinor: 4000,
    });
  });

  test("of a new goal uses the ledger's earlier entries", () => {
    expect(getForecast(buildGoal(), buildDailyTotals('2026-02-01', '2026-02-28', 12_000), '2026-03-01')).toMatchObject({
      finishDay: '2026-03-10',
    });
  });

  test('has no date when the income was spent, although it was credited', () => {
    const dayTotals = [buildDayTotal('2026-03-01', 90_000), ...buildDailyTotals('2026-03-02', '2026-03-10', 0, 10_000)];
    expect(getForecast(buildGoal(), dayTotals, '2026-03-11').kind).toBe('unreachable');
  });

  test('counts from the net savings when they are lower than the credits', () => {
    const dayTotals = [buildDayTotal('2026-03-01', 100_000), buildDayTotal('2026-03-02', 0, 60_000)];
    expect(getForecast(buildGoal(), dayTotals, '2026-03-11')).toMatchObject({ finishDay: '2026-03-30' });
  });

  test('ignores the pace of more than a month ago', () => {
    const goal = buildGoal({ deadline: '2026-12-31' });
    expect(getForecast(goal, [buildDayTotal('2026-03-01', 90_000)], '2026-04-02').kind).toBe('unreachable');
  });

  test('has no date beyond 50 years', () => {
    const goal = buildGoal({ targetMinor: 9_999_999_999 });
    expect(getForecast(goal, [buildDayTotal('2026-03-01', 1)], '2026-03-20').kind).toBe('unreachable');
  });
});

describe('trend', () => {
  test('is empty until a day has closed', () => {
    expect(getGoalTrend(buildGoalHistory(buildGoal(), [], '2026-03-01'))).toEqual([]);
  });

  test('compares the saved amount with equal daily amounts', () => {
    const history = buildGoalHistory(
      buildGoal({ startMinor: 30_000 }),
      [buildDayTotal('2026-03-02', 7000)],
      '2026-03-03'
    );
    expect(getGoalTrend(history)).toEqual([
      { day: '2026-03-01', savedMinor: 30_000, plannedMinor: 30_000 },
      { day: '2026-03-02', savedMinor: 30_000, plannedMinor: 33_000 },
      { day: '2026-03-03', savedMinor: 37_000, plannedMinor: 36_000 },
    ]);
  });

  test('of an expired goal ends with a plan equal to the target', () => {
    expect(getGoalTrend(buildGoalHistory(buildGoal(), [], '2026-09-01')).at(-1).plannedMinor).toBe(120_000);
  });

  test('of a five-year goal has 31 points', () => {
    expect(getGoalTrend(buildGoalHistory(buildGoal({ deadline: '2031-03-01' }), [], '2031-02-01'))).toHaveLength(31);
  });
});

test.each([
  [0, '2026-03-01', '2026-04-04'],
  [1, '2026-02-23', '2026-04-05'],
])('with first weekday %i, the calendar of March 2026 spans %s to %s', (firstWeekday, startDay, endDay) => {
  expect(listMonthWeeks('2026-03', firstWeekday).flat()).toEqual(listDays({ startDay, endDay }));
});
