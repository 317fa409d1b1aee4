import type { Catalog } from '../types';

export const settings: Catalog['settings'] = {
  sections: {
    account: 'Tarif und Konto',
    ledger: 'Buch',
    preferences: 'Allgemein',
    data: 'Deine Daten',
  },
  plan: {
    free: 'Gratis-Tarif',
    vip: 'Dreamward VIP',
    upgrade: 'Entdecke, was VIP bietet',
    activeUntil: 'Aktiv bis {{date}}',
    endedOn: 'VIP endete am {{date}}',
  },
  categories: {
    label: 'Kategorien',
    caption: 'Anlegen, umbenennen, archivieren',
  },
  goals: {
    label: 'Ziele',
    caption: 'Aktiv, beendet und archiviert',
  },
  repeats: {
    label: 'Wiederholungen',
    caption: 'Miete, Gehalt, Abos',
  },
  reminder: {
    label: 'Tägliche Erinnerung',
    caption: 'Nur an Tagen ohne Eintrag',
  },
  themes: {
    label: 'Designs',
    caption: 'Hell, dunkel und Farben',
  },
  language: {
    label: 'Sprache',
    device: 'Wie auf dem Gerät',
  },
  backup: {
    label: 'Datensicherung',
    caption: 'Alle Bücher und Fotos in einer Datei',
  },
  version: 'Dreamward {{version}}',
};
