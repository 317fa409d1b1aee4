import type { CatalogWithoutSingular } from '../types';

export const history: CatalogWithoutSingular['history'] = {
  title: '履歴',
  searchPlaceholder: 'メモ、カテゴリ、金額',
  clearSearch: '検索をクリア',
  clearFilters: 'すべての記録を表示',
  empty: 'まだ記録がありません。最初の記録をつけましょう。',
  noMatch: '該当する記録がありません。',
  emptyDay: 'この日の記録はありません。',
  addOnDay: '{{day}}の記録を追加',
  filters: {
    dates: '期間',
    allTypes: '支出と収入',
    allCategories: 'すべてのカテゴリ',
    allDates: '全期間',
    week: '今週',
    month: '今月',
    year: '今年',
    from: '開始日',
    to: '終了日',
    apply: '記録を表示',
    reversedRange: '開始日以降の日付を選んでください。',
  },
};
