import type { UseMutationResult } from '@tanstack/react-query';

import type { Category } from '@/core/records/kinds';
import {
  createCategory,
  deleteCategory,
  updateCategory,
  type CategoryChanges,
  type CategoryInput,
} from '@/db/queries/categories';

import { useCurrentLedger } from './useCurrentLedger';
import { useDatabaseWrite } from './useDatabase';

export function useCreateCategory(): UseMutationResult<string, Error, Omit<CategoryInput, 'ledgerId'>> {
  const ledgerId = useCurrentLedger().id;
  return useDatabaseWrite((writer, input) => createCategory(writer, { ...input, ledgerId }));
}

export function useUpdateCategory(): UseMutationResult<void, Error, CategoryChanges> {
  return useDatabaseWrite(updateCategory);
}

export function useDeleteCategory(): UseMutationResult<void, Error, Pick<Category, 'id' | 'ledgerId'>> {
  return useDatabaseWrite(deleteCategory);
}
