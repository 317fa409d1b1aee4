import type { TFunction } from 'i18next';

import type { BudgetAlert } from '@/core/budgets/alerts';
import type { LocalMonth } from '@/core/calendar/day';

import type { CategoryList } from './categoryList';
import { formatMonth } from './formatPeriod';
import type { AppLocale } from './locale';

interface AlertTextContext {
  t: TFunction;
  locale: Pick<AppLocale, 'formatDay' | 'formatPercent'>;
  currentMonth: LocalMonth;
  categoryList: CategoryList;
}

/** The snackbar shows five lines, and an alert can take two. */
const MAX_LISTED_ALERT_COUNT = 2;

function formatBudgetAlert(
  { month, categoryId, usedPercent }: BudgetAlert,
  { t, locale, currentMonth, categoryList }: AlertTextContext
): string {
  const isCurrentMonth = month === currentMonth;
  const values = { percent: locale.formatPercent(usedPercent / 100), month: formatMonth(month, locale) };
  if (categoryId === null) return t(isCurrentMonth ? 'budgets.alert.total' : 'budgets.alert.totalInMonth', values);

  const name = categoryList.getAppearance(categoryId).label;
  return t(isCurrentMonth ? 'budgets.alert.category' : 'budgets.alert.categoryInMonth', { ...values, name });
}

/** Returns a sentence for each of the first alerts, then one that counts the others. */
export function formatBudgetAlerts(alerts: readonly BudgetAlert[], context: AlertTextContext): string[] {
  const sentences = alerts.slice(0, MAX_LISTED_ALERT_COUNT).map((alert) => formatBudgetAlert(alert, context));
  const unlistedCount = alerts.length - sentences.length;
  return unlistedCount === 0 ? sentences : [...sentences, context.t('budgets.alert.more', { count: unlistedCount })];
}
