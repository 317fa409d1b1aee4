import type { CatalogWithoutSingular } from '../types';

export const onboarding: CatalogWithoutSingular['onboarding'] = {
  ledgerName: '个人',
  progress: '第 {{step}} 步，共 {{total}} 步',
  welcome: {
    title: '每天向梦想迈进一步',
    description: '告诉我们你为什么存钱，得到一份能坚持的计划。',
    start: '开始使用',
    log: {
      label: '几秒记一笔',
      caption: '输入金额，选个分类，完成。',
    },
    progress: {
      label: '看着目标一点点实现',
      caption: '预算和报表帮你保持方向。',
    },
    offline: {
      label: '离线也能用',
      caption: '无需账号，是否同步由你决定。',
    },
  },
  currency: {
    title: '选择你的货币',
    description: '“个人”账本将使用它，之后可在设置中更改。',
    preview: '金额将这样显示',
  },
  goal: {
    title: '你的梦想是什么？',
    description: '一次旅行、一辆单车、一笔备用金：给它定个金额和日期。',
    plan: {
      label: '获得每日计划',
      caption: '看看每天需要存多少。',
    },
    credit: {
      label: '记账的每一天都算数',
      caption: '当天收入的结余会计入目标。',
    },
    create: '创建第一个目标',
    skip: '暂时跳过',
  },
};
