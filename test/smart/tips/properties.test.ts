import fc from 'fast-check';
import { expect, test } from 'vitest';

import { TIP_KINDS, tipsRequestSchema, tipsResponseSchema, type TipKind } from '@/core/api/tips';
import { addDays, addMonths, countDaysBetween, getMonth, getMonthRange, listDays } from '@/core/calendar/day';
import { loadMonthBudget } from '@/db/queries/budgets';
import { listGoalsWithProgress } from '@/db/queries/goals';
import { generateTips } from '@/server/smart/tips/generateTips';
import { ENGLISH_LOCALE } from '@/test/support/tips';

import { createTipsDevice, getNoonDaysAgo } from './tipsDevice';

// Each figure is parsed from a tip's text, and recomputed from the entries for the dates that the text names.

const CATEGORY_KEYS = ['food', 'transport', 'shopping'] as const;
const YEARLY_COUNTS = { 7: 52, 14: 26, 30: 12 };

const categoryArbitrary = fc.constantFrom(...CATEGORY_KEYS);
const rareFlagArbitrary = fc.nat(7).map((value) => value === 3);

const scenarioArbitrary = fc.record({
  today: fc.nat(1100).map((dayCount) => addDays('2026-01-01', dayCount)),
  purchases: fc.array(
    fc.record({
      daysAgo: fc.integer({ min: -1, max: 64 }),
      amountMinor: fc.oneof(fc.integer({ min: 100, max: 1000 }), fc.integer({ min: 1, max: 9000 })),
      category: categoryArbitrary,
      isIncome: rareFlagArbitrary,
      isDeleted: rareFlagArbitrary,
    }),
    { minLength: 30, maxLength: 160, size: 'max' }
  ),
  charge: fc.record({
    amountMinor: fc.integer({ min: 500, max: 9000 }),
    intervalDays: fc.constantFrom(7, 14, 30),
    category: categoryArbitrary,
  }),
  limit: fc.record({ category: fc.option(categoryArbitrary), limitMinor: fc.integer({ min: 1000, max: 60_000 }) }),
  goal: fc.record({ targetMinor: fc.integer({ min: 200_000, max: 500_000 }), ageInDays: fc.nat(60) }),
});

async function createLedger({ today, purchases, charge, limit, goal }) {
  const device = await createTipsDevice();
  const payments = [0, 1, 2].map((index) => ({ ...charge, daysAgo: index * charge.intervalDays, note: 'Film club' }));
  const entries = await device.saveEntries(
    [...purchases, ...payments].map(({ daysAgo, amountMinor, category, isIncome, isDeleted, note = '' }) => ({
      occurredAt: getNoonDaysAgo(daysAgo, today),
      type: isIncome ? 'income' : 'expense',
      categoryId: device.getCategoryId(category),
      deletedAt: isDeleted ? 1 : null,
      amountMinor,
      note,
    }))
  );
  await device.setLimit(getMonth(today), limit.category && device.getCategoryId(limit.category), limit.limitMinor);
  await device.saveGoal({
    targetMinor: goal.targetMinor,
    startDate: addDays(today, -goal.ageInDays),
    deadline: addMonths(today, 6),
  });

  const [{ progress }] = await listGoalsWithProgress(device.db, device.ledgerId, today);
  const { total, categories } = await loadMonthBudget(device.db, device.ledgerId, getMonth(today), today);
  const liveEntries = entries
    .filter(({ deletedAt }) => !deletedAt)
    .map((entry) => ({ ...entry, day: entry.occurredAt.slice(0, 10) }));
  return { device, today, charge, entries: liveEntries, goalProgress: progress, limitProgress: total ?? categories[0] };
}

type Ledger = Awaited<ReturnType<typeof createLedger>>;
type Figures = ReturnType<typeof parseFigures>;

/** Resolves a date such as "Mar 5" to the year that puts it nearest to `today`. */
function parseDay(text: string, today: string) {
  const year = Number(today.slice(0, 4));
  return [year - 1, year, year + 1]
    .map((candidateYear) => new Date(`${text} ${candidateYear} UTC`).toISOString().slice(0, 10))
    .find((day) => Math.abs(countDaysBetween(day, today)) < 180);
}

