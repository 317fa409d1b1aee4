export const validation = {
  nameRequired: 'Enter a name.',
  tooLong: 'Use at most {{maxLength}} characters.',
  amount: {
    empty: 'Enter an amount.',
    invalid: 'Enter a number, like {{example}}.',
    ambiguous: 'That could mean two amounts. Leave out the thousands separator, like {{example}}.',
    tooManyDecimals: 'Use at most {{digits}} decimal places.',
    noDecimals: '{{currency}} amounts have no decimal places.',
    tooSmall: 'Enter at least {{minimum}}.',
    tooLarge: 'Enter at most {{maximum}}.',
  },
};
