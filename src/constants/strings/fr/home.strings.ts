import type { Catalog } from '../types';

export const home: Catalog['home'] = {
  recentEntries: 'Dernières opérations',
  openHistory: 'Ouvrir l’historique',
  noEntries: 'Aucune opération pour l’instant : notez la première.',
  monthNet: 'Solde du mois',
  monthIncome: 'Revenus du mois',
};
