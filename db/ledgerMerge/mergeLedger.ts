import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { DEFAULT_CATEGORY_KEYS } from '@/core/defaultCategories';
import { deriveCategoryId } from '@/core/records/derivedIds';
import { getNextStamp } from '@/core/records/stamps';

import { isInList } from '../bulk';
import type { Transaction } from '../database';
import { enqueueRecords, findRecords, storeRecords } from '../queries/records';
import { draftBatches, drafts } from '../schema/drafts';
import { categories, RECORD_TABLES } from '../schema/records';
import { syncQueue } from '../schema/sync';

import { copyDerivedRecords, type CategoryIdMap, type LedgerPair } from './derivedRecords';

/** Of the categories, only custom ones have a random id. */
const KINDS_WITH_RANDOM_IDS = ['category', 'goal', 'repeatRule', 'entry'] as const;

function createCategoryIdMap({ sourceLedgerId, targetLedgerId }: LedgerPair): CategoryIdMap {
  return Object.fromEntries(
    DEFAULT_CATEGORY_KEYS.map((key) => [deriveCategoryId(sourceLedgerId, key), deriveCategoryId(targetLedgerId, key)])
  );
}

function mapCategoryId(column: SQLiteColumn, categoryIdMap: CategoryIdMap): SQL {
  const cases = Object.entries(categoryIdMap).map(([sourceId, targetId]) => sql`when ${sourceId} then ${targetId}`);
  return sql`case ${column} ${sql.join(cases, sql` `)} else ${column} end`;
}

/**
 * A moved record gets the lowest stamp that replaces it. An edit that another device made in the source ledger then
 * still wins, and is moved in turn.
 */
async function moveRecordsOfKind(
  transaction: Transaction,
  kind: (typeof KINDS_WITH_RANDOM_IDS)[number],
  { sourceLedgerId, targetLedgerId }: LedgerPair,
  categoryIdMap: CategoryIdMap
): Promise<void> {
  const { db } = transaction;
  const table = RECORD_TABLES[kind];
  const isInSource = and(
    eq(table.ledgerId, sourceLedgerId),
    isNull(table.deletedAt),
    kind === 'category' ? isNull(categories.defaultKey) : undefined
  );
  if ((await db.$count(table, isInSource)) === 0) return;

  await db.run(
    sql`insert or replace into ${syncQueue} (kind, record_id) select ${kind}, id from ${table} where ${isInSource}`
  );
  const categoryChange = 'categoryId' in table && { categoryId: mapCategoryId(table.categoryId, categoryIdMap) };
  await db
    .update(table)
    .set({ ledgerId: targetLedgerId, updatedAt: sql`${table.updatedAt} + 1`, ...categoryChange })
    .where(isInSource);
  transaction.markChanged(kind);
  transaction.markChanged('syncQueue');
}

async function moveDrafts(
  transaction: Transaction,
  { sourceLedgerId, targetLedgerId }: LedgerPair,
  categoryIdMap: CategoryIdMap
): Promise<void> {
  const { db } = transaction;
  const isInSource = eq(draftBatches.ledgerId, sourceLedgerId);
  if ((await db.$count(draftBatches, isInSource)) === 0) return;

  await db.update(draftBatches).set({ ledgerId: targetLedgerId }).where(isInSource);
  await db
    .update(drafts)
    .set({ categoryId: mapCategoryId(drafts.categoryId, categoryIdMap) })
    .where(isInList(drafts.categoryId, Object.keys(categoryIdMap)));
  transaction.markChanged('draft');
}

/** Moves the source's undeleted records to the target and queues them. Repeating it moves only what has arrived since. */
export async function moveLedgerRecords(transaction: Transaction, ledgerPair: LedgerPair): Promise<void> {
  const categoryIdMap = createCategoryIdMap(ledgerPair);
  await copyDerivedRecords(transaction, ledgerPair, categoryIdMap);
  for (const kind of KINDS_WITH_RANDOM_IDS) await moveRecordsOfKind(transaction, kind, ledgerPair, categoryIdMap);
  await moveDrafts(transaction, ledgerPair, categoryIdMap);
}

/** Moves the source's records to the target and deletes the source. It checks neither the plan nor the currencies. */
export async function mergeLedger(
  transaction: Transaction,
  { nowMs, ...ledgerPair }: LedgerPair & { nowMs: number }
): Promise<void> {
  const { sourceLedgerId } = ledgerPair;
  const source = (await findRecords(transaction.db, 'ledger', [sourceLedgerId])).get(sourceLedgerId);
  if (!source) throw new Error(`ledger ${sourceLedgerId} does not exist`);

  await moveLedgerRecords(transaction, ledgerPair);
  const stamp = getNextStamp(nowMs, source.updatedAt);
  await storeRecords(transaction, 'ledger', [{ ...source, updatedAt: stamp, deletedAt: stamp }]);
  await enqueueRecords(transaction, 'ledger', [sourceLedgerId]);
}
