import { afterEach, describe, expect, test, vi } from 'vitest';

import { combineDayAndTime, exceedsFutureLimit, getDay, toOffsetDateTime } from '@/core/calendar/dateTime';
import { formatDay } from '@/core/calendar/formatDate';
import { getPeriod, shiftPeriod } from '@/core/calendar/period';

afterEach(() => vi.unstubAllEnvs());

describe('local days', () => {
  test('a morning in Hong Kong belongs to the local day, not the UTC day', () => {
    vi.stubEnv('TZ', 'Asia/Hong_Kong');

    expect(toOffsetDateTime(Date.parse('2026-04-28T23:30:00Z'))).toBe('2026-04-29T07:30:00+08:00');
  });

  test.each([
    ['2026-01-15', '2026-01-15T23:30:00+01:00'],
    ['2026-07-15', '2026-07-15T23:30:00+02:00'],
  ])('%s in Berlin gets the offset of that date', (day, expected) => {
    vi.stubEnv('TZ', 'Europe/Berlin');

    expect(combineDayAndTime(day, '23:30')).toBe(expected);
  });

  test('an entry from Tokyo is displayed on the same day in Los Angeles', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');

    expect(formatDay(getDay('2026-03-02T08:00:00+09:00'), 'en-US')).toBe('Mar 2, 2026');
  });

  test.each([
    ['2026-03-16T12:00:00Z', false],
    ['2026-03-16T12:01:00Z', true],
  ])('exceedsFutureLimit(%s) is %s one day earlier at noon', (dateTime, expected) => {
    expect(exceedsFutureLimit(dateTime, Date.parse('2026-03-15T12:00:00Z'))).toBe(expected);
  });
});

describe('periods', () => {
  test.each([
    [1, '2026-02-23', '2026-03-01'],
    [0, '2026-03-01', '2026-03-07'],
  ])('with first weekday %d, Sunday 1 March 2026 is in the week %s to %s', (firstWeekday, startDay, endDay) => {
    expect(getPeriod('week', '2026-03-01', firstWeekday)).toMatchObject({ startDay, endDay });
  });

  test('stepping from 31 January visits each following month', () => {
    const january = getPeriod('month', '2026-01-31', 0);

    expect([1, 2, 3].map((stepCount) => shiftPeriod(january, stepCount).endDay)).toEqual([
      '2026-02-28',
      '2026-03-31',
      '2026-04-30',
    ]);
  });

  test('stepping a week keeps its first weekday', () => {
    expect(shiftPeriod(getPeriod('week', '2026-01-01', 1), -1).startDay).toBe('2025-12-22');
  });
});
