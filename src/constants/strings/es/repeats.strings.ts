import type { Catalog } from '../types';

export const repeats: Catalog['repeats'] = {
  title: 'Repeticiones',
  label: 'Repetir',
  frequencies: {
    never: 'Nunca',
    weekly: 'Cada semana',
    biweekly: 'Cada dos semanas',
    monthly: 'Cada mes',
    yearly: 'Cada año',
  },
  new: 'Nueva repetición',
  editTitle: 'Editar repetición',
  empty: 'Alquiler, sueldo, suscripciones: configúralos una vez y se anotan solos.',
  next: 'Próximo: {{day}}',
  suspended: 'En pausa hasta que vuelvas a VIP',
  nextDay: 'Próxima fecha',
  catchUp_one: 'También añade {{count, number}} movimiento hasta hoy.',
  catchUp_other: 'También añade {{count, number}} movimientos hasta hoy.',
  endDay: 'Fecha de fin',
  addEndDay: 'Añadir fecha de fin',
  removeEndDay: 'Quitar fecha de fin',
  futureOnly: 'Los cambios se aplican desde la próxima fecha. Los movimientos anteriores no cambian.',
  occurrence: {
    message: 'Este movimiento es parte de una repetición. Los cambios solo se aplican a él.',
    unconfirmed: 'Se añadió automáticamente. Confírmalo para que cuente en tu racha.',
    confirm: 'Confirmar',
    manage: 'Gestionar repeticiones',
  },
  stop: {
    action: 'Dejar de repetir',
    title: '¿Detener esta repetición?',
    message: 'No se añadirán más movimientos. Los anteriores se conservan.',
    confirm: 'Detener',
  },
  errors: {
    endBeforeNext: 'Elige el {{day}} o después; si no, nada se repetirá.',
    nextNotInFuture: 'Elige un día posterior a hoy.',
  },
};
