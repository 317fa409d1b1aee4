import { and, count, desc, eq, exists, isNull, or, sql } from 'drizzle-orm';

import { toLocalDay, type LocalDay } from '@/core/calendar/day';
import type { Category } from '@/core/records/kinds';
import { getNextOccurrenceDay } from '@/core/repeats';

import type { QueryBuilder } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import { categories, entries } from '../schema/records';
import type { Writer } from '../write/writer';

import { isEntryInLedger } from './entryConditions';
import { listRepeatRules } from './repeats';

/** Usage is counted over this many of the latest entries, which bounds the cost and follows changing habits. */
const USAGE_SAMPLE_SIZE = 500;

export type CategoryInput = Pick<Category, 'ledgerId' | 'type' | 'name' | 'icon'>;

export type CategoryChanges = Pick<Category, 'id'> & Partial<Pick<Category, 'name' | 'icon' | 'archived'>>;

export class CategoryInUseError extends Error {
  override readonly name = 'CategoryInUseError';

  constructor(categoryId: string) {
    super(`category ${categoryId} has entries or a running repeat rule`);
  }
}

const getCategoriesQuery = definePreparedQuery((db) => {
  const entriesOfCategory = db
    .select({ id: entries.id })
    .from(entries)
    .where(and(eq(entries.categoryId, categories.id), isNull(entries.deletedAt)));
  const isListed = or(isNull(categories.deletedAt), exists(entriesOfCategory));
  return db
    .select()
    .from(categories)
    .where(and(eq(categories.ledgerId, sql.placeholder('ledgerId')), isListed));
});

/** A category that one device deleted while another added entries to it is returned as archived. */
export async function listCategories(db: QueryBuilder, ledgerId: string): Promise<Category[]> {
  const rows = await getCategoriesQuery(db).all({ ledgerId });
  return rows.map((category) => ({ ...category, archived: category.archived || category.deletedAt !== null }));
}

/** Returns the number of recent entries by category id. Unused categories are omitted. */
export async function countCategoryUsage(db: QueryBuilder, ledgerId: string): Promise<Record<string, number>> {
  const latestEntries = db
    .select({ categoryId: entries.categoryId })
    .from(entries)
    .where(isEntryInLedger(ledgerId))
    .orderBy(desc(entries.occurredAt))
    .limit(USAGE_SAMPLE_SIZE)
    .as('latest_entries');
  const rows = await db
    .select({ categoryId: latestEntries.categoryId, entryCount: count() })
    .from(latestEntries)
    .groupBy(latestEntries.categoryId);
  return Object.fromEntries(rows.map(({ categoryId, entryCount }) => [categoryId, entryCount]));
}

export async function isCategoryInUse(
  db: QueryBuilder,
  { id, ledgerId }: Pick<Category, 'id' | 'ledgerId'>,
  today: LocalDay
): Promise<boolean> {
  const entry = await db
    .select({ id: entries.id })
    .from(entries)
    .where(and(eq(entries.categoryId, id), isNull(entries.deletedAt)))
    .limit(1)
    .get();
  if (entry) return true;
  const rules = await listRepeatRules(db, ledgerId);
  return rules.some((rule) => rule.categoryId === id && getNextOccurrenceDay(rule, today) !== null);
}

/** Returns the new category's id. */
export async function createCategory(writer: Writer, input: CategoryInput): Promise<string> {
  const id = writer.createId();
  await writer.saveRecords('category', [{ ...input, id, defaultKey: null, archived: false }]);
  return id;
}

/** Also undeletes the category, because `listCategories` can return a deleted one. */
export function updateCategory(writer: Writer, { id, ...changes }: CategoryChanges): Promise<void> {
  return writer.updateRecord('category', id, { ...changes, deletedAt: null });
}

export async function deleteCategory(writer: Writer, category: Pick<Category, 'id' | 'ledgerId'>): Promise<void> {
  if (await isCategoryInUse(writer.db, category, toLocalDay(writer.nowMs))) throw new CategoryInUseError(category.id);
  await writer.deleteRecord('category', category.id);
}
