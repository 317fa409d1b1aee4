import { beforeEach, expect, test } from 'vitest';

import { getPeriod } from '@/core/calendar/period';
import { loadMonthBudget } from '@/db/queries/budgets';
import { countCategoryUsage, listCategories } from '@/db/queries/categories';
import { listRecentEntries } from '@/db/queries/entries';
import { hasEntries } from '@/db/queries/entryExport';
import { listGoalsWithProgress } from '@/db/queries/goals';
import { listHistoryPage } from '@/db/queries/history';
import { createLedger, listLedgers, setDefaultLedger, setLedgerArchived } from '@/db/queries/ledgers';
import { listRepeatRules } from '@/db/queries/repeats';
import { loadReport } from '@/db/queries/reports';
import { saveChildRecords } from '@/test/support/childRecords';
import { createOnboardedDevice, VIP_ENTITLEMENT } from '@/test/support/testDevice';

const TODAY = '2026-03-20';

let device;
let travelLedgerId;

beforeEach(async () => {
  device = await createOnboardedDevice();
  device.state.entitlement = VIP_ENTITLEMENT;
  travelLedgerId = await device.write((writer) => createLedger(writer, { name: 'Travel', currency: 'JPY' }));
});

test('the default ledger cannot be archived', async () => {
  const archiving = device.write((writer) => setLedgerArchived(writer, { id: device.ledgerId, archived: true }));

  await expect(archiving).rejects.toThrow('cannot be archived');
});

test('changing the default leaves exactly one default ledger', async () => {
  await device.write((writer) => setDefaultLedger(writer, travelLedgerId));

  expect(await listLedgers(device.db)).toMatchObject([
    { name: 'Travel', currency: 'JPY', isDefault: true },
    { name: 'Personal', currency: 'USD', isDefault: false },
  ]);
});

test.each([
  ['recent entries', listRecentEntries],
  ['history', (db, ledgerId) => listHistoryPage(db, { ledgerId })],
  ['categories', listCategories],
  ['category usage', countCategoryUsage],
  ['budget', (db, ledgerId) => loadMonthBudget(db, ledgerId, '2026-03', TODAY)],
  ['goals', (db, ledgerId) => listGoalsWithProgress(db, ledgerId, TODAY)],
  ['repeat rules', listRepeatRules],
  ['report', (db, ledgerId) => loadReport(db, ledgerId, getPeriod('month', TODAY, 1), TODAY)],
  ['export', hasEntries],
])('records change the %s of their own ledger only', async (_name, runQuery) => {
  const personalBefore = await runQuery(device.db, device.ledgerId);
  const travelBefore = await runQuery(device.db, travelLedgerId);

  await device.write((writer) => saveChildRecords(writer, travelLedgerId));

  expect(await runQuery(device.db, device.ledgerId)).toEqual(personalBefore);
  expect(await runQuery(device.db, travelLedgerId)).not.toEqual(travelBefore);
});
