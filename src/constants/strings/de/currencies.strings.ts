import type { Catalog } from '../types';

export const currencies: Catalog['currencies'] = {
  searchPlaceholder: 'Name oder Code',
  noMatch: 'Keine Währung gefunden. Versuche den dreistelligen Code.',
};