function parseFigures(text: string, { device, today }: Ledger) {
  const parseIntegers = (pattern: RegExp) =>
    (text.match(pattern) ?? []).map((match) => Number(match.replace(/\D/g, '')));
  const categoryKey = CATEGORY_KEYS.find((key) => text.includes(key));
  return {
    amounts: parseIntegers(/\$[\d,]+\.\d\d/g),
    days: (text.match(/[A-Z][a-z]{2} \d+/g) ?? []).map((match) => parseDay(match, today)),
    percent: parseIntegers(/[\d,]+%/g)[0],
    count: parseIntegers(/\d+ (purchases|days? without)/g)[0],
    planDayCount: parseIntegers(/\d+ days? of your plan/g)[0] ?? 0,
    categoryId: categoryKey && device.getCategoryId(categoryKey),
  };
}

function listExpenseAmounts({ entries }: Ledger, categoryId: string | undefined, startDay: string, endDay: string) {
  return entries
    .filter(({ type, day }) => type === 'expense' && startDay <= day && day <= endDay)
    .filter((entry) => categoryId === undefined || entry.categoryId === categoryId)
    .map(({ amountMinor }) => amountMinor);
}

function sumValues(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}

/** Each check returns the amount that the tip expresses in days of the plan. */
const CHECKS: Record<TipKind, (figures: Figures, ledger: Ledger) => number> = {
  risingCategory({ amounts, percent, categoryId, days: [startDay, previousStartDay, previousEndDay] }, ledger) {
    const recentMinor = sumValues(listExpenseAmounts(ledger, categoryId, startDay, ledger.today));
    const previousMinor = sumValues(listExpenseAmounts(ledger, categoryId, previousStartDay, previousEndDay));
    expect(amounts).toEqual([recentMinor, recentMinor - previousMinor]);
    expect(percent).toBe(Math.round(((recentMinor - previousMinor) * 100) / previousMinor));
    return amounts[1];
  },
  budgetExceeded({ amounts, categoryId }, ledger) {
    const { startDay, endDay } = getMonthRange(getMonth(ledger.today));
    const { limitMinor } = ledger.limitProgress;
    expect(amounts).toEqual([
      limitMinor,
      sumValues(listExpenseAmounts(ledger, categoryId, startDay, endDay)) - limitMinor,
    ]);
    return amounts[1];
  },
  budgetRunningOut({ amounts, days }, ledger) {
    const { limitMinor, pace } = ledger.limitProgress;
    expect(amounts).toEqual([limitMinor, pace.projectedMinor - limitMinor]);
    expect(days).toEqual([pace?.runOutDay]);
    return amounts[1];
  },
  repeatingCharge({ amounts }, { charge }) {
    expect(amounts).toEqual([charge.amountMinor, charge.amountMinor * YEARLY_COUNTS[charge.intervalDays]]);
    return amounts[1];
  },
  smallPurchases({ amounts: [maxMinor, totalMinor], count, categoryId, days: [startDay] }, ledger) {
    const smallAmounts = listExpenseAmounts(ledger, categoryId, startDay, ledger.today).filter(
      (amountMinor) => amountMinor <= maxMinor
    );
    expect([count, totalMinor]).toEqual([smallAmounts.length, sumValues(smallAmounts)]);
    return totalMinor;
  },
  missedDays({ amounts, count, days: [startDay] }, { today, entries, goalProgress: { requiredTodayMinor } }) {
    const closedDays = listDays({ startDay, endDay: addDays(today, -1) });
    expect(count).toBe(closedDays.filter((day) => !entries.some((entry) => entry.day === day)).length);
    expect(amounts).toEqual([requiredTodayMinor, count * requiredTodayMinor]);
    return 0;
  },
};

test('every figure in a tip is true of the entries', async () => {
  const checkedKinds = new Set<TipKind>();

  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const ledger = await createLedger(scenario);
    const request = tipsRequestSchema.parse({
      locale: ENGLISH_LOCALE,
      summary: await ledger.device.loadSummary(ledger.today),
    });

    for (const { kind, text } of tipsResponseSchema.parse(generateTips(request)).tips) {
      const figures = parseFigures(text, ledger);
      const comparedMinor = CHECKS[kind](figures, ledger);
      expect(figures.planDayCount).toBe(Math.floor(comparedMinor / ledger.goalProgress.requiredTodayMinor));
      checkedKinds.add(kind);
    }
  });
  await fc.assert(property, { seed: 20_260_315, numRuns: 60 });

  expect(checkedKinds).toEqual(new Set(TIP_KINDS));
});
