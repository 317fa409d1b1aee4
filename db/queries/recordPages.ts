import { and, asc, gt, type SQL } from 'drizzle-orm';

import type { RecordKind, RecordMetadata, StoredRecord } from '@/core/records/kinds';

import type { QueryBuilder } from '../database';
import { RECORD_TABLES } from '../schema/records';

const PAGE_SIZE = 1000;

/** Calls `handlePage` with the records that match `condition`, in order of id, so that one page is in memory. */
export async function forEachRecordPage<Kind extends RecordKind>(
  db: QueryBuilder,
  { kind, condition }: { kind: Kind; condition?: SQL },
  handlePage: (records: StoredRecord<Kind>[]) => Promise<void>
): Promise<void> {
  const table: (typeof RECORD_TABLES)[RecordKind] = RECORD_TABLES[kind];
  const listPage = (afterId = ''): Promise<RecordMetadata[]> =>
    db
      .select()
      .from(table)
      .where(and(gt(table.id, afterId), condition))
      .orderBy(asc(table.id))
      .limit(PAGE_SIZE);

  for (let page = await listPage(); page.length > 0; page = await listPage(page.at(-1)?.id)) {
    // TypeScript cannot relate a generic `kind` to the row type of its table.
    await handlePage(page as StoredRecord<Kind>[]);
  }
}
