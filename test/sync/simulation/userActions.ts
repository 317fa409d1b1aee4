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
import type { VisibleValues, WriteLog } from './writeLog';

const FOOD_KEY = 'food';

/** Edits go to a few entries, so that they conflict often. */
const EDITED_ENTRY_COUNT = 3;

async function getLedgerId({ db }: Pick<Writer, 'db'>) {
  return (await listLedgers(db))[0]!.id;
}

async function getFoodCategory({ db }: Pick<Writer, 'db'>) {
  const id = deriveCategoryId(await getLedgerId({ db }), FOOD_KEY);
  return (await findRecords(db, 'category', [id])).get(id)!;
}

export async function readVisibleValues({ db }: Pick<Writer, 'db'>): Promise<VisibleValues> {
  const rows = await db.select({ id: entries.id, note: entries.note }).from(entries).where(isNull(entries.deletedAt));
  const values: VisibleValues = new Map(rows.map(({ id, note }) => [id, note]));
  return values.set(FOOD_KEY, (await getFoodCategory({ db })).name);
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
      const { id, name: replacedName } = await getFoodCategory(writer);
      await updateCategory(writer, { id, name: value });
      logWrite(FOOD_KEY, replacedName);
    },
  };
}
