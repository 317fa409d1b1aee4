import { expect, test } from 'vitest';

import { listDoubleCountedDrafts } from '@/core/drafts/review';
import { setDraftsSelected } from '@/db/queries/draftActions';
import { importDrafts } from '@/test/support/draftDevice';
import { buildEntry, createOnboardedDevice } from '@/test/support/testDevice';

const COFFEE = { amountMinor: 350, occurredAt: '2026-03-05T08:10:00+00:00' };

async function createDevice(savedEntries) {
  const device = await createOnboardedDevice();
  await device.write((writer) =>
    writer.saveRecords(
      'entry',
      savedEntries.map((entry) => buildEntry(device.ledgerId, entry))
    )
  );
  return device;
}

async function listFlags(batch) {
  return (await batch.listRows()).map(({ duplicateOf, isSelected }) => [duplicateOf?.id ?? null, isSelected]);
}

test('one entry flags both matching drafts and deselects only the first', async () => {
  const batch = await importDrafts(await createDevice([{ ...COFFEE, id: 'coffee' }]), [{}, {}]);

  expect(await listFlags(batch)).toEqual([
    ['coffee', false],
    ['coffee', true],
  ]);
});

test('two entries deselect two of three matching drafts', async () => {
  const batch = await importDrafts(
    await createDevice([
      { ...COFFEE, id: 'first' },
      { ...COFFEE, id: 'second' },
    ]),
    [{}, {}, {}]
  );

  expect(await listFlags(batch)).toEqual([
    ['first', false],
    ['second', false],
    ['first', true],
  ]);
});

test.each([
  ['the next day', { occurredAt: '2026-03-06T00:00:00+00:00' }],
  ['another amount', { amountMinor: 351 }],
  ['the other type', { type: 'income' as const }],
  ['the same number in an unconverted currency', { currency: 'AED' }],
])('a draft with %s is not flagged', async (_difference, draft) => {
  const batch = await importDrafts(await createDevice([COFFEE]), [draft]);

  expect(await batch.listRows()).toMatchObject([{ duplicateOf: null }]);
});

test('days are compared as the user saw them, whatever their offsets', async () => {
  const device = await createDevice([{ ...COFFEE, id: 'tokyo', occurredAt: '2026-03-05T00:30:00+09:00' }]);

  const batch = await importDrafts(device, [{ occurredAt: '2026-03-05T23:30:00-08:00' }]);

  expect(await listFlags(batch)).toEqual([['tokyo', false]]);
});

test('a converted draft is matched by its converted amount', async () => {
  const batch = await importDrafts(await createDevice([{ ...COFFEE, id: 'coffee' }]), [
    { currency: 'EUR', amountMinor: 280 },
  ]);

  expect(await listFlags(batch)).toEqual([['coffee', false]]);
});

test('deleting the entry removes the flag', async () => {
  const device = await createDevice([{ ...COFFEE, id: 'coffee' }]);
  const batch = await importDrafts(device, [{}]);

  await device.write((writer) => writer.deleteRecord('entry', 'coffee'));

  expect(await listFlags(batch)).toEqual([[null, true]]);
});

test('editing a duplicate to another amount passes the entry to the next matching draft', async () => {
  const batch = await importDrafts(await createDevice([{ ...COFFEE, id: 'coffee' }]), [{}, {}]);

  await batch.editDraft(0, { amountMinor: 400 });

  expect(await listFlags(batch)).toEqual([
    [null, true],
    ['coffee', false],
  ]);
});

test('a selected draft that is edited into a duplicate is deselected', async () => {
  const device = await createDevice([{ ...COFFEE, id: 'coffee' }]);
  const batch = await importDrafts(device, [{ amountMinor: 850 }]);
  const draftIds = await batch.listIds();
  await device.write((writer) => setDraftsSelected(writer, draftIds, true));

  await batch.editDraft(0, { amountMinor: 350 });

  expect(await listFlags(batch)).toEqual([['coffee', false]]);
});

test('a duplicate that the user selected stays selected after its note is edited', async () => {
  const device = await createDevice([{ ...COFFEE, id: 'coffee' }]);
  const batch = await importDrafts(device, [{}]);
  const draftIds = await batch.listIds();
  await device.write((writer) => setDraftsSelected(writer, draftIds, true));

  await batch.editDraft(0, { note: 'Second coffee' });

  expect(await listFlags(batch)).toEqual([['coffee', true]]);
});

test('a file that is imported twice is saved once', async () => {
  const device = await createDevice([]);
  const drafts = [{}, {}, { amountMinor: 900 }];
  const firstBatch = await importDrafts(device, drafts);
  const secondBatch = await importDrafts(device, drafts);

  await firstBatch.saveSelected();

  expect(await secondBatch.saveSelected()).toEqual([]);
});

test('a transfer starts deselected', async () => {
  const batch = await importDrafts(await createDevice([]), [{ isTransfer: true }]);

  expect(await listFlags(batch)).toEqual([[null, false]]);
});

test('selecting every draft double counts the paired duplicate and the transfer', async () => {
  const device = await createDevice([COFFEE]);
  const batch = await importDrafts(device, [{}, {}, { amountMinor: 900, isTransfer: true }, { amountMinor: 700 }]);
  const draftIds = await batch.listIds();

  await device.write((writer) => setDraftsSelected(writer, draftIds, true));

  expect(listDoubleCountedDrafts(await batch.listRows()).map(({ rowIndex }) => rowIndex)).toEqual([0, 2]);
});

test('an entry deselects the matching draft that has its note', async () => {
  const device = await createDevice([{ ...COFFEE, id: 'coffee', note: 'Blue Kettle' }]);

  const batch = await importDrafts(device, [{ merchant: 'City Bus' }, { merchant: 'Blue Kettle' }]);

  expect(await listFlags(batch)).toEqual([
    ['coffee', true],
    ['coffee', false],
  ]);
});
