import { SYNC_LIMITS } from '@/core/api/sync';
import { and, eq, isNotNull, lte, notExists, or, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { QueryExecutor } from '@/server/db/database';
import { photos, rateLimits, records, sessions, signInCodes, usedIdTokens } from '@/server/db/schema';
import { DAY_MS } from '@/server/durations';

/** Leaves locked rows to the next run, so the purge cannot deadlock with a push or with another process's purge. */
function matchUnlockedRows(table: PgTable, condition: SQL | undefined): SQL {
  return sql`ctid = any(array(select ctid from ${table} where ${condition} for update skip locked))`;
}

/** The id, stamps and sequence number remain, so a device that returns later neither keeps nor revives the record. */
async function purgeTombstones(executor: QueryExecutor, cutoffMs: number): Promise<void> {
  const isExpired = and(
    isNotNull(records.deletedAt),
    isNotNull(records.data),
    // The server bounds only `updatedAt`, so `deletedAt` alone could postpone the purge indefinitely.
    or(lte(records.deletedAt, cutoffMs), lte(records.updatedAt, cutoffMs))
  );
  await executor.update(records).set({ data: null, attachmentKey: null }).where(matchUnlockedRows(records, isExpired));
}

async function purgePhotos(executor: QueryExecutor, cutoffMs: number): Promise<void> {
  const references = executor
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.userId, photos.userId), eq(records.attachmentKey, photos.key)));
  const isExpired = and(lte(photos.lastUsedAt, new Date(cutoffMs)), notExists(references));
  await executor.delete(photos).where(matchUnlockedRows(photos, isExpired));
}

/** Idempotent, and safe to run in several processes at once. */
export async function purgeExpiredData(executor: QueryExecutor, nowMs: number): Promise<void> {
  const cutoffMs = nowMs - SYNC_LIMITS.retentionDays * DAY_MS;
  await purgeTombstones(executor, cutoffMs);
  await purgePhotos(executor, cutoffMs);

  for (const table of [sessions, signInCodes, usedIdTokens]) {
    await executor.delete(table).where(lte(table.expiresAt, new Date(nowMs)));
  }
  await executor.delete(rateLimits).where(lte(rateLimits.expire, nowMs));
}
