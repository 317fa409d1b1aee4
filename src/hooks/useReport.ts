import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import type { Period } from '@/core/calendar/period';
import type { Report } from '@/core/reports/report';
import { loadReport } from '@/db/queries/reports';

import { useToday } from './useClock';
import { useCurrentLedger } from './useCurrentLedger';
import { useDatabaseQuery } from './useDatabase';

/** While another period loads, `data` is still that of the previous one. It is not refreshed on a hidden screen. */
export function useReport(period: Period): UseQueryResult<Report> {
  const ledgerId = useCurrentLedger().id;
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['report', ledgerId, period, today],
    topics: ['entry'],
    query: (db) => loadReport(db, ledgerId, period, today),
    keepPrevious: true,
    subscribed: useIsFocused(),
  });
}
