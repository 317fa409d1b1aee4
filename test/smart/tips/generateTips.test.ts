import { describe, expect, test } from 'vitest';

import { TIP_KINDS, tipsResponseSchema, type SpendingSummary, type TipKind } from '@/core/api/tips';
import { LANGUAGES } from '@/core/languages';
import { MAX_AMOUNT_MINOR } from '@/core/money/amount';
import { generateTips } from '@/server/smart/tips/generateTips';
import {
  buildCategorySummary,
  buildChargeSummary,
  buildSummary,
  ENGLISH_LOCALE,
  GERMAN_LOCALE,
  KYOTO_GOAL,
} from '@/test/support/tips';

const SUMMARIES: Record<TipKind, Partial<SpendingSummary>> = {
  risingCategory: { categories: [buildCategorySummary({ recentMinor: 35_000, previousMinor: 25_000 })] },
  budgetRunningOut: {
    budgets: [
      { categoryId: 'food', categoryName: 'Food', limitMinor: 20_000, excessMinor: 11_000, runOutDay: '2026-03-20' },
    ],
  },
  budgetExceeded: {
    budgets: [{ categoryId: null, categoryName: null, limitMinor: 90_000, excessMinor: 4999, runOutDay: null }],
  },
  repeatingCharge: { charges: [buildChargeSummary()] },
  smallPurchases: { categories: [buildCategorySummary({ smallPurchaseCount: 18, smallPurchaseMinor: 8100 })] },
  missedDays: { goal: { ...KYOTO_GOAL, missedDayCount: 3 } },
};

function listTips(overrides: Partial<SpendingSummary>, locale = ENGLISH_LOCALE) {
  return tipsResponseSchema.parse(generateTips({ locale, summary: buildSummary(overrides) })).tips;
}

function getTipText(overrides: Partial<SpendingSummary>, locale = ENGLISH_LOCALE) {
  return listTips(overrides, locale)[0].text.replace(/\s/g, ' ');
}

