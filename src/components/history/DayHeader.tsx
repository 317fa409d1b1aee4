import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalDay } from '@/core/calendar/day';
import { Box, Text } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useDayLabel } from '@/src/hooks/useDayLabel';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

interface DayHeaderProps {
  day: LocalDay;
  netMinor: number;
}

export const DayHeader = memo(function DayHeader({ day, netMinor }: DayHeaderProps): ReactNode {
  const dayLabel = useDayLabel(day, 'long');
  const { formatSignedMoney } = useMoneyFormat();
  return (
    <Box row wrap accessible role="heading" justify="space-between" paddingHorizontal="xs" style={styles.header}>
      <Text color="muted" bold>
        {dayLabel}
      </Text>
      <Text color={netMinor > 0 ? 'positive' : 'muted'} tabular>
        {formatSignedMoney(netMinor)}
      </Text>
    </Box>
  );
});

const styles = StyleSheet.create({ header: { columnGap: SPACE.sm, paddingTop: SPACE.lg, paddingBottom: SPACE.sm } });
