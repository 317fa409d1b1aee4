import { and, eq, sql } from 'drizzle-orm';

import type { SyncVersion } from '@/core/api/sync';
import { RECORD_KINDS, RECORD_SCHEMAS, type RecordKind, type StoredRecord } from '@/core/records/kinds';
import { compareVersions, type RecordVersion } from '@/core/records/versions';

import { isInJsonList, isInList, upsertRows } from '../bulk';
import type { QueryBuilder, Transaction } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import { findRecords, storeRecords } from '../queries/records';
import { ledgers, RECORD_TABLES } from '../schema/records';
import { rawRecords } from '../schema/sync';

function isRecordKind(kind: string): kind is RecordKind {
  return RECORD_KINDS.some((knownKind) => knownKind === kind);
}

export function getIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

export function groupByKind<Item extends { kind: string }>(items: readonly Item[]): Map<Item['kind'], Item[]> {
  const kinds = new Set<Item['kind']>(items.map(({ kind }) => kind));
  return new Map([...kinds].map((kind) => [kind, items.filter((item) => item.kind === kind)]));
}

export function toVersion(
  kind: RecordKind,
  { id, updatedAt, deletedAt, ...data }: StoredRecord<RecordKind>
): RecordVersion {
  return { kind, id, updatedAt, deletedAt, data };
}

const getRawVersionsQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(rawRecords)
    .where(and(eq(rawRecords.kind, sql.placeholder('kind')), isInJsonList(rawRecords.id, sql.placeholder('idsJson'))))
);

export async function findRawVersions(
  db: QueryBuilder,
  kind: string,
  ids: readonly string[]
): Promise<Map<string, SyncVersion>> {
  const rows = await getRawVersionsQuery(db).all({ kind, idsJson: JSON.stringify(ids) });
  return new Map(rows.map((row) => [row.id, row]));
}

/** Unlike `findRecords`, this includes tombstones without content, and unknown kinds and fields. */
export async function findVersions(
  db: QueryBuilder,
  kind: string,
  ids: readonly string[]
): Promise<Map<string, SyncVersion>> {
  const versions = await findRawVersions(db, kind, ids);
  if (!isRecordKind(kind)) return versions;

  for (const [id, record] of await findRecords(db, kind, ids)) {
    const version = toVersion(kind, record);
    const rawData = versions.get(id)?.data;
    versions.set(id, rawData ? { ...version, data: { ...rawData, ...version.data } } : version);
  }
  return versions;
}

/** A ledger keeps its row, because its name and currency determine where records that arrive after a merge go. */
async function removeTypedRows(transaction: Transaction, kind: RecordKind, versions: SyncVersion[]): Promise<void> {
  if (versions.length === 0) return;
  if (kind === 'ledger') {
    for (const { id, updatedAt, deletedAt } of versions) {
      await transaction.db.update(ledgers).set({ updatedAt, deletedAt }).where(eq(ledgers.id, id));
    }
  } else {
    await transaction.db.delete(RECORD_TABLES[kind]).where(isInList(RECORD_TABLES[kind].id, getIds(versions)));
  }
  transaction.markChanged(kind);
}

/** Replaces the stored versions of one kind without comparing stamps. It does not queue them. */
export async function storeVersions(
  transaction: Transaction,
  kind: string,
  versions: readonly SyncVersion[]
): Promise<void> {
  const { db } = transaction;
  if (versions.length === 0) return;
  if (!isRecordKind(kind)) return upsertRows(db, rawRecords, versions);

  const records: StoredRecord<RecordKind>[] = [];
  const unparsedVersions: SyncVersion[] = [];
  const extendedVersions: SyncVersion[] = [];
  for (const version of versions) {
    const { id, updatedAt, deletedAt, data } = version;
    const parsedData = data && RECORD_SCHEMAS[kind].safeParse(data).data;
    if (!parsedData) {
      unparsedVersions.push(version);
      continue;
    }
    // `parsedData` supplies the defaults, and `data` keeps the unknown fields of nested values.
    records.push({ ...parsedData, ...data, id, updatedAt, deletedAt });
    if (Object.keys(data).some((fieldName) => !(fieldName in parsedData))) extendedVersions.push(version);
  }

  await storeRecords(transaction, kind, records);
  await removeTypedRows(transaction, kind, unparsedVersions);
  await db.delete(rawRecords).where(and(eq(rawRecords.kind, kind), isInList(rawRecords.id, getIds(records))));
  await upsertRows(db, rawRecords, [...unparsedVersions, ...extendedVersions]);
}

/** This app never edits a record of an unknown kind, so the stamps alone order its versions. */
function compareWithStored(version: SyncVersion, storedVersion: SyncVersion | undefined): number {
  const { kind } = version;
  if (!storedVersion) return 1;
  if (!isRecordKind(kind)) return version.updatedAt - storedVersion.updatedAt;
  return compareVersions({ ...version, kind }, { ...storedVersion, kind });
}

interface MergeResult {
  storedIds: string[];
  /** The records whose stored version was already the given one. */
  equalIds: string[];
}

/** Stores each version that wins against the stored one. It does not queue them. */
export async function mergeVersions(
  transaction: Transaction,
  kind: string,
  versions: readonly SyncVersion[]
): Promise<MergeResult> {
  const storedVersions = await findVersions(transaction.db, kind, getIds(versions));
  const winningVersions: SyncVersion[] = [];
  const equalIds: string[] = [];
  for (const version of versions) {
    const order = compareWithStored(version, storedVersions.get(version.id));
    if (order > 0) winningVersions.push(version);
    if (order === 0) equalIds.push(version.id);
  }
  await storeVersions(transaction, kind, winningVersions);
  return { storedIds: getIds(winningVersions), equalIds };
}
