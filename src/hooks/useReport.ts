import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { shiftPeriod, type Period } from '@/core/calendar/period';
import type { Report } from '@/core/reports/report';
import { loadReport } from '@/db/queries/reports';

import { useToday } from './useClock';
import { useCurrentLedger } from './useCurrentLedger';
import { useDatabaseQuery } from './useDatabase';
import { useDebouncedValue } from './useDebouncedValue';

const PREFETCH_DELAY_MS = 200;

function useReportQuery(period: Period, enabled = true): UseQueryResult<Report> {
  const ledgerId = useCurrentLedger().id;
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['report', ledgerId, period, today],
    topics: ['entry'],
    query: (db) => loadReport(db, ledgerId, period, today),
    enabled,
    keepPrevious: true,
    subscribed: useIsFocused(),
  });
}

/**
 * While another period loads, `data` is still that of the previous one. It is not refreshed on a hidden screen.
 * The period before `period` is prefetched, because stepping back is the most likely next action.
 */
export function useReport(period: Period): UseQueryResult<Report> {
  const query = useReportQuery(period);
  const loadedPeriod = useDebouncedValue(query.data?.period, PREFETCH_DELAY_MS);
  useReportQuery(shiftPeriod(loadedPeriod ?? period, -1), loadedPeriod !== undefined);
  return query;
}
