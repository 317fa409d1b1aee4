import { useState, type ReactNode } from 'react';

import { ENTRY_TYPES, type EntryType } from '@/core/records/fields';
import type { Report } from '@/core/reports/report';
import { EmptyState, SegmentedControl } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import type { CategoryList } from '@/src/utils/categoryList';

import { CategoryBreakdown } from './CategoryBreakdown';
import { TotalsCard } from './TotalsCard';
import { TrendSection } from './TrendSection';

interface ReportSectionsProps {
  report: Report;
  categoryList: CategoryList;
}

export function ReportSections({ report, categoryList }: ReportSectionsProps): ReactNode {
  const { t } = useLocale();
  const [type, setType] = useState<EntryType>('expense');
  const hasEntries = (entryType: EntryType): boolean => report.totals[entryType].totalMinor > 0;

  if (!ENTRY_TYPES.some(hasEntries)) return <EmptyState icon="pie-chart-outline" message={t('reports.empty')} />;

  const typeOptions = ENTRY_TYPES.map((value) => ({ value, label: t(`reports.totals.${value}`) }));
  return (
    <>
      <TotalsCard report={report} />
      <SegmentedControl label={t('common.type')} options={typeOptions} value={type} onChange={setType} />
      {hasEntries(type) ? (
        <>
          <CategoryBreakdown report={report} type={type} categoryList={categoryList} />
          <TrendSection report={report} type={type} />
        </>
      ) : (
        <EmptyState icon="pie-chart-outline" message={t(`reports.categories.empty.${type}`)} />
      )}
    </>
  );
}
