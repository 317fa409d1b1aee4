import type { CatalogWithoutSingular } from '../types';

export const reminder: CatalogWithoutSingular['reminder'] = {
  title: '毎日のリマインダー',
  enable: '記録をリマインド',
  explanation: 'すでに記録した日は通知しません。',
  denied: 'Dreamwardの通知がオフのため、リマインダーを表示できません。',
  openSettings: '設定を開く',
  offer: {
    title: '毎日リマインドしますか？',
    message: '目標が進むのは記録した日だけです。',
    accept: 'リマインドする',
    decline: '今はしない',
  },
  notification: {
    title: '今日の記録はありますか？',
    body: '1件記録すれば、今日も目標にカウントされます。',
  },
};
