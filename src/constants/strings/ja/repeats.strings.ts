import type { CatalogWithoutSingular } from '../types';

export const repeats: CatalogWithoutSingular['repeats'] = {
  title: '繰り返し',
  label: '繰り返し',
  frequencies: {
    never: 'なし',
    weekly: '毎週',
    biweekly: '2週間ごと',
    monthly: '毎月',
    yearly: '毎年',
  },
  new: '繰り返しを追加',
  editTitle: '繰り返しを編集',
  empty: '家賃、給料、サブスク。一度設定すれば自動で記録されます。',
  next: '次回：{{day}}',
  suspended: 'VIPの再開まで一時停止',
  nextDay: '次回の日付',
  catchUp_other: '今日までの記録も{{count, number}}件追加されます。',
  endDay: '終了日',
  addEndDay: '終了日を設定',
  removeEndDay: '終了日を解除',
  futureOnly: '変更は次回から適用されます。過去の記録は変わりません。',
  occurrence: {
    message: '繰り返しの記録です。ここでの変更はこの記録にのみ適用されます。',
    unconfirmed: '自動で追加されました。確定すると連続記録に数えられます。',
    confirm: '確定',
    manage: '繰り返しを管理',
  },
  stop: {
    action: '繰り返しを停止',
    title: 'この繰り返しを停止しますか？',
    message: '今後は追加されません。過去の記録は残ります。',
    confirm: '停止',
  },
  errors: {
    endBeforeNext: '繰り返すには{{day}}以降を選んでください。',
    nextNotInFuture: '明日以降の日付を選んでください。',
  },
};
