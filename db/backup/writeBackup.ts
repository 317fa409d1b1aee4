import { and, asc, countDistinct, eq, exists, gt, isNotNull, isNull, type SQL } from 'drizzle-orm';

import { RECORD_KINDS, type RecordKind } from '@/core/records/kinds';

import type { QueryBuilder } from '../database';
import type { AttachmentInput } from '../queries/attachments';
import { forEachRecordPage, forEachRowPage } from '../queries/recordPages';
import { attachments } from '../schema/attachments';
import { entries, RECORD_TABLES } from '../schema/records';
import { rawRecords } from '../schema/sync';
import { toVersion } from '../sync/versions';
import type { WriteContext } from '../write/writer';

import { writeFileHeader, writeFrame, type BackupOutput } from './frames';
import { encodePayload, type Manifest, type RecordPage } from './payloads';

/** Writing one photo takes about as long as writing this many records. */
const PHOTO_PROGRESS_WEIGHT = 100;

export interface BackupResult {
  /** Photos that sync has not downloaded to this device. The backup does not contain them. */
  missingPhotoCount: number;
}

function isPhotoInUse(db: QueryBuilder): SQL {
  const isReference = and(eq(entries.attachmentKey, attachments.key), isNull(entries.deletedAt));
  return exists(db.select({ id: entries.id }).from(entries).where(isReference));
}

function findNextPhoto(db: QueryBuilder, afterKey = ''): Promise<AttachmentInput | undefined> {
  const { key, bytes } = attachments;
  return db
    .select({ key, bytes })
    .from(attachments)
    .where(and(gt(key, afterKey), isPhotoInUse(db)))
    .orderBy(asc(key))
    .limit(1)
    .get();
}

async function countReferencedPhotos(db: QueryBuilder): Promise<number> {
  const row = await db
    .select({ photoCount: countDistinct(entries.attachmentKey) })
    .from(entries)
    .where(and(isNotNull(entries.attachmentKey), isNull(entries.deletedAt)))
    .get();
  return row?.photoCount ?? 0;
}

/** The 30-day purge leaves these. They keep a deleted repeat occurrence from being generated again after a restore. */
function isPurgedTombstone(kind: RecordKind): SQL | undefined {
  return and(eq(rawRecords.kind, kind), isNull(rawRecords.data));
}

async function forEachPage(
  db: QueryBuilder,
  kind: RecordKind,
  handlePage: (page: RecordPage) => Promise<void>
): Promise<void> {
  await forEachRecordPage(db, kind, (rows) => handlePage({ kind, records: rows.map((row) => toVersion(kind, row)) }));
  await forEachRowPage(db, { table: rawRecords, condition: isPurgedTombstone(kind) }, (rows) =>
    handlePage({ kind, records: rows.map((row) => ({ ...row, kind })) })
  );
}

async function createManifest(db: QueryBuilder, createdAt: number): Promise<Manifest> {
  let recordCount = 0;
  for (const kind of RECORD_KINDS) {
    recordCount += (await db.$count(RECORD_TABLES[kind])) + (await db.$count(rawRecords, isPurgedTombstone(kind)));
  }
  return { createdAt, recordCount, photoCount: await db.$count(attachments, isPhotoInUse(db)) };
}

/** Writes all records and photos, one page or photo at a time. The transaction keeps sync from changing them meanwhile. */
export function writeBackup({ database, clock }: WriteContext, output: BackupOutput): Promise<BackupResult> {
  return database.runTransaction(async ({ db }) => {
    const manifest = await createManifest(db, clock.now());
    const totalWork = manifest.recordCount + manifest.photoCount * PHOTO_PROGRESS_WEIGHT;
    let completedWork = 0;
    const reportProgress = (work: number): void => {
      completedWork += work;
      output.onProgress?.(completedWork / totalWork);
    };

    writeFileHeader(output);
    await writeFrame(output, 'manifest', encodePayload(manifest));
    for (const kind of RECORD_KINDS) {
      await forEachPage(db, kind, async (page) => {
        await writeFrame(output, 'records', encodePayload(page));
        reportProgress(page.records.length);
      });
    }
    for (let photo = await findNextPhoto(db); photo; photo = await findNextPhoto(db, photo.key)) {
      await writeFrame(output, 'photo', photo.bytes);
      reportProgress(PHOTO_PROGRESS_WEIGHT);
    }
    return { missingPhotoCount: (await countReferencedPhotos(db)) - manifest.photoCount };
  });
}
