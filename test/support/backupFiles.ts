import { createHash } from 'node:crypto';

import { asc } from 'drizzle-orm';

import { RECORD_KINDS } from '@/core/records/kinds';
import type { BackupInput } from '@/db/backup/frames';
import { restoreBackup } from '@/db/backup/restoreBackup';
import { writeBackup } from '@/db/backup/writeBackup';
import { storeAttachment } from '@/db/queries/attachments';
import { attachments } from '@/db/schema/attachments';
import { RECORD_TABLES } from '@/db/schema/records';
import { rawRecords } from '@/db/schema/sync';
import type { Writer } from '@/db/write/writer';

import type { TestDevice } from './testDevice';

export async function computeSha256(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

export async function savePhoto(writer: Writer, bytes: Uint8Array) {
  const key = await computeSha256(bytes);
  await storeAttachment(writer, { key, bytes });
  return key;
}

export async function createBackupBytes(device: TestDevice) {
  const chunks: Uint8Array[] = [];
  await writeBackup(device, { computeSha256, writeBytes: (chunk) => chunks.push(chunk) });
  return Buffer.concat(chunks);
}

export function openBackupBytes(bytes: Uint8Array): BackupInput {
  return {
    computeSha256,
    file: { size: bytes.length, readBytes: async (offset, length) => bytes.subarray(offset, offset + length) },
  };
}

export function restoreBackupBytes(device: TestDevice, bytes: Uint8Array, options = { shouldRecoverDeleted: false }) {
  return restoreBackup(device, openBackupBytes(bytes), options);
}

/** Everything that a backup must preserve. */
export async function readDeviceData({ db }: TestDevice) {
  const tables = RECORD_KINDS.map((kind) => RECORD_TABLES[kind]);
  return {
    records: await Promise.all(tables.map((table) => db.select().from(table).orderBy(asc(table.id)))),
    tombstones: await db.select().from(rawRecords).orderBy(asc(rawRecords.id)),
    photos: await db.select().from(attachments).orderBy(asc(attachments.key)),
  };
}
