import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { findMostUrgentCategory, type CategoryProgress, type MonthBudget } from '@/core/budgets/monthBudget';
import { getMonth } from '@/core/calendar/day';
import { Box, Card, ListRow, QueryFallback, RowGroup, Text, Touchable } from '@/src/components/ui';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useToday } from '@/src/hooks/useClock';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';
import { useMonthBudget } from '@/src/hooks/useMonthBudget';

import { BudgetNote, RunOutNote } from './BudgetNote';
import { LimitBar } from './LimitBar';
import { SafeToSpend } from './SafeToSpend';
import { SpentOfLimit } from './SpentOfLimit';

function openBudgets(): void {
  router.navigate('/budgets');
}

function CategoryWarning({ progress }: { progress: CategoryProgress }): ReactNode {
  const { t } = useLocale();
  const name = useCategoryList().list?.getAppearance(progress.categoryId).label;
  if (name === undefined) return null;

  if (progress.status !== 'overLimit') return <RunOutNote progress={progress} categoryName={name} />;
  return <BudgetNote icon="alert-circle" color="danger" text={t('budgets.categoryOverLimit', { name })} />;
}

/** Shows at most one warning, so that the goal remains the subject of Home. */
function MostUrgentWarning({ budget: { total, categories } }: { budget: MonthBudget }): ReactNode {
  if (total?.pace?.runOutDay) return <RunOutNote progress={total} />;
  const category = findMostUrgentCategory(categories);
  return category && <CategoryWarning progress={category} />;
}

/** Home's summary of the current month. Without a monthly total, it shows the category limits combined. */
export function MonthBudgetCard(): ReactNode {
  const { t } = useLocale();
  const { formatMoney } = useMoneyFormat();
  const query = useMonthBudget(getMonth(useToday()), { keepPrevious: true });
  const budget = query.data;
  if (!budget) return <QueryFallback query={query} />;

  const progress = budget.total ?? budget.combinedCategories;
  if (!progress) {
    return (
      <RowGroup>
        <ListRow
          icon="wallet-outline"
          label={t('budgets.setBudget')}
          caption={t('budgets.spentThisMonth', { amount: formatMoney(budget.spentMinor) })}
          onPress={openBudgets}
        />
      </RowGroup>
    );
  }

  const title = t(budget.total ? 'budgets.total' : 'budgets.categoryLimits');
  return (
    <Touchable onPress={openBudgets}>
      <Card>
        <Box row wrap justify="space-between" gap="xs">
          <Text variant="label">{title}</Text>
          <SpentOfLimit progress={progress} />
        </Box>
        <LimitBar label={title} progress={progress} showsLegend />
        <MostUrgentWarning budget={budget} />
        {progress.pace && <SafeToSpend pace={progress.pace} />}
      </Card>
    </Touchable>
  );
}
