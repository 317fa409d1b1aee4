import { describe, expect, it } from 'vitest';

import { readPdf, readRecognizedImage, summarizeDrafts } from './readStatement';

function splitLines(text: string) {
  return text
    .split('\n')
    .slice(1)
    .map((line) => line.slice(6));
}

describe('a PDF statement', () => {
  it('takes directions from columns, and carries a date to later rows and pages', async () => {
    const firstPage = splitLines(`
      Date        Details                   Paid out    Paid in    Balance
      13 Mar 26   Balance brought forward                           100.00
      14 Mar 26   Card payment
                  Acme                          4.50
                  Globex                                  20.00     115.50`);
    const secondPage = splitLines(`
      Date        Details                   Paid out    Paid in    Balance
                  Initech                      15.00                100.50`);
    const result = await readPdf([firstPage, secondPage]);
    expect(summarizeDrafts(result)).toEqual(['2026-03-14 -450', '2026-03-14 +2000', '2026-03-14 -1500']);
    expect(result.drafts.map(({ merchant }) => merchant)).toEqual(['Card payment Acme', 'Globex', 'Initech']);
  });

  it('keeps the rows of a section above the first recognized header', async () => {
    const page = splitLines(`
      Credits
      03/13/26    Globex                       -90.00
      03/14/26    Initech                      -20.00

      Purchases

      Date        Description                  Amount
      03/15/26    Acme                           4.50`);
    expect(summarizeDrafts(await readPdf([page]))).toEqual(['2026-03-13 +9000', '2026-03-14 +2000', '2026-03-15 -450']);
  });

  it('reads a column headed "Transaction amount" as amounts', async () => {
    const page = splitLines(`
      Date        Description     Transaction amount    Balance
      03/14/26    Acme                         -4.50      95.50
                  Total debits                  4.50`);
    expect(summarizeDrafts(await readPdf([page]))).toEqual(['2026-03-14 -450']);
  });

  it('reads an amount that resembles a date', async () => {
    const page = splitLines(`
      Date       Debit    Description of the transaction                  Reference
      03/14/26   23.10    Acme                                            A1`);
    expect(summarizeDrafts(await readPdf([page]))).toEqual(['2026-03-14 -2310']);
  });

  it('does not take a note beside the header for a column', async () => {
    const page = splitLines(`
      Date        Amount    Description      There were 2 withdrawals
      03/14/26     -4.50    Acme             totaling $34.50
      03/16/26    -30.00    Initech`);
    expect(summarizeDrafts(await readPdf([page]))).toEqual(['2026-03-14 -450', '2026-03-16 -3000']);
  });

  it('takes directions from section headings, and leaves out daily balances', async () => {
    const page = splitLines(`
      March 1, 2026 through March 31, 2026

      Deposits and additions

      Date     Description                  Amount
      03/15    Globex                       900.00
      Total deposits                        900.00

      Checks paid

      Date     Number   Amount      Date     Number   Amount
      03/16    101       10.00      03/17    102       20.00

      Daily ending balance

      Date     Amount
      03/15    990.00`);
    expect(summarizeDrafts(await readPdf([page]))).toEqual([
      '2026-03-15 +90000',
      '2026-03-16 -1000',
      '2026-03-17 -2000',
    ]);
  });

  it('takes the years of a card statement from a period that spans New Year', async () => {
    const page = splitLines(`
      Credit card statement    Dec 16, 2023 - Jan 15, 2024

      Trans date   Post date   Description                Amount
      Dec 20       Dec 21      Acme                        45.90
      Jan 3        Jan 4       Payment - thank you       (300.00)
      Jan 5        Jan 6       Globex                      21.50
                               20.00 EUR`);
    expect(summarizeDrafts(await readPdf([page]))).toEqual([
      '2023-12-20 -4590',
      '2024-01-03 +30000',
      '2024-01-05 -2150',
    ]);
  });

  it('warns when an old date has no year anywhere', async () => {
    const page = splitLines(`
      Date     Description                  Amount
      03/15    Acme                          -4.50`);
    expect(summarizeDrafts(await readPdf([page]))).toEqual(['2026-03-15 -450 date']);
  });

  it('finds the columns of a table without a header from alignment and the running balance', async () => {
    const page = splitLines(`
      13.03.2026   Opening balance                            100,00
      14.03.2026   Acme                            4,50        95,50
                   12.03.2026 Rechnung 4,50
      15.03.2026   Globex                         20,00       115,50`);
    expect(summarizeDrafts(await readPdf([page]))).toEqual(['2026-03-14 -450', '2026-03-15 +2000']);
  });

  it('reads the rows of a page before the first header', async () => {
    const row = '2026-03-14    Acme                      -4.50';
    const { drafts } = await readPdf([
      Array(4).fill(row),
      ['Date          Description              Amount', ...Array(4).fill(row)],
    ]);
    expect(drafts).toHaveLength(8);
  });

  it('does not take an undated row that has "total" in a name for a total', async () => {
    const page = splitLines(`
      Date          Description                  Debit     Balance
      2026-03-14    Acme                          4.50       95.50
                    Payment to Total Fitness     20.00       75.50`);
    expect(summarizeDrafts(await readPdf([page]))).toEqual(['2026-03-14 -450', '2026-03-14 -2000']);
  });

  it('takes the year from a summary table', async () => {
    const page = splitLines(`
      Statement date     Credit limit     Due date
      15 Mar 2024        9,000.00         9 Apr 2024

      Date      Description               Amount
      14 Mar    Acme                        4.50`);
    expect(summarizeDrafts(await readPdf([page]))).toEqual(['2024-03-14 -450']);
  });

  it('reports a row without an amount', async () => {
    const page = splitLines(`
      Date          Description              Amount
      2026-03-14    Acme                      -4.50
      2026-03-15    Globex                    -1.00
      2026-03-16    Initech`);
    expect((await readPdf([page])).skipped).toEqual([{ text: '2026-03-16 Initech', reason: 'missingAmount' }]);
  });

  it('is rejected when it has no transactions', async () => {
    await expect(readPdf([['Our terms change on 14 March 2026.']])).rejects.toMatchObject({ code: 'no_table' });
  });
});

