import { addDays, toLocalDay, type LocalDay } from '@/core/calendar/day';
import { MAX_AMOUNT_MINOR, sumAmounts } from '@/core/money/amount';
import type { RecordData } from '@/core/records/kinds';
import type { Writer } from '@/db/write/writer';

import { createEntryFactory, DAILY_TEMPLATES, type SampleLedger } from './entryTemplates';
import { createRandomSource, pickItem } from './random';
import { saveSampleEntries, saveSampleGoal } from './sampleRecords';

const SEED = 20_270_108;
const FIVE_YEARS_IN_DAYS = 1826;
const BATCH_SIZE = 2000;

/** Returns seeded entries, oldest first, spread evenly over the five years before `today`. */
export function generateEntries(ledger: SampleLedger, entryCount: number, today: LocalDay): RecordData<'entry'>[] {
  const random = createRandomSource(SEED);
  const createEntry = createEntryFactory(ledger, random);
  return Array.from({ length: entryCount }, (_, index) => {
    const dayIndex = Math.floor((index * FIVE_YEARS_IN_DAYS) / entryCount);
    return createEntry(pickItem(random, DAILY_TEMPLATES), addDays(today, dayIndex - FIVE_YEARS_IN_DAYS));
  });
}

/** Adds `entryCount` entries and an active goal that began five years ago. */
export async function loadLargeLedger(writer: Writer, ledger: SampleLedger, entryCount: number): Promise<void> {
  const today = toLocalDay(writer.nowMs);
  const entries = generateEntries(ledger, entryCount, today);
  for (let offset = 0; offset < entries.length; offset += BATCH_SIZE) {
    await saveSampleEntries(writer, entries.slice(offset, offset + BATCH_SIZE));
  }

  // Credits are lower than the total income, so a goal with that target is still active.
  const incomeMinor = sumAmounts(entries.filter(({ type }) => type === 'income').map(({ amountMinor }) => amountMinor));
  await saveSampleGoal(writer, {
    ledgerId: ledger.id,
    name: 'A house by the sea',
    targetMinor: Math.min(MAX_AMOUNT_MINOR, Number((incomeMinor + 1).toPrecision(2))),
    startMinor: 0,
    startDate: addDays(today, -FIVE_YEARS_IN_DAYS),
    deadline: addDays(today, 364),
  });
}
