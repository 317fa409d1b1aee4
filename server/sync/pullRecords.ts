import { type PullQuery, type PullResponse, toSyncRecord } from '@/core/api/sync';

import { getUser } from '@/server/account/users';
import type { ServerContext } from '@/server/context';

import { formatCursor, parseCursor } from './cursor';
import { renewEpochIfBehind } from './epochs';
import { listVersionsAfter } from './recordQueries';

export async function pullRecords(
  { database, clock }: ServerContext,
  userId: string,
  { since, limit }: PullQuery
): Promise<PullResponse> {
  const cursor = parseCursor(since);
  const user = await getUser(database, userId);
  const epoch = await renewEpochIfBehind(database, user, cursor);
  const startPosition = cursor?.epoch === epoch ? cursor.position : 0;

  // One additional row tells whether another page follows.
  const versions = await listVersionsAfter(database, user, startPosition, limit + 1);
  const page = versions.slice(0, limit);
  const position = page.at(-1)?.sequence ?? startPosition;

  return {
    records: page.map(toSyncRecord),
    cursor: formatCursor({ epoch, position, observedCounter: user.syncCounter }),
    hasMore: versions.length > page.length,
    isReset: cursor !== undefined && cursor.epoch !== epoch,
    serverTime: new Date(clock.now()).toISOString(),
  };
}
