import type { Catalog } from '../types';

export const home: Catalog['home'] = {
  addEntry: 'Eintrag hinzufügen',
  recentEntries: 'Letzte Einträge',
  noEntries: 'Noch keine Einträge – erfasse deinen ersten.',
  spentToday: 'Heute ausgegeben',
  monthIncome: 'Einnahmen im Monat',
};
