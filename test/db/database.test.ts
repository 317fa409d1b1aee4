import { setImmediate } from 'node:timers/promises';

import { describe, expect, test, vi } from 'vitest';

import { Database } from '@/db/database';
import { NewerDatabaseError } from '@/db/migrate';
import { listLedgers } from '@/db/queries/ledgers';
import { attachments } from '@/db/schema/attachments';
import { entries } from '@/db/schema/records';
import { openNodeDatabase, openNodeDriver, readMigrationScripts } from '@/test/support/nodeDriver';
import { createTemporaryPath } from '@/test/support/temporaryFiles';
import { buildEntry, createOnboardedDevice } from '@/test/support/testDevice';

function startFailingWrite(device) {
  return device
    .write(async (writer) => {
      await writer.saveRecords('entry', [buildEntry(device.ledgerId, { note: 'rolled back' })]);
      await setImmediate();
      throw new Error('simulated failure');
    })
    .catch(() => undefined);
}

async function createDatabaseFile() {
  const filePath = createTemporaryPath('device.db');
  const device = await createOnboardedDevice('USD', filePath);
  await device.database.close();
  return filePath;
}

describe('transactions', () => {
  test('a write issued during a failing transaction is not rolled back with it', async () => {
    const device = await createOnboardedDevice();

    await Promise.all([
      startFailingWrite(device),
      device.write((writer) => writer.saveRecords('entry', [buildEntry(device.ledgerId, { note: 'committed' })])),
    ]);

    expect(await device.db.select({ note: entries.note }).from(entries)).toEqual([{ note: 'committed' }]);
  });

  test('a read does not return uncommitted rows', async () => {
    const device = await createOnboardedDevice();
    const failingWrite = startFailingWrite(device);
    await setImmediate();

    expect(await device.db.select().from(entries)).toEqual([]);
    await failingWrite;
  });

  test('a transaction starts only after an earlier read has finished', async () => {
    const driver = openNodeDriver();
    const events = [];
    const slowDriver = {
      ...driver,
      async executeStatement(sql, parameters) {
        await setImmediate();
        events.push('read');
        return driver.executeStatement(sql, parameters);
      },
    };
    const database = await Database.open(slowDriver, readMigrationScripts());
    events.length = 0;

    const read = listLedgers(database.db).then();
    await Promise.all([read, database.runTransaction(async () => events.push('transaction'))]);

    expect(events).toEqual(['read', 'transaction']);
  });

  test('listeners receive the changed topics after a commit', async () => {
    const device = await createOnboardedDevice();
    const listener = vi.fn();
    device.database.subscribe(listener);

    await device.write((writer) => writer.saveRecords('entry', [buildEntry(device.ledgerId)]));

    expect(listener.mock.calls).toEqual([[new Set(['entry', 'syncQueue'])]]);
  });

  test('listeners are not called after a rollback', async () => {
    const device = await createOnboardedDevice();
    const listener = vi.fn();
    device.database.subscribe(listener);

    await startFailingWrite(device);

    expect(listener).not.toHaveBeenCalled();
  });

  test('a blob is read back unchanged', async () => {
    const { db } = await openNodeDatabase();
    await db.insert(attachments).values({ key: 'photo', isUploaded: false, bytes: Uint8Array.of(0, 255, 7) });

    const attachment = await db.select().from(attachments).get();

    expect([...attachment.bytes]).toEqual([0, 255, 7]);
  });
});

describe('migrations', () => {
  test('a failed migration leaves the stored data unchanged', async () => {
    const filePath = await createDatabaseFile();
    const scripts = [...readMigrationScripts(), 'delete from ledgers', 'invalid statement'];

    await expect(Database.open(openNodeDriver(filePath), scripts)).rejects.toThrow('syntax error');

    expect(await listLedgers((await openNodeDatabase(filePath)).db)).toHaveLength(1);
  });

  test('a database from a newer version is refused', async () => {
    const filePath = await createDatabaseFile();
    const olderScripts = readMigrationScripts().slice(0, 1);

    await expect(Database.open(openNodeDriver(filePath), olderScripts)).rejects.toThrow(NewerDatabaseError);
  });
});
