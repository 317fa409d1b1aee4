import { beforeEach, expect, test } from 'vitest';

import { parseEntrySearch } from '@/core/entries';
import { HISTORY_PAGE_SIZE, listHistoryPage } from '@/db/queries/history';
import { buildHistoryItems } from '@/src/utils/historyItems';
import { buildEntry, createOnboardedDevice } from '@/test/support/testDevice';

const CATEGORIES = [{ id: 'health', label: 'Santé' }];

let device;

beforeEach(async () => {
  device = await createOnboardedDevice();
});

function saveEntries(...overridesList) {
  const entries = overridesList.map((overrides) => buildEntry(device.ledgerId, overrides));
  return device.write((writer) => writer.saveRecords('entry', entries));
}

function loadPage(query = {}, cursor = undefined) {
  return listHistoryPage(device.db, { ledgerId: device.ledgerId, ...query }, cursor);
}

async function listNotes(query) {
  return (await loadPage(query)).entries.map(({ note }) => note).sort();
}

function searchNotes(text) {
  return listNotes({ search: parseEntrySearch(text, CATEGORIES, { locale: 'de-DE', currency: 'EUR' }) });
}

test.each([
  ['LUNCH', 'Team lunch'],
  ['cafe', 'CAFÉ crème'],
  ['Café', 'cafe'],
  ['ubung', 'Übung'],
  ['pho', 'Phở bò'],
  ['такси', 'ТАКСИ'],
  ['寿司', '回転寿司'],
  ['atm', 'ＡＴＭ'],
  ['🍣', 'Dinner 🍣'],
  ['sam ramen', 'Ramen with Sam'],
])('searching for "%s" finds "%s"', async (text, note) => {
  await saveEntries({ note }, { note: 'Öl' }, { note: '' });

  expect(await searchNotes(text)).toEqual([note]);
});

test.each([...'%_*?[]^-\\\'"'])('the character %s is searched as plain text', async (character) => {
  await saveEntries({ note: `e${character}b` }, { note: `é${character}b` }, { note: 'exb' }, { note: 'éxb' });

  expect(await searchNotes(`e${character}b`)).toEqual([`e${character}b`, `é${character}b`]);
});

test('a search matches category names', async () => {
  await saveEntries({ note: 'Dentist', categoryId: 'health' }, { note: 'Bread' });

  expect(await searchNotes('sante')).toEqual(['Dentist']);
});

test("a search matches an exact amount in the user's locale", async () => {
  await saveEntries({ note: 'exact', amountMinor: 1499 }, { note: 'larger', amountMinor: 11499 });

  expect(await searchNotes('14,99')).toEqual(['exact']);
});

test('a deleted entry is not listed', async () => {
  await saveEntries({ note: 'kept' }, { note: 'deleted', deletedAt: 1 });

  expect(await listNotes({})).toEqual(['kept']);
});

test.each([[{ type: 'income' }], [{ categoryId: 'health' }]])('the filter %j selects its entries', async (filter) => {
  await saveEntries({ note: 'match', ...filter }, { note: 'other' });

  expect(await listNotes(filter)).toEqual(['match']);
});

test("a date filter goes by each entry's local day, whatever its offset", async () => {
  await saveEntries(
    { note: 'before', occurredAt: '2026-02-28T23:59:00-08:00' },
    { note: 'first', occurredAt: '2026-03-01T00:00:00+09:00' },
    { note: 'last', occurredAt: '2026-03-02T23:59:00-08:00' },
    { note: 'after', occurredAt: '2026-03-03T00:00:00+09:00' }
  );

  expect(await listNotes({ startDay: '2026-03-01', endDay: '2026-03-02' })).toEqual(['first', 'last']);
});

test('pages list each entry once when all entries have the same time', async () => {
  const ids = Array.from({ length: HISTORY_PAGE_SIZE + 5 }, (_, index) => `entry-${1000 + index}`);
  await saveEntries(...ids.map((id) => ({ id })));

  const firstPage = await loadPage();
  const secondPage = await loadPage({}, firstPage.entries.at(-1));

  expect([...firstPage.entries, ...secondPage.entries].map(({ id }) => id)).toEqual(ids.reverse());
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
});

test("a day's total includes its entries on the next page", async () => {
  await saveEntries(
    { type: 'income', amountMinor: 70, occurredAt: '2026-03-03T10:00:00+00:00' },
    ...Array(HISTORY_PAGE_SIZE + 5).fill({ amountMinor: 1, occurredAt: '2026-03-02T10:00:00+00:00' }),
    { occurredAt: '2026-03-01T10:00:00+00:00' }
  );

  const headers = buildHistoryItems([await loadPage()]).filter(({ kind }) => kind === 'day');

  expect(headers).toMatchObject([
    { day: '2026-03-03', netMinor: 70 },
    { day: '2026-03-02', netMinor: -(HISTORY_PAGE_SIZE + 5) },
  ]);
});
