import { and, desc, eq, isNull, lte, sql } from 'drizzle-orm';

import { findCrossedLimits, groupDeltasByMonth, type BudgetAlert, type EntryChanges } from '@/core/budgets/alerts';
import { findNextClosedMonth, type LimitChange, type MonthLimits } from '@/core/budgets/limits';
import { computeMonthBudget, type CategoryRepeat, type MonthBudget } from '@/core/budgets/monthBudget';
import { getDay } from '@/core/calendar/dateTime';
import { addDays, getMonth, getMonthRange, toLocalDay, type LocalDay, type LocalMonth } from '@/core/calendar/day';
import { deriveBudgetId, deriveCategoryLimitId } from '@/core/records/derivedIds';
import { buildOccurrence, listOccurrenceDays } from '@/core/repeats';

import type { QueryBuilder } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import { budgets, categories, categoryLimits, entries } from '../schema/records';
import type { Writer } from '../write/writer';

import { isEntryInLedger, isEntryInRange } from './entryConditions';
import { findRecords } from './records';
import { listRepeatRules } from './repeats';
import { listCategoryTotals } from './totals';

const getLatestBudgetQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(budgets)
    .where(
      and(
        eq(budgets.ledgerId, sql.placeholder('ledgerId')),
        lte(budgets.month, sql.placeholder('month')),
        isNull(budgets.deletedAt)
      )
    )
    .orderBy(desc(budgets.month))
    .limit(1)
);

const getCategoryLimitsQuery = definePreparedQuery((db) =>
  db
    .select({ categoryId: categoryLimits.categoryId, limitMinor: categoryLimits.limitMinor })
    .from(categoryLimits)
    .leftJoin(categories, eq(categories.id, categoryLimits.categoryId))
    .where(
      and(
        eq(categoryLimits.budgetId, sql.placeholder('budgetId')),
        isNull(categoryLimits.deletedAt),
        isNull(categories.deletedAt)
      )
    )
);

/** Returns the limits of `month`, or those of the latest earlier month that has a budget. */
export async function findMonthLimits(
  db: QueryBuilder,
  ledgerId: string,
  month: LocalMonth
): Promise<MonthLimits | null> {
  const budget = await getLatestBudgetQuery(db).get({ ledgerId, month });
  if (!budget) return null;

  const limits = await getCategoryLimitsQuery(db).all({ budgetId: budget.id });
  return { sourceMonth: budget.month, totalLimitMinor: budget.totalLimitMinor, categoryLimits: limits };
}

/**
 * Gives `month` its own copy of the limits that it inherits. The copies have the oldest stamp, so they never overwrite
 * a limit that another device has edited.
 */
async function seedOwnBudget(writer: Writer, ledgerId: string, month: LocalMonth): Promise<void> {
  const limits = await findMonthLimits(writer.db, ledgerId, month);
  if (limits?.sourceMonth === month) return;

  const budgetId = deriveBudgetId(ledgerId, month);
  await writer.seedRecords('budget', [
    { id: budgetId, ledgerId, month, totalLimitMinor: limits?.totalLimitMinor ?? null },
  ]);
  await writer.seedRecords(
    'categoryLimit',
    (limits?.categoryLimits ?? []).map((limit) => ({
      ...limit,
      id: deriveCategoryLimitId(budgetId, limit.categoryId),
      ledgerId,
      budgetId,
    }))
  );
}

/** Sets, changes or removes one limit. No other month that has ended is affected. */
export async function saveLimit(
  writer: Writer,
  { ledgerId, month, categoryId, limitMinor }: LimitChange
): Promise<void> {
  const nextClosedMonth = findNextClosedMonth(month, toLocalDay(writer.nowMs));
  if (nextClosedMonth) await seedOwnBudget(writer, ledgerId, nextClosedMonth);
  await seedOwnBudget(writer, ledgerId, month);

  const budgetId = deriveBudgetId(ledgerId, month);
  if (categoryId === null) return writer.updateRecord('budget', budgetId, { totalLimitMinor: limitMinor });

  const id = deriveCategoryLimitId(budgetId, categoryId);
  if (limitMinor !== null) {
    await writer.saveRecords('categoryLimit', [{ id, ledgerId, budgetId, categoryId, limitMinor }]);
  } else if ((await findRecords(writer.db, 'categoryLimit', [id])).has(id)) {
    await writer.deleteRecord('categoryLimit', id);
  }
}

