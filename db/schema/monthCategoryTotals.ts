import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EntryType } from '@/core/records/fields';

/** Sums of undeleted entries per month and category. Only the triggers on `entries` write to it; see the migrations. */
export const monthCategoryTotals = sqliteTable(
  'month_category_totals',
  {
    ledgerId: text('ledger_id').notNull(),
    month: text('month').notNull(),
    categoryId: text('category_id').notNull(),
    type: text('type').$type<EntryType>().notNull(),
    totalMinor: integer('total_minor').notNull(),
  },
  (table) => [primaryKey({ columns: [table.ledgerId, table.month, table.categoryId, table.type] })]
);
