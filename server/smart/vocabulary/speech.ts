/** The index is the value. */
export const SMALL_NUMBER_WORDS: readonly string[] =
  `zero one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);

/** From 20 to 90. */
export const TENS_WORDS: readonly string[] = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

export const SCALE_WORDS: Readonly<Record<string, number>> = {
  hundred: 100,
  thousand: 1000,
  grand: 1000,
  lakh: 100_000,
  million: 1_000_000,
};

export const NUMBER_HOMOPHONES: Readonly<Record<string, string>> = {
  won: 'one',
  to: 'two',
  too: 'two',
  for: 'four',
  ate: 'eight',
};

export const CURRENCY_WORDS: readonly string[] =
  'dollars dollar bucks euros euro pounds pound quid rupees pesos yen yuan'.split(' ');

export const CENT_WORDS: readonly string[] = ['cents', 'cent', 'pence'];

/** Currencies with decimals that prices do not use, so that "two fifty" is 250. */
export const WHOLE_UNIT_CURRENCIES: readonly string[] =
  'INR PKR LKR NPR BDT NGN KES TZS PHP THB IDR TWD HUF CZK RUB COP ARS'.split(' ');

/** Words that tell an expense from income. "Won" and "sent" are omitted, because they sound like "one" and "cent". */
export const DIRECTION_WORDS: readonly string[] = 'spent paid bought cost received earned sold refund salary'.split(
  ' '
);

/** Words that are likely in a spoken entry, in addition to numbers, days and the keywords of notes and categories. */
export const COMMON_ENTRY_WORDS = `point, oh, gas, ticket, tickets, groceries, coffees, beers, drinks, snacks, book, haircut,
  flowers, subscription, membership, repair, fare, ride, laundry, milk, bread, wine, tip, work, home, new, birthday, airport,
  monday, tuesday, wednesday, thursday, friday, saturday, sunday, ago, pizza, pharmacy, freelance`;
