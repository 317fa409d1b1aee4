import { createInstance } from 'i18next';
import { expect, test } from 'vitest';

import { formatDay } from '@/core/calendar/formatDate';
import { en } from '@/src/constants/strings/en/catalog';
import { formatBudgetAlerts } from '@/src/utils/formatBudgetAlerts';

const context: Parameters<typeof formatBudgetAlerts>[1] = {
  t: await createInstance().init({ lng: 'en', resources: { en: { translation: en } }, showSupportNotice: false }),
  locale: {
    formatDay: (day, style) => formatDay(day, 'en-US', style),
    formatPercent: new Intl.NumberFormat('en-US', { style: 'percent' }).format,
  },
  currentMonth: '2026-03',
  categoryList: { categories: [], getAppearance: () => ({ label: 'Food', icon: 'home', color: 'orange' }) },
};

test('the banner lists two alerts and counts the others', () => {
  const alerts = ['2026-03', '2026-02', '2026-01', '2025-12'].map((month) => ({
    month,
    categoryId: null,
    usedPercent: 92,
  }));
  expect(formatBudgetAlerts(alerts, context)).toEqual([
    "Total spending is at 92% of this month's budget.",
    'Total spending is at 92% of the budget for February 2026.',
    '2 more limits need a look in Budgets.',
  ]);
});
