import { sql } from 'drizzle-orm';

import { upsertRows } from '../bulk';
import { DATA_TOPICS, type Database, type Transaction } from '../database';
import { findAttachmentBytes } from '../queries/attachments';
import { listLedgers } from '../queries/ledgers';
import { enqueueRecords } from '../queries/records';
import { draftBatches, drafts } from '../schema/drafts';
import { syncState, unverifiedEdits } from '../schema/sync';

import { insertPhoto, listKeysToUpload } from './photoQueue';
import { enqueueAllData, listQueuedVersions } from './queue';
import type { SyncState } from './state';
import { groupByKind, mergeVersions } from './versions';

const COPY_BATCH_SIZE = 500;

export type DatabaseOwner = Pick<SyncState, 'userId' | 'email'>;

/** Assigns a database that belongs to no account to `owner`. All of its data is already queued. */
export async function claimDatabase(transaction: Transaction, { userId, email }: DatabaseOwner): Promise<void> {
  const [defaultLedger] = await listLedgers(transaction.db);
  await transaction.db
    .insert(syncState)
    .values({ userId, email, cursor: '', clockOffsetMs: 0, unsyncedLedgerId: defaultLedger?.id });
  transaction.markChanged('syncState');
}

/** Makes the data belong to no account, so that the next account receives all of it. */
export async function releaseDatabase(transaction: Transaction): Promise<void> {
  await transaction.db.delete(syncState);
  await transaction.db.delete(unverifiedEdits);
  await enqueueAllData(transaction);
  transaction.markChanged('syncState');
}

/** Empties every table. The content is not recoverable from the file afterwards. */
export async function eraseDatabase(database: Database): Promise<void> {
  await database.runTransaction(async ({ db, markChanged }) => {
    const tableRows = await db.values<[string]>(
      sql`select name from sqlite_master where type = 'table' and name not like 'sqlite%'`
    );
    for (const [tableName] of tableRows) await db.run(sql`delete from ${sql.identifier(tableName)}`);
    DATA_TOPICS.forEach(markChanged);
  });
  await database.vacuum();
}

async function copyRecords(source: Database, target: Database, afterSequence = 0): Promise<void> {
  const batch = await listQueuedVersions(source.db, afterSequence, COPY_BATCH_SIZE);
  const lastVersion = batch.at(-1);
  if (!lastVersion) return;

  await target.runTransaction(async (transaction) => {
    for (const [kind, versions] of groupByKind(batch)) {
      const { storedIds } = await mergeVersions(transaction, kind, versions);
      await enqueueRecords(transaction, kind, storedIds);
    }
  });
  await copyRecords(source, target, lastVersion.sequence);
}

async function copyDrafts(source: Database, target: Database): Promise<void> {
  const batchRows = await source.db.select().from(draftBatches);
  const draftRows = await source.db.select().from(drafts);
  await target.runTransaction(async ({ db, markChanged }) => {
    for (const batch of batchRows) await db.insert(draftBatches).values(batch).onConflictDoNothing();
    await upsertRows(db, drafts, draftRows);
    markChanged('draft');
  });
}

/** Merges the content of `source` into `target`, then erases `source`. It is safe to repeat after a crash. */
export async function moveDatabaseContent(source: Database, target: Database): Promise<void> {
  await source.runTransaction(enqueueAllData);
  await copyRecords(source, target);
  await copyDrafts(source, target);
  for (const key of await listKeysToUpload(source.db)) {
    const bytes = await findAttachmentBytes(source.db, key);
    if (bytes)
      await target.runTransaction((transaction) => insertPhoto(transaction, { key, bytes, isUploaded: false }));
  }
  await eraseDatabase(source);
}
