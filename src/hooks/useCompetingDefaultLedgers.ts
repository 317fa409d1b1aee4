import { useEffect } from 'react';

import type { Ledger } from '@/core/records/kinds';
import { updatePreferences, usePreferencesStore } from '@/src/store/preferencesStore';

import { useLedgerList } from './useCurrentLedger';
import { useSyncState } from './useSyncStatus';

/** The default ledgers that sync could not merge, among which the user must choose. Usually empty. */
export function useCompetingDefaultLedgers(): Ledger[] {
  const defaultLedgers = useLedgerList().filter(({ isDefault }) => isDefault);
  const syncState = useSyncState();
  const unsyncedLedgerId = syncState.data?.unsyncedLedgerId;

  // Otherwise the arrival of the account's ledger could switch an open form to another currency.
  useEffect(() => {
    const { selectedLedgerId } = usePreferencesStore.getState();
    if (unsyncedLedgerId && selectedLedgerId === null) updatePreferences({ selectedLedgerId: unsyncedLedgerId });
  }, [unsyncedLedgerId]);

  const isMergePending = syncState.isPending || Boolean(unsyncedLedgerId);
  return defaultLedgers.length > 1 && !isMergePending ? defaultLedgers : [];
}
