import { isNotNull } from 'drizzle-orm';

import { deriveCategoryId } from '@/core/records/derivedIds';
import type { Ledger } from '@/core/records/kinds';

import type { QueryBuilder } from '../database';
import { listLedgers } from '../queries/ledgers';
import { findRecords } from '../queries/records';
import { ledgers } from '../schema/records';

/** True for the ledgers that two devices create when each of them completes onboarding. */
export function hasSameNameAndCurrency(first: Ledger, second: Ledger): boolean {
  return first.name === second.name && first.currency === second.currency;
}

/** Maps the id of each merged ledger to the ledger that holds its records. Only a merge deletes a ledger. */
export async function findMergeTargets(db: QueryBuilder): Promise<Map<string, string>> {
  const mergedLedgers = await db.select().from(ledgers).where(isNotNull(ledgers.deletedAt));
  const liveLedgers = mergedLedgers.length > 0 ? await listLedgers(db) : [];
  const targetIds = new Map<string, string>();
  for (const source of mergedLedgers) {
    const target =
      liveLedgers.find((ledger) => hasSameNameAndCurrency(ledger, source)) ??
      liveLedgers.find(({ currency }) => currency === source.currency) ??
      liveLedgers[0];
    if (target) targetIds.set(source.id, target.id);
  }
  return targetIds;
}

/** A form that was open during a merge still holds the ids of the merged ledger and of its default categories. */
export async function redirectMergedReferences<Row extends { id: string; ledgerId?: string; categoryId?: string }>(
  db: QueryBuilder,
  records: readonly Row[]
): Promise<readonly Row[]> {
  if (records.length === 0) return records;
  const targetIds = await findMergeTargets(db);
  if (targetIds.size === 0) return records;

  const categoryIds = new Set(records.flatMap(({ categoryId }) => categoryId ?? []));
  const categories = await findRecords(db, 'category', [...categoryIds]);
  return records.map((record) => {
    if (record.ledgerId === undefined) return record;
    const ledgerId = targetIds.get(record.ledgerId) ?? record.ledgerId;
    const category = record.categoryId === undefined ? undefined : categories.get(record.categoryId);
    if (!category?.defaultKey || !targetIds.has(category.ledgerId)) return { ...record, ledgerId };
    return { ...record, ledgerId, categoryId: deriveCategoryId(ledgerId, category.defaultKey) };
  });
}
