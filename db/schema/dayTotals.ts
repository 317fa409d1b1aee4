import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Sums of undeleted entries per ledger and day. Only the triggers on `entries` write to it; see the migrations. */
export const dayTotals = sqliteTable(
  'day_totals',
  {
    ledgerId: text('ledger_id').notNull(),
    day: text('day').notNull(),
    incomeMinor: integer('income_minor').notNull(),
    expenseMinor: integer('expense_minor').notNull(),
    entryCount: integer('entry_count').notNull(),
    loggedCount: integer('logged_count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.ledgerId, table.day] })]
);
