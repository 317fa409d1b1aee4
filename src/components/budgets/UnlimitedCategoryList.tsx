import type { ReactNode } from 'react';

import { Icon, ListRow, RowGroup, Section } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

import type { CategorySectionProps } from './CategoryLimitList';

/** Lists the expense categories that can be given a limit, the highest spending first. */
export function UnlimitedCategoryList({ budget, categoryList, onEdit }: CategorySectionProps): ReactNode {
  const { t } = useLocale();
  const { formatMoney } = useMoneyFormat();
  const isReadOnly = useIsLedgerReadOnly();

  const limitedCategoryIds = new Set(budget.categories.map(({ categoryId }) => categoryId));
  const categories = categoryList.categories
    .filter(({ id, type, archived }) => type === 'expense' && !archived && !limitedCategoryIds.has(id))
    .map((category) => ({ ...category, spentMinor: budget.spentMinorByCategory[category.id] ?? 0 }))
    .sort((first, second) => second.spentMinor - first.spentMinor);
  if (categories.length === 0) return null;

  return (
    <Section title={t('budgets.withoutLimit')}>
      <RowGroup>
        {categories.map(({ id, label, icon, color, spentMinor }) => {
          const caption = t('budgets.spent', { amount: formatMoney(spentMinor) });
          const content = { label, caption, icon, iconColor: color };
          if (isReadOnly) return <ListRow key={id} {...content} />;
          return (
            <ListRow
              key={id}
              {...content}
              aria-label={`${t('budgets.setLimit', { name: label })}, ${caption}`}
              trailing={<Icon name="add-circle-outline" size="lg" color="primary" />}
              onPress={() => onEdit(id)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
