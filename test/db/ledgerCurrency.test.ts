import { expect, test } from 'vitest';

import { MAX_AMOUNT_MINOR } from '@/core/money/amount';
import { FREE_ENTITLEMENT } from '@/core/plans';
import { updateEntry } from '@/db/queries/entries';
import { changeLedgerCurrency, previewRelabel } from '@/db/queries/ledgerCurrency';
import { createLedger, listLedgers } from '@/db/queries/ledgers';
import { dayTotals } from '@/db/schema/dayTotals';
import { RECORD_TABLES } from '@/db/schema/records';
import { ReadOnlyLedgerError } from '@/db/write/planRules';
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
  const ledgerIds = (await listLedgers(db)).map(({ id }) => id);
  return rows
    .filter(({ ledgerId }) => ledgerIds.includes(ledgerId))
    .flatMap((row) =>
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
  await expect(changeCurrency(device, currency)).rejects.toThrow('does not fit');

  expect(blockedAmounts).toEqual({ count: 1, exampleMinor: amountMinor });
  expect(await listLedgers(device.db)).toMatchObject([{ currency: 'USD' }]);
  expect(await listStoredAmounts(device)).toEqual(amountsBefore);
});

test('the day totals follow the change', async () => {
  const device = await createDeviceWithAmounts(120_000);

  await changeCurrency(device, 'JPY');

  const [ledger] = await listLedgers(device.db);
  expect(await device.db.select().from(dayTotals)).toContainEqual(
    expect.objectContaining({ ledgerId: ledger.id, expenseMinor: 1200 })
  );
});

test('an entry saved from a form that still shows the previous currency keeps its number', async () => {
  const device = await createOnboardedDevice('USD');
  await changeCurrency(device, 'JPY');

  await device.write((writer) => writer.saveRecords('entry', [buildEntry(device.ledgerId, { amountMinor: 1200 })]));

  expect(await listStoredAmounts(device)).toEqual([12]);
});

test('an amount edited in a form that still shows the previous currency keeps its number', async () => {
  const device = await createOnboardedDevice('USD');
  const entry = buildEntry(device.ledgerId);
  await device.write((writer) => writer.saveRecords('entry', [entry]));
  await changeCurrency(device, 'JPY');

  await device.write((writer) => updateEntry(writer, { id: entry.id, fields: { amountMinor: 1200 } }, 'USD'));

  expect(await listStoredAmounts(device)).toEqual([12]);
});

test('a read-only ledger cannot change its decimal places', async () => {
  const device = await createOnboardedDevice('USD');
  device.state.entitlement = VIP_ENTITLEMENT;
  const ledgerId = await device.write((writer) => createLedger(writer, { name: 'Travel', currency: 'USD' }));
  device.state.entitlement = FREE_ENTITLEMENT;

  await expect(changeCurrency(device, 'JPY', ledgerId)).rejects.toThrow(ReadOnlyLedgerError);
});

test('the amounts of other ledgers stay unchanged', async () => {
  const device = await createDeviceWithAmounts(1250);
  device.state.entitlement = VIP_ENTITLEMENT;
  const otherLedgerId = await device.write((writer) => createLedger(writer, { name: 'Travel', currency: 'USD' }));

  await changeCurrency(device, 'BHD', otherLedgerId);

  expect(new Set(await listStoredAmounts(device))).toEqual(new Set([1250]));
});
