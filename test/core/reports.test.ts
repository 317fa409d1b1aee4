import { describe, expect, test } from 'vitest';

import { getPeriod, type PeriodUnit } from '@/core/calendar/period';
import { computeChange, getComparisonRange } from '@/core/reports/comparison';
import { computeTrend } from '@/core/reports/trend';

const MONDAY = 1;

function buildDayTotal(day: string, expenseMinor: number) {
  return { day, expenseMinor, incomeMinor: 0, loggedCount: 1 };
}

describe('the comparison range', () => {
  test.each<[PeriodUnit, string, string, string]>([
    ['week', '2026-03-11', '2026-03-02', '2026-03-04'],
    ['month', '2026-03-15', '2026-02-01', '2026-02-15'],
    ['month', '2026-01-01', '2025-12-01', '2025-12-01'],
    ['year', '2028-02-29', '2027-01-01', '2027-02-28'],
  ])('of the %s in progress on %s is %s to %s', (unit, today, startDay, endDay) => {
    expect(getComparisonRange(getPeriod(unit, today, MONDAY), today)).toEqual({ startDay, endDay, isPartial: true });
  });

  test.each(['2026-03-30', '2026-03-31', '2026-06-10'])('of March is all of February on %s', (today) => {
    const range = getComparisonRange(getPeriod('month', '2026-03-01', MONDAY), today);
    expect(range).toEqual({ startDay: '2026-02-01', endDay: '2026-02-28', isPartial: false });
  });
});

test.each([
  [15_000, 10_000, 50],
  [7500, 10_000, 25],
  [0, 10_000, 100],
  [1, 10_000, null],
  [10_001, 10_000, null],
  [10_000, 0, null],
  [500_000, 100, null],
])('a change to %i from %i has the percentage %s', (currentMinor, previousMinor, percent) => {
  expect(computeChange(currentMinor, previousMinor)).toEqual({
    differenceMinor: currentMinor - previousMinor,
    percent,
  });
});

describe('the trend', () => {
  function listExpenses(unit: PeriodUnit, today: string, dayTotals: ReturnType<typeof buildDayTotal>[]) {
    return computeTrend(getPeriod(unit, today, MONDAY), dayTotals, today).map(({ expenseMinor }) => expenseMinor);
  }

  test('of a month is cumulative and ends today', () => {
    const dayTotals = [buildDayTotal('2026-03-02', 500), buildDayTotal('2026-03-04', 200)];
    expect(listExpenses('month', '2026-03-05', dayTotals)).toEqual([0, 500, 500, 700, 700]);
  });

  test('includes an entry dated tomorrow', () => {
    expect(listExpenses('month', '2026-03-01', [buildDayTotal('2026-03-02', 500)])).toEqual([0, 500]);
  });

  test('of a year has one sum per elapsed month', () => {
    const dayTotals = [
      buildDayTotal('2026-01-01', 500),
      buildDayTotal('2026-01-31', 200),
      buildDayTotal('2026-03-01', 40),
    ];
    expect(listExpenses('year', '2026-03-15', dayTotals)).toEqual([700, 0, 40]);
  });
});
