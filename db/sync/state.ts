import { count, eq } from 'drizzle-orm';

import type { QueryBuilder, Transaction } from '../database';
import { attachments } from '../schema/attachments';
import { syncQueue, syncState } from '../schema/sync';

export type SyncState = typeof syncState.$inferSelect;

export interface PendingCounts {
  /** Records and photos that the server has not acknowledged, including rejected ones. */
  pendingCount: number;
  rejectedCount: number;
}

/** Returns null if the database belongs to no account. */
export async function findSyncState(db: QueryBuilder): Promise<SyncState | null> {
  return (await db.select().from(syncState).get()) ?? null;
}

export async function getSyncState(db: QueryBuilder): Promise<SyncState> {
  const state = await findSyncState(db);
  if (!state) throw new Error('the database belongs to no account');
  return state;
}

export async function updateSyncState(transaction: Transaction, changes: Partial<SyncState>): Promise<void> {
  await transaction.db.update(syncState).set(changes);
  transaction.markChanged('syncState');
}

export async function countPendingChanges(db: QueryBuilder): Promise<PendingCounts> {
  const queueCounts = await db
    .select({ recordCount: count(), rejectedCount: count(syncQueue.rejection) })
    .from(syncQueue)
    .get();
  const photoCount = await db.$count(attachments, eq(attachments.isUploaded, false));
  return { pendingCount: (queueCounts?.recordCount ?? 0) + photoCount, rejectedCount: queueCounts?.rejectedCount ?? 0 };
}
