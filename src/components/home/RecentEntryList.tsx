import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { EntrySummary } from '@/core/entries';
import { EntryRow } from '@/src/components/entries/EntryRow';
import { Box, Button, EmptyState, QueryFallback } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useLocale } from '@/src/hooks/useLocale';
import { useRecentEntries } from '@/src/hooks/useRecentEntries';
import { openHistory } from '@/src/utils/navigation';

import { ADD_BUTTON_CLEARANCE } from './AddEntryButton';
import { HomeSummary } from './HomeSummary';

/** Each save moves every rendered row, so few rows are rendered beyond the screen. */
const DRAW_DISTANCE = 150;

/** The summary is an item, because below a header FlashList renders a full screen of rows however tall the header is. */
type HomeItem = 'summary' | EntrySummary;

function getItemKey(item: HomeItem): string {
  return item === 'summary' ? item : item.id;
}

function getItemType(item: HomeItem): string {
  return item === 'summary' ? item : 'entry';
}

function HistoryLink(): ReactNode {
  const { t } = useLocale();
  return (
    <Box paddingHorizontal="gutter" style={styles.footer}>
      <Button label={t('home.openHistory')} variant="plain" onPress={openHistory} />
    </Box>
  );
}

/** Home's scroll view. */
export function RecentEntryList({ onScroll }: Pick<FlashListProps<HomeItem>, 'onScroll'>): ReactNode {
  const { t } = useLocale();
  const entriesQuery = useRecentEntries();
  const { list: categories, query: categoriesQuery } = useCategoryList();
  const entries = categories && entriesQuery.data;
  const entryCount = entries?.length ?? 0;

  function renderItem({ item, index }: ListRenderItemInfo<HomeItem>): ReactElement {
    if (item === 'summary') return <HomeSummary />;
    return (
      <Box paddingHorizontal="gutter">
        {categories && (
          <EntryRow
            entry={item}
            category={categories.getAppearance(item.categoryId)}
            isFirst={index === 1}
            isLast={index === entryCount}
          />
        )}
      </Box>
    );
  }

  const placeholder = entries ? (
    <EmptyState icon="receipt-outline" message={t('home.noEntries')} />
  ) : (
    <QueryFallback query={categoriesQuery.isError ? categoriesQuery : entriesQuery} />
  );
  return (
    <FlashList<HomeItem>
      data={['summary', ...(entries ?? [])]}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      onScroll={onScroll}
      ListFooterComponent={entryCount > 0 ? HistoryLink : placeholder}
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
