import type { Catalog } from '../types';

export const home: Catalog['home'] = {
  recentEntries: 'Letzte Einträge',
  openHistory: 'Verlauf öffnen',
  noEntries: 'Noch keine Einträge – erfasse deinen ersten.',
  monthNet: 'Saldo im Monat',
  monthIncome: 'Einnahmen im Monat',
};
