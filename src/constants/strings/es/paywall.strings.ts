import type { Catalog } from '../types';

export const paywall: Catalog['paywall'] = {
  title: 'Dreamward VIP',
  hero: {
    general: {
      title: 'Teclea menos, ahorra más',
      text: 'Anota cada día en segundos y descubre dónde ahorrar.',
    },
    ledger: {
      title: 'Un libro para cada parte de tu vida',
      text: 'El plan gratuito incluye un libro. Con VIP caben más.',
    },
    smartEntry: {
      title: 'Olvídate de teclear',
      text: 'El registro inteligente es parte de VIP. Prepara tus movimientos y tú los confirmas.',
    },
    tips: {
      title: 'Descubre dónde ahorrar',
      text: 'Los consejos basados en tus gastos son parte de VIP.',
    },
    theme: {
      title: 'Ponle color a tu sueño',
      text: 'VIP incluye más temas y fondos para tus metas.',
    },
    lapsed: {
      title: 'Sigue donde lo dejaste',
      text: 'Todos tus datos siguen aquí. Con VIP podrás volver a editar todos los libros.',
    },
    vipTitle: 'Ya eres VIP',
  },
  benefits: {
    smartEntry: {
      label: 'Registro inteligente',
      caption: 'Escanea, pega, importa o dicta',
    },
    tips: {
      label: 'Consejos a tu medida',
      caption: 'Según tus hábitos de gasto',
    },
    ledger: {
      label: 'Hasta {{limit}} libros',
      caption: 'Separa casa, viajes y trabajo',
    },
    theme: {
      label: 'Temas y fondos',
      caption: 'Personaliza la app y tus metas',
    },
  },
  plans: 'Planes',
  subscribe: 'Suscribirme',
  restore: 'Restaurar compras',
  renewal: '{{price}}, se renueva hasta que canceles',
  freeForever: 'Anotar a mano, las metas, los presupuestos y los informes siguen siendo gratis.',
  failed: 'La tienda no respondió. Tu plan no ha cambiado. Inténtalo de nuevo.',
  restored: 'Se ha restaurado tu compra.',
  nothingToRestore: 'No hay ninguna suscripción activa en tu cuenta de la tienda.',
  unavailable: 'Las suscripciones no están disponibles en esta versión de Dreamward.',
};
