import type { Catalog } from '../types';

export const home: Catalog['home'] = {
  recentEntries: 'Últimos movimientos',
  openHistory: 'Abrir el historial',
  noEntries: 'Aún no hay movimientos: anota el primero.',
  monthNet: 'Neto del mes',
  monthIncome: 'Ingresos del mes',
};
