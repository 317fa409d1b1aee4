import { beforeEach, describe, expect, test } from 'vitest';

import { FREE_ENTITLEMENT } from '@/core/plans';
import { deleteUnreferencedAttachments, findAttachmentBytes } from '@/db/queries/attachments';
import { convertDrafts, discardDrafts, swapDateOrder } from '@/db/queries/draftActions';
import { listDraftBatches, listSkippedRows } from '@/db/queries/draftBatches';
import { loadDraftReview } from '@/db/queries/draftReview';
import { listRecentEntries } from '@/db/queries/entries';
import { createLedger } from '@/db/queries/ledgers';
import { syncQueue } from '@/db/schema/sync';
import { ReadOnlyLedgerError } from '@/db/write/planRules';
import { importDrafts } from '@/test/support/draftDevice';
import { createOnboardedDevice, VIP_ENTITLEMENT } from '@/test/support/testDevice';

const PHOTO = { key: 'a'.repeat(64), bytes: new Uint8Array([255, 216, 255, 217]) };

let device: Awaited<ReturnType<typeof createOnboardedDevice>>;

beforeEach(async () => {
  device = await createOnboardedDevice();
});

const listEntries = () => listRecentEntries(device.db, device.ledgerId);

describe('pending drafts', () => {
  test('are not queued for sync', async () => {
    const queuedCount = await device.db.$count(syncQueue);

    await importDrafts(device, [{}]);

    expect(await device.db.$count(syncQueue)).toBe(queuedCount);
  });

  test('keep their photo out of the attachments that sync uploads', async () => {
    await importDrafts(device, [{}], { photo: PHOTO });

    expect(await findAttachmentBytes(device.db, PHOTO.key)).toBeNull();
  });

  test('are counted by batch, newest first', async () => {
    await importDrafts(device, [{}, {}]);
    await importDrafts(device, [{}], { source: 'voice' });

    expect(await listDraftBatches(device.db, device.ledgerId)).toMatchObject([
      { source: 'voice', draftCount: 1 },
      { source: 'statement', draftCount: 2 },
    ]);
  });

  test('are not visible from another ledger', async () => {
    const { batchId } = await importDrafts(device, [{}]);

    expect(await loadDraftReview(device.db, 'another-ledger', batchId)).toBeNull();
  });

  test('keep the skipped rows with their reasons', async () => {
    const skipped = [{ text: 'Closing balance 90.00', reason: 'summary' as const }];

    const { batchId } = await importDrafts(device, [{}], { skipped });

    expect(await listSkippedRows(device.db, batchId)).toEqual(skipped);
  });

  test('take their batch with them when the last one is discarded', async () => {
    const { batchId, listIds } = await importDrafts(device, [{}, {}]);
    const draftIds = await listIds();

    await device.write((writer) => discardDrafts(writer, { batchId, draftIds }));

    expect(await listDraftBatches(device.db, device.ledgerId)).toEqual([]);
  });

  test('lose their warnings when the user confirms them', async () => {
    const batch = await importDrafts(device, [{ warnings: ['amount'] }]);

    await batch.editDraft(0, {});

    expect(await batch.listRows()).toMatchObject([{ draft: { warnings: [] } }]);
  });
});

describe('saveDrafts', () => {
  test('saves the selected drafts and leaves the others pending', async () => {
    const batch = await importDrafts(device, [{ merchant: 'Lunch' }, { merchant: 'Card bill', isTransfer: true }]);

    await batch.saveSelected();

    expect(await listEntries()).toMatchObject([{ note: 'Lunch', amountMinor: 350 }]);
    expect(await batch.listRows()).toMatchObject([{ draft: { note: 'Card bill' } }]);
  });

  test('makes one entry when it is called twice', async () => {
    const batch = await importDrafts(device, [{}]);
    const draftIds = await batch.listIds();

    await Promise.all([batch.saveByIds(draftIds), batch.saveByIds(draftIds)]);

    expect(await listEntries()).toHaveLength(1);
  });

  test.each([
    ['tooFarAhead', { occurredAt: '2026-03-16T12:01:00+00:00' }],
    ['rateUnavailable', { currency: 'AED' }],
  ])('saves nothing if one draft is blocked as %s', async (blocker, blockedDraft) => {
    const batch = await importDrafts(device, [{}, blockedDraft]);

    await expect(batch.saveByIds(await batch.listIds())).rejects.toThrow(blocker);

    expect(await listEntries()).toEqual([]);
    expect(await batch.listRows()).toMatchObject([{ blocker: null }, { blocker, isSelected: false }]);
  });

  test('gives the entry the source and the photo, also after a photo cleanup', async () => {
    const batch = await importDrafts(device, [{}], { source: 'receipt', photo: PHOTO });
    await device.write(deleteUnreferencedAttachments);

    expect(await batch.saveSelected()).toMatchObject([{ source: 'receipt', attachmentKey: PHOTO.key }]);
    expect([...(await findAttachmentBytes(device.db, PHOTO.key))]).toEqual([...PHOTO.bytes]);
  });

  test('is rejected in a read-only ledger, which keeps its drafts', async () => {
    device.state.entitlement = VIP_ENTITLEMENT;
    const ledgerId = await device.write((writer) => createLedger(writer, { name: 'Travel', currency: 'USD' }));
    const batch = await importDrafts({ ...device, ledgerId }, [{}]);
    device.state.entitlement = FREE_ENTITLEMENT;

    await expect(batch.saveSelected()).rejects.toThrow(ReadOnlyLedgerError);

    expect(await batch.listRows()).toHaveLength(1);
  });
});

