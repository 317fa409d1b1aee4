import type { CatalogWithoutSingular } from '../types';

export const tips: CatalogWithoutSingular['tips'] = {
  title: 'ヒント',
  caption: '節約できるところを見つける',
  refresh: '更新',
  updatedToday: '今日更新しました',
  updatedOn: '{{day}}に更新',
  refreshTomorrow: '次の更新は明日からできます。',
  privacy: 'ヒントの作成には、合計額と、カテゴリ・目標・定期的な支払いの名前を送信します。サーバーには保存されません。',
  locked: {
    message: 'あなたの支出に基づくヒントは VIP の機能です。',
    detail: '増えている支出、定期的な支払い、超えそうな予算を見つけ、目標への影響をお知らせします。',
  },
  tooLittleData: {
    message: 'まだ記録が足りません。',
    detail: 'ヒントには直近1か月の支出が{{minCount}}件必要です。現在は{{expenseCount}}件です。',
  },
  nothingToFlag: {
    message: '今のところ気になる点はありません。',
    detail: '目立った支出の増加、定期的な支払い、超えそうな予算はありません。',
  },
  kinds: {
    risingCategory: '支出が増えています',
    budgetRunningOut: '予算を超えそうです',
    budgetExceeded: '予算を超えました',
    repeatingCharge: '定期的な支払い',
    smallPurchases: '小さな出費の積み重ね',
    missedDays: '記録のない日',
  },
  targets: {
    history: '記録を見る',
    budgets: '予算を開く',
    goal: '目標を開く',
  },
};
