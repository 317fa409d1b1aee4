import { randomUUID } from 'node:crypto';

import { deriveBudgetId, deriveCategoryLimitId } from '@/core/records/derivedIds';
import type { RecordKind } from '@/core/records/kinds';
import type { RecordInput, Writer } from '@/db/write/writer';

import { buildEntry } from './testDevice';

export type ChildKind = Exclude<RecordKind, 'ledger'>;

export const CHILD_KINDS: ChildKind[] = ['category', 'entry', 'budget', 'categoryLimit', 'goal', 'repeatRule'];

/** Returns one record of every kind that belongs to a ledger. Each amount in them is `amountMinor`. */
function buildChildRecords(ledgerId: string, amountMinor = 120_000): { [Kind in ChildKind]: RecordInput<Kind> } {
  const categoryId = randomUUID();
  const budgetId = deriveBudgetId(ledgerId, '2026-03');
  return {
    category: {
      id: categoryId,
      ledgerId,
      type: 'expense',
      name: 'Pets',
      defaultKey: null,
      icon: 'paw-outline',
      archived: false,
    },
    entry: buildEntry(ledgerId, { amountMinor, categoryId, note: 'Vet' }),
    budget: { id: budgetId, ledgerId, month: '2026-03', totalLimitMinor: amountMinor },
    categoryLimit: {
      id: deriveCategoryLimitId(budgetId, categoryId),
      ledgerId,
      budgetId,
      categoryId,
      limitMinor: amountMinor,
    },
    goal: {
      id: randomUUID(),
      ledgerId,
      name: 'Bike',
      targetMinor: amountMinor,
      startMinor: amountMinor,
      startDate: '2026-03-01',
      deadline: '2026-12-31',
      backgroundId: 'default',
      pauses: [{ startDay: '2026-03-03', resumeDay: '2026-03-05' }],
      completedOn: null,
      archived: false,
    },
    repeatRule: {
      id: randomUUID(),
      ledgerId,
      type: 'expense',
      amountMinor,
      categoryId,
      note: 'Insurance',
      frequency: 'monthly',
      startsAt: '2026-04-01T09:00:00+00:00',
      anchorDay: null,
      endDay: null,
    },
  };
}

export async function saveChildRecords(writer: Writer, ledgerId: string, amountMinor?: number) {
  const records = buildChildRecords(ledgerId, amountMinor);
  for (const kind of CHILD_KINDS) await writer.saveRecords(kind, [records[kind]]);
  return records;
}
