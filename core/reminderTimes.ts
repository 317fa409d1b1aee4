import { combineDayAndTime, type LocalTime } from './calendar/dateTime';
import { addDays, listDays, toLocalDay, type LocalDay } from './calendar/day';

/** iOS keeps at most 64 pending notifications per app. */
const SCHEDULED_DAY_COUNT = 60;

/** iOS rejects a notification whose time passes while it is being scheduled. */
const MIN_LEAD_TIME_MS = 5000;

/**
 * Returns the upcoming reminder times in epoch milliseconds, without those on `loggedDays`.
 * Each day needs its own notification, because a repeating one cannot skip a day.
 */
export function listReminderTimes(time: LocalTime, loggedDays: readonly LocalDay[], nowMs: number): number[] {
  const today = toLocalDay(nowMs);
  return listDays({ startDay: today, endDay: addDays(today, SCHEDULED_DAY_COUNT - 1) })
    .filter((day) => !loggedDays.includes(day))
    .map((day) => Date.parse(combineDayAndTime(day, time)))
    .filter((timeMs) => timeMs >= nowMs + MIN_LEAD_TIME_MS);
}
