import type { Catalog } from '../types';

export const photos: Catalog['photos'] = {
  label: 'Foto',
  add: 'Foto hinzufügen',
  view: 'Foto ansehen',
  replace: 'Foto ersetzen',
  remove: 'Foto entfernen',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  sources: {
    camera: 'Foto aufnehmen',
    gallery: 'Aus Galerie wählen',
  },
  preparing: 'Foto wird vorbereitet …',
  notSynced: 'Dieses Foto ist noch nicht da. Es erscheint, sobald beide Geräte synchronisiert sind.',
  unreadable: 'Das Foto ließ sich nicht öffnen. Versuche ein anderes.',
  permissions: {
    camera:
      'Dreamward braucht die Kamera, um ein Foto aufzunehmen. Erlaube sie in den Geräteeinstellungen oder wähle ein Foto aus der Galerie.',
    microphone: 'Dreamward braucht das Mikrofon, um deinen Eintrag zu hören. Erlaube es in den Geräteeinstellungen.',
    openSettings: 'Einstellungen öffnen',
    browserHint: 'Im Browser findest du das in den Website-Einstellungen neben der Adresse.',
  },
};
