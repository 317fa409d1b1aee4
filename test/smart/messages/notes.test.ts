import { describe, expect, it } from 'vitest';

import { readAmounts, readDays, readPaste } from './readPaste';

it('gives one draft for each item of a list', () => {
  expect(readPaste('metro 5, lunch 40, fruit 35').drafts).toMatchObject([
    { merchant: 'metro', amountMinor: 500, categoryKey: 'transport', warnings: [] },
    { merchant: 'lunch', amountMinor: 4000, categoryKey: 'food', warnings: [] },
    { merchant: 'fruit', amountMinor: 3500, categoryKey: 'food', warnings: [] },
  ]);
});

it.each([
  ['lunch 12.50', ['amount']],
  ['lunch 1200.00', []],
  ['lunch 1,200', []],
])('gives "%s" in a ledger without decimals the warnings %j', (text, warnings) => {
  expect(readPaste(text, { currency: 'JPY' }).drafts).toMatchObject([{ warnings }]);
});

it.each([
  'bus 3 soup 8',
  '3 bus 8 soup',
  'bus 3\nsoup 8',
  '1. bus 3\n2. soup 8',
  '- bus: 3\n- soup: 8',
  'spent $3 on the bus and $8 on soup',
  '公交3，汤8',
])('separates the items of "%s"', (text) => {
  expect(readAmounts(text)).toEqual([-300, -800]);
});

it.each([
  '3 bagels 9',
  '3 bagels for $9',
  '3 bagels, $9',
  '2 kg apples 9',
  'bus 42 9',
  '3 bagels 3 each total 9',
  '3个面包9',
])('does not take the count in "%s" for a price', (text) => {
  expect(readAmounts(text)).toEqual([-900]);
});

it.each([
  ['laptop 1.2k', -120_000],
  ['pain 2€40', -240],
  ['Kaffee 3,80', -380],
  ['salary 2,400', 240_000],
  ['got 30 from Noor', 3000],
  ['got stamps for 30', -3000],
  ['income tax 30', -3000],
  ['30 from Noor', 3000],
  ['+30 tutoring', 3000],
])('reads "%s" as %i', (text, amount) => {
  expect(readAmounts(text)).toEqual([amount]);
});

it('applies a verb to the items that "and" joins', () => {
  expect(readAmounts('earned 40 from tutoring and 15 from dog walking')).toEqual([4000, 1500]);
});

it('describes an item without its verb, price and day', () => {
  expect(readPaste('I spent 11 on fish and chips yesterday').drafts).toMatchObject([{ merchant: 'fish and chips' }]);
});

it('warns about a number that may not be a price', () => {
  expect(readPaste('see you at 7').drafts).toMatchObject([{ warnings: ['amount'] }]);
});

it('warns about a price that may be that of one unit', () => {
  expect(readPaste('3 x 2.50 bagels').drafts).toMatchObject([{ warnings: ['amount'] }]);
});

it.each(['bus 3\nsoup 8\ntotal 11', 'bus 3, soup 8, total 11'])('skips the total of "%s"', (text) => {
  expect(readPaste(text)).toMatchObject({
    drafts: [{ amountMinor: 300 }, { amountMinor: 800 }],
    skipped: [{ reason: 'summary' }],
  });
});

it('lists a line without a price as skipped', () => {
  expect(readPaste('bus 3\nsoup').skipped).toEqual([{ text: 'soup', reason: 'missingAmount' }]);
});

describe('day, when today is Wednesday 17 June', () => {
  it.each([
    ['lunch 12.50 yesterday', 16],
    ['lunch 12 the day before yesterday', 15],
    ['lunch 12 three days ago', 14],
    ['lunch 12 on Wednesday', 17],
    ['lunch 12 last Wednesday', 10],
    ['lunch 12 Jun 3', 3],
    ['cena 12 anoche', 16],
    ['cena 12 hace 4 días', 13],
    ['vorgestern Kino 12', 15],
    ['Kino 12 am Freitag', 12],
    ['repas 12 avant-hier', 15],
    ['repas 12 il y a une semaine', 10],
    ['一昨日ランチ900円', 15],
    ['先週の月曜日ランチ900円', 8],
    ['昨天午饭30', 16],
    ['上周二午饭30', 9],
  ])('reads "%s" as June %i', (text, dayOfMonth) => {
    expect(readDays(text)).toEqual([`2026-06-${String(dayOfMonth).padStart(2, '0')}`]);
  });

  it('applies a heading to the lines below it', () => {
    expect(readDays('Monday\nbus 3\nsoup 8\nToday\ntea 2')).toEqual(['2026-06-15', '2026-06-15', '2026-06-17']);
  });

  it('does not apply the day of one item to the next', () => {
    expect(readDays('bus 3 yesterday, soup 8')).toEqual(['2026-06-16', '2026-06-17']);
  });

  it('keeps a stated time', () => {
    expect(readPaste('taxi 14 yesterday 9:30pm').drafts).toMatchObject([{ occurredAt: '2026-06-16T21:30:00-04:00' }]);
  });
});
