import type { Catalog } from '../types';

export const validation: Catalog['validation'] = {
  nameRequired: 'Saisissez un nom.',
  tooLong: 'Utilisez au plus {{maxLength}} caractères.',
  amount: {
    empty: 'Saisissez un montant.',
    invalid: 'Saisissez un nombre, par exemple {{example}}.',
    ambiguous: 'Ce montant est ambigu. Omettez le séparateur de milliers, par exemple {{example}}.',
    tooManyDecimals: 'Utilisez au plus {{digits}} décimales.',
    noDecimals: 'Les montants en {{currency}} n’ont pas de décimales.',
    tooSmall: 'Saisissez au moins {{minimum}}.',
    tooLarge: 'Saisissez au plus {{maximum}}.',
  },
};
