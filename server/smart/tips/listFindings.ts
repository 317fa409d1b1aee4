import type { SpendingSummary, Tip } from '@/core/api/tips';
import { getYearlyCostMinor } from '@/core/tips/charges';
import { getComparisonRanges, getPastMonthRange, getPastYearRange } from '@/core/tips/ranges';

import type { TipFormatter } from './tipFormatter';

const MIN_RISE_PERCENT = 20;
const MIN_SMALL_PURCHASE_COUNT = 8;

/** A rise or a sum of small purchases below this share of the past month's expenses is not reported. */
const MIN_EXPENSE_SHARE_PERCENT = 2;

/** A tip whose `text` only states the fact. */
export interface Finding extends Tip {
  /** The amount in `text` to express in days of the goal's plan. Null if `text` already refers to the goal. */
  comparedMinor: number | null;
}

function isSignificant(amountMinor: number, { expenseMinor }: SpendingSummary): boolean {
  return amountMinor * 100 >= expenseMinor * MIN_EXPENSE_SHARE_PERCENT;
}

function findRisingCategories(summary: SpendingSummary, formatter: TipFormatter): Finding[] {
  const { templates, formatMoney, formatDay, formatPercent } = formatter;
  const ranges = getComparisonRanges(summary.firstExpenseDay, summary.today);
  if (!ranges) return [];

  return summary.categories.flatMap(({ categoryId, categoryName: name, recentMinor, previousMinor }): Finding[] => {
    const increaseMinor = recentMinor - previousMinor;
    const isRising = previousMinor > 0 && increaseMinor * 100 >= previousMinor * MIN_RISE_PERCENT;
    if (!isRising || !isSignificant(increaseMinor, summary)) return [];

    const text = templates.risingCategory({
      name,
      percent: formatPercent(increaseMinor / previousMinor),
      total: formatMoney(recentMinor),
      increase: formatMoney(increaseMinor),
      start: formatDay(ranges.recent.startDay),
      previousStart: formatDay(ranges.previous.startDay),
      previousEnd: formatDay(ranges.previous.endDay),
    });
    const target = { screen: 'history', categoryId, ...ranges.recent } as const;
    return [{ kind: 'risingCategory', text, target, impactMinor: increaseMinor, comparedMinor: increaseMinor }];
  });
}

function findBudgetExcesses({ budgets }: SpendingSummary, formatter: TipFormatter): Finding[] {
  const { templates, formatMoney, formatDay } = formatter;
  return budgets.map(({ categoryName, limitMinor, excessMinor, runOutDay }) => {
    const values = {
      budget: templates.budget(categoryName, formatMoney(limitMinor)),
      excess: formatMoney(excessMinor),
    };
    return {
      kind: runOutDay ? 'budgetRunningOut' : 'budgetExceeded',
      text: runOutDay
        ? templates.budgetRunningOut({ ...values, runOutDay: formatDay(runOutDay) })
        : templates.budgetExceeded(values),
      target: { screen: 'budgets' },
      impactMinor: excessMinor,
      comparedMinor: excessMinor,
    };
  });
}

function findChargeCosts({ charges, today }: SpendingSummary, { templates, formatMoney }: TipFormatter): Finding[] {
  return charges.map((charge) => {
    const { note, categoryId, categoryName, amountMinor, frequency, yearlyCount } = charge;
    const yearlyCostMinor = getYearlyCostMinor(charge);
    const values = {
      name: note || categoryName,
      amount: formatMoney(amountMinor),
      interval: templates.intervals[frequency],
    };
    return {
      kind: 'repeatingCharge',
      text:
        yearlyCount === 1
          ? templates.singleCharge(values)
          : templates.repeatingCharge({ ...values, yearlyCost: formatMoney(yearlyCostMinor) }),
      target: { screen: 'history', categoryId, amountMinor, ...getPastYearRange(today) },
      impactMinor: Math.round(yearlyCostMinor / 12),
      comparedMinor: yearlyCostMinor,
    };
  });
}

function findSmallPurchases(summary: SpendingSummary, formatter: TipFormatter): Finding[] {
  const { templates, formatMoney, formatDay, formatCount } = formatter;
  const pastMonth = getPastMonthRange(summary.today);

  return summary.categories.flatMap(
    ({ categoryId, categoryName: name, smallPurchaseCount, smallPurchaseMinor: totalMinor }): Finding[] => {
      if (smallPurchaseCount < MIN_SMALL_PURCHASE_COUNT || !isSignificant(totalMinor, summary)) return [];

      const text = templates.smallPurchases({
        name,
        count: formatCount(smallPurchaseCount).text,
        maxAmount: formatMoney(summary.smallPurchaseMaxMinor),
        total: formatMoney(totalMinor),
        start: formatDay(pastMonth.startDay),
      });
      const target = { screen: 'history', categoryId, ...pastMonth } as const;
      return [{ kind: 'smallPurchases', text, target, impactMinor: totalMinor, comparedMinor: totalMinor }];
    }
  );
}

function findMissedDays({ goal, today }: SpendingSummary, formatter: TipFormatter): Finding[] {
  const { templates, formatMoney, formatDay, formatCount } = formatter;
  if (!goal || goal.missedDayCount === 0) return [];

  const { startDay } = getPastMonthRange(today);
  const impactMinor = goal.missedDayCount * goal.requiredTodayMinor;
  const text = templates.missedDays(formatCount(goal.missedDayCount), {
    goal: goal.name,
    start: formatDay(goal.startDate > startDay ? goal.startDate : startDay),
    dailyAmount: formatMoney(goal.requiredTodayMinor),
    total: formatMoney(impactMinor),
  });
  return [{ kind: 'missedDays', text, target: { screen: 'goal', goalId: goal.id }, impactMinor, comparedMinor: null }];
}

export function listFindings(summary: SpendingSummary, formatter: TipFormatter): Finding[] {
  const rules = [findBudgetExcesses, findRisingCategories, findChargeCosts, findSmallPurchases, findMissedDays];
  return rules.flatMap((applyRule) => applyRule(summary, formatter));
}
