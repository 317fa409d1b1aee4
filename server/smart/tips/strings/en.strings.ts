import type { TipTemplates } from '../tipTemplates';

export const en: TipTemplates = {
  risingCategory: ({ name, percent, total, increase, start, previousStart, previousEnd }) =>
    `${name} is up ${percent}: ${total} since ${start}, which is ${increase} more than from ${previousStart} to ${previousEnd}.`,
  budget: (name, limit) => `your ${name ?? 'monthly'} budget of ${limit}`,
  budgetRunningOut: ({ budget, runOutDay, excess }) =>
    `At this pace, ${budget} runs out on ${runOutDay}, and you end the month ${excess} over.`,
  budgetExceeded: ({ budget, excess }) => `You've gone past ${budget} by ${excess}.`,
  intervals: { weekly: 'a week', biweekly: 'every two weeks', monthly: 'a month', yearly: 'a year' },
  repeatingCharge: ({ name, amount, interval, yearlyCost }) =>
    `“${name}” costs ${amount} ${interval}, or ${yearlyCost} over the next year.`,
  singleCharge: ({ name, amount, interval }) => `“${name}” costs ${amount} ${interval}.`,
  smallPurchases: ({ name, count, maxAmount, total, start }) =>
    `Since ${start}, ${count} purchases of ${maxAmount} or less in ${name} have added up to ${total}.`,
  missedDays: (days, { goal, start, dailyAmount, total }) =>
    `Since ${start}, ${days.text} ${days.value === 1 ? 'day' : 'days'} without an entry added nothing to “${goal}”. At ${dailyAmount} a day, that is ${total} of your plan.`,
  planDays: (days, goal) => `That is ${days.text} ${days.value === 1 ? 'day' : 'days'} of your plan for “${goal}”.`,
  advice: {
    risingCategory: 'See what changed.',
    budgetRunningOut: "There's still time to slow down.",
    budgetExceeded: 'Put off what can wait until next month.',
    repeatingCharge: 'Is it still worth it?',
    smallPurchases: 'Try skipping a few each week.',
    missedDays: 'You can still fill in the gaps.',
  },
  sentenceSeparator: ' ',
};
