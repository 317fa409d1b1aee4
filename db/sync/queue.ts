import { and, asc, eq, gt, sql } from 'drizzle-orm';

import type { SyncVersion } from '@/core/api/sync';
import { RECORD_KINDS } from '@/core/records/kinds';

import { isInList } from '../bulk';
import type { QueryBuilder, Transaction } from '../database';
import { attachments } from '../schema/attachments';
import { RECORD_TABLES } from '../schema/records';
import { rawRecords, syncQueue } from '../schema/sync';

import { findVersions, groupByKind } from './versions';

export interface QueuedVersion extends SyncVersion {
  /** The number of the queue row, which exists only until the record is edited again. */
  sequence: number;
}

/**
 * Returns the oldest queued versions after `afterSequence`. It needs no transaction: a record that is edited between
 * the statements gets a new queue row, so it is pushed again.
 */
export async function listQueuedVersions(
  db: QueryBuilder,
  afterSequence: number,
  limit: number
): Promise<QueuedVersion[]> {
  const rows = await db
    .select({ sequence: syncQueue.sequence, kind: syncQueue.kind, recordId: syncQueue.recordId })
    .from(syncQueue)
    .where(gt(syncQueue.sequence, afterSequence))
    .orderBy(asc(syncQueue.sequence))
    .limit(limit);

  const queuedVersions: QueuedVersion[] = [];
  for (const [kind, kindRows] of groupByKind(rows)) {
    const recordIds = kindRows.map(({ recordId }) => recordId);
    const versions = await findVersions(db, kind, recordIds);
    for (const { recordId, sequence } of kindRows) {
      const version = versions.get(recordId);
      if (version) queuedVersions.push({ ...version, sequence });
    }
  }
  return queuedVersions.sort((first, second) => first.sequence - second.sequence);
}

/** It reports `syncState`, because the topic `syncQueue` means that there is something new to push. */
export async function dequeueRecords(transaction: Transaction, kind: string, ids: readonly string[]): Promise<void> {
  await transaction.db.delete(syncQueue).where(and(eq(syncQueue.kind, kind), isInList(syncQueue.recordId, ids)));
  transaction.markChanged('syncState');
}

/** Queues every record and photo, for a server that may have none of them. */
export async function enqueueAllData(transaction: Transaction): Promise<void> {
  const { db } = transaction;
  const insertion = sql`insert or replace into ${syncQueue} (kind, record_id)`;
  for (const kind of RECORD_KINDS) await db.run(sql`${insertion} select ${kind}, id from ${RECORD_TABLES[kind]}`);
  await db.run(sql`${insertion} select kind, id from ${rawRecords}`);
  await db.update(attachments).set({ isUploaded: false }).where(eq(attachments.isUploaded, true));
  transaction.markChanged('syncQueue');
}
