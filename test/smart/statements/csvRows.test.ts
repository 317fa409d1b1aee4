import { describe, expect, it } from 'vitest';

import { SMART_LIMITS } from '@/core/api/smart';

import { readCsv, readFile, summarizeDrafts } from './readStatement';

const HEADER = 'Date,Description,Amount';

describe('dates', () => {
  it('keeps a date without a time on its day in New York', async () => {
    const { drafts } = await readCsv([HEADER, '2026-03-01,Acme,-1.00'], { now: '2026-03-02T09:00:00-05:00' });
    expect(drafts[0]?.occurredAt).toBe('2026-03-01T12:00:00-05:00');
  });

  it('takes the order that one row proves, against the locale and the dateOrder option', async () => {
    const result = await readCsv([HEADER, '03/04/2026,Acme,-1.00', '13/04/2026,Acme,-2.00'], {
      dateOrder: 'monthFirst',
    });
    expect(summarizeDrafts(result)).toEqual(['2026-04-03 -100', '2026-04-13 -200']);
    expect(result.assumedDateOrder).toBeUndefined();
  });

  it.each([
    [{ locale: 'en-US' }, '2026-03-04 -100', 'monthFirst'],
    [{ locale: 'en-GB' }, '2026-04-03 -100', 'dayFirst'],
    [{ locale: 'en-US', dateOrder: 'dayFirst' }, '2026-04-03 -100', 'dayFirst'],
  ] as const)('reports the order assumed from %j', async (options, expectedDraft, expectedOrder) => {
    const result = await readCsv([HEADER, '03/04/2026,Acme,-1.00'], options);
    expect([summarizeDrafts(result), result.assumedDateOrder]).toEqual([[expectedDraft], expectedOrder]);
  });

  it('gives the other reading only for a date that has one', async () => {
    const { drafts } = await readCsv([
      HEADER,
      '03/04/2026,Acme,-1.00',
      '05/05/2026,Acme,-2.00',
      '2026-03-06,Acme,-3.00',
    ]);
    expect(drafts.map((draft) => draft.alternativeOccurredAt?.slice(0, 10))).toEqual([
      '2026-04-03',
      undefined,
      undefined,
    ]);
  });

  it("warns when the locale's order spreads consecutive days over months", async () => {
    const result = await readCsv([HEADER, '01/09/2026,Acme,-1.00', '02/09/2026,Acme,-2.00']);
    expect(summarizeDrafts(result)).toEqual(['2026-01-09 -100 date', '2026-02-09 -200 date']);
  });

  it('warns of a date in the future', async () => {
    expect(summarizeDrafts(await readCsv([HEADER, '2027-02-20,Acme,-1.00']))).toEqual(['2027-02-20 -100 date']);
  });

  it('prefers the transaction date and time to the posting date', async () => {
    const { drafts } = await readCsv(['Post date,Transaction date,Time,Amount', '2026-03-16,2026-03-14,6:50 PM,-1.00']);
    expect(drafts[0]?.occurredAt).toBe('2026-03-14T18:50:00+00:00');
  });
});

describe('amounts', () => {
  it.each([
    ['-3.000', 'de-DE', 'EUR', 300_000],
    ['" -110.7 €"', 'de-DE', 'EUR', 11_070],
    ['-3.000', 'en-BH', 'BHD', 3000],
    ['-5 000 F CFA', 'fr-SN', 'XOF', 5000],
  ])('reads %s in %s and %s as an expense of %i minor units', async (amount, locale, currency, amountMinor) => {
    const { drafts } = await readCsv(['Datum;Text;Betrag', `14.03.2026;Acme;${amount}`], { locale, currency });
    expect(drafts).toMatchObject([{ type: 'expense', amountMinor, currency, warnings: [] }]);
  });

  it('warns when two unlabelled columns could be the amount', async () => {
    const result = await readCsv(['2026-03-14,Acme,-4.50,-4.10', '2026-03-15,Acme,-7.00,-6.40']);
    expect(summarizeDrafts(result)).toEqual(['2026-03-14 -450 amount', '2026-03-15 -700 amount']);
  });

  it('warns when two labelled columns could be the amount', async () => {
    const result = await readCsv([`${HEADER},Value`, '2026-03-14,Acme,-4.50,-4.10']);
    expect(summarizeDrafts(result)).toEqual(['2026-03-14 -450 amount']);
  });
});

