import type { Catalog } from '../types';

export const home: Catalog['home'] = {
  recentEntries: 'Letzte Einträge',
  noEntries: 'Noch keine Einträge – erfasse deinen ersten.',
  monthNet: 'Saldo im Monat',
  monthIncome: 'Einnahmen im Monat',
};
