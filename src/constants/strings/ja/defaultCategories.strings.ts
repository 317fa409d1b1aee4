import type { CatalogWithoutSingular } from '../types';

export const defaultCategories: CatalogWithoutSingular['defaultCategories'] = {
  food: '食費',
  transport: '交通費',
  shopping: '買い物',
  housing: '住居費',
  bills: '光熱・通信費',
  health: '医療・健康',
  entertainment: '娯楽',
  travel: '旅行',
  education: '教育',
  otherExpense: 'その他',
  salary: '給与',
  freelance: '副業',
  investments: '投資',
  gifts: 'お祝い',
  refunds: '返金',
  otherIncome: 'その他の収入',
};
