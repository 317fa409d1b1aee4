import type { TipTemplates } from '../tipTemplates';

export const zh: TipTemplates = {
  risingCategory: ({ name, percent, total, increase, start, previousStart, previousEnd }) =>
    `“${name}”支出上涨了${percent}：${start}以来共${total}，比${previousStart}至${previousEnd}多${increase}。`,
  budget: (name, limit) => (name === null ? `本月预算（${limit}）` : `“${name}”预算（${limit}）`),
  budgetRunningOut: ({ budget, runOutDay, excess }) =>
    `照这个速度，${budget}将在${runOutDay}用完，月底会超支${excess}。`,
  budgetExceeded: ({ budget, excess }) => `${budget}已超支${excess}。`,
  intervals: { weekly: '每周', biweekly: '每两周', monthly: '每月', yearly: '每年' },
  repeatingCharge: ({ name, amount, interval, yearlyCost }) =>
    `“${name}”${interval}花费${amount}，未来一年共${yearlyCost}。`,
  singleCharge: ({ name, amount, interval }) => `“${name}”${interval}花费${amount}。`,
  smallPurchases: ({ name, count, maxAmount, total, start }) =>
    `${start}以来，“${name}”有${count}笔不超过${maxAmount}的消费，加起来共${total}。`,
  missedDays: (days, { goal, start, dailyAmount, total }) =>
    `${start}以来有${days.text}天没有记录，没能为“${goal}”增加进度。按每天${dailyAmount}算，相当于计划中的${total}。`,
  planDays: (days, goal) => `这相当于“${goal}”计划中${days.text}天要存的钱。`,
  advice: {
    risingCategory: '看看哪里变了。',
    budgetRunningOut: '现在放慢还来得及。',
    budgetExceeded: '不急的开销留到下个月吧。',
    repeatingCharge: '它还值得吗？',
    smallPurchases: '试着每周少买几次。',
    missedDays: '现在补记还来得及。',
  },
  sentenceSeparator: '',
};
