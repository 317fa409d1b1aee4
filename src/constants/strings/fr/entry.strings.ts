import type { Catalog } from '../types';

export const entry: Catalog['entry'] = {
  add: 'Ajouter une opération',
  newTitle: 'Nouvelle opération',
  editTitle: 'Modifier l’opération',
  notePlaceholder: 'C’était pour quoi ?',
  suggestions: 'Notes précédentes',
  marks: {
    photo: 'avec photo',
    repeat: 'récurrente',
  },
  errors: {
    categoryRequired: 'Choisissez une catégorie.',
    tooFarAhead: 'Choisissez une date et une heure dans 1 jour au plus.',
  },
  delete: {
    action: 'Supprimer l’opération',
    title: 'Supprimer cette opération ?',
    message: 'Elle ne comptera plus dans vos objectifs, budgets et rapports.',
    done: 'Opération supprimée.',
  },
};
