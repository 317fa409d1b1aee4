import { BackupCurrencyError } from '@/core/backup';
import { getDecimalShift } from '@/core/money/relabel';
import { RECORD_SCHEMAS, type Ledger } from '@/core/records/kinds';
import type { RecordVersion } from '@/core/records/versions';

import type { QueryBuilder } from '../database';
import { findMergeTargets } from '../ledgerMerge/mergeTargets';
import { listLedgers } from '../queries/ledgers';
import { findVersions, getIds } from '../sync/versions';

import type { RecordPage } from './payloads';

export function getUndeletedRecords({ records }: RecordPage): RecordVersion[] {
  return records.filter(({ deletedAt }) => deletedAt === null);
}

/** Returns the undeleted ledgers of `page`, or rejects if their amounts cannot be mixed with the device's. */
export async function readLedgers(db: QueryBuilder, page: RecordPage): Promise<Ledger[]> {
  if (page.kind !== 'ledger') return [];
  const deviceLedgers = await listLedgers(db);
  const mergeTargets = await findMergeTargets(db);

  return getUndeletedRecords(page).map(({ id, updatedAt, deletedAt, data }) => {
    const ledger = { id, updatedAt, deletedAt, ...RECORD_SCHEMAS.ledger.parse(data) };
    const deviceLedger = deviceLedgers.find((candidate) => candidate.id === (mergeTargets.get(id) ?? id));
    if (deviceLedger && getDecimalShift(deviceLedger.currency, ledger.currency) !== 0) {
      throw new BackupCurrencyError(deviceLedger, ledger.currency);
    }
    return ledger;
  });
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
