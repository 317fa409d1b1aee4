import { expect, test } from 'vitest';

import { MAX_AMOUNT_MINOR } from '@/core/money/amount';
import { changeLedgerCurrency, previewRelabel } from '@/db/queries/ledgerCurrency';
import { createLedger, listLedgers } from '@/db/queries/ledgers';
import { dayTotals } from '@/db/schema/dayTotals';
import { RECORD_TABLES } from '@/db/schema/records';
import { CHILD_KINDS, saveChildRecords } from '@/test/support/childRecords';
import { buildEntry, createOnboardedDevice, VIP_ENTITLEMENT } from '@/test/support/testDevice';

async function createDeviceWithAmounts(amountMinor) {
  const device = await createOnboardedDevice('USD');
  await device.write((writer) => saveChildRecords(writer, device.ledgerId, amountMinor));
  return device;
}

function changeCurrency(device, currency, id = device.ledgerId) {
  return device.write((writer) => changeLedgerCurrency(writer, { id, currency }));
}

/** Finds amounts by their field names, so that a new amount field is covered without a change here. */
async function listStoredAmounts({ db }) {
  const rows = (await Promise.all(CHILD_KINDS.map((kind) => db.select().from(RECORD_TABLES[kind])))).flat();
  return rows.flatMap((row) =>
    Object.keys(row)
      .filter((name) => name.endsWith('Minor'))
      .map((name) => row[name])
  );
}

test.each([
  ['EUR', 120_000],
  ['JPY', 1200],
  ['BHD', 1_200_000],
])('every amount of 1,200.00 USD is still 1,200 in %s', async (currency, expectedMinor) => {
  const device = await createDeviceWithAmounts(120_000);

  await changeCurrency(device, currency);

  expect(await listLedgers(device.db)).toMatchObject([{ currency }]);
  expect(new Set(await listStoredAmounts(device))).toEqual(new Set([expectedMinor]));
});

test('the preview counts every amount', async () => {
  const device = await createDeviceWithAmounts(120_000);

  const { amounts } = await previewRelabel(device.db, { id: device.ledgerId, currency: 'USD' }, 'JPY');

  expect(amounts).toEqual({ count: (await listStoredAmounts(device)).length, exampleMinor: 120_000 });
});

test.each([
  ['would have to be rounded', 'JPY', 1250],
  ['would exceed the maximum', 'BHD', MAX_AMOUNT_MINOR],
])('one amount that %s blocks the whole change', async (_reason, currency, amountMinor) => {
  const device = await createDeviceWithAmounts(120_000);
  await device.write((writer) => writer.saveRecords('entry', [buildEntry(device.ledgerId, { amountMinor })]));
  const amountsBefore = await listStoredAmounts(device);

  const { blockedAmounts } = await previewRelabel(device.db, { id: device.ledgerId, currency: 'USD' }, currency);
  await expect(changeCurrency(device, currency)).rejects.toThrow('amountMinor');

  expect(blockedAmounts).toEqual({ count: 1, exampleMinor: amountMinor });
  expect(await listLedgers(device.db)).toMatchObject([{ currency: 'USD' }]);
  expect(await listStoredAmounts(device)).toEqual(amountsBefore);
});

test('entries on every page are changed exactly once', async () => {
  const device = await createOnboardedDevice('JPY');
  const entries = Array.from({ length: 2500 }, () => buildEntry(device.ledgerId, { amountMinor: 7 }));
  await device.write((writer) => writer.saveRecords('entry', entries));

  await changeCurrency(device, 'USD');

  expect(await device.db.select().from(dayTotals)).toMatchObject([{ expenseMinor: 2500 * 700 }]);
});

test('the amounts of other ledgers stay unchanged', async () => {
  const device = await createDeviceWithAmounts(1250);
  device.state.entitlement = VIP_ENTITLEMENT;
  const otherLedgerId = await device.write((writer) => createLedger(writer, { name: 'Travel', currency: 'USD' }));

  await changeCurrency(device, 'BHD', otherLedgerId);

  expect(new Set(await listStoredAmounts(device))).toEqual(new Set([1250]));
});
