import type { Catalog } from '../types';

export const reports: Catalog['reports'] = {
  period: 'Zeitraum',
  units: {
    week: 'Woche',
    month: 'Monat',
    year: 'Jahr',
  },
  stepper: {
    previous: {
      week: 'Vorherige Woche',
      month: 'Vorheriger Monat',
      year: 'Vorheriges Jahr',
    },
    next: {
      week: 'Nächste Woche',
      month: 'Nächster Monat',
      year: 'Nächstes Jahr',
    },
    current: {
      week: 'Zu dieser Woche',
      month: 'Zu diesem Monat',
      year: 'Zu diesem Jahr',
    },
  },
  empty: 'In diesem Zeitraum wurde nichts erfasst.',
  totals: {
    income: 'Einnahmen',
    expense: 'Ausgaben',
    net: 'Saldo',
  },
  comparison: {
    whole: 'Vergleichszeitraum: {{range}}',
    partial: 'Läuft noch, daher nur mit {{range}} verglichen.',
    unavailable: 'Keine Einträge zum Vergleichen ({{range}}).',
    increase: '{{change}} mehr',
    decrease: '{{change}} weniger',
    unchanged: 'Unverändert',
  },
  categories: {
    title: 'Top-Kategorien',
    chart: {
      expense: 'Ausgaben nach Kategorie',
      income: 'Einnahmen nach Kategorie',
    },
    empty: {
      expense: 'Keine Ausgaben in diesem Zeitraum.',
      income: 'Keine Einnahmen in diesem Zeitraum.',
    },
    remaining_one: '{{count, number}} weitere',
    remaining_other: '{{count, number}} weitere',
  },
  trend: {
    title: 'Verlauf',
    cumulative: {
      expense: 'Ausgaben, Tag für Tag aufsummiert',
      income: 'Einnahmen, Tag für Tag aufsummiert',
    },
    monthly: {
      expense: 'Ausgaben pro Monat',
      income: 'Einnahmen pro Monat',
    },
  },
  axisUnits: {
    small: '{{value}} Tsd.',
    medium: '{{value}} Mio.',
    large: '{{value}} Mrd.',
  },
};
