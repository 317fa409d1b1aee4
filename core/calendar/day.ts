import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A calendar date without a time zone, as YYYY-MM-DD. Values compare correctly as strings. */
export type LocalDay = string;

/** A calendar month, as YYYY-MM. */
export type LocalMonth = string;

/** Both ends are inclusive. */
export interface DayRange {
  startDay: LocalDay;
  endDay: LocalDay;
}

export const MILLISECONDS_PER_DAY = 86_400_000;

const DAY_FORMAT = 'YYYY-MM-DD';

/** Returns the date of `epochMs` in the device's time zone. */
export function toLocalDay(epochMs: number): LocalDay {
  // Every list row calls this on every render, and dayjs's `format` is several times slower.
  const offsetMs = new Date(epochMs).getTimezoneOffset() * 60_000;
  return new Date(epochMs - offsetMs).toISOString().slice(0, 10);
}

// Date arithmetic runs in UTC, where every day has 24 hours.
export function addDays(day: LocalDay, dayCount: number): LocalDay {
  return new Date(Date.parse(day) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 February. */
export function addMonths(day: LocalDay, monthCount: number): LocalDay {
  return dayjs.utc(day).add(monthCount, 'month').format(DAY_FORMAT);
}

/** Returns `endDay` minus `startDay` in days; 0 when they are equal. */
export function countDaysBetween(startDay: LocalDay, endDay: LocalDay): number {
  return (Date.parse(endDay) - Date.parse(startDay)) / MILLISECONDS_PER_DAY;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(day: LocalDay): number {
  return new Date(day).getUTCDay();
}

export function getMonth(day: LocalDay): LocalMonth {
  return day.slice(0, 7);
}

export function getMonthRange(month: LocalMonth): DayRange {
  const startDay = `${month}-01`;
  return { startDay, endDay: addDays(addMonths(startDay, 1), -1) };
}

export function listDays({ startDay, endDay }: DayRange): LocalDay[] {
  return Array.from({ length: countDaysBetween(startDay, endDay) + 1 }, (_, index) => addDays(startDay, index));
}
