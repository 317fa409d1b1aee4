import { beforeEach, describe, expect, test } from 'vitest';

import { addDays, MILLISECONDS_PER_DAY } from '@/core/calendar/day';
import { pickChangedFields } from '@/core/entries';
import { createSchedule } from '@/core/repeats';
import { deleteUnreferencedAttachments, findAttachmentBytes } from '@/db/queries/attachments';
import { createEntry, findEntry, listRecentEntries, updateEntry } from '@/db/queries/entries';
import { listNoteSuggestions } from '@/db/queries/noteSuggestions';
import { listRepeatRules } from '@/db/queries/repeats';
import { buildEntry, createOnboardedDevice } from '@/test/support/testDevice';

let device;
let ledgerId;

beforeEach(async () => {
  device = await createOnboardedDevice();
  ledgerId = device.ledgerId;
});

async function addEntry(overrides = {}, extras = {}) {
  const fields = buildEntry(ledgerId, overrides);
  await device.write((writer) => createEntry(writer, { id: fields.id, ledgerId, fields, ...extras }));
  return fields;
}

function editEntry(id, fields) {
  return device.write((writer) => updateEntry(writer, { id, fields }));
}

test('saving twice with one id creates one entry and one rule', async () => {
  const schedule = createSchedule('2026-03-15T12:00:00+00:00', { frequency: 'weekly', endDay: null });

  await addEntry({ id: 'first' }, { schedule });
  await addEntry({ id: 'first' }, { schedule });

  expect(await listRecentEntries(device.db, ledgerId)).toHaveLength(1);
  expect(await listRepeatRules(device.db, ledgerId)).toHaveLength(1);
});

test('recent entries are the latest 20, newest first', async () => {
  const times = Array.from({ length: 22 }, (_, index) => `${addDays('2026-01-01', index)}T10:00:00+00:00`);
  for (const occurredAt of times) await addEntry({ occurredAt });

  const recentEntries = await listRecentEntries(device.db, ledgerId);

  expect(recentEntries.map(({ occurredAt }) => occurredAt)).toEqual(times.slice(2).reverse());
});

test('an edit keeps fields that changed after the editor opened', async () => {
  const original = await addEntry();
  await device.write((writer) => writer.updateRecord('entry', original.id, { note: 'synced', source: 'receipt' }));

  await editEntry(original.id, pickChangedFields(original, { ...original, amountMinor: 5 }));

  expect(await findEntry(device.db, ledgerId, original.id)).toMatchObject({
    amountMinor: 5,
    note: 'synced',
    source: 'receipt',
  });
});

test('an edit restores an entry that was deleted after the editor opened', async () => {
  const { id } = await addEntry();
  await device.write((writer) => writer.deleteRecord('entry', id));

  await editEntry(id, { note: 'edited' });

  expect(await findEntry(device.db, ledgerId, id)).toMatchObject({ note: 'edited' });
});

test('an entry is not found through another ledger', async () => {
  const { id } = await addEntry();

  expect(await findEntry(device.db, 'other-ledger', id)).toBeNull();
});

describe('photos', () => {
  const photo = { key: 'a'.repeat(64), bytes: new Uint8Array([255, 216, 0, 255]) };
  const addEntryWithPhoto = (overrides = {}) => addEntry({ attachmentKey: photo.key, ...overrides }, { photo });
  const findPhoto = () => findAttachmentBytes(device.db, photo.key);

  test('a photo is stored with its entry', async () => {
    await addEntryWithPhoto();

    expect(Array.from(await findPhoto())).toEqual([255, 216, 0, 255]);
  });

  test('a refused entry stores no photo', async () => {
    await expect(addEntryWithPhoto({ amountMinor: 0 })).rejects.toThrow('amountMinor');

    expect(await findPhoto()).toBeNull();
  });

  test('a photo is deleted when the last entry that uses it removes it', async () => {
    const [first, second] = [await addEntryWithPhoto(), await addEntryWithPhoto()];

    await editEntry(first.id, { attachmentKey: null });
    expect(await findPhoto()).not.toBeNull();

    await editEntry(second.id, { attachmentKey: null });
    expect(await findPhoto()).toBeNull();
  });

  test.each([
    [29, true],
    [31, false],
  ])('%i days after its entry was deleted, whether a photo is kept is %s', async (dayCount, isKept) => {
    const { id } = await addEntryWithPhoto();
    await device.write((writer) => writer.deleteRecord('entry', id));
    device.state.nowMs += dayCount * MILLISECONDS_PER_DAY;

    await device.write(deleteUnreferencedAttachments);

    expect((await findPhoto()) !== null).toBe(isKept);
  });
});

describe('note suggestions', () => {
  const suggestNotes = (text) => listNoteSuggestions(device.db, ledgerId, 'expense', text);

  test('notes that start with the text come first, then the most frequent', async () => {
    for (const note of ['Tacos', 'Tacos', 'Tacos', 'Concert', 'Coffee', 'Coffee', 'Bus']) await addEntry({ note });

    expect(await suggestNotes('co')).toMatchObject([{ note: 'Coffee' }, { note: 'Concert' }, { note: 'Tacos' }]);
  });

  test('a note has the category of its latest use', async () => {
    await addEntry({ note: 'Gym', categoryId: 'latest', occurredAt: '2026-03-02T10:00:00+00:00' });
    await addEntry({ note: 'Gym', categoryId: 'earlier', occurredAt: '2026-03-01T10:00:00+00:00' });

    expect(await suggestNotes('gym')).toMatchObject([{ categoryId: 'latest' }]);
  });

  test('notes of the other type are not suggested', async () => {
    await addEntry({ note: 'Bonus', type: 'income' });

    expect(await suggestNotes('bonus')).toEqual([]);
  });
});
