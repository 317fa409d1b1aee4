import { RECORD_SCHEMAS, type Ledger } from '@/core/records/kinds';
import type { RecordVersion } from '@/core/records/versions';

import type { QueryBuilder } from '../database';
import { findVersions, getIds } from '../sync/versions';

import type { RecordPage } from './payloads';

export function getUndeletedRecords({ records }: RecordPage): RecordVersion[] {
  return records.filter(({ deletedAt }) => deletedAt === null);
}

export function getUndeletedLedgers(page: RecordPage): Ledger[] {
  if (page.kind !== 'ledger') return [];
  return getUndeletedRecords(page).map(({ id, updatedAt, deletedAt, data }) => ({
    id,
    updatedAt,
    deletedAt,
    ...RECORD_SCHEMAS.ledger.parse(data),
  }));
}

/** Returns the records of `page` that the device deleted later, each with the `updatedAt` of that deletion. */
export async function findDeletedSince(db: QueryBuilder, page: RecordPage): Promise<RecordVersion[]> {
  // Only a merge deletes a ledger, and its records then exist in the other ledger.
  if (page.kind === 'ledger') return [];
  const records = getUndeletedRecords(page);
  const deviceVersions = await findVersions(db, page.kind, getIds(records));

  return records.flatMap((record) => {
    const deviceVersion = deviceVersions.get(record.id);
    if (!deviceVersion || deviceVersion.deletedAt === null || deviceVersion.updatedAt < record.updatedAt) return [];
    return { ...record, updatedAt: deviceVersion.updatedAt };
  });
}