const getCategorySpendingQuery = definePreparedQuery((db) => {
  const { amountMinor, repeatRuleId } = entries;
  const isInMonth = isEntryInRange({ startDay: sql.placeholder('startDay'), endDay: sql.placeholder('endDay') });
  const isToday = isEntryInRange({ startDay: sql.placeholder('today'), endDay: sql.placeholder('today') });
  return db
    .select({
      categoryId: entries.categoryId,
      spentMinor: sql<number>`sum(${amountMinor})`,
      repeatSpentMinor: sql<number>`sum(iif(${repeatRuleId} is not null, ${amountMinor}, 0))`,
      largestPurchaseMinor: sql<number>`max(iif(${repeatRuleId} is null, ${amountMinor}, 0))`,
      variableSpentTodayMinor: sql<number>`sum(iif(${repeatRuleId} is null and ${isToday}, ${amountMinor}, 0))`,
    })
    .from(entries)
    .where(and(isEntryInLedger(sql.placeholder('ledgerId')), isInMonth, eq(entries.type, 'expense')))
    .groupBy(entries.categoryId);
});

/** Returns the repeating expenses that are due after `today` in its month and do not exist as entries yet. */
async function listUpcomingRepeats(db: QueryBuilder, ledgerId: string, today: LocalDay): Promise<CategoryRepeat[]> {
  const range = { startDay: addDays(today, 1), endDay: getMonthRange(getMonth(today)).endDay };
  const occurrences = (await listRepeatRules(db, ledgerId))
    .filter(({ type }) => type === 'expense')
    .flatMap((rule) => listOccurrenceDays(rule, range).map((day) => buildOccurrence(rule, day)));
  if (occurrences.length === 0) return [];

  // A device in a time zone that is ahead may already have generated tomorrow's occurrence.
  const storedEntries = await findRecords(
    db,
    'entry',
    occurrences.map(({ id }) => id)
  );
  return occurrences
    .filter(({ id }) => !storedEntries.has(id))
    .map(({ categoryId, amountMinor, occurredAt }) => ({ categoryId, amountMinor, day: getDay(occurredAt) }));
}

export async function loadMonthBudget(
  db: QueryBuilder,
  ledgerId: string,
  month: LocalMonth,
  today: LocalDay
): Promise<MonthBudget> {
  const [limits, spending] = await Promise.all([
    findMonthLimits(db, ledgerId, month),
    getCategorySpendingQuery(db).all({ ledgerId, ...getMonthRange(month), today }),
  ]);
  const upcomingRepeats = limits && month === getMonth(today) ? await listUpcomingRepeats(db, ledgerId, today) : [];
  return computeMonthBudget({ month, today, limits, spending, upcomingRepeats });
}

/** Returns the limits that a committed save pushed past a threshold: the latest month first, then the most used. */
export async function listBudgetAlerts(
  db: QueryBuilder,
  ledgerId: string,
  changes: EntryChanges
): Promise<BudgetAlert[]> {
  const alerts: BudgetAlert[] = [];
  for (const [month, deltas] of groupDeltasByMonth(ledgerId, changes)) {
    const limits = await findMonthLimits(db, ledgerId, month);
    if (!limits) continue;
    const expenses = (await listCategoryTotals(db, ledgerId, getMonthRange(month)))
      .filter(({ type }) => type === 'expense')
      .map(({ categoryId, totalMinor }) => ({ categoryId, amountMinor: totalMinor }));
    alerts.push(...findCrossedLimits({ month, limits, expenses, deltas }));
  }
  return alerts.sort(
    (first, second) => second.month.localeCompare(first.month) || second.usedPercent - first.usedPercent
  );
}
