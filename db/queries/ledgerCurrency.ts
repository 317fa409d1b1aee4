import { sql, type SQL } from 'drizzle-orm';

import { MAX_AMOUNT_MINOR } from '@/core/money/amount';
import { getDecimalShift, shiftAmount, type AmountSample, type RelabelPreview } from '@/core/money/relabel';
import type { Ledger, RecordData, RecordKind, StoredRecord } from '@/core/records/kinds';

import type { QueryBuilder } from '../database';
import { budgets, categoryLimits, entries, goals, repeatRules } from '../schema/records';
import type { Writer } from '../write/writer';

import { forEachRecordPage } from './recordPages';
import { findRecords } from './records';

const AMOUNT_COLUMNS = [
  entries.amountMinor,
  repeatRules.amountMinor,
  budgets.totalLimitMinor,
  categoryLimits.limitMinor,
  goals.targetMinor,
  goals.startMinor,
];

/** A subquery with one column, `amount`, and a row for each amount in the ledger's undeleted records. */
function selectAmounts(ledgerId: string): SQL {
  const selections = AMOUNT_COLUMNS.map(
    (column) => sql`
      select ${column} as amount from ${column.table}
      where ledger_id = ${ledgerId} and deleted_at is null and ${column} > 0`
  );
  return sql`(${sql.join(selections, sql` union all `)})`;
}

async function sampleAmounts(db: QueryBuilder, ledgerId: string, condition: SQL = sql`true`): Promise<AmountSample> {
  const [count, exampleMinor] = await db.get<[number, number]>(
    sql`select count(*), coalesce(max(amount), 0) from ${selectAmounts(ledgerId)} where ${condition}`
  );
  return { count, exampleMinor };
}

export async function hasAmounts(db: QueryBuilder, ledgerId: string): Promise<boolean> {
  return (await db.all(sql`select amount from ${selectAmounts(ledgerId)} limit 1`)).length > 0;
}

export async function previewRelabel(
  db: QueryBuilder,
  ledger: Pick<Ledger, 'id' | 'currency'>,
  currency: string
): Promise<RelabelPreview> {
  const amounts = await sampleAmounts(db, ledger.id);
  const decimalShift = getDecimalShift(ledger.currency, currency);
  if (decimalShift === 0) return { amounts, blockedAmounts: { count: 0, exampleMinor: 0 } };

  const factor = 10 ** Math.abs(decimalShift);
  const isBlocked = decimalShift < 0 ? sql`amount % ${factor} != 0` : sql`amount * ${factor} > ${MAX_AMOUNT_MINOR}`;
  return { amounts, blockedAmounts: await sampleAmounts(db, ledger.id, isBlocked) };
}

async function shiftLedgerAmounts(writer: Writer, ledgerId: string, decimalShift: number): Promise<void> {
  const shiftMinor = (amountMinor: number): number => shiftAmount(amountMinor, decimalShift);
  // The unary plus keeps SQLite from using the time index, which would make it sort the ledger for every page.
  const condition = sql`+ledger_id = ${ledgerId} and deleted_at is null`;

  function updateRecords<Kind extends RecordKind>(
    kind: Kind,
    getChanges: (record: StoredRecord<Kind>) => Partial<RecordData<Kind>>
  ): Promise<void> {
    return forEachRecordPage(writer.db, { kind, condition }, (records) =>
      writer.saveRecords(
        kind,
        records.map((record) => ({ ...record, ...getChanges(record) }))
      )
    );
  }

  await updateRecords('entry', ({ amountMinor }) => ({ amountMinor: shiftMinor(amountMinor) }));
  await updateRecords('repeatRule', ({ amountMinor }) => ({ amountMinor: shiftMinor(amountMinor) }));
  await updateRecords('budget', ({ totalLimitMinor }) => ({
    totalLimitMinor: totalLimitMinor && shiftMinor(totalLimitMinor),
  }));
  await updateRecords('categoryLimit', ({ limitMinor }) => ({ limitMinor: shiftMinor(limitMinor) }));
  await updateRecords('goal', ({ targetMinor, startMinor }) => ({
    targetMinor: shiftMinor(targetMinor),
    startMinor: shiftMinor(startMinor),
  }));
}

/**
 * Changes the currency and keeps the number that each amount shows: 1,200.00 USD becomes 1,200 JPY. If an amount does
 * not fit the new currency, the write path's validation rejects the whole change.
 */
export async function changeLedgerCurrency(
  writer: Writer,
  { id, currency }: Pick<Ledger, 'id' | 'currency'>
): Promise<void> {
  const ledger = (await findRecords(writer.db, 'ledger', [id])).get(id);
  if (!ledger) throw new Error(`ledger ${id} does not exist`);
  await writer.updateRecord('ledger', id, { currency });

  const decimalShift = getDecimalShift(ledger.currency, currency);
  if (decimalShift !== 0) await shiftLedgerAmounts(writer, id, decimalShift);
}
