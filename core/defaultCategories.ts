import type { EntryType } from './records/fields';

/** The categories of a new ledger, in display order. Keys are stored in records and must not change. */
export const DEFAULT_CATEGORIES = [
  { key: 'food', type: 'expense', icon: 'restaurant-outline' },
  { key: 'transport', type: 'expense', icon: 'bus-outline' },
  { key: 'shopping', type: 'expense', icon: 'bag-handle-outline' },
  { key: 'housing', type: 'expense', icon: 'home-outline' },
  { key: 'bills', type: 'expense', icon: 'flash-outline' },
  { key: 'health', type: 'expense', icon: 'medkit-outline' },
  { key: 'entertainment', type: 'expense', icon: 'film-outline' },
  { key: 'travel', type: 'expense', icon: 'airplane-outline' },
  { key: 'education', type: 'expense', icon: 'school-outline' },
  { key: 'otherExpense', type: 'expense', icon: 'ellipsis-horizontal-circle-outline' },
  { key: 'salary', type: 'income', icon: 'briefcase-outline' },
  { key: 'freelance', type: 'income', icon: 'laptop-outline' },
  { key: 'investments', type: 'income', icon: 'trending-up-outline' },
  { key: 'gifts', type: 'income', icon: 'gift-outline' },
  { key: 'refunds', type: 'income', icon: 'arrow-undo-outline' },
  { key: 'otherIncome', type: 'income', icon: 'wallet-outline' },
] as const satisfies readonly { key: string; type: EntryType; icon: string }[];

export type DefaultCategoryKey = (typeof DEFAULT_CATEGORIES)[number]['key'];

export const DEFAULT_CATEGORY_KEYS: DefaultCategoryKey[] = DEFAULT_CATEGORIES.map(({ key }) => key);

export function isDefaultCategoryKey(value: string | null): value is DefaultCategoryKey {
  return DEFAULT_CATEGORY_KEYS.some((key) => key === value);
}
