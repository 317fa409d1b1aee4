import type { Catalog } from '../types';

export const history: Catalog['history'] = {
  title: 'Verlauf',
  searchPlaceholder: 'Notiz, Kategorie, Betrag',
  clearSearch: 'Suche leeren',
  clearFilters: 'Alle Einträge zeigen',
  empty: 'Noch keine Einträge – erfasse deinen ersten.',
  noMatch: 'Keine passenden Einträge.',
  emptyDay: 'An diesem Tag wurde nichts erfasst.',
  addOnDay: 'Eintrag am {{day}} hinzufügen',
  filters: {
    dates: 'Zeitraum',
    allTypes: 'Ausgaben und Einnahmen',
    allCategories: 'Alle Kategorien',
    allDates: 'Gesamter Zeitraum',
    week: 'Diese Woche',
    month: 'Dieser Monat',
    year: 'Dieses Jahr',
    from: 'Von',
    to: 'Bis',
    apply: 'Einträge zeigen',
    reversedRange: 'Das Ende darf nicht vor dem Anfang liegen.',
  },
};
