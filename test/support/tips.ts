import type { CategorySummary, ChargeSummary, SpendingSummary, TipsLocale } from '@/core/api/tips';

export const ENGLISH_LOCALE: TipsLocale = { language: 'en', numberLocale: 'en-US', dateLocale: 'en-US' };
export const GERMAN_LOCALE: TipsLocale = { language: 'de', numberLocale: 'de-DE', dateLocale: 'de-DE' };

export const KYOTO_GOAL = {
  id: 'kyoto',
  name: 'Kyoto',
  startDate: '2026-01-01',
  requiredTodayMinor: 2500,
  missedDayCount: 0,
};

/** A ledger on 15 March 2026 that spent 1,000.00 in the past month and has nothing to report. */
export function buildSummary(overrides: Partial<SpendingSummary> = {}): SpendingSummary {
  return {
    currency: 'USD',
    today: '2026-03-15',
    firstExpenseDay: '2025-06-01',
    expenseCount: 40,
    expenseMinor: 100_000,
    smallPurchaseMaxMinor: 1000,
    goal: KYOTO_GOAL,
    categories: [],
    budgets: [],
    charges: [],
    ...overrides,
  };
}

export function buildCategorySummary(overrides: Partial<CategorySummary> = {}): CategorySummary {
  return {
    categoryId: 'food',
    categoryName: 'Food',
    recentMinor: 0,
    previousMinor: 0,
    smallPurchaseCount: 0,
    smallPurchaseMinor: 0,
    ...overrides,
  };
}

export function buildChargeSummary(overrides: Partial<ChargeSummary> = {}): ChargeSummary {
  return {
    note: 'Film club',
    categoryId: 'fun',
    categoryName: 'Fun',
    amountMinor: 1200,
    frequency: 'monthly',
    yearlyCount: 12,
    ...overrides,
  };
}
