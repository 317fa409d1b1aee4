import type { Catalog } from '../types';

export const currencies: Catalog['currencies'] = {
  searchPlaceholder: 'Nombre o código',
  noMatch: 'Ninguna moneda coincide. Prueba con su código de tres letras.',
  noAmounts: 'Este libro aún no tiene importes, así que puedes cambiar su moneda sin más.',
  notConverted:
    'Cambiar la moneda solo cambia la etiqueta. Cada importe conserva su cifra y no se aplica ningún tipo de cambio.',
  preview: 'Vista previa',
  before: 'Ahora',
  after: 'Después',
  affected_one: '{{count, number}} importe de este libro se mostrará en {{currency}}, sin conversión.',
  affected_other: '{{count, number}} importes de este libro se mostrarán en {{currency}}, sin conversión.',
  blocked: {
    tooManyDecimals_one: '{{count, number}} importe, {{example}}, tiene más decimales de los que admite {{currency}}.',
    tooManyDecimals_other:
      '{{count, number}} importes, como {{example}}, tienen más decimales de los que admite {{currency}}.',
    tooLarge_one: '{{count, number}} importe, {{example}}, supera el máximo en {{currency}}.',
    tooLarge_other: '{{count, number}} importes, como {{example}}, superan el máximo en {{currency}}.',
    advice: 'Los importes nunca se redondean ni se recortan. Edítalos antes o usa otro libro para {{currency}}.',
  },
  relabel: 'Reetiquetar como {{currency}}',
  changed: 'Este libro ahora usa {{currency}}.',
};
