import type { Catalog } from '../types';

export const photos: Catalog['photos'] = {
  label: 'Photo',
  add: 'Ajouter une photo',
  view: 'Voir la photo',
  replace: 'Remplacer la photo',
  remove: 'Retirer la photo',
  zoomIn: 'Agrandir',
  zoomOut: 'Réduire',
  sources: {
    camera: 'Prendre une photo',
    gallery: 'Choisir dans la galerie',
  },
  preparing: 'Préparation de la photo…',
  notSynced: 'Cette photo n’est pas encore arrivée. Elle apparaîtra une fois les deux appareils synchronisés.',
  unreadable: 'Impossible d’ouvrir cette photo. Essayez-en une autre.',
  permissions: {
    camera:
      'Dreamward a besoin de l’appareil photo. Autorisez-le dans les réglages de l’appareil ou choisissez une photo dans la galerie.',
    microphone:
      'Dreamward a besoin du micro pour entendre votre opération. Autorisez-le dans les réglages de l’appareil.',
    openSettings: 'Ouvrir les réglages',
    browserHint: 'Dans un navigateur, ouvrez les réglages du site, à côté de l’adresse.',
  },
};
