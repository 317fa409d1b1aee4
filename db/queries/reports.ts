import type { LocalDay } from '@/core/calendar/day';
import { shiftPeriod, type Period } from '@/core/calendar/period';
import { getComparisonRange } from '@/core/reports/comparison';
import { computeReportTotals, type Report } from '@/core/reports/report';
import { computeTrend, type TrendPoint } from '@/core/reports/trend';

import type { QueryBuilder } from '../database';

import { listCategoryTotals, listDayTotals } from './totals';

export async function loadTrend(
  db: QueryBuilder,
  ledgerId: string,
  period: Period,
  today: LocalDay
): Promise<TrendPoint[]> {
  return computeTrend(period, await listDayTotals(db, ledgerId, period), today);
}

export async function loadReport(db: QueryBuilder, ledgerId: string, period: Period, today: LocalDay): Promise<Report> {
  const comparisonRange = getComparisonRange(period, today);
  const [categoryTotals, previousCategoryTotals, trend, previousTrend] = await Promise.all([
    listCategoryTotals(db, ledgerId, period),
    listCategoryTotals(db, ledgerId, comparisonRange),
    loadTrend(db, ledgerId, period, today),
    loadTrend(db, ledgerId, shiftPeriod(period, -1), today),
  ]);
  const totals = computeReportTotals(categoryTotals, previousCategoryTotals);
  return { period, comparisonRange, totals, trend, previousTrend };
}
