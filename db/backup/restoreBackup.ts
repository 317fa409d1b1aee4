import type { RestoreOptions } from '@/core/backup';
import type { Ledger } from '@/core/records/kinds';
import { getNextStamp } from '@/core/records/stamps';

import { isInList } from '../bulk';
import type { Transaction } from '../database';
import type { AttachmentInput } from '../queries/attachments';
import { listLedgers } from '../queries/ledgers';
import { enqueueRecords } from '../queries/records';
import { attachments } from '../schema/attachments';
import { getIds, mergeVersions, storeVersions } from '../sync/versions';
import { runWrite, type WriteContext } from '../write/writer';

import { resolveDefaultLedger } from './defaultLedger';
import { findDeletedSince, getUndeletedLedgers } from './deviceComparison';
import type { BackupInput } from './frames';
import type { RecordPage } from './payloads';
import { readBackup } from './readBackup';

/** The new stamps replace the deletions on other devices too. */
async function recoverDeletedRecords(transaction: Transaction, page: RecordPage, nowMs: number): Promise<void> {
  const { db } = transaction;
  const records = (await findDeletedSince(db, page)).map((record) => ({
    ...record,
    updatedAt: getNextStamp(nowMs, record.updatedAt),
  }));
  await storeVersions(transaction, page.kind, records);
  await enqueueRecords(transaction, page.kind, getIds(records));

  // The server may have purged the photos of deleted entries.
  const photoKeys = records.map(({ data }) => data?.attachmentKey).filter((key) => typeof key === 'string');
  await db.update(attachments).set({ isUploaded: false }).where(isInList(attachments.key, photoKeys));
}

async function storePhoto(transaction: Transaction, photo: AttachmentInput): Promise<void> {
  await transaction.db
    .insert(attachments)
    .values({ ...photo, isUploaded: false })
    .onConflictDoNothing();
  transaction.markChanged('attachment');
}

/**
 * Merges a backup by the sync rule and queues the changes, all in one transaction. Like sync, it stores versions
 * directly, so it also restores read-only ledgers and more ledgers than the plan allows.
 */
export function restoreBackup(context: WriteContext, input: BackupInput, options: RestoreOptions): Promise<void> {
  return runWrite(context, async (transaction) => {
    const { db, serverNowMs } = transaction;
    const deviceLedgers = await listLedgers(db);
    const backupLedgers: Ledger[] = [];

    await readBackup(input, {
      async handlePage(page) {
        backupLedgers.push(...getUndeletedLedgers(page));
        if (options.shouldRecoverDeleted) await recoverDeletedRecords(transaction, page, serverNowMs);
        const { storedIds } = await mergeVersions(transaction, page.kind, page.records);
        await enqueueRecords(transaction, page.kind, storedIds);
      },
      handlePhoto: (photo) => storePhoto(transaction, photo),
    });
    await resolveDefaultLedger(transaction, { deviceLedgers, backupLedgers }, serverNowMs);
  });
}
