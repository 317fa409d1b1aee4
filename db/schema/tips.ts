import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SpendingSummary, Tip, TipsLocale } from '@/core/api/tips';

/** The latest tips of each ledger. This table never syncs. */
export const tipSets = sqliteTable('tip_sets', {
  ledgerId: text('ledger_id').primaryKey(),
  locale: text('locale', { mode: 'json' }).$type<TipsLocale>().notNull(),
  /** Sent again after a language change, which translates the tips without refreshing them. */
  summary: text('summary', { mode: 'json' }).$type<SpendingSummary>().notNull(),
  hasEnoughData: integer('has_enough_data', { mode: 'boolean' }).notNull(),
  tips: text('tips', { mode: 'json' }).$type<Tip[]>().notNull(),
});
