import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  combineDayAndTime,
  exceedsFutureLimit,
  getDay,
  getTime,
  type LocalTime,
  type OffsetDateTime,
} from '@/core/calendar/dateTime';
import { toLocalDay, type LocalDay } from '@/core/calendar/day';
import type { Clock } from '@/core/clock';
import type { EntryFields } from '@/core/entries';
import { formatAmountInput, type MoneyFormat } from '@/core/money/formatMoney';
import {
  entryTypeSchema,
  MAX_LENGTHS,
  REPEAT_FREQUENCIES,
  type EntryType,
  type RepeatFrequency,
} from '@/core/records/fields';
import { createSchedule, type RepeatSchedule } from '@/core/repeats';

import { createAmountFieldSchema, createTextFieldSchema } from './fields';

export interface EntryFormValues {
  type: EntryType;
  amount: string;
  /** Empty while no category is selected. */
  categoryId: string;
  note: string;
  day: LocalDay;
  time: LocalTime;
  attachmentKey: string | null;
  frequency: RepeatFrequency | null;
  endDay: LocalDay | null;
}

export interface EntryFormOutput {
  fields: EntryFields;
  schedule?: RepeatSchedule;
}

/** What the editor opens with: a saved entry, or the presets of a new one. */
export type InitialEntry = Pick<EntryFields, 'type' | 'occurredAt'> &
  Partial<EntryFields> & { frequency?: RepeatFrequency };

export interface FormContext {
  t: TFunction;
  format: MoneyFormat;
  clock: Clock;
  formatDay: (day: LocalDay) => string;
}

export interface EntryFormContext extends FormContext {
  initialOccurredAt: OffsetDateTime;
  isNew: boolean;
}

export function createEntryFormValues(entry: InitialEntry, format: MoneyFormat): EntryFormValues {
  return {
    type: entry.type,
    amount: entry.amountMinor === undefined ? '' : formatAmountInput(entry.amountMinor, format),
    categoryId: entry.categoryId ?? '',
    note: entry.note ?? '',
    day: getDay(entry.occurredAt),
    time: getTime(entry.occurredAt),
    attachmentKey: entry.attachmentKey ?? null,
    frequency: entry.frequency ?? null,
    endDay: null,
  };
}

/** An unchanged day and time keep their original offset and seconds, wherever the device is now. */
export function resolveOccurredAt(initialOccurredAt: OffsetDateTime, day: LocalDay, time: LocalTime): OffsetDateTime {
  const isUnchanged = day === getDay(initialOccurredAt) && time === getTime(initialOccurredAt);
  return isUnchanged ? initialOccurredAt : combineDayAndTime(day, time);
}

/** A saved entry repeats only after today, because the user has probably logged the earlier repetitions by hand. */
export function resolveSchedule(
  { day, time, frequency, endDay }: Pick<EntryFormValues, 'day' | 'time' | 'frequency' | 'endDay'>,
  { initialOccurredAt, isNew, clock }: EntryFormContext
): RepeatSchedule | undefined {
  if (frequency === null) return undefined;
  const occurredAt = resolveOccurredAt(initialOccurredAt, day, time);
  return createSchedule(occurredAt, { frequency, endDay }, isNew ? day : toLocalDay(clock.now()));
}

export function createEntryFormSchema(formContext: EntryFormContext): z.ZodType<EntryFormOutput, EntryFormValues> {
  const { t, format, clock, formatDay, initialOccurredAt, isNew } = formContext;

  const contentSchema = z.object({
    type: entryTypeSchema,
    amount: createAmountFieldSchema(t, format),
    categoryId: z.string().min(1, t('entry.errors.categoryRequired')),
    note: createTextFieldSchema(t, MAX_LENGTHS.note).normalize(),
    attachmentKey: z.string().nullable(),
  });

  // A separate schema, because zod skips an object's refinements once its amount has failed.
  const timingSchema = z
    .object({
      day: z.string(),
      time: z.string(),
      frequency: z.enum(REPEAT_FREQUENCIES).nullable(),
      endDay: z.string().nullable(),
    })
    .superRefine((values, context) => {
      const occurredAt = resolveOccurredAt(initialOccurredAt, values.day, values.time);
      if ((isNew || occurredAt !== initialOccurredAt) && exceedsFutureLimit(occurredAt, clock.now())) {
        context.addIssue({ code: 'custom', path: ['day'], message: t('entry.errors.tooFarAhead') });
      }
      const schedule = resolveSchedule(values, formContext);
      if (schedule?.endDay && schedule.endDay < getDay(schedule.startsAt)) {
        const message = t('repeats.errors.endBeforeNext', { day: formatDay(getDay(schedule.startsAt)) });
        context.addIssue({ code: 'custom', path: ['endDay'], message });
      }
    });

  return z
    .intersection(contentSchema, timingSchema)
    .transform(({ type, amount, categoryId, note, attachmentKey, ...timing }) => ({
      fields: {
        type,
        amountMinor: amount,
        categoryId,
        note,
        attachmentKey,
        occurredAt: resolveOccurredAt(initialOccurredAt, timing.day, timing.time),
      },
      schedule: resolveSchedule(timing, formContext),
    }));
}