describe('a scanned statement', () => {
  const createScan = (secondAmount: string) =>
    splitLines(`
      Date          Description         Amount     Balance
      2026-03-14    Acme                 -4.50       95.50
      2026-03-15    Globex              ${secondAmount}       85.50
      2026-03-16    Initech              -5.00       80.50`);

  it.each([
    ['a misread digit that the balance contradicts', '-70.00', '2026-03-15 -7000 amount'],
    ['a letter in place of a digit', '-1O.00', '2026-03-15 -1000 amount'],
    ['a lost minus sign', ' 10.00', '2026-03-15 +1000 type'],
  ])('warns of %s', async (_name, amount, expected) => {
    const result = await readRecognizedImage(createScan(amount));
    expect(summarizeDrafts(result)).toEqual(['2026-03-14 -450', expected, '2026-03-16 -500']);
  });

  it('warns of amounts that OCR read with a low confidence', async () => {
    const { drafts } = await readRecognizedImage(createScan('-10.00'), 0.5);
    expect(drafts.map(({ warnings }) => warnings)).toEqual([['amount'], ['amount'], ['amount']]);
  });
});

describe("a screenshot of a payment app's list", () => {
  it('dates rows by their headings, and reads unsigned amounts as expenses', async () => {
    const result = await readRecognizedImage(
      splitLines(`
      $1,204.55

      Today                   -$4.50

      Corner Bakery            $4.50
      08:12

      Yesterday

      Maria Lopez              +$120
      18:20

      Gym                     $30.00
      09:00 · Declined

      Monday

      Acme                     $8.99
      12:00                    €8.10`)
    );
    expect(result.drafts).toMatchObject([
      { merchant: 'Corner Bakery', type: 'expense', amountMinor: 450, occurredAt: '2027-01-07T08:12:00+00:00' },
      { merchant: 'Maria Lopez', type: 'income', amountMinor: 12_000, occurredAt: '2027-01-06T18:20:00+00:00' },
      { merchant: 'Acme', type: 'expense', amountMinor: 899, occurredAt: '2027-01-04T12:00:00+00:00' },
    ]);
  });

  it('dates rows by their subtitles', async () => {
    const result = await readRecognizedImage(
      splitLines(`
      Activity

      Corner Bakery           -$4.50
      Yesterday, 8:12 AM

      Maria Lopez            $120.00
      Jan 3 · Dinner

      Acme                    -$8.99
      Paid on Dec 28`)
    );
    expect(summarizeDrafts(result)).toEqual(['2027-01-06 -450', '2027-01-03 +12000', '2026-12-28 -899']);
  });
});
