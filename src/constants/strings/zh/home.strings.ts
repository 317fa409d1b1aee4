import type { CatalogWithoutSingular } from '../types';

export const home: CatalogWithoutSingular['home'] = {
  recentEntries: '最近记录',
  openHistory: '查看历史记录',
  noEntries: '还没有记录，来记第一笔吧。',
  monthNet: '本月结余',
  monthIncome: '本月收入',
};
