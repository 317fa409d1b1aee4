import type { Catalog } from '../types';

export const defaultCategories: Catalog['defaultCategories'] = {
  food: 'Comida',
  transport: 'Transporte',
  shopping: 'Compras',
  housing: 'Vivienda',
  bills: 'Facturas',
  health: 'Salud',
  entertainment: 'Ocio',
  travel: 'Viajes',
  education: 'Educación',
  otherExpense: 'Otros',
  salary: 'Sueldo',
  freelance: 'Trabajos extra',
  investments: 'Inversiones',
  gifts: 'Regalos',
  refunds: 'Reembolsos',
  otherIncome: 'Otros ingresos',
};
