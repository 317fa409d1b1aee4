import type { Catalog } from '../types';

export const validation: Catalog['validation'] = {
  nameRequired: 'Escribe un nombre.',
  tooLong: 'Usa {{maxLength}} caracteres como máximo.',
  amount: {
    empty: 'Escribe un importe.',
    invalid: 'Escribe un número, como {{example}}.',
    ambiguous: 'Podría ser dos importes distintos. Omite el separador de miles, como en {{example}}.',
    tooManyDecimals: 'Usa {{digits}} decimales como máximo.',
    noDecimals: 'Los importes en {{currency}} no llevan decimales.',
    tooSmall: 'El mínimo es {{minimum}}.',
    tooLarge: 'El máximo es {{maximum}}.',
  },
};
