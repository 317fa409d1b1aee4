import type { CatalogWithoutSingular } from '../types';

export const home: CatalogWithoutSingular['home'] = {
  recentEntries: '最近の記録',
  openHistory: '履歴を開く',
  noEntries: 'まだ記録がありません。最初の1件を記録しましょう。',
  monthNet: '今月の収支',
  monthIncome: '今月の収入',
};
