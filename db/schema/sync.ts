import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { RecordKind } from '@/core/records/kinds';

/** One row per record whose current version the server has not acknowledged. */
export const syncQueue = sqliteTable(
  'sync_queue',
  {
    /** Each edit replaces the row and gets a new number, so a number identifies one version of the record. */
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    kind: text('kind').notNull(),
    recordId: text('record_id').notNull(),
    /** The server's reason for rejecting this version. */
    rejection: text('rejection'),
  },
  (table) => [
    uniqueIndex('sync_queue_by_record').on(table.kind, table.recordId),
    index('sync_queue_rejected')
      .on(table.sequence)
      .where(sql`rejection is not null`),
  ]
);

/** Has one row while the database belongs to an account, and none otherwise. */
export const syncState = sqliteTable('sync_state', {
  userId: text('user_id').primaryKey(),
  email: text('email'),
  cursor: text('cursor').notNull(),
  /** The server's clock minus the device's clock. */
  clockOffsetMs: integer('clock_offset_ms').notNull(),
  /** The server's time when `clockOffsetMs` was measured. */
  clockMeasuredAt: integer('clock_measured_at'),
  /** The server's time at the end of the last complete sync. */
  lastSyncAt: integer('last_sync_at'),
  /** The default ledger from before the first sign-in, until the first complete pull. */
  unsyncedLedgerId: text('unsynced_ledger_id'),
});

/**
 * Versions that the typed tables cannot hold in full: tombstones without content, and records with a kind, a value or
 * a field from a newer app. If the record also has a typed row, that row is current and `data` adds the unknown fields.
 */
export const rawRecords = sqliteTable(
  'raw_records',
  {
    kind: text('kind').notNull(),
    id: text('id').notNull(),
    updatedAt: integer('updated_at').notNull(),
    deletedAt: integer('deleted_at'),
    data: text('data', { mode: 'json' }).$type<Record<string, unknown>>(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] })]
);

/** The user's edits since the clock was last measured. Their stamps are corrected if it was wrong. */
export const unverifiedEdits = sqliteTable(
  'unverified_edits',
  {
    kind: text('kind').$type<RecordKind>().notNull(),
    recordId: text('record_id').notNull(),
    /** The device's estimate of the server's time at the latest edit. */
    editedAt: integer('edited_at').notNull(),
    /** The record's `updatedAt` before the first of these edits. */
    replacedStamp: integer('replaced_stamp').notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.recordId] })]
);
