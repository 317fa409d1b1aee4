import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { RecordKind, RecordMetadata } from '@/core/records/kinds';
import { SEED_STAMP } from '@/core/records/stamps';

import type { QueryBuilder } from '../database';
import { RECORD_TABLES } from '../schema/records';
import { syncQueue, unverifiedEdits } from '../schema/sync';

/** A smaller correction can be the latency of the request that measured the clock. */
const MIN_CORRECTION_MS = 10_000;

interface Edits {
  kind: RecordKind;
  ids: readonly string[];
  replacedRecords: readonly RecordMetadata[];
  editedAt: number;
}

/** Times are on the server's clock. */
interface ClockMeasurement {
  measuredAt: number;
  /** Null for the first measurement. */
  previousMeasuredAt: number | null;
  /** The new clock offset minus the previous one. */
  offsetChangeMs: number;
}

export async function trackEdits(db: QueryBuilder, { kind, ids, replacedRecords, editedAt }: Edits): Promise<void> {
  const replacedStamps = new Map(replacedRecords.map(({ id, updatedAt }) => [id, updatedAt]));
  const rowsJson = JSON.stringify(ids.map((id) => [id, replacedStamps.get(id) ?? SEED_STAMP]));
  await db.run(sql`
    insert into ${unverifiedEdits} (kind, record_id, edited_at, replaced_stamp)
    select ${kind}, value ->> 0, ${editedAt}, value ->> 1 from json_each(${rowsJson}) where true
    on conflict do update set edited_at = excluded.edited_at`);
}

/**
 * An unverified edit happened between the two measurements. If its time is outside that interval, the clock had
 * already changed, so the new offset applies. If that does not fit either, the edit counts as made now.
 */
function estimateEditTime({ measuredAt, previousMeasuredAt, offsetChangeMs }: ClockMeasurement): SQL {
  const storedTime = sql`${unverifiedEdits.editedAt}`;
  const shiftedTime = sql`${storedTime} + ${offsetChangeMs}`;
  const candidates = previousMeasuredAt === null ? [shiftedTime, storedTime] : [storedTime, shiftedTime];
  const cases = candidates.map(
    (time) => sql`when ${time} between ${previousMeasuredAt ?? 0} and ${measuredAt} then ${time}`
  );
  return sql`(case ${sql.join(cases, sql` `)} else ${measuredAt} end)`;
}

/** Restamps queued edits made under a wrong clock, so that they neither beat later edits nor lose to earlier ones. */
export async function correctEditStamps(db: QueryBuilder, measurement: ClockMeasurement): Promise<void> {
  const { kind: editKind, recordId, editedAt, replacedStamp } = unverifiedEdits;
  const editTime = estimateEditTime(measurement);

  for (const { kind } of await db.selectDistinct({ kind: editKind }).from(unverifiedEdits)) {
    const table = RECORD_TABLES[kind];
    const corrections = db
      .select({ recordId, stamp: sql`max(${editTime}, ${replacedStamp} + 1)`.as('stamp') })
      .from(unverifiedEdits)
      .innerJoin(syncQueue, and(eq(syncQueue.kind, editKind), eq(syncQueue.recordId, recordId)))
      .where(and(eq(editKind, kind), sql`abs(${editTime} - ${editedAt}) > ${MIN_CORRECTION_MS}`))
      .as('corrections');
    await db
      .update(table)
      .set({
        updatedAt: sql`${corrections.stamp}`,
        deletedAt: sql`iif(${table.deletedAt} is null, null, ${corrections.stamp})`,
      })
      .from(corrections)
      .where(eq(table.id, corrections.recordId));
  }
  await db.delete(unverifiedEdits);
}
