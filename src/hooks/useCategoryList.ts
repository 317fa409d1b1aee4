import { useMemo } from 'react';

import { listCategories } from '@/db/queries/categories';
import { createCategoryList, type CategoryList } from '@/src/utils/categoryList';

import { useCurrentLedger } from './useCurrentLedger';
import { useDatabaseQuery } from './useDatabase';
import { useLocale } from './useLocale';

/** The current ledger's categories with their display names. `list` is undefined until `query` has loaded. */
export function useCategoryList(): {
  list: CategoryList | undefined;
  query: { isError: boolean; refetch: () => unknown };
} {
  const { t } = useLocale();
  const ledgerId = useCurrentLedger().id;
  const query = useDatabaseQuery({
    queryKey: ['categories', ledgerId],
    topics: ['category', 'entry'],
    query: (db) => listCategories(db, ledgerId),
  });
  const list = useMemo(() => query.data && createCategoryList(query.data, t), [query.data, t]);
  return { list, query };
}
