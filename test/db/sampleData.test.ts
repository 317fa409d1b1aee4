import { expect, test } from 'vitest';

import { getMonth, toLocalDay } from '@/core/calendar/day';
import { loadMonthBudget } from '@/db/queries/budgets';
import { listGoalsWithProgress } from '@/db/queries/goals';
import { entries } from '@/db/schema/records';
import { loadDemoLedger } from '@/dev/app/sampleData/demoLedger';
import { loadLargeLedger } from '@/dev/app/sampleData/largeLedger';
import { createOnboardedDevice, TEST_NOW_MS } from '@/test/support/testDevice';

test.each([
  ['USD', '2026-03-01'],
  ['JPY', '2026-07-31'],
  ['BHD', '2027-02-14'],
  ['IDR', '2027-12-20'],
])('the demo ledger in %s on %s has an active goal and one amber limit', async (currency, today) => {
  const { db, ledgerId, state, write } = await createOnboardedDevice(currency);
  state.nowMs = Date.parse(`${today}T09:00`);

  await write((writer) => loadDemoLedger(writer, { id: ledgerId, currency }));

  const { total, categories } = await loadMonthBudget(db, ledgerId, getMonth(today), today);
  expect([total, ...categories].filter(({ usedPercent }) => usedPercent >= 80)).toHaveLength(1);
  expect(await listGoalsWithProgress(db, ledgerId, today)).toMatchObject([{ progress: { state: 'active' } }]);
});

test('the large ledger has the requested entries and an active goal', async () => {
  const { db, ledgerId, write } = await createOnboardedDevice();

  await write((writer) => loadLargeLedger(writer, { id: ledgerId, currency: 'USD' }, 1000));

  expect(await db.$count(entries)).toBe(1000);
  expect(await listGoalsWithProgress(db, ledgerId, toLocalDay(TEST_NOW_MS))).toMatchObject([
    { progress: { state: 'active' } },
  ]);
});
