import { isNotNull } from 'drizzle-orm';

import { getDecimalShift, shiftAmountFields } from '@/core/money/relabel';
import { deriveCategoryId, getOriginalLedgerId } from '@/core/records/derivedIds';
import type { Ledger } from '@/core/records/kinds';

import type { QueryBuilder } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import { listLedgers } from '../queries/ledgers';
import { findRecords } from '../queries/records';
import { ledgers } from '../schema/records';

/** True for the ledgers that two devices create when each of them completes onboarding. */
export function hasSameNameAndCurrency(first: Ledger, second: Ledger): boolean {
  return first.name === second.name && first.currency === second.currency;
}

interface MergeTarget {
  ledgerId: string;
  /** From the merged ledger's currency to the target's. */
  decimalShift: number;
}

const getMergedLedgersQuery = definePreparedQuery((db) =>
  db.select().from(ledgers).where(isNotNull(ledgers.deletedAt))
);

/** Maps the id of each merged ledger to the ledger that holds its records. Only a merge deletes a ledger. */
export async function findMergeTargets(db: QueryBuilder): Promise<Map<string, MergeTarget>> {
  const mergedLedgers = await getMergedLedgersQuery(db).all();
  const liveLedgers = mergedLedgers.length > 0 ? await listLedgers(db) : [];
  const targets = new Map<string, MergeTarget>();
  for (const source of mergedLedgers) {
    const target =
      liveLedgers.find(({ id }) => getOriginalLedgerId(id) === getOriginalLedgerId(source.id)) ??
      liveLedgers.find((ledger) => hasSameNameAndCurrency(ledger, source)) ??
      liveLedgers.find(({ isDefault, currency }) => isDefault && currency === source.currency) ??
      liveLedgers.find(({ name }) => name === source.name) ??
      liveLedgers.find(({ currency }) => currency === source.currency) ??
      liveLedgers[0];
    if (!target) continue;
    targets.set(source.id, { ledgerId: target.id, decimalShift: getDecimalShift(source.currency, target.currency) });
  }
  return targets;
}

/** A form that was open during a merge still holds the ids of the merged ledger and of its default categories. */
export async function redirectMergedReferences<Row extends { id: string; ledgerId?: string; categoryId?: string }>(
  db: QueryBuilder,
  records: readonly Row[]
): Promise<readonly Row[]> {
  if (records.length === 0) return records;
  const targets = await findMergeTargets(db);
  if (targets.size === 0) return records;

  const categoryIds = new Set(records.flatMap(({ categoryId }) => categoryId ?? []));
  const categories = await findRecords(db, 'category', [...categoryIds]);
  return records.map((record) => {
    if (record.ledgerId === undefined) return record;
    const { ledgerId, decimalShift } = targets.get(record.ledgerId) ?? { ledgerId: record.ledgerId, decimalShift: 0 };
    const redirectedRecord = { ...shiftAmountFields(record, decimalShift), ledgerId };
    const category = record.categoryId === undefined ? undefined : categories.get(record.categoryId);
    if (!category?.defaultKey || !targets.has(category.ledgerId)) return redirectedRecord;
    return { ...redirectedRecord, categoryId: deriveCategoryId(ledgerId, category.defaultKey) };
  });
}
