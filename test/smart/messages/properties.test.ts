import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseResultSchema, SMART_LIMITS } from '@/core/api/smart';

import { readAmounts, readPaste } from './readPaste';

const FRAGMENTS = [
  '$',
  'Rs.',
  ' EUR',
  '万',
  '0',
  '12',
  '1,250',
  '.50',
  '03/04',
  '29 Feb',
  '10:30',
  'debited',
  'refund',
  'balance',
  'total',
  'card',
  'yesterday',
  'and',
  'at',
  'OTP',
  ' ',
  ' ',
  ',',
  '-',
  '\n',
  '\n\n',
  '午饭',
  '😀',
];

it('returns a valid result for any text', () => {
  const fragment = fc.oneof(
    { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 8 },
    fc.string({ unit: 'binary', maxLength: 4 })
  );
  const text = fc.string({ unit: fragment, maxLength: 40, size: 'max' });
  const options = fc.record({
    locale: fc.constantFrom('en-US', 'de-DE', 'ja-JP', '??'),
    currency: fc.constantFrom('USD', 'JPY', 'BHD'),
  });
  fc.assert(
    fc.property(text, options, (paste, pasteOptions) => {
      expect(parseResultSchema.safeParse(readPaste(paste, pasteOptions)).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 200 }
  );
});

it('reads back any amount in the number format of any locale', () => {
  const locale = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'pt-BR');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999_999 }), locale, (amountMinor, bankLocale) => {
      const amount = (amountMinor / 100).toLocaleString(bankLocale, { style: 'currency', currency: 'EUR' });
      expect(readAmounts(`Card 7031 charged ${amount} at Kiosk. Bal EUR 90.00`)).toEqual([-amountMinor]);
    }),
    { seed: 1, numRuns: 100 }
  );
});

it.each(['1', '1,', '$', 'x', ' ', 'Subtotal $1\n\n', 'Card 7031 charged $5 on 1/2/26 '])(
  'finishes a text of the maximum length that repeats %j',
  (unit) => {
    const result = readPaste(unit.repeat(SMART_LIMITS.maxTextLength / unit.length));
    expect(parseResultSchema.safeParse(result).error).toBeUndefined();
  }
);

it('refuses a text over the maximum length', () => {
  expect(() => readPaste('x'.repeat(SMART_LIMITS.maxTextLength + 1))).toThrow(
    expect.objectContaining({ code: 'text_too_long' })
  );
});
