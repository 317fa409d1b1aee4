import type { Catalog } from '../types';

export const account: Catalog['account'] = {
  title: 'Konto',
  signedIn: 'Angemeldet',
  unavailable: {
    title: 'Der Abgleich ist in dieser Version nicht verfügbar',
    detail: 'Deine Daten bleiben auf diesem Gerät. Mit einem Backup überträgst du sie auf ein anderes.',
  },
  signedOut: {
    caption: 'Anmelden und Geräte abgleichen',
    heading: 'Kein Eintrag geht verloren',
    description: 'Ein Konto ist kostenlos und freiwillig. Dreamward funktioniert auch ohne.',
    devices: {
      label: 'Auf jedem Gerät gleich',
      caption: 'Bücher, Ziele, Budgets und Fotos',
    },
    recovery: {
      label: 'Sicher, auch wenn das Handy weg ist',
      caption: 'Auf dem neuen anmelden und weitermachen',
    },
    offline: {
      label: 'Funktioniert weiter offline',
      caption: 'Änderungen folgen, sobald du online bist',
    },
    expired: 'Du wurdest abgemeldet. Deine Daten sind weiter auf diesem Gerät.',
    owner: 'Die Daten auf diesem Gerät gehören zu {{email}}. Melde dich mit dieser Adresse an, um sie abzugleichen.',
  },
  sync: {
    title: 'Abgleich',
    syncNow: 'Jetzt abgleichen',
    lastSync: 'Letzter Abgleich',
    lastSyncTime: '{{day}}, {{time}}',
    never: 'Noch nie',
    pendingChanges: 'Offene Änderungen',
    none: 'Keine',
    pendingCount_one: '{{count, number}} Änderung ist nur auf diesem Gerät',
    pendingCount_other: '{{count, number}} Änderungen sind nur auf diesem Gerät',
    received: 'Empfangene Elemente: {{total, number}}',
  },
  status: {
    synced: 'Alles aktuell',
    syncing: 'Abgleich läuft …',
    pending: 'Wartet auf Abgleich',
    offline: 'Offline',
    failed: 'Abgleich nicht möglich',
    rejected: 'Einige Änderungen abgelehnt',
  },
  statusDetail: {
    synced: 'Alles ist in deinem Konto gespeichert.',
    syncing: 'Du kannst die App weiter nutzen.',
    pending: 'Deine Änderungen sind auf diesem Gerät gespeichert.',
    offline: 'Es geht weiter, sobald du wieder online bist.',
    failed: 'Nichts ist verloren, wir versuchen es weiter.',
    rejected: 'Sie bleiben auf diesem Gerät. Alles andere ist aktuell.',
  },
  rejections: {
    title: 'Vom Server abgelehnt',
    untitled: 'Ohne Namen',
  },
  firstSync: {
    heading: 'Deine Daten werden geladen',
    description: 'Deine Bücher und Ziele sind auf dem Weg zu diesem Gerät.',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Deine Daten bleiben auf diesem Gerät. Sie werden erst wieder abgeglichen, wenn du dich mit diesem Konto anmeldest.',
    pendingDetail: 'Bis dahin fehlen deine letzten Änderungen auf deinen anderen Geräten.',
  },
  deletion: {
    action: 'Konto löschen',
    title: 'Konto löschen?',
    message:
      'Alle deine Daten und Fotos werden vom Server gelöscht und alle Geräte abgemeldet. Das lässt sich nicht rückgängig machen.',
    field: 'Zum Bestätigen {{word}} eingeben',
    confirm: 'Endgültig löschen',
    failed: 'Das Löschen wurde nicht bestätigt. Prüfe deine Verbindung und versuche es noch einmal.',
    signedOut: 'Du wurdest abgemeldet. Melde dich erneut an, um dein Konto zu löschen.',
  },
  erase: {
    title: 'Dein Konto ist gelöscht',
    message:
      'Deine Bücher sind noch auf diesem Gerät. Du kannst sie ohne Konto weiter nutzen oder ebenfalls endgültig löschen.',
    confirm: 'Daten auf dem Gerät löschen',
    keep: 'Daten behalten',
  },
  earlierData: {
    title: 'Frühere Daten gefunden',
    message:
      'Auf diesem Gerät liegen Bücher eines früheren Kontos mit der Adresse {{email}}. Übernimmst du sie, werden sie in dieses Konto hochgeladen.',
    add: 'In dieses Konto übernehmen',
    later: 'Später fragen',
    erase: 'Frühere Daten löschen',
    eraseMessage: 'Das ist vielleicht die einzige Kopie dieser Bücher. Das Löschen lässt sich nicht rückgängig machen.',
  },
  defaultLedger: {
    title: 'Wähle dein Standardbuch',
    message:
      'Diese Bücher lassen sich nicht zusammenführen, daher bleiben alle erhalten. Ohne VIP kannst du das Standardbuch bearbeiten und die anderen ansehen oder exportieren.',
  },
};
