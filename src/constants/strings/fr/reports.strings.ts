import type { Catalog } from '../types';

export const reports: Catalog['reports'] = {
  period: 'Période',
  units: {
    week: 'Semaine',
    month: 'Mois',
    year: 'Année',
  },
  stepper: {
    previous: {
      week: 'Semaine précédente',
      month: 'Mois précédent',
      year: 'Année précédente',
    },
    next: {
      week: 'Semaine suivante',
      month: 'Mois suivant',
      year: 'Année suivante',
    },
    current: {
      week: 'Aller à cette semaine',
      month: 'Aller à ce mois-ci',
      year: 'Aller à cette année',
    },
  },
  empty: 'Rien n’a été enregistré sur cette période.',
  totals: {
    income: 'Revenus',
    expense: 'Dépenses',
    net: 'Solde',
  },
  comparison: {
    whole: 'Période comparée : {{range}}',
    partial: 'En cours : comparaison avec {{range}} seulement.',
    unavailable: 'Aucune opération à comparer ({{range}}).',
    increase: '{{change}} de plus',
    decrease: '{{change}} de moins',
    unchanged: 'Inchangé',
  },
  categories: {
    title: 'Principales catégories',
    chart: {
      expense: 'Dépenses par catégorie',
      income: 'Revenus par catégorie',
    },
    empty: {
      expense: 'Aucune dépense sur cette période.',
      income: 'Aucun revenu sur cette période.',
    },
    remaining_one: '{{count, number}} autre',
    remaining_other: '{{count, number}} autres',
  },
  trend: {
    title: 'Tendance',
    cumulative: {
      expense: 'Dépenses cumulées jour après jour',
      income: 'Revenus cumulés jour après jour',
    },
    monthly: {
      expense: 'Dépenses par mois',
      income: 'Revenus par mois',
    },
  },
  axisUnits: {
    small: '{{value}} k',
    medium: '{{value}} M',
    large: '{{value}} Md',
  },
};
