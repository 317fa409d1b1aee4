import type { Catalog } from '../types';

export const reminder: Catalog['reminder'] = {
  title: 'Recordatorio diario',
  enable: 'Recordarme anotar',
  explanation: 'Se omite los días en que ya anotaste un movimiento.',
  denied: 'Las notificaciones de Dreamward están desactivadas, así que el recordatorio no puede aparecer.',
  openSettings: 'Abrir ajustes',
  offer: {
    title: '¿Quieres un recordatorio diario?',
    message: 'Tu meta solo avanza los días con movimientos.',
    accept: 'Recordármelo',
    decline: 'No, gracias',
  },
  notification: {
    title: '¿Algo que anotar hoy?',
    body: 'Con un movimiento, hoy cuenta para tu meta.',
  },
};
