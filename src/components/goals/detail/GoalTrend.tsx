import type { ReactNode } from 'react';

import { addMonths } from '@/core/calendar/day';
import type { GoalHistory } from '@/core/goals/goalDays';
import { getGoalTrend } from '@/core/goals/trend';
import { LineChart } from '@/src/components/charts/LineChart';
import { Card, Section, Text } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

export function GoalTrend({ history }: { history: GoalHistory }): ReactNode {
  const { t, formatDay } = useLocale();
  const { formatMoney } = useMoneyFormat();
  const points = getGoalTrend(history);
  const lastPoint = points.at(-1);
  if (!lastPoint) return null;

  const dayStyle = lastPoint.day > addMonths(history.goal.startDate, 12) ? 'medium' : 'monthDay';
  const description = t('goals.trend.description', {
    saved: formatMoney(lastPoint.savedMinor),
    planned: formatMoney(lastPoint.plannedMinor),
  });

  return (
    <Section title={t('goals.trend.title')}>
      <Card>
        {/* Screen readers get the same sentence from the chart. */}
        <Text color="muted" aria-hidden>
          {description}
        </Text>
        <LineChart
          description={description}
          xLabels={points.map(({ day }) => formatDay(day, dayStyle))}
          series={[
            {
              label: t('goals.trend.saved'),
              color: 'primary',
              valuesMinor: points.map(({ savedMinor }) => savedMinor),
            },
            {
              label: t('goals.trend.planned'),
              color: 'muted',
              valuesMinor: points.map(({ plannedMinor }) => plannedMinor),
              isDashed: true,
            },
          ]}
        />
      </Card>
    </Section>
  );
}
