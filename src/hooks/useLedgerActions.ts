import type { UseMutationResult } from '@tanstack/react-query';

import type { Ledger } from '@/core/records/kinds';
import { createLedger } from '@/db/queries/ledgers';

import { useDatabaseWrite } from './useDatabase';

export function useCreateLedger(): UseMutationResult<string, Error, Pick<Ledger, 'name' | 'currency'>> {
  return useDatabaseWrite(createLedger);
}
