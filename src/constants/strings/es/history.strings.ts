import type { Catalog } from '../types';

export const history: Catalog['history'] = {
  title: 'Historial',
  searchPlaceholder: 'Nota, categoría o importe',
  clearSearch: 'Borrar búsqueda',
  clearFilters: 'Ver todos los movimientos',
  empty: 'Aún no hay movimientos: anota el primero.',
  noMatch: 'Ningún movimiento coincide.',
  emptyDay: 'No se anotó nada este día.',
  addOnDay: 'Añadir movimiento el {{day}}',
  filters: {
    dates: 'Fechas',
    allTypes: 'Gastos e ingresos',
    allCategories: 'Todas las categorías',
    allDates: 'Todas las fechas',
    week: 'Esta semana',
    month: 'Este mes',
    year: 'Este año',
    from: 'Desde',
    to: 'Hasta',
    apply: 'Ver movimientos',
    reversedRange: 'Elige un día igual o posterior al inicio.',
  },
};
