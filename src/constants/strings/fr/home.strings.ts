import type { Catalog } from '../types';

export const home: Catalog['home'] = {
  addEntry: 'Ajouter une opération',
  recentEntries: 'Dernières opérations',
  noEntries: 'Aucune opération pour l’instant : notez la première.',
  spentToday: 'Dépensé aujourd’hui',
  monthIncome: 'Revenus du mois',
};
