import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { toLocalDay } from '@/core/calendar/day';
import type { CsvFormat } from '@/core/entriesCsv';
import type { Ledger } from '@/core/records/kinds';
import { listCategories } from '@/db/queries/categories';
import { hasEntries, writeEntriesCsv } from '@/db/queries/entryExport';
import { showActionError } from '@/src/services/actionErrors';
import { saveFile } from '@/src/services/files/saveFile';
import { createCategoryList } from '@/src/utils/categoryList';

import { useDatabaseContext, useDatabaseQuery } from './useDatabase';
import { useLocale } from './useLocale';

const UNSAFE_FILE_NAME_CHARACTERS = /[\s/\\:*?"<>|%#^`[\]{}]+/g;

export function useHasEntries(ledgerId: string): UseQueryResult<boolean> {
  return useDatabaseQuery({
    queryKey: ['hasEntries', ledgerId],
    topics: ['entry'],
    query: (db) => hasEntries(db, ledgerId),
  });
}

/** Exports a ledger as CSV. It only reads, so it works on every plan. */
export function useLedgerExport(): UseMutationResult<void, Error, Ledger> {
  const { t, deviceLocale } = useLocale();
  const { database, clock } = useDatabaseContext();

  async function exportLedger({ id, name, currency }: Ledger): Promise<void> {
    const categoryList = createCategoryList(await listCategories(database.db, id), t);
    const format: CsvFormat = {
      // A spreadsheet parses numbers by the device's region, whatever language the app is set to.
      locale: deviceLocale,
      currency,
      getLabel: (key) => t(`common.${key}`),
      getCategoryName: (categoryId) => categoryList.getAppearance(categoryId).label,
    };
    const fileName = `Dreamward-${name.replace(UNSAFE_FILE_NAME_CHARACTERS, '-')}-${toLocalDay(clock.now())}.csv`;
    await saveFile({ fileName, mimeType: 'text/csv' }, (writeBytes) =>
      writeEntriesCsv(database.db, id, format, (text) => writeBytes(new TextEncoder().encode(text)))
    );
  }

  return useMutation<void, Error, Ledger>({ mutationFn: exportLedger, onError: showActionError });
}
