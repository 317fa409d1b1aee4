import type { Catalog } from '../types';

export const onboarding: Catalog['onboarding'] = {
  ledgerName: 'Personnel',
  progress: 'Étape {{step}} sur {{total}}',
  welcome: {
    title: 'Chaque jour, un pas vers votre rêve',
    description: 'Dites-nous pourquoi vous épargnez et obtenez un plan à votre portée.',
    start: 'Commencer',
    log: {
      label: 'Notez en un instant',
      caption: 'Un montant, une catégorie, c’est fait.',
    },
    progress: {
      label: 'Voyez votre objectif avancer',
      caption: 'Budgets et rapports vous aident à garder le cap.',
    },
    offline: {
      label: 'À vous, même hors ligne',
      caption: 'Aucun compte requis. Synchronisez si vous le souhaitez.',
    },
  },
  currency: {
    title: 'Choisissez votre devise',
    description: 'Votre carnet Personnel l’utilisera. Vous pourrez la changer dans les réglages.',
    preview: 'Les montants s’afficheront ainsi',
  },
  goal: {
    title: 'De quoi rêvez-vous ?',
    description: 'Un voyage, un vélo, une réserve : fixez un montant et une date.',
    plan: {
      label: 'Un plan quotidien',
      caption: 'Voyez combien mettre de côté chaque jour.',
    },
    credit: {
      label: 'Chaque jour noté compte',
      caption: 'Ce qui reste des revenus du jour va à votre objectif.',
    },
    create: 'Créer votre premier objectif',
    skip: 'Plus tard',
  },
};
