import { and, asc, sql } from 'drizzle-orm';

import { formatCsvHeader, formatCsvRows, type CsvEntry, type CsvFormat } from '@/core/entriesCsv';

import type { QueryBuilder } from '../database';
import { entries } from '../schema/records';

import { isEntryInLedger } from './entryConditions';

const PAGE_SIZE = 2000;

function listEntriesAfter(db: QueryBuilder, ledgerId: string, previousEntry?: CsvEntry): Promise<CsvEntry[]> {
  const { id, occurredAt, type, categoryId, amountMinor, note } = entries;
  const isAfterPrevious =
    previousEntry && sql`(${occurredAt}, ${id}) > (${previousEntry.occurredAt}, ${previousEntry.id})`;
  return db
    .select({ id, occurredAt, type, categoryId, amountMinor, note })
    .from(entries)
    .where(and(isEntryInLedger(ledgerId), isAfterPrevious))
    .orderBy(asc(occurredAt), asc(id))
    .limit(PAGE_SIZE);
}

export async function hasEntries(db: QueryBuilder, ledgerId: string): Promise<boolean> {
  return (await db.select({ id: entries.id }).from(entries).where(isEntryInLedger(ledgerId)).limit(1)).length > 0;
}

/** Writes a ledger's entries as CSV, oldest first, with one page in memory at a time. */
export async function writeEntriesCsv(
  db: QueryBuilder,
  ledgerId: string,
  format: CsvFormat,
  writeText: (text: string) => void
): Promise<void> {
  writeText(formatCsvHeader(format));
  let page = await listEntriesAfter(db, ledgerId);
  while (page.length > 0) {
    writeText(formatCsvRows(page, format));
    page = await listEntriesAfter(db, ledgerId, page.at(-1));
  }
}
