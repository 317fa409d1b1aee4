import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { deriveBudgetId, deriveCategoryLimitId } from '@/core/records/derivedIds';
import type { RepeatRule } from '@/core/records/kinds';
import { SEED_STAMP } from '@/core/records/stamps';
import { buildOccurrence } from '@/core/repeats';
import { findMonthLimits, loadMonthBudget, saveLimit } from '@/db/queries/budgets';
import { createLedger } from '@/db/queries/ledgers';
import { findRecords } from '@/db/queries/records';
import { ReadOnlyLedgerError } from '@/db/write/planRules';
import { createBudgetDevice, type BudgetDevice } from '@/test/support/budgetDevice';
import { TEST_NOW_MS, VIP_ENTITLEMENT } from '@/test/support/testDevice';

const TODAY = '2026-03-15';
const CLOSED_MONTHS = ['2025-11', '2025-12', '2026-01', '2026-02'];
const MONTHS = [...CLOSED_MONTHS, '2026-03', '2026-04'];

let device: BudgetDevice;

beforeEach(async () => {
  device = await createBudgetDevice();
});

function loadBudget(month = '2026-03') {
  return loadMonthBudget(device.db, device.ledgerId, month, TODAY);
}

async function getLimit(month: string, categoryId: string | null) {
  const { total, categories } = await loadBudget(month);
  const progress = categoryId === null ? total : categories.find((category) => category.categoryId === categoryId);
  return progress?.limitMinor ?? null;
}

function listLimits(categoryId: string | null, months = MONTHS) {
  return Promise.all(months.map((month) => getLimit(month, categoryId)));
}

