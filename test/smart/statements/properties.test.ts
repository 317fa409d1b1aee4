import dayjs from 'dayjs';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { parseResultSchema, type ParseResult } from '@/core/api/smart';
import { addDays } from '@/core/calendar/day';
import { InputError } from '@/server/smart/common/InputError';

import { readCsv, readFile, readPdf, readRecognizedImage, summarizeDrafts } from './readStatement';

type Generated<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

const entryArbitrary = fc.record({
  day: fc.integer({ min: 0, max: 90 }).map((offset) => addDays('2026-02-01', offset)),
  merchant: fc.constantFrom('Acme', 'Smith, Jones & Co', 'The "Oak"; Ltd', 'Müller 24', 'May Street 7'),
  amountMinor: fc.integer({ min: 1, max: 99_999_999 }),
  isExpense: fc.boolean(),
});

const dialectArbitrary = fc.record({
  labels: fc.constantFrom(
    { date: 'Date', text: 'Description', amount: 'Amount', debit: 'Paid out', credit: 'Paid in', balance: 'Balance' },
    { date: 'Buchungstag', text: 'Text', amount: 'Betrag', debit: 'Soll', credit: 'Haben', balance: 'Saldo' },
    { date: 'Fecha', text: 'Concepto', amount: 'Importe', debit: 'Cargos', credit: 'Abonos', balance: 'Saldo' }
  ),
  dateFormat: fc.constantFrom(
    'YYYY-MM-DD',
    'DD/MM/YYYY',
    'M/D/YY',
    'DD.MM.YYYY',
    'D MMM YYYY',
    'MMMM D, YYYY',
    'YYYYMMDD'
  ),
  numberLocale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'en-IN', 'de-CH'),
  directionStyle: fc.constantFrom('minus', 'trailingMinus', 'parentheses', 'marker', 'flag', 'columns'),
  columnOrder: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  encoding: fc.constantFrom('utf8', 'utf-16le'),
  quotes: fc.boolean(),
  hasTitle: fc.boolean(),
  isUpperCase: fc.boolean(),
});

type Entry = Generated<typeof entryArbitrary>;
type Dialect = Generated<typeof dialectArbitrary>;

function formatAmountCells(amount: string, isExpense: boolean, style: Dialect['directionStyle']) {
  return {
    minus: [isExpense ? `-${amount}` : amount, ''],
    trailingMinus: [isExpense ? `${amount}-` : amount, ''],
    parentheses: [isExpense ? `(${amount})` : amount, ''],
    marker: [`${amount} ${isExpense ? 'DR' : 'CR'}`, ''],
    flag: [amount, isExpense ? 'Debit' : 'Credit'],
    columns: isExpense ? [amount, ''] : ['', amount],
  }[style];
}

function writeStatement(entries: Entry[], dialect: Dialect) {
  const { labels, directionStyle, delimiter, newline, quotes } = dialect;
  const numberFormat = new Intl.NumberFormat(dialect.numberLocale, { minimumFractionDigits: 2 });
  const amountLabels = directionStyle === 'columns' ? [labels.debit, labels.credit] : [labels.amount, ''];
  const rows = [[labels.date, labels.text, labels.balance, ...amountLabels]];
  let balanceMinor = 123_456;
  for (const { day, merchant, amountMinor, isExpense } of entries) {
    balanceMinor += isExpense ? -amountMinor : amountMinor;
    const amountCells = formatAmountCells(numberFormat.format(amountMinor / 100), isExpense, directionStyle);
    rows.push([
      dayjs(day).format(dialect.dateFormat),
      merchant,
      numberFormat.format(balanceMinor / 100),
      ...amountCells,
    ]);
  }
  const titleRows = dialect.hasTitle ? [['Account statement'], ['Exported', '2026-06-01'], ['']] : [];
  const tableRows = rows.map((cells) => dialect.columnOrder.map((index) => cells[index]));
  const text = Papa.unparse([...titleRows, ...tableRows], { delimiter, newline, quotes });
  return iconv.encode(dialect.isUpperCase ? text.toUpperCase() : text, dialect.encoding, { addBOM: true });
}

async function expectResultOrInputError(pendingResult: Promise<ParseResult>) {
  const outcome = await pendingResult.catch((error: unknown) => error);
  if (outcome instanceof Error) expect(outcome).toBeInstanceOf(InputError);
  else expect(parseResultSchema.safeParse(outcome).error).toBeUndefined();
}

describe('a ledger written in a random dialect', () => {
  // The 28th determines the date order, and three expenses determine the sign convention.
  const fixedEntries = [1, 2, 3].map((count) => ({
    day: '2026-01-28',
    merchant: 'Grocery',
    amountMinor: 250 * count,
    isExpense: true,
  }));

  it('is read back exactly and without warnings', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(entryArbitrary, { maxLength: 15 }),
        dialectArbitrary,
        async (randomEntries, dialect) => {
          const entries = [...fixedEntries, ...randomEntries];
          const result = await readFile(writeStatement(entries, dialect));
          expect(summarizeDrafts(result)).toEqual(
            entries.map(({ day, isExpense, amountMinor }) => `${day} ${isExpense ? '-' : '+'}${amountMinor}`)
          );
        }
      ),
      { seed: 1, numRuns: 400 }
    );
  });
});

describe('arbitrary input gives a valid result or an InputError', () => {
  const cellArbitrary = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.constantFrom(...'2026-03-14|29/02|31.12.99|Today|-4.50|(1,234)|0|9e+99|5 CR|€|JPY|D|"|'.split('|')),
    },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) }
  );
  const headerArbitrary = fc.array(fc.constantFrom('Date', 'Amount', 'Debit', 'Credit', 'Balance', 'Fee', 'Type'));
  const gridArbitrary = fc
    .tuple(headerArbitrary, fc.array(fc.array(cellArbitrary)))
    .map(([header, rows]) => [header, ...rows]);

  it('as bytes', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ size: 'medium' }), (bytes) => expectResultOrInputError(readFile(bytes))),
      { seed: 1, numRuns: 300 }
    );
  });

  it('as a table', async () => {
    await fc.assert(
      fc.asyncProperty(gridArbitrary, (grid) =>
        expectResultOrInputError(readCsv(grid.map((cells) => cells.join(';'))))
      ),
      { seed: 1, numRuns: 600 }
    );
  });

  it('as positioned text', async () => {
    await fc.assert(
      fc.asyncProperty(gridArbitrary, (grid) =>
        expectResultOrInputError(readRecognizedImage(grid.map((cells) => cells.join('   '))))
      ),
      { seed: 1, numRuns: 400 }
    );
  });

  it.each(['1', '1,', '1 ', ' ', '"', '1 Mar ', 'a'])('as a long run of %j', async (unit) => {
    const text = `${unit.repeat(100_000)}x`;
    await expectResultOrInputError(readCsv([text, `2026-03-14,${text},-1.00`]));
    await expectResultOrInputError(readPdf([[text]]));
  });
});
