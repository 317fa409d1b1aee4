import { getMonthRange, type LocalMonth } from '@/core/calendar/day';
import type { DefaultCategoryKey } from '@/core/defaultCategories';
import { sumAmounts } from '@/core/money/amount';
import { deriveBudgetId, deriveCategoryId, deriveCategoryLimitId } from '@/core/records/derivedIds';
import { listCategoryTotals } from '@/db/queries/totals';
import type { Writer } from '@/db/write/writer';

import type { SampleLedger } from './entryTemplates';
import { scalePrice } from './prices';

interface LimitTemplate {
  minimumDollars: number;
  /** The limit is raised until the month's spending is about this fraction of it. */
  maximumUsage: number;
}

const TOTAL_LIMIT: LimitTemplate = { minimumDollars: 2600, maximumUsage: 0.72 };

// Entertainment is the one amber bar, and Food is forecast to run out for most of the month.
const CATEGORY_LIMITS: (LimitTemplate & { category: DefaultCategoryKey })[] = [
  { category: 'food', minimumDollars: 250, maximumUsage: 0.7 },
  { category: 'transport', minimumDollars: 90, maximumUsage: 0.6 },
  { category: 'shopping', minimumDollars: 200, maximumUsage: 0.65 },
  { category: 'entertainment', minimumDollars: 1, maximumUsage: 0.88 },
];

/** Sets the limits of `month` from its saved entries, so that the bars have the same colors on any date. */
export async function saveDemoBudget(writer: Writer, ledger: SampleLedger, month: LocalMonth): Promise<void> {
  const ledgerId = ledger.id;
  const budgetId = deriveBudgetId(ledgerId, month);
  const totals = await listCategoryTotals(writer.db, ledgerId, getMonthRange(month));
  const getLimit = ({ minimumDollars, maximumUsage }: LimitTemplate, spentMinor: number): number =>
    Math.max(scalePrice(minimumDollars, ledger.currency), Number((spentMinor / maximumUsage).toPrecision(2)));

  const expenseMinor = sumAmounts(totals.filter(({ type }) => type === 'expense').map(({ totalMinor }) => totalMinor));
  const totalLimitMinor = getLimit(TOTAL_LIMIT, expenseMinor);
  await writer.saveRecords('budget', [{ id: budgetId, ledgerId, month, totalLimitMinor }]);

  const categoryLimits = CATEGORY_LIMITS.map((template) => {
    const categoryId = deriveCategoryId(ledgerId, template.category);
    const limitMinor = getLimit(template, totals.find((total) => total.categoryId === categoryId)?.totalMinor ?? 0);
    return { id: deriveCategoryLimitId(budgetId, categoryId), ledgerId, budgetId, categoryId, limitMinor };
  });
  await writer.saveRecords('categoryLimit', categoryLimits);
}
