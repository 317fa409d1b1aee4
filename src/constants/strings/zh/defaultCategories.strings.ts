import type { CatalogWithoutSingular } from '../types';

export const defaultCategories: CatalogWithoutSingular['defaultCategories'] = {
  food: '餐饮',
  transport: '交通',
  shopping: '购物',
  housing: '住房',
  bills: '生活缴费',
  health: '医疗健康',
  entertainment: '娱乐',
  travel: '旅行',
  education: '教育',
  otherExpense: '其他',
  salary: '工资',
  freelance: '兼职',
  investments: '投资',
  gifts: '礼金',
  refunds: '退款',
  otherIncome: '其他收入',
};
