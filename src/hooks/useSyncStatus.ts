import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { listRejections, type Rejection } from '@/db/sync/pushResults';
import { countPendingChanges, findSyncState, type SyncState } from '@/db/sync/state';
import { getSyncStatus, type SyncStatus } from '@/src/services/sync/syncStatus';

import { useAccountState, useSession } from './useAccount';
import { useDatabaseQuery } from './useDatabase';
import { useIsOnline } from './useIsOnline';

const MAX_LISTED_REJECTIONS = 20;

/** The data is null if the database belongs to no account. */
export function useSyncState(): UseQueryResult<SyncState | null> {
  return useDatabaseQuery({ queryKey: ['syncState'], topics: ['syncState'], query: findSyncState });
}

export function useIsFirstSyncPending(): boolean {
  const isSignedIn = useSession() !== null;
  const lastSyncAt = useSyncState().data?.lastSyncAt;
  return isSignedIn && !lastSyncAt;
}

export function useSyncStatus(): { status: SyncStatus; pendingCount: number } {
  const activity = useAccountState((state) => state.syncActivity);
  const { data: counts } = useDatabaseQuery({
    queryKey: ['pendingChanges'],
    topics: ['syncQueue', 'syncState', 'attachment'],
    query: countPendingChanges,
    subscribed: useIsFocused(),
  });
  return { status: getSyncStatus(activity, useIsOnline(), counts), pendingCount: counts?.pendingCount ?? 0 };
}

export function useRejections(): Rejection[] {
  const { data = [] } = useDatabaseQuery({
    queryKey: ['rejections'],
    topics: ['syncQueue', 'syncState'],
    query: (db) => listRejections(db, MAX_LISTED_REJECTIONS),
  });
  return data;
}
