import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { FREE_ENTITLEMENT } from '@/core/plans';
import { createSchedule, selectRunningRules } from '@/core/repeats';
import { createEntry, listRecentEntries, updateEntry } from '@/db/queries/entries';
import { createLedger } from '@/db/queries/ledgers';
import { findRecords, storeRecords } from '@/db/queries/records';
import { catchUpRepeats, changeRepeatRule, listRepeatRules, stopRepeatRule } from '@/db/queries/repeats';
import { listDayTotals } from '@/db/queries/totals';
import { entries, RECORD_TABLES } from '@/db/schema/records';
import { buildEntry, createOnboardedDevice, createTestDevice, VIP_ENTITLEMENT } from '@/test/support/testDevice';

let device;
let rule;

beforeEach(async () => {
  device = await createOnboardedDevice();
  rule = await startMonthlyRepeat(device.ledgerId);
});

afterEach(() => {
  vi.unstubAllEnvs();
});

/** Logs 1000 on 31 January 2026 with a monthly repeat, and returns the rule. */
async function startMonthlyRepeat(ledgerId) {
  const fields = buildEntry(ledgerId, { occurredAt: '2026-01-31T23:30:00+01:00' });
  const schedule = createSchedule(fields.occurredAt, { frequency: 'monthly', endDay: null });
  device.state.nowMs = Date.parse(fields.occurredAt);
  await device.write((writer) => createEntry(writer, { id: fields.id, ledgerId, fields, schedule }));
  return (await listRepeatRules(device.db, ledgerId))[0];
}

function catchUpOn(day, targetDevice = device) {
  targetDevice.state.nowMs = Date.parse(`${day}T12:00:00`);
  return targetDevice.write(catchUpRepeats);
}

function changeRule(changes, targetDevice = device) {
  return targetDevice.write((writer) => changeRepeatRule(writer, rule, { ...rule, ...changes }));
}

/** Returns "MM-DD amount" for each entry, oldest first. */
async function listPayments(targetDevice = device, ledgerId = device.ledgerId) {
  const recentEntries = await listRecentEntries(targetDevice.db, ledgerId);
  return recentEntries.map(({ occurredAt, amountMinor }) => `${occurredAt.slice(5, 10)} ${amountMinor}`).reverse();
}

async function editLatestEntry(fields, targetDevice = device) {
  const [{ id }] = await listRecentEntries(targetDevice.db, device.ledgerId);
  await targetDevice.write((writer) => updateEntry(writer, { id, fields }));
}

async function copyNewerRecords(source, target) {
  for (const kind of ['ledger', 'repeatRule', 'entry']) {
    const records = await source.db.select().from(RECORD_TABLES[kind]);
    const storedRecords = await findRecords(
      target.db,
      kind,
      records.map(({ id }) => id)
    );
    const newerRecords = records.filter(({ id, updatedAt }) => updatedAt > (storedRecords.get(id)?.updatedAt ?? -1));
    await target.database.runTransaction((transaction) => storeRecords(transaction, kind, newerRecords));
  }
}

async function createSecondDevice() {
  const secondDevice = await createTestDevice();
  await copyNewerRecords(device, secondDevice);
  return secondDevice;
}

test('missed occurrences are caught up on their own dates', async () => {
  await catchUpOn('2026-04-30');

  expect(await listPayments()).toEqual(['01-31 1000', '02-28 1000', '03-31 1000', '04-30 1000']);
});

test('catching up again writes nothing', async () => {
  await catchUpOn('2026-04-30');
  const changeListener = vi.fn();
  device.database.subscribe(changeListener);

  await catchUpOn('2026-05-01');

  expect(changeListener).not.toHaveBeenCalled();
});

test('devices in different time zones generate identical records', async () => {
  const secondDevice = await createSecondDevice();

  vi.stubEnv('TZ', 'Asia/Tokyo');
  await catchUpOn('2026-04-30');
  vi.stubEnv('TZ', 'America/Los_Angeles');
  await catchUpOn('2026-04-30', secondDevice);

  expect(await secondDevice.db.select().from(entries)).toEqual(await device.db.select().from(entries));
});

