import { and, eq, isNull } from 'drizzle-orm';

import { deriveBudgetId, deriveCategoryId, deriveCategoryLimitId } from '@/core/records/derivedIds';
import type { RecordKind, StoredRecord } from '@/core/records/kinds';

import type { Transaction } from '../database';
import { enqueueRecords } from '../queries/records';
import { budgets, categories, categoryLimits } from '../schema/records';
import { mergeVersions, toVersion } from '../sync/versions';

export interface LedgerPair {
  sourceLedgerId: string;
  targetLedgerId: string;
}

/** The target's id for each default category of the source. */
export type CategoryIdMap = Record<string, string>;

async function mergeCopies(
  transaction: Transaction,
  kind: RecordKind,
  copies: StoredRecord<RecordKind>[]
): Promise<void> {
  const versions = copies.map((copy) => toVersion(kind, copy));
  const { storedIds } = await mergeVersions(transaction, kind, versions);
  await enqueueRecords(transaction, kind, storedIds);
}

/**
 * Copies the records whose ids derive from the ledger's. A copy keeps its stamp and replaces the target's record only
 * if it wins by the sync rule, so a renamed category beats a seeded one and copying again changes nothing.
 */
export async function copyDerivedRecords(
  transaction: Transaction,
  { sourceLedgerId, targetLedgerId: ledgerId }: LedgerPair,
  categoryIdMap: CategoryIdMap
): Promise<void> {
  const { db } = transaction;

  // A category's deletion is not copied, because the target can have entries in that category.
  const sourceCategories = await db
    .select()
    .from(categories)
    .where(and(eq(categories.ledgerId, sourceLedgerId), isNull(categories.deletedAt)));
  const categoryCopies = sourceCategories.flatMap((category) =>
    category.defaultKey === null ? [] : { ...category, ledgerId, id: deriveCategoryId(ledgerId, category.defaultKey) }
  );
  await mergeCopies(transaction, 'category', categoryCopies);

  const sourceBudgets = await db.select().from(budgets).where(eq(budgets.ledgerId, sourceLedgerId));
  const budgetCopies = sourceBudgets.map((budget) => ({
    ...budget,
    ledgerId,
    id: deriveBudgetId(ledgerId, budget.month),
  }));
  await mergeCopies(transaction, 'budget', budgetCopies);

  const sourceLimits = await db
    .select({ limit: categoryLimits, month: budgets.month })
    .from(categoryLimits)
    .innerJoin(budgets, eq(budgets.id, categoryLimits.budgetId))
    .where(eq(categoryLimits.ledgerId, sourceLedgerId));
  const limitCopies = sourceLimits.map(({ limit, month }) => {
    const budgetId = deriveBudgetId(ledgerId, month);
    const categoryId = categoryIdMap[limit.categoryId] ?? limit.categoryId;
    return { ...limit, ledgerId, budgetId, categoryId, id: deriveCategoryLimitId(budgetId, categoryId) };
  });
  await mergeCopies(transaction, 'categoryLimit', limitCopies);
}
