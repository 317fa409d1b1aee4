import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';

import { getDay, getTime } from '@/core/calendar/dateTime';
import { getSignedAmount, type EntrySummary } from '@/core/entries';
import { Box } from '@/src/components/ui';
import { RADII } from '@/src/constants/theme';
import { useDayLabel } from '@/src/hooks/useDayLabel';
import { useLocale } from '@/src/hooks/useLocale';
import type { CategoryAppearance } from '@/src/utils/categoryList';

import { PaymentRow, type RowMark } from './PaymentRow';

interface EntryRowProps {
  entry: EntrySummary;
  /** The result of `CategoryList.getAppearance(entry.categoryId)`. */
  category: CategoryAppearance;
  /** Shows the time instead of the day, for a list that is grouped by day. */
  showsTime?: boolean;
  /** Consecutive rows form one card, which is rounded at its first and last row. */
  isFirst: boolean;
  isLast: boolean;
}

// A refetch returns new objects for rows that have only moved, so props are compared by value.
function arePropsEqual(previous: EntryRowProps, next: EntryRowProps): boolean {
  return (
    previous.showsTime === next.showsTime &&
    previous.isFirst === next.isFirst &&
    previous.isLast === next.isLast &&
    shallow(previous.entry, next.entry) &&
    shallow(previous.category, next.category)
  );
}

/** Opens the Entry Editor when pressed. */
export const EntryRow = memo(function EntryRow({
  entry,
  category,
  showsTime,
  isFirst,
  isLast,
}: EntryRowProps): ReactNode {
  const { t, formatTime } = useLocale();
  const dayLabel = useDayLabel(getDay(entry.occurredAt), 'short');

  const marks: RowMark[] = [];
  if (entry.repeatRuleId !== null) marks.push({ icon: 'repeat-outline', label: t('entry.marks.repeat') });
  if (entry.attachmentKey !== null) marks.push({ icon: 'image-outline', label: t('entry.marks.photo') });

  return (
    <Box background="card" style={[isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Box background="divider" style={styles.divider} />}
      <PaymentRow
        category={category}
        note={entry.note}
        detail={showsTime ? formatTime(getTime(entry.occurredAt)) : dayLabel}
        signedAmountMinor={getSignedAmount(entry)}
        marks={marks}
        onPress={() => router.navigate({ pathname: '/entry/[id]', params: { id: entry.id } })}
      />
    </Box>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  // The divider takes no height, because FlashList ignores a one-pixel change of a row's height and rows would overlap.
  divider: { position: 'absolute', top: 0, left: 0, right: 0, height: StyleSheet.hairlineWidth },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
