import { expect, test } from 'vitest';

import { DEFAULT_CATEGORIES } from '@/core/defaultCategories';
import { DEFAULT_CATEGORY_COLORS } from '@/src/constants/categories.config';

test.each(['expense', 'income'])('each default %s category has its own color', (entryType) => {
  const colors = DEFAULT_CATEGORIES.filter(({ type }) => type === entryType).map(
    ({ key }) => DEFAULT_CATEGORY_COLORS[key]
  );

  expect(new Set(colors).size).toBe(colors.length);
});

test('the most common income and expense categories differ in color', () => {
  expect(DEFAULT_CATEGORY_COLORS.salary).not.toBe(DEFAULT_CATEGORY_COLORS.food);
});
