import type { CatalogWithoutSingular } from '../types';

export const entry: CatalogWithoutSingular['entry'] = {
  add: '記録を追加',
  newTitle: '新しい記録',
  editTitle: '記録を編集',
  notePlaceholder: '内容を入力（任意）',
  suggestions: '以前のメモ',
  marks: {
    photo: '写真あり',
    repeat: '繰り返し',
  },
  errors: {
    categoryRequired: 'カテゴリを選んでください。',
    tooFarAhead: '1日後までの日時を選んでください。',
  },
  delete: {
    action: '記録を削除',
    title: 'この記録を削除しますか？',
    message: '目標、予算、レポートに含まれなくなります。',
    done: '記録を削除しました。',
  },
};
