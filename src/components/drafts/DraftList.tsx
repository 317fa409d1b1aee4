import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ReviewRow } from '@/core/drafts/review';
import { Box } from '@/src/components/ui';
import { SHADOWS, SPACE } from '@/src/constants/theme';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import type { CategoryList } from '@/src/utils/categoryList';

import { DraftRow } from './DraftRow';

interface DraftListProps {
  rows: ReviewRow[];
  categoryList: CategoryList;
  header: ReactElement;
  footer: ReactElement;
  onSelect: (draftIds: string[], isSelected: boolean) => void;
}

export function DraftList({ rows, categoryList, header, footer, onSelect }: DraftListProps): ReactNode {
  const isReadOnly = useIsLedgerReadOnly();
  const { height } = useWindowDimensions();

  function renderItem({ item }: ListRenderItemInfo<ReviewRow>): ReactElement {
    return (
      <Box background="card" radius="card" style={styles.card}>
        <DraftRow {...item} categoryList={categoryList} isReadOnly={isReadOnly} onSelect={onSelect} />
      </Box>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderItem}
      keyExtractor={({ draft }) => draft.id}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      drawDistance={height / 2}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
  card: { marginBottom: SPACE.sm, boxShadow: SHADOWS.card },
});
