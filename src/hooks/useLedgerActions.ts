import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { RelabelPreview } from '@/core/money/relabel';
import { RECORD_KINDS, type Ledger } from '@/core/records/kinds';
import { hasAmounts } from '@/db/queries/ledgerAmounts';
import { changeLedgerCurrency, previewRelabel } from '@/db/queries/ledgerCurrency';
import { createLedger, renameLedger, setDefaultLedger, setLedgerArchived } from '@/db/queries/ledgers';
import { updatePreferences, usePreferencesStore } from '@/src/store/preferencesStore';

import { useDatabaseQuery, useDatabaseWrite, useWriteAndRefetch } from './useDatabase';

export function useCreateLedger(): UseMutationResult<string, Error, Pick<Ledger, 'name' | 'currency'>> {
  return useDatabaseWrite(createLedger);
}

/** Resolves once the ledger list holds the ledger, so a second press of the button cannot create another. */
export function useCreateFirstLedger(): (ledger: Pick<Ledger, 'name' | 'currency'>) => Promise<void> {
  return useWriteAndRefetch(createLedger);
}

export function useRenameLedger(): UseMutationResult<void, Error, Pick<Ledger, 'id' | 'name'>> {
  return useDatabaseWrite(renameLedger);
}

export function useSetLedgerArchived(): UseMutationResult<void, Error, Pick<Ledger, 'id' | 'archived'>> {
  return useDatabaseWrite(async (writer, changes) => {
    await setLedgerArchived(writer, changes);
    // Otherwise restoring the ledger later would also switch to it.
    if (usePreferencesStore.getState().selectedLedgerId === changes.id) updatePreferences({ selectedLedgerId: null });
  });
}

export function useSetDefaultLedger(): UseMutationResult<void, Error, string> {
  return useDatabaseWrite(setDefaultLedger);
}

export function useChangeLedgerCurrency(): UseMutationResult<void, Error, Pick<Ledger, 'id' | 'currency'>> {
  return useDatabaseWrite(changeLedgerCurrency);
}

export function useHasAmounts(ledgerId: string): UseQueryResult<boolean> {
  return useDatabaseQuery({
    queryKey: ['hasAmounts', ledgerId],
    topics: RECORD_KINDS,
    query: (db) => hasAmounts(db, ledgerId),
  });
}

/** Has no data while `currency` is the ledger's own. */
export function useRelabelPreview(ledger: Ledger, currency: string): UseQueryResult<RelabelPreview> {
  return useDatabaseQuery({
    queryKey: ['relabelPreview', ledger.id, ledger.currency, currency],
    topics: RECORD_KINDS,
    query: (db) => previewRelabel(db, ledger, currency),
    enabled: currency !== ledger.currency,
  });
}
