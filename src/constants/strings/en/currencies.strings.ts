export const currencies = {
  searchPlaceholder: 'Name or code',
  noMatch: 'No currency matches. Try its three-letter code.',
  noAmounts: 'This ledger has no amounts yet, so you can change its currency freely.',
  notConverted:
    'Changing the currency only changes the label. Every amount keeps its number, and no exchange rate is applied.',
  preview: 'Preview',
  before: 'Now',
  after: 'After',
  affected_one: '{{count, number}} amount in this ledger will be shown in {{currency}}, without conversion.',
  affected_other: '{{count, number}} amounts in this ledger will be shown in {{currency}}, without conversion.',
  blocked: {
    tooManyDecimals_one: '{{count, number}} amount, {{example}}, has more decimal places than {{currency}} allows.',
    tooManyDecimals_other:
      '{{count, number}} amounts, such as {{example}}, have more decimal places than {{currency}} allows.',
    tooLarge_one: '{{count, number}} amount, {{example}}, is larger than {{currency}} allows.',
    tooLarge_other: '{{count, number}} amounts, such as {{example}}, are larger than {{currency}} allows.',
    advice: 'Amounts are never rounded or cut. Edit them first, or use a separate ledger for {{currency}}.',
  },
  relabel: 'Relabel as {{currency}}',
  changed: 'This ledger now uses {{currency}}.',
};
