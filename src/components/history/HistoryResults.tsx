import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { getSingleDay, parseEntrySearch, type EntryFilter } from '@/core/entries';
import { EmptyState, QueryFallback } from '@/src/components/ui';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useHistory } from '@/src/hooks/useHistory';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

import { HistoryList } from './HistoryList';

interface HistoryResultsProps {
  filter: EntryFilter;
  searchText: string;
  onClear: () => void;
}

function EmptyHistory({ filter, searchText, onClear }: HistoryResultsProps): ReactNode {
  const { t } = useLocale();
  const isContentFiltered = Boolean(searchText || filter.type || filter.categoryId);

  if (!isContentFiltered && getSingleDay(filter))
    return <EmptyState icon="calendar-outline" message={t('history.emptyDay')} />;
  if (isContentFiltered || filter.startDay || filter.endDay) {
    return (
      <EmptyState
        icon="search-outline"
        message={t('history.noMatch')}
        action={{ label: t('history.clearFilters'), onPress: onClear }}
      />
    );
  }
  return (
    <EmptyState
      icon="receipt-outline"
      message={t('history.empty')}
      action={{ label: t('entry.add'), onPress: () => router.navigate('/entry/new') }}
    />
  );
}

export function HistoryResults(props: HistoryResultsProps): ReactNode {
  const { filter, searchText } = props;
  const format = useMoneyFormat();
  const { list, query: categoryQuery } = useCategoryList();
  const query = useHistory(filter, parseEntrySearch(searchText, list?.categories ?? [], format));

  // A refetch after an edit must finish, or the pages already loaded would stay out of date.
  async function loadNextPage(): Promise<void> {
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  if (!list || !query.data) return <QueryFallback query={list ? query : categoryQuery} />;
  if (query.data.length > 0) return <HistoryList items={query.data} categoryList={list} onEndReached={loadNextPage} />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyHistory {...props} />
    </ScrollView>
  );
}
