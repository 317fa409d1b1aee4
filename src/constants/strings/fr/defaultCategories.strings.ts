import type { Catalog } from '../types';

export const defaultCategories: Catalog['defaultCategories'] = {
  food: 'Alimentation',
  transport: 'Transport',
  shopping: 'Achats',
  housing: 'Logement',
  bills: 'Factures',
  health: 'Santé',
  entertainment: 'Loisirs',
  travel: 'Voyages',
  education: 'Éducation',
  otherExpense: 'Autres',
  salary: 'Salaire',
  freelance: 'Freelance',
  investments: 'Placements',
  gifts: 'Cadeaux',
  refunds: 'Remboursements',
  otherIncome: 'Autres revenus',
};
