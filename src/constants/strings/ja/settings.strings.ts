import type { CatalogWithoutSingular } from '../types';

export const settings: CatalogWithoutSingular['settings'] = {
  sections: {
    account: 'プランとアカウント',
    ledger: '帳簿の設定',
    preferences: 'アプリの設定',
    data: 'データ',
  },
  plan: {
    free: '無料プラン',
    vip: 'Dreamward VIP',
    upgrade: 'VIPの特典を見る',
    activeUntil: '{{date}}まで有効',
    endedOn: 'VIPは{{date}}に終了しました',
  },
  categories: {
    label: 'カテゴリ',
    caption: '追加・名前の変更・アーカイブ',
  },
  goals: {
    label: '目標',
    caption: '進行中・完了・アーカイブ済み',
  },
  repeats: {
    label: '繰り返し',
    caption: '家賃、給料、サブスク',
  },
  reminder: {
    label: '毎日のリマインダー',
    caption: '記録がない日だけお知らせ',
  },
  themes: {
    label: 'テーマ',
    caption: 'ライト、ダーク、カラー',
  },
  language: {
    label: '言語',
    device: '端末の設定に合わせる',
  },
  backup: {
    label: 'バックアップと復元',
    caption: 'すべての帳簿と写真を1つのファイルに',
  },
  version: 'Dreamward {{version}}',
};
