import { getMonth, type LocalDay, type LocalMonth } from '../calendar/day';
import { sumAmounts } from '../money/amount';

import { getLimitStatus, getUsedPercent, type LimitStatus, type MonthLimits } from './limits';
import { computePace, getOneOffAmount, type CategorySpending, type Pace, type UpcomingRepeat } from './pace';

export interface CategoryRepeat extends UpcomingRepeat {
  categoryId: string;
}

export interface MonthBudgetInput {
  month: LocalMonth;
  today: LocalDay;
  limits: MonthLimits | null;
  spending: readonly CategorySpending[];
  upcomingRepeats: readonly CategoryRepeat[];
}

export interface LimitProgress {
  limitMinor: number;
  spentMinor: number;
  usedPercent: number;
  status: LimitStatus;
  /** Null unless the month is the current one. */
  pace: Pace | null;
}

export interface CategoryProgress extends LimitProgress {
  categoryId: string;
}

export interface MonthBudget {
  month: LocalMonth;
  /** The earlier month whose limits apply, if there are any and this month has none of its own. */
  inheritedFrom: LocalMonth | null;
  spentMinor: number;
  spentMinorByCategory: Record<string, number>;
  total: LimitProgress | null;
  categories: CategoryProgress[];
  /** The sum of the category limits against the spending in those categories. */
  combinedCategories: LimitProgress | null;
}

/** `categoryIds` selects the expenses that count against the limit; all of them count when it is omitted. */
function computeProgress(input: MonthBudgetInput, limitMinor: number, categoryIds?: readonly string[]): LimitProgress {
  const isCounted = ({ categoryId }: { categoryId: string }): boolean => categoryIds?.includes(categoryId) ?? true;
  const spending = input.spending.filter(isCounted);
  const spentMinor = sumAmounts(spending.map((row) => row.spentMinor));
  const paceInput = {
    limitMinor,
    spentMinor,
    repeatSpentMinor: sumAmounts(spending.map((row) => row.repeatSpentMinor)),
    oneOffSpentMinor: sumAmounts(spending.map((row) => getOneOffAmount(row, limitMinor))),
    variableSpentTodayMinor: sumAmounts(spending.map((row) => row.variableSpentTodayMinor)),
    upcomingRepeats: input.upcomingRepeats.filter(isCounted),
  };
  return {
    limitMinor,
    spentMinor,
    usedPercent: getUsedPercent(spentMinor, limitMinor),
    status: getLimitStatus(spentMinor, limitMinor),
    pace: input.month === getMonth(input.today) ? computePace(paceInput, input.today) : null,
  };
}

export function computeMonthBudget(input: MonthBudgetInput): MonthBudget {
  const { month, limits, spending } = input;
  const { sourceMonth = month, totalLimitMinor = null, categoryLimits = [] } = limits ?? {};
  const hasLimits = totalLimitMinor !== null || categoryLimits.length > 0;
  const combinedLimitMinor = sumAmounts(categoryLimits.map(({ limitMinor }) => limitMinor));
  const limitedCategoryIds = categoryLimits.map(({ categoryId }) => categoryId);

  return {
    month,
    inheritedFrom: hasLimits && sourceMonth !== month ? sourceMonth : null,
    spentMinor: sumAmounts(spending.map(({ spentMinor }) => spentMinor)),
    spentMinorByCategory: Object.fromEntries(spending.map(({ categoryId, spentMinor }) => [categoryId, spentMinor])),
    total: totalLimitMinor === null ? null : computeProgress(input, totalLimitMinor),
    categories: categoryLimits.map(({ categoryId, limitMinor }) => ({
      categoryId,
      ...computeProgress(input, limitMinor, [categoryId]),
    })),
    combinedCategories:
      combinedLimitMinor === 0 ? null : computeProgress(input, combinedLimitMinor, limitedCategoryIds),
  };
}

/** Returns the most used category among those that are over their limit or forecast to exceed it. */
export function findMostUrgentCategory(categories: readonly CategoryProgress[]): CategoryProgress | undefined {
  return categories
    .filter(({ status, pace }) => status === 'overLimit' || pace?.runOutDay)
    .sort((first, second) => second.usedPercent - first.usedPercent)[0];
}
