import type { TipTemplates } from '../tipTemplates';

export const de: TipTemplates = {
  risingCategory: ({ name, percent, total, increase, start, previousStart, previousEnd }) =>
    `Plus ${percent} bei ${name}: ${total} seit dem ${start}, also ${increase} mehr als vom ${previousStart} bis ${previousEnd}.`,
  budget: (name, limit) => (name === null ? `dein Monatsbudget von ${limit}` : `dein Budget von ${limit} für ${name}`),
  budgetRunningOut: ({ budget, runOutDay, excess }) =>
    `Bei diesem Tempo ist ${budget} am ${runOutDay} aufgebraucht, und am Monatsende liegst du ${excess} darüber.`,
  budgetExceeded: ({ budget, excess }) => `Du hast ${budget} um ${excess} überschritten.`,
  intervals: { weekly: 'pro Woche', biweekly: 'alle zwei Wochen', monthly: 'im Monat', yearly: 'im Jahr' },
  repeatingCharge: ({ name, amount, interval, yearlyCost }) =>
    `„${name}“ kostet ${amount} ${interval}, also ${yearlyCost} in den nächsten zwölf Monaten.`,
  singleCharge: ({ name, amount, interval }) => `„${name}“ kostet ${amount} ${interval}.`,
  smallPurchases: ({ name, count, maxAmount, total, start }) =>
    `Seit dem ${start} summieren sich ${count} Käufe bis ${maxAmount} bei ${name} auf ${total}.`,
  missedDays: (days, { goal, start, dailyAmount, total }) =>
    `Seit dem ${start} gab es ${days.text} ${days.value === 1 ? 'Tag' : 'Tage'} ohne Eintrag und ohne Fortschritt für „${goal}“. Bei ${dailyAmount} am Tag sind das ${total} deines Plans.`,
  planDays: (days, goal) =>
    `Das entspricht ${days.text} ${days.value === 1 ? 'Tag' : 'Tagen'} deines Plans für „${goal}“.`,
  advice: {
    risingCategory: 'Sieh nach, was sich geändert hat.',
    budgetRunningOut: 'Noch kannst du gegensteuern.',
    budgetExceeded: 'Verschiebe, was bis zum nächsten Monat warten kann.',
    repeatingCharge: 'Lohnt es sich noch?',
    smallPurchases: 'Lass jede Woche ein paar davon aus.',
    missedDays: 'Du kannst die Lücken noch füllen.',
  },
  sentenceSeparator: ' ',
};
