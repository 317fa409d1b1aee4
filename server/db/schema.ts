import type { RecordKind } from '@/core/records/kinds';
import { sql } from 'drizzle-orm';
import {
  bigint,
  customType,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** JSON in a text column, because jsonb rejects NUL characters and lone surrogates, which a note can contain. */
const jsonText = customType<{ data: Record<string, unknown>; driverData: string }>({
  dataType: () => 'text',
  toDriver: (value) => JSON.stringify(value),
  fromDriver: (json) => JSON.parse(json),
});

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** A verified address in lowercase, or null if a provider created the account without one. */
  email: text().unique(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  /** A cursor is valid only in the epoch that issued it. */
  syncEpoch: uuid().notNull().defaultRandom(),
  /** The last `sequence` assigned to one of this user's records. */
  syncCounter: bigint({ mode: 'number' }).notNull().default(0),
});

/** Deleting a user deletes the rows of every table that has this column. */
const ownerColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const identities = pgTable(
  'identities',
  { issuer: text().notNull(), subject: text().notNull(), ...ownerColumns },
  (table) => [primaryKey({ columns: [table.issuer, table.subject] }), index().on(table.userId)]
);

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), ...ownerColumns, expiresAt: timestamp({ withTimezone: true }).notNull() },
  (table) => [index().on(table.userId)]
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const usedIdTokens = pgTable('used_id_tokens', {
  tokenHash: text().primaryKey(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const records = pgTable(
  'records',
  {
    ...ownerColumns,
    id: text().notNull(),
    kind: text().$type<RecordKind>().notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
    /** Stamps are milliseconds since the Unix epoch. */
    updatedAt: bigint({ mode: 'number' }).notNull(),
    deletedAt: bigint({ mode: 'number' }),
    data: jsonText(),
    attachmentKey: text(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.kind] }),
    // Every row meets this condition. It reserves the index for pulls: if the statistics say that a user has one row,
    // the planner would otherwise also use it to look up an id, and scan all of that user's rows for each id.
    index()
      .on(table.userId, table.sequence)
      .where(sql`${table.sequence} > 0`),
    index()
      .on(table.userId, table.attachmentKey)
      .where(sql`${table.attachmentKey} is not null`),
    index('records_unpurged_index')
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null and ${table.data} is not null`),
  ]
);

/** The stamp assigned to each restamped version, so that a replay of that version gets the same stamp. */
export const restamps = pgTable(
  'restamps',
  {
    ...ownerColumns,
    recordId: text().notNull(),
    versionHash: text().notNull(),
    stamp: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.recordId, table.versionHash] })]
);

export const photos = pgTable(
  'photos',
  {
    ...ownerColumns,
    key: text().notNull(),
    contentType: text().notNull(),
    content: bytea().notNull(),
    /** The time of the last upload, or of the last push that removed a reference to this photo. */
    lastUsedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })]
);

export const referenceRates = pgTable('reference_rates', {
  /** A hash, because the address of a source can contain an API key. */
  sourceHash: text().primaryKey(),
  date: date(),
  ratesPerEuro: jsonb().$type<Record<string, number>>().notNull(),
  refreshAt: timestamp({ withTimezone: true }).notNull(),
});

/** rate-limiter-flexible requires these columns in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