describe('a foreign draft', () => {
  const TAXI = { merchant: 'Taxi', amountMinor: 5000, currency: 'AED' };

  test('is converted by a retry that has its rate', async () => {
    const { batchId, saveSelected } = await importDrafts(device, [TAXI]);

    await device.write((writer) =>
      convertDrafts(writer, { batchId, exchangeRates: { base: 'USD', rates: { AED: 4 } } })
    );

    expect(await saveSelected()).toMatchObject([{ amountMinor: 1250, note: 'Taxi (50.00 AED)' }]);
  });

  test('keeps its original amount when the amount and the note are typed', async () => {
    const batch = await importDrafts(device, [TAXI]);

    await batch.editDraft(0, { amountMinor: 1361, note: 'Airport' });

    expect(await batch.saveSelected()).toMatchObject([{ amountMinor: 1361, note: 'Airport (50.00 AED)' }]);
  });

  test('has no original amount after its currency is corrected', async () => {
    const batch = await importDrafts(device, [TAXI]);

    await batch.editDraft(0, { isCurrencyCorrected: true });

    expect(await batch.saveSelected()).toMatchObject([{ amountMinor: 5000, note: 'Taxi' }]);
  });
});

describe('swapDateOrder', () => {
  const AMBIGUOUS = { occurredAt: '2026-01-02T12:00:00+00:00', alternativeOccurredAt: '2026-02-01T12:00:00+00:00' };

  test.each([
    ['switches an ambiguous date', AMBIGUOUS.occurredAt, '2026-02-01T12:00:00+00:00'],
    ['keeps an edited time', '2026-01-02T18:30:00+00:00', '2026-02-01T18:30:00+00:00'],
    ['leaves an edited day', '2026-01-03T12:00:00+00:00', '2026-01-03T12:00:00+00:00'],
  ])('%s', async (_title, editedOccurredAt, occurredAt) => {
    const batch = await importDrafts(device, [AMBIGUOUS], { assumedDateOrder: 'monthFirst' });
    await batch.editDraft(0, { occurredAt: editedOccurredAt });

    await device.write((writer) => swapDateOrder(writer, batch.batchId));

    expect(await batch.listRows()).toMatchObject([{ draft: { occurredAt } }]);
  });

  test('removes only the date warning, and only from an ambiguous date', async () => {
    const batch = await importDrafts(device, [{ ...AMBIGUOUS, warnings: ['amount', 'date'] }, { warnings: ['date'] }], {
      assumedDateOrder: 'monthFirst',
    });

    await device.write((writer) => swapDateOrder(writer, batch.batchId));

    expect((await batch.listRows()).map(({ draft }) => draft.warnings)).toEqual([['amount'], ['date']]);
  });

  test('restores the first reading when it is called again', async () => {
    const { batchId } = await importDrafts(device, [AMBIGUOUS, {}], { assumedDateOrder: 'monthFirst' });
    const initialReview = await loadDraftReview(device.db, device.ledgerId, batchId);

    await device.write((writer) => swapDateOrder(writer, batchId));
    await device.write((writer) => swapDateOrder(writer, batchId));

    expect(await loadDraftReview(device.db, device.ledgerId, batchId)).toEqual(initialReview);
  });
});
