import type { CatalogWithoutSingular } from '../types';

export const paywall: CatalogWithoutSingular['paywall'] = {
  title: 'Dreamward VIP',
  hero: {
    general: {
      title: '入力は少なく、貯金は多く',
      text: '毎日数秒で記録して、節約のポイントを見つけましょう。',
    },
    ledger: {
      title: '暮らしの場面ごとに帳簿を',
      text: '無料プランの帳簿は1冊。VIPならもっと作れます。',
    },
    smartEntry: {
      title: 'もう手入力はいりません',
      text: 'スマート入力はVIPの機能です。下書きを確認するだけで記録できます。',
    },
    tips: {
      title: '節約できるところが見つかる',
      text: 'あなたの支出に合わせたヒントはVIPの機能です。',
    },
    theme: {
      title: '夢をあなたの色に',
      text: '追加のテーマと目標の背景はVIPで使えます。',
    },
    lapsed: {
      title: '続きから始めましょう',
      text: 'データはすべて残っています。VIPなら、どの帳簿もまた編集できます。',
    },
    vipTitle: 'VIPをご利用中です',
  },
  benefits: {
    smartEntry: {
      label: 'スマート入力',
      caption: 'スキャン、貼り付け、取り込み、音声で',
    },
    tips: {
      label: 'あなた向けのヒント',
      caption: '支出の傾向をもとに提案',
    },
    ledger: {
      label: '帳簿は{{limit}}冊まで',
      caption: '家計、旅行、仕事を分けて管理',
    },
    theme: {
      label: 'テーマと背景',
      caption: 'アプリも目標も自分らしく',
    },
  },
  plans: 'プラン',
  subscribe: '登録する',
  restore: '購入を復元',
  renewal: '{{price}}（解約するまで自動更新）',
  freeForever: '手入力、目標、予算、レポートは無料のまま使えます。',
  failed: 'ストアから応答がありません。プランは変更されていません。もう一度お試しください。',
  restored: '購入を復元しました。',
  nothingToRestore: 'ストアのアカウントに有効なサブスクリプションが見つかりませんでした。',
  unavailable: 'このバージョンのDreamwardではサブスクリプションをご利用いただけません。',
};
