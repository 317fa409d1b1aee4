import type { ReactNode } from 'react';

import { forecastGoal } from '@/core/goals/forecast';
import type { GoalHistory } from '@/core/goals/goalDays';
import { Box, Card, IconTile, Text } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

export function GoalForecastCard({ history, savedMinor }: { history: GoalHistory; savedMinor: number }): ReactNode {
  const { t, formatDay } = useLocale();
  const { formatMoney } = useMoneyFormat();
  const forecast = forecastGoal(history, savedMinor);
  const isLate =
    forecast.kind === 'estimated' ? forecast.finishDay > history.goal.deadline : forecast.kind === 'unreachable';

  return (
    <Card accessible row align="flex-start">
      <IconTile name="telescope-outline" color={isLate ? 'warning' : 'primary'} />
      <Box fill>
        <Text variant="caption" color="muted">
          {t('goals.forecast.title')}
        </Text>
        {forecast.kind === 'estimated' ? (
          <>
            <Text variant="section">{formatDay(forecast.finishDay)}</Text>
            <Text color="muted">
              {t(isLate ? 'goals.forecast.late' : 'goals.forecast.onTime', {
                amount: formatMoney(forecast.dailyPaceMinor),
              })}
            </Text>
          </>
        ) : (
          <Text>{t(`goals.forecast.${forecast.kind}`)}</Text>
        )}
      </Box>
    </Card>
  );
}
