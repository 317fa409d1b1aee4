import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ENTRY_TYPES, type EntryType } from '@/core/records/fields';
import type { Report } from '@/core/reports/report';
import { EmptyState, SegmentedControl } from '@/src/components/ui';
import type { CategoryList } from '@/src/utils/categoryList';

import { CategoryBreakdown } from './CategoryBreakdown';
import { TotalsCard } from './TotalsCard';
import { TrendSection } from './TrendSection';

interface ReportSectionsProps {
  report: Report;
  categoryList: CategoryList;
}

/** Memoized, because the screen renders once with the previous period's data while the next period loads. */
export const ReportSections = memo(function ReportSections({ report, categoryList }: ReportSectionsProps): ReactNode {
  const { t } = useTranslation();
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
});
