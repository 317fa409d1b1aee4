import { useState, type ReactNode } from 'react';

import type { LimitChange } from '@/core/budgets/limits';
import type { MonthBudget } from '@/core/budgets/monthBudget';
import { Box } from '@/src/components/ui';
import { useCurrentLedger, useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';
import type { CategoryList } from '@/src/utils/categoryList';
import { formatMonth } from '@/src/utils/formatPeriod';

import { BudgetNote } from './BudgetNote';
import { CategoryLimitList } from './CategoryLimitList';
import { LimitSheet } from './LimitSheet';
import { TotalBudgetCard } from './TotalBudgetCard';
import { UnlimitedCategoryList } from './UnlimitedCategoryList';

function BudgetFootnotes({ budget: { total, combinedCategories, inheritedFrom } }: { budget: MonthBudget }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { formatMoney } = useMoneyFormat();
  const hasPaceMarks = Boolean((total ?? combinedCategories)?.pace);
  const limitsExceedTotal = total && combinedCategories && combinedCategories.limitMinor > total.limitMinor;
  if (!hasPaceMarks && !limitsExceedTotal && !inheritedFrom) return null;

  return (
    <Box gap="sm" paddingHorizontal="xs">
      {limitsExceedTotal && (
        <BudgetNote
          icon="warning-outline"
          color="warning"
          text={t('budgets.limitsExceedTotal', { amount: formatMoney(combinedCategories.limitMinor) })}
        />
      )}
      {inheritedFrom && (
        <BudgetNote
          icon="arrow-redo-outline"
          text={t('budgets.inherited', { month: formatMonth(inheritedFrom, locale) })}
        />
      )}
      {hasPaceMarks && <BudgetNote icon="information-circle-outline" text={t('budgets.paceMark')} />}
    </Box>
  );
}

interface BudgetSectionsProps {
  budget: MonthBudget;
  categoryList: CategoryList;
}

export function BudgetSections({ budget, categoryList }: BudgetSectionsProps): ReactNode {
  const { t } = useLocale();
  const ledgerId = useCurrentLedger().id;
  const isReadOnly = useIsLedgerReadOnly();
  const [editedLimit, setEditedLimit] = useState<LimitChange | null>(null);
  // When VIP ends, the sheet closes and uncovers the screen's lock notice.
  if (editedLimit && isReadOnly) setEditedLimit(null);

  function editLimit(categoryId: string | null): void {
    const progress =
      categoryId === null ? budget.total : budget.categories.find((category) => category.categoryId === categoryId);
    setEditedLimit({ ledgerId, month: budget.month, categoryId, limitMinor: progress?.limitMinor ?? null });
  }

  return (
    <>
      <TotalBudgetCard budget={budget} onEdit={() => editLimit(null)} />
      <CategoryLimitList budget={budget} categoryList={categoryList} onEdit={editLimit} />
      <BudgetFootnotes budget={budget} />
      <UnlimitedCategoryList budget={budget} categoryList={categoryList} onEdit={editLimit} />
      {editedLimit && (
        <LimitSheet
          title={
            editedLimit.categoryId === null
              ? t('budgets.total')
              : categoryList.getAppearance(editedLimit.categoryId).label
          }
          limit={editedLimit}
          onClose={() => setEditedLimit(null)}
        />
      )}
    </>
  );
}
