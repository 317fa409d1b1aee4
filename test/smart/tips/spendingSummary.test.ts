import { beforeEach, describe, expect, test } from 'vitest';

import { tipsRequestSchema } from '@/core/api/tips';
import { getComparisonRanges } from '@/core/tips/ranges';
import { ENGLISH_LOCALE } from '@/test/support/tips';

import { createTipsDevice, getNoonDaysAgo, TODAY, type TipsDevice } from './tipsDevice';

let device: TipsDevice;

beforeEach(async () => {
  device = await createTipsDevice();
});

function savePayments(daysAgo: number[], overrides = {}) {
  return device.saveEntries(
    daysAgo.map((dayCount) => ({ occurredAt: getNoonDaysAgo(dayCount), note: 'Veg box', ...overrides }))
  );
}

async function listCharges() {
  return (await device.loadSummary()).charges;
}

test('an empty ledger gives a valid request', async () => {
  const { summary } = tipsRequestSchema.parse({ locale: ENGLISH_LOCALE, summary: await device.loadSummary() });
  expect(summary).toMatchObject({ expenseCount: 0, goal: null, categories: [], budgets: [], charges: [] });
});

test('many categories and long notes stay within the limits of a request', async () => {
  for (let index = 0; index < 60; index += 1) {
    await savePayments([0, 7, 14], { categoryId: `category-${index}`, note: 'line\n'.repeat(40) });
  }

  const { summary } = tipsRequestSchema.parse({ locale: ENGLISH_LOCALE, summary: await device.loadSummary() });

  expect([summary.categories.length, summary.charges.length]).toEqual([50, 20]);
});

test('the note of a single purchase is not in the summary', async () => {
  await savePayments([1], { note: 'Engagement ring' });
  expect(JSON.stringify(await device.loadSummary())).not.toContain('Engagement');
});

test('the goal is the active one with the nearest deadline', async () => {
  await device.saveGoal({
    name: 'Paused',
    deadline: '2026-03-20',
    pauses: [{ startDay: '2026-03-02', resumeDay: null }],
  });
  await device.saveGoal({ name: 'Later', deadline: '2026-09-01' });
  await device.saveGoal({ name: 'Sooner', deadline: '2026-04-01' });

  expect((await device.loadSummary()).goal?.name).toBe('Sooner');
});

test('paused days and today are not missed days', async () => {
  await device.saveGoal({ startDate: '2026-03-10', pauses: [{ startDay: '2026-03-11', resumeDay: '2026-03-14' }] });
  expect((await device.loadSummary()).goal?.missedDayCount).toBe(2);
});

describe('comparison ranges', () => {
  test.each([
    ['2026-01-16', '2026-01-16', '2026-02-16'],
    ['2026-01-17', '2026-01-19', '2026-02-16'],
    ['2026-03-02', '2026-03-02', '2026-03-09'],
  ])('a ledger that began on %s compares from %s and from %s', (firstDay, previousStartDay, recentStartDay) => {
    expect(getComparisonRanges(firstDay, TODAY)).toMatchObject({
      previous: { startDay: previousStartDay },
      recent: { startDay: recentStartDay },
    });
  });

  test('a ledger under two weeks old has no comparison', () => {
    expect(getComparisonRanges('2026-03-03', TODAY)).toBeNull();
  });
});

describe('repeating charges', () => {
  test.each([
    ['weekly', [2, 9, 17, 23], 52],
    ['biweekly', [10, 24, 38], 26],
    ['monthly', [30, 58, 91], 12],
  ])('a %s charge is detected in the entries', async (frequency, daysAgo, yearlyCount) => {
    await savePayments(daysAgo);
    expect(await listCharges()).toMatchObject([{ note: 'Veg box', amountMinor: 1000, frequency, yearlyCount }]);
  });

  test.each([
    ['two payments', [5, 35], {}],
    ['irregular payments', [3, 10, 40], {}],
    ['payments that have stopped', [40, 70, 100], {}],
    ['regular incomes', [5, 35, 65], { type: 'income' }],
  ])('%s are not a charge', async (_description, daysAgo, overrides) => {
    await savePayments(daysAgo, overrides);
    expect(await listCharges()).toEqual([]);
  });

  test('changing reference numbers do not hide a charge', async () => {
    for (const dayCount of [5, 35, 65]) await savePayments([dayCount], { note: `POS STREAMLY 88${dayCount}` });
    expect(await listCharges()).toMatchObject([{ note: 'POS STREAMLY 885' }]);
  });

  test('another purchase of the same amount does not hide a charge', async () => {
    await savePayments([5, 35, 65]);
    await savePayments([12], { note: 'Lunch' });
    expect(await listCharges()).toMatchObject([{ note: 'Veg box' }]);
  });

  test('a charge that has since got a rule is listed once', async () => {
    await savePayments([23, 54, 85]);
    await device.saveRule();
    expect(await listCharges()).toHaveLength(1);
  });

  test('a rule with an end counts only its remaining occurrences', async () => {
    await device.saveRule({ endDay: '2026-05-31' });
    expect(await listCharges()).toMatchObject([{ yearlyCount: 3 }]);
  });

  test('a stopped rule is not listed', async () => {
    await device.saveRule({ startsAt: getNoonDaysAgo(90), endDay: TODAY });
    expect(await listCharges()).toEqual([]);
  });

  test('rent is not listed', async () => {
    await device.saveRule({ categoryId: device.getCategoryId('housing') });
    expect(await listCharges()).toEqual([]);
  });
});
