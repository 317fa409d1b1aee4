import { beforeEach, expect, test } from 'vitest';

import type { BudgetedEntry } from '@/core/budgets/alerts';
import { listBudgetAlerts } from '@/db/queries/budgets';
import type { RecordInput } from '@/db/write/writer';
import { createBudgetDevice, type BudgetDevice } from '@/test/support/budgetDevice';

const FEBRUARY_DATE_TIME = '2026-02-10T12:00:00+00:00';

let device: BudgetDevice;

beforeEach(async () => {
  device = await createBudgetDevice();
  await device.setLimit('2026-02', device.foodId, 20_000);
});

async function saveAndListAlerts(overrides: Partial<RecordInput<'entry'>>[], replacedEntries?: BudgetedEntry[]) {
  const savedEntries = await device.saveEntries(overrides);
  return listBudgetAlerts(device.db, device.ledgerId, { savedEntries, replacedEntries });
}

test.each([
  [1, 15_998, []],
  [1, 15_999, [80]],
  [1, 30_000, [150]],
  [16_000, 4000, []],
  [20_000, 1, [101]],
  [20_001, 5000, []],
])('with %i of 20000 spent, adding %i gives the alerts %j', async (spentMinor, addedMinor, expectedPercents) => {
  await device.saveEntries([{ amountMinor: spentMinor }]);
  const alerts = await saveAndListAlerts([{ amountMinor: addedMinor }]);
  expect(alerts.map(({ usedPercent }) => usedPercent)).toEqual(expectedPercents);
});

test('an expense in a category without a limit can cross the total', async () => {
  await device.setLimit('2026-03', null, 50_000);
  const alerts = await saveAndListAlerts([{ amountMinor: 46_000, categoryId: device.transportId }]);
  expect(alerts).toEqual([{ month: '2026-03', categoryId: null, usedPercent: 92 }]);
});

test('income gives no alert', async () => {
  await device.setLimit('2026-03', null, 50_000);
  expect(await saveAndListAlerts([{ amountMinor: 90_000, type: 'income' }])).toEqual([]);
});

test('editing the note of the entry that crossed a threshold gives no second alert', async () => {
  const replacedEntries = await device.saveEntries([{ id: 'lunch', amountMinor: 17_000 }]);
  expect(await saveAndListAlerts([{ id: 'lunch', amountMinor: 17_000, note: 'Lunch' }], replacedEntries)).toEqual([]);
});

test('lowering an amount from over the limit to near it gives no alert', async () => {
  const replacedEntries = await device.saveEntries([{ id: 'lunch', amountMinor: 25_000 }]);
  expect(await saveAndListAlerts([{ id: 'lunch', amountMinor: 17_000 }], replacedEntries)).toEqual([]);
});

test('moving an entry to another month gives an alert for that month', async () => {
  const replacedEntries = await device.saveEntries([{ id: 'lunch', amountMinor: 17_000 }]);
  const alerts = await saveAndListAlerts(
    [{ id: 'lunch', amountMinor: 17_000, occurredAt: FEBRUARY_DATE_TIME }],
    replacedEntries
  );
  expect(alerts).toEqual([{ month: '2026-02', categoryId: device.foodId, usedPercent: 85 }]);
});

test('a batch gives one alert per limit and month, the latest month first', async () => {
  const februaryEntries = Array.from({ length: 1000 }, () => ({ amountMinor: 30, occurredAt: FEBRUARY_DATE_TIME }));
  const marchEntries = Array.from({ length: 1000 }, () => ({ amountMinor: 17 }));
  expect(await saveAndListAlerts([...februaryEntries, ...marchEntries])).toMatchObject([
    { month: '2026-03', usedPercent: 85 },
    { month: '2026-02', usedPercent: 150 },
  ]);
});
