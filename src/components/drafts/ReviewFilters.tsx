import type { ReactNode } from 'react';

import { REVIEW_FILTERS, type ReviewFilter, type ReviewRow } from '@/core/drafts/review';
import { Box, Chip } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

/** A shorter list fits on the screen, so it needs no filter. */
const MIN_FILTERED_ROW_COUNT = 6;

interface ReviewFiltersProps {
  rowsByFilter: Record<ReviewFilter, ReviewRow[]>;
  value: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

export function ReviewFilters({ rowsByFilter, value, onChange }: ReviewFiltersProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const filters = REVIEW_FILTERS.filter((filter) => rowsByFilter[filter].length > 0);
  const isUseful = filters.length > 1 && rowsByFilter.all.length >= MIN_FILTERED_ROW_COUNT;
  if (!isUseful && value === 'all') return null;

  return (
    <Box row wrap gap="sm" role="radiogroup" aria-label={t('drafts.filters.label')}>
      {filters.map((filter) => (
        <Chip
          key={filter}
          label={`${t(`drafts.filters.${filter}`)} · ${formatNumber(rowsByFilter[filter].length)}`}
          selected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </Box>
  );
}
