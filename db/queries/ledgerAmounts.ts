import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { MAX_AMOUNT_MINOR } from '@/core/money/amount';
import { getDecimalShift, shiftAmountFields, type AmountSample } from '@/core/money/relabel';
import { RECORD_KINDS, type RecordKind } from '@/core/records/kinds';

import type { QueryBuilder } from '../database';
import { budgets, categoryLimits, entries, goals, repeatRules } from '../schema/records';

import { getLedger } from './ledgers';

const AMOUNT_COLUMNS: Record<RecordKind, Record<string, SQLiteColumn>> = {
  ledger: {},
  category: {},
  entry: { amountMinor: entries.amountMinor },
  repeatRule: { amountMinor: repeatRules.amountMinor },
  budget: { totalLimitMinor: budgets.totalLimitMinor },
  categoryLimit: { limitMinor: categoryLimits.limitMinor },
  goal: { targetMinor: goals.targetMinor, startMinor: goals.startMinor },
};

interface AmountScope {
  ledgerId: string;
  /** All kinds by default. */
  kinds?: readonly RecordKind[];
}

/** A subquery with one column, `amount`, and a row for each amount in the ledger's undeleted records. */
function selectAmounts({ ledgerId, kinds = RECORD_KINDS }: AmountScope): SQL {
  const columns = kinds.flatMap((kind) => Object.values(AMOUNT_COLUMNS[kind]));
  const selections = columns.map(
    (column) => sql`
      select ${column} as amount from ${column.table}
      where ledger_id = ${ledgerId} and deleted_at is null and ${column} > 0`
  );
  return sql`(${sql.join(selections, sql` union all `)})`;
}

export async function sampleAmounts(
  db: QueryBuilder,
  scope: AmountScope,
  condition: SQL = sql`true`
): Promise<AmountSample> {
  const [count, exampleMinor] = await db.get<[number, number]>(
    sql`select count(*), coalesce(max(amount), 0) from ${selectAmounts(scope)} where ${condition}`
  );
  return { count, exampleMinor };
}

/** Samples the amounts that would have a fraction or exceed the maximum after `decimalShift`. */
export async function sampleBlockedAmounts(
  db: QueryBuilder,
  scope: AmountScope,
  decimalShift: number
): Promise<AmountSample> {
  if (decimalShift === 0) return { count: 0, exampleMinor: 0 };
  const factor = 10 ** Math.abs(decimalShift);
  const isBlocked = decimalShift < 0 ? sql`amount % ${factor} != 0` : sql`amount * ${factor} > ${MAX_AMOUNT_MINOR}`;
  return sampleAmounts(db, scope, isBlocked);
}

export async function hasAmounts(db: QueryBuilder, ledgerId: string): Promise<boolean> {
  return (await db.all(sql`select amount from ${selectAmounts({ ledgerId })} limit 1`)).length > 0;
}

/** Returns the assignments of an UPDATE that applies `decimalShift` to each amount of `kind`. */
export function buildShiftAssignments(kind: RecordKind, decimalShift: number): Record<string, SQL> {
  const factor = 10 ** Math.abs(decimalShift);
  return Object.fromEntries(
    Object.entries(AMOUNT_COLUMNS[kind]).map(([name, column]) => [
      name,
      decimalShift < 0 ? sql`${column} / ${factor}` : sql`${column} * ${factor}`,
    ])
  );
}

/**
 * Returns a form's `fields` in the minor units of the ledger that stores them. `formCurrency` differs from that
 * ledger's if sync delivered a change of currency while the form was open.
 */
export async function alignFormAmounts<Fields extends object>(
  db: QueryBuilder,
  fields: Fields,
  { ledgerId, formCurrency }: { ledgerId: string; formCurrency: string | undefined }
): Promise<Fields> {
  if (formCurrency === undefined) return fields;
  return shiftAmountFields(fields, getDecimalShift(formCurrency, (await getLedger(db, ledgerId)).currency));
}
