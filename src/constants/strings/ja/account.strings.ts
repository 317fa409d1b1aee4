import type { CatalogWithoutSingular } from '../types';

export const account: CatalogWithoutSingular['account'] = {
  title: 'アカウント',
  signedIn: 'サインイン中',
  unavailable: {
    title: 'このバージョンでは同期を利用できません',
    detail: 'データはこの端末に保存されます。別の端末へはバックアップで移せます。',
  },
  signedOut: {
    caption: 'サインインして端末間で同期',
    heading: '記録をなくさないために',
    description: 'アカウントは無料で、作成は任意です。なくてもDreamwardは使えます。',
    devices: {
      label: 'どの端末でも同じ内容',
      caption: '帳簿・目標・予算・写真',
    },
    recovery: {
      label: 'スマホをなくしても安心',
      caption: '新しい端末でサインインして再開',
    },
    offline: {
      label: 'オフラインでも使える',
      caption: '接続が戻ると自動で同期',
    },
    expired: 'サインアウトされました。データはこの端末に残っています。',
    owner: 'この端末のデータは {{email}} のものです。同期するにはこのアドレスでサインインしてください。',
  },
  sync: {
    title: '同期',
    syncNow: '今すぐ同期',
    lastSync: '前回の同期',
    lastSyncTime: '{{day}} {{time}}',
    never: 'まだありません',
    pendingChanges: '未同期の変更',
    none: 'なし',
    pendingCount_other: '{{count, number}}件の変更がこの端末にのみあります',
    received: '{{total, number}}件を受信しました',
  },
  status: {
    synced: '同期済み',
    syncing: '同期中…',
    pending: '同期待ち',
    offline: 'オフライン',
    failed: '同期できませんでした',
    rejected: '一部の変更が受理されませんでした',
  },
  statusDetail: {
    synced: 'すべてアカウントに保存されています。',
    syncing: 'そのままアプリを使えます。',
    pending: '変更はこの端末に保存されています。',
    offline: '接続が戻ると同期を再開します。',
    failed: 'データは失われていません。自動で再試行します。',
    rejected: 'この端末には残っています。その他は同期済みです。',
  },
  rejections: {
    title: 'サーバーが受理しなかった変更',
    untitled: '名称なし',
  },
  firstSync: {
    heading: 'データを取得しています',
    description: '帳簿と目標をこの端末に取り込んでいます。',
  },
  signOut: {
    action: 'サインアウト',
    title: 'サインアウトしますか？',
    message: 'データはこの端末に残ります。このアカウントで再度サインインするまで同期は停止します。',
    pendingDetail: 'それまで他の端末には最新の変更が届きません。',
  },
  deletion: {
    action: 'アカウントを削除',
    title: 'アカウントを削除しますか？',
    message: 'すべての記録と写真がサーバーから削除され、全端末からサインアウトされます。元に戻すことはできません。',
    field: '確認のため {{word}} と入力',
    confirm: '完全に削除',
    failed: '削除を確認できませんでした。通信状況を確認してもう一度お試しください。',
    signedOut: 'サインアウトされました。削除するには再度サインインしてください。',
  },
  erase: {
    title: 'アカウントを削除しました',
    message: '帳簿はこの端末に残っています。アカウントなしで使い続けるか、消去できます。消去すると元に戻せません。',
    confirm: 'この端末のデータを消去',
    keep: 'データを残す',
  },
  earlierData: {
    title: '以前のデータがあります',
    message:
      'この端末には {{email}} の以前のアカウントの帳簿があります。追加すると、このアカウントにアップロードされます。',
    add: 'このアカウントに追加',
    later: 'あとで確認',
    erase: '以前のデータを消去',
    eraseMessage: 'この帳簿は他に残っていない可能性があります。消去すると元に戻せません。',
  },
  defaultLedger: {
    title: 'デフォルトの帳簿を選択',
    message:
      'これらの帳簿は統合できないため、すべて残します。VIPでない場合、編集できるのはデフォルトの帳簿のみで、他は閲覧と書き出しができます。',
  },
};
