import type { ReactNode } from 'react';

import type { CategoryProgress, MonthBudget } from '@/core/budgets/monthBudget';
import { Box, Icon, IconTile, RowGroup, RowLayout, Section, Text, Touchable } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import type { CategoryAppearance, CategoryList } from '@/src/utils/categoryList';

import { RunOutNote } from './BudgetNote';
import { LimitBar } from './LimitBar';
import { SpentOfLimit } from './SpentOfLimit';

interface CategoryLimitRowProps {
  category: CategoryAppearance;
  progress: CategoryProgress;
  onEdit: () => void;
}

function CategoryLimitRow({ category, progress, onEdit }: CategoryLimitRowProps): ReactNode {
  const isReadOnly = useIsLedgerReadOnly();
  const content = (
    <Box gap="md" padding="lg">
      <RowLayout
        leading={<IconTile name={category.icon} color={category.color} />}
        trailing={<Icon name={isReadOnly ? 'lock-closed-outline' : 'chevron-forward'} size="sm" color="muted" />}
      >
        <Text variant="label">{category.label}</Text>
        <SpentOfLimit progress={progress} />
      </RowLayout>
      <Box gap="sm">
        <LimitBar label={category.label} progress={progress} />
        <RunOutNote progress={progress} categoryName={category.label} />
      </Box>
    </Box>
  );
  // A disabled control is dimmed, and the figures of a read-only ledger must stay legible.
  return isReadOnly ? content : <Touchable onPress={onEdit}>{content}</Touchable>;
}

export interface CategorySectionProps {
  budget: MonthBudget;
  categoryList: CategoryList;
  onEdit: (categoryId: string) => void;
}

/** Lists the categories that have a limit, the most used first. */
export function CategoryLimitList({ budget, categoryList, onEdit }: CategorySectionProps): ReactNode {
  const { t } = useLocale();
  if (budget.categories.length === 0) return null;

  const rows = budget.categories
    .map((progress) => ({ progress, category: categoryList.getAppearance(progress.categoryId) }))
    .sort(
      (first, second) =>
        second.progress.usedPercent - first.progress.usedPercent ||
        first.category.label.localeCompare(second.category.label)
    );

  return (
    <Section title={t('budgets.categoryLimits')}>
      <RowGroup>
        {rows.map((row) => (
          <CategoryLimitRow key={row.progress.categoryId} {...row} onEdit={() => onEdit(row.progress.categoryId)} />
        ))}
      </RowGroup>
    </Section>
  );
}
