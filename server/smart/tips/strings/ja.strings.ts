import type { TipTemplates } from '../tipTemplates';

export const ja: TipTemplates = {
  risingCategory: ({ name, percent, total, increase, start, previousStart, previousEnd }) =>
    `「${name}」の支出が${percent}増えています。${start}以降は${total}で、${previousStart}〜${previousEnd}より${increase}多くなりました。`,
  budget: (name, limit) => (name === null ? `今月の予算${limit}` : `「${name}」の予算${limit}`),
  budgetRunningOut: ({ budget, runOutDay, excess }) =>
    `このペースでは、${budget}を${runOutDay}に使い切り、月末には${excess}超過します。`,
  budgetExceeded: ({ budget, excess }) => `${budget}を${excess}超過しています。`,
  intervals: { weekly: '毎週', biweekly: '隔週で', monthly: '毎月', yearly: '毎年' },
  repeatingCharge: ({ name, amount, interval, yearlyCost }) =>
    `「${name}」に${interval}${amount}、今後1年間で${yearlyCost}かかります。`,
  singleCharge: ({ name, amount, interval }) => `「${name}」に${interval}${amount}かかります。`,
  smallPurchases: ({ name, count, maxAmount, total, start }) =>
    `${start}以降、「${name}」で${maxAmount}以下の買い物が${count}件あり、合計${total}になりました。`,
  missedDays: (days, { goal, start, dailyAmount, total }) =>
    `${start}以降、記録がなく「${goal}」が進まなかった日が${days.text}日あります。1日${dailyAmount}として、プランの${total}分です。`,
  planDays: (days, goal) => `これは「${goal}」のプランの${days.text}日分です。`,
  advice: {
    risingCategory: '何が変わったか見てみましょう。',
    budgetRunningOut: '今ならまだペースを落とせます。',
    budgetExceeded: '急がないものは来月に回しましょう。',
    repeatingCharge: '今も必要か見直してみましょう。',
    smallPurchases: '週に何回か控えてみましょう。',
    missedDays: '今からでも記録できます。',
  },
  sentenceSeparator: '',
};
