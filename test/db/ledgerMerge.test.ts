import { describe, expect, it } from 'vitest';

import { deriveCategoryId } from '@/core/records/derivedIds';
import { mergeLedger, moveLedgerRecords } from '@/db/ledgerMerge/mergeLedger';
import { findMonthLimits, saveLimit } from '@/db/queries/budgets';
import { createCategory, listCategories, updateCategory } from '@/db/queries/categories';
import { listRecentEntries } from '@/db/queries/entries';
import { createLedger, listLedgers } from '@/db/queries/ledgers';
import { listRepeatRules } from '@/db/queries/repeats';
import { listDayTotals } from '@/db/queries/totals';
import { draftBatches, drafts } from '@/db/schema/drafts';
import { syncQueue } from '@/db/schema/sync';
import { buildEntry, createOnboardedDevice, TEST_NOW_MS, VIP_ENTITLEMENT } from '@/test/support/testDevice';

async function createTwoLedgers() {
  const device = await createOnboardedDevice();
  device.state.entitlement = VIP_ENTITLEMENT;
  const targetLedgerId = device.ledgerId;
  const sourceLedgerId = await device.write((writer) => createLedger(writer, { name: 'Source', currency: 'USD' }));
  return {
    ...device,
    sourceLedgerId,
    targetLedgerId,
    sourceFoodId: deriveCategoryId(sourceLedgerId, 'food'),
    targetFoodId: deriveCategoryId(targetLedgerId, 'food'),
    runMerge: () =>
      device.write((writer) => mergeLedger(writer, { sourceLedgerId, targetLedgerId, nowMs: TEST_NOW_MS })),
  };
}

describe('mergeLedger', () => {
  it('deletes the source ledger', async () => {
    const { db, runMerge, targetLedgerId } = await createTwoLedgers();
    await runMerge();
    expect(await listLedgers(db)).toMatchObject([{ id: targetLedgerId }]);
  });

  it('moves an entry to the same default category of the target', async () => {
    const { db, write, runMerge, sourceLedgerId, targetLedgerId, targetFoodId } = await createTwoLedgers();
    await write((writer) => writer.saveRecords('entry', [buildEntry(sourceLedgerId, { amountMinor: 700 })]));
    await runMerge();

    expect(await listRecentEntries(db, targetLedgerId)).toMatchObject([{ categoryId: targetFoodId }]);
    const range = { startDay: '2026-03-01', endDay: '2026-03-31' };
    expect(await listDayTotals(db, targetLedgerId, range)).toMatchObject([{ expenseMinor: 700 }]);
  });

  it('moves a custom category under its own id', async () => {
    const { db, write, runMerge, sourceLedgerId: ledgerId, targetLedgerId } = await createTwoLedgers();
    const id = await write((writer) =>
      createCategory(writer, { ledgerId, type: 'expense', name: 'Pets', icon: 'paw' })
    );
    await runMerge();
    expect(await listCategories(db, targetLedgerId)).toContainEqual(expect.objectContaining({ id, name: 'Pets' }));
  });

  it.each(['sourceFoodId', 'targetFoodId'] as const)('keeps the name that the user gave to %s', async (renamedId) => {
    const ledgers = await createTwoLedgers();
    await ledgers.write((writer) => updateCategory(writer, { id: ledgers[renamedId], name: 'Groceries' }));
    await ledgers.runMerge();

    const categories = await listCategories(ledgers.db, ledgers.targetLedgerId);
    expect(categories.filter(({ defaultKey }) => defaultKey === 'food')).toMatchObject([{ name: 'Groceries' }]);
  });

  it('combines the limits of one month', async () => {
    const { db, write, runMerge, sourceLedgerId, targetLedgerId, sourceFoodId, targetFoodId } =
      await createTwoLedgers();
    const month = '2026-03';
    await write(async (writer) => {
      await saveLimit(writer, { ledgerId: targetLedgerId, month, categoryId: null, limitMinor: 90_000 });
      await saveLimit(writer, { ledgerId: sourceLedgerId, month, categoryId: sourceFoodId, limitMinor: 20_000 });
    });
    await runMerge();

    expect(await findMonthLimits(db, targetLedgerId, month)).toMatchObject({
      totalLimitMinor: 90_000,
      categoryLimits: [{ categoryId: targetFoodId, limitMinor: 20_000 }],
    });
  });

  it('moves a repeat rule', async () => {
    const { db, write, runMerge, sourceLedgerId, targetLedgerId, targetFoodId } = await createTwoLedgers();
    const schedule = { frequency: 'weekly', startsAt: '2026-03-20T09:00:00Z', anchorDay: null, endDay: null } as const;
    await write((writer) => writer.saveRecords('repeatRule', [{ ...buildEntry(sourceLedgerId), ...schedule }]));
    await runMerge();
    expect(await listRepeatRules(db, targetLedgerId)).toMatchObject([{ categoryId: targetFoodId }]);
  });

  it('moves a draft and its category', async () => {
    const { db, runMerge, sourceLedgerId, targetLedgerId, targetFoodId } = await createTwoLedgers();
    const entry = buildEntry(sourceLedgerId);
    const amounts = { currency: 'USD', originalAmountMinor: entry.amountMinor, originalCurrency: 'USD' };
    await db.insert(draftBatches).values({
      id: 'batch',
      ledgerId: sourceLedgerId,
      source: 'paste',
      createdAt: entry.occurredAt,
      skippedCount: 0,
      skippedRows: [],
    });
    await db
      .insert(drafts)
      .values({ ...entry, ...amounts, batchId: 'batch', rowIndex: 0, warnings: [], isTransfer: false });
    await runMerge();

    expect(await db.select().from(draftBatches)).toMatchObject([{ ledgerId: targetLedgerId }]);
    expect(await db.select().from(drafts)).toMatchObject([{ categoryId: targetFoodId }]);
  });

  it('queues nothing when the records are moved a second time', async () => {
    const ledgers = await createTwoLedgers();
    await ledgers.write((writer) => updateCategory(writer, { id: ledgers.sourceFoodId, name: 'Groceries' }));
    await ledgers.write((writer) => writer.saveRecords('entry', [buildEntry(ledgers.sourceLedgerId)]));
    await ledgers.runMerge();
    await ledgers.db.delete(syncQueue);

    await ledgers.write((writer) => moveLedgerRecords(writer, ledgers));
    expect(await ledgers.db.$count(syncQueue)).toBe(0);
  });
});

describe('a form that was open during the merge', () => {
  it.each(['sourceLedgerId', 'targetLedgerId'] as const)('saves to the target if it holds %s', async (heldId) => {
    const ledgers = await createTwoLedgers();
    await ledgers.runMerge();
    const entry = buildEntry(ledgers[heldId], { categoryId: ledgers.sourceFoodId });
    await ledgers.write((writer) => writer.saveRecords('entry', [entry]));

    expect(await listRecentEntries(ledgers.db, ledgers.targetLedgerId)).toMatchObject([
      { id: entry.id, categoryId: ledgers.targetFoodId },
    ]);
  });
});
