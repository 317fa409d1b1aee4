import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { composeEntryNote, convertMoney } from '@/core/drafts/conversion';
import { MAX_AMOUNT_MINOR } from '@/core/money/amount';
import { countCodePoints } from '@/core/records/fields';

describe('convertMoney', () => {
  test.each([
    [2000, 'EUR', 'USD', 1 / 1.1, 2200],
    [1600, 'JPY', 'EUR', 160, 1000],
    [1250, 'EUR', 'JPY', 0.00625, 2000],
    [3760, 'BHD', 'USD', 0.376, 1000],
    [1000, 'JPY', 'BHD', 400, 2500],
    [100, 'USD', 'IRR', 2.5e-7, 400_000_000],
    // 14 / 1.12 is exactly 12.5, and 12.499999999999998 in floating point.
    [14, 'EUR', 'USD', 1.12, 13],
    [1, 'KRW', 'USD', 1400, 1],
  ])('%i minor units of %s in %s at the rate %d are %i', (amountMinor, currency, base, rate, expectedMinor) => {
    const converted = convertMoney({ amountMinor, currency }, { base, rates: { [currency]: rate } });

    expect(converted).toEqual({ amountMinor: expectedMinor, currency: base });
  });

  test('an amount without a rate stays in its currency', () => {
    const money = { amountMinor: 5000, currency: 'AED' };

    expect(convertMoney(money, { base: 'USD', rates: { EUR: 0.9 } })).toEqual(money);
  });

  test('an amount that would exceed the maximum stays in its currency', () => {
    const money = { amountMinor: MAX_AMOUNT_MINOR, currency: 'EUR' };

    expect(convertMoney(money, { base: 'USD', rates: { EUR: 0.9 } })).toEqual(money);
  });
});

describe('composeEntryNote', () => {
  const draft = { note: 'Ferry', currency: 'USD', originalAmountMinor: 1750, originalCurrency: 'GBP' };

  test.each([
    [{}, 'en-US', 'Ferry (17.50 GBP)'],
    [{}, 'de-DE', 'Ferry (17,50 GBP)'],
    [{ note: '' }, 'en-US', '17.50 GBP'],
    [{ originalCurrency: 'JPY' }, 'en-US', 'Ferry (1750 JPY)'],
    [{ originalCurrency: 'USD' }, 'en-US', 'Ferry'],
  ])('%o in %s gives "%s"', (overrides, locale, expectedNote) => {
    expect(composeEntryNote({ ...draft, ...overrides }, locale)).toBe(expectedNote);
  });

  test('the original amount fits within 200 characters after any note', () => {
    const property = fc.property(
      fc.string({ unit: fc.constantFrom('a', ' ', '語', '🚢'), minLength: 170, maxLength: 200, size: 'max' }),
      (note) => {
        const entryNote = composeEntryNote({ ...draft, note }, 'en-US');
        return entryNote.endsWith('(17.50 GBP)') && countCodePoints(entryNote) <= 200;
      }
    );

    fc.assert(property, { seed: 1 });
  });
});
