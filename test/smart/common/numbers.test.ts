import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MAX_AMOUNT_MINOR } from '@/core/money/amount';
import { findNumbers, inferDecimalSeparator, toMinorUnits } from '@/server/smart/common/numbers';
import { normalizeText } from '@/server/smart/common/text';

describe('findNumbers', () => {
  it('keeps group separators inside a token and punctuation outside it', () => {
    const tokens = findNumbers("Paid 1 234,50, then 1'000.00 and 7.");
    expect(tokens.map(({ text }) => text)).toEqual(['1 234,50', "1'000.00", '7']);
  });
});

describe('inferDecimalSeparator', () => {
  it.each([
    [['1.234', '12,50'], ','],
    [['1,234,567'], '.'],
    [['1,234', '500'], null],
  ])('infers from %j the separator %j', (numberTexts, expected) => {
    expect(inferDecimalSeparator(numberTexts)).toBe(expected);
  });
});

describe('toMinorUnits', () => {
  it.each([
    ['3.000', 'EUR', 300_000],
    ['3.000', 'CLP', 3000],
    ['3.000', 'BHD', 3000],
    ['0.125', 'USD', 13],
    ['19.989999999', 'USD', 1999],
    ['1.2.3', 'USD', null],
  ])('converts %s in %s to %s', (numberText, currency, expected) => {
    expect(toMinorUnits(numberText, currency)).toBe(expected);
  });

  it('reads back any amount in the format of any locale exactly', () => {
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG');
    fc.assert(
      fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }), locales, (amountMinor, locale) => {
        const text = (amountMinor / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
        expect(toMinorUnits(normalizeText(text), 'EUR')).toBe(amountMinor);
      }),
      { seed: 1, numRuns: 300 }
    );
  });
});
