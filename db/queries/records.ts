import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { RECORD_KINDS, type RecordKind, type RecordMetadata, type StoredRecord } from '@/core/records/kinds';

import { isInJsonList, upsertRows } from '../bulk';
import type { QueryBuilder, Transaction } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import { RECORD_TABLES } from '../schema/records';
import { syncQueue } from '../schema/sync';

type RecordQueryGetter = (db: QueryBuilder) => { all(values: { idsJson: string }): Promise<RecordMetadata[]> };

function defineRecordQuery(kind: RecordKind): RecordQueryGetter {
  const table = RECORD_TABLES[kind];
  return definePreparedQuery((db) =>
    db
      .select()
      .from(table)
      .where(isInJsonList(table.id, sql.placeholder('idsJson')))
  );
}

const RECORD_QUERY_GETTERS = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, defineRecordQuery(kind)])) as Record<
  RecordKind,
  RecordQueryGetter
>;

/** Returns the stored records by id, including deleted ones. */
export async function findRecords<Kind extends RecordKind>(
  db: QueryBuilder,
  kind: Kind,
  ids: readonly string[]
): Promise<Map<string, StoredRecord<Kind>>> {
  const rows = await RECORD_QUERY_GETTERS[kind](db).all({ idsJson: JSON.stringify(ids) });
  // TypeScript cannot relate a generic `kind` to the row type of its table.
  return new Map(rows.map((row) => [row.id, row as StoredRecord<Kind>]));
}

/** Stores records with the stamps that they already have. It does not queue them. */
export async function storeRecords<Kind extends RecordKind>(
  transaction: Transaction,
  kind: Kind,
  records: readonly StoredRecord<Kind>[]
): Promise<void> {
  if (records.length === 0) return;
  await upsertRows<SQLiteTable>(transaction.db, RECORD_TABLES[kind], records);
  transaction.markChanged(kind);
}

export async function enqueueRecords(transaction: Transaction, kind: string, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await transaction.db.run(sql`
    insert or replace into ${syncQueue} (kind, record_id)
    select ${kind}, value from json_each(${JSON.stringify(ids)})`);
  transaction.markChanged('syncQueue');
}
