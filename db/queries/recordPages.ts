import { and, asc, gt, type SQL } from 'drizzle-orm';

import type { RecordKind, RecordMetadata, StoredRecord } from '@/core/records/kinds';

import type { QueryBuilder } from '../database';
import { RECORD_TABLES } from '../schema/records';

const PAGE_SIZE = 1000;

/** Reads one page at a time. `listPage` must return the first `limit` rows after `afterId`, in order of id. */
export async function forEachIdPage<Row extends { id: string }>(
  listPage: (afterId: string, limit: number) => Promise<Row[]>,
  handlePage: (rows: Row[]) => Promise<void>
): Promise<void> {
  let afterId: string | undefined = '';
  while (afterId !== undefined) {
    const rows = await listPage(afterId, PAGE_SIZE);
    if (rows.length > 0) await handlePage(rows);
    afterId = rows.at(-1)?.id;
  }
}

/** Calls `handlePage` with each page of the records that match `condition`. Without one, deleted records are included. */
export function forEachRecordPage<Kind extends RecordKind>(
  db: QueryBuilder,
  { kind, condition }: { kind: Kind; condition?: SQL },
  handlePage: (records: StoredRecord<Kind>[]) => Promise<void>
): Promise<void> {
  const table: (typeof RECORD_TABLES)[RecordKind] = RECORD_TABLES[kind];
  return forEachIdPage<RecordMetadata>(
    (afterId, limit) =>
      db
        .select()
        .from(table)
        .where(and(gt(table.id, afterId), condition))
        .orderBy(asc(table.id))
        .limit(limit),
    // TypeScript cannot relate a generic `kind` to the row type of its table.
    (rows) => handlePage(rows as StoredRecord<Kind>[])
  );
}
