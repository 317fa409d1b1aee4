import type { Catalog } from '../types';

export const tips: Catalog['tips'] = {
  title: 'Consejos',
  caption: 'Mira dónde puedes ahorrar',
  refresh: 'Actualizar',
  updatedToday: 'Actualizado hoy',
  updatedOn: 'Actualizado el {{day}}',
  refreshTomorrow: 'Podrás actualizar de nuevo mañana.',
  privacy:
    'Para crear tus consejos, Dreamward envía totales y los nombres de tus categorías, tu meta y tus cargos recurrentes. El servidor no guarda nada de ello.',
  locked: {
    message: 'Los consejos basados en tus gastos son parte de VIP.',
    detail:
      'Detectan gastos que suben, cargos recurrentes y presupuestos en riesgo, y muestran qué suponen para tu meta.',
  },
  tooLittleData: {
    message: 'Aún no hay datos suficientes.',
    detail: 'Los consejos necesitan {{minCount}} gastos del último mes. Por ahora tienes {{expenseCount}}.',
  },
  nothingToFlag: {
    message: 'Nada que señalar por ahora.',
    detail: 'No destacan gastos que suban, cargos recurrentes ni presupuestos en riesgo.',
  },
  kinds: {
    risingCategory: 'El gasto sube',
    budgetRunningOut: 'Presupuesto en riesgo',
    budgetExceeded: 'Presupuesto superado',
    repeatingCharge: 'Cargo recurrente',
    smallPurchases: 'Las compras pequeñas suman',
    missedDays: 'Días sin anotar',
  },
  targets: {
    history: 'Ver movimientos',
    budgets: 'Abrir Presupuestos',
    goal: 'Abrir meta',
  },
};
