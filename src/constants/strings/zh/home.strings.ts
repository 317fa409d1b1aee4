import type { CatalogWithoutSingular } from '../types';

export const home: CatalogWithoutSingular['home'] = {
  addEntry: '添加记录',
  recentEntries: '最近记录',
  noEntries: '还没有记录，来记第一笔吧。',
  spentToday: '今日支出',
  monthIncome: '本月收入',
};
