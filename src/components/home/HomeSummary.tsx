import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MonthBudgetCard } from '@/src/components/budgets/MonthBudgetCard';
import { LockNotice } from '@/src/components/common/LockNotice';
import { PendingDraftsLink } from '@/src/components/drafts/PendingDraftsLink';
import { ReminderOffer } from '@/src/components/reminder/ReminderOffer';
import { Box, Section } from '@/src/components/ui';
import { SIZES } from '@/src/constants/theme';
import { useCurrentLedger } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import { openHistory } from '@/src/utils/navigation';

import { HomeGoals } from './HomeGoals';
import { HomeHeader } from './HomeHeader';
import { MonthStats } from './MonthStats';

/** Everything above the entry rows. Each section loads its own data, so the list's renders do not reach it. */
export function HomeSummary(): ReactNode {
  const { t } = useLocale();
  // The goals and the budget keep their data while a new day loads. The keys discard it when the ledger changes.
  const ledgerId = useCurrentLedger().id;
  return (
    <>
      <HomeHeader />
      <Box style={styles.overlap}>
        <HomeGoals key={ledgerId} />
      </Box>
      <Box gap="md" paddingHorizontal="gutter">
        <LockNotice />
        <PendingDraftsLink />
        <ReminderOffer />
        <MonthBudgetCard key={ledgerId} />
        <MonthStats />
        <Section title={t('home.recentEntries')} action={{ label: t('common.seeAll'), onPress: openHistory }} />
      </Box>
    </>
  );
}

const styles = StyleSheet.create({ overlap: { marginTop: -SIZES.heroOverlap } });
