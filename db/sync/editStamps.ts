import { and, eq, sql } from 'drizzle-orm';

import type { RecordKind, RecordMetadata } from '@/core/records/kinds';
import { getNextStamp } from '@/core/records/stamps';

import type { QueryBuilder, Transaction } from '../database';
import { RECORD_TABLES } from '../schema/records';
import { syncQueue, unverifiedEdits } from '../schema/sync';

/** Times are on the server's clock. */
export interface ClockMeasurement {
  measuredAt: number;
  /** Null for the first measurement. */
  previousMeasuredAt: number | null;
  /** The new clock offset minus the previous one. */
  offsetChangeMs: number;
}

export async function trackEdits(
  db: QueryBuilder,
  kind: RecordKind,
  replacedRecords: readonly RecordMetadata[],
  editedAt: number
): Promise<void> {
  if (replacedRecords.length === 0) return;
  const stampsById = Object.fromEntries(replacedRecords.map(({ id, updatedAt }) => [id, updatedAt]));
  await db.run(sql`
    insert into ${unverifiedEdits} (kind, record_id, edited_at, replaced_stamp)
    select ${kind}, key, ${editedAt}, value from json_each(${JSON.stringify(stampsById)}) where true
    on conflict do update set edited_at = excluded.edited_at`);
}

/**
 * An unverified edit happened between the two measurements. If `editedAt` is outside that interval, the clock had
 * already changed, so the new offset applies. If that does not fit either, the edit counts as made now.
 */
function estimateEditTime(
  editedAt: number,
  { measuredAt, previousMeasuredAt, offsetChangeMs }: ClockMeasurement
): number {
  const shiftedTime = editedAt + offsetChangeMs;
  const candidates = previousMeasuredAt === null ? [shiftedTime, editedAt] : [editedAt, shiftedTime];
  return candidates.find((time) => time >= (previousMeasuredAt ?? 0) && time <= measuredAt) ?? measuredAt;
}

/** Restamps queued edits that were made under a wrong clock, so that they neither beat later edits nor lose to earlier ones. */
export async function correctEditStamps(transaction: Transaction, measurement: ClockMeasurement): Promise<void> {
  const { db } = transaction;
  const queuedEdits = await db
    .select({ edit: unverifiedEdits })
    .from(unverifiedEdits)
    .innerJoin(
      syncQueue,
      and(eq(syncQueue.kind, unverifiedEdits.kind), eq(syncQueue.recordId, unverifiedEdits.recordId))
    );

  for (const { edit } of queuedEdits) {
    const editTime = estimateEditTime(edit.editedAt, measurement);
    if (editTime === edit.editedAt) continue;
    const table = RECORD_TABLES[edit.kind];
    const stamp = getNextStamp(editTime, edit.replacedStamp);
    await db
      .update(table)
      .set({ updatedAt: stamp, deletedAt: sql`iif(${table.deletedAt} is null, null, ${stamp})` })
      .where(eq(table.id, edit.recordId));
  }
  await db.delete(unverifiedEdits);
}
