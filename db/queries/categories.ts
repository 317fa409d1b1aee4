import { and, eq, exists, isNull, or } from 'drizzle-orm';

import type { Category } from '@/core/records/kinds';

import type { QueryBuilder } from '../database';
import { categories, entries } from '../schema/records';

import { isEntryInLedger } from './entryConditions';

/** A category that one device deleted while another added entries to it is returned as archived. */
export async function listCategories(db: QueryBuilder, ledgerId: string): Promise<Category[]> {
  const entriesOfCategory = db
    .select({ id: entries.id })
    .from(entries)
    .where(and(isEntryInLedger(ledgerId), eq(entries.categoryId, categories.id)));
  const rows = await db
    .select()
    .from(categories)
    .where(and(eq(categories.ledgerId, ledgerId), or(isNull(categories.deletedAt), exists(entriesOfCategory))));
  return rows.map((category) => ({ ...category, archived: category.archived || category.deletedAt !== null }));
}
