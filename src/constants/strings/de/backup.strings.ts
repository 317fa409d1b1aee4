import type { Catalog } from '../types';

export const backup: Catalog['backup'] = {
  create: {
    title: 'Sichern',
    text: 'Eine Datei mit allen Büchern, Einträgen, Budgets, Zielen und Fotos. Kein Konto nötig.',
    action: 'Sicherung erstellen',
    progress: 'Sicherung wird erstellt',
    done: 'Die Sicherung ist fertig. Bewahre sie außerhalb dieses Geräts geschützt auf: Sie ist nicht verschlüsselt.',
    missingPhotos_one: '{{count, number}} Foto liegt nur in deinem Konto, nicht auf diesem Gerät, und fehlt daher.',
    missingPhotos_other:
      '{{count, number}} Fotos liegen nur in deinem Konto, nicht auf diesem Gerät, und fehlen daher.',
  },
  pick: {
    title: 'Sicherung laden',
    text: 'Hole eine Sicherung auf dieses Gerät. Du siehst ihren Inhalt, bevor sich etwas ändert.',
    action: 'Datei auswählen',
    progress: 'Datei wird geprüft',
  },
  preview: {
    title: 'In dieser Sicherung',
    createdAt: 'Erstellt',
    entries_one: '{{count, number}} Eintrag',
    entries_other: '{{count, number}} Einträge',
    goals_one: '{{count, number}} Ziel',
    goals_other: '{{count, number}} Ziele',
    photos_one: '{{count, number}} Foto',
    photos_other: '{{count, number}} Fotos',
    mergeRule:
      'Die Sicherung wird mit den Daten auf diesem Gerät zusammengeführt. Gibt es etwas in beiden, bleibt die neuere Fassung.',
    recover: 'Gelöschtes zurückholen',
    deletedSince_one: '{{count, number}} Element wurde nach dieser Sicherung gelöscht.',
    deletedSince_other: '{{count, number}} Elemente wurden nach dieser Sicherung gelöscht.',
  },
  restore: {
    action: 'Wiederherstellen',
    progress: 'Wird wiederhergestellt',
    done: 'Die Sicherung wurde wiederhergestellt.',
  },
  errors: {
    notBackup: 'Diese Datei ist keine Dreamward-Sicherung.',
    newerVersion:
      'Diese Sicherung stammt von einer neueren Dreamward-Version. Aktualisiere die App und versuche es erneut.',
    truncated: 'Diese Sicherung ist unvollständig. Kopiere sie erneut oder lade sie noch einmal herunter.',
    damaged: 'Diese Sicherung ist beschädigt. Versuche es mit einer anderen Kopie.',
    storage: 'Das hat nicht geklappt. Prüfe den freien Speicher und versuche es erneut.',
    unchanged: 'Auf diesem Gerät wurde nichts geändert.',
  },
};
