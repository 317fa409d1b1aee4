import { getDay, type OffsetDateTime } from './calendar/dateTime';
import { addDays, addMonths, countDaysBetween, type DayRange, type LocalDay } from './calendar/day';
import { deriveOccurrenceId, deriveSuccessorRuleId } from './records/derivedIds';
import type { RepeatFrequency } from './records/fields';
import type { RecordData, RepeatRule } from './records/kinds';

export type RepeatSchedule = Pick<RepeatRule, 'frequency' | 'startsAt' | 'anchorDay' | 'endDay'>;

export interface RunningRule {
  rule: RepeatRule;
  nextDay: LocalDay;
}

interface Interval {
  maxDayCount: number;
  addIntervals(day: LocalDay, intervalCount: number): LocalDay;
}

const INTERVALS: Record<RepeatFrequency, Interval> = {
  weekly: { maxDayCount: 7, addIntervals: (day, count) => addDays(day, count * 7) },
  biweekly: { maxDayCount: 14, addIntervals: (day, count) => addDays(day, count * 14) },
  monthly: { maxDayCount: 31, addIntervals: addMonths },
  yearly: { maxDayCount: 366, addIntervals: (day, count) => addMonths(day, count * 12) },
};

/** Returns the first day after `afterDay` that is a whole number of intervals from `anchorDay`. */
function getNextIntervalDay(frequency: RepeatFrequency, anchorDay: LocalDay, afterDay: LocalDay): LocalDay {
  const { maxDayCount, addIntervals } = INTERVALS[frequency];
  let intervalCount = Math.max(0, Math.floor(countDaysBetween(anchorDay, afterDay) / maxDayCount));
  while (addIntervals(anchorDay, intervalCount) <= afterDay) intervalCount += 1;
  return addIntervals(anchorDay, intervalCount);
}

/** Returns the first occurrence after `afterDay`, or null if the schedule ends before it. */
export function getNextOccurrenceDay(schedule: RepeatSchedule, afterDay: LocalDay): LocalDay | null {
  const { frequency, startsAt, anchorDay, endDay } = schedule;
  const startDay = getDay(startsAt);
  const nextDay = afterDay < startDay ? startDay : getNextIntervalDay(frequency, anchorDay ?? startDay, afterDay);
  return endDay === null || nextDay <= endDay ? nextDay : null;
}

/** Returns the days of `range` on which the schedule has an occurrence, oldest first. */
export function listOccurrenceDays(schedule: RepeatSchedule, range: DayRange): LocalDay[] {
  const days: LocalDay[] = [];
  let day = getNextOccurrenceDay(schedule, addDays(range.startDay, -1));
  while (day !== null && day <= range.endDay) {
    days.push(day);
    day = getNextOccurrenceDay(schedule, day);
  }
  return days;
}

/** Returns the days of all occurrences up to and including `today`. */
export function listDueDays(schedule: RepeatSchedule, today: LocalDay): LocalDay[] {
  return listOccurrenceDays(schedule, { startDay: getDay(schedule.startsAt), endDay: today });
}

/** Returns the last of `listDueDays` without computing the others. */
export function getLatestDueDay(schedule: RepeatSchedule, today: LocalDay): LocalDay | undefined {
  const endDay = limitEndDay(schedule, today);
  const startDay = addDays(endDay, -INTERVALS[schedule.frequency].maxDayCount);
  return listOccurrenceDays(schedule, { startDay, endDay }).at(-1);
}

/** Returns the earlier of the schedule's end and `day`. */
export function limitEndDay({ endDay }: RepeatSchedule, day: LocalDay): LocalDay {
  return endDay !== null && endDay < day ? endDay : day;
}

/** Returns the rules that have an occurrence after `today`, soonest first. */
export function selectRunningRules(rules: readonly RepeatRule[], today: LocalDay): RunningRule[] {
  return rules
    .flatMap((rule) => {
      const nextDay = getNextOccurrenceDay(rule, today);
      return nextDay === null ? [] : [{ rule, nextDay }];
    })
    .sort((first, second) => first.nextDay.localeCompare(second.nextDay));
}

/** Returns the ids of each changed repeat's rules: its first rule, followed by the successors. */
export function listRuleChains(ruleIds: readonly string[]): string[][] {
  const successorIds = new Map(ruleIds.map((id) => [id, deriveSuccessorRuleId(id)]));
  const allSuccessorIds = new Set(successorIds.values());

  function getChain(id: string): string[] {
    const successorId = successorIds.get(id);
    return successorId === undefined ? [] : [id, ...getChain(successorId)];
  }

  const firstIds = ruleIds.filter((id) => !allSuccessorIds.has(id));
  return firstIds.map(getChain).filter((chain) => chain.length > 1);
}

/** Keeps the time and the offset of `dateTime`, so the result does not depend on the device's time zone. */
function replaceDay(dateTime: OffsetDateTime, day: LocalDay): OffsetDateTime {
  return day + dateTime.slice(day.length);
}

/** Returns the schedule that repeats an entry dated `occurredAt`. Its first occurrence is after `afterDay`. */
export function createSchedule(
  occurredAt: OffsetDateTime,
  { frequency, endDay }: Pick<RepeatSchedule, 'frequency' | 'endDay'>,
  afterDay: LocalDay = getDay(occurredAt)
): RepeatSchedule {
  const anchorDay = getDay(occurredAt);
  const startDay = getNextIntervalDay(frequency, anchorDay, afterDay > anchorDay ? afterDay : anchorDay);
  return { frequency, startsAt: replaceDay(occurredAt, startDay), anchorDay, endDay };
}

interface ScheduleChanges extends Pick<RepeatSchedule, 'frequency' | 'endDay'> {
  nextDay: LocalDay;
}

export type RepeatRuleChanges = ScheduleChanges & Pick<RepeatRule, 'amountMinor' | 'categoryId' | 'note'>;

/** Returns the schedule that continues `schedule` from `nextDay`. It keeps the anchor if `nextDay` still fits it. */
export function continueSchedule(
  schedule: RepeatSchedule,
  { frequency, nextDay, endDay }: ScheduleChanges
): RepeatSchedule {
  const anchorDay = schedule.anchorDay ?? getDay(schedule.startsAt);
  const fitsAnchor = getNextIntervalDay(frequency, anchorDay, addDays(nextDay, -1)) === nextDay;
  return {
    frequency,
    startsAt: replaceDay(schedule.startsAt, nextDay),
    anchorDay: fitsAnchor ? anchorDay : null,
    endDay,
  };
}

/** The result depends only on `rule` and `day`, so every device generates the same entry. */
export function buildOccurrence(rule: RepeatRule, day: LocalDay): RecordData<'entry'> & { id: string } {
  return {
    id: deriveOccurrenceId(rule.id, day),
    ledgerId: rule.ledgerId,
    type: rule.type,
    amountMinor: rule.amountMinor,
    categoryId: rule.categoryId,
    occurredAt: replaceDay(rule.startsAt, day),
    note: rule.note,
    source: 'manual',
    attachmentKey: null,
    repeatRuleId: rule.id,
    isAutomatic: true,
  };
}
