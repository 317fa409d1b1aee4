import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { listDays } from '@/core/calendar/day';
import { listGoalsWithProgress } from '@/db/queries/goals';
import { buildGoal } from '@/test/support/goals';
import { buildEntry, createOnboardedDevice } from '@/test/support/testDevice';

const TODAY = '2026-03-08';
const GOAL_TERMS = {
  targetMinor: 20_000,
  startMinor: 500,
  pauses: [{ startDay: '2026-03-03', resumeDay: '2026-03-05' }],
};
const CLOSED_ACTIVE_DAYS = ['2026-03-01', '2026-03-02', '2026-03-05', '2026-03-06', '2026-03-07'];

const editArbitrary = fc.record({
  id: fc.integer({ min: 0, max: 11 }).map((index) => `entry-${index}`),
  type: fc.constantFrom('income', 'expense'),
  amountMinor: fc.integer({ min: 1, max: 15_000 }),
  day: fc.constantFrom(...listDays({ startDay: '2026-02-28', endDay: '2026-03-09' })),
  timeAndOffset: fc.constantFrom('00:00:00+14:00', '12:00:00+00:00', '23:59:59-11:00'),
  isDeleted: fc.constantFrom(false, false, false, true),
});

/** Applies each edit in its own transaction, and returns the goal's saved amount. */
async function getSavedMinorAfter(edits) {
  const { ledgerId, write, db, database } = await createOnboardedDevice();
  await write((writer) => writer.saveRecords('goal', [buildGoal({ ledgerId, ...GOAL_TERMS })]));
  for (const { day, timeAndOffset, isDeleted, ...fields } of edits) {
    await write((writer) =>
      writer.saveRecords('entry', [buildEntry(ledgerId, { ...fields, occurredAt: `${day}T${timeAndOffset}` })])
    );
    if (isDeleted) await write((writer) => writer.deleteRecord('entry', fields.id));
  }
  const [{ progress }] = await listGoalsWithProgress(db, ledgerId, TODAY);
  await database.close();
  return progress.savedMinor;
}

/** A reference implementation that reads the entries instead of the day totals. */
function calculateSavedMinor(entries) {
  let savedMinor = GOAL_TERMS.startMinor;
  for (const day of CLOSED_ACTIVE_DAYS) {
    if (savedMinor >= GOAL_TERMS.targetMinor) break;
    const netMinor = entries
      .filter((entry) => entry.day === day)
      .reduce((sum, { type, amountMinor }) => sum + (type === 'income' ? amountMinor : -amountMinor), 0);
    savedMinor += Math.max(0, netMinor);
  }
  return savedMinor;
}

test("a goal's saved amount depends only on the final entries, whatever the order of edits", async () => {
  const property = fc.asyncProperty(
    fc.array(editArbitrary, { minLength: 5, maxLength: 30, size: 'max' }),
    async (edits) => {
      const lastEditsById = new Map(edits.map((edit) => [edit.id, edit]));
      const finalEntries = [...lastEditsById.values()].filter(({ isDeleted }) => !isDeleted);
      const expectedMinor = calculateSavedMinor(finalEntries);

      expect(await getSavedMinorAfter(edits)).toBe(expectedMinor);
      expect(await getSavedMinorAfter(finalEntries.toReversed())).toBe(expectedMinor);
    }
  );

  await fc.assert(property, { seed: 20_260_301, numRuns: 40 });
});
