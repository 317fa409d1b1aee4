import type { Catalog } from '../types';

export const history: Catalog['history'] = {
  title: 'Historique',
  searchPlaceholder: 'Note, catégorie ou montant',
  clearSearch: 'Effacer la recherche',
  clearFilters: 'Voir toutes les opérations',
  empty: 'Aucune opération pour l’instant : notez la première.',
  noMatch: 'Aucune opération ne correspond.',
  emptyDay: 'Rien n’a été noté ce jour-là.',
  addOnDay: 'Ajouter une opération le {{day}}',
  filters: {
    dates: 'Dates',
    allTypes: 'Dépenses et revenus',
    allCategories: 'Toutes les catégories',
    allDates: 'Toutes les dates',
    week: 'Cette semaine',
    month: 'Ce mois-ci',
    year: 'Cette année',
    from: 'Du',
    to: 'Au',
    apply: 'Voir les opérations',
    reversedRange: 'La fin ne peut pas précéder le début.',
  },
};
