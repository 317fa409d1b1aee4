import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { addMonths, getMonth, type LocalMonth } from '@/core/calendar/day';
import { LockNotice } from '@/src/components/common/LockNotice';
import { PeriodScreen } from '@/src/components/common/PeriodScreen';
import { QueryFallback } from '@/src/components/ui';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useToday } from '@/src/hooks/useClock';
import { useLocale } from '@/src/hooks/useLocale';
import { useMonthBudget } from '@/src/hooks/useMonthBudget';
import { useSelectedPeriod } from '@/src/hooks/useSelectedPeriod';

import { BudgetSections } from './BudgetSections';

const MAX_FUTURE_MONTH_COUNT = 12;

function BudgetContent({ month }: { month: LocalMonth }): ReactNode {
  const budgetQuery = useMonthBudget(month, { keepPrevious: true, subscribed: useIsFocused() });
  const { list: categoryList, query: categoryQuery } = useCategoryList();

  if (!budgetQuery.data) return <QueryFallback query={budgetQuery} />;
  if (!categoryList) return <QueryFallback query={categoryQuery} />;
  return <BudgetSections budget={budgetQuery.data} categoryList={categoryList} />;
}

export function BudgetsScreen(): ReactNode {
  const { t } = useLocale();
  const selection = useSelectedPeriod('month');
  const isFocused = useIsFocused();
  // Home's card and the tips describe the current month, so the tab always opens on it.
  if (!isFocused && !selection.isCurrent) selection.selectCurrentPeriod();
  const maxDay = addMonths(useToday(), MAX_FUTURE_MONTH_COUNT);

  return (
    <PeriodScreen title={t('shell.tabs.budgets')} selection={selection} maxDay={maxDay}>
      <LockNotice />
      <BudgetContent month={getMonth(selection.period.startDay)} />
    </PeriodScreen>
  );
}
