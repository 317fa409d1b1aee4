import type { TipKind } from '@/core/api/tips';
import type { RepeatFrequency } from '@/core/records/fields';

/** Values that are already formatted for the user's locale. */
type Values<Key extends string> = Record<Key, string>;

/** `value` selects the plural form, and `text` is displayed. */
export interface Count {
  value: number;
  text: string;
}

/** The sentences of one language. Templates are functions, so a user's name is never parsed for placeholders. */
export interface TipTemplates {
  risingCategory(
    values: Values<'name' | 'percent' | 'total' | 'increase' | 'start' | 'previousStart' | 'previousEnd'>
  ): string;
  /** Returns the `budget` value of the next two templates. `categoryName` is null for the monthly total. */
  budget(categoryName: string | null, limit: string): string;
  budgetRunningOut(values: Values<'budget' | 'runOutDay' | 'excess'>): string;
  budgetExceeded(values: Values<'budget' | 'excess'>): string;
  intervals: Record<RepeatFrequency, string>;
  repeatingCharge(values: Values<'name' | 'amount' | 'interval' | 'yearlyCost'>): string;
  /** Replaces `repeatingCharge` when only one occurrence is due in the next 12 months. */
  singleCharge(values: Values<'name' | 'amount' | 'interval'>): string;
  smallPurchases(values: Values<'name' | 'count' | 'maxAmount' | 'total' | 'start'>): string;
  missedDays(days: Count, values: Values<'goal' | 'start' | 'dailyAmount' | 'total'>): string;
  /** Refers to the last amount of the preceding sentence. */
  planDays(days: Count, goal: string): string;
  advice: Record<TipKind, string>;
  sentenceSeparator: string;
}
