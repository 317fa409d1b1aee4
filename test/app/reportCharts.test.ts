import { createInstance } from 'i18next';
import { describe, expect, test } from 'vitest';

import type { Language } from '@/core/languages';
import { de } from '@/src/constants/strings/de/catalog';
import { en } from '@/src/constants/strings/en/catalog';
import { ja } from '@/src/constants/strings/ja/catalog';
import type { SeriesColor } from '@/src/constants/theme';
import { formatAxisTick, listAxisTicks } from '@/src/utils/chartAxis';
import { groupSlices } from '@/src/utils/reportSlices';

const i18n = createInstance();
await i18n.init({
  resources: { en: { translation: en }, de: { translation: de }, ja: { translation: ja } },
  showSupportNotice: false,
});

test.each([
  [0, [0, 1]],
  [0.4, [0, 1]],
  [7, [0, 2, 4, 6, 8]],
  [280, [0, 100, 200, 300]],
  [2000, [0, 500, 1000, 1500, 2000]],
])('the axis for a maximum of %d has the ticks %j', (maxValue, expectedTicks) => {
  expect(listAxisTicks(maxValue)).toEqual(expectedTicks);
});

test.each<[Language, number, string]>([
  ['en', 500, '500'],
  ['en', 1500, '1.5K'],
  ['en', 100_000_000, '100M'],
  ['de', 1_500_000, '1,5 Mio.'],
  ['ja', 5000, '5,000'],
  ['ja', 150_000, '15万'],
])('in %s, the tick %i is labeled %s', (language, value, expectedLabel) => {
  const locale = { language, formatNumber: new Intl.NumberFormat(language).format };
  expect(formatAxisTick(value, locale, i18n.getFixedT(language))).toBe(expectedLabel);
});

describe('donut slices', () => {
  function listSliceColors(categoryColors: SeriesColor[]) {
    const categories = categoryColors.map((_, index) => ({ categoryId: String(index), totalMinor: 100, change: null }));
    const getAppearance = (id: string) => ({
      label: id,
      icon: 'home' as const,
      color: categoryColors[Number(id)] ?? 'slate',
    });
    const { topSlices, remainderSlice } = groupSlices(categories, { getAppearance }, i18n.getFixedT('en'));
    return [...topSlices, remainderSlice].flatMap((slice) => slice?.color ?? []);
  }

  test('keep the colors of their categories', () => {
    expect(listSliceColors(['orange', 'slate', 'violet'])).toEqual(['orange', 'slate', 'violet']);
  });

  test.each<SeriesColor>(['violet', 'slate'])('have distinct colors when every category is %s', (color) => {
    expect(new Set(listSliceColors(Array(7).fill(color))).size).toBe(6);
  });
});
