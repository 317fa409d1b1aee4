import { eq, isNotNull } from 'drizzle-orm';

import { toSyncVersion, type PushResponse, type PushResult, type SyncVersion } from '@/core/api/sync';

import { isInList } from '../bulk';
import type { QueryBuilder, Transaction } from '../database';
import { syncQueue } from '../schema/sync';

import type { QueuedVersion } from './queue';
import { updateSyncState } from './state';
import { findVersions, groupByKind, storeVersions } from './versions';

export interface Rejection {
  sequence: number;
  kind: string;
  /** The record's name or note. It can be empty. */
  title: string;
  reason: string;
}

/** Returns the version that the server holds in place of the pushed one, if they differ. */
function findReplacement(pushed: SyncVersion, result: PushResult): SyncVersion | undefined {
  if (result.status === 'stale') return toSyncVersion(result.record);
  if (result.status === 'rejected' || result.updatedAt === undefined) return undefined;
  const stamp = Date.parse(result.updatedAt);
  return { ...pushed, updatedAt: stamp, deletedAt: pushed.deletedAt === null ? null : stamp };
}

/** A record that was edited during the push has a new queue row, so its result has no effect. */
export async function storePushResults(
  transaction: Transaction,
  pushedVersions: readonly QueuedVersion[],
  { results, cursor }: PushResponse
): Promise<void> {
  const { db } = transaction;
  const acknowledgedSequences: number[] = [];
  const replacementsBySequence = new Map<number, SyncVersion>();

  for (const [index, pushed] of pushedVersions.entries()) {
    const result = results[index];
    if (!result) throw new Error(`the response has ${results.length} results for ${pushedVersions.length} records`);
    if (result.status === 'rejected') {
      await db.update(syncQueue).set({ rejection: result.message }).where(eq(syncQueue.sequence, pushed.sequence));
      continue;
    }
    acknowledgedSequences.push(pushed.sequence);
    const replacement = findReplacement(pushed, result);
    if (replacement) replacementsBySequence.set(pushed.sequence, replacement);
  }

  const dequeuedRows = await db
    .delete(syncQueue)
    .where(isInList(syncQueue.sequence, acknowledgedSequences))
    .returning({ sequence: syncQueue.sequence });
  const replacements = dequeuedRows.flatMap(({ sequence }) => replacementsBySequence.get(sequence) ?? []);
  for (const [kind, versions] of groupByKind(replacements)) await storeVersions(transaction, kind, versions);
  await updateSyncState(transaction, { cursor });
}

export async function listRejections(db: QueryBuilder, limit: number): Promise<Rejection[]> {
  const rows = await db.select().from(syncQueue).where(isNotNull(syncQueue.rejection)).limit(limit);
  return Promise.all(
    rows.map(async ({ sequence, kind, recordId, rejection }) => {
      const data = (await findVersions(db, kind, [recordId])).get(recordId)?.data;
      return { sequence, kind, title: String(data?.name ?? data?.note ?? ''), reason: rejection ?? '' };
    })
  );
}
