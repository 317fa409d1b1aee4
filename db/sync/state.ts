import { eq, isNotNull } from 'drizzle-orm';

import type { QueryBuilder, Transaction } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import { attachments } from '../schema/attachments';
import { syncQueue, syncState } from '../schema/sync';

export type SyncState = typeof syncState.$inferSelect;

export interface PendingCounts {
  /** Records and photos that the server has not acknowledged, including rejected ones. */
  pendingCount: number;
  rejectedCount: number;
}

const getSyncStateQuery = definePreparedQuery((db) => db.select().from(syncState));

/** Returns null if the database belongs to no account. */
export async function findSyncState(db: QueryBuilder): Promise<SyncState | null> {
  return (await getSyncStateQuery(db).get()) ?? null;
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

/** It runs after each pushed batch. Without a condition, SQLite counts by pages and reads no rows. */
export async function countPendingChanges(db: QueryBuilder): Promise<PendingCounts> {
  const recordCount = await db.$count(syncQueue);
  const photoCount = await db.$count(attachments, eq(attachments.isUploaded, false));
  const rejectedCount = await db.$count(syncQueue, isNotNull(syncQueue.rejection));
  return { pendingCount: recordCount + photoCount, rejectedCount };
}
