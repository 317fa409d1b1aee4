import type { UseQueryResult } from '@tanstack/react-query';

import { getMonth, getMonthRange } from '@/core/calendar/day';
import { sumCashFlows, type CashFlow } from '@/core/reports/trend';
import { listDayTotals } from '@/db/queries/totals';

import { useToday } from './useClock';
import { useCurrentLedger } from './useCurrentLedger';
import { useDatabaseQuery } from './useDatabase';

/** The current ledger's income and expense in the current month. */
export function useCurrentMonthTotals(): UseQueryResult<CashFlow> {
  const ledgerId = useCurrentLedger().id;
  const month = getMonth(useToday());
  return useDatabaseQuery({
    queryKey: ['monthTotals', ledgerId, month],
    topics: ['entry'],
    query: async (db) => sumCashFlows(await listDayTotals(db, ledgerId, getMonthRange(month))),
  });
}
