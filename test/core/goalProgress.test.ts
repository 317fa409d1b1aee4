import { describe, expect, test } from 'vitest';

import { listDays } from '@/core/calendar/day';
import { getGoalDay } from '@/core/goals/goalDays';
import { getDeadlineForLength } from '@/core/goals/plan';
import { getGoalProgress } from '@/core/goals/progress';
import { buildDayTotal, buildGoal, buildGoalHistory } from '@/test/support/goals';

const goal = buildGoal();

describe('daily plan', () => {
  test.each([
    ['2026-03-30', 30, 4000],
    ['2026-03-31', 31, 3871],
    ['2026-03-01', 1, 120_000],
  ])('a deadline of %s leaves %i days at %i each', (deadline, daysLeft, requiredTodayMinor) => {
    expect(getGoalProgress(buildGoal({ deadline }), [], '2026-03-01')).toMatchObject({ daysLeft, requiredTodayMinor });
  });

  test.each([
    ['thirtyDays', '2026-03-30'],
    ['threeMonths', '2026-05-31'],
    ['sixMonths', '2026-08-31'],
    ['oneYear', '2027-02-28'],
  ] as const)('the length %s includes today', (length, expectedDeadline) => {
    expect(getDeadlineForLength(length, '2026-03-01')).toBe(expectedDeadline);
  });

  test('the starting amount reduces the required amount', () => {
    expect(getGoalProgress(buildGoal({ startMinor: 30_000 }), [], '2026-03-01').requiredTodayMinor).toBe(3000);
  });

  test('a day before the start date is not part of the plan', () => {
    const progress = getGoalProgress(goal, [buildDayTotal('2026-02-28', 5000)], '2026-02-28');
    expect(progress).toMatchObject({ state: 'active', daysLeft: 30, todayStatus: null, pendingCreditMinor: 0 });
  });
});

describe('credits', () => {
  const dayTotals = [buildDayTotal('2026-03-02', 10_000, 3000)];

  test('today is pending until it has an entry', () => {
    expect(getGoalProgress(goal, [], '2026-03-02').todayStatus).toBe('pending');
  });

  test("today's credit is not saved before day close", () => {
    expect(getGoalProgress(goal, dayTotals, '2026-03-02')).toMatchObject({
      todayStatus: 'credited',
      pendingCreditMinor: 7000,
      savedMinor: 0,
    });
  });

  test('a closed day adds its income minus its expenses', () => {
    expect(getGoalProgress(goal, dayTotals, '2026-03-03')).toMatchObject({ savedMinor: 7000, pendingCreditMinor: 0 });
  });

  test('an entry dated tomorrow has no effect today', () => {
    expect(getGoalProgress(goal, dayTotals, '2026-03-01')).toEqual(getGoalProgress(goal, [], '2026-03-01'));
  });

  test('an entry before the start date has no effect', () => {
    expect(getGoalProgress(goal, [buildDayTotal('2026-02-28', 5000)], '2026-03-03')).toEqual(
      getGoalProgress(goal, [], '2026-03-03')
    );
  });

  test('a day with more expenses than income is credited with 0', () => {
    const history = buildGoalHistory(goal, [buildDayTotal('2026-03-01', 100, 900)], '2026-03-02');
    expect(getGoalDay(history, '2026-03-01')).toEqual({ status: 'credited', creditedMinor: 0 });
  });

  test('a closed day without entries is missed', () => {
    expect(getGoalProgress(goal, [], '2026-03-02').isYesterdayMissed).toBe(true);
  });

  test('the day before the start date is not missed', () => {
    expect(getGoalProgress(goal, [], '2026-03-01').isYesterdayMissed).toBe(false);
  });

  test('paused days are neither credited nor missed', () => {
    const pausedGoal = buildGoal({ pauses: [{ startDay: '2026-03-02', resumeDay: '2026-03-04' }] });
    expect(getGoalProgress(pausedGoal, dayTotals, '2026-03-04')).toMatchObject({
      savedMinor: 0,
      isYesterdayMissed: false,
      todayStatus: 'pending',
    });
  });
});

describe('state', () => {
  test('a goal is active on its deadline', () => {
    expect(getGoalProgress(goal, [], '2026-03-30').state).toBe('active');
  });

  test('a goal expires after its deadline and gets no later credit', () => {
    expect(getGoalProgress(goal, [buildDayTotal('2026-03-31', 500_000)], '2026-04-02')).toMatchObject({
      state: 'expired',
      savedMinor: 0,
    });
  });

  test('the credit of the deadline day can achieve the goal', () => {
    expect(getGoalProgress(goal, [buildDayTotal('2026-03-30', 120_000)], '2026-03-31').state).toBe('achieved');
  });

  test('achievement stops further credit', () => {
    const dayTotals = [
      buildDayTotal('2026-03-02', 130_000),
      buildDayTotal('2026-03-03', 5000),
      buildDayTotal('2026-03-05', 5000),
    ];
    expect(getGoalProgress(goal, dayTotals, '2026-03-05')).toMatchObject({
      achievedOn: '2026-03-02',
      savedMinor: 130_000,
      pendingCreditMinor: 0,
      isYesterdayMissed: false,
    });
  });

  test.each([120_000, 150_000])('a starting amount of %i achieves the goal without any credit', (startMinor) => {
    const progress = getGoalProgress(buildGoal({ startMinor }), [buildDayTotal('2026-03-01', 5000)], '2026-03-01');
    expect(progress).toMatchObject({
      state: 'achieved',
      savedMinor: startMinor,
      pendingCreditMinor: 0,
      requiredTodayMinor: 0,
    });
  });

  test.each([
    ['2026-03-30', 'paused'],
    ['2026-03-31', 'expired'],
  ])('with an open pause, the state on %s is %s', (today, expectedState) => {
    const pausedGoal = buildGoal({ pauses: [{ startDay: '2026-03-20', resumeDay: null }] });
    expect(getGoalProgress(pausedGoal, [], today).state).toBe(expectedState);
  });

  test('the day of a manual completion is the last day that is credited', () => {
    const dayTotals = [buildDayTotal('2026-03-05', 700), buildDayTotal('2026-03-06', 900)];
    expect(getGoalProgress(buildGoal({ completedOn: '2026-03-05' }), dayTotals, '2026-04-10')).toMatchObject({
      state: 'achieved',
      savedMinor: 700,
    });
  });

  test('archiving takes precedence over achievement', () => {
    expect(getGoalProgress(buildGoal({ archived: true, completedOn: '2026-03-02' }), [], '2026-03-05').state).toBe(
      'archived'
    );
  });
});

describe('net savings', () => {
  test('a monthly salary that is spent completely overstates the savings', () => {
    const days = listDays({ startDay: '2026-03-01', endDay: '2026-03-30' });
    const dayTotals = days.map((day, index) => buildDayTotal(day, index === 0 ? 300_000 : 0, 10_000));
    const progress = getGoalProgress(
      buildGoal({ targetMinor: 500_000, deadline: '2026-06-30' }),
      dayTotals,
      '2026-03-31'
    );
    expect(progress).toMatchObject({ savedMinor: 290_000, netSavingsMinor: 0, isOverstated: true });
  });

  test('the savings are not overstated while no day lost money', () => {
    const dayTotals = [buildDayTotal('2026-03-01', 900, 200), buildDayTotal('2026-03-02', 500, 100)];
    expect(getGoalProgress(buildGoal({ startMinor: 5000 }), dayTotals, '2026-03-02').isOverstated).toBe(false);
  });
});
