import { afterAll, expect, test } from 'vitest';

import { listDraftBatches } from '@/db/queries/draftBatches';
import { importDrafts } from '@/test/support/draftDevice';
import { TEST_NOW_MS } from '@/test/support/testDevice';
import { startTestServer } from '@/test/support/testServer';

import { createAccount, createSyncedPair, syncInOrder } from './syncedAccount';

const server = await startTestServer({ now: TEST_NOW_MS });
afterAll(() => server.close());

test('all of 10 drafts that are saved while signed in reach the other device', async () => {
  const { phone, tablet } = await createSyncedPair(server);
  const merchants = Array.from({ length: 10 }, (_, index) => `Shop ${index}`);
  const batch = await importDrafts(
    { ...phone, ledgerId: await phone.getLedgerId() },
    merchants.map((merchant) => ({ merchant }))
  );
  await batch.saveSelected();

  await syncInOrder(phone, tablet);

  expect(await tablet.listNotes()).toEqual([...merchants, 'original']);
});

test('pending drafts can still be saved after a first sync has merged their ledger', async () => {
  const account = await createAccount(server);
  const phone = await account.addOnboardedDevice();
  const tablet = await account.addOnboardedDevice();
  const batch = await importDrafts({ ...tablet, ledgerId: await tablet.getLedgerId() }, [{ categoryKey: 'food' }]);
  const draftIds = await batch.listIds();

  await syncInOrder(phone, tablet);

  const ledgerId = await phone.getLedgerId();
  expect(await listDraftBatches(tablet.db, ledgerId)).toHaveLength(1);
  expect(await batch.saveByIds(draftIds)).toMatchObject([{ ledgerId }]);
});
