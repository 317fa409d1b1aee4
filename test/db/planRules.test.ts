import { beforeEach, describe, expect, test } from 'vitest';

import { LEDGER_LIMITS } from '@/core/plans';
import { changeLedgerCurrency } from '@/db/queries/ledgerCurrency';
import { createLedger, listLedgers, renameLedger, setDefaultLedger, setLedgerArchived } from '@/db/queries/ledgers';
import { findRecords } from '@/db/queries/records';
import { LedgerLimitError, ReadOnlyLedgerError } from '@/db/write/planRules';
import { CHILD_KINDS, saveChildRecords } from '@/test/support/childRecords';
import { buildEntry, createOnboardedDevice, VIP_ENTITLEMENT } from '@/test/support/testDevice';

const VIP_EXPIRY_MS = Date.parse(VIP_ENTITLEMENT.vipExpiresAt);

let device;

beforeEach(async () => {
  device = await createOnboardedDevice();
});

function addLedger(name = 'Travel') {
  return device.write((writer) => createLedger(writer, { name, currency: 'EUR' }));
}

test('the free plan refuses a second ledger', async () => {
  await expect(addLedger()).rejects.toThrow(LedgerLimitError);
});

test('VIP refuses ledger 21, and archived ledgers count', async () => {
  device.state.entitlement = VIP_ENTITLEMENT;
  for (let index = 1; index < LEDGER_LIMITS.vip; index += 1) {
    const id = await addLedger(`Ledger ${index}`);
    await device.write((writer) => setLedgerArchived(writer, { id, archived: true }));
  }

  await expect(addLedger()).rejects.toThrow(LedgerLimitError);
  expect(await listLedgers(device.db)).toHaveLength(20);
});

describe('after VIP has expired', () => {
  let id;
  let records;

  beforeEach(async () => {
    device.state.entitlement = VIP_ENTITLEMENT;
    id = await addLedger();
    records = await device.write((writer) => saveChildRecords(writer, id));
    device.state.nowMs = VIP_EXPIRY_MS;
  });

  async function saveAndFindEntry(ledgerId) {
    const entry = buildEntry(ledgerId);
    await device.write((writer) => writer.saveRecords('entry', [entry]));
    return (await findRecords(device.db, 'entry', [entry.id])).get(entry.id);
  }

  describe.each(CHILD_KINDS)('a %s of a read-only ledger', (kind) => {
    test.each([
      ['created', (writer) => writer.saveRecords(kind, [{ ...records[kind], id: 'new' }])],
      ['seeded', (writer) => writer.seedRecords(kind, [{ ...records[kind], id: 'new' }])],
      ['replaced', (writer) => writer.saveRecords(kind, [records[kind]])],
      [
        'moved to the default ledger',
        (writer) => writer.updateRecord(kind, records[kind].id, { ledgerId: device.ledgerId }),
      ],
      ['deleted', (writer) => writer.deleteRecord(kind, records[kind].id)],
      ['restored', (writer) => writer.restoreRecord(kind, records[kind].id)],
      ['retracted', (writer) => writer.retractRecords(kind, [{ ...records[kind], updatedAt: 0 }])],
    ])('cannot be %s', async (_operation, work) => {
      await expect(device.write(work)).rejects.toThrow(ReadOnlyLedgerError);
    });
  });

  test.each([
    ['renamed', (writer) => renameLedger(writer, { id, name: 'Trips' })],
    ['archived', (writer) => setLedgerArchived(writer, { id, archived: true })],
    ['restored', (writer) => setLedgerArchived(writer, { id, archived: false })],
    ['made the default', (writer) => setDefaultLedger(writer, id)],
    ['given another currency', (writer) => changeLedgerCurrency(writer, { id, currency: 'GBP' })],
    ['deleted', (writer) => writer.deleteRecord('ledger', id)],
  ])('a read-only ledger cannot be %s', async (_operation, work) => {
    await expect(device.write(work)).rejects.toThrow(ReadOnlyLedgerError);
  });

  test('the default ledger stays writable', async () => {
    expect(await saveAndFindEntry(device.ledgerId)).toBeDefined();
  });

  test('a new subscription makes the other ledgers writable again', async () => {
    device.state.entitlement = { ...VIP_ENTITLEMENT, vipExpiresAt: new Date(VIP_EXPIRY_MS + 1).toISOString() };

    expect(await saveAndFindEntry(id)).toBeDefined();
  });
});
