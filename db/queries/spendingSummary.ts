import { and, asc, count, desc, eq, gt, sql, type SQL } from 'drizzle-orm';

import {
  TIPS_LIMITS,
  type CategorySummary,
  type ChargeSummary,
  type GoalSummary,
  type SpendingSummary,
} from '@/core/api/tips';
import { getMonth, listDays, type DayRange, type LocalDay } from '@/core/calendar/day';
import { getGoalDay } from '@/core/goals/goalDays';
import { deriveCategoryId } from '@/core/records/derivedIds';
import { getComparisonRanges, getPastMonthRange } from '@/core/tips/ranges';
import { getSmallPurchaseMaxMinor, shortenName, summarizeBudgets, type CategoryNameGetter } from '@/core/tips/summary';

import type { QueryBuilder } from '../database';
import { dayTotals } from '../schema/dayTotals';
import { entries } from '../schema/records';

import { loadMonthBudget } from './budgets';
import { isEntryInLedger, isEntryInRange } from './entryConditions';
import { listGoalsWithProgress } from './goals';
import { listRepeatingCharges } from './repeatingCharges';
import { listDayTotals } from './totals';

export interface SummaryOptions {
  ledgerId: string;
  currency: string;
  today: LocalDay;
  getCategoryName: CategoryNameGetter;
}

type ExpenseStatistics = Pick<
  SpendingSummary,
  'firstExpenseDay' | 'expenseCount' | 'expenseMinor' | 'smallPurchaseMaxMinor'
>;

function isExpenseInRange(ledgerId: string, range: DayRange): SQL | undefined {
  return and(isEntryInLedger(ledgerId), isEntryInRange(range), eq(entries.type, 'expense'));
}

function sumAmountsIf(condition: SQL): SQL<number> {
  return sql<number>`sum(iif(${condition}, ${entries.amountMinor}, 0))`;
}

async function findFirstExpenseDay(db: QueryBuilder, ledgerId: string): Promise<LocalDay | null> {
  const dayTotal = await db
    .select({ day: dayTotals.day })
    .from(dayTotals)
    .where(and(eq(dayTotals.ledgerId, ledgerId), gt(dayTotals.expenseMinor, 0)))
    .orderBy(asc(dayTotals.day))
    .limit(1)
    .get();
  return dayTotal?.day ?? null;
}

async function loadExpenseStatistics(
  db: QueryBuilder,
  { ledgerId, today }: SummaryOptions
): Promise<ExpenseStatistics> {
  const { amountMinor } = entries;
  const isPastMonthExpense = isExpenseInRange(ledgerId, getPastMonthRange(today));
  const totals = await db
    .select({ expenseCount: count(), expenseMinor: sql<number | null>`sum(${amountMinor})` })
    .from(entries)
    .where(isPastMonthExpense)
    .get();
  const expenseCount = totals?.expenseCount ?? 0;
  const medianExpense = await db
    .select({ amountMinor })
    .from(entries)
    .where(isPastMonthExpense)
    .orderBy(desc(amountMinor))
    .limit(1)
    .offset(Math.floor(expenseCount / 2))
    .get();
  return {
    firstExpenseDay: await findFirstExpenseDay(db, ledgerId),
    expenseCount,
    expenseMinor: totals?.expenseMinor ?? 0,
    smallPurchaseMaxMinor: medianExpense ? getSmallPurchaseMaxMinor(medianExpense.amountMinor) : 0,
  };
}

async function listCategorySummaries(
  db: QueryBuilder,
  { ledgerId, today, getCategoryName }: SummaryOptions,
  { firstExpenseDay, smallPurchaseMaxMinor }: ExpenseStatistics
): Promise<CategorySummary[]> {
  const pastMonth = getPastMonthRange(today);
  const ranges = getComparisonRanges(firstExpenseDay, today);
  const startDay =
    ranges && ranges.previous.startDay < pastMonth.startDay ? ranges.previous.startDay : pastMonth.startDay;
  const isSmallPurchase = sql`${isEntryInRange(pastMonth)} and ${entries.amountMinor} <= ${smallPurchaseMaxMinor}`;
  const rows = await db
    .select({
      categoryId: entries.categoryId,
      recentMinor: sumAmountsIf(ranges ? isEntryInRange(ranges.recent) : sql`false`),
      previousMinor: sumAmountsIf(ranges ? isEntryInRange(ranges.previous) : sql`false`),
      smallPurchaseCount: sql<number>`sum(${isSmallPurchase})`,
      smallPurchaseMinor: sumAmountsIf(isSmallPurchase),
    })
    .from(entries)
    .where(isExpenseInRange(ledgerId, { startDay, endDay: today }))
    .groupBy(entries.categoryId)
    .orderBy(desc(sql`sum(${entries.amountMinor})`))
    .limit(TIPS_LIMITS.maxCategoryCount);
  return rows.map((row) => ({ ...row, categoryName: getCategoryName(row.categoryId) }));
}

async function findGoalSummary(db: QueryBuilder, { ledgerId, today }: SummaryOptions): Promise<GoalSummary | null> {
  const goals = await listGoalsWithProgress(db, ledgerId, today);
  const activeGoal = goals.find(({ progress }) => progress.state === 'active');
  if (!activeGoal) return null;

  const { goal, progress } = activeGoal;
  const { elapsedRange, requiredTodayMinor } = progress;
  const pastMonth = getPastMonthRange(today);
  const history = { goal, elapsedRange, today, dayTotals: await listDayTotals(db, ledgerId, pastMonth) };
  const missedDays = listDays(pastMonth).filter((day) => getGoalDay(history, day)?.status === 'missed');
  const { id, name, startDate } = goal;
  return { id, name: shortenName(name), startDate, requiredTodayMinor, missedDayCount: missedDays.length };
}

/** Omits Housing: rent would always rank first, and it cannot be canceled like a subscription. */
async function listChargeSummaries(
  db: QueryBuilder,
  { ledgerId, today, getCategoryName }: SummaryOptions
): Promise<ChargeSummary[]> {
  const housingId = deriveCategoryId(ledgerId, 'housing');
  return (await listRepeatingCharges(db, ledgerId, today))
    .filter(({ categoryId }) => categoryId !== housingId)
    .slice(0, TIPS_LIMITS.maxChargeCount)
    .map((charge) => ({ ...charge, note: shortenName(charge.note), categoryName: getCategoryName(charge.categoryId) }));
}

/** Computes the totals that the server turns into tips. Their size does not depend on the number of entries. */
export async function loadSpendingSummary(db: QueryBuilder, options: SummaryOptions): Promise<SpendingSummary> {
  const { ledgerId, currency, today, getCategoryName } = options;
  const statistics = await loadExpenseStatistics(db, options);
  return {
    currency,
    today,
    ...statistics,
    goal: await findGoalSummary(db, options),
    categories: await listCategorySummaries(db, options, statistics),
    budgets: summarizeBudgets(await loadMonthBudget(db, ledgerId, getMonth(today), today), getCategoryName),
    charges: await listChargeSummaries(db, options),
  };
}
