import { beforeEach, expect, test } from 'vitest';

import { MAX_AMOUNT_MINOR } from '@/core/money/amount';
import { SEED_STAMP } from '@/core/records/stamps';
import { listCategories } from '@/db/queries/categories';
import { findRecords } from '@/db/queries/records';
import { syncQueue, syncState } from '@/db/schema/sync';
import { buildEntry, createOnboardedDevice, TEST_NOW_MS } from '@/test/support/testDevice';

let device;
let entry;

beforeEach(async () => {
  device = await createOnboardedDevice();
  entry = buildEntry(device.ledgerId, { amountMinor: MAX_AMOUNT_MINOR, note: `"quoted" \\ 寿司 🍣 '; --` });
  await device.write((writer) => writer.saveRecords('entry', [entry]));
});

async function getStoredEntry(id = entry.id) {
  return (await findRecords(device.db, 'entry', [id])).get(id);
}

test('a saved record is read back unchanged with the current time as its stamp', async () => {
  expect(await getStoredEntry()).toEqual({ ...entry, updatedAt: TEST_NOW_MS, deletedAt: null });
});

test('a saved record is queued for sync', async () => {
  expect(await device.db.select().from(syncQueue)).toContainEqual(
    expect.objectContaining({ kind: 'entry', recordId: entry.id })
  );
});

test('a stamp increases when the clock has moved backward', async () => {
  device.state.nowMs -= 60_000;

  await device.write((writer) => writer.updateRecord('entry', entry.id, { note: 'edited' }));

  expect((await getStoredEntry()).updatedAt).toBe(TEST_NOW_MS + 1);
});

test('a stamp is corrected by the offset of the server clock', async () => {
  await device.db.insert(syncState).values({ userId: 'user', cursor: '', clockOffsetMs: 5000 });

  await device.write((writer) => writer.updateRecord('entry', entry.id, { note: 'edited' }));

  expect((await getStoredEntry()).updatedAt).toBe(TEST_NOW_MS + 5000);
});

test('a deleted record is restored with its content', async () => {
  await device.write((writer) => writer.deleteRecord('entry', entry.id));
  await device.write((writer) => writer.restoreRecord('entry', entry.id));

  expect(await getStoredEntry()).toMatchObject({ ...entry, deletedAt: null });
});

test('seeding does not recreate a deleted record', async () => {
  await device.write((writer) => writer.deleteRecord('entry', entry.id));
  await device.write((writer) => writer.seedRecords('entry', [entry]));

  expect((await getStoredEntry()).deletedAt).toBe(TEST_NOW_MS);
});

test('default categories have the oldest stamp', async () => {
  const categories = await listCategories(device.db, device.ledgerId);

  expect(new Set(categories.map(({ updatedAt }) => updatedAt))).toEqual(new Set([SEED_STAMP]));
});

test('a batch with one invalid record stores none of its records', async () => {
  const batch = [buildEntry(device.ledgerId), buildEntry(device.ledgerId, { amountMinor: 0 })];

  await expect(device.write((writer) => writer.saveRecords('entry', batch))).rejects.toThrow('amountMinor');

  expect(await getStoredEntry(batch[0].id)).toBeUndefined();
});

test('a deleted category that has entries is listed as archived', async () => {
  await device.write((writer) => writer.deleteRecord('category', entry.categoryId));

  expect(await listCategories(device.db, device.ledgerId)).toContainEqual(
    expect.objectContaining({ id: entry.categoryId, archived: true })
  );
});
