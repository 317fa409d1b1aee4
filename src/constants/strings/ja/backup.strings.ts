import type { CatalogWithoutSingular } from '../types';

export const backup: CatalogWithoutSingular['backup'] = {
  create: {
    title: 'バックアップ',
    text: 'すべての帳簿、記録、予算、目標、写真を1つのファイルに保存します。アカウントは不要です。',
    action: 'バックアップを作成',
    progress: 'バックアップを作成中',
    done: 'バックアップを作成しました。暗号化されていないため、この端末以外の安全な場所に保管してください。',
    missingPhotos_other:
      '{{count, number}}枚の写真はアカウントにのみ保存されており、この端末にないため含まれていません。',
  },
  pick: {
    title: '復元',
    text: 'バックアップをこの端末に取り込みます。実行する前に内容を確認できます。',
    action: 'ファイルを選択',
    progress: 'ファイルを確認中',
  },
  preview: {
    title: 'バックアップの内容',
    createdAt: '作成日時',
    entries_other: '記録{{count, number}}件',
    goals_other: '目標{{count, number}}件',
    photos_other: '写真{{count, number}}枚',
    mergeRule: 'バックアップはこの端末のデータと統合されます。同じ項目がある場合は新しい方が残ります。',
    recover: '削除した項目を戻す',
    deletedSince_other: 'このバックアップの後に{{count, number}}件が削除されました。',
  },
  restore: {
    action: 'バックアップを復元',
    progress: '復元中',
    done: 'バックアップを復元しました。',
  },
  errors: {
    notBackup: 'このファイルはDreamwardのバックアップではありません。',
    newerVersion: '新しいバージョンのDreamwardで作成されたバックアップです。アプリを更新してからお試しください。',
    truncated: 'バックアップが途中で切れています。もう一度コピーまたはダウンロードしてください。',
    damaged: 'バックアップが破損しています。別のコピーをお試しください。',
    storage: 'うまくいきませんでした。端末の空き容量を確認して、もう一度お試しください。',
    unchanged: 'この端末のデータは変更されていません。',
  },
};
