import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DateOrder, DraftWarning, SkippedRow, SmartSource } from '@/core/api/smart';
import type { EntryType } from '@/core/records/fields';

import { byteArray } from './attachments';

// These tables never sync.

export const draftBatches = sqliteTable('draft_batches', {
  id: text('id').primaryKey(),
  ledgerId: text('ledger_id').notNull(),
  source: text('source').$type<SmartSource>().notNull(),
  createdAt: text('created_at').notNull(),
  fileName: text('file_name'),
  transcript: text('transcript'),
  assumedDateOrder: text('assumed_date_order').$type<DateOrder>(),
  skippedCount: integer('skipped_count').notNull(),
  photoKey: text('photo_key'),
  // The large values are last, so that SQLite does not load them to read the other columns.
  skippedRows: text('skipped_rows', { mode: 'json' }).$type<SkippedRow[]>().notNull(),
  /** Copied to `attachments` when a draft is saved. Sync uploads every photo in that table. */
  photoBytes: byteArray('photo_bytes'),
});

export const drafts = sqliteTable(
  'drafts',
  {
    id: text('id').primaryKey(),
    batchId: text('batch_id').notNull(),
    rowIndex: integer('row_index').notNull(),
    type: text('type').$type<EntryType>().notNull(),
    amountMinor: integer('amount_minor').notNull(),
    currency: text('currency').notNull(),
    originalAmountMinor: integer('original_amount_minor').notNull(),
    originalCurrency: text('original_currency').notNull(),
    occurredAt: text('occurred_at').notNull(),
    alternativeOccurredAt: text('alternative_occurred_at'),
    note: text('note').notNull(),
    categoryId: text('category_id'),
    warnings: text('warnings', { mode: 'json' }).$type<DraftWarning[]>().notNull(),
    isTransfer: integer('is_transfer', { mode: 'boolean' }).notNull(),
    selectionOverride: integer('selection_override', { mode: 'boolean' }),
  },
  (table) => [index('drafts_by_batch').on(table.batchId, table.rowIndex)]
);
