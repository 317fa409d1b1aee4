import { describe, expect, it } from 'vitest';

import { findCurrencies } from '@/server/smart/common/currencies';

describe('findCurrencies', () => {
  it.each([
    ['EUR12.00', 'USD', 'en-US', 'EUR'],
    ['£5', 'USD', 'en-US', 'GBP'],
    ['R$ 5,00', 'USD', 'en-US', 'BRL'],
    ['$5', 'CAD', 'en-US', 'CAD'],
    ['$5', 'EUR', 'es-MX', 'MXN'],
    ['¥500', 'EUR', 'zh-CN', 'CNY'],
    ['50 kr', 'NOK', 'en-US', 'NOK'],
    ['Rs.500', 'PKR', 'en-PK', 'PKR'],
    ['R 50', 'ZAR', 'en-ZA', 'ZAR'],
  ])('resolves %j with a %s ledger in %s to %s', (text, currency, locale, expected) => {
    expect(findCurrencies(text, { currency, locale })).toMatchObject([{ currency: expected, isGuess: false }]);
  });

  it('marks a shared symbol as a guess when neither the ledger nor the locale selects a currency', () => {
    expect(findCurrencies('$5', { currency: 'EUR', locale: 'de-DE' })).toMatchObject([
      { currency: 'USD', isGuess: true },
    ]);
  });

  it.each(['TOP UP', 'try 5', 'Europe', 'Toys R Us'])('finds no currency in %j', (text) => {
    expect(findCurrencies(text, { currency: 'USD', locale: 'en-US' })).toEqual([]);
  });
});
