import type { Catalog } from '../types';

export const currencies: Catalog['currencies'] = {
  searchPlaceholder: 'Nom ou code',
  noMatch: 'Aucune devise trouvée. Essayez son code à trois lettres.',
};
