import type { TFunction } from 'i18next';
import { z } from 'zod';

import { MAX_LENGTHS } from '@/core/records/fields';

import { createNameFieldSchema } from './fields';

export interface CategoryFormValues {
  name: string;
  icon: string;
}

function normalizeName(name: string): string {
  return name.normalize('NFKC').replace(/\s+/g, ' ').toLowerCase();
}

/** `otherCategories` are the categories of the same type, without the one being edited. */
export function createCategoryFormSchema(
  t: TFunction,
  otherCategories: readonly { label: string; archived: boolean }[]
): z.ZodType<CategoryFormValues, CategoryFormValues> {
  const nameSchema = createNameFieldSchema(t, MAX_LENGTHS.categoryName).superRefine((name, context) => {
    const duplicate = otherCategories.find(({ label }) => normalizeName(label) === normalizeName(name));
    if (duplicate)
      context.addIssue(t(duplicate.archived ? 'categories.errors.duplicateArchived' : 'categories.errors.duplicate'));
  });
  return z.object({ name: nameSchema, icon: z.string() });
}
