import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BackupFileError } from '@/core/backup';
import { MAX_AMOUNT_MINOR } from '@/core/money/amount';
import { previewBackup } from '@/db/backup/previewBackup';
import { writeBackup } from '@/db/backup/writeBackup';
import { listRecentEntries } from '@/db/queries/entries';
import { createLedger, listLedgers } from '@/db/queries/ledgers';
import { storeVersions } from '@/db/sync/versions';
import {
  computeSha256,
  createBackupBytes,
  openBackupBytes,
  readDeviceData,
  restoreBackupBytes,
  savePhoto,
} from '@/test/support/backupFiles';
import { saveChildRecords } from '@/test/support/childRecords';
import {
  buildEntry,
  createOnboardedDevice,
  createTestDevice,
  TEST_NOW_MS,
  VIP_ENTITLEMENT,
} from '@/test/support/testDevice';

// Written by format version 1. Never regenerate it: it stands for the backups that users have.
const VERSION_1_BACKUP = readFileSync('test/fixtures/backup-v1.dreamward');

const entryArbitrary = fc.record({
  type: fc.constantFrom('expense', 'income'),
  amountMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
  note: fc.string({ unit: 'grapheme', maxLength: 20 }),
  photo: fc.option(fc.uint8Array({ minLength: 1 })),
  state: fc.constantFrom('saved', 'saved', 'deleted', 'purged'),
});

const ledgersArbitrary = fc.array(
  fc.record({ currency: fc.constantFrom('USD', 'JPY', 'BHD'), entries: fc.array(entryArbitrary) }),
  { minLength: 1, maxLength: 3 }
);

async function saveEntry(writer, ledgerId, { photo, state, ...fields }) {
  const attachmentKey = photo && state === 'saved' ? await savePhoto(writer, photo) : null;
  const entry = buildEntry(ledgerId, { ...fields, attachmentKey, deletedAt: state === 'saved' ? null : TEST_NOW_MS });
  await writer.saveRecords('entry', [entry]);
  if (state === 'purged') {
    await storeVersions(writer, 'entry', [
      { kind: 'entry', id: entry.id, updatedAt: TEST_NOW_MS, deletedAt: TEST_NOW_MS, data: null },
    ]);
  }
}

async function createDeviceWithLedgers(ledgers) {
  const device = await createTestDevice();
  device.state.entitlement = VIP_ENTITLEMENT;
  await device.write(async (writer) => {
    for (const [index, { currency, entries }] of ledgers.entries()) {
      const ledgerId = await createLedger(writer, { name: `Ledger ${index}`, currency });
      if (entries.length > 0) await saveChildRecords(writer, ledgerId);
      for (const entry of entries) await saveEntry(writer, ledgerId, entry);
    }
  });
  return device;
}

test('a restore on an empty device gives the same data', async () => {
  const property = fc.asyncProperty(ledgersArbitrary, async (ledgers) => {
    const source = await createDeviceWithLedgers(ledgers);
    const target = await createTestDevice();

    await restoreBackupBytes(target, await createBackupBytes(source));

    expect(await readDeviceData(target)).toEqual(await readDeviceData(source));
  });
  await fc.assert(property, { seed: 7, numRuns: 20 });
});

test('a second restore changes nothing, whatever the device held before', async () => {
  const property = fc.asyncProperty(
    ledgersArbitrary,
    fc.oneof(fc.constant([]), ledgersArbitrary),
    async (sourceLedgers, targetLedgers) => {
      const backup = await createBackupBytes(await createDeviceWithLedgers(sourceLedgers));
      const target = await createDeviceWithLedgers(targetLedgers);
      await restoreBackupBytes(target, backup);
      const dataAfterFirstRestore = await readDeviceData(target);

      target.state.nowMs += 60_000;
      await restoreBackupBytes(target, backup, { shouldRecoverDeleted: true });

      expect(await readDeviceData(target)).toEqual(dataAfterFirstRestore);
    }
  );
  await fc.assert(property, { seed: 7, numRuns: 20 });
});

test('a backup of format version 1 shows what it holds', async () => {
  const { db } = await createTestDevice();

  expect(await previewBackup(db, openBackupBytes(VERSION_1_BACKUP))).toMatchObject({
    createdAt: TEST_NOW_MS,
    ledgers: [
      { name: 'Personal', currency: 'USD', entryCount: 2 },
      { name: '旅行', currency: 'JPY', entryCount: 1 },
    ],
    goalCount: 2,
    photoCount: 1,
  });
});

test('a backup of format version 1 restores', async () => {
  const device = await createTestDevice();

  await restoreBackupBytes(device, VERSION_1_BACKUP);

  const [defaultLedger] = await listLedgers(device.db);
  const [photo] = (await readDeviceData(device)).photos;
  expect(await listRecentEntries(device.db, defaultLedger.id)).toMatchObject([
    { note: 'Vet', amountMinor: 120_000 },
    { note: 'Café ☕', amountMinor: 350, attachmentKey: await computeSha256(photo.bytes) },
  ]);
});

test.each([
  ['an empty file', 'notBackup', Buffer.alloc(0)],
  ['a CSV file', 'notBackup', Buffer.from('Date,Time,Type,Category,Amount\r\n')],
  ['a newer format', 'newerVersion', Buffer.from('DREAMWARD BACKUP 9000\nunknown content')],
  ['a file without its last byte', 'truncated', VERSION_1_BACKUP.subarray(0, -1)],
  ['a file without its last frame', 'truncated', VERSION_1_BACKUP.subarray(0, VERSION_1_BACKUP.lastIndexOf('photo '))],
  ['a file with trailing bytes', 'damaged', Buffer.concat([VERSION_1_BACKUP, Buffer.from('\n')])],
])('%s is refused as %s', async (_description, code, bytes) => {
  await expect(restoreBackupBytes(await createTestDevice(), bytes)).rejects.toMatchObject({ code });
});

test('a file with any one changed bit is refused, and the device is unchanged', async () => {
  const device = await createOnboardedDevice();
  const dataBefore = await readDeviceData(device);
  const firstFrameOffset = VERSION_1_BACKUP.indexOf('manifest');
  const offsets = fc.integer({ min: firstFrameOffset, max: VERSION_1_BACKUP.length - 1 });

  const property = fc.asyncProperty(offsets, fc.nat(7), async (offset, bitIndex) => {
    const bytes = Buffer.from(VERSION_1_BACKUP);
    bytes[offset] ^= 1 << bitIndex;
    await expect(restoreBackupBytes(device, bytes)).rejects.toThrow(BackupFileError);
  });
  await fc.assert(property, { seed: 7, numRuns: 100 });

  expect(await readDeviceData(device)).toEqual(dataBefore);
});

test('writing reports rising progress that ends at 1', async () => {
  const fractions = [];

  await writeBackup(await createOnboardedDevice(), {
    computeSha256,
    writeBytes: () => undefined,
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual([1 / 17, 1]);
});

test('writing reports photos that are not on the device', async () => {
  const device = await createOnboardedDevice();
  await device.write((writer) =>
    writer.saveRecords('entry', [buildEntry(device.ledgerId, { attachmentKey: 'a'.repeat(64) })])
  );

  expect(await writeBackup(device, { computeSha256, writeBytes: () => undefined })).toEqual({ missingPhotoCount: 1 });
});
