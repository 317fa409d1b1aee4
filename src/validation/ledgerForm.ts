import type { TFunction } from 'i18next';
import { z } from 'zod';

import { currencySchema, MAX_LENGTHS } from '@/core/records/fields';
import type { Ledger } from '@/core/records/kinds';

import { createNameFieldSchema } from './fields';

export type LedgerFormValues = Pick<Ledger, 'name' | 'currency'>;

export function createLedgerFormSchema(
  t: TFunction,
  otherLedgers: readonly Ledger[]
): z.ZodType<LedgerFormValues, LedgerFormValues> {
  const isNameAvailable = (name: string): boolean =>
    otherLedgers.every((ledger) => ledger.name.toLowerCase() !== name.toLowerCase());
  return z.object({
    name: createNameFieldSchema(t, MAX_LENGTHS.ledgerName).refine(isNameAvailable, t('ledgers.nameTaken')),
    currency: currencySchema,
  });
}
