import { z } from 'zod';

import { MAX_AMOUNT_MINOR } from '../money/amount';

import {
  amountMinorSchema,
  createTextSchema,
  currencySchema,
  ENTRY_SOURCES,
  entryTypeSchema,
  idSchema,
  localDaySchema,
  localMonthSchema,
  MAX_LENGTHS,
  offsetDateTimeSchema,
  REPEAT_FREQUENCIES,
} from './fields';

const ledgerSchema = z.object({
  name: createTextSchema(MAX_LENGTHS.ledgerName).min(1),
  currency: currencySchema,
  isDefault: z.boolean(),
  archived: z.boolean(),
  createdAt: offsetDateTimeSchema,
});

const categorySchema = z.object({
  ledgerId: idSchema,
  type: entryTypeSchema,
  /** Null while a default category has not been renamed; its name is then the translation of `defaultKey`. */
  name: createTextSchema(MAX_LENGTHS.categoryName).min(1).nullable(),
  /** Null for a custom category. */
  defaultKey: idSchema.nullable().default(null),
  icon: z.string().min(1).max(64),
  archived: z.boolean(),
});

const entrySchema = z.object({
  ledgerId: idSchema,
  type: entryTypeSchema,
  amountMinor: amountMinorSchema,
  categoryId: idSchema,
  occurredAt: offsetDateTimeSchema,
  note: createTextSchema(MAX_LENGTHS.note).default(''),
  source: z.enum(ENTRY_SOURCES).default('manual'),
  attachmentKey: idSchema.nullable().default(null),
  /** The rule that generated this entry. */
  repeatRuleId: idSchema.nullable().default(null),
  /** True for a generated entry until the user edits or confirms it. The streak and the reminder ignore it. */
  isAutomatic: z.boolean().default(false),
});

const budgetSchema = z.object({
  ledgerId: idSchema,
  month: localMonthSchema,
  totalLimitMinor: amountMinorSchema.nullable(),
});

const categoryLimitSchema = z.object({
  ledgerId: idSchema,
  budgetId: idSchema,
  categoryId: idSchema,
  limitMinor: amountMinorSchema,
});

/** `startDay` is the first paused day. `resumeDay` is the first day that counts again; null while paused. */
const goalPauseSchema = z.object({ startDay: localDaySchema, resumeDay: localDaySchema.nullable() });

/** Holds only the user's decisions. The saved amount and the state are derived from entries. */
const goalSchema = z.object({
  ledgerId: idSchema,
  name: createTextSchema(MAX_LENGTHS.goalName).min(1),
  targetMinor: amountMinorSchema,
  startMinor: z.int().min(0).max(MAX_AMOUNT_MINOR),
  startDate: localDaySchema,
  deadline: localDaySchema,
  backgroundId: idSchema,
  pauses: z.array(goalPauseSchema),
  /** The day on which the user completed the goal manually. */
  completedOn: localDaySchema.nullable(),
  archived: z.boolean(),
});

const repeatRuleSchema = entrySchema
  .pick({ ledgerId: true, type: true, amountMinor: true, categoryId: true, note: true })
  .extend({
    frequency: z.enum(REPEAT_FREQUENCIES),
    /** The first occurrence. Later occurrences are computed from it, not from each other. */
    startsAt: offsetDateTimeSchema,
    /** An earlier day to compute occurrences from, so that a rule starting on 28 February can return to the 31st. */
    anchorDay: localDaySchema.nullable().default(null),
    endDay: localDaySchema.nullable(),
  });

/** The content of each synced kind: the `data` field of the sync protocol. */
export const RECORD_SCHEMAS = {
  ledger: ledgerSchema,
  category: categorySchema,
  entry: entrySchema,
  budget: budgetSchema,
  categoryLimit: categoryLimitSchema,
  goal: goalSchema,
  repeatRule: repeatRuleSchema,
};

export const RECORD_KINDS = ['ledger', 'category', 'entry', 'budget', 'categoryLimit', 'goal', 'repeatRule'] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];

export type RecordData<Kind extends RecordKind> = z.output<(typeof RECORD_SCHEMAS)[Kind]>;

/** Times are milliseconds since the Unix epoch. */
export interface RecordMetadata {
  id: string;
  updatedAt: number;
  deletedAt: number | null;
}

export type StoredRecord<Kind extends RecordKind> = RecordData<Kind> & RecordMetadata;

export type Ledger = StoredRecord<'ledger'>;
export type Category = StoredRecord<'category'>;
export type Entry = StoredRecord<'entry'>;
export type Goal = StoredRecord<'goal'>;
export type GoalPause = z.output<typeof goalPauseSchema>;
export type RepeatRule = StoredRecord<'repeatRule'>;
