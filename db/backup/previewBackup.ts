import type { BackupPreview } from '@/core/backup';

import type { QueryBuilder } from '../database';

import { findDeletedSince, getUndeletedRecords, getUndeletedLedgers } from './deviceComparison';
import type { BackupInput } from './frames';
import type { RecordPage } from './payloads';
import { readBackup } from './readBackup';

/** Verifies the whole file and describes its content. It changes nothing. */
export async function previewBackup(db: QueryBuilder, input: BackupInput): Promise<BackupPreview> {
  const ledgers: BackupPreview['ledgers'] = [];
  let goalCount = 0;
  let deletedSinceCount = 0;

  async function handlePage(page: RecordPage): Promise<void> {
    const records = getUndeletedRecords(page);
    for (const ledger of getUndeletedLedgers(page)) ledgers.push({ ...ledger, entryCount: 0 });
    if (page.kind === 'entry') {
      for (const ledger of ledgers)
        ledger.entryCount += records.filter(({ data }) => data?.ledgerId === ledger.id).length;
    }
    if (page.kind === 'goal') goalCount += records.length;
    deletedSinceCount += (await findDeletedSince(db, page)).length;
  }

  const { createdAt, photoCount } = await readBackup(input, { handlePage });
  ledgers.sort((first, second) => second.entryCount - first.entryCount);
  return { createdAt, ledgers, goalCount, photoCount, deletedSinceCount };
}
