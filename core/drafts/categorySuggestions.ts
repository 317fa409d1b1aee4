import type { ParsedDraft } from '../api/smart';
import type { DefaultCategoryKey } from '../defaultCategories';
import type { EntryType } from '../records/fields';
import type { Category, Entry } from '../records/kinds';

import { getMerchantKeys } from './merchantKeys';

const FALLBACK_CATEGORY_KEYS: Record<EntryType, DefaultCategoryKey> = {
  expense: 'otherExpense',
  income: 'otherIncome',
};

export type CategoryChoice = Pick<Entry, 'note' | 'categoryId'>;

type CategorySuggester = (draft: Pick<ParsedDraft, 'type' | 'merchant' | 'categoryKey'>) => string | null;

/** Returns "a b c", "a b" and "a" for the key "a b c". */
function listKeyPrefixes(key: string): string[] {
  const words = key.split(' ');
  return words.map((_, index) => words.slice(0, words.length - index).join(' '));
}

function createTypeSuggester(
  type: EntryType,
  categories: readonly Category[],
  choices: readonly CategoryChoice[]
): CategorySuggester {
  const activeCategories = categories.filter((category) => category.type === type && !category.archived);
  const activeIds = new Set(activeCategories.map(({ id }) => id));
  const idsByDefaultKey = new Map(activeCategories.map(({ defaultKey, id }) => [defaultKey, id]));
  const idsByFullKey = new Map<string, string>();
  const idsByNameKey = new Map<string, string>();

  for (const { note, categoryId } of choices.filter((choice) => activeIds.has(choice.categoryId))) {
    const { fullKey, nameKey } = getMerchantKeys(note);
    if (fullKey && !idsByFullKey.has(fullKey)) idsByFullKey.set(fullKey, categoryId);
    if (nameKey && !idsByNameKey.has(nameKey)) idsByNameKey.set(nameKey, categoryId);
  }

  function findChosenId(merchant: string): string | undefined {
    const { fullKey } = getMerchantKeys(merchant);
    return (
      idsByFullKey.get(fullKey) ??
      listKeyPrefixes(fullKey)
        .map((prefix) => idsByNameKey.get(prefix))
        .find(Boolean)
    );
  }

  const fallbackId = idsByDefaultKey.get(FALLBACK_CATEGORY_KEYS[type]) ?? null;
  return ({ merchant, categoryKey }) =>
    findChosenId(merchant) ?? (categoryKey && idsByDefaultKey.get(categoryKey)) ?? fallbackId;
}

/**
 * Suggests the category that the user last chose for the merchant, then the server's keyword category, then Other.
 * It returns only an unarchived category of the draft's type, or null. `choices` are ordered newest first.
 */
export function createCategorySuggester(
  categories: readonly Category[],
  choices: readonly CategoryChoice[]
): CategorySuggester {
  const suggesters = {
    expense: createTypeSuggester('expense', categories, choices),
    income: createTypeSuggester('income', categories, choices),
  };
  return (draft) => suggesters[draft.type](draft);
}
