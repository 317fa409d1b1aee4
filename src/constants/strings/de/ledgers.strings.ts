import type { Catalog } from '../types';

export const ledgers: Catalog['ledgers'] = {
  title: 'Bücher',
  description: 'Jedes Buch hat seine eigene Währung, Einträge, Budgets und Ziele.',
  switcher: {
    label: 'Buch: {{name}}',
    readOnlyLabel: 'Buch: {{name}}, nur lesbar',
    title: 'Buch wechseln',
    manage: 'Bücher verwalten',
  },
  default: 'Standard',
  current: 'Geöffnet',
  readOnly: 'Nur lesbar',
  archived: 'Archiviert',
  create: 'Buch anlegen',
  newTitle: 'Neues Buch',
  namePlaceholder: 'Reisen, Haushalt, Nebenjob …',
  nameTaken: 'Ein anderes Buch heißt schon so.',
  open: 'Öffnen',
  rename: 'Umbenennen',
  makeDefault: {
    label: 'Als Standard festlegen',
    caption: 'Das Standardbuch bleibt auch ohne VIP bearbeitbar.',
  },
  archiveCaption: 'Blendet es auf der Startseite aus. Nichts wird gelöscht.',
  limit: {
    free: 'Im Gratis-Tarif gibt es ein Buch, mit VIP bis zu {{limit}}.',
    lapsed: 'Ohne VIP lässt sich nur das Standardbuch bearbeiten. Die anderen kannst du ansehen und exportieren.',
    used: '{{used}} von {{limit}} Büchern genutzt',
    reached: 'Du hast die Grenze von {{limit}} Büchern erreicht. Archivierte zählen mit.',
  },
  export: {
    label: 'Als CSV exportieren',
    caption: 'Dieses Buch als Tabelle',
    empty: 'Dieses Buch hat noch keine Einträge zum Exportieren.',
  },
};
