import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { MAX_AMOUNT_MINOR } from '@/core/money/amount';
import { writeEntriesCsv } from '@/db/queries/entryExport';
import { buildEntry, createOnboardedDevice } from '@/test/support/testDevice';

async function exportEntries(entryFields, { locale = 'en-US', currency = 'USD', categoryName = 'Food' } = {}) {
  const device = await createOnboardedDevice(currency);
  const entries = entryFields.map((fields) =>
    buildEntry(device.ledgerId, { occurredAt: '2026-03-02T08:05:00+09:00', ...fields })
  );
  await device.write((writer) => writer.saveRecords('entry', entries));

  const chunks = [];
  const format = { locale, currency, getLabel: (key) => key, getCategoryName: () => categoryName };
  await writeEntriesCsv(device.db, device.ledgerId, format, (text) => chunks.push(text));
  const text = chunks.join('');
  return { text, chunks, rows: Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data };
}

test('the file has a byte order mark, a header, and the date and time that the user saw', async () => {
  const { text } = await exportEntries([{ type: 'income', amountMinor: MAX_AMOUNT_MINOR, note: 'Prize' }]);

  expect(text).toBe(
    '\ufeffdate,time,type,category,amount,currency,note\r\n2026-03-02,08:05,income,"Food",99999999.99,USD,"Prize"\r\n'
  );
});

test.each([
  ['en-US', 'USD', ',-1234.56,'],
  ['de-DE', 'EUR', ';-1234,56;'],
  ['fr-FR', 'EUR', ';-1234,56;'],
  ['de-CH', 'CHF', ';-1234.56;'],
  ['es-MX', 'MXN', ',-1234.56,'],
  ['ja-JP', 'JPY', ',-123456,'],
  ['en-BH', 'BHD', ',-123.456,'],
])('in %s an expense in %s is the plain number %s', async (locale, currency, expectedCell) => {
  const { text } = await exportEntries([{ amountMinor: 123_456 }], { locale, currency });

  expect(text).toContain(expectedCell);
});

test.each(['=2*21', '+1 555 0100', '-20% sale', '@market', ' =A1', '\t=A1', '=A1\nsecond line', '＝A1'])(
  'the note %j stays text in a spreadsheet',
  async (note) => {
    const { rows } = await exportEntries([{ note }]);

    expect(rows).toMatchObject([{ note: `'${note}` }]);
  }
);

test('a category name that looks like a formula stays text', async () => {
  const { rows } = await exportEntries([{}], { categoryName: '+Extras' });

  expect(rows).toMatchObject([{ category: "'+Extras" }]);
});

test('quotes, separators, line breaks and any script in a note are preserved', async () => {
  const note = 'He said "hi", then; left\n寿司 🍣 1+1=2';

  expect((await exportEntries([{ note }])).rows).toMatchObject([{ note }]);
});

test('deleted entries are omitted, and the rest are oldest first', async () => {
  const { rows } = await exportEntries([
    { note: 'later' },
    { note: 'deleted', deletedAt: 1 },
    { note: 'earlier', occurredAt: '2026-01-01T10:00:00+00:00' },
  ]);

  expect(rows.map(({ note }) => note)).toEqual(['earlier', 'later']);
});

test('entries that share one time are exported once each across pages', async () => {
  const notes = Array.from({ length: 4500 }, (_, index) => `note ${index}`);

  const { rows, chunks } = await exportEntries(notes.map((note) => ({ note })));

  expect(chunks.length).toBeGreaterThan(2);
  expect(rows.map(({ note }) => note).sort()).toEqual(notes.sort());
});
