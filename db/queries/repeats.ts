import { and, eq, isNull, sql } from 'drizzle-orm';

import { getDay } from '@/core/calendar/dateTime';
import { addDays, toLocalDay, type LocalDay } from '@/core/calendar/day';
import { isLedgerReadOnly } from '@/core/plans';
import { deriveOccurrenceId, deriveSuccessorRuleId } from '@/core/records/derivedIds';
import type { Entry, RepeatRule } from '@/core/records/kinds';
import {
  buildOccurrence,
  continueSchedule,
  getLatestDueDay,
  limitEndDay,
  listDueDays,
  listRuleChains,
  type RepeatRuleChanges,
} from '@/core/repeats';

import { isInList } from '../bulk';
import type { QueryBuilder } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import { entries, repeatRules } from '../schema/records';
import { findVersions } from '../sync/versions';
import type { Writer } from '../write/writer';

import { listLedgers } from './ledgers';

const getRepeatRulesQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(repeatRules)
    .where(and(eq(repeatRules.ledgerId, sql.placeholder('ledgerId')), isNull(repeatRules.deletedAt)))
);

/** Includes rules that have ended. `listOccurrenceDays` returns no days after a rule's end. */
export function listRepeatRules(db: QueryBuilder, ledgerId: string): Promise<RepeatRule[]> {
  return getRepeatRulesQuery(db).all({ ledgerId });
}

/** Ends the rule today. It is not deleted, because a device that was offline needs to learn its last day. */
export function stopRepeatRule(writer: Writer, rule: RepeatRule): Promise<void> {
  return writer.updateRecord('repeatRule', rule.id, { endDay: limitEndDay(rule, toLocalDay(writer.nowMs)) });
}

/**
 * Ends `rule` today and starts a successor. Editing it in place would let a device that still has the old version
 * generate the same occurrence id with different content.
 */
export async function changeRepeatRule(writer: Writer, rule: RepeatRule, changes: RepeatRuleChanges): Promise<void> {
  const { amountMinor, categoryId, note, nextDay } = changes;
  if (nextDay <= toLocalDay(writer.nowMs)) throw new RangeError(`nextDay ${nextDay} must be after today`);

  await stopRepeatRule(writer, rule);
  await writer.saveRecords('repeatRule', [
    { ...rule, ...continueSchedule(rule, changes), id: deriveSuccessorRuleId(rule.id), amountMinor, categoryId, note },
  ]);
}

/** Changes made on two devices at once can reopen a rule that has a successor. It is ended again, so only one runs. */
async function endSupersededRules(writer: Writer, ledgerId: string): Promise<void> {
  const rules = await listRepeatRules(writer.db, ledgerId);
  for (const rule of rules) {
    const successorId = deriveSuccessorRuleId(rule.id);
    const successor = rules.find(({ id }) => id === successorId);
    if (!successor) continue;
    const endDay = limitEndDay(rule, addDays(getDay(successor.startsAt), -1));
    if (endDay !== rule.endDay) await writer.updateRecord('repeatRule', rule.id, { endDay });
  }
}

/** Occurrences are generated in one transaction, so a rule whose latest due occurrence exists has no missing one. */
async function seedDueOccurrences(writer: Writer, rule: RepeatRule, today: LocalDay): Promise<void> {
  const latestDueDay = getLatestDueDay(rule, today);
  if (latestDueDay === undefined) return;
  const storedOccurrences = await findVersions(writer.db, 'entry', [deriveOccurrenceId(rule.id, latestDueDay)]);
  if (storedOccurrences.size > 0) return;

  const occurrences = listDueDays(rule, today).map((day) => buildOccurrence(rule, day));
  await writer.seedRecords('entry', occurrences);
}

/** Finds unconfirmed occurrences that a device generated before it received a change to their rule. */
async function listOutdatedOccurrences(db: QueryBuilder, ruleIds: string[]): Promise<Entry[]> {
  const day = sql`substr(${entries.occurredAt}, 1, 10)`;
  const rows = await db
    .select({ entry: entries })
    .from(repeatRules)
    .innerJoin(entries, eq(entries.repeatRuleId, repeatRules.id))
    .where(
      and(
        isInList(repeatRules.id, ruleIds),
        sql`(${day} > ${repeatRules.endDay} or ${day} < substr(${repeatRules.startsAt}, 1, 10))`,
        eq(entries.isAutomatic, true),
        isNull(entries.deletedAt)
      )
    );
  return rows.map(({ entry }) => entry);
}

/**
 * Finds unconfirmed occurrences for a day whose occurrence the user has edited under another rule of the same repeat.
 * The edited one is matched by id, because the edit can have changed its date.
 */
async function listDuplicateOccurrences(db: QueryBuilder, chainRuleIds: string[]): Promise<Entry[]> {
  const occurrences = await db
    .select()
    .from(entries)
    .where(and(isInList(entries.repeatRuleId, chainRuleIds), isNull(entries.deletedAt)));
  const editedIds = new Set(occurrences.filter(({ isAutomatic }) => !isAutomatic).map(({ id }) => id));
  const isDayEdited = (day: LocalDay): boolean =>
    chainRuleIds.some((ruleId) => editedIds.has(deriveOccurrenceId(ruleId, day)));
  return occurrences.filter(({ isAutomatic, occurredAt }) => isAutomatic && isDayEdited(getDay(occurredAt)));
}

/** Brings the occurrences of every writable ledger up to today. It writes nothing if they are up to date. */
export async function catchUpRepeats(writer: Writer): Promise<void> {
  const today = toLocalDay(writer.nowMs);
  const writableLedgers = (await listLedgers(writer.db)).filter((ledger) => !isLedgerReadOnly(ledger, writer.plan));

  for (const ledger of writableLedgers) {
    await endSupersededRules(writer, ledger.id);
    const rules = await listRepeatRules(writer.db, ledger.id);
    if (rules.length === 0) continue;
    for (const rule of rules) await seedDueOccurrences(writer, rule, today);
    const ruleIds = rules.map(({ id }) => id);
    await writer.retractRecords('entry', await listOutdatedOccurrences(writer.db, ruleIds));
    for (const chainRuleIds of listRuleChains(ruleIds)) {
      await writer.retractRecords('entry', await listDuplicateOccurrences(writer.db, chainRuleIds));
    }
  }
}