test('a deleted occurrence stays deleted', async () => {
  await catchUpOn('2026-02-28');
  const [occurrence] = await listRecentEntries(device.db, device.ledgerId);
  await device.write((writer) => writer.deleteRecord('entry', occurrence.id));

  await catchUpOn('2026-03-31');

  expect(await listPayments()).toEqual(['01-31 1000', '03-31 1000']);
});

test('an edited occurrence stays edited', async () => {
  await catchUpOn('2026-02-28');
  await editLatestEntry({ amountMinor: 900, occurredAt: '2026-02-27T10:00:00+01:00' });

  await catchUpOn('2026-03-31');

  expect(await listPayments()).toEqual(['01-31 1000', '02-27 900', '03-31 1000']);
});

test('only a confirmed occurrence counts as logged', async () => {
  await catchUpOn('2026-03-31');

  await editLatestEntry({});

  expect(
    await listDayTotals(device.db, device.ledgerId, { startDay: '2026-02-01', endDay: '2026-03-31' })
  ).toMatchObject([
    { day: '2026-02-28', loggedCount: 0 },
    { day: '2026-03-31', loggedCount: 1 },
  ]);
});

test('a new amount applies only to later occurrences', async () => {
  await catchUpOn('2026-04-10');
  await changeRule({ amountMinor: 1200, nextDay: '2026-04-30' });

  await catchUpOn('2026-05-31');

  expect(await listPayments()).toEqual(['01-31 1000', '02-28 1000', '03-31 1000', '04-30 1200', '05-31 1200']);
});

test('a new frequency creates no past occurrences', async () => {
  await catchUpOn('2026-03-20');
  await changeRule({ frequency: 'weekly', nextDay: '2026-03-21' });

  await catchUpOn('2026-03-31');

  expect(await listPayments()).toEqual(['01-31 1000', '02-28 1000', '03-21 1000', '03-28 1000']);
});

test('a next day that is not in the future is refused', async () => {
  await catchUpOn('2026-03-20');

  await expect(changeRule({ nextDay: '2026-03-20' })).rejects.toThrow('must be after today');
});

test('a stopped rule keeps its past occurrences and adds no more', async () => {
  await catchUpOn('2026-02-28');
  await device.write((writer) => stopRepeatRule(writer, rule));

  await catchUpOn('2026-06-01');

  expect(await listPayments()).toEqual(['01-31 1000', '02-28 1000']);
});

test('an offline device replaces the occurrences that it generated from an outdated rule', async () => {
  const offlineDevice = await createSecondDevice();
  await catchUpOn('2026-03-01');
  await changeRule({ amountMinor: 1200, nextDay: '2026-03-15' });
  await catchUpOn('2026-04-20', offlineDevice);

  await copyNewerRecords(device, offlineDevice);
  await catchUpOn('2026-04-20', offlineDevice);

  expect(await listPayments(offlineDevice)).toEqual(['01-31 1000', '02-28 1000', '03-15 1200', '04-15 1200']);
});

test("a user's edit of an occurrence wins over a later retraction on another device", async () => {
  const [editingDevice, retractingDevice] = [await createSecondDevice(), await createSecondDevice()];
  await device.write((writer) => stopRepeatRule(writer, rule));
  await catchUpOn('2026-02-28', editingDevice);
  await editLatestEntry({ amountMinor: 900 }, editingDevice);
  await catchUpOn('2026-03-05', retractingDevice);
  await copyNewerRecords(device, retractingDevice);
  await catchUpOn('2026-03-05', retractingDevice);

  await copyNewerRecords(editingDevice, retractingDevice);
  await catchUpOn('2026-03-06', retractingDevice);

  expect(await listPayments(retractingDevice)).toEqual(['01-31 1000', '02-28 900']);
});

