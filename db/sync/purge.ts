import { and, eq, exists, isNull, lte } from 'drizzle-orm';

import { SYNC_LIMITS } from '@/core/api/sync';
import { MILLISECONDS_PER_DAY } from '@/core/calendar/day';
import { RECORD_KINDS } from '@/core/records/kinds';

import type { Transaction } from '../database';
import { enqueueRecords, storeRecords } from '../queries/records';
import { categories, entries, RECORD_TABLES } from '../schema/records';

import { findSyncState } from './state';
import { getIds, storeVersions } from './versions';

/** A deleted category that has entries is shown as archived. Storing it that way keeps its name past the purge. */
export async function archiveUsedCategories(transaction: Transaction, cutoffMs: number): Promise<void> {
  const { db } = transaction;
  const entriesOfCategory = db
    .select({ id: entries.id })
    .from(entries)
    .where(
      and(eq(entries.ledgerId, categories.ledgerId), eq(entries.categoryId, categories.id), isNull(entries.deletedAt))
    );
  const usedCategories = await db
    .select()
    .from(categories)
    .where(and(lte(categories.deletedAt, cutoffMs), exists(entriesOfCategory)));
  const archivedCategories = usedCategories.map((category) => ({
    ...category,
    archived: true,
    deletedAt: null,
    updatedAt: category.updatedAt + 1,
  }));
  await storeRecords(transaction, 'category', archivedCategories);
  await enqueueRecords(transaction, 'category', getIds(archivedCategories));
}

/** Removes the content of records that were deleted 30 days ago, and keeps their ids and stamps, as the server does. */
export async function purgeDeletedRecords(transaction: Transaction, deviceNowMs: number): Promise<void> {
  const clockOffsetMs = (await findSyncState(transaction.db))?.clockOffsetMs ?? 0;
  const cutoffMs = deviceNowMs + clockOffsetMs - SYNC_LIMITS.retentionDays * MILLISECONDS_PER_DAY;
  await archiveUsedCategories(transaction, cutoffMs);

  for (const kind of RECORD_KINDS.filter((kind) => kind !== 'ledger')) {
    const table = RECORD_TABLES[kind];
    const expiredRows = await transaction.db
      .select({ id: table.id, updatedAt: table.updatedAt, deletedAt: table.deletedAt })
      .from(table)
      .where(lte(table.deletedAt, cutoffMs));
    const tombstones = expiredRows.map((row) => ({ ...row, kind, data: null }));
    await storeVersions(transaction, kind, tombstones);
  }
}
