import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { readCsv, readFile, summarizeDrafts } from './readStatement';

const EXPECTED_DRAFTS = ['2026-03-14 -450', '2026-03-15 +120000', '2026-03-16 -3000'];

const LAYOUTS = {
  'signed amounts': `Date,Description,Amount
    2026-03-14,Acme,-4.50
    2026-03-15,Globex,1200
    2026-03-16,Initech,-30.00`,
  'parentheses and symbols': `Date,Description,Amount
    03/14/2026,Acme,($4.50)
    03/15/2026,Globex,"$1,200.00"
    03/16/2026,Initech,($30.00)`,
  'trailing signs in formula cells': `sep=;
    Datum;Text;Betrag
    ="14.03.26";Acme;="4,50-"
    ="15.03.26";Globex;="1.200,00+"
    ="16.03.26";Initech;="30,00-"`,
  'a credit column before the debit column': `Fecha;Concepto;Abonos;Cargos
    14/03/2026;Acme;0,00;4,50
    15/03/2026;Globex;1.200,00;0,00
    16/03/2026;Initech;0,00;30,00`,
  'one-letter flags without a label': `Buchungstag;Empfänger;Umsatz;
    14.03.2026;Acme;4,50;S
    15.03.2026;Globex;1.200,00;H
    16.03.2026;Initech;30,00;S`,
  'a type column': `Date,Type,Description,Amount
    2026-03-14,POS Debit,Acme,4.50
    2026-03-15,ACH Credit,Globex,1200.00
    2026-03-16,ATM Withdrawal,Initech,30.00`,
  'only credits marked': `Date,Description,Amount
    14-Mar-26,Acme,4.50
    15-Mar-26,Globex,1200.00 CR
    16-Mar-26,Initech,30.00`,
  'positive card charges': `Date,Description,Amount
    2026-03-14,Acme,4.50
    2026-03-15,Payment - thank you,-1200.00
    2026-03-16,Initech,30.00`,
  'unsigned amounts with a newest-first balance': `Date,Description,Amount,Balance
    2026-03-16,Initech,30.00,1265.50
    2026-03-15,Globex,1200.00,1295.50
    2026-03-14,Acme,4.50,95.50
    2026-03-01,Opening balance,,100.00`,
  'an original amount before the billed one': `Date,Payee,Currency,Original amount,Amount
    2026-03-14,Acme,EUR,-4.10,-4.50
    2026-03-15,Globex,USD,1200.00,1200.00
    2026-03-16,Initech,USD,-30.00,-30.00`,
  'gross, fee and net': `Date,Name,Gross,Fee,Net
    2026-03-14,Acme,-4.50,0.00,-4.50
    2026-03-15,Globex,1230.00,-30.00,1200.00
    2026-03-16,Initech,-30.00,0.00,-30.00`,
  'a fee that the balance shows to be extra': `Date,Name,Amount,Fee,Balance
    2026-03-14,Acme,0,4.50,95.50
    2026-03-15,Globex,1200.00,0,1295.50
    2026-03-16,Initech,-29.00,1.00,1265.50`,
  'amounts in cents with timestamps': `created_at,description,amount_cents
    1773482400,Acme,-450
    1773568800,Globex,120000
    1773655200,Initech,-3000`,
  'spreadsheet serial dates and an exponent': `Date,Description,Amount
    46095,Acme,-4.5
    46096,Globex,1.2E3
    46097,Initech,-30`,
  'separate year, month and day': `Year,Month,Day,Description,Amount
    2026,3,14,Acme,-4.50
    2026,3,15,Globex,1200.00
    2026,3,16,Initech,-30.00`,
  'two-digit years first': `Date,Description,Amount
    26/03/14,Acme,-4.50
    26/03/15,Globex,1200.00
    26/03/16,Initech,-30.00`,
  'no header, a check number and a balance': `20260314,101,Acme,4.50,,95.50
    20260315,0,Globex,,1200.00,1295.50
    20260316,102,Initech,30.00,,1265.50`,
  'a header in an unknown language': `Tarehe,Maelezo,Zilizoingia,Zilizotoka,Salio
    14/03/2026,Acme,,4.50,95.50
    15/03/2026,Globex,1200.00,,1295.50
    16/03/2026,Initech,,30.00,1265.50`,
  'no header, between two balance rows': `Account;****1234;31/03/2026;1265,50
    14/03/2026;-4,50;Acme;;
    15/03/2026;1200,00;Globex;;
    16/03/2026;-30,00;Initech;;
    31/03/2026;1265,50`,
  'unquoted commas': `Date,Description,Amount
    2026-03-14,Acme, Inc,-4.50
    2026-03-15,Globex,1,200.00
    2026-03-16,Initech,-30.00`,
  'a trailing delimiter on data rows only': `Date,Description,Country,Credit,Debit
    2026-03-14,Acme,US,,4.50,
    2026-03-15,Globex,US,1200.00,,
    2026-03-16,Initech,US,,30.00,
    Total,,,1200.00,34.50`,
  'an unbalanced quote': `Date,Description,Amount
    2026-03-14,"Acme,-4.50
    2026-03-15,"Globex "West"",1200.00
    2026-03-16,Initech,-30.00`,
  'each line quoted as one cell': `"Date,Description,Amount"
    "2026-03-14,Acme,-4.50"
    "2026-03-15,Globex,""1,200.00"""
    "2026-03-16,Initech,-30.00"`,
  'identifiers whose headers have a word for debit': `Date,Card No.,Charge ID,Description,Debit,Credit
    2026-03-14,1234,71,Acme,4.50,
    2026-03-15,1234,72,Globex,,1200.00
    2026-03-16,1234,73,Initech,30.00,`,
  'debit and credit accounts': `Date,Debit account,Credit account,Description,Amount
    2026-03-14,6000,1020,Acme,-4.50
    2026-03-15,1020,3000,Globex,1200.00
    2026-03-16,6000,1020,Initech,-30.00`,
  'one header for the foreign and the billed amount': `Date,Payee,Foreign currency,Amount,Currency,Amount
    2026-03-14,Acme,EUR,-4.10,USD,-4.50
    2026-03-15,Globex,EUR,1090.00,USD,1200.00
    2026-03-16,Initech,EUR,-27.30,USD,-30.00`,
  'each amount in two currencies': `Date,Payee,Amount (EUR),Amount (USD)
    2026-03-14,Acme,-4.10,-4.50
    2026-03-15,Globex,1090.00,1200.00
    2026-03-16,Initech,-27.30,-30.00`,
  'no header and negative payments before the charges': `2026-03-14,Acme store,,4.50
    2026-03-15,Payment - thank you,-1200.00,
    2026-03-16,Initech,,30.00`,
  'amount columns with unknown directions': `Date,Description,Amount taken,Amount given
    2026-03-14,Acme,4.50,
    2026-03-15,Globex,,1200.00
    2026-03-16,Initech,30.00,`,
  'a doubled minus sign': `Date,Description,Amount
    2026-03-14,Acme,-4.50
    2026-03-15,Globex,--1200.00
    2026-03-16,Initech,-30.00`,
  'a remark after an amount': `Date,Description,Amount
    2026-03-14,Acme,-4.50 (4.10 EUR)
    2026-03-15,Globex,1200.00
    2026-03-16,Initech,-30.00`,
  'cells padded with tabs': `Date,Description,Amount,Order,Item
    2026-03-14\t,Acme,-4.50,1\t,2
    2026-03-15\t,Globex,1200.00,3\t,4
    2026-03-16\t,Initech,-30.00,5\t,6`,
  'a summary table and two accounts': `Statement date,Total debits,Total credits
    2026-03-31,34.50,1200.00
    Date,Description,Amount
    2026-03-14,Acme,-4.50
    Date,Description,Amount
    2026-03-15,Globex,1200.00
    Payee,Paid out,Paid in,Date
    Initech,30.00,,2026-03-16`,
};

describe('a CSV statement', () => {
  it.each(Object.entries(LAYOUTS))('with %s is read without warnings', async (_name, text) => {
    const result = await readCsv(text.split(/\n */));
    expect(summarizeDrafts(result).sort()).toEqual(EXPECTED_DRAFTS);
    expect(result.drafts.map(({ currency }) => currency)).toEqual(['USD', 'USD', 'USD']);
  });

  it.each([
    ['shift_jis', '日付,摘要,お支払金額,お預り金額', 'コンビニエンスストアのお支払いです'],
    ['gbk', '交易日期,摘要,支出,收入', '在一个中国的大商场里买了不少东西'],
    ['windows-1251', 'Дата,Описание,Расход,Приход', 'Покупка продуктов в магазине'],
    ['utf-16be', 'Date,Libellé,Débit,Crédit', 'Crêperie'],
  ])('in %s keeps its text', async (encoding, header, merchant) => {
    const { drafts } = await readFile(
      iconv.encode(`${header}\n2026/03/14,${merchant},450,`, encoding, { addBOM: true })
    );
    expect(drafts).toMatchObject([{ type: 'expense', merchant, warnings: [] }]);
  });
});
