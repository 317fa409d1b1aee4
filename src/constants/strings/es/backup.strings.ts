import type { Catalog } from '../types';

export const backup: Catalog['backup'] = {
  create: {
    title: 'Hacer una copia',
    text: 'Un archivo con todos tus libros, movimientos, presupuestos, metas y fotos. No necesitas cuenta.',
    action: 'Crear copia',
    progress: 'Creando la copia',
    done: 'La copia está lista. Guárdala fuera de este dispositivo, en un lugar privado: no está cifrada.',
    missingPhotos_one: '{{count, number}} foto está solo en tu cuenta, no en este dispositivo, y no se incluye.',
    missingPhotos_other: '{{count, number}} fotos están solo en tu cuenta, no en este dispositivo, y no se incluyen.',
  },
  pick: {
    title: 'Restaurar',
    text: 'Trae una copia a este dispositivo. Verás qué contiene antes de que cambie nada.',
    action: 'Elegir un archivo',
    progress: 'Comprobando el archivo',
  },
  preview: {
    title: 'En esta copia',
    createdAt: 'Creada',
    entries_one: '{{count, number}} movimiento',
    entries_other: '{{count, number}} movimientos',
    goals_one: '{{count, number}} meta',
    goals_other: '{{count, number}} metas',
    photos_one: '{{count, number}} foto',
    photos_other: '{{count, number}} fotos',
    mergeRule:
      'La copia se combina con lo que hay en este dispositivo. Si un elemento está en ambos, se queda la versión más reciente.',
    recover: 'Recuperar lo eliminado',
    deletedSince_one: 'Se eliminó {{count, number}} elemento después de esta copia.',
    deletedSince_other: 'Se eliminaron {{count, number}} elementos después de esta copia.',
  },
  restore: {
    action: 'Restaurar copia',
    progress: 'Restaurando',
    done: 'La copia se restauró.',
  },
  errors: {
    notBackup: 'Este archivo no es una copia de Dreamward.',
    newerVersion: 'Esta copia es de una versión más reciente de Dreamward. Actualiza la app e inténtalo de nuevo.',
    truncated: 'Esta copia está incompleta. Cópiala o descárgala de nuevo.',
    damaged: 'Esta copia está dañada. Prueba con otra.',
    storage: 'No funcionó. Comprueba que haya espacio libre e inténtalo de nuevo.',
    unchanged: 'No cambió nada en este dispositivo.',
  },
};
