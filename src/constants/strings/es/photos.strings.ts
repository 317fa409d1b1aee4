import type { Catalog } from '../types';

export const photos: Catalog['photos'] = {
  label: 'Foto',
  add: 'Añadir foto',
  view: 'Ver foto',
  replace: 'Cambiar foto',
  remove: 'Quitar foto',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  sources: {
    camera: 'Hacer una foto',
    gallery: 'Elegir de la galería',
  },
  preparing: 'Preparando la foto…',
  notSynced: 'Esta foto aún no ha llegado. Aparecerá cuando ambos dispositivos se sincronicen.',
  unreadable: 'No se pudo abrir esa foto. Prueba con otra.',
  permissions: {
    camera:
      'Dreamward necesita la cámara para hacer fotos. Permítela en los ajustes del dispositivo o elige una foto de la galería.',
    microphone: 'Dreamward necesita el micrófono para oír tu movimiento. Permítelo en los ajustes del dispositivo.',
    openSettings: 'Abrir ajustes',
    browserHint: 'En un navegador, está en los ajustes del sitio, junto a la dirección.',
  },
};
