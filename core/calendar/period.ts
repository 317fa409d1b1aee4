import { addDays, addMonths, getMonth, getMonthRange, getWeekday, type DayRange, type LocalDay } from './day';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface Period extends DayRange {
  unit: PeriodUnit;
}

/** Returns the period that contains `day`. `firstWeekday` is 0 for Sunday through 6 for Saturday. */
export function getPeriod(unit: PeriodUnit, day: LocalDay, firstWeekday: number): Period {
  switch (unit) {
    case 'week': {
      const startDay = addDays(day, -((getWeekday(day) - firstWeekday + 7) % 7));
      return { unit, startDay, endDay: addDays(startDay, 6) };
    }
    case 'month':
      return { unit, ...getMonthRange(getMonth(day)) };
    case 'year': {
      const year = day.slice(0, 4);
      return { unit, startDay: `${year}-01-01`, endDay: `${year}-12-31` };
    }
  }
}

/** Moves `stepCount` periods forward, or backward when it is negative. */
export function shiftPeriod({ unit, startDay }: Period, stepCount: number): Period {
  const shiftedDay =
    unit === 'week' ? addDays(startDay, stepCount * 7) : addMonths(startDay, stepCount * (unit === 'year' ? 12 : 1));
  return getPeriod(unit, shiftedDay, getWeekday(startDay));
}
