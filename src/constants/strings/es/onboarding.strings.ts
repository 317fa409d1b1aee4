import type { Catalog } from '../types';

export const onboarding: Catalog['onboarding'] = {
  ledgerName: 'Personal',
  progress: 'Paso {{step}} de {{total}}',
  welcome: {
    title: 'Cada día, un paso hacia tu sueño',
    description: 'Dinos para qué ahorras y recibe un plan que puedas cumplir.',
    start: 'Empezar',
    log: {
      label: 'Anota en segundos',
      caption: 'Un importe, una categoría y listo.',
    },
    progress: {
      label: 'Mira cómo avanza tu meta',
      caption: 'Presupuestos e informes te mantienen en rumbo.',
    },
    offline: {
      label: 'Tuyo, incluso sin conexión',
      caption: 'No necesitas cuenta. Sincroniza solo si quieres.',
    },
  },
  currency: {
    title: 'Elige tu moneda',
    description: 'La usará tu libro Personal. Puedes cambiarla en Ajustes.',
    preview: 'Los importes se verán así',
  },
  goal: {
    title: '¿Con qué sueñas?',
    description: 'Un viaje, una bici, un colchón: ponle un importe y una fecha.',
    plan: {
      label: 'Recibe un plan diario',
      caption: 'Mira cuánto apartar cada día.',
    },
    credit: {
      label: 'Cada día anotado cuenta',
      caption: 'Lo que sobra de los ingresos del día va a tu meta.',
    },
    create: 'Crea tu primera meta',
    skip: 'Ahora no',
  },
};
