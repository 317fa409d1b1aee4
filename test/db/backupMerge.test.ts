import { beforeEach, describe, expect, test } from 'vitest';

import { FREE_ENTITLEMENT } from '@/core/plans';
import { deriveCategoryId } from '@/core/records/derivedIds';
import { previewBackup } from '@/db/backup/previewBackup';
import { listRecentEntries } from '@/db/queries/entries';
import { changeLedgerCurrency } from '@/db/queries/ledgerCurrency';
import { createLedger, listLedgers, setDefaultLedger } from '@/db/queries/ledgers';
import { findRecords } from '@/db/queries/records';
import { syncQueue, syncState } from '@/db/schema/sync';
import { storeVersions } from '@/db/sync/versions';
import { createBackupBytes, openBackupBytes, restoreBackupBytes } from '@/test/support/backupFiles';
import { buildEntry, createOnboardedDevice, VIP_ENTITLEMENT } from '@/test/support/testDevice';

let oldPhone;
let entry;
let backup;

async function saveEntry(device) {
  const newEntry = buildEntry(device.ledgerId);
  await device.write((writer) => writer.saveRecords('entry', [newEntry]));
  return newEntry;
}

async function findStoredEntry(device) {
  return (await findRecords(device.db, 'entry', [entry.id])).get(entry.id);
}

beforeEach(async () => {
  oldPhone = await createOnboardedDevice('USD');
  entry = await saveEntry(oldPhone);
  backup = await createBackupBytes(oldPhone);
  oldPhone.state.nowMs += 60_000;
});

describe('on the phone that made the backup', () => {
  test('an edit made after the backup is kept', async () => {
    await oldPhone.write((writer) => writer.updateRecord('entry', entry.id, { note: 'edited' }));

    await restoreBackupBytes(oldPhone, backup);

    expect(await findStoredEntry(oldPhone)).toMatchObject({ note: 'edited' });
  });
});

describe('across a change from USD to JPY', () => {
  function changeToYen(device) {
    return device.write((writer) => changeLedgerCurrency(writer, { id: oldPhone.ledgerId, currency: 'JPY' }));
  }

  test('a recovered entry of 10.00 is 10', async () => {
    await oldPhone.write((writer) => writer.deleteRecord('entry', entry.id));
    await changeToYen(oldPhone);

    await restoreBackupBytes(oldPhone, backup, { shouldRecoverDeleted: true });

    const ledgers = await listLedgers(oldPhone.db);
    expect(ledgers).toMatchObject([{ currency: 'JPY', isDefault: true }]);
    expect(await findStoredEntry(oldPhone)).toMatchObject({ ledgerId: ledgers[0].id, amountMinor: 10 });
  });

  test('a later backup also relabels the entries that it lacks', async () => {
    const newPhone = await createOnboardedDevice('USD');
    await saveEntry(newPhone);
    await restoreBackupBytes(newPhone, backup);
    await changeToYen(oldPhone);

    await restoreBackupBytes(newPhone, await createBackupBytes(oldPhone));

    const ledgers = await listLedgers(newPhone.db);
    expect(ledgers).toMatchObject([{ currency: 'JPY' }]);
    expect(await listRecentEntries(newPhone.db, ledgers[0].id)).toMatchObject([
      { amountMinor: 10 },
      { amountMinor: 10 },
    ]);
  });
});

