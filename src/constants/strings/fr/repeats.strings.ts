import type { Catalog } from '../types';

export const repeats: Catalog['repeats'] = {
  title: 'Récurrences',
  label: 'Répéter',
  frequencies: {
    never: 'Jamais',
    weekly: 'Chaque semaine',
    biweekly: 'Toutes les deux semaines',
    monthly: 'Chaque mois',
    yearly: 'Chaque année',
  },
  new: 'Nouvelle récurrence',
  editTitle: 'Modifier la récurrence',
  empty: 'Loyer, salaire, abonnements : réglez-les une fois, ils se notent tout seuls.',
  next: 'Prochaine le {{day}}',
  suspended: 'En pause jusqu’au retour du VIP',
  nextDay: 'Prochaine date',
  catchUp_one: 'Ajoute aussi {{count, number}} opération jusqu’à aujourd’hui.',
  catchUp_other: 'Ajoute aussi {{count, number}} opérations jusqu’à aujourd’hui.',
  endDay: 'Date de fin',
  addEndDay: 'Ajouter une date de fin',
  removeEndDay: 'Retirer la date de fin',
  futureOnly: 'Les modifications s’appliquent dès la prochaine date. Les opérations passées ne changent pas.',
  occurrence: {
    message: 'Cette opération fait partie d’une récurrence. Les modifications ne concernent qu’elle.',
    unconfirmed: 'Elle a été ajoutée automatiquement. Confirmez-la pour qu’elle compte dans votre série.',
    confirm: 'Confirmer',
    manage: 'Gérer les récurrences',
  },
  stop: {
    action: 'Arrêter la récurrence',
    title: 'Arrêter cette récurrence ?',
    message: 'Aucune opération ne sera plus ajoutée. Les anciennes sont conservées.',
    confirm: 'Arrêter',
  },
  errors: {
    endBeforeNext: 'Choisissez le {{day}} ou après, sinon rien ne se répétera.',
    nextNotInFuture: 'Choisissez un jour après aujourd’hui.',
  },
};
