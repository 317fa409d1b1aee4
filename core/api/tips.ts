import { z } from 'zod';

import { LANGUAGES } from '../languages';
import {
  amountMinorSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  localDaySchema,
  MAX_LENGTHS,
  REPEAT_FREQUENCIES,
} from '../records/fields';

export const TIP_KINDS = [
  'risingCategory',
  'budgetRunningOut',
  'budgetExceeded',
  'repeatingCharge',
  'smallPurchases',
  'missedDays',
] as const;

export const TIPS_LIMITS = {
  maxTipCount: 5,
  /** With fewer expenses in the past month, the server returns no tips. */
  minExpenseCount: 10,
  maxCategoryCount: 50,
  maxBudgetCount: 20,
  maxChargeCount: 20,
  maxNameLength: 40,
} as const;

function isLocaleTag(text: string): boolean {
  try {
    return Intl.getCanonicalLocales(text).length === 1;
  } catch {
    return false;
  }
}

const localeTagSchema = z.string().max(64).refine(isLocaleTag, 'must be a BCP 47 language tag');
const nameSchema = createTextSchema(TIPS_LIMITS.maxNameLength);
const daySchema = localDaySchema.regex(/^[12]/, 'must be in the years 1000 to 2999');
const totalSchema = z.int().min(0);

const tipsLocaleSchema = z.object({
  language: z.enum(LANGUAGES),
  numberLocale: localeTagSchema,
  dateLocale: localeTagSchema,
});

const goalSummarySchema = z.object({
  id: idSchema,
  name: nameSchema,
  startDate: localDaySchema,
  requiredTodayMinor: amountMinorSchema,
  /** In the past month. */
  missedDayCount: z.int().min(0).max(31),
});

const categorySummarySchema = z.object({
  categoryId: idSchema,
  categoryName: nameSchema,
  /** The expenses in the two ranges of `getComparisonRanges`. Both are 0 if it returns null. */
  recentMinor: totalSchema,
  previousMinor: totalSchema,
  /** The expenses of the past month that are at most `smallPurchaseMaxMinor`. */
  smallPurchaseCount: totalSchema,
  smallPurchaseMinor: totalSchema,
});

const budgetSummarySchema = z.object({
  /** Both are null for the monthly total. */
  categoryId: idSchema.nullable(),
  categoryName: nameSchema.nullable(),
  limitMinor: amountMinorSchema,
  /** The amount over the limit: so far if `runOutDay` is null, and otherwise as forecast for the end of the month. */
  excessMinor: totalSchema.min(1),
  runOutDay: daySchema.nullable(),
});

const chargeSummarySchema = z.object({
  categoryId: idSchema,
  categoryName: nameSchema,
  /** If it is empty, the tip names the category. */
  note: nameSchema,
  amountMinor: amountMinorSchema,
  frequency: z.enum(REPEAT_FREQUENCIES),
  /** The number of occurrences in the next 12 months. */
  yearlyCount: z.int().min(1).max(60),
});

const spendingSummarySchema = z.object({
  currency: currencySchema,
  today: daySchema,
  /** The day of the ledger's oldest expense. */
  firstExpenseDay: localDaySchema.nullable(),
  /** The number and the sum of the past month's expenses. */
  expenseCount: totalSchema,
  expenseMinor: totalSchema,
  smallPurchaseMaxMinor: totalSchema,
  /** The active goal with the nearest deadline. */
  goal: goalSummarySchema.nullable(),
  categories: z.array(categorySummarySchema).max(TIPS_LIMITS.maxCategoryCount),
  /** This month's limits that are exceeded or forecast to be. */
  budgets: z.array(budgetSummarySchema).max(TIPS_LIMITS.maxBudgetCount),
  charges: z.array(chargeSummarySchema).max(TIPS_LIMITS.maxChargeCount),
});

export const tipsRequestSchema = z.object({ locale: tipsLocaleSchema, summary: spendingSummarySchema });

/** The screen that shows the data behind a tip. */
const tipTargetSchema = z.discriminatedUnion('screen', [
  z.object({
    screen: z.literal('history'),
    categoryId: idSchema,
    startDay: localDaySchema,
    endDay: localDaySchema,
    /** Selects the entries of one repeating charge. Its note would not, because a bank's references change. */
    amountMinor: amountMinorSchema.optional(),
  }),
  z.object({ screen: z.literal('budgets') }),
  z.object({ screen: z.literal('goal'), goalId: idSchema }),
]);

const tipSchema = z.object({
  kind: z.enum(TIP_KINDS),
  text: createTextSchema(MAX_LENGTHS.tip),
  /** The money at stake within one month. Tips are sorted by it, largest first. */
  impactMinor: totalSchema,
  target: tipTargetSchema,
});

export const tipsResponseSchema = z.object({
  hasEnoughData: z.boolean(),
  tips: z.array(tipSchema).max(TIPS_LIMITS.maxTipCount),
});

export type TipKind = (typeof TIP_KINDS)[number];
export type TipsLocale = z.output<typeof tipsLocaleSchema>;
export type GoalSummary = z.output<typeof goalSummarySchema>;
export type CategorySummary = z.output<typeof categorySummarySchema>;
export type BudgetSummary = z.output<typeof budgetSummarySchema>;
export type ChargeSummary = z.output<typeof chargeSummarySchema>;
export type SpendingSummary = z.output<typeof spendingSummarySchema>;
export type TipsRequest = z.output<typeof tipsRequestSchema>;
export type TipTarget = z.output<typeof tipTargetSchema>;
export type Tip = z.output<typeof tipSchema>;
export type TipsResponse = z.output<typeof tipsResponseSchema>;
