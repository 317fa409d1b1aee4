import { getMonthRange, listDays, type LocalDay, type LocalMonth } from './day';
import { getPeriod, shiftPeriod } from './period';

/** Returns the whole weeks that overlap `month`, including their days in the adjacent months. */
export function listMonthWeeks(month: LocalMonth, firstWeekday: number): LocalDay[][] {
  const { startDay, endDay } = getMonthRange(month);
  const weeks: LocalDay[][] = [];
  for (let week = getPeriod('week', startDay, firstWeekday); week.startDay <= endDay; week = shiftPeriod(week, 1)) {
    weeks.push(listDays(week));
  }
  return weeks;
}
