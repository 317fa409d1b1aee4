import { pushResponseSchema, SYNC_LIMITS, toSyncRecord, type PushRequest } from '@/core/api/sync';
import { storePushResults } from '@/db/sync/pushResults';
import { listQueuedVersions, type QueuedVersion } from '@/db/sync/queue';
import { getSyncState } from '@/db/sync/state';
import { hasErrorCode } from '@/src/services/api/requestError';

import type { SyncContext } from './syncContext';

/** A batch that is too large for the server or for a slow connection is retried at a quarter of its size. */
const BATCH_SIZE_DIVISOR = 4;
const MIN_DIVISIBLE_BATCH_SIZE = 100;

async function pushBatch({ api, database, token, signal }: SyncContext, batch: QueuedVersion[]): Promise<void> {
  const { cursor } = await getSyncState(database.db);
  const json: PushRequest = { records: batch.map(toSyncRecord), cursor };
  const response = await api.requestJson(
    { method: 'POST', path: '/sync/push', json, token, signal },
    pushResponseSchema
  );
  await database.runTransaction((transaction) => storePushResults(transaction, batch, response));
}

/**
 * Pushes the queue rows after `afterSequence`, and returns the number of the last one. Rejected records stay queued, so
 * the position in the queue is what prevents sending them again in the same run.
 */
export async function pushChanges(
  context: SyncContext,
  afterSequence: number,
  batchSize: number = SYNC_LIMITS.maxPushRecordCount
): Promise<number> {
  const { db } = context.database;
  let pushedSequence = afterSequence;
  let batch = await listQueuedVersions(db, pushedSequence, batchSize);
  try {
    for (let lastVersion = batch.at(-1); lastVersion; lastVersion = batch.at(-1)) {
      // The next batch is read while the server handles this one.
      [, batch] = await Promise.all([
        pushBatch(context, batch),
        listQueuedVersions(db, lastVersion.sequence, batchSize),
      ]);
      pushedSequence = lastVersion.sequence;
    }
  } catch (error) {
    if (!hasErrorCode(error, 'timeout', 'request_too_large') || batch.length < MIN_DIVISIBLE_BATCH_SIZE) throw error;
    return pushChanges(context, pushedSequence, Math.ceil(batch.length / BATCH_SIZE_DIVISOR));
  }
  return pushedSequence;
}
