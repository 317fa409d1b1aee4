import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EntrySource, EntryType, RepeatFrequency } from '@/core/records/fields';
import type { GoalPause } from '@/core/records/kinds';

// The synced tables. They have no foreign keys, because sync can deliver a child before its parent.

const metadataColumns = {
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
  deletedAt: integer('deleted_at'),
};

const ledgerRecordColumns = { ...metadataColumns, ledgerId: text('ledger_id').notNull() };

const paymentColumns = {
  type: text('type').$type<EntryType>().notNull(),
  amountMinor: integer('amount_minor').notNull(),
  categoryId: text('category_id').notNull(),
  note: text('note').notNull(),
};

export const ledgers = sqliteTable('ledgers', {
  ...metadataColumns,
  name: text('name').notNull(),
  currency: text('currency').notNull(),
  isDefault: integer('is_default', { mode: 'boolean' }).notNull(),
  archived: integer('archived', { mode: 'boolean' }).notNull(),
  createdAt: text('created_at').notNull(),
});

export const categories = sqliteTable('categories', {
  ...ledgerRecordColumns,
  type: text('type').$type<EntryType>().notNull(),
  name: text('name'),
  defaultKey: text('default_key'),
  icon: text('icon').notNull(),
  archived: integer('archived', { mode: 'boolean' }).notNull(),
});

export const entries = sqliteTable(
  'entries',
  {
    ...ledgerRecordColumns,
    ...paymentColumns,
    occurredAt: text('occurred_at').notNull(),
    source: text('source').$type<EntrySource>().notNull(),
    attachmentKey: text('attachment_key'),
    repeatRuleId: text('repeat_rule_id'),
    isAutomatic: integer('is_automatic', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    // Orders entry lists, and covers category sums so that they do not read the table.
    index('entries_by_time')
      .on(table.ledgerId, table.occurredAt, table.id, table.type, table.categoryId, table.amountMinor, table.deletedAt)
      .where(sql`deleted_at is null`),
    index('entries_by_category')
      .on(table.categoryId, table.occurredAt)
      .where(sql`deleted_at is null`),
    index('entries_by_attachment')
      .on(table.attachmentKey)
      .where(sql`attachment_key is not null`),
    index('entries_by_deletion')
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
    index('entries_by_repeat_rule')
      .on(table.repeatRuleId, table.occurredAt)
      .where(sql`repeat_rule_id is not null`),
  ]
);

export const budgets = sqliteTable('budgets', {
  ...ledgerRecordColumns,
  month: text('month').notNull(),
  totalLimitMinor: integer('total_limit_minor'),
});

export const categoryLimits = sqliteTable('category_limits', {
  ...ledgerRecordColumns,
  budgetId: text('budget_id').notNull(),
  categoryId: text('category_id').notNull(),
  limitMinor: integer('limit_minor').notNull(),
});

export const goals = sqliteTable('goals', {
  ...ledgerRecordColumns,
  name: text('name').notNull(),
  targetMinor: integer('target_minor').notNull(),
  startMinor: integer('start_minor').notNull(),
  startDate: text('start_date').notNull(),
  deadline: text('deadline').notNull(),
  backgroundId: text('background_id').notNull(),
  pauses: text('pauses', { mode: 'json' }).$type<GoalPause[]>().notNull(),
  completedOn: text('completed_on'),
  archived: integer('archived', { mode: 'boolean' }).notNull(),
});

export const repeatRules = sqliteTable('repeat_rules', {
  ...ledgerRecordColumns,
  ...paymentColumns,
  frequency: text('frequency').$type<RepeatFrequency>().notNull(),
  startsAt: text('starts_at').notNull(),
  anchorDay: text('anchor_day'),
  endDay: text('end_day'),
});

export const RECORD_TABLES = {
  ledger: ledgers,
  category: categories,
  entry: entries,
  budget: budgets,
  categoryLimit: categoryLimits,
  goal: goals,
  repeatRule: repeatRules,
};
