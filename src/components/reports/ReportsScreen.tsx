import { useState, type ReactNode } from 'react';

import { addDays } from '@/core/calendar/day';
import { PERIOD_UNITS, type Period, type PeriodUnit } from '@/core/calendar/period';
import { PeriodScreen } from '@/src/components/common/PeriodScreen';
import { TipsRow } from '@/src/components/tips/TipsRow';
import { QueryFallback, SegmentedControl } from '@/src/components/ui';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useToday } from '@/src/hooks/useClock';
import { useLocale } from '@/src/hooks/useLocale';
import { useReport } from '@/src/hooks/useReport';
import { useSelectedPeriod } from '@/src/hooks/useSelectedPeriod';

import { ReportSections } from './ReportSections';

interface UnitControlProps {
  unit: PeriodUnit;
  onChange: (unit: PeriodUnit) => void;
}

function UnitControl({ unit, onChange }: UnitControlProps): ReactNode {
  const { t } = useLocale();
  const options = PERIOD_UNITS.map((value) => ({ value, label: t(`reports.units.${value}`) }));
  return (
    <SegmentedControl label={t('reports.period')} options={options} value={unit} onChange={onChange} isOnGradient />
  );
}

function ReportContent({ period }: { period: Period }): ReactNode {
  const reportQuery = useReport(period);
  const { list: categoryList, query: categoryQuery } = useCategoryList();

  if (!reportQuery.data) return <QueryFallback query={reportQuery} />;
  if (!categoryList) return <QueryFallback query={categoryQuery} />;
  return <ReportSections report={reportQuery.data} categoryList={categoryList} />;
}

export function ReportsScreen(): ReactNode {
  const { t } = useLocale();
  const [unit, setUnit] = useState<PeriodUnit>('month');
  const selection = useSelectedPeriod(unit);
  const latestEntryDay = addDays(useToday(), 1);

  return (
    <PeriodScreen
      title={t('shell.tabs.reports')}
      selection={selection}
      maxDay={latestEntryDay}
      unitControl={<UnitControl unit={unit} onChange={setUnit} />}
    >
      <ReportContent period={selection.period} />
      <TipsRow />
    </PeriodScreen>
  );
}
