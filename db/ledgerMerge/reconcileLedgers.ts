import { asc, eq } from 'drizzle-orm';

import type { Ledger } from '@/core/records/kinds';
import { getNextStamp } from '@/core/records/stamps';

import type { QueryBuilder, Transaction } from '../database';
import { getLedger, listLedgers } from '../queries/ledgers';
import { enqueueRecords, storeRecords } from '../queries/records';
import { ledgers, RECORD_TABLES } from '../schema/records';
import { dequeueRecords } from '../sync/queue';
import { getIds } from '../sync/versions';

import { mergeLedger, moveLedgerRecords } from './mergeLedger';
import { findMergeTargets, hasSameNameAndCurrency } from './mergeTargets';

interface ReconcileOptions {
  /** A default ledger that no other device has. */
  unsyncedLedgerId: string | null;
  nowMs: number;
}

async function listDefaultLedgers(db: QueryBuilder): Promise<Ledger[]> {
  return (await listLedgers(db)).filter(({ isDefault }) => isDefault);
}

async function mergeUnsyncedLedger(
  transaction: Transaction,
  { unsyncedLedgerId, nowMs }: ReconcileOptions
): Promise<void> {
  const defaultLedgers = await listDefaultLedgers(transaction.db);
  const source = defaultLedgers.find(({ id }) => id === unsyncedLedgerId);
  const target = defaultLedgers.find((ledger) => ledger !== source && ledger.currency === source?.currency);
  if (!source || !target) return;

  await mergeLedger(transaction, { sourceLedgerId: source.id, targetLedgerId: target.id, nowMs });
  // The originals of the copied records remain in the deleted ledger, and no other device needs them.
  for (const kind of ['category', 'budget', 'categoryLimit'] as const) {
    const table = RECORD_TABLES[kind];
    const originals = await transaction.db.select({ id: table.id }).from(table).where(eq(table.ledgerId, source.id));
    await dequeueRecords(transaction, kind, getIds(originals));
  }
}

/**
 * Two devices that do their first sync at once both push their ledger. Every device then merges into the oldest.
 * Default ledgers with different names can also result from concurrent edits, so the user chooses between those.
 */
async function mergeDuplicateLedgers(transaction: Transaction, nowMs: number): Promise<void> {
  const defaultLedgers = await listDefaultLedgers(transaction.db);
  for (const source of defaultLedgers) {
    const target = defaultLedgers.find((ledger) => hasSameNameAndCurrency(ledger, source));
    if (target && target !== source) {
      await mergeLedger(transaction, { sourceLedgerId: source.id, targetLedgerId: target.id, nowMs });
    }
  }
}

/** Concurrent edits can leave no default ledger, and two merges in opposite directions can leave no ledger. */
async function ensureDefaultLedger(transaction: Transaction, nowMs: number): Promise<void> {
  const { db } = transaction;
  const [firstLedger] = await listLedgers(db);
  if (firstLedger?.isDefault) return;
  const ledger =
    firstLedger ?? (await db.select().from(ledgers).orderBy(asc(ledgers.createdAt), asc(ledgers.id)).get());
  if (!ledger) return;

  const updatedAt = getNextStamp(nowMs, ledger.updatedAt);
  await storeRecords(transaction, 'ledger', [
    { ...ledger, isDefault: true, archived: false, deletedAt: null, updatedAt },
  ]);
  await enqueueRecords(transaction, 'ledger', [ledger.id]);
}

/** An amount is never rounded: if one does not fit the target's currency, the merged ledger is restored to hold it. */
async function moveLateRecords(transaction: Transaction, nowMs: number): Promise<void> {
  for (const [sourceLedgerId, { ledgerId: targetLedgerId }] of await findMergeTargets(transaction.db)) {
    if ((await moveLedgerRecords(transaction, { sourceLedgerId, targetLedgerId })) === 'moved') continue;

    const source = await getLedger(transaction.db, sourceLedgerId);
    const updatedAt = getNextStamp(nowMs, source.updatedAt);
    await storeRecords(transaction, 'ledger', [{ ...source, deletedAt: null, updatedAt }]);
    await enqueueRecords(transaction, 'ledger', [sourceLedgerId]);
  }
}

/** Merges the default ledgers that devices created independently, and moves records that arrived in a merged ledger. */
export async function reconcileLedgers(transaction: Transaction, options: ReconcileOptions): Promise<void> {
  await mergeUnsyncedLedger(transaction, options);
  await mergeDuplicateLedgers(transaction, options.nowMs);
  await ensureDefaultLedger(transaction, options.nowMs);
  await moveLateRecords(transaction, options.nowMs);
}
