import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { addDays } from '@/core/calendar/day';
import type { GoalWithProgress } from '@/core/goals/progress';
import { Box, Divider, Icon, Text, Touchable } from '@/src/components/ui';
import { GOAL_SIZES } from '@/src/constants/goals.config';
import { useToday } from '@/src/hooks/useClock';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

import { GoalNextAction } from './GoalNextAction';
import { TodayPlan } from './TodayPlan';

function MissedYesterdayRow(): ReactNode {
  const { t } = useLocale();
  const isReadOnly = useIsLedgerReadOnly();
  const day = addDays(useToday(), -1);

  return (
    <>
      <Divider />
      <Touchable disabled={isReadOnly} onPress={() => router.navigate({ pathname: '/entry/new', params: { day } })}>
        <Box row wrap justify="space-between" gap="xs" paddingHorizontal="lg" paddingVertical="sm">
          <Box row shrink gap="sm">
            <Icon name="alert-circle-outline" color="warning" />
            <Text>{t('goals.card.yesterdayMissed')}</Text>
          </Box>
          <Text color="primary" bold>
            {t('goals.card.fillIn')}
          </Text>
        </Box>
      </Touchable>
    </>
  );
}

function NetSavingsRow({ netSavingsMinor }: { netSavingsMinor: number }): ReactNode {
  const { t } = useLocale();
  const { formatMoney } = useMoneyFormat();
  const { fontScale } = useWindowDimensions();
  const labelStyle = { flexGrow: 1, flexBasis: GOAL_SIZES.minFigureLabelWidth * fontScale };

  return (
    <>
      <Divider />
      <Box accessible row wrap gap="sm" paddingHorizontal="lg" paddingVertical="md">
        <Text variant="caption" color="muted" style={labelStyle}>
          {t('goals.card.netSavings')}
        </Text>
        <Text bold tabular>
          {formatMoney(netSavingsMinor)}
        </Text>
      </Box>
    </>
  );
}

/** The rows below a goal's progress, on its card and in Goal Detail. */
export function GoalStatus({ goal, progress }: GoalWithProgress): ReactNode {
  const { state, isYesterdayMissed, isOverstated, netSavingsMinor } = progress;
  return (
    <>
      {state === 'active' ? (
        <TodayPlan progress={progress} />
      ) : (
        <GoalNextAction goal={goal} progress={progress} state={state} />
      )}
      {isYesterdayMissed && state !== 'achieved' && state !== 'archived' && <MissedYesterdayRow />}
      {isOverstated && <NetSavingsRow netSavingsMinor={netSavingsMinor} />}
    </>
  );
}
