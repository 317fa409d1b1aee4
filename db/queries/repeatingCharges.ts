import { and, between, count, desc, eq, isNull, sql, sum } from 'drizzle-orm';

import type { LocalDay } from '@/core/calendar/day';
import {
  findRepeatingCharges,
  MIN_OCCURRENCE_COUNT,
  type Payment,
  type PaymentGroup,
  type RepeatingCharge,
} from '@/core/tips/charges';
import { getChargeHistoryRange } from '@/core/tips/ranges';

import type { QueryBuilder } from '../database';
import { entries } from '../schema/records';

import { isEntryInLedger, isEntryInRange } from './entryConditions';
import { listRepeatRules } from './repeats';

// These bound the rows that leave SQLite. An amount that is paid more often is an everyday purchase.
const MAX_GROUP_COUNT = 100;
const MAX_GROUP_SIZE = 32;

function listPaymentGroups(db: QueryBuilder, ledgerId: string, today: LocalDay): Promise<PaymentGroup[]> {
  const { categoryId, amountMinor, occurredAt, note } = entries;
  const payments = sql`json_group_array(json_object('day', substr(${occurredAt}, 1, 10), 'note', ${note}))`;
  return db
    .select({ categoryId, amountMinor, payments: payments.mapWith((json: string): Payment[] => JSON.parse(json)) })
    .from(entries)
    .where(
      and(
        isEntryInLedger(ledgerId),
        isEntryInRange(getChargeHistoryRange(today)),
        eq(entries.type, 'expense'),
        isNull(entries.repeatRuleId)
      )
    )
    .groupBy(amountMinor, categoryId)
    .having(between(count(), MIN_OCCURRENCE_COUNT, MAX_GROUP_SIZE))
    .orderBy(desc(sum(amountMinor)))
    .limit(MAX_GROUP_COUNT);
}

/** Returns the ledger's repeating expenses, the highest yearly cost first. */
export async function listRepeatingCharges(
  db: QueryBuilder,
  ledgerId: string,
  today: LocalDay
): Promise<RepeatingCharge[]> {
  const [rules, paymentGroups] = await Promise.all([
    listRepeatRules(db, ledgerId),
    listPaymentGroups(db, ledgerId, today),
  ]);
  return findRepeatingCharges(rules, paymentGroups, today);
}
