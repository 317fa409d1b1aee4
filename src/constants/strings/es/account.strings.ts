import type { Catalog } from '../types';

export const account: Catalog['account'] = {
  title: 'Cuenta',
  signedIn: 'Sesión iniciada',
  unavailable: {
    title: 'La sincronización no está disponible en esta versión',
    detail: 'Tus datos se quedan en este dispositivo. Usa una copia de seguridad para pasarlos a otro.',
  },
  signedOut: {
    caption: 'Inicia sesión para sincronizar',
    heading: 'No pierdas ningún movimiento',
    description: 'La cuenta es gratuita y opcional. Dreamward también funciona sin ella.',
    devices: {
      label: 'Igual en todos tus dispositivos',
      caption: 'Libros, metas, presupuestos y fotos',
    },
    recovery: {
      label: 'A salvo si pierdes el teléfono',
      caption: 'Inicia sesión en otro y continúa',
    },
    offline: {
      label: 'Sigue funcionando sin conexión',
      caption: 'Los cambios se sincronizan al reconectar',
    },
    expired: 'Se cerró tu sesión. Tus datos siguen en este dispositivo.',
    owner: 'Los datos de este dispositivo son de {{email}}. Inicia sesión con esa dirección para sincronizarlos.',
  },
  sync: {
    title: 'Sincronización',
    syncNow: 'Sincronizar ahora',
    lastSync: 'Última sincronización',
    lastSyncTime: '{{day}}, {{time}}',
    never: 'Todavía no',
    pendingChanges: 'Cambios pendientes',
    none: 'Ninguno',
    pendingCount_one: '{{count, number}} cambio está solo en este dispositivo',
    pendingCount_other: '{{count, number}} cambios están solo en este dispositivo',
    received: 'Elementos recibidos: {{total, number}}',
  },
  status: {
    synced: 'Sincronizado',
    syncing: 'Sincronizando…',
    pending: 'Pendiente de sincronizar',
    offline: 'Sin conexión',
    failed: 'No se pudo sincronizar',
    rejected: 'Algunos cambios no se aceptaron',
  },
  statusDetail: {
    synced: 'Todo está guardado en tu cuenta.',
    syncing: 'Puedes seguir usando la app.',
    pending: 'Tus cambios están guardados en este dispositivo.',
    offline: 'Se sincronizará cuando vuelvas a tener conexión.',
    failed: 'No se perdió nada y seguiremos intentándolo.',
    rejected: 'Se quedan en este dispositivo. Todo lo demás está sincronizado.',
  },
  rejections: {
    title: 'No aceptado por el servidor',
    untitled: 'Elemento sin nombre',
  },
  firstSync: {
    heading: 'Obteniendo tus datos',
    description: 'Tus libros y metas están llegando a este dispositivo.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Tus datos se quedan en este dispositivo. No se sincronizarán hasta que vuelvas a entrar en esta cuenta.',
    pendingDetail: 'Hasta entonces, tus otros dispositivos no tendrán tus últimos cambios.',
  },
  deletion: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    message:
      'Todos tus datos y fotos se eliminan del servidor y se cierra la sesión en todos los dispositivos. No se puede deshacer.',
    field: 'Escribe {{word}} para confirmar',
    confirm: 'Eliminar para siempre',
    failed: 'No se pudo confirmar la eliminación. Revisa tu conexión e inténtalo de nuevo.',
    signedOut: 'Se cerró tu sesión. Vuelve a iniciarla para eliminar tu cuenta.',
  },
  erase: {
    title: 'Tu cuenta se eliminó',
    message:
      'Tus libros siguen en este dispositivo. Puedes usarlos sin cuenta o borrarlos también. El borrado no se puede deshacer.',
    confirm: 'Borrar los datos del dispositivo',
    keep: 'Conservar mis datos',
  },
  earlierData: {
    title: 'Hay datos anteriores',
    message:
      'Este dispositivo tiene libros de una cuenta anterior con la dirección {{email}}. Si los añades, se subirán a esta cuenta.',
    add: 'Añadir a esta cuenta',
    later: 'Preguntar más tarde',
    erase: 'Borrar los datos anteriores',
    eraseMessage: 'Puede que sea la única copia de esos libros. El borrado no se puede deshacer.',
  },
  defaultLedger: {
    title: 'Elige tu libro principal',
    message:
      'Estos libros no se pueden combinar, así que se conservan todos. Sin VIP, puedes editar el principal y ver o exportar los demás.',
  },
};
