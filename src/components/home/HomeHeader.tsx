import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RoundHeaderButton } from '@/src/components/common/RoundHeaderButton';
import { LedgerSwitcher } from '@/src/components/ledgers/LedgerSwitcher';
import { SmartEntryButton } from '@/src/components/smart/SmartEntryButton';
import { Box, GradientHeader, Text } from '@/src/components/ui';
import { SIZES, SPACE } from '@/src/constants/theme';
import { useToday } from '@/src/hooks/useClock';
import { useLocale } from '@/src/hooks/useLocale';

/** The goal card overlaps the bottom `SIZES.heroOverlap` of this header. */
export function HomeHeader(): ReactNode {
  const { t, formatDay } = useLocale();
  const today = useToday();

  return (
    <GradientHeader>
      <Box row gap="sm" paddingHorizontal="gutter" style={styles.content}>
        <Box fill>
          <Text color="onGradient">{formatDay(today, 'weekdayLong')}</Text>
          <LedgerSwitcher />
        </Box>
        <RoundHeaderButton icon="flag-outline" label={t('goals.allGoals')} onPress={() => router.navigate('/goal')} />
        <SmartEntryButton />
      </Box>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACE.lg, paddingBottom: SIZES.heroOverlap + SPACE.sm } });
