import type { CatalogWithoutSingular } from '../types';

export const ledgers: CatalogWithoutSingular['ledgers'] = {
  title: '帳簿',
  description: '通貨、記録、予算、目標は帳簿ごとに管理されます。',
  switcher: {
    label: '帳簿：{{name}}',
    readOnlyLabel: '帳簿：{{name}}（閲覧のみ）',
    title: '帳簿を切り替え',
    manage: '帳簿を管理',
  },
  default: 'デフォルト',
  current: '使用中',
  readOnly: '閲覧のみ',
  archived: 'アーカイブ済み',
  create: '帳簿を作成',
  newTitle: '新しい帳簿',
  namePlaceholder: '旅行、家計、副業など',
  nameTaken: '同じ名前の帳簿があります。',
  open: '開く',
  rename: '名前を変更',
  makeDefault: {
    label: 'デフォルトにする',
    caption: 'デフォルトの帳簿はVIPでなくても編集できます。',
  },
  archiveCaption: 'ホームに表示されなくなります。データは残ります。',
  limit: {
    free: '無料プランの帳簿は1冊、VIPなら{{limit}}冊まで作れます。',
    lapsed: 'VIPでない場合、編集できるのはデフォルトの帳簿だけです。ほかの帳簿も閲覧とエクスポートはできます。',
    used: '{{limit}}冊中{{used}}冊を使用中',
    reached: '帳簿の上限（{{limit}}冊）に達しました。アーカイブ済みも含みます。',
  },
  export: {
    label: 'CSVでエクスポート',
    caption: 'この帳簿を表計算ソフト用に',
    empty: 'この帳簿にはエクスポートできる記録がまだありません。',
  },
};
