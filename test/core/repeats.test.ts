import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '@/core/calendar/day';
import { REPEAT_FREQUENCIES } from '@/core/records/fields';
import {
  continueSchedule,
  createSchedule,
  getNextOccurrenceDay,
  listDueDays,
  listOccurrenceDays,
} from '@/core/repeats';

function buildSchedule(frequency, entryDay, endDay = null) {
  return createSchedule(`${entryDay}T09:00:00+01:00`, { frequency, endDay });
}

test.each([
  ['weekly', '2026-03-22', ['2026-03-29', '2026-04-05']],
  ['biweekly', '2026-12-20', ['2027-01-03', '2027-01-17']],
  ['monthly', '2026-01-31', ['2026-02-28', '2026-03-31', '2026-04-30']],
  ['yearly', '2024-02-29', ['2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']],
])('a %s repeat of an entry on %s falls on %j', (frequency, entryDay, expectedDays) => {
  expect(listDueDays(buildSchedule(frequency, entryDay), expectedDays.at(-1))).toEqual(expectedDays);
});

test('the end day is inclusive', () => {
  expect(listDueDays(buildSchedule('weekly', '2026-03-01', '2026-03-15'), '2027-01-01')).toEqual([
    '2026-03-08',
    '2026-03-15',
  ]);
});

test('a schedule that ends before it starts has no occurrence', () => {
  expect(getNextOccurrenceDay(buildSchedule('monthly', '2026-03-01', '2026-03-15'), '2026-03-01')).toBeNull();
});

test('a schedule continued from the last day of February returns to the 31st', () => {
  const schedule = continueSchedule(buildSchedule('monthly', '2026-01-31'), {
    frequency: 'monthly',
    nextDay: '2026-02-28',
    endDay: null,
  });

  expect(listDueDays(schedule, '2026-03-31')).toEqual(['2026-02-28', '2026-03-31']);
});

test('a schedule continued from another day of the month keeps that day', () => {
  const schedule = continueSchedule(buildSchedule('monthly', '2026-01-31'), {
    frequency: 'monthly',
    nextDay: '2026-02-20',
    endDay: null,
  });

  expect(listDueDays(schedule, '2026-03-31')).toEqual(['2026-02-20', '2026-03-20']);
});

test('the days of a range are the days since the start that fall within it', () => {
  const dayArbitrary = fc.nat(4000).map((offset) => addDays('2020-01-01', offset));
  fc.assert(
    fc.property(fc.constantFrom(...REPEAT_FREQUENCIES), dayArbitrary, dayArbitrary, (frequency, entryDay, startDay) => {
      const schedule = buildSchedule(frequency, entryDay);
      const endDay = addDays(startDay, 400);
      const expectedDays = listDueDays(schedule, endDay).filter((day) => day >= startDay);

      expect(listOccurrenceDays(schedule, { startDay, endDay })).toEqual(expectedDays);
    }),
    { seed: 31 }
  );
});