describe('an entry deleted after the backup', () => {
  beforeEach(() => oldPhone.write((writer) => writer.deleteRecord('entry', entry.id)));

  test('is counted in the preview', async () => {
    expect(await previewBackup(oldPhone.db, openBackupBytes(backup))).toMatchObject({ deletedSinceCount: 1 });
  });

  test('stays deleted by default', async () => {
    await restoreBackupBytes(oldPhone, backup);

    expect(await listRecentEntries(oldPhone.db, oldPhone.ledgerId)).toEqual([]);
  });

  test('is recovered with a stamp that replaces the deletion', async () => {
    const deletionStamp = (await findStoredEntry(oldPhone)).updatedAt;

    await restoreBackupBytes(oldPhone, backup, { shouldRecoverDeleted: true });

    expect(await findStoredEntry(oldPhone)).toEqual({ ...entry, deletedAt: null, updatedAt: deletionStamp + 1 });
  });

  test('is recovered after its content was purged', async () => {
    const { id, updatedAt, deletedAt } = await findStoredEntry(oldPhone);
    await oldPhone.write((writer) =>
      storeVersions(writer, 'entry', [{ kind: 'entry', id, updatedAt, deletedAt, data: null }])
    );

    await restoreBackupBytes(oldPhone, backup, { shouldRecoverDeleted: true });

    expect(await findStoredEntry(oldPhone)).toMatchObject({ ...entry, deletedAt: null });
  });

  test('is recovered in a read-only ledger', async () => {
    oldPhone.state.entitlement = VIP_ENTITLEMENT;
    await oldPhone.write(async (writer) =>
      setDefaultLedger(writer, await createLedger(writer, { name: 'Work', currency: 'USD' }))
    );
    oldPhone.state.entitlement = FREE_ENTITLEMENT;

    await restoreBackupBytes(oldPhone, backup, { shouldRecoverDeleted: true });

    expect(await findStoredEntry(oldPhone)).toMatchObject({ ...entry, deletedAt: null });
    expect(await listLedgers(oldPhone.db)).toMatchObject([{ name: 'Work' }, { name: 'Personal', isDefault: false }]);
  });
});

describe('on a new phone that has completed onboarding', () => {
  test('one default ledger holds the entries of both', async () => {
    const newPhone = await createOnboardedDevice('USD');
    await saveEntry(newPhone);

    await restoreBackupBytes(newPhone, backup);

    const categoryId = deriveCategoryId(oldPhone.ledgerId, 'food');
    expect(await listLedgers(newPhone.db)).toMatchObject([{ id: oldPhone.ledgerId, isDefault: true }]);
    expect(await listRecentEntries(newPhone.db, oldPhone.ledgerId)).toMatchObject([{ categoryId }, { categoryId }]);
  });

  test('a default ledger that has synced keeps its id', async () => {
    const newPhone = await createOnboardedDevice('USD');
    await newPhone.db.insert(syncState).values({ userId: 'user', cursor: '1', clockOffsetMs: 0 });

    await restoreBackupBytes(newPhone, backup);

    expect(await listLedgers(newPhone.db)).toMatchObject([{ id: newPhone.ledgerId, isDefault: true }]);
    expect(await listRecentEntries(newPhone.db, newPhone.ledgerId)).toMatchObject([{ id: entry.id }]);
  });

  test('an empty ledger in another currency is archived', async () => {
    const newPhone = await createOnboardedDevice('JPY');

    await restoreBackupBytes(newPhone, backup);

    expect(await listLedgers(newPhone.db)).toMatchObject([
      { currency: 'USD', isDefault: true },
      { currency: 'JPY', isDefault: false, archived: true },
    ]);
  });

  test('amounts in different currencies stay in separate ledgers', async () => {
    const newPhone = await createOnboardedDevice('JPY');
    const yenEntry = await saveEntry(newPhone);

    await restoreBackupBytes(newPhone, backup);

    expect(await listRecentEntries(newPhone.db, newPhone.ledgerId)).toMatchObject([{ id: yenEntry.id }]);
    expect(await listRecentEntries(newPhone.db, oldPhone.ledgerId)).toMatchObject([{ id: entry.id }]);
  });

  test('a later backup applies its edits', async () => {
    const newPhone = await createOnboardedDevice('USD');
    await restoreBackupBytes(newPhone, backup);
    await oldPhone.write((writer) => writer.updateRecord('entry', entry.id, { note: 'edited' }));

    await restoreBackupBytes(newPhone, await createBackupBytes(oldPhone));

    expect(await findStoredEntry(newPhone)).toMatchObject({ note: 'edited' });
  });

  test('restored records are queued for sync', async () => {
    const newPhone = await createOnboardedDevice('USD');

    await restoreBackupBytes(newPhone, backup);

    expect(await newPhone.db.select().from(syncQueue)).toContainEqual(expect.objectContaining({ recordId: entry.id }));
  });
});
