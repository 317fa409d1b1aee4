import dayjs from 'dayjs';

import { MILLISECONDS_PER_DAY, type LocalDay } from './day';

/**
 * An ISO 8601 date and time with the UTC offset that applied where it was recorded: 2026-03-02T08:00:00+09:00.
 * The date and time parts are what the user saw, and are never converted to another time zone.
 */
export type OffsetDateTime = string;

/** A wall-clock time, as HH:mm. */
export type LocalTime = string;

/** Formats `epochMs` in the device's time zone. */
export function toOffsetDateTime(epochMs: number): OffsetDateTime {
  return dayjs(epochMs).format('YYYY-MM-DDTHH:mm:ssZ');
}

/** Attaches the offset that the device's time zone has on `day`, which can differ from today's offset. */
export function combineDayAndTime(day: LocalDay, time: LocalTime): OffsetDateTime {
  const localDateTime = `${day}T${time}:00`;
  return `${localDateTime}${dayjs(localDateTime).format('Z')}`;
}

export function getDay(dateTime: OffsetDateTime): LocalDay {
  return dateTime.slice(0, 10);
}

export function getTime(dateTime: OffsetDateTime): LocalTime {
  return dateTime.slice(11, 16);
}

/** An entry can be dated at most 24 hours after `nowMs`. */
export function exceedsFutureLimit(dateTime: OffsetDateTime, nowMs: number): boolean {
  return Date.parse(dateTime) > nowMs + MILLISECONDS_PER_DAY;
}
