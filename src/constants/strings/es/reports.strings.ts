import type { Catalog } from '../types';

export const reports: Catalog['reports'] = {
  period: 'Periodo',
  units: {
    week: 'Semana',
    month: 'Mes',
    year: 'Año',
  },
  stepper: {
    previous: {
      week: 'Semana anterior',
      month: 'Mes anterior',
      year: 'Año anterior',
    },
    next: {
      week: 'Semana siguiente',
      month: 'Mes siguiente',
      year: 'Año siguiente',
    },
    current: {
      week: 'Ir a esta semana',
      month: 'Ir a este mes',
      year: 'Ir a este año',
    },
  },
  empty: 'No hay nada registrado en este periodo.',
  totals: {
    income: 'Ingresos',
    expense: 'Gastos',
    net: 'Neto',
  },
  comparison: {
    whole: 'Comparado con {{range}}.',
    partial: 'Aún en curso: se compara solo con {{range}}.',
    unavailable: 'No hay movimientos con los que comparar ({{range}}).',
    increase: '{{change}} más',
    decrease: '{{change}} menos',
    unchanged: 'Sin cambios',
  },
  categories: {
    title: 'Categorías principales',
    chart: {
      expense: 'Gastos por categoría',
      income: 'Ingresos por categoría',
    },
    empty: {
      expense: 'No hay gastos en este periodo.',
      income: 'No hay ingresos en este periodo.',
    },
    remaining_one: '{{count, number}} más',
    remaining_other: 'Otras {{count, number}}',
  },
  trend: {
    title: 'Tendencia',
    cumulative: {
      expense: 'Gastos acumulados día a día',
      income: 'Ingresos acumulados día a día',
    },
    monthly: {
      expense: 'Gastos por mes',
      income: 'Ingresos por mes',
    },
  },
  axisUnits: {
    small: '{{value}} mil',
    medium: '{{value}} M',
    large: '{{value}} mil M',
  },
};
