import type { Catalog } from '../types';

export const repeats: Catalog['repeats'] = {
  title: 'Wiederholungen',
  label: 'Wiederholen',
  frequencies: {
    never: 'Nie',
    weekly: 'Wöchentlich',
    biweekly: 'Alle zwei Wochen',
    monthly: 'Monatlich',
    yearly: 'Jährlich',
  },
  new: 'Neue Wiederholung',
  editTitle: 'Wiederholung ändern',
  empty: 'Miete, Gehalt, Abos: einmal einrichten, dann erfassen sie sich selbst.',
  next: 'Wieder am {{day}}',
  suspended: 'Pausiert, bis VIP wieder aktiv ist',
  nextDay: 'Nächstes Datum',
  catchUp_one: 'Fügt bis heute {{count, number}} weiteren Eintrag hinzu.',
  catchUp_other: 'Fügt bis heute {{count, number}} weitere Einträge hinzu.',
  endDay: 'Enddatum',
  addEndDay: 'Enddatum festlegen',
  removeEndDay: 'Enddatum entfernen',
  futureOnly: 'Änderungen gelten ab dem nächsten Datum. Bisherige Einträge bleiben, wie sie sind.',
  occurrence: {
    message: 'Dieser Eintrag gehört zu einer Wiederholung. Änderungen gelten nur für ihn.',
    unconfirmed: 'Er wurde automatisch angelegt. Bestätige ihn, damit er für deine Serie zählt.',
    confirm: 'Bestätigen',
    manage: 'Wiederholungen verwalten',
  },
  stop: {
    action: 'Nicht mehr wiederholen',
    title: 'Wiederholung beenden?',
    message: 'Es kommen keine Einträge mehr hinzu. Bisherige bleiben erhalten.',
    confirm: 'Beenden',
  },
  errors: {
    endBeforeNext: 'Wähle den {{day}} oder später, sonst wiederholt sich nichts.',
    nextNotInFuture: 'Wähle einen Tag nach heute.',
  },
};
