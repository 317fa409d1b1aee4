import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EntryRow } from '@/src/components/entries/EntryRow';
import { SPACE } from '@/src/constants/theme';
import type { CategoryList } from '@/src/utils/categoryList';
import type { HistoryItem } from '@/src/utils/historyItems';

import { DayHeader } from './DayHeader';

/** The next page loads this many viewport heights before the end, so that a fling does not reach it. */
const PREFETCH_VIEWPORT_COUNT = 6;

interface HistoryListProps {
  items: HistoryItem[];
  categoryList: CategoryList;
  onEndReached: () => void;
}

export function HistoryList({ items, categoryList, onEndReached }: HistoryListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.kind === 'day') return <DayHeader day={item.day} netMinor={item.netMinor} />;
    return (
      <EntryRow
        showsTime
        entry={item.entry}
        category={categoryList.getAppearance(item.entry.categoryId)}
        isFirst={item.isFirstOfDay}
        isLast={item.isLastOfDay}
      />
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item.kind === 'day' ? item.day : item.entry.id)}
      getItemType={(item) => item.kind}
      drawDistance={height}
      onEndReached={onEndReached}
      onEndReachedThreshold={PREFETCH_VIEWPORT_COUNT}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ paddingHorizontal: SPACE.gutter, paddingBottom: insets.bottom + SPACE.gutter }}
    />
  );
}
