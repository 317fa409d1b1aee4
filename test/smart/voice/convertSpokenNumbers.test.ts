import { describe, expect, it } from 'vitest';

import { convertSpokenNumbers, hasAmbiguousAmount } from '@/server/smart/voice/convertSpokenNumbers';

describe('convertSpokenNumbers', () => {
  it.each([
    ['twelve fifty', '12.50'],
    ['Thirty-four, ninety-five', '34.95'],
    ['six oh five', '6.05'],
    ['one twenty five fifty', '125.50'],
    ['a hundred and twenty', '120'],
    ['twenty five hundred', '2500'],
    ['twelve hundred fifty', '1250'],
    ['two hundred thousand, three hundred and six', '200306'],
    ['seven point two five', '7.25'],
    ['seven, point two, five', '7.25'],
    ['ten dollars for days ago', '10 dollars 4 days ago'],
    ['two point five thousand', '2500'],
    ['two and a half thousand', '2500'],
    ['three and a half dollars', '3.5 dollars'],
    ['nine dollars and five cents', '9.05 dollars'],
    ['nine euros twenty', '9.20 euros'],
    ['a dollar fifty', '1.50 dollar'],
    ['two hundred and fifty cents', '200.50'],
    ['sixty cents', '0.60'],
    ['thirty to dollars', '32 dollars'],
    ['five thousand for hundred', '5400'],
    ['pizza four thirty dollars', 'pizza for 30 dollars'],
    ['it came to forty dollars', 'it came to 40 dollars'],
    ['twenty for two tickets', '20 for 2 tickets'],
    ['taxi twenty two days ago', 'taxi 20 2 days ago'],
    ['$12.50', '$12.50'],
    ['soup 12 50', 'soup 12.50'],
    ['soup 12:50', 'soup 12.50'],
    ['soup at 12:50', 'soup at 12:50'],
  ])('converts "%s" to "%s"', (transcript, expected) => {
    expect(convertSpokenNumbers(transcript, 'USD')).toBe(expected);
  });

  it.each(['JPY', 'INR'])('reads a pair of numbers as hundreds in %s', (currency) => {
    expect(convertSpokenNumbers('two fifty', currency)).toBe('250');
  });
});

describe('hasAmbiguousAmount', () => {
  it.each(['soup 1250', 'tea for fifty'])('is true for "%s"', (transcript) => {
    expect(hasAmbiguousAmount(transcript)).toBe(true);
  });

  it.each(['soup $12.50', 'rent $1,250', 'rent 1200', 'shoes for fifty dollars', 'hat for twenty nine, fifty'])(
    'is false for "%s"',
    (transcript) => {
      expect(hasAmbiguousAmount(transcript)).toBe(false);
    }
  );
});
