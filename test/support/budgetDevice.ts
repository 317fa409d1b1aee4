import { deriveCategoryId } from '@/core/records/derivedIds';
import { saveLimit } from '@/db/queries/budgets';
import type { RecordInput } from '@/db/write/writer';

import { buildEntry, createOnboardedDevice } from './testDevice';

export type BudgetDevice = Awaited<ReturnType<typeof createBudgetDevice>>;

/** An onboarded device with shorthands for limits and entries. Its date is 15 March 2026. */
export async function createBudgetDevice() {
  const device = await createOnboardedDevice();
  const { ledgerId } = device;
  return {
    ...device,
    foodId: deriveCategoryId(ledgerId, 'food'),
    transportId: deriveCategoryId(ledgerId, 'transport'),

    setLimit: (month: string, categoryId: string | null, limitMinor: number | null) =>
      device.write((writer) => saveLimit(writer, { ledgerId, month, categoryId, limitMinor })),

    async saveEntries(entryOverrides: Partial<RecordInput<'entry'>>[]) {
      const entries = entryOverrides.map((overrides) => buildEntry(ledgerId, overrides));
      await device.write((writer) => writer.saveRecords('entry', entries));
      return entries;
    },
  };
}
