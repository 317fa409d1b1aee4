import type { TFunction } from 'i18next';
import { z } from 'zod';

import { addMonths, type DayRange, type LocalDay } from '@/core/calendar/day';
import type { GoalFields } from '@/core/goals/changes';
import type { MoneyFormat } from '@/core/money/formatMoney';
import { MAX_LENGTHS } from '@/core/records/fields';
import type { Goal } from '@/core/records/kinds';

import { createAmountFieldSchema, createNameFieldSchema } from './fields';

const MAX_GOAL_YEAR_COUNT = 50;

export interface GoalFormValues {
  name: string;
  target: string;
  start: string;
  deadline: LocalDay;
  backgroundId: string;
}

type StoredDates = Pick<Goal, 'startDate' | 'deadline'>;

/** The deadlines that the user can select. `goal` is undefined for a new goal. */
export function getDeadlineRange(today: LocalDay, goal?: StoredDates): DayRange {
  const startDay = goal && goal.startDate > today ? goal.startDate : today;
  return { startDay, endDay: addMonths(today, MAX_GOAL_YEAR_COUNT * 12) };
}

export function createGoalFormSchema(
  t: TFunction,
  format: MoneyFormat,
  today: LocalDay,
  goal?: StoredDates
): z.ZodType<GoalFields, GoalFormValues> {
  const { startDay, endDay } = getDeadlineRange(today, goal);
  return z
    .object({
      name: createNameFieldSchema(t, MAX_LENGTHS.goalName),
      target: createAmountFieldSchema(t, format),
      start: createAmountFieldSchema(t, format, 0),
      deadline: z
        .string()
        // A finished goal can be renamed without a new deadline.
        .refine((day) => day >= startDay || day === goal?.deadline, t('goals.editor.deadlineInPast'))
        .refine((day) => day <= endDay, t('goals.editor.deadlineTooFar', { years: MAX_GOAL_YEAR_COUNT })),
      backgroundId: z.string(),
    })
    .transform(({ target, start, ...fields }) => ({ ...fields, targetMinor: target, startMinor: start }))
    .refine(({ startMinor, targetMinor }) => startMinor < targetMinor, {
      path: ['start'],
      error: t('goals.editor.startTooLarge'),
    });
}
