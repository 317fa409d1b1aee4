import { afterAll, expect, it } from 'vitest';

import { formatMoney } from '@/core/money/formatMoney';
import { findMonthLimits, saveLimit } from '@/db/queries/budgets';
import { changeLedgerCurrency } from '@/db/queries/ledgerCurrency';
import { listLedgers } from '@/db/queries/ledgers';
import { DAY_MS, MINUTE_MS } from '@/server/durations';
import { TEST_NOW_MS } from '@/test/support/testDevice';
import { startTestServer } from '@/test/support/testServer';

import { createSyncedPair, syncInOrder } from './syncedAccount';

const MONTH = '2026-03';

const server = await startTestServer({ now: TEST_NOW_MS });
afterAll(() => server.close());

async function changeCurrency(device, currency) {
  const id = await device.getLedgerId();
  await device.write((writer) => changeLedgerCurrency(writer, { id, currency }));
}

async function saveTotalLimit(device, limitMinor) {
  const ledgerId = await device.getLedgerId();
  await device.write((writer) => saveLimit(writer, { ledgerId, month: MONTH, categoryId: null, limitMinor }));
}

/** Returns each entry's amount as its ledger displays it, by note. */
async function readDisplayedAmounts(device) {
  const currencies = new Map((await listLedgers(device.db)).map(({ id, currency }) => [id, currency]));
  return Object.fromEntries(
    (await device.listEntries()).map(({ note, amountMinor, ledgerId }) => [
      note,
      formatMoney(amountMinor, { locale: 'en-US', currency: currencies.get(ledgerId) }),
    ])
  );
}

it.each([
  ['JPY', { original: '¥10', unsynced: '¥25' }],
  ['BHD', { original: 'BHD\u00a010.000', unsynced: 'BHD\u00a025.000' }],
])("relabels another device's unsynced entry as %s", async (currency, expectedAmounts) => {
  const { phone, tablet } = await createSyncedPair(server);
  await tablet.addEntry({ note: 'unsynced', amountMinor: 2500 });
  await changeCurrency(phone, currency);

  await syncInOrder(tablet, phone, tablet);

  expect(await readDisplayedAmounts(phone)).toEqual(expectedAmounts);
  expect(await readDisplayedAmounts(tablet)).toEqual(expectedAmounts);
});

it('relabels the entry of a device that returns after the purge', async () => {
  const { phone, tablet, advanceTime } = await createSyncedPair(server);
  await tablet.addEntry({ note: 'unsynced', amountMinor: 2500 });
  await changeCurrency(phone, 'JPY');
  await phone.runSync();
  advanceTime(45 * DAY_MS);
  await server.purge();

  await syncInOrder(tablet, phone);

  expect(await readDisplayedAmounts(phone)).toEqual({ original: '¥10', unsynced: '¥25' });
});

it('keeps an unsynced edit that was made before the change', async () => {
  const { phone, tablet, entryId, advanceTime } = await createSyncedPair(server);
  advanceTime(MINUTE_MS);
  await tablet.editNote(entryId, 'edited');
  advanceTime(MINUTE_MS);
  await changeCurrency(phone, 'JPY');

  await syncInOrder(phone, tablet, phone);

  expect(await readDisplayedAmounts(phone)).toEqual({ edited: '¥10' });
});

it('keeps an unsynced amount that would need rounding in the previous currency', async () => {
  const { phone, tablet } = await createSyncedPair(server);
  await tablet.addEntry({ note: 'unsynced', amountMinor: 1250 });
  await changeCurrency(phone, 'JPY');

  await syncInOrder(phone, tablet, phone);

  expect(await readDisplayedAmounts(phone)).toEqual({ original: '¥10', unsynced: '$12.50' });
});

it('ends with one ledger if both devices make the same change', async () => {
  const { phone, tablet } = await createSyncedPair(server);
  await changeCurrency(phone, 'JPY');
  await changeCurrency(tablet, 'JPY');

  await syncInOrder(phone, tablet, phone);

  expect(await listLedgers(phone.db)).toHaveLength(1);
  expect(await readDisplayedAmounts(phone)).toEqual({ original: '¥10' });
});

it.each([
  { name: 'relabels an unsynced budget', limitMinor: 20_000, currency: 'JPY', expectedMinor: 200 },
  { name: 'does not round an unsynced budget', limitMinor: 20_050, currency: 'USD', expectedMinor: 20_050 },
])('$name', async ({ limitMinor, currency, expectedMinor }) => {
  const { phone, tablet } = await createSyncedPair(server);
  await saveTotalLimit(tablet, limitMinor);
  await changeCurrency(phone, 'JPY');

  await syncInOrder(phone, tablet, phone);

  const ledger = (await listLedgers(phone.db)).find((candidate) => candidate.currency === currency);
  expect(await findMonthLimits(phone.db, ledger.id, MONTH)).toMatchObject({ totalLimitMinor: expectedMinor });
});

it('does not restore a replaced ledger for a budget that was edited since', async () => {
  const { phone } = await createSyncedPair(server);
  await saveTotalLimit(phone, 20_050);
  await changeCurrency(phone, 'BHD');
  await saveTotalLimit(phone, 201_000);
  await changeCurrency(phone, 'JPY');

  await phone.runSync();

  expect(await listLedgers(phone.db)).toMatchObject([{ currency: 'JPY' }]);
});
