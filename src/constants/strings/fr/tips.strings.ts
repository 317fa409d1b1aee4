import type { Catalog } from '../types';

export const tips: Catalog['tips'] = {
  title: 'Conseils',
  caption: 'Voyez où économiser',
  refresh: 'Actualiser',
  updatedToday: 'Mis à jour aujourd’hui',
  updatedOn: 'Mis à jour le {{day}}',
  refreshTomorrow: 'Vous pourrez actualiser à nouveau demain.',
  privacy:
    'Pour rédiger vos conseils, Dreamward envoie des totaux et les noms de vos catégories, de votre objectif et de vos dépenses récurrentes. Le serveur n’en conserve rien.',
  locked: {
    message: 'Les conseils tirés de vos dépenses font partie de VIP.',
    detail:
      'Ils repèrent les hausses, les dépenses récurrentes et les budgets menacés, et montrent leur effet sur votre objectif.',
  },
  tooLittleData: {
    message: 'Il n’y a pas encore assez de données.',
    detail:
      'Les conseils demandent {{minCount}} dépenses depuis un mois. Vous en avez {{expenseCount}} pour l’instant.',
  },
  nothingToFlag: {
    message: 'Rien à signaler pour le moment.',
    detail: 'Aucune hausse, dépense récurrente ou alerte de budget ne ressort.',
  },
  kinds: {
    risingCategory: 'Dépenses en hausse',
    budgetRunningOut: 'Budget bientôt épuisé',
    budgetExceeded: 'Budget dépassé',
    repeatingCharge: 'Dépense récurrente',
    smallPurchases: 'Les petits achats comptent',
    missedDays: 'Jours manqués',
  },
  targets: {
    history: 'Voir les opérations',
    budgets: 'Ouvrir Budgets',
    goal: 'Ouvrir l’objectif',
  },
};
