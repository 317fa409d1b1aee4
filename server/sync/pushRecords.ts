import type { PushRequest, PushResponse } from '@/core/api/sync';
import type { RecordVersion } from '@/core/records/versions';
import { eq } from 'drizzle-orm';

import { lockUser, type User } from '@/server/account/users';
import type { ServerContext } from '@/server/context';
import { type QueryExecutor, runTransaction } from '@/server/db/database';
import { restamps, users } from '@/server/db/schema';
import { markPhotosUsed } from '@/server/media/photos';

import { advanceCursor, formatCursor, parseCursor } from './cursor';
import { renewEpochIfBehind } from './epochs';
import { mergePush } from './mergePush';
import { parseRecord } from './parseRecord';
import { findRestamps, findVersions, getAttachmentKey, upsertVersions } from './recordQueries';

/** Stores `versions` under the user's next sequence numbers, and returns the new value of the counter. */
async function appendVersions(transaction: QueryExecutor, user: User, versions: RecordVersion[]): Promise<number> {
  if (versions.length === 0) return user.syncCounter;

  const sequencedVersions = versions.map((version, index) => ({ ...version, sequence: user.syncCounter + index + 1 }));
  const syncCounter = user.syncCounter + versions.length;
  await upsertVersions(transaction, user.id, sequencedVersions);
  await transaction.update(users).set({ syncCounter }).where(eq(users.id, user.id));
  return syncCounter;
}

export function pushRecords(
  { database, clock }: ServerContext,
  userId: string,
  request: PushRequest
): Promise<PushResponse> {
  const cursor = parseCursor(request.cursor);
  const parsedRecords = request.records.map(parseRecord);
  const ids = parsedRecords.flatMap((record) => (record.status === 'valid' ? record.version.id : []));

  return runTransaction(database, async (transaction) => {
    // The lock makes sequence numbers become visible in ascending order. With timestamps or a PostgreSQL sequence, a
    // pull could pass the rows of a slower transaction that has not committed yet.
    const user = await lockUser(transaction, userId);
    await renewEpochIfBehind(transaction, user, cursor);

    const nowMs = clock.now();
    const { results, changedVersions, replacedVersions, newRestamps } = mergePush({
      parsedRecords,
      storedVersions: await findVersions(transaction, userId, ids),
      storedRestamps: await findRestamps(transaction, userId, ids),
      nowMs,
    });

    const observedCounter = await appendVersions(transaction, user, changedVersions);
    if (newRestamps.length > 0) {
      await transaction.insert(restamps).values(newRestamps.map((restamp) => ({ userId, ...restamp })));
    }
    const replacedPhotoKeys = replacedVersions.flatMap((version) => getAttachmentKey(version) ?? []);
    await markPhotosUsed(transaction, userId, replacedPhotoKeys, nowMs);

    return {
      results,
      cursor: cursor && formatCursor(advanceCursor(cursor, user, observedCounter)),
      serverTime: new Date(nowMs).toISOString(),
    };
  });
}
