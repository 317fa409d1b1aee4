import { useState, type ReactNode } from 'react';

import type { EntryType } from '@/core/records/fields';
import { LockNotice } from '@/src/components/common/LockNotice';
import { EntryTypeControl } from '@/src/components/entries/EntryTypeControl';
import { Button, EmptyState, ListRow, QueryFallback, RowGroup, Screen, Section } from '@/src/components/ui';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useCurrentLedger, useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import type { DisplayCategory } from '@/src/utils/categoryList';

import { CategorySheet } from './CategorySheet';

const GROUPS = ['custom', 'default', 'archived'] as const;

function getGroup({ archived, defaultKey }: DisplayCategory): (typeof GROUPS)[number] {
  if (archived) return 'archived';
  return defaultKey === null ? 'custom' : 'default';
}

interface CategoryGroupsProps {
  categories: DisplayCategory[];
  onSelect?: (category: DisplayCategory) => void;
}

function CategoryGroups({ categories, onSelect }: CategoryGroupsProps): ReactNode {
  const { t } = useLocale();
  if (categories.length === 0) return <EmptyState icon="pricetags-outline" message={t('categories.empty')} />;

  return GROUPS.map((group) => {
    const members = categories.filter((category) => getGroup(category) === group);
    if (members.length === 0) return null;
    return (
      <Section key={group} title={t(`categories.${group}`)}>
        <RowGroup>
          {members.map((category) => (
            <ListRow
              key={category.id}
              label={category.label}
              icon={category.icon}
              iconColor={category.color}
              onPress={onSelect && (() => onSelect(category))}
            />
          ))}
        </RowGroup>
      </Section>
    );
  });
}

export function CategoriesScreen(): ReactNode {
  const { t } = useLocale();
  const ledger = useCurrentLedger();
  const isReadOnly = useIsLedgerReadOnly();
  const { list, query } = useCategoryList();
  const [type, setType] = useState<EntryType>('expense');
  const [sheet, setSheet] = useState<{ category?: DisplayCategory } | null>(null);

  return (
    <Screen
      title={t('categories.title')}
      subtitle={ledger.name}
      footer={<Button icon="add" label={t('categories.new')} disabled={isReadOnly} onPress={() => setSheet({})} />}
    >
      <LockNotice />
      <EntryTypeControl value={type} onChange={setType} />
      {list ? (
        <CategoryGroups
          categories={list.categories.filter((category) => category.type === type)}
          onSelect={isReadOnly ? undefined : (category) => setSheet({ category })}
        />
      ) : (
        <QueryFallback query={query} />
      )}
      {list && sheet && !isReadOnly && (
        <CategorySheet list={list} type={type} category={sheet.category} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
