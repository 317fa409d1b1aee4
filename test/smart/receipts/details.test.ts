import { describe, expect, it } from 'vitest';

import { OPTIONS, readPrintedLines } from './readPrintedLines';

const TOTAL = 'Total|21.60';

describe('the date of a receipt', () => {
  it.each([
    ['12/05/2026 6:21 PM'],
    ['Date:12-05-26 Time:18:21'],
    ['05-Dec-20266:21P'],
    ["Dec05'26 06:21PM"],
    ['Dec0526 06:21PM'],
    ['05 DEC 2026 18:21'],
    ['18:21 #04 DEC.0526'],
    ['12/O5/2O26 18 : 21'],
    ['12/0512026 18:21'],
    ['#471112/05/2026 18:21'],
    ['December 5 , 2026 18:21'],
  ])('is read from "%s", with the offset of the device', (line) => {
    expect(readPrintedLines([line, TOTAL])).toMatchObject({ occurredAt: '2026-12-05T18:21:00-05:00', warnings: [] });
  });

  it.each([
    ['a due date', ['Due date: Dec 20, 2026', 'Date: Dec 5, 2026']],
    ['an order date', ['Order date: Dec 1, 2026', 'Invoice date: Dec 5, 2026']],
    ['a due date in the next column', ['Due date|Invoice date', '12/20/2026|12/05/2026']],
    ['the end of a return period', ['Returns until 12/19/2026', '12/05/2026']],
    ['a date in the future', ['03/01/2027', '12/05/2026']],
  ])('is not confused with %s', (_, lines) => {
    expect(readPrintedLines([...lines, TOTAL])).toMatchObject({
      occurredAt: '2026-12-05T12:00:00-05:00',
      warnings: [],
    });
  });

  it("follows the order of the shop's country, not the device's", () => {
    expect(readPrintedLines(['05/12/2026', 'Total|EUR 21,60']).occurredAt).toMatch(/^2026-12-05/);
  });

  it('has a warning in a country that uses both orders', () => {
    expect(readPrintedLines(['05/12/2026', TOTAL], { currency: 'CAD', locale: 'en-CA' }).warnings).toEqual(['date']);
  });

  it('takes the time from another line, but not from the opening hours', () => {
    const draft = readPrintedLines(['12/05/2026', 'Open 08:00-20:00', TOTAL, 'Time 18:21']);

    expect(draft.occurredAt).toBe('2026-12-05T18:21:00-05:00');
  });

  it('is the current time, with a warning, when none is printed', () => {
    expect(readPrintedLines([TOTAL])).toMatchObject({ occurredAt: OPTIONS.now, warnings: ['date'] });
  });
});

describe('the currency of a receipt', () => {
  it.each([
    ['a code', ['Total|CHF 21.60'], 'USD', 'CHF', []],
    ['a symbol', ['Total|21,60 €'], 'USD', 'EUR', []],
    ['the ledger, for a shared symbol', ['Total|$21.60'], 'AUD', 'AUD', []],
    ['the ledger, without a symbol', [TOTAL], 'GBP', 'GBP', []],
    ['the ledger, despite a code in an item name', ['Cable 6 FT|21.60', TOTAL], 'USD', 'USD', []],
    ['the name of the tax, as a guess', ['Summe|21,60', 'MwSt|3,45'], 'USD', 'EUR', ['currency']],
    ['the ledger, for a misread symbol that can be its own', ['Total|f21.60'], 'GBP', 'GBP', []],
    ['the ledger, as a guess, for a misread foreign symbol', ['Total|f21.60'], 'USD', 'USD', ['currency']],
    ['the ledger, as a guess, for decimal commas', ['Total|21,60', 'Visa|21,60'], 'GBP', 'GBP', ['currency']],
    ['a foreign shared symbol, as a guess', ['Total|21,60 kr'], 'EUR', 'SEK', ['currency']],
  ])('comes from %s', (_, lines, ledgerCurrency, currency, warnings) => {
    const draft = readPrintedLines(['2027-01-05', ...lines], { currency: ledgerCurrency });

    expect(draft).toMatchObject({ amountMinor: 2160, currency, warnings });
  });
});

describe('the merchant of a receipt', () => {
  it.each([
    ['above the address', ['Maple Corner', '12 Mill Road', 'Springfield'], 'Maple Corner'],
    ['below a title', ['TAX INVOICE', 'Maple Corner'], 'Maple Corner'],
    ['in a greeting', ['Welcome to Maple Corner!'], 'Maple Corner'],
    ['before a registration number', ['Maple Corner Ltd (0412345-X)'], 'Maple Corner Ltd'],
    ["beside the buyer's address", ['Bill to|Invoice 17', 'Ada Fields Ltd|Maple Corner'], 'Maple Corner'],
  ])('is found %s', (_, lines, merchant) => {
    expect(readPrintedLines([...lines, TOTAL]).merchant).toBe(merchant);
  });

  it('is empty when the header is cut off', () => {
    expect(readPrintedLines(['Tomato soup|21.60', TOTAL]).merchant).toBe('');
  });
});

describe('the category of a receipt', () => {
  it.each([
    ['the merchant', ['Maple Pharmacy', TOTAL], 'health'],
    ['the items', ['Maple Corner', 'Pizza|21.60', TOTAL], 'food'],
    ['the kind of business', ['Maple Corner', 'Pump 4', TOTAL], 'transport'],
  ])('comes from %s', (_, lines, categoryKey) => {
    expect(readPrintedLines(lines).categoryKey).toBe(categoryKey);
  });

  it('does not come from the footer', () => {
    expect(readPrintedLines(['Maple Corner', '12 Mill Road', TOTAL, 'Thanks for shopping']).categoryKey).toBeNull();
  });
});
