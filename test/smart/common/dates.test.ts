import { describe, expect, it } from 'vitest';

import {
  buildOccurredAt,
  findDates,
  findTimes,
  getLocaleDateOrder,
  inferDateOrder,
  resolveDate,
} from '@/server/smart/common/dates';

const TODAY = '2027-01-07';

function readDays(text: string, locale = 'en-GB') {
  return findDates(text, { locale }).map((token) => resolveDate(token, 'dayFirst', TODAY));
}

describe('findDates', () => {
  it.each([
    '2026-03-04T10:00:00Z',
    '20260304',
    '04/03/2026',
    '4. 3. 2026',
    '04-03-26',
    '04/03/202615:30',
    '04MAR26',
    '4th March 2026',
    'March 4, 2026',
    'Wed Mar 04 10:00:00 UTC 2026',
    '4 de marzo de 2026',
    '4. März 2026',
    '4 марта 2026',
    '2026年3月4日',
    '2026년 3월 4일',
    '令和8年3月4日',
    '115/03/04',
    '04/03/2569',
    'on 4 Mar 15.00 was paid',
    'Mar 4',
  ])('reads %j as 4 March 2026', (text) => {
    expect(readDays(text)).toEqual(['2026-03-04']);
  });

  it.each(['31/02/2026', '12.50', '1.234.567', '1-800-555-0199', '5 Market Street', '3 ago'])(
    'finds no date in %j',
    (text) => {
      expect(readDays(text)).toEqual([]);
    }
  );

  it.each(['Mar 30 Apr 01', '30 Mar 01 Apr'])('reads %j as two dates', (text) => {
    expect(readDays(text)).toEqual(['2026-03-30', '2026-04-01']);
  });

  it("accepts an abbreviated month without a year in the locale's language", () => {
    expect(readDays('3 ago', 'es-ES')).toEqual(['2026-08-03']);
  });

  it('gives 29 February the latest leap year', () => {
    expect(readDays('29 Feb')).toEqual(['2024-02-29']);
  });
});

describe('findTimes', () => {
  it.each([
    ['15:04', '15:04:00'],
    ['3:04:05 PM', '15:04:05'],
    ['12am', '00:00:00'],
    ['15h04', '15:04:00'],
    ['下午3点04分', '15:04:00'],
    ['25:00', undefined],
  ])('reads %j as %s', (text, expected) => {
    expect(findTimes(text)[0]?.time).toBe(expected);
  });
});

describe('date order', () => {
  it.each([
    ['03/04/2026 13/04/2026', 'dayFirst'],
    ['03/04/2026 04/13/2026', 'monthFirst'],
    ['03/04/2026 2026-04-13', null],
  ])('of %j is %s', (text, expected) => {
    expect(inferDateOrder(findDates(text))).toBe(expected);
  });

  it.each([
    ['en-US', 'monthFirst'],
    ['en_GB', 'dayFirst'],
    ['en-EG', 'dayFirst'],
    ['sv-SE', 'dayFirst'],
    ['ja-JP', 'monthFirst'],
    ['not a locale', 'monthFirst'],
  ])('of the locale %j is %s', (locale, expected) => {
    expect(getLocaleDateOrder(locale)).toBe(expected);
  });
});

describe('buildOccurredAt', () => {
  const now = '2027-01-07T08:30:15-05:00';

  it('attaches the offset of now to a stated time', () => {
    expect(buildOccurredAt('2026-03-01', '23:10', now)).toBe('2026-03-01T23:10:00-05:00');
  });

  it('uses noon for a date without a time', () => {
    expect(buildOccurredAt('2026-03-01', null, now)).toBe('2026-03-01T12:00:00-05:00');
  });

  it('is not later than now for today', () => {
    expect(buildOccurredAt(TODAY, null, now)).toBe('2027-01-07T08:30:00-05:00');
  });

  it('uses the current time for today in the evening', () => {
    expect(buildOccurredAt(TODAY, null, '2027-01-07T19:45:15-05:00')).toBe('2027-01-07T19:45:00-05:00');
  });
});
