import type { ReactNode } from 'react';

import { useAccountState } from '@/src/hooks/useAccount';
import { useCompetingDefaultLedgers } from '@/src/hooks/useCompetingDefaultLedgers';
import { useSessionExpiryMessage, useSyncTriggers } from '@/src/hooks/useSyncTriggers';

import { DefaultLedgerSheet } from './DefaultLedgerSheet';
import { EarlierDataSheet } from './EarlierDataSheet';

/** Runs sync's background hooks. It renders only when sync needs a decision from the user. */
export function SyncTasks(): ReactNode {
  useSyncTriggers();
  useSessionExpiryMessage();
  const hasEarlierData = useAccountState((state) => state.earlierFileIndexes.length > 0);
  const competingLedgers = useCompetingDefaultLedgers();

  if (hasEarlierData) return <EarlierDataSheet />;
  return competingLedgers.length > 0 ? <DefaultLedgerSheet ledgers={competingLedgers} /> : null;
}
