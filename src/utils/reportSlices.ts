import type { TFunction } from 'i18next';

import { sumAmounts } from '@/core/money/amount';
import type { ReportAmount, ReportCategory } from '@/core/reports/report';
import type { SeriesColor } from '@/src/constants/theme';

import type { CategoryAppearance, CategoryList } from './categoryList';

export type ReportSlice = ReportAmount & CategoryAppearance;

export type CategorySlice = ReportCategory & CategoryAppearance;

export interface SliceGroups {
  topSlices: CategorySlice[];
  /** One slice for all other categories. Null if there are none. */
  remainderSlice: (ReportSlice & { categories: CategorySlice[] }) | null;
}

const TOP_CATEGORY_COUNT = 5;
const REMAINDER_COLOR = 'slate';
const REPLACEMENT_COLORS: SeriesColor[] = ['violet', 'green', 'cyan', 'gold', 'pink'];

/** A category keeps its own color unless a larger slice or the remainder has the same one. */
function assignDistinctColors(slices: readonly CategorySlice[], hasRemainder: boolean): CategorySlice[] {
  const spareColors = REPLACEMENT_COLORS.filter((color) => slices.every((slice) => slice.color !== color));
  return slices.map((slice, index) => {
    const isDuplicate = slices.findIndex(({ color }) => color === slice.color) < index;
    const needsReplacement = isDuplicate || (hasRemainder && slice.color === REMAINDER_COLOR);
    return needsReplacement ? { ...slice, color: spareColors.shift() ?? slice.color } : slice;
  });
}

/** The donut and its legend both render the result. `categories` are ordered largest first. */
export function groupSlices(
  categories: readonly ReportCategory[],
  { getAppearance }: Pick<CategoryList, 'getAppearance'>,
  t: TFunction
): SliceGroups {
  const slices = categories.map((category) => {
    const { label, icon, color } = getAppearance(category.categoryId);
    return { ...category, label, icon, color };
  });
  const otherSlices = slices.slice(TOP_CATEGORY_COUNT);
  const topSlices = assignDistinctColors(slices.slice(0, TOP_CATEGORY_COUNT), otherSlices.length > 0);
  if (otherSlices.length === 0) return { topSlices, remainderSlice: null };

  return {
    topSlices,
    remainderSlice: {
      label: t('reports.categories.remaining', { count: otherSlices.length }),
      icon: 'layers-outline',
      color: REMAINDER_COLOR,
      totalMinor: sumAmounts(otherSlices.map(({ totalMinor }) => totalMinor)),
      change: null,
      categories: otherSlices.map((slice) => ({ ...slice, color: REMAINDER_COLOR })),
    },
  };
}
