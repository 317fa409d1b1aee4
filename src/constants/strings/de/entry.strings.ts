import type { Catalog } from '../types';

export const entry: Catalog['entry'] = {
  add: 'Eintrag hinzufügen',
  newTitle: 'Neuer Eintrag',
  editTitle: 'Eintrag bearbeiten',
  notePlaceholder: 'Wofür war es?',
  suggestions: 'Frühere Notizen',
  marks: {
    photo: 'mit Foto',
    repeat: 'wiederholt sich',
  },
  errors: {
    categoryRequired: 'Wähle eine Kategorie.',
    tooFarAhead: 'Der Zeitpunkt darf höchstens 1 Tag in der Zukunft liegen.',
  },
  delete: {
    action: 'Eintrag löschen',
    title: 'Diesen Eintrag löschen?',
    message: 'Er zählt dann nicht mehr für Ziele, Budgets und Berichte.',
    done: 'Eintrag gelöscht.',
  },
};
