import { afterAll, describe, expect, it } from 'vitest';

import { deriveCategoryId } from '@/core/records/derivedIds';
import { listCategories, updateCategory } from '@/db/queries/categories';
import { listRecentEntries } from '@/db/queries/entries';
import { createLedger, listLedgers, renameLedger, setDefaultLedger } from '@/db/queries/ledgers';
import { DAY_MS, MINUTE_MS } from '@/server/durations';
import { TEST_NOW_MS, VIP_ENTITLEMENT, type TestDevice } from '@/test/support/testDevice';
import { startTestServer } from '@/test/support/testServer';

import { createAccount, createSyncedPair, runDuringFirstPush, syncInOrder } from './syncedAccount';

const server = await startTestServer({ now: TEST_NOW_MS });
afterAll(() => server.close());

/** The phone's ledger is the older one. */
async function onboardSeparately(tabletCurrency = 'USD') {
  const account = await createAccount(server);
  const phone = await account.addOnboardedDevice();
  account.advanceTime(MINUTE_MS);
  const tablet = await account.addOnboardedDevice(tabletCurrency);
  await phone.addEntry({ note: 'phone' });
  await tablet.addEntry({ note: 'tablet' });
  return { ...account, phone, tablet };
}

async function listNotesByLedger({ db }: TestDevice) {
  const ledgers = await listLedgers(db);
  return Promise.all(ledgers.map(async ({ id }) => (await listRecentEntries(db, id)).map(({ note }) => note).sort()));
}

describe('two devices that each onboarded', () => {
  it('end with one ledger that holds the entries of both', async () => {
    const { phone, tablet } = await onboardSeparately();
    await syncInOrder(phone, tablet, phone);
    for (const device of [phone, tablet]) expect(await listNotesByLedger(device)).toEqual([['phone', 'tablet']]);
  });

  it("keep the account's ledger, also if the joining device's is older", async () => {
    const { phone, tablet } = await onboardSeparately();
    const accountLedgerId = await tablet.getLedgerId();
    await syncInOrder(tablet, phone);
    expect(await phone.getLedgerId()).toBe(accountLedgerId);
  });

  it('have one Groceries and no Food after the first renamed it', async () => {
    const { phone, tablet } = await onboardSeparately();
    const ledgerId = await phone.getLedgerId();
    await phone.write((writer) =>
      updateCategory(writer, { id: deriveCategoryId(ledgerId, 'food'), name: 'Groceries' })
    );
    await syncInOrder(phone, tablet, phone);

    for (const { db } of [phone, tablet]) {
      const foodCategories = (await listCategories(db, ledgerId)).filter(({ defaultKey }) => defaultKey === 'food');
      expect(foodCategories).toMatchObject([{ name: 'Groceries' }]);
    }
  });

  it('end with one ledger if both do their first sync at once', async () => {
    const { phone, tablet } = await onboardSeparately();
    await phone.runSync(runDuringFirstPush(tablet.runSync));
    await tablet.runSync();
    for (const device of [phone, tablet]) expect(await listNotesByLedger(device)).toEqual([['phone', 'tablet']]);
  });

  it.each([0, 45])('keep an entry logged into the merged ledger and synced after %i days', async (dayCount) => {
    const { phone, tablet, advanceTime } = await onboardSeparately();
    await phone.runSync(runDuringFirstPush(tablet.runSync));
    await tablet.addEntry({ note: 'late' });
    advanceTime(dayCount * DAY_MS);
    await server.purge();

    await syncInOrder(tablet, phone);
    expect(await listNotesByLedger(phone)).toEqual([['late', 'phone', 'tablet']]);
  });
});

describe('ledgers with different currencies', () => {
  it('both stay', async () => {
    const { phone, tablet } = await onboardSeparately('EUR');
    await syncInOrder(phone, tablet);
    expect(await listNotesByLedger(tablet)).toEqual([['phone'], ['tablet']]);
  });

  it('let a free user pick the default for all devices', async () => {
    const { phone, tablet } = await onboardSeparately('EUR');
    const euroLedgerId = await tablet.getLedgerId();
    await syncInOrder(phone, tablet);
    await tablet.write((writer) => setDefaultLedger(writer, euroLedgerId));
    await syncInOrder(tablet, phone);

    expect(await listLedgers(phone.db)).toMatchObject([
      { currency: 'EUR', isDefault: true },
      { currency: 'USD', isDefault: false },
    ]);
  });
});

it('does not merge two ledgers that concurrent edits both left as the default', async () => {
  const { phone, tablet, advanceTime } = await createSyncedPair(server);
  const id = await tablet.getLedgerId();
  phone.state.entitlement = VIP_ENTITLEMENT;
  await phone.write(async (writer) =>
    setDefaultLedger(writer, await createLedger(writer, { name: 'Work', currency: 'USD' }))
  );
  advanceTime(MINUTE_MS);
  await tablet.write((writer) => renameLedger(writer, { id, name: 'Family' }));

  await syncInOrder(phone, tablet, phone);
  expect(await listLedgers(phone.db)).toHaveLength(2);
});

it('restores a ledger if every ledger was deleted', async () => {
  const { phone, user, advanceTime } = await createSyncedPair(server);
  advanceTime(MINUTE_MS);
  const stamp = new Date(server.clock.now()).toISOString();
  await user.push([{ kind: 'ledger', id: await phone.getLedgerId(), updatedAt: stamp, deletedAt: stamp }]);
  await phone.runSync();
  expect(await listNotesByLedger(phone)).toEqual([['original']]);
});
