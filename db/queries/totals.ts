import { and, between, desc, eq, gt, gte, lt, sql } from 'drizzle-orm';

import { addDays, getMonth, type DayRange, type LocalDay } from '@/core/calendar/day';
import type { CategoryTotal, DayTotal } from '@/core/totals';

import type { QueryBuilder } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import { dayTotals } from '../schema/dayTotals';
import { monthCategoryTotals } from '../schema/monthCategoryTotals';
import { entries } from '../schema/records';

import { isEntryInLedger, isEntryInRange } from './entryConditions';

type DayTotalTuple = [day: LocalDay, incomeMinor: number, expenseMinor: number, loggedCount: number];

const getDayTotalsQuery = definePreparedQuery((db) => {
  const { day, incomeMinor, expenseMinor, loggedCount } = dayTotals;
  // A long goal reads years of days after every save, and one JSON value leaves SQLite faster than a row per day.
  const totalsJson = sql<string>`json_group_array(
    json_array(${day}, ${incomeMinor}, ${expenseMinor}, ${loggedCount}) order by ${day}
  )`;
  return db
    .select({ totalsJson })
    .from(dayTotals)
    .where(
      and(
        eq(dayTotals.ledgerId, sql.placeholder('ledgerId')),
        between(day, sql.placeholder('startDay'), sql.placeholder('endDay')),
        gt(dayTotals.entryCount, 0)
      )
    );
});

/** Returns one total per day that has entries, oldest first. */
export async function listDayTotals(db: QueryBuilder, ledgerId: string, range: DayRange): Promise<DayTotal[]> {
  const row = await getDayTotalsQuery(db).get({ ledgerId, ...range });
  const tuples: DayTotalTuple[] = row ? JSON.parse(row.totalsJson) : [];
  return tuples.map((tuple) => ({
    day: tuple[0],
    incomeMinor: tuple[1],
    expenseMinor: tuple[2],
    loggedCount: tuple[3],
  }));
}

const getCategoryTotalsQuery = definePreparedQuery((db) => {
  const ledgerId = sql.placeholder('ledgerId');
  const { categoryId, type, month } = monthCategoryTotals;
  const monthAmounts = db
    .select({ categoryId, type, amountMinor: monthCategoryTotals.totalMinor })
    .from(monthCategoryTotals)
    .where(
      and(
        eq(monthCategoryTotals.ledgerId, ledgerId),
        gte(month, sql.placeholder('startMonth')),
        lt(month, sql.placeholder('firstEntryMonth'))
      )
    );
  const entryRange = { startDay: sql.placeholder('firstEntryDay'), endDay: sql.placeholder('endDay') };
  const entryAmounts = db
    .select({ categoryId: entries.categoryId, type: entries.type, amountMinor: entries.amountMinor })
    .from(entries)
    .where(and(isEntryInLedger(ledgerId), isEntryInRange(entryRange)));

  const amounts = monthAmounts.unionAll(entryAmounts).as('amounts');
  const totalMinor = sql<number>`sum(${amounts.amountMinor})`;
  return db
    .select({ categoryId: amounts.categoryId, type: amounts.type, totalMinor })
    .from(amounts)
    .groupBy(amounts.categoryId, amounts.type)
    .having(gt(totalMinor, 0))
    .orderBy(desc(totalMinor));
});

/**
 * Returns one total per category and type, largest first. The whole months at the start of `range` are read from
 * `month_category_totals`, and only the days after them from the entries.
 */
export function listCategoryTotals(
  db: QueryBuilder,
  ledgerId: string,
  { startDay, endDay }: DayRange
): Promise<CategoryTotal[]> {
  const firstEntryDay = startDay.endsWith('-01') ? `${getMonth(addDays(endDay, 1))}-01` : startDay;
  return getCategoryTotalsQuery(db).all({
    ledgerId,
    startMonth: getMonth(startDay),
    firstEntryMonth: getMonth(firstEntryDay),
    firstEntryDay,
    endDay,
  });
}
