import type { ReactNode } from 'react';

import type { GoalProgress } from '@/core/goals/progress';
import { Badge, Box, Text } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

/** Today's required amount and status for an active goal. */
export function TodayPlan({ progress }: { progress: GoalProgress }): ReactNode {
  const { t } = useLocale();
  const { formatMoney, formatSignedMoney } = useMoneyFormat();
  const { requiredTodayMinor, todayStatus, pendingCreditMinor } = progress;
  const isZeroCredit = todayStatus === 'credited' && pendingCreditMinor === 0;

  return (
    <Box row wrap justify="space-between" gap="sm" paddingHorizontal="lg" paddingVertical="md">
      <Box shrink>
        <Text variant="caption" color="muted">
          {t('goals.card.requiredToday')}
        </Text>
        <Text variant="headline" tabular>
          {formatMoney(requiredTodayMinor)}
        </Text>
      </Box>
      {todayStatus && (
        <Box shrink align="flex-end" gap="xs" style={{ flexGrow: 1 }}>
          {todayStatus === 'credited' ? (
            <Badge
              color="positive"
              icon="checkmark-circle"
              label={t('goals.card.credited', { amount: formatSignedMoney(pendingCreditMinor) })}
            />
          ) : (
            <Badge icon="ellipse-outline" label={t('goals.card.pending')} />
          )}
          <Text variant="caption" color="muted" align="right">
            {t(isZeroCredit ? 'goals.day.zeroCredit' : `goals.card.${todayStatus}Hint`)}
          </Text>
        </Box>
      )}
    </Box>
  );
}
