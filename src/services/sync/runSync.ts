import { listKeysToDownload, listKeysToUpload } from '@/db/sync/photoQueue';
import { listQueuedVersions } from '@/db/sync/queue';
import { getSyncState, updateSyncState } from '@/db/sync/state';

import { downloadPhoto, uploadPhoto } from './photoTransfers';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncContext } from './syncContext';

/**
 * Exchanges all records and photos with the server. Every step commits on its own, so a run that fails or is killed
 * continues where it stopped. Runs on one database must not overlap.
 */
export async function runSync(context: SyncContext): Promise<void> {
  const { database, clock } = context;
  let pushedSequence = 0;

  // The pull after a push finds a ledger that another device pushed at the same time, and merging it queues more.
  async function drainQueue(): Promise<void> {
    while ((await listQueuedVersions(database.db, pushedSequence, 1)).length > 0) {
      pushedSequence = await pushChanges(context, pushedSequence);
      await pullChanges(context);
    }
  }

  // Photos can take minutes, so entries that are logged meanwhile are pushed between them.
  async function transferPhotos(keys: string[], transferPhoto: typeof uploadPhoto): Promise<void> {
    for (const key of keys) {
      await transferPhoto(context, key);
      await drainQueue();
    }
  }

  await pullChanges(context);
  await drainQueue();
  await transferPhotos(await listKeysToUpload(database.db), uploadPhoto);
  await transferPhotos(await listKeysToDownload(database.db), downloadPhoto);

  await database.runTransaction(async (transaction) => {
    const { clockOffsetMs } = await getSyncState(transaction.db);
    await updateSyncState(transaction, { lastSyncAt: clock.now() + clockOffsetMs });
  });
}
