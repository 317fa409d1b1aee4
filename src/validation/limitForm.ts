import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { MoneyFormat } from '@/core/money/formatMoney';

import { createAmountFieldSchema } from './fields';

/** The output `limit` is in minor units. */
export function createLimitFormSchema(
  t: TFunction,
  format: MoneyFormat
): z.ZodType<{ limit: number }, { limit: string }> {
  return z.object({ limit: createAmountFieldSchema(t, format) });
}
