import { TIPS_LIMITS, type BudgetSummary, type SpendingSummary } from '../api/tips';
import type { LimitProgress, MonthBudget } from '../budgets/monthBudget';
import { countCodePoints, truncateText } from '../records/fields';

export type CategoryNameGetter = (categoryId: string) => string;

/** Fits a user's text on one line of at most `TIPS_LIMITS.maxNameLength` characters. */
export function shortenName(text: string): string {
  const { maxNameLength } = TIPS_LIMITS;
  const name = text.replace(/\s+/g, ' ').trim();
  return countCodePoints(name) <= maxNameLength ? name : `${truncateText(name, maxNameLength - 1)}…`;
}

/** Rounds the median expense up to 1, 2 or 5 times a power of ten, which suits any currency and income. */
export function getSmallPurchaseMaxMinor(medianExpenseMinor: number): number {
  const powerOfTen = 10 ** (String(medianExpenseMinor).length - 1);
  return ([1, 2, 5].find((factor) => factor * powerOfTen >= medianExpenseMinor) ?? 10) * powerOfTen;
}

function summarizeLimit(
  progress: LimitProgress,
  categoryId: string | null,
  categoryName: string | null
): BudgetSummary[] {
  const { limitMinor, spentMinor, status, pace } = progress;
  const limit = { categoryId, categoryName, limitMinor };
  if (status === 'overLimit') return [{ ...limit, excessMinor: spentMinor - limitMinor, runOutDay: null }];
  if (!pace?.runOutDay) return [];
  return [{ ...limit, excessMinor: pace.projectedMinor - limitMinor, runOutDay: pace.runOutDay }];
}

/** Returns the limits that are exceeded or forecast to be, the largest excess first. */
export function summarizeBudgets(
  { total, categories }: MonthBudget,
  getCategoryName: CategoryNameGetter
): BudgetSummary[] {
  return categories
    .flatMap((progress) => summarizeLimit(progress, progress.categoryId, getCategoryName(progress.categoryId)))
    .concat(total ? summarizeLimit(total, null, null) : [])
    .sort((first, second) => second.excessMinor - first.excessMinor)
    .slice(0, TIPS_LIMITS.maxBudgetCount);
}

/** The names of default categories depend on the language. */
export function updateCategoryNames(summary: SpendingSummary, getCategoryName: CategoryNameGetter): SpendingSummary {
  function updateName<Item extends { categoryId: string | null }>(item: Item): Item {
    return item.categoryId === null ? item : { ...item, categoryName: getCategoryName(item.categoryId) };
  }
  const { categories, budgets, charges } = summary;
  return {
    ...summary,
    categories: categories.map(updateName),
    budgets: budgets.map(updateName),
    charges: charges.map(updateName),
  };
}
