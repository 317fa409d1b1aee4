import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { DEFAULT_CATEGORY_KEYS } from '@/core/defaultCategories';
import { getDecimalShift } from '@/core/money/relabel';
import { deriveCategoryId } from '@/core/records/derivedIds';
import { getNextStamp } from '@/core/records/stamps';

import { isInList } from '../bulk';
import type { QueryBuilder, Transaction } from '../database';
import { buildShiftAssignments, sampleBlockedAmounts } from '../queries/ledgerAmounts';
import { getLedger } from '../queries/ledgers';
import { enqueueRecords, storeRecords } from '../queries/records';
import { draftBatches, drafts } from '../schema/drafts';
import { categories, RECORD_TABLES } from '../schema/records';
import { syncQueue } from '../schema/sync';

import {
  copyDerivedRecords,
  hasBlockedCopies,
  type CategoryIdMap,
  type LedgerMapping,
  type LedgerPair,
} from './derivedRecords';

/** Of the categories, only custom ones have a random id. */
const KINDS_WITH_RANDOM_IDS = ['category', 'goal', 'repeatRule', 'entry'] as const;

async function createLedgerMapping(
  db: QueryBuilder,
  { sourceLedgerId, targetLedgerId }: LedgerPair
): Promise<LedgerMapping> {
  const source = await getLedger(db, sourceLedgerId);
  const target = await getLedger(db, targetLedgerId);
  const decimalShift = getDecimalShift(source.currency, target.currency);
  const categoryIdMap = Object.fromEntries(
    DEFAULT_CATEGORY_KEYS.map((key) => [deriveCategoryId(sourceLedgerId, key), deriveCategoryId(targetLedgerId, key)])
  );
  return { sourceLedgerId, targetLedgerId, categoryIdMap, decimalShift };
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
  { sourceLedgerId, targetLedgerId, categoryIdMap, decimalShift }: LedgerMapping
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
  const amountChanges = buildShiftAssignments(kind, decimalShift);
  await db
    .update(table)
    .set({ ledgerId: targetLedgerId, updatedAt: sql`${table.updatedAt} + 1`, ...categoryChange, ...amountChanges })
    .where(isInSource);
  transaction.markChanged(kind);
  transaction.markChanged('syncQueue');
}

async function moveDrafts(
  transaction: Transaction,
  { sourceLedgerId, targetLedgerId, categoryIdMap }: LedgerMapping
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

async function hasBlockedAmounts(db: QueryBuilder, mapping: LedgerMapping): Promise<boolean> {
  const { sourceLedgerId: ledgerId, decimalShift } = mapping;
  if (decimalShift === 0) return false;
  const { count } = await sampleBlockedAmounts(db, { ledgerId, kinds: KINDS_WITH_RANDOM_IDS }, decimalShift);
  return count > 0 || hasBlockedCopies(db, mapping);
}

/**
 * Moves the source's undeleted records to the target and queues them. Each amount keeps its displayed number; if one
 * does not fit the target's currency, nothing moves. Repeating it moves only what has arrived since.
 */
export async function moveLedgerRecords(
  transaction: Transaction,
  ledgerPair: LedgerPair
): Promise<'moved' | 'blocked'> {
  const mapping = await createLedgerMapping(transaction.db, ledgerPair);
  if (await hasBlockedAmounts(transaction.db, mapping)) return 'blocked';

  await copyDerivedRecords(transaction, mapping);
  for (const kind of KINDS_WITH_RANDOM_IDS) await moveRecordsOfKind(transaction, kind, mapping);
  await moveDrafts(transaction, mapping);
  return 'moved';
}

/** Deletes the source and moves its records to the target. It does not check the plan. */
export async function mergeLedger(
  transaction: Transaction,
  { nowMs, ...ledgerPair }: LedgerPair & { nowMs: number }
): Promise<void> {
  // The deletion is queued before the records, so that other devices do not show both ledgers during a long push.
  const source = await getLedger(transaction.db, ledgerPair.sourceLedgerId);
  const stamp = getNextStamp(nowMs, source.updatedAt);
  await storeRecords(transaction, 'ledger', [{ ...source, updatedAt: stamp, deletedAt: stamp }]);
  await enqueueRecords(transaction, 'ledger', [source.id]);

  if ((await moveLedgerRecords(transaction, ledgerPair)) === 'blocked') {
    throw new RangeError(`an amount of ledger ${source.id} does not fit the currency of the target ledger`);
  }
}