describe('directions', () => {
  it('gives five drafts and one warning for five rows with one unknown flag', async () => {
    const rows = ['D', 'C', 'X', 'D', 'D'].map((flag) => `2026-03-14,Acme,1.00,${flag}`);
    const { drafts } = await readCsv([`${HEADER},D/C`, ...rows]);
    expect(drafts.map(({ warnings }) => warnings)).toEqual([[], [], ['type'], [], []]);
  });

  it('warns when only the description suggests the direction', async () => {
    const result = await readCsv([HEADER, '2026-03-14,Acme,4.50', '2026-03-15,Salary,900.00']);
    expect(summarizeDrafts(result)).toEqual(['2026-03-14 -450 type', '2026-03-15 +90000 type']);
  });

  it('reads a negative amount among positive debits as a refund', async () => {
    const { drafts } = await readCsv(['Date,Payee,Debit,Credit', '2026-03-14,Acme,4.50,', '2026-03-15,Acme,-4.50,']);
    expect(drafts.map(({ type }) => type)).toEqual(['expense', 'income']);
  });

  it('warns when only the share of positive rows suggests a card', async () => {
    const charges = ['Acme', 'Globex', 'Initech', 'Hooli'].map((name) => `2026-03-14,${name},9.00`);
    const result = await readCsv([HEADER, ...charges, '2026-03-15,Payment,-20.00']);
    expect(summarizeDrafts(result)[0]).toBe('2026-03-14 -900 type');
  });

  it('does not take a table with an IBAN column for a card', async () => {
    const credits = ['Acme', 'Globex', 'Initech', 'Hooli'].map((name) => `2026-03-14,${name},9.00,`);
    const { drafts } = await readCsv([`${HEADER},IBAN`, ...credits, '2026-03-15,Payment,-20.00,']);
    expect(drafts[0]?.type).toBe('income');
  });

  it('does not take an account with mostly income for a card', async () => {
    const rows = ['Globex,900.00', 'Initech,500.00', 'Hooli,400.00', 'Acme,-20.00'].map((row) => `2026-03-14,${row}`);
    const { drafts } = await readCsv([HEADER, ...rows]);
    expect(drafts.map(({ type }) => type)).toEqual(['income', 'income', 'income', 'expense']);
  });
});

describe('currencies', () => {
  it.each([
    ['a column', [`${HEADER},Currency`, '2026-03-14,Acme,-450,JPY']],
    ['the header', [`${HEADER} (JPY)`, '2026-03-14,Acme,-450']],
    ['the cell', [HEADER, '2026-03-14,Acme,-450円']],
    ['a title row', ['Currency:,JPY', HEADER, '2026-03-14,Acme,-450']],
  ])('takes the currency from %s', async (_source, lines) => {
    expect((await readCsv(lines)).drafts).toMatchObject([{ amountMinor: 450, currency: 'JPY', warnings: [] }]);
  });

  it('takes the account currency from between the amount and the original amount', async () => {
    const { drafts } = await readCsv([
      `${HEADER},Currency,Original amount,Original currency,Debit,Credit`,
      '2026-03-14,Acme,-4.50,GBP,-5.20,EUR,4.50,',
      '2026-03-15,Globex,9.00,GBP,9.00,GBP,,9.00',
    ]);
    expect(drafts.map(({ currency }) => currency)).toEqual(['GBP', 'GBP']);
  });

  it('warns of a symbol that was saved in the wrong encoding', async () => {
    const result = await readCsv([HEADER, '2026-03-14,Acme,-?4.50']);
    expect(summarizeDrafts(result)).toEqual(['2026-03-14 -450 currency']);
  });

  it('does not take a transaction code for a currency', async () => {
    const { drafts } = await readCsv([`${HEADER},Code`, '2026-03-14,Acme,-4.50,FT']);
    expect(drafts[0]?.currency).toBe('USD');
  });
});

