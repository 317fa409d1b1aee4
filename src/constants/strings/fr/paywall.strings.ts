import type { Catalog } from '../types';

export const paywall: Catalog['paywall'] = {
  title: 'Dreamward VIP',
  hero: {
    general: {
      title: 'Moins de saisie, plus d’épargne',
      text: 'Notez vos journées en un instant et voyez où économiser.',
    },
    ledger: {
      title: 'Un carnet pour chaque projet',
      text: 'La formule gratuite comprend un carnet. VIP en offre davantage.',
    },
    smartEntry: {
      title: 'Plus besoin de taper',
      text: 'La saisie intelligente fait partie de VIP. Elle prépare vos opérations, vous validez.',
    },
    tips: {
      title: 'Trouvez où économiser',
      text: 'Les conseils tirés de vos dépenses font partie de VIP.',
    },
    theme: {
      title: 'Donnez des couleurs à votre rêve',
      text: 'VIP ajoute des thèmes et des fonds d’objectif.',
    },
    lapsed: {
      title: 'Reprenez là où vous en étiez',
      text: 'Toutes vos données sont là. Avec VIP, chaque carnet redevient modifiable.',
    },
    vipTitle: 'Vous êtes VIP',
  },
  benefits: {
    smartEntry: {
      label: 'Saisie intelligente',
      caption: 'Scannez, collez, importez ou dictez',
    },
    tips: {
      label: 'Conseils personnalisés',
      caption: 'Selon vos habitudes de dépense',
    },
    ledger: {
      label: 'Jusqu’à {{limit}} carnets',
      caption: 'Séparez maison, voyages et travail',
    },
    theme: {
      label: 'Thèmes et fonds',
      caption: 'L’app et vos objectifs à votre image',
    },
  },
  plans: 'Formules',
  subscribe: 'S’abonner',
  restore: 'Restaurer les achats',
  renewal: '{{price}}, renouvelé jusqu’à résiliation',
  freeForever: 'La saisie manuelle, les objectifs, les budgets et les rapports restent gratuits.',
  failed: 'La boutique n’a pas répondu. Votre formule est inchangée. Veuillez réessayer.',
  restored: 'Votre achat a été restauré.',
  nothingToRestore: 'Aucun abonnement actif n’a été trouvé pour votre compte.',
  unavailable: 'Les abonnements sont indisponibles dans cette version de Dreamward.',
};
