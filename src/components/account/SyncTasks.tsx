import type { ReactNode } from 'react';

import { useAccountState } from '@/src/hooks/useAccount';
import { useLedgerList } from '@/src/hooks/useCurrentLedger';
import { useSyncState } from '@/src/hooks/useSyncStatus';
import { useDailyPurge, useSessionExpiryMessage, useSyncTriggers } from '@/src/hooks/useSyncTriggers';

import { DefaultLedgerSheet } from './DefaultLedgerSheet';
import { EarlierDataSheet } from './EarlierDataSheet';

/** Runs sync's background hooks. It renders only when sync needs a decision from the user. */
export function SyncTasks(): ReactNode {
  useSyncTriggers();
  useSessionExpiryMessage();
  useDailyPurge();
  const hasEarlierData = useAccountState((state) => state.earlierFileIndexes.length > 0);
  const defaultLedgers = useLedgerList().filter(({ isDefault }) => isDefault);
  const syncState = useSyncState();
  const isMergePending = syncState.isPending || Boolean(syncState.data?.unsyncedLedgerId);

  if (hasEarlierData) return <EarlierDataSheet />;
  return defaultLedgers.length > 1 && !isMergePending ? <DefaultLedgerSheet ledgers={defaultLedgers} /> : null;
}
