import { afterAll, expect, it } from 'vitest';

import { toSyncRecord, type SyncRecord } from '@/core/api/sync';
import { listRecentEntries } from '@/db/queries/entries';
import { enqueueAllData, listQueuedVersions } from '@/db/sync/queue';
import type { Interceptor } from '@/test/support/syncDevice';
import { createEntryRecord } from '@/test/support/syncRecords';
import { TEST_NOW_MS } from '@/test/support/testDevice';
import { startTestServer } from '@/test/support/testServer';

import { createSyncedPair } from './syncedAccount';

const server = await startTestServer({ now: TEST_NOW_MS });
afterAll(() => server.close());

/** Adds a record to a pull, as a newer server would. Today's server rejects it. */
function addToPull(record: SyncRecord): Interceptor {
  return async (_, send) => Response.json({ ...(await (await send()).json()), records: [record] });
}

it('keeps an unknown field through an edit', async () => {
  const { phone, user } = await createSyncedPair(server);
  const record = createEntryRecord(TEST_NOW_MS, { ledgerId: await phone.getLedgerId(), tags: ['trip'] });
  await user.push([record]);
  await phone.runSync();
  await phone.editNote(record.id, 'edited');
  await phone.runSync();

  expect((await user.pullAll()).at(-1)).toMatchObject({ id: record.id, data: { note: 'edited', tags: ['trip'] } });
});

it.each([
  { name: 'kind', record: { ...createEntryRecord(TEST_NOW_MS), kind: 'debt' } },
  { name: 'value', record: createEntryRecord(TEST_NOW_MS, { type: 'transfer' }) },
])('keeps a record with an unknown $name for a server that needs it again', async ({ record }) => {
  const { phone } = await createSyncedPair(server);
  await phone.runSync(addToPull(record));
  await phone.write(enqueueAllData);
  expect((await listQueuedVersions(phone.db, 0, 100)).map(toSyncRecord)).toContainEqual(record);
});

it('leaves the ledger unchanged by an entry whose own ledger never arrives', async () => {
  const { phone, user } = await createSyncedPair(server);
  await user.push([createEntryRecord(TEST_NOW_MS)]);
  await phone.runSync();
  expect(await listRecentEntries(phone.db, await phone.getLedgerId())).toMatchObject([{ note: 'original' }]);
});

it('lists an entry whose category never arrives', async () => {
  const { phone, user } = await createSyncedPair(server);
  const ledgerId = await phone.getLedgerId();
  await user.push([createEntryRecord(TEST_NOW_MS, { ledgerId, note: 'uncategorized' })]);
  await phone.runSync();
  expect(await listRecentEntries(phone.db, ledgerId)).toMatchObject([{ note: 'original' }, { note: 'uncategorized' }]);
});

it('accepts an entry without a note, a source or a photo', async () => {
  const { phone, user } = await createSyncedPair(server);
  const record = createEntryRecord(TEST_NOW_MS, { note: undefined, source: undefined, attachmentKey: undefined });
  await user.push([record]);
  await phone.runSync();
  expect(await phone.listEntries()).toContainEqual(
    expect.objectContaining({ id: record.id, note: '', source: 'manual', attachmentKey: null })
  );
});
