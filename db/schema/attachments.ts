import { customType, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Drizzle's blob column converts values to Node's Buffer, which phones do not have.
export const byteArray = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

/** Entry photos. They are in the database so that a photo and its entry commit in one transaction. */
export const attachments = sqliteTable(
  'attachments',
  {
    /** The lowercase hexadecimal SHA-256 of `bytes`. The server derives the same key. */
    key: text('key').primaryKey(),
    isUploaded: integer('is_uploaded', { mode: 'boolean' }).notNull(),
    bytes: byteArray('bytes').notNull(),
  },
  (table) => [index('attachments_by_upload_state').on(table.isUploaded)]
);
