import { afterAll, expect, it } from 'vitest';

import { deriveCategoryId, deriveOccurrenceId } from '@/core/records/derivedIds';
import { deleteCategory, listCategories } from '@/db/queries/categories';
import { catchUpRepeats } from '@/db/queries/repeats';
import { purgeDeletedRecords } from '@/db/sync/purge';
import { findVersions } from '@/db/sync/versions';
import type { Writer } from '@/db/write/writer';
import { DAY_MS } from '@/server/durations';
import { buildEntry, TEST_NOW_MS } from '@/test/support/testDevice';
import { startTestServer } from '@/test/support/testServer';

import { createSyncedPair, syncInOrder } from './syncedAccount';

const server = await startTestServer({ now: TEST_NOW_MS });
afterAll(() => server.close());

const purgeDevice = (writer: Writer) => purgeDeletedRecords(writer, writer.nowMs);

it('removes a deleted entry from a device that returns after 45 days, and keeps its new entries', async () => {
  const { phone, tablet, entryId, advanceTime } = await createSyncedPair(server);
  await phone.deleteEntry(entryId);
  await phone.runSync();
  advanceTime(45 * DAY_MS);
  await server.purge();
  await tablet.addEntry({ note: 'new' });

  await syncInOrder(tablet, phone);
  expect([await phone.listNotes(), await tablet.listNotes()]).toEqual([['new'], ['new']]);
});

it('gives a restored server the tombstone of an entry that the device never had', async () => {
  const { phone, tablet, entryId, advanceTime, addEmptyDevice } = await createSyncedPair(server);
  const backup = await server.createBackup();
  await phone.deleteEntry(entryId);
  await phone.runSync();
  advanceTime(45 * DAY_MS);
  await server.purge();
  const newPhone = await addEmptyDevice();
  await newPhone.runSync();
  await server.restoreBackup(backup);

  await syncInOrder(newPhone, tablet);
  expect(await tablet.listNotes()).toEqual([]);
});

it('does not generate a purged occurrence again on a new device', async () => {
  const { phone, advanceTime, addEmptyDevice } = await createSyncedPair(server);
  const schedule = { frequency: 'yearly', startsAt: '2026-03-01T09:00:00Z', anchorDay: null, endDay: null } as const;
  const rule = { ...buildEntry(await phone.getLedgerId(), { note: 'insurance' }), ...schedule };
  await phone.write((writer) => writer.saveRecords('repeatRule', [rule]));
  await phone.write(catchUpRepeats);
  await phone.deleteEntry(deriveOccurrenceId(rule.id, '2026-03-01'));
  await phone.runSync();
  advanceTime(45 * DAY_MS);
  await server.purge();

  const newPhone = await addEmptyDevice();
  await newPhone.runSync();
  await newPhone.write(catchUpRepeats);
  expect(await newPhone.listNotes()).toEqual(['original']);
});

it.each([
  { dayCount: 29, data: expect.objectContaining({ note: 'original' }) },
  { dayCount: 30, data: null },
])('purges deleted content on the device only after 30 days: day $dayCount', async ({ dayCount, data }) => {
  const { phone, entryId, advanceTime } = await createSyncedPair(server);
  await phone.deleteEntry(entryId);
  advanceTime(dayCount * DAY_MS);
  await phone.write(purgeDevice);
  expect((await findVersions(phone.db, 'entry', [entryId])).get(entryId)).toMatchObject({ data });
});

it('keeps a deleted category that another device used, as archived, past the purge', async () => {
  const { phone, tablet, advanceTime } = await createSyncedPair(server);
  const ledgerId = await phone.getLedgerId();
  const id = deriveCategoryId(ledgerId, 'travel');
  await phone.write((writer) => deleteCategory(writer, { id, ledgerId }));
  await tablet.addEntry({ categoryId: id });
  await syncInOrder(tablet, phone);
  advanceTime(45 * DAY_MS);
  await server.purge();
  await phone.write(purgeDevice);

  await syncInOrder(phone, tablet);
  expect(await listCategories(tablet.db, ledgerId)).toContainEqual(expect.objectContaining({ id, archived: true }));
});
