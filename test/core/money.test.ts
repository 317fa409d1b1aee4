import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { MAX_AMOUNT_MINOR } from '@/core/money/amount';
import { formatAmountInput, formatMoney } from '@/core/money/formatMoney';
import { parseAmount } from '@/core/money/parseAmount';

describe('parseAmount', () => {
  test.each([
    ['500000', 'ko-KR', 'KRW', 500000],
    ['1.234', 'en-BH', 'BHD', 1234],
    ['14,99', 'de-DE', 'EUR', 1499],
    ['14.99', 'de-DE', 'EUR', 1499],
    ['14,99', 'en-US', 'USD', 1499],
    ['1.200,00', 'de-DE', 'EUR', 120000],
    ['1.200', 'de-DE', 'EUR', 120000],
    ['1,200', 'en-US', 'USD', 120000],
    ['1\u202f200,5', 'fr-FR', 'EUR', 120050],
    ['1’200.50', 'de-CH', 'CHF', 120050],
    ['1,23,456.78', 'en-IN', 'INR', 12345678],
    ['１２００', 'ja-JP', 'JPY', 1200],
    ['١٢٫٥', 'ar-EG', 'EGP', 1250],
    ['.5', 'en-US', 'USD', 50],
    ['5.', 'en-US', 'USD', 500],
    ['99,999,999.99', 'en-US', 'USD', MAX_AMOUNT_MINOR],
    ['12.50+3.20', 'en-US', 'USD', 1570],
    ['0.1 + 0.2', 'en-US', 'USD', 30],
    ['20-4,5', 'de-DE', 'EUR', 1550],
  ])('parses %s in %s as %s minor units', (text, locale, currency, amountMinor) => {
    expect(parseAmount(text, { locale, currency })).toEqual({ ok: true, amountMinor });
  });

  test.each([
    [' ', 'en-US', 'USD', 'empty'],
    ['0', 'en-US', 'USD', 'tooSmall'],
    ['-5', 'en-US', 'USD', 'tooSmall'],
    ['1.234', 'en-US', 'USD', 'tooManyDecimals'],
    ['5.5', 'ja-JP', 'JPY', 'tooManyDecimals'],
    ['100000000', 'en-US', 'USD', 'tooLarge'],
    ['99999999.99+0.01', 'en-US', 'USD', 'tooLarge'],
    ['1,234', 'en-BH', 'BHD', 'ambiguous'],
    ['1.234', 'fr-FR', 'EUR', 'ambiguous'],
    ['1.2.3', 'en-US', 'USD', 'invalid'],
    ['12 50', 'en-US', 'USD', 'invalid'],
    ['1e3', 'en-US', 'USD', 'invalid'],
    ['5+', 'en-US', 'USD', 'invalid'],
    ['.', 'en-US', 'USD', 'invalid'],
  ])('rejects "%s" in %s and %s as %s', (text, locale, currency, error) => {
    expect(parseAmount(text, { locale, currency })).toEqual({ ok: false, error });
  });

  test('is the inverse of formatAmountInput', () => {
    const formats = fc.record({
      locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'es-ES', 'de-CH', 'ja-JP', 'ar-EG'),
      currency: fc.constantFrom('USD', 'JPY', 'BHD'),
    });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }), formats, (amountMinor, format) => {
        expect(parseAmount(formatAmountInput(amountMinor, format), format)).toEqual({ ok: true, amountMinor });
      }),
      { seed: 1, numRuns: 1000 }
    );
  });
});

describe('formatMoney', () => {
  test.each([
    [500000, 'en-US', 'KRW', '₩500,000'],
    [1234, 'en-BH', 'BHD', 'BHD\u00a01.234'],
    [1234, 'en-US', 'IQD', 'IQD\u00a01.234'],
    [120000, 'de-DE', 'EUR', '1.200,00\u00a0€'],
    [MAX_AMOUNT_MINOR, 'en-US', 'USD', '$99,999,999.99'],
    [-0, 'en-US', 'USD', '$0.00'],
  ])('formats %d in %s and %s', (amountMinor, locale, currency, expected) => {
    expect(formatMoney(amountMinor, { locale, currency })).toBe(expected);
  });
});
