import type { CatalogWithoutSingular } from '../types';

export const reminder: CatalogWithoutSingular['reminder'] = {
  title: '每日提醒',
  enable: '提醒我记账',
  explanation: '当天已有记录时不会提醒。',
  denied: 'Dreamward 的通知已关闭，无法显示提醒。',
  openSettings: '打开设置',
  offer: {
    title: '需要每日提醒吗？',
    message: '只有记账的日子，目标才会前进。',
    accept: '提醒我',
    decline: '不用了',
  },
  notification: {
    title: '今天有什么要记的吗？',
    body: '记一笔，让今天也计入你的目标。',
  },
};
