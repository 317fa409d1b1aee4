import { and, between, desc, eq, gt, sql } from 'drizzle-orm';

import type { DayRange } from '@/core/calendar/day';
import type { CategoryTotal, DayTotal } from '@/core/totals';

import type { QueryBuilder } from '../database';
import { dayTotals } from '../schema/dayTotals';
import { entries } from '../schema/records';

import { isEntryInLedger, isEntryInRange } from './entryConditions';

/** Returns one total per day that has entries, oldest first. */
export async function listDayTotals(db: QueryBuilder, ledgerId: string, range: DayRange): Promise<DayTotal[]> {
  const { day, incomeMinor, expenseMinor, loggedCount } = dayTotals;
  // A long goal reads years of days after every save, and one JSON value leaves SQLite faster than a row per day.
  const totalsJson = sql<string>`json_group_array(json_object(
    'day', ${day}, 'incomeMinor', ${incomeMinor}, 'expenseMinor', ${expenseMinor}, 'loggedCount', ${loggedCount}
  ) order by ${day})`;
  const row = await db
    .select({ totalsJson })
    .from(dayTotals)
    .where(
      and(eq(dayTotals.ledgerId, ledgerId), between(day, range.startDay, range.endDay), gt(dayTotals.entryCount, 0))
    )
    .get();
  return row ? JSON.parse(row.totalsJson) : [];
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
