import type { TipTemplates } from '../tipTemplates';

export const es: TipTemplates = {
  risingCategory: ({ name, percent, total, increase, start, previousStart, previousEnd }) =>
    `El gasto en ${name} sube un ${percent}: ${total} desde el ${start}, es decir, ${increase} más que del ${previousStart} al ${previousEnd}.`,
  budget: (name, limit) =>
    name === null ? `tu presupuesto mensual de ${limit}` : `tu presupuesto de ${limit} para ${name}`,
  budgetRunningOut: ({ budget, runOutDay, excess }) =>
    `A este ritmo, ${budget} se agota el ${runOutDay} y acabas el mes con un exceso de ${excess}.`,
  budgetExceeded: ({ budget, excess }) => `Has superado ${budget} en ${excess}.`,
  intervals: { weekly: 'a la semana', biweekly: 'cada dos semanas', monthly: 'al mes', yearly: 'al año' },
  repeatingCharge: ({ name, amount, interval, yearlyCost }) =>
    `«${name}» cuesta ${amount} ${interval}: ${yearlyCost} de aquí a un año.`,
  singleCharge: ({ name, amount, interval }) => `«${name}» cuesta ${amount} ${interval}.`,
  smallPurchases: ({ name, count, maxAmount, total, start }) =>
    `Desde el ${start}, ${count} compras de ${maxAmount} o menos en ${name} suman ${total}.`,
  missedDays: (days, { goal, start, dailyAmount, total }) =>
    `Desde el ${start} hay ${days.text} ${days.value === 1 ? 'día' : 'días'} sin movimientos y sin avance para «${goal}». A ${dailyAmount} al día, son ${total} de tu plan.`,
  planDays: (days, goal) => `Equivale a ${days.text} ${days.value === 1 ? 'día' : 'días'} de tu plan para «${goal}».`,
  advice: {
    risingCategory: 'Mira qué ha cambiado.',
    budgetRunningOut: 'Aún estás a tiempo de frenar.',
    budgetExceeded: 'Deja para el mes que viene lo que pueda esperar.',
    repeatingCharge: '¿Sigue valiendo la pena?',
    smallPurchases: 'Prueba a saltarte algunas cada semana.',
    missedDays: 'Aún puedes completar lo que falta.',
  },
  sentenceSeparator: ' ',
};
