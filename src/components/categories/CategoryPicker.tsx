import { useState, type ReactNode } from 'react';

import type { EntryType } from '@/core/records/fields';
import { Box, Chip, Field, QueryFallback } from '@/src/components/ui';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useCategoryUsageCounts } from '@/src/hooks/useCategoryUsage';
import { useLocale } from '@/src/hooks/useLocale';

import { CategorySheet } from './CategorySheet';

const COLLAPSED_CATEGORY_COUNT = 12;

interface CategoryPickerProps {
  type: EntryType;
  /** A category's id, or an empty string while none is selected. */
  value: string;
  onChange: (categoryId: string) => void;
  error?: string;
  disabled?: boolean;
}

/** The categories of one type, most used first, and a button that adds one. */
export function CategoryPicker({ type, value, onChange, error, disabled }: CategoryPickerProps): ReactNode {
  const { t } = useLocale();
  const { list, query: listQuery } = useCategoryList();
  const usageQuery = useCategoryUsageCounts();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isAdding, setIsAdding] = useState(false);

  const usageCounts = usageQuery.data;
  if (!list || !usageCounts) return <QueryFallback query={list ? usageQuery : listQuery} />;

  const categories = list.categories
    .filter((category) => category.id === value || (category.type === type && !category.archived))
    .sort((first, second) => (usageCounts[second.id] ?? 0) - (usageCounts[first.id] ?? 0));
  const visibleCategories = categories.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_CATEGORY_COUNT || id === value
  );

  return (
    <Field label={t('common.category')} error={error} showsErrorAbove>
      <Box row wrap gap="sm" role="radiogroup" aria-label={t('common.category')}>
        {visibleCategories.map(({ id, label, icon, color }) => (
          <Chip
            grow
            key={id}
            label={label}
            icon={icon}
            iconColor={color}
            selected={id === value}
            disabled={disabled}
            onPress={() => onChange(id)}
          />
        ))}
        {visibleCategories.length < categories.length && (
          <Chip
            grow
            role="button"
            icon="chevron-down"
            label={t('categories.showAll')}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <Chip
          grow
          role="button"
          icon="add"
          label={t('categories.new')}
          disabled={disabled}
          onPress={() => setIsAdding(true)}
        />
      </Box>
      {isAdding && !disabled && (
        <CategorySheet list={list} type={type} onCreated={onChange} onClose={() => setIsAdding(false)} />
      )}
    </Field>
  );
}
