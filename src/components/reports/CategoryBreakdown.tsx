import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { EntryType } from '@/core/records/fields';
import type { Report } from '@/core/reports/report';
import { DonutChart } from '@/src/components/charts/DonutChart';
import { Box, RowGroup, Section } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';
import type { CategoryList } from '@/src/utils/categoryList';
import { groupSlices, type CategorySlice } from '@/src/utils/reportSlices';

import { SliceRow } from './SliceRow';

interface CategoryBreakdownProps {
  report: Report;
  type: EntryType;
  categoryList: CategoryList;
}

/** The donut, and the list of top categories that is also its legend. */
export function CategoryBreakdown({ report, type, categoryList }: CategoryBreakdownProps): ReactNode {
  const { t } = useLocale();
  const { formatMoney } = useMoneyFormat();
  const [isExpanded, setIsExpanded] = useState(false);

  const { totalMinor, categories } = report.totals[type];
  const { topSlices, remainderSlice } = groupSlices(categories, categoryList, t);
  const slices = remainderSlice ? [...topSlices, remainderSlice] : topSlices;
  const sliceTexts = slices.map((slice) => `${slice.label} ${formatMoney(slice.totalMinor)}`);

  // Rows are keyed by rank, so that stepping to another period updates them instead of mounting new ones.
  function renderCategoryRow(slice: CategorySlice, rank: number): ReactNode {
    const { startDay, endDay } = report.period;
    const openHistory = (): void =>
      router.navigate({ pathname: '/history', params: { type, categoryId: slice.categoryId, startDay, endDay } });
    return <SliceRow key={rank} slice={slice} type={type} typeTotalMinor={totalMinor} onPress={openHistory} />;
  }

  return (
    <Section title={t('reports.categories.title')}>
      <RowGroup>
        <Box padding="gutter">
          <DonutChart
            description={`${t(`reports.categories.chart.${type}`)}: ${sliceTexts.join('; ')}`}
            slices={slices}
            centerCaption={t(`reports.totals.${type}`)}
            centerValue={formatMoney(totalMinor)}
          />
        </Box>
        {topSlices.map(renderCategoryRow)}
        {remainderSlice && (
          <SliceRow
            slice={remainderSlice}
            type={type}
            typeTotalMinor={totalMinor}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {isExpanded && remainderSlice?.categories.map(renderCategoryRow)}
      </RowGroup>
    </Section>
  );
}
