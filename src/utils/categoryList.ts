import Ionicons from '@expo/vector-icons/Ionicons';
import type { TFunction } from 'i18next';

import { DEFAULT_CATEGORY_KEYS, isDefaultCategoryKey } from '@/core/defaultCategories';
import type { Category } from '@/core/records/kinds';
import { DEFAULT_CATEGORY_COLORS } from '@/src/constants/categories.config';
import { SERIES_COLORS, type SeriesColor } from '@/src/constants/theme';

type IconName = keyof typeof Ionicons.glyphMap;

export interface CategoryAppearance {
  /** The user's name for the category, or the translated default. */
  label: string;
  icon: IconName;
  color: SeriesColor;
}

export type DisplayCategory = Category & CategoryAppearance;

export interface CategoryList {
  /** Default categories in their fixed order, then custom ones by name. Archived categories are included. */
  categories: DisplayCategory[];
  /** Returns a neutral appearance for an unknown id, because sync can deliver an entry before its category. */
  getAppearance(categoryId: string): CategoryAppearance;
}

const FALLBACK_ICON = 'pricetag-outline';

// Object.keys widens the keys to string.
const COLORS = Object.keys(SERIES_COLORS.light) as SeriesColor[];

function isIconName(name: string): name is IconName {
  return name in Ionicons.glyphMap;
}

function getSortIndex({ defaultKey }: Category): number {
  return isDefaultCategoryKey(defaultKey) ? DEFAULT_CATEGORY_KEYS.indexOf(defaultKey) : DEFAULT_CATEGORY_KEYS.length;
}

/** The color depends only on the category, so it is the same on every screen and device. */
function getColor(category: Category): SeriesColor {
  if (isDefaultCategoryKey(category.defaultKey)) return DEFAULT_CATEGORY_COLORS[category.defaultKey];
  const idChecksum = Array.from(category.id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return COLORS[idChecksum % COLORS.length] ?? 'slate';
}

function getLabel({ name, defaultKey }: Category, t: TFunction): string {
  return name ?? (isDefaultCategoryKey(defaultKey) ? t(`defaultCategories.${defaultKey}`) : t('common.uncategorized'));
}

export function createCategoryList(storedCategories: readonly Category[], t: TFunction): CategoryList {
  const categories = storedCategories
    .map((category): DisplayCategory => ({
      ...category,
      label: getLabel(category, t),
      icon: isIconName(category.icon) ? category.icon : FALLBACK_ICON,
      color: getColor(category),
    }))
    .sort((first, second) => getSortIndex(first) - getSortIndex(second) || first.label.localeCompare(second.label));
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  const fallback: CategoryAppearance = { label: t('common.uncategorized'), icon: FALLBACK_ICON, color: 'slate' };

  return { categories, getAppearance: (categoryId) => categoriesById.get(categoryId) ?? fallback };
}
