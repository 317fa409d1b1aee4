import type { Catalog } from '../types';

export const ledgers: Catalog['ledgers'] = {
  title: 'Libros',
  description: 'Cada libro tiene su moneda, sus movimientos, presupuestos y metas.',
  switcher: {
    label: 'Libro: {{name}}',
    readOnlyLabel: 'Libro: {{name}}, solo lectura',
    title: 'Cambiar de libro',
    manage: 'Gestionar libros',
  },
  default: 'Predeterminado',
  current: 'Abierto',
  readOnly: 'Solo lectura',
  archived: 'Archivados',
  create: 'Crear libro',
  newTitle: 'Nuevo libro',
  namePlaceholder: 'Viajes, Casa, Negocio…',
  nameTaken: 'Otro libro ya tiene este nombre.',
  open: 'Abrir',
  rename: 'Cambiar nombre',
  makeDefault: {
    label: 'Hacer predeterminado',
    caption: 'El libro predeterminado se puede editar sin VIP.',
  },
  archiveCaption: 'Lo oculta en Inicio. No se borra nada.',
  limit: {
    free: 'El plan gratuito incluye un libro. VIP incluye hasta {{limit}}.',
    lapsed: 'Sin VIP solo se puede editar el libro predeterminado. Puedes ver y exportar los demás.',
    used: '{{used}} de {{limit}} libros en uso',
    reached: 'Has alcanzado el límite de {{limit}} libros. Los archivados también cuentan.',
  },
  export: {
    label: 'Exportar como CSV',
    caption: 'Este libro, para una hoja de cálculo',
    empty: 'Este libro aún no tiene movimientos que exportar.',
  },
};
