import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState, type ReactNode } from 'react';

import type { LocalDay } from '@/core/calendar/day';
import { getSingleDay, type EntryFilter } from '@/core/entries';
import { LockNotice } from '@/src/components/common/LockNotice';
import { Button, Divider, Screen } from '@/src/components/ui';
import { SEARCH_DEBOUNCE_MS } from '@/src/constants/history.config';
import { useToday } from '@/src/hooks/useClock';
import { useCurrentLedger, useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { useLocale } from '@/src/hooks/useLocale';
import { historyParamsSchema } from '@/src/validation/entryParams';

import { HistoryFilters } from './HistoryFilters';
import { HistoryResults } from './HistoryResults';
import { SearchBar } from './SearchBar';

/** The filter is stored in the route's parameters. Each one is passed, so that an undefined value removes it. */
function setFilter({ type, categoryId, startDay, endDay }: EntryFilter): void {
  router.setParams({ type, categoryId, startDay, endDay });
}

function AddOnDayButton({ day }: { day: LocalDay }): ReactNode {
  const { t, formatDay } = useLocale();
  if (useIsLedgerReadOnly()) return <LockNotice />;
  return (
    <Button
      icon="add"
      label={t('history.addOnDay', { day: formatDay(day, 'monthDay') })}
      onPress={() => router.navigate({ pathname: '/entry/new', params: { day } })}
    />
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useLocale();
  const ledger = useCurrentLedger();
  const today = useToday();
  const { type, categoryId, startDay, endDay, search } = useLocalSearchParams();
  const filter = useMemo(
    () => historyParamsSchema.parse({ type, categoryId, startDay, endDay }),
    [type, categoryId, startDay, endDay]
  );
  const [searchText, setSearchText] = useState(typeof search === 'string' ? search : '');
  const debouncedSearchText = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const singleDay = getSingleDay(filter);

  const clearAll = useCallback(() => {
    setSearchText('');
    setFilter({});
  }, []);

  return (
    <Screen
      title={t('history.title')}
      subtitle={ledger.name}
      scrollable={false}
      footer={singleDay && singleDay <= today && <AddOnDayButton day={singleDay} />}
    >
      <SearchBar value={searchText} onChange={setSearchText} />
      <HistoryFilters filter={filter} onChange={setFilter} />
      <Divider />
      <HistoryResults filter={filter} searchText={debouncedSearchText} onClear={clearAll} />
    </Screen>
  );
}
