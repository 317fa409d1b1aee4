import { and, getTableColumns, gt, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { RecordKind, StoredRecord } from '@/core/records/kinds';

import type { QueryBuilder } from '../database';
import { RECORD_TABLES } from '../schema/records';

const PAGE_SIZE = 1000;
const ROWID = sql<number>`rowid`;

/** Reads one page at a time, in storage order. Ids are random, so their order would read a disk page per row. */
export async function forEachRowPage<Table extends SQLiteTable>(
  db: QueryBuilder,
  { table, condition }: { table: Table; condition?: SQL },
  handlePage: (rows: Table['$inferSelect'][]) => Promise<void>
): Promise<void> {
  const columns = getTableColumns<SQLiteTable>(table);
  const listPage = (afterRowid = 0): Promise<{ rowid: number; row: SQLiteTable['$inferSelect'] }[]> =>
    db
      .select({ rowid: ROWID, row: columns })
      .from<SQLiteTable>(table)
      .where(and(gt(ROWID, afterRowid), condition))
      .orderBy(ROWID)
      .limit(PAGE_SIZE);

  for (let page = await listPage(); page.length > 0; page = await listPage(page.at(-1)?.rowid)) {
    await handlePage(page.map(({ row }) => row));
  }
}

/** Calls `handlePage` with each page of the records of `kind`, including deleted ones. */
export function forEachRecordPage<Kind extends RecordKind>(
  db: QueryBuilder,
  kind: Kind,
  handlePage: (records: StoredRecord<Kind>[]) => Promise<void>
): Promise<void> {
  const table: SQLiteTable = RECORD_TABLES[kind];
  // TypeScript cannot relate a generic `kind` to the row type of its table.
  return forEachRowPage(db, { table }, (rows) => handlePage(rows as StoredRecord<Kind>[]));
}
