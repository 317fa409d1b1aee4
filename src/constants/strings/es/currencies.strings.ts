import type { Catalog } from '../types';

export const currencies: Catalog['currencies'] = {
  searchPlaceholder: 'Nombre o código',
  noMatch: 'Ninguna moneda coincide. Prueba con su código de tres letras.',
};
