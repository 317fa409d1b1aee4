import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getLimitStatus, getUsedPercent } from '@/core/budgets/limits';
import { computePace, type PaceInput } from '@/core/budgets/pace';
import { getMonthRange, listDays } from '@/core/calendar/day';

function buildPaceInput(overrides: Partial<PaceInput>): PaceInput {
  return {
    limitMinor: 30_000,
    spentMinor: 0,
    repeatSpentMinor: 0,
    oneOffSpentMinor: 0,
    variableSpentTodayMinor: 0,
    upcomingRepeats: [],
    ...overrides,
  };
}

test.each([
  [0, 0, 'withinLimit'],
  [15_920, 79, 'withinLimit'],
  [15_999, 79, 'withinLimit'],
  [16_000, 80, 'nearLimit'],
  [19_999, 99, 'nearLimit'],
  [20_000, 100, 'nearLimit'],
  [20_001, 101, 'overLimit'],
  [50_000, 250, 'overLimit'],
])('%i of 20000 is %i percent with status %s', (spentMinor, expectedPercent, expectedStatus) => {
  expect(getUsedPercent(spentMinor, 20_000)).toBe(expectedPercent);
  expect(getLimitStatus(spentMinor, 20_000)).toBe(expectedStatus);
});

// April has 30 days.
describe('safe to spend', () => {
  test('is the remaining amount divided by the remaining days, today included', () => {
    expect(computePace(buildPaceInput({ spentMinor: 10_000 }), '2026-04-21').safeToSpendMinor).toBe(2000);
  });

  test("falls by exactly the amount of today's expenses", () => {
    const input = buildPaceInput({ spentMinor: 10_750, variableSpentTodayMinor: 750 });
    expect(computePace(input, '2026-04-21').safeToSpendMinor).toBe(1250);
  });

  test('excludes the repeats that are still due', () => {
    const input = buildPaceInput({ spentMinor: 10_000, upcomingRepeats: [{ day: '2026-04-28', amountMinor: 5000 }] });
    expect(computePace(input, '2026-04-21').safeToSpendMinor).toBe(1500);
  });

  test('is 0 when the limit is exceeded', () => {
    expect(computePace(buildPaceInput({ spentMinor: 30_001 }), '2026-04-21').safeToSpendMinor).toBe(0);
  });

  test('spent in full on every day adds up to exactly the limit', () => {
    const property = fc.property(fc.integer({ min: 1, max: 9_999_999_999 }), (limitMinor) => {
      let spentMinor = 0;
      for (const day of listDays(getMonthRange('2026-04'))) {
        spentMinor += computePace(buildPaceInput({ limitMinor, spentMinor }), day).safeToSpendMinor;
      }
      expect(spentMinor).toBe(limitMinor);
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe('the run-out day', () => {
  test('extrapolates the daily average', () => {
    const input = buildPaceInput({ limitMinor: 19_000, spentMinor: 10_000 });
    expect(computePace(input, '2026-04-10').runOutDay).toBe('2026-04-19');
  });

  test('is null when the month ends exactly at the limit', () => {
    expect(computePace(buildPaceInput({ spentMinor: 10_000 }), '2026-04-10').runOutDay).toBeNull();
  });

  test('does not extrapolate a repeat', () => {
    const input = buildPaceInput({ spentMinor: 26_000, repeatSpentMinor: 25_000 });
    expect(computePace(input, '2026-04-10').runOutDay).toBeNull();
  });

  test('is the day of an upcoming repeat that exceeds the limit', () => {
    const input = buildPaceInput({ spentMinor: 1000, upcomingRepeats: [{ day: '2026-04-25', amountMinor: 29_000 }] });
    expect(computePace(input, '2026-04-10').runOutDay).toBe('2026-04-25');
  });

  test('is null when the limit is already used up', () => {
    expect(computePace(buildPaceInput({ spentMinor: 30_000 }), '2026-04-10').runOutDay).toBeNull();
  });

  test('is not extrapolated before the third day', () => {
    const input = buildPaceInput({ spentMinor: 6000 });
    expect(computePace(input, '2026-04-02').runOutDay).toBeNull();
    expect(computePace(input, '2026-04-03').runOutDay).toBe('2026-04-15');
  });

  test('is null on the last day of the month', () => {
    expect(computePace(buildPaceInput({ spentMinor: 29_999 }), '2026-04-30').runOutDay).toBeNull();
  });
});

test('the month-end forecast extrapolates variable spending and counts each repeat once', () => {
  const upcomingRepeats = [{ day: '2026-04-20', amountMinor: 500 }];
  const input = buildPaceInput({ spentMinor: 21_000, repeatSpentMinor: 20_000, upcomingRepeats });
  expect(computePace(input, '2026-04-10').projectedMinor).toBe(23_500);
});

describe('the even pace', () => {
  test('is the elapsed share of the limit', () => {
    expect(computePace(buildPaceInput({}), '2026-04-10').evenPaceMinor).toBe(10_000);
  });

  test('counts past repeats in full and spreads only the variable part', () => {
    const upcomingRepeats = [{ day: '2026-04-20', amountMinor: 3000 }];
    const input = buildPaceInput({ spentMinor: 15_000, repeatSpentMinor: 15_000, upcomingRepeats });
    expect(computePace(input, '2026-04-10').evenPaceMinor).toBe(19_000);
  });
});