describe('wording', () => {
  test.each<[TipKind, string]>([
    [
      'risingCategory',
      'Food is up 40%: $350.00 since Feb 16, which is $100.00 more than from Jan 16 to Feb 15. That is 4 days of your plan for “Kyoto”.',
    ],
    ['budgetRunningOut', 'your Food budget of $200.00 runs out on Mar 20, and you end the month $110.00 over.'],
    ['budgetExceeded', 'your monthly budget of $900.00 by $49.99. That is 1 day of your plan'],
    ['repeatingCharge', '“Film club” costs $12.00 a month, or $144.00 over the next year. That is 5 days'],
    ['smallPurchases', 'Since Feb 16, 18 purchases of $10.00 or less in Food have added up to $81.00.'],
    ['missedDays', '3 days without an entry added nothing to “Kyoto”. At $25.00 a day, that is $75.00 of your plan.'],
  ])('%s states its figures', (kind, expectedText) => {
    expect(getTipText(SUMMARIES[kind])).toContain(expectedText);
  });

  test.each(LANGUAGES)('every kind has the same figures in %s as in English', (language) => {
    const listFigures = (text: string) => text.match(/\d+(\.\d+)?/g)?.sort();
    for (const kind of TIP_KINDS) {
      const translatedText = getTipText(SUMMARIES[kind], { ...ENGLISH_LOCALE, language });
      expect(listFigures(translatedText)).toEqual(expect.arrayContaining(listFigures(getTipText(SUMMARIES[kind]))));
    }
  });

  test('money and dates follow the locale', () => {
    expect(getTipText({ ...SUMMARIES.risingCategory, currency: 'EUR' }, GERMAN_LOCALE)).toContain(
      'Plus 40 % bei Food: 350,00 € seit dem 16. Feb., also 100,00 € mehr als vom 16. Jan. bis 15. Feb. Das entspricht'
    );
  });

  test('a currency without decimals shows none', () => {
    const locale = { language: 'ja', numberLocale: 'ja-JP', dateLocale: 'ja-JP' } as const;
    expect(getTipText({ ...SUMMARIES.repeatingCharge, currency: 'JPY' }, locale)).toContain('毎月￥1,200、');
  });

  test.each([
    ['there is no goal', null],
    ['the amount is less than a day of the plan', { ...KYOTO_GOAL, requiredTodayMinor: 14_401 }],
  ])('the plan is not mentioned if %s', (_condition, goal) => {
    expect(getTipText({ ...SUMMARIES.repeatingCharge, goal })).not.toContain('plan');
  });

  test('missed days of a new goal are counted from its start', () => {
    expect(getTipText({ goal: { ...KYOTO_GOAL, startDate: '2026-03-10', missedDayCount: 1 } })).toContain(
      'Since Mar 10, 1 day '
    );
  });

  test('a charge without a note is named after its category', () => {
    expect(getTipText({ charges: [buildChargeSummary({ note: '' })] })).toContain('“Fun” costs');
  });

  test('a name that looks like markup or a placeholder stays text', () => {
    const name = '<b>{{amount}}</b> $t(a) $& ${total}';
    expect(getTipText({ charges: [buildChargeSummary({ note: name })] })).toContain(`“${name}” costs $12.00`);
  });

  test.each(LANGUAGES)('the longest names and the largest amounts fit 240 characters in %s', (language) => {
    const name = '🏯'.repeat(40);
    const total = Number.MAX_SAFE_INTEGER;
    const goal = { ...KYOTO_GOAL, name, requiredTodayMinor: MAX_AMOUNT_MINOR };
    const budget = {
      categoryId: 'food',
      categoryName: name,
      limitMinor: MAX_AMOUNT_MINOR,
      excessMinor: total,
      runOutDay: null,
    };
    const summaries = [
      { categories: [buildCategorySummary({ categoryName: name, recentMinor: total, previousMinor: 1 })] },
      {
        categories: [
          buildCategorySummary({ categoryName: name, smallPurchaseCount: total, smallPurchaseMinor: total }),
        ],
      },
      { budgets: [budget, { ...budget, runOutDay: '2026-03-20' }] },
      {
        charges: [
          buildChargeSummary({ note: name, amountMinor: MAX_AMOUNT_MINOR, frequency: 'biweekly', yearlyCount: 27 }),
        ],
      },
      { goal: { ...goal, missedDayCount: 31 } },
    ];
    const locale = { language, numberLocale: 'en-IN', dateLocale: language };

    const tips = summaries.flatMap((summary) =>
      listTips({ currency: 'BHD', smallPurchaseMaxMinor: total, goal, ...summary }, locale)
    );

    expect(tips).toHaveLength(TIP_KINDS.length);
    expect(Math.max(...tips.map(({ text }) => Array.from(text).length))).toBeLessThanOrEqual(240);
  });
});

describe('selection', () => {
  test('the five tips with the most money at stake are returned, largest first', () => {
    const tips = listTips({
      ...SUMMARIES.repeatingCharge,
      ...SUMMARIES.missedDays,
      categories: [...SUMMARIES.risingCategory.categories, ...SUMMARIES.smallPurchases.categories],
      budgets: [...SUMMARIES.budgetExceeded.budgets, ...SUMMARIES.budgetRunningOut.budgets],
    });
    expect(tips.map(({ impactMinor }) => impactMinor)).toEqual([11_000, 10_000, 8100, 7500, 4999]);
  });

  test('one kind gives at most two tips', () => {
    const charges = [500, 2000, 900].map((amountMinor) => buildChargeSummary({ amountMinor }));
    expect(listTips({ charges }).map(({ impactMinor }) => impactMinor)).toEqual([2000, 900]);
  });

  test.each([
    ['a rise below 20%', { recentMinor: 59_999, previousMinor: 50_000 }],
    ['a rise below 2% of all expenses', { recentMinor: 2999, previousMinor: 1000 }],
    ['a category without earlier spending', { recentMinor: 50_000, previousMinor: 0 }],
    ['a total of seven small purchases', { smallPurchaseCount: 7, smallPurchaseMinor: 7000 }],
  ])('%s is not reported', (_description, category) => {
    expect(listTips({ categories: [buildCategorySummary(category)] })).toEqual([]);
  });

  test.each([
    [9, false],
    [10, true],
  ])('with %i expenses, hasEnoughData is %s', (expenseCount, hasEnoughData) => {
    expect(generateTips({ locale: ENGLISH_LOCALE, summary: buildSummary({ expenseCount }) })).toEqual({
      hasEnoughData,
      tips: [],
    });
  });
});
