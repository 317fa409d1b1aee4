import type { PendingCounts } from '@/db/sync/state';

import type { SyncActivity } from './syncScheduler';

export type SyncStatus = 'offline' | 'syncing' | 'failed' | 'rejected' | 'pending' | 'synced';

/** `counts` is undefined while it loads. */
export function getSyncStatus(
  activity: SyncActivity,
  isOnline: boolean,
  counts: PendingCounts | undefined
): SyncStatus {
  if (!isOnline) return 'offline';
  if (activity === 'failed') return 'failed';
  if (activity === 'running' || !counts) return 'syncing';
  if (counts.rejectedCount > 0) return 'rejected';
  return counts.pendingCount > 0 ? 'pending' : 'synced';
}
