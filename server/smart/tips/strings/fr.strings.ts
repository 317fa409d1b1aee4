import type { TipTemplates } from '../tipTemplates';

export const fr: TipTemplates = {
  risingCategory: ({ name, percent, total, increase, start, previousStart, previousEnd }) =>
    `Le poste ${name} augmente de ${percent} : ${total} depuis le ${start}, soit ${increase} de plus que du ${previousStart} au ${previousEnd}.`,
  budget: (name, limit) => `votre budget ${name ?? 'mensuel'} de ${limit}`,
  budgetRunningOut: ({ budget, runOutDay, excess }) =>
    `À ce rythme, ${budget} sera épuisé le ${runOutDay} et dépassé de ${excess} en fin de mois.`,
  budgetExceeded: ({ budget, excess }) => `Ce mois-ci, ${budget} est dépassé de ${excess}.`,
  intervals: { weekly: 'par semaine', biweekly: 'toutes les deux semaines', monthly: 'par mois', yearly: 'par an' },
  repeatingCharge: ({ name, amount, interval, yearlyCost }) =>
    `« ${name} » coûte ${amount} ${interval}, soit ${yearlyCost} sur les douze prochains mois.`,
  singleCharge: ({ name, amount, interval }) => `« ${name} » coûte ${amount} ${interval}.`,
  smallPurchases: ({ name, count, maxAmount, total, start }) =>
    `Depuis le ${start}, ${count} achats de ${maxAmount} ou moins dans ${name} totalisent ${total}.`,
  missedDays: (days, { goal, start, dailyAmount, total }) =>
    `Depuis le ${start}, il y a eu ${days.text} ${days.value === 1 ? 'jour' : 'jours'} sans opération ni progrès pour « ${goal} ». À ${dailyAmount} par jour, cela fait ${total} de votre plan.`,
  planDays: (days, goal) =>
    `Cela représente ${days.text} ${days.value === 1 ? 'jour' : 'jours'} de votre plan pour « ${goal} ».`,
  advice: {
    risingCategory: 'Regardez ce qui a changé.',
    budgetRunningOut: 'Il est encore temps de ralentir.',
    budgetExceeded: 'Reportez au mois prochain ce qui peut attendre.',
    repeatingCharge: 'En avez-vous encore besoin ?',
    smallPurchases: 'Essayez d’en éviter quelques-uns chaque semaine.',
    missedDays: 'Vous pouvez encore compléter ce qui manque.',
  },
  sentenceSeparator: ' ',
};
