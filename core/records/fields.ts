import { z } from 'zod';

import { MAX_AMOUNT_MINOR } from '../money/amount';
import { isCurrencyCode } from '../money/currency';

export const ENTRY_TYPES = ['expense', 'income'] as const;
export const ENTRY_SOURCES = ['manual', 'receipt', 'paste', 'statement', 'voice'] as const;
export const REPEAT_FREQUENCIES = ['weekly', 'biweekly', 'monthly', 'yearly'] as const;

export type EntryType = (typeof ENTRY_TYPES)[number];
export type EntrySource = (typeof ENTRY_SOURCES)[number];
export type RepeatFrequency = (typeof REPEAT_FREQUENCIES)[number];

/** Maximum lengths in Unicode code points. */
export const MAX_LENGTHS = { ledgerName: 30, categoryName: 20, goalName: 40, note: 200, tip: 240 } as const;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Truncates without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().refine((text) => text.length <= maxLength || countCodePoints(text) <= maxLength, {
    error: `must be at most ${maxLength} characters`,
  });
}

export const idSchema = z.string().regex(/^[\w.:-]{1,128}$/, 'must be 1 to 128 letters, digits or the characters _.:-');
export const entryTypeSchema = z.enum(ENTRY_TYPES);
export const amountMinorSchema = z.int().min(1).max(MAX_AMOUNT_MINOR);
export const currencySchema = z.string().refine(isCurrencyCode, 'must be an ISO 4217 code');
export const localDaySchema = z.iso.date();
export const localMonthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'must have the format YYYY-MM');
export const offsetDateTimeSchema = z.iso.datetime({ offset: true });
