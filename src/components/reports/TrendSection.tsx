import { useDeferredValue, type ReactNode } from 'react';

import { shiftPeriod } from '@/core/calendar/period';
import type { EntryType } from '@/core/records/fields';
import type { Report } from '@/core/reports/report';
import { listTrendDays, type TrendPoint } from '@/core/reports/trend';
import { LineChart } from '@/src/components/charts/LineChart';
import type { LineSeries } from '@/src/components/charts/LinePlot';
import { Card, Section, Text } from '@/src/components/ui';
import { useToday } from '@/src/hooks/useClock';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';
import { formatPeriod } from '@/src/utils/formatPeriod';

const AXIS_DAY_STYLES = { week: 'weekdayShort', month: 'monthDay', year: 'monthShort' } as const;

interface TrendSectionProps {
  report: Report;
  type: EntryType;
}

/** Plots the period as a solid line, and the previous period as a dashed line if it has amounts. */
function TrendCard({ report: { period, trend, previousTrend }, type }: TrendSectionProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const { formatMoney } = useMoneyFormat();

  const getAmount = (point: TrendPoint): number => point[`${type}Minor`];
  const xLabels = listTrendDays(period).map((day) => locale.formatDay(day, AXIS_DAY_STYLES[period.unit]));
  const currentSeries: LineSeries = {
    label: formatPeriod(period, locale, today),
    color: 'primary',
    valuesMinor: trend.map(getAmount),
  };
  const previousSeries: LineSeries = {
    label: formatPeriod(shiftPeriod(period, -1), locale, today),
    color: 'outline',
    valuesMinor: previousTrend.slice(0, xLabels.length).map(getAmount),
    isDashed: true,
  };
  const hasPreviousAmounts = previousSeries.valuesMinor.some((valueMinor) => valueMinor > 0);

  const caption = t(`reports.trend.${period.unit === 'year' ? 'monthly' : 'cumulative'}.${type}`);
  const pointTexts = trend.map((point, index) => `${xLabels[index]} ${formatMoney(getAmount(point))}`);

  return (
    <Card>
      <Text color="muted">{caption}</Text>
      <LineChart
        description={`${caption}: ${pointTexts.join('; ')}`}
        xLabels={xLabels}
        series={hasPreviousAmounts ? [currentSeries, previousSeries] : [currentSeries]}
      />
    </Card>
  );
}

/** The chart is costly to render and starts below the fold, so it updates after the rest of the report. */
export function TrendSection({ report, type }: TrendSectionProps): ReactNode {
  const { t } = useLocale();
  const deferredReport = useDeferredValue(report);
  return (
    <Section title={t('reports.trend.title')}>
      <TrendCard report={deferredReport} type={type} />
    </Section>
  );
}
