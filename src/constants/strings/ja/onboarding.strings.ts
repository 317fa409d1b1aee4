import type { CatalogWithoutSingular } from '../types';

export const onboarding: CatalogWithoutSingular['onboarding'] = {
  ledgerName: '個人',
  progress: 'ステップ {{step}}/{{total}}',
  welcome: {
    title: '毎日一歩、夢に近づく',
    description: '貯めたい目的を決めれば、続けられるプランができます。',
    start: 'はじめる',
    log: {
      label: '数秒で記録',
      caption: '金額とカテゴリを選ぶだけ。',
    },
    progress: {
      label: '目標の進み具合が見える',
      caption: '予算とレポートでペースを保てます。',
    },
    offline: {
      label: 'オフラインでも使える',
      caption: 'アカウント不要。同期は必要なときだけ。',
    },
  },
  currency: {
    title: '通貨を選択',
    description: '「個人」の帳簿で使います。あとから設定で変更できます。',
    preview: '金額はこのように表示されます',
  },
  goal: {
    title: 'あなたの夢は？',
    description: '旅行、自転車、もしもの備え。金額と期限を決めましょう。',
    plan: {
      label: '毎日のプランができる',
      caption: '1日にいくら貯めればよいかがわかります。',
    },
    credit: {
      label: '記録した日が力になる',
      caption: 'その日の収入の残りが目標に加算されます。',
    },
    create: '最初の目標を作る',
    skip: 'あとで',
  },
};
