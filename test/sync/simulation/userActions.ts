import { asc, isNull } from 'drizzle-orm';

import { toOffsetDateTime } from '@/core/calendar/dateTime';
import type { Clock } from '@/core/clock';
import { deriveCategoryId } from '@/core/records/derivedIds';
import { createSchedule } from '@/core/repeats';
import { updateCategory } from '@/db/queries/categories';
import { createEntry, updateEntry } from '@/db/queries/entries';
import { listLedgers } from '@/db/queries/ledgers';
import { findRecords } from '@/db/queries/records';
import { catchUpRepeats, listRepeatRules, stopRepeatRule } from '@/db/queries/repeats';
import { entries } from '@/db/schema/records';
import type { Writer } from '@/db/write/writer';
import { DAY_MS } from '@/server/durations';
import { buildEntry } from '@/test/support/testDevice';

import { selectItem, type Command } from './commands';
import type { WriteLog } from './writeLog';

export const FOOD_KEY = 'food';

/** Edits go to a few entries, so that they conflict often. */
const EDITED_ENTRY_COUNT = 4;

async function getLedgerId({ db }: Writer) {
  return (await listLedgers(db))[0]!.id;
}

/** The user's commands, through the app's own queries. */
export function createUserActions({ deviceIndex, choice }: Command, writeLog: WriteLog, trueClock: Clock) {
  const value = String(trueClock.now());
  const logWrite = (key: string, replacedValue: string | null, newValue: string | null = value) =>
    writeLog.addWrite({ key, deviceIndex, replacedValue, value: newValue }, trueClock.now());

  async function selectEntry({ db }: Writer) {
    const candidates = await db
      .select()
      .from(entries)
      .where(isNull(entries.deletedAt))
      .orderBy(asc(entries.occurredAt), asc(entries.id))
      .limit(EDITED_ENTRY_COUNT);
    return selectItem(candidates, choice);
  }

  async function addEntry(writer: Writer, schedule?: ReturnType<typeof createSchedule>) {
    const fields = buildEntry(await getLedgerId(writer), { id: writer.createId(), note: value });
    await createEntry(writer, { id: fields.id, ledgerId: fields.ledgerId, fields, schedule });
    logWrite(fields.id, null);
  }

  return {
    addEntry,
    catchUpRepeats,
    startRepeat(writer: Writer) {
      const startedAt = toOffsetDateTime(writer.nowMs - 13 * DAY_MS);
      return addEntry(writer, createSchedule(startedAt, { frequency: 'weekly', endDay: null }));
    },
    async stopRepeat(writer: Writer) {
      const rule = selectItem(await listRepeatRules(writer.db, await getLedgerId(writer)), choice);
      if (rule) await stopRepeatRule(writer, rule);
    },
    async editEntry(writer: Writer) {
      const entry = await selectEntry(writer);
      if (!entry) return;
      await updateEntry(writer, { ...entry, fields: { note: value } });
      logWrite(entry.id, entry.isAutomatic ? null : entry.note);
    },
    async deleteEntry(writer: Writer) {
      const entry = await selectEntry(writer);
      if (!entry) return;
      await writer.deleteRecord('entry', entry.id);
      logWrite(entry.id, entry.isAutomatic ? null : entry.note, null);
    },
    async renameFood(writer: Writer) {
      const id = deriveCategoryId(await getLedgerId(writer), FOOD_KEY);
      const replacedName = (await findRecords(writer.db, 'category', [id])).get(id)?.name ?? null;
      await updateCategory(writer, { id, name: value });
      logWrite(FOOD_KEY, replacedName);
    },
  };
}
