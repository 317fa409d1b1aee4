import type { Catalog } from '../types';

export const validation: Catalog['validation'] = {
  nameRequired: 'Gib einen Namen ein.',
  tooLong: 'Verwende höchstens {{maxLength}} Zeichen.',
  amount: {
    empty: 'Gib einen Betrag ein.',
    invalid: 'Gib eine Zahl ein, zum Beispiel {{example}}.',
    ambiguous: 'Das ist nicht eindeutig. Lass das Tausendertrennzeichen weg, zum Beispiel {{example}}.',
    tooManyDecimals: 'Verwende höchstens {{digits}} Nachkommastellen.',
    noDecimals: 'Beträge in {{currency}} haben keine Nachkommastellen.',
    tooSmall: 'Gib mindestens {{minimum}} ein.',
    tooLarge: 'Gib höchstens {{maximum}} ein.',
  },
};
