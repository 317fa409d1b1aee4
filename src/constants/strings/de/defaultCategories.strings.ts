import type { Catalog } from '../types';

export const defaultCategories: Catalog['defaultCategories'] = {
  food: 'Essen',
  transport: 'Verkehr',
  shopping: 'Einkäufe',
  housing: 'Wohnen',
  bills: 'Rechnungen',
  health: 'Gesundheit',
  entertainment: 'Freizeit',
  travel: 'Reisen',
  education: 'Bildung',
  otherExpense: 'Sonstiges',
  salary: 'Gehalt',
  freelance: 'Nebenjob',
  investments: 'Kapitalerträge',
  gifts: 'Geschenke',
  refunds: 'Erstattungen',
  otherIncome: 'Sonstige Einnahmen',
};
