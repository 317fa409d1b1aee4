import { and, asc, between, desc, eq, gt, sql } from 'drizzle-orm';

import type { DayRange } from '@/core/calendar/day';
import type { CategoryTotal, DayTotal } from '@/core/totals';

import type { QueryBuilder } from '../database';
import { dayTotals } from '../schema/dayTotals';
import { entries } from '../schema/records';

import { isEntryInLedger, isEntryInRange } from './entryConditions';

/** Returns one total per day that has entries, oldest first. */
export function listDayTotals(db: QueryBuilder, ledgerId: string, range: DayRange): Promise<DayTotal[]> {
  const { day, incomeMinor, expenseMinor, loggedCount } = dayTotals;
  return db
    .select({ day, incomeMinor, expenseMinor, loggedCount })
    .from(dayTotals)
    .where(
      and(eq(dayTotals.ledgerId, ledgerId), between(day, range.startDay, range.endDay), gt(dayTotals.entryCount, 0))
    )
    .orderBy(asc(day));
}

/** Returns one total per category and type, largest first. */
export function listCategoryTotals(db: QueryBuilder, ledgerId: string, range: DayRange): Promise<CategoryTotal[]> {
  const totalMinor = sql<number>`sum(${entries.amountMinor})`;
  return db
    .select({ categoryId: entries.categoryId, type: entries.type, totalMinor })
    .from(entries)
    .where(and(isEntryInLedger(ledgerId), isEntryInRange(range)))
    .groupBy(entries.categoryId, entries.type)
    .orderBy(desc(totalMinor));
}
