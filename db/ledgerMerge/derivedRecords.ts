import { and, eq, isNull } from 'drizzle-orm';

import { shiftAmountFields } from '@/core/money/relabel';
import { deriveBudgetId, deriveCategoryId, deriveCategoryLimitId } from '@/core/records/derivedIds';
import { RECORD_SCHEMAS } from '@/core/records/kinds';
import type { RecordVersion } from '@/core/records/versions';

import type { QueryBuilder, Transaction } from '../database';
import { enqueueRecords } from '../queries/records';
import { budgets, categories, categoryLimits } from '../schema/records';
import { findVersions, groupByKind, mergeVersions, toVersion } from '../sync/versions';

export interface LedgerPair {
  sourceLedgerId: string;
  targetLedgerId: string;
}

/** The target's id for each default category of the source. */
export type CategoryIdMap = Record<string, string>;

export interface LedgerMapping extends LedgerPair {
  categoryIdMap: CategoryIdMap;
  /** From the source's currency to the target's. */
  decimalShift: number;
}

async function buildCopies(
  db: QueryBuilder,
  { sourceLedgerId, targetLedgerId: ledgerId, categoryIdMap, decimalShift }: LedgerMapping
): Promise<RecordVersion[]> {
  // A category's deletion is not copied, because the target can have entries in that category.
  const sourceCategories = await db
    .select()
    .from(categories)
    .where(and(eq(categories.ledgerId, sourceLedgerId), isNull(categories.deletedAt)));
  const categoryCopies = sourceCategories.flatMap((category) =>
    category.defaultKey === null ? [] : { ...category, ledgerId, id: deriveCategoryId(ledgerId, category.defaultKey) }
  );

  const sourceBudgets = await db.select().from(budgets).where(eq(budgets.ledgerId, sourceLedgerId));
  const budgetCopies = sourceBudgets.map((budget) => ({
    ...budget,
    ledgerId,
    id: deriveBudgetId(ledgerId, budget.month),
  }));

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

  return [
    ...categoryCopies.map((copy) => toVersion('category', copy)),
    ...budgetCopies.map((copy) => toVersion('budget', shiftAmountFields(copy, decimalShift))),
    ...limitCopies.map((copy) => toVersion('categoryLimit', shiftAmountFields(copy, decimalShift))),
  ];
}

function isValidCopy({ kind, data }: RecordVersion): boolean {
  return RECORD_SCHEMAS[kind].safeParse(data).success;
}

/** True if a limit does not fit the target's currency. Originals stay in the source, so superseded ones do not count. */
export async function hasBlockedCopies(db: QueryBuilder, mapping: LedgerMapping): Promise<boolean> {
  const invalidCopies = (await buildCopies(db, mapping)).filter(
    (copy) => copy.deletedAt === null && !isValidCopy(copy)
  );
  for (const { kind, id, updatedAt } of invalidCopies) {
    const targetVersion = (await findVersions(db, kind, [id])).get(id);
    if (!targetVersion || targetVersion.updatedAt < updatedAt) return true;
  }
  return false;
}

/**
 * Copies the records whose ids derive from the ledger's. A copy keeps its stamp and replaces the target's record only
 * if it wins by the sync rule, so a renamed category beats a seeded one and copying again changes nothing.
 */
export async function copyDerivedRecords(transaction: Transaction, mapping: LedgerMapping): Promise<void> {
  const copies = (await buildCopies(transaction.db, mapping)).filter(isValidCopy);
  for (const [kind, versions] of groupByKind(copies)) {
    const { storedIds } = await mergeVersions(transaction, kind, versions);
    await enqueueRecords(transaction, kind, storedIds);
  }
}
