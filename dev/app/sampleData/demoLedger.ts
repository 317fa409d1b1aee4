import { toOffsetDateTime } from '@/core/calendar/dateTime';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonth,
  getMonthRange,
  listDays,
  toLocalDay,
  type DayRange,
} from '@/core/calendar/day';
import type { RecordData } from '@/core/records/kinds';
import type { RepeatSchedule } from '@/core/repeats';
import { catchUpRepeats } from '@/db/queries/repeats';
import type { Writer } from '@/db/write/writer';

import { saveDemoBudget } from './demoBudgets';
import {
  createEntryFactory,
  DAILY_TEMPLATES,
  type EntryFactory,
  type EntryTemplate,
  type SampleLedger,
} from './entryTemplates';
import { scalePrice } from './prices';
import { createRandomSource, type RandomSource } from './random';
import { saveSampleEntries, saveSampleGoal } from './sampleRecords';

const SEED = 424_242;
const PAST_MONTH_COUNT = 4;
const MISSED_DAYS_AGO = [6, 19];
const PAY_INTERVAL_DAYS = 14;
const LAST_PAYDAY_DAYS_AGO = 3;

const SALARY: EntryTemplate = { category: 'salary', notes: ['Paycheck'], dollars: [1480, 1480], hour: 9 };
const RENT: EntryTemplate = { category: 'housing', notes: ['Rent'], dollars: [890, 890], hour: 0 };
const GYM: EntryTemplate = { category: 'health', notes: ['Gym membership'], dollars: [49, 49], hour: 0 };
const SNACK: EntryTemplate = { category: 'food', notes: ['Fruit stand', 'Iced tea'], dollars: [2, 5], hour: 11 };
const CONCERT: EntryTemplate = { category: 'entertainment', notes: ['Concert tickets'], dollars: [96, 96], hour: 19 };
const SIDE_JOB: EntryTemplate = {
  category: 'freelance',
  notes: ['Poster for the café'],
  dollars: [240, 240],
  hour: 10,
};

function pickTemplates(random: RandomSource, daysAgo: number): EntryTemplate[] {
  if (MISSED_DAYS_AGO.includes(daysAgo)) return [];
  const templates: EntryTemplate[] = DAILY_TEMPLATES.filter(({ probability }) => random() < probability);
  if (daysAgo % PAY_INTERVAL_DAYS === LAST_PAYDAY_DAYS_AGO) templates.push(SALARY);
  if (daysAgo === 0) templates.push(SIDE_JOB, SNACK);
  return templates.length > 0 ? templates : [SNACK];
}

/** Generates from the last day backward, so that the most recent entries are the same on any date. */
function generateDailyEntries(createEntry: EntryFactory, random: RandomSource, range: DayRange): RecordData<'entry'>[] {
  return listDays(range)
    .reverse()
    .flatMap((day) =>
      pickTemplates(random, countDaysBetween(day, range.endDay)).map((template) => createEntry(template, day))
    );
}

async function saveMonthlyRepeat(writer: Writer, firstEntry: RecordData<'entry'>): Promise<void> {
  const { ledgerId, type, amountMinor, categoryId, note, occurredAt } = firstEntry;
  const schedule: RepeatSchedule = { frequency: 'monthly', startsAt: occurredAt, anchorDay: null, endDay: null };
  await writer.saveRecords('repeatRule', [
    { id: writer.createId(), ledgerId, type, amountMinor, categoryId, note, ...schedule },
  ]);
  await catchUpRepeats(writer);
}

/** Adds several months of entries up to now, two monthly repeats, this month's budget and a goal in progress. */
export async function loadDemoLedger(writer: Writer, ledger: SampleLedger): Promise<void> {
  const now = toOffsetDateTime(writer.nowMs);
  const today = toLocalDay(writer.nowMs);
  const monthStartDay = getMonthRange(getMonth(today)).startDay;
  const startDay = addMonths(monthStartDay, -PAST_MONTH_COUNT);
  const random = createRandomSource(SEED);
  const createEntry = createEntryFactory(ledger, random);

  const entries = [
    createEntry(CONCERT, monthStartDay),
    ...generateDailyEntries(createEntry, random, { startDay, endDay: today }),
  ];
  await saveSampleEntries(
    writer,
    entries.map((entry) => (entry.occurredAt > now ? { ...entry, occurredAt: now } : entry))
  );
  await saveMonthlyRepeat(writer, createEntry(RENT, startDay));
  await saveMonthlyRepeat(writer, createEntry(GYM, startDay));
  await saveDemoBudget(writer, ledger, getMonth(today));
  await saveSampleGoal(writer, {
    ledgerId: ledger.id,
    name: 'Three weeks in Japan',
    targetMinor: scalePrice(8000, ledger.currency),
    startMinor: scalePrice(500, ledger.currency),
    startDate: addDays(today, -40),
    deadline: addDays(today, 79),
  });
}