describe('an occurrence that is edited offline while another device changes its rule', () => {
  let offlineDevice;

  beforeEach(async () => {
    offlineDevice = await createSecondDevice();
    await changeRule({ amountMinor: 1200, nextDay: '2026-02-28' });
    await catchUpOn('2026-02-28', offlineDevice);
  });

  async function reconnectOn(day) {
    await catchUpOn(day);
    await copyNewerRecords(device, offlineDevice);
    await catchUpOn(day, offlineDevice);
    await copyNewerRecords(offlineDevice, device);
  }

  test("replaces the new rule's occurrence of that day on both devices", async () => {
    await editLatestEntry({ amountMinor: 900 }, offlineDevice);

    await reconnectOn('2026-03-31');

    const expectedPayments = ['01-31 1000', '02-28 900', '03-31 1200'];
    expect([await listPayments(), await listPayments(offlineDevice)]).toEqual([expectedPayments, expectedPayments]);
  });

  test('replaces the occurrence of its original day, not of the day that it was moved to', async () => {
    await editLatestEntry({ occurredAt: '2026-03-31T10:00:00+01:00' }, offlineDevice);

    await reconnectOn('2026-03-31');

    expect(await listPayments()).toEqual(['01-31 1000', '03-31 1000', '03-31 1200']);
  });

  test('replaces the occurrence of a rule that was changed twice', async () => {
    const [{ rule: successor }] = selectRunningRules(await listRepeatRules(device.db, device.ledgerId), '2026-02-02');
    await device.write((writer) => changeRepeatRule(writer, successor, { ...successor, nextDay: '2026-02-28' }));
    await editLatestEntry({ amountMinor: 900 }, offlineDevice);

    await reconnectOn('2026-02-28');

    expect(await listPayments()).toEqual(['01-31 1000', '02-28 900']);
  });

  test("keeps the new rule's occurrence if that was edited too", async () => {
    await editLatestEntry({ amountMinor: 900 }, offlineDevice);
    await catchUpOn('2026-02-28');
    await editLatestEntry({ amountMinor: 1300 });

    await reconnectOn('2026-02-28');

    expect((await listPayments()).sort()).toEqual(['01-31 1000', '02-28 1300', '02-28 900']);
  });
});

test('two devices that change the same rule end with the later change', async () => {
  const secondDevice = await createSecondDevice();
  await changeRule({ amountMinor: 1100, nextDay: '2026-02-28' });
  await catchUpOn('2026-03-05');
  await catchUpOn('2026-03-05', secondDevice);
  await changeRule({ amountMinor: 1200, nextDay: '2026-03-31' }, secondDevice);

  await copyNewerRecords(secondDevice, device);
  await catchUpOn('2026-03-31');

  expect(await listPayments()).toEqual(['01-31 1000', '02-28 1000', '03-31 1200']);
});

test('a rule changed twice on one device and once on another does not run twice', async () => {
  const secondDevice = await createSecondDevice();
  await changeRule({ amountMinor: 1100, nextDay: '2026-02-28' });
  const [successor] = selectRunningRules(await listRepeatRules(device.db, device.ledgerId), '2026-02-02');
  await device.write((writer) =>
    changeRepeatRule(writer, successor.rule, { ...successor.rule, nextDay: '2026-02-20' })
  );
  await catchUpOn('2026-02-10', secondDevice);
  await changeRule({ amountMinor: 1200, nextDay: '2026-02-28' }, secondDevice);

  await copyNewerRecords(secondDevice, device);
  await catchUpOn('2026-02-28');

  expect(await listPayments()).toEqual(['01-31 1000', '02-20 1100']);
});

test('a read-only ledger gets its occurrences only when VIP returns', async () => {
  device.state.entitlement = VIP_ENTITLEMENT;
  const ledgerId = await device.write((writer) => createLedger(writer, { name: 'Trip', currency: 'EUR' }));
  await startMonthlyRepeat(ledgerId);

  device.state.entitlement = FREE_ENTITLEMENT;
  await catchUpOn('2026-02-28');
  expect(await listPayments(device, ledgerId)).toEqual(['01-31 1000']);

  device.state.entitlement = VIP_ENTITLEMENT;
  await catchUpOn('2026-03-05');
  expect(await listPayments(device, ledgerId)).toEqual(['01-31 1000', '02-28 1000']);
});
