import type { Catalog } from '../types';

export const home: Catalog['home'] = {
  addEntry: 'Añadir movimiento',
  recentEntries: 'Últimos movimientos',
  noEntries: 'Aún no hay movimientos: anota el primero.',
  spentToday: 'Gastado hoy',
  monthIncome: 'Ingresos del mes',
};
