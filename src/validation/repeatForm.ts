import { z } from 'zod';

import { toLocalDay } from '@/core/calendar/day';
import { MAX_LENGTHS, REPEAT_FREQUENCIES } from '@/core/records/fields';
import type { RepeatRuleChanges } from '@/core/repeats';

import type { FormContext } from './entryForm';
import { createAmountFieldSchema, createTextFieldSchema } from './fields';

export type RepeatFormValues = Omit<RepeatRuleChanges, 'amountMinor'> & { amount: string };

export function createRepeatFormSchema({
  t,
  format,
  clock,
  formatDay,
}: FormContext): z.ZodType<RepeatRuleChanges, RepeatFormValues> {
  return z
    .object({
      amount: createAmountFieldSchema(t, format),
      categoryId: z.string(),
      note: createTextFieldSchema(t, MAX_LENGTHS.note).normalize(),
      frequency: z.enum(REPEAT_FREQUENCIES),
      nextDay: z.string().refine((day) => day > toLocalDay(clock.now()), t('repeats.errors.nextNotInFuture')),
      endDay: z.string().nullable(),
    })
    .superRefine(({ nextDay, endDay }, context) => {
      if (endDay === null || endDay >= nextDay) return;
      const message = t('repeats.errors.endBeforeNext', { day: formatDay(nextDay) });
      context.addIssue({ code: 'custom', path: ['endDay'], message });
    })
    .transform(({ amount, ...values }) => ({ ...values, amountMinor: amount }));
}
