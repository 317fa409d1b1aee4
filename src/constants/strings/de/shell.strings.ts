import type { Catalog } from '../types';

export const shell: Catalog['shell'] = {
  appName: 'Dreamward',
  tabs: {
    home: 'Start',
    reports: 'Berichte',
    budgets: 'Budgets',
    settings: 'Einstellungen',
  },
  notFound: {
    title: 'Nicht gefunden',
    message: 'Diese Seite gibt es nicht, oder sie wurde gelöscht.',
    action: 'Zur Startseite',
  },
  recovery: {
    crash: {
      title: 'Etwas ist schiefgelaufen',
      detail: 'Alles Gespeicherte ist weiterhin auf diesem Gerät.',
    },
    openFailed: {
      title: 'Deine Daten konnten nicht geöffnet werden',
      detail: 'Es wurde nichts gelöscht. Prüfe den freien Speicher und versuche es erneut.',
    },
    newerData: {
      title: 'Aktualisiere Dreamward, um fortzufahren',
      detail: 'Deine Daten stammen von einer neueren Version. Es wurde nichts gelöscht.',
    },
    otherTab: {
      title: 'Dreamward ist in einem anderen Tab geöffnet',
      detail: 'Schließe den anderen Tab, dann geht es hier weiter.',
    },
  },
};