describe('merchants', () => {
  it('names the recipient of an expense and the sender of an income', async () => {
    const { drafts } = await readCsv(['Date,From,To,Amount', '2026-03-14,Me,Acme,-4.50', '2026-03-15,Globex,Me,9.00']);
    expect(drafts.map(({ merchant }) => merchant)).toEqual(['Acme', 'Globex']);
  });

  it('appends a description that continues on the next row', async () => {
    const result = await readCsv([HEADER, '2026-03-14,Purchase,-4.50', ',Corner Bakery,']);
    expect(result).toMatchObject({
      drafts: [{ merchant: 'Purchase Corner Bakery', categoryKey: 'food' }],
      skipped: [],
    });
  });

  it('marks a card-bill payment as a transfer', async () => {
    const { drafts } = await readCsv([HEADER, '2026-03-14,Acme,-4.50', '2026-03-15,Credit card payment,-90.00']);
    expect(drafts.map(({ isTransfer }) => isTransfer)).toEqual([false, true]);
  });

  it.each(['TOTAL', 'New Balance Outlet'])('does not take the shop %j for a summary', async (merchant) => {
    expect((await readCsv([HEADER, `2026-03-14,${merchant},-4.50`])).drafts).toMatchObject([{ merchant }]);
  });
});

describe('skipped rows', () => {
  it.each([
    ['2026-03-15,Closing balance,95.50,,', 'summary'],
    [',Total,4.50,,', 'summary'],
    ['Pending,Globex,2.00,out,', 'missingDate'],
    ['2026-03-15,Globex,#VALUE!,out,', 'missingAmount'],
    ['2026-03-15,Globex,0.00,out,', 'zeroAmount'],
    ['2026-03-15,Globex,100000000.00,out,', 'amountTooLarge'],
    ['2026-03-15,Globex,2.00,out,Declined', 'declined'],
    ['2026-03-15,Globex,2.00,neutral,', 'neutral'],
  ])('reports %j as %s', async (row, reason) => {
    const result = await readCsv([`${HEADER},Direction,Status`, '2026-03-14,Acme,4.50,out,Completed', row]);
    expect(summarizeDrafts(result)).toEqual(['2026-03-14 -450']);
    expect(result.skipped).toEqual([{ text: row.split(',').filter(Boolean).join(' · '), reason }]);
  });
});

describe('unusable files', () => {
  it.each([
    ['empty_input', ' \n'],
    ['no_table', HEADER],
    ['no_table', 'Name,Phone\nMaria,5550199'],
    ['unsupported_file', 'OFXHEADER:100\n<OFX>\n<DTPOSTED>20260314\n<TRNAMT>-4.50'],
    ['unsupported_file', 'SQLite format 3\0'],
    ['file_too_large', 'x'.repeat(SMART_LIMITS.maxFileBytes + 1)],
    ['too_many_rows', '2026-03-14,-1.00\n'.repeat(SMART_LIMITS.maxRowCount + 1)],
  ])('are rejected with %s', async (code, text) => {
    await expect(readFile(Buffer.from(text))).rejects.toMatchObject({ code });
  });

  it('do not include one with exactly the maximum row count', async () => {
    const { drafts } = await readCsv([HEADER, '2026-03-14,Acme,-1.00\n'.repeat(SMART_LIMITS.maxRowCount)]);
    expect(drafts).toHaveLength(SMART_LIMITS.maxRowCount);
  });
});

it('warns of an amount with decimals in a ledger without them', async () => {
  const lines = ['Date,Description,Amount', '2026-03-14,Acme,-4.50', '2026-03-15,Globex,1200.00'];

  const { drafts } = await readCsv(lines, { currency: 'JPY' });

  expect(drafts.map(({ warnings }) => warnings)).toEqual([['amount'], []]);
});
