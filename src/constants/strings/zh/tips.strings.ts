import type { CatalogWithoutSingular } from '../types';

export const tips: CatalogWithoutSingular['tips'] = {
  title: '建议',
  caption: '看看哪里可以省钱',
  refresh: '刷新',
  updatedToday: '今天已更新',
  updatedOn: '更新于{{day}}',
  refreshTomorrow: '明天可以再次刷新。',
  privacy: '为生成建议，Dreamward 会发送汇总金额，以及分类、目标和周期性支出的名称。服务器不会保存这些内容。',
  locked: {
    message: '根据你的支出生成建议是 VIP 功能。',
    detail: '帮你发现上涨的开销、周期性支出和吃紧的预算，并说明它们对目标的影响。',
  },
  tooLittleData: {
    message: '目前的记录还不够。',
    detail: '生成建议需要近一个月的 {{minCount}} 笔支出，你目前有 {{expenseCount}} 笔。',
  },
  nothingToFlag: {
    message: '目前没有需要注意的地方。',
    detail: '没有发现明显的开销上涨、周期性支出或吃紧的预算。',
  },
  kinds: {
    risingCategory: '支出在上涨',
    budgetRunningOut: '预算即将用完',
    budgetExceeded: '预算已超支',
    repeatingCharge: '周期性支出',
    smallPurchases: '小额消费积少成多',
    missedDays: '漏记的日子',
  },
  targets: {
    history: '查看记录',
    budgets: '打开预算',
    goal: '打开目标',
  },
};