describe('inheritance, from November to April', () => {
  test('a limit applies to its month and to later months', async () => {
    await device.setLimit('2026-03', device.foodId, 200);
    expect(await listLimits(device.foodId)).toEqual([null, null, null, null, 200, 200]);
    expect((await loadBudget('2026-04')).inheritedFrom).toBe('2026-03');
  });

  test('a later month with its own budget keeps it', async () => {
    await device.setLimit('2026-04', null, 900);
    await device.setLimit('2026-03', null, 500);
    expect(await listLimits(null)).toEqual([null, null, null, null, 500, 900]);
  });

  test('editing one inherited limit keeps the others', async () => {
    await device.setLimit('2026-02', null, 900);
    await device.setLimit('2026-02', device.transportId, 50);
    await device.setLimit('2026-03', device.foodId, 200);
    expect(await getLimit('2026-03', null)).toBe(900);
    expect(await getLimit('2026-03', device.transportId)).toBe(50);
  });

  test('removing an inherited limit keeps it in earlier months', async () => {
    await device.setLimit('2026-02', device.foodId, 200);
    await device.setLimit('2026-03', device.foodId, null);
    expect(await listLimits(device.foodId)).toEqual([null, null, null, 200, null, null]);
  });

  test('a removed limit can be set again', async () => {
    for (const limitMinor of [200, null, 300]) await device.setLimit('2026-03', device.foodId, limitMinor);
    expect(await getLimit('2026-03', device.foodId)).toBe(300);
  });

  test('editing a month that closed months inherit from changes only that month', async () => {
    device.state.nowMs = Date.parse('2025-12-15T12:00:00Z');
    await device.setLimit('2025-12', device.foodId, 200);
    device.state.nowMs = TEST_NOW_MS;
    await device.setLimit('2025-12', device.foodId, 350);
    expect(await listLimits(device.foodId)).toEqual([null, 350, 200, 200, 200, 200]);
  });

  test('the current month inherits an edit of the previous month', async () => {
    await device.setLimit('2026-02', null, 900);
    expect(await listLimits(null)).toEqual([null, null, null, 900, 900, 900]);
  });

  test('no edit changes another closed month', async () => {
    const editArbitrary = fc.record({
      month: fc.constantFrom(...MONTHS),
      limitIndex: fc.nat(2),
      limitMinor: fc.option(fc.integer({ min: 1, max: 1000 })),
    });
    const property = fc.asyncProperty(fc.array(editArbitrary, { minLength: 3, maxLength: 8 }), async (edits) => {
      device = await createBudgetDevice();
      const categoryIds = [null, device.foodId, device.transportId];
      for (const { month, limitIndex, limitMinor } of edits) {
        const categoryId = categoryIds[limitIndex] ?? null;
        const otherMonths = CLOSED_MONTHS.filter((closedMonth) => closedMonth !== month);
        const listOtherLimits = () => Promise.all(categoryIds.map((id) => listLimits(id, otherMonths)));
        const expectedLimits = await listOtherLimits();

        await device.setLimit(month, categoryId, limitMinor);

        expect(await getLimit(month, categoryId)).toBe(limitMinor);
        expect(await listOtherLimits()).toEqual(expectedLimits);
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

test('only the edited limit gets a new stamp, so copies lose to edits from another device', async () => {
  await device.setLimit('2026-02', device.transportId, 50);
  await device.setLimit('2026-03', device.foodId, 200);

  const budgetId = deriveBudgetId(device.ledgerId, '2026-03');
  const limitIds = [device.foodId, device.transportId].map((id) => deriveCategoryLimitId(budgetId, id));
  const limits = await findRecords(device.db, 'categoryLimit', limitIds);
  expect(limitIds.map((id) => limits.get(id)?.updatedAt)).toEqual([TEST_NOW_MS, SEED_STAMP]);
  expect((await findRecords(device.db, 'budget', [budgetId])).get(budgetId)?.updatedAt).toBe(SEED_STAMP);
});

test('the limit of a deleted category is ignored', async () => {
  await device.setLimit('2026-03', device.foodId, 200);
  await device.write((writer) => writer.deleteRecord('category', device.foodId));
  expect((await loadBudget()).categories).toEqual([]);
});

describe('a second ledger', () => {
  let ledgerId: string;

  beforeEach(async () => {
    const freeEntitlement = device.state.entitlement;
    device.state.entitlement = VIP_ENTITLEMENT;
    ledgerId = await device.write((writer) => createLedger(writer, { name: 'Travel', currency: 'EUR' }));
    device.state.entitlement = freeEntitlement;
  });

  test('does not inherit the limits of the first', async () => {
    await device.setLimit('2026-02', null, 900);
    expect(await findMonthLimits(device.db, ledgerId, '2026-03')).toBeNull();
  });

  test('rejects a limit after VIP has ended', async () => {
    const change = { ledgerId, month: '2026-03', categoryId: null, limitMinor: 900 };
    await expect(device.write((writer) => saveLimit(writer, change))).rejects.toThrow(ReadOnlyLedgerError);
  });
});

describe('spending', () => {
  test('counts only expenses whose local day is in the month', async () => {
    await device.saveEntries([
      { amountMinor: 1, occurredAt: '2026-02-28T23:59:00-08:00' },
      { amountMinor: 20, occurredAt: '2026-03-01T00:00:00+09:00' },
      { amountMinor: 300, type: 'income' },
    ]);
    expect((await loadBudget()).spentMinor).toBe(20);
  });

  test('against the combined limits excludes categories without a limit', async () => {
    await device.setLimit('2026-03', device.foodId, 200);
    await device.saveEntries([{ amountMinor: 170 }, { amountMinor: 999, categoryId: device.transportId }]);
    expect((await loadBudget()).combinedCategories).toMatchObject({
      spentMinor: 170,
      limitMinor: 200,
      status: 'nearLimit',
    });
  });

  test('has no pace outside the current month', async () => {
    await device.setLimit('2026-02', null, 900);
    expect((await loadBudget('2026-02')).total?.pace).toBeNull();
  });
});

describe('repeats', () => {
  async function saveWeeklyRule(overrides: Partial<RepeatRule> = {}) {
    const rule: RepeatRule = {
      id: device.createId(),
      ledgerId: device.ledgerId,
      type: 'expense',
      amountMinor: 1000,
      categoryId: device.foodId,
      note: '',
      frequency: 'weekly',
      startsAt: '2026-03-16T09:00:00+00:00',
      anchorDay: null,
      endDay: null,
      updatedAt: TEST_NOW_MS,
      deletedAt: null,
      ...overrides,
    };
    await device.write((writer) => writer.saveRecords('repeatRule', [rule]));
    return rule;
  }

  async function loadTotalPace() {
    return (await loadBudget()).total?.pace;
  }

  beforeEach(async () => {
    await device.setLimit('2026-03', null, 100_000);
  });

  test('that are due later in the month are reserved if they are expenses', async () => {
    await saveWeeklyRule();
    await saveWeeklyRule({ type: 'income' });
    expect((await loadTotalPace())?.upcomingRepeatMinor).toBe(3000);
  });

  test('are reserved only against the limit of their own category', async () => {
    await device.setLimit('2026-03', device.transportId, 5000);
    await saveWeeklyRule();
    expect((await loadBudget()).categories[0]?.pace?.upcomingRepeatMinor).toBe(0);
  });

  test('that already exist as entries are not reserved again', async () => {
    await device.saveEntries([buildOccurrence(await saveWeeklyRule(), '2026-03-16')]);
    expect((await loadTotalPace())?.upcomingRepeatMinor).toBe(2000);
  });

  test("that were paid today are neither extrapolated nor charged to today's share", async () => {
    await device.saveEntries([{ amountMinor: 83_000, occurredAt: `${TODAY}T09:00:00+00:00`, repeatRuleId: 'rent' }]);
    expect(await loadTotalPace()).toMatchObject({ runOutDay: null, safeToSpendMinor: 1000 });
  });
});

describe('the forecast on the 15th of 31 days, with a limit of 1,000.00,', () => {
  async function loadProjectedAmount(foodAmounts: number[], transportAmounts: number[] = []) {
    const occurredAt = '2026-03-05T12:00:00+00:00';
    await device.setLimit('2026-03', null, 100_000);
    await device.saveEntries([
      ...foodAmounts.map((amountMinor) => ({ amountMinor, occurredAt, categoryId: device.foodId })),
      ...transportAmounts.map((amountMinor) => ({ amountMinor, occurredAt, categoryId: device.transportId })),
    ]);
    return (await loadBudget()).total?.pace?.projectedMinor;
  }

  test('counts a single large purchase once', async () => {
    expect(await loadProjectedAmount([60_000])).toBe(60_000);
  });

  test('extrapolates the everyday purchases beside a one-off', async () => {
    expect(await loadProjectedAmount([60_000, 1000, 500])).toBe(63_100);
  });

  test('counts one one-off in each category once', async () => {
    expect(await loadProjectedAmount([30_000], [30_000])).toBe(60_000);
  });

  test('extrapolates large purchases of a similar size', async () => {
    expect(await loadProjectedAmount([35_000, 25_000])).toBe(124_000);
  });

  test('extrapolates a single purchase that is small for the limit', async () => {
    expect(await loadProjectedAmount([1500])).toBe(3100);
  });
});
