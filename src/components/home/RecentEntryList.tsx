import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EntrySummary } from '@/core/entries';
import { EntryRow } from '@/src/components/entries/EntryRow';
import { Box, Button, EmptyState, QueryFallback } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useRecentEntries } from '@/src/hooks/useRecentEntries';
import { openHistory } from '@/src/utils/navigation';

import { ADD_BUTTON_CLEARANCE } from './AddEntryButton';

/** Each save moves every rendered row, so few rows are rendered beyond the screen. */
const DRAW_DISTANCE = 150;

type RecentEntryListProps = Pick<FlashListProps<EntrySummary>, 'ListHeaderComponent' | 'onScroll'>;

function HistoryLink(): ReactNode {
  const { t } = useTranslation();
  return (
    <Box paddingHorizontal="gutter" style={styles.footer}>
      <Button label={t('home.openHistory')} variant="plain" onPress={openHistory} />
    </Box>
  );
}

/** Home's scroll view. */
export function RecentEntryList(listProps: RecentEntryListProps): ReactNode {
  const { t } = useTranslation();
  const entriesQuery = useRecentEntries();
  const { list: categories, query: categoriesQuery } = useCategoryList();
  const entries = categories && entriesQuery.data;
  const lastIndex = (entries?.length ?? 0) - 1;

  // FlashList renders every row again when this function's identity changes.
  const renderEntry = useCallback(
    ({ item: entry, index }: ListRenderItemInfo<EntrySummary>): ReactElement => (
      <Box paddingHorizontal="gutter">
        {categories && (
          <EntryRow
            entry={entry}
            category={categories.getAppearance(entry.categoryId)}
            isFirst={index === 0}
            isLast={index === lastIndex}
          />
        )}
      </Box>
    ),
    [categories, lastIndex]
  );

  return (
    <FlashList
      {...listProps}
      data={entries ?? []}
      keyExtractor={({ id }) => id}
      renderItem={renderEntry}
      ListEmptyComponent={
        entries ? (
          <EmptyState icon="receipt-outline" message={t('home.noEntries')} />
        ) : (
          <QueryFallback query={categoriesQuery.isError ? categoriesQuery : entriesQuery} />
        )
      }
      ListFooterComponent={entries?.length ? HistoryLink : null}
      // By default the list would scroll by one row when a new entry is inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      // Overscroll would reveal the page above the gradient header.
      bounces={false}
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
  footer: { paddingTop: SPACE.sm },
});
