import type { CatalogWithoutSingular } from '../types';

export const home: CatalogWithoutSingular['home'] = {
  addEntry: '記録を追加',
  recentEntries: '最近の記録',
  noEntries: 'まだ記録がありません。最初の1件を記録しましょう。',
  spentToday: '今日の支出',
  monthIncome: '今月の収入',
};
