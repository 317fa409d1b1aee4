import { randomUUID } from 'node:crypto';

import { addDays } from '@/core/calendar/day';
import { DEFAULT_CATEGORY_KEYS, type DefaultCategoryKey } from '@/core/defaultCategories';
import { deriveCategoryId } from '@/core/records/derivedIds';
import { loadSpendingSummary } from '@/db/queries/spendingSummary';
import type { RecordInput } from '@/db/write/writer';
import { createBudgetDevice } from '@/test/support/budgetDevice';
import { buildGoal } from '@/test/support/goals';

export const TODAY = '2026-03-15';

export type TipsDevice = Awaited<ReturnType<typeof createTipsDevice>>;

export function getNoonDaysAgo(dayCount: number, today = TODAY) {
  return `${addDays(today, -dayCount)}T12:00:00+00:00`;
}

/** A test device whose categories are named by their keys, such as "food". */
export async function createTipsDevice() {
  const device = await createBudgetDevice();
  const { db, ledgerId, foodId, write } = device;
  const getCategoryId = (key: DefaultCategoryKey) => deriveCategoryId(ledgerId, key);
  const getCategoryName = (id: string) => DEFAULT_CATEGORY_KEYS.find((key) => getCategoryId(key) === id) ?? id;
  const summaryOptions = { ledgerId, currency: 'USD', today: TODAY, getCategoryName };

  function saveRule(overrides: Partial<RecordInput<'repeatRule'>> = {}) {
    const rule: RecordInput<'repeatRule'> = {
      id: randomUUID(),
      ledgerId,
      type: 'expense',
      amountMinor: 1000,
      categoryId: foodId,
      note: 'Veg box',
      frequency: 'monthly',
      startsAt: getNoonDaysAgo(-5),
      anchorDay: null,
      endDay: null,
      ...overrides,
    };
    return write((writer) => writer.saveRecords('repeatRule', [rule]));
  }

  return {
    ...device,
    summaryOptions,
    getCategoryId,
    saveRule,
    saveGoal: (overrides: Partial<RecordInput<'goal'>> = {}) =>
      write((writer) => writer.saveRecords('goal', [buildGoal({ ledgerId, ...overrides })])),
    loadSummary: (today = TODAY) => loadSpendingSummary(db, { ...summaryOptions, today }),
  };
}
