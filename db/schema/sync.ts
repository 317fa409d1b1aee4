import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordKind } from '@/core/records/kinds';

/** One row per record whose current version the server has not acknowledged. */
export const syncQueue = sqliteTable(
  'sync_queue',
  {
    kind: text('kind').$type<RecordKind>().notNull(),
    recordId: text('record_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.recordId] })]
);

/** Has no row until the first sign-in, and one row after it. */
export const syncState = sqliteTable('sync_state', {
  userId: text('user_id').primaryKey(),
  cursor: text('cursor').notNull(),
  /** The server's clock minus the device's clock. */
  clockOffsetMs: integer('clock_offset_ms').notNull(),
  lastSyncAt: integer('last_sync_at'),
});
