import { randomUUID } from 'node:crypto';

import {
  pullQuerySchema,
  type PullResponse,
  pushRequestSchema,
  type PushResponse,
  SYNC_LIMITS,
  toSyncRecord,
} from '@/core/api/sync';
import { DAY_MS } from '@/server/durations';
import { advanceCursor, formatCursor, isCursorAhead, parseCursor } from '@/server/sync/cursor';
import { getRecordKey, mergePush } from '@/server/sync/mergePush';
import { parseRecord } from '@/server/sync/parseRecord';

import { type FakeRoutes, parseJsonBody } from './fakeHttp';
import { type FakeAccount, type FakeState, requireAccount } from './fakeState';

function receiveCursor(account: FakeAccount, text: string | undefined) {
  const cursor = parseCursor(text);
  if (cursor && isCursorAhead(cursor, account)) account.syncEpoch = randomUUID();
  return cursor;
}

export function purgeTombstones({ accounts, clock }: FakeState) {
  const cutoffMs = clock.now() - SYNC_LIMITS.retentionDays * DAY_MS;
  for (const version of accounts.flatMap(({ versionsByKey }) => Object.values(versionsByKey))) {
    if (version.deletedAt !== null && version.deletedAt <= cutoffMs) version.data = null;
  }
}

/** Validation and merging are the real server's functions, which do no I/O. Only the storage is replaced. */
export function createSyncRoutes(state: FakeState): FakeRoutes {
  const getServerTime = () => new Date(state.clock.now()).toISOString();

  return {
    'POST /sync/push'(request): PushResponse {
      const { account } = requireAccount(state, request);
      const body = parseJsonBody(pushRequestSchema, request);
      const cursor = receiveCursor(account, body.cursor);
      const { results, changedVersions, newRestamps } = mergePush({
        parsedRecords: body.records.map(parseRecord),
        storedVersions: Object.values(account.versionsByKey),
        storedRestamps: account.restamps,
        nowMs: state.clock.now(),
      });

      const nextCursor =
        cursor && formatCursor(advanceCursor(cursor, account, account.syncCounter + changedVersions.length));
      account.restamps.push(...newRestamps);
      for (const version of changedVersions) {
        account.syncCounter += 1;
        account.versionsByKey[getRecordKey(version)] = { ...version, sequence: account.syncCounter };
      }
      return { results, cursor: nextCursor, serverTime: getServerTime() };
    },

    'GET /sync/pull'(request): PullResponse {
      const { account } = requireAccount(state, request);
      const { since, limit } = pullQuerySchema.parse(request.query);
      const cursor = receiveCursor(account, since);
      const { syncEpoch: epoch, syncCounter: observedCounter } = account;
      const startPosition = cursor?.epoch === epoch ? cursor.position : 0;
      const versions = Object.values(account.versionsByKey)
        .filter(({ sequence }) => sequence > startPosition)
        .sort((first, second) => first.sequence - second.sequence);
      const page = versions.slice(0, limit);

      return {
        records: page.map(toSyncRecord),
        cursor: formatCursor({ epoch, position: page.at(-1)?.sequence ?? startPosition, observedCounter }),
        hasMore: versions.length > page.length,
        isReset: cursor !== undefined && cursor.epoch !== epoch,
        serverTime: getServerTime(),
      };
    },
  };
}
