import type { Catalog } from '../types';

export const shell: Catalog['shell'] = {
  appName: 'Dreamward',
  tabs: {
    home: 'Accueil',
    reports: 'Rapports',
    budgets: 'Budgets',
    settings: 'Réglages',
  },
  notFound: {
    title: 'Introuvable',
    message: 'Cette page n’existe pas ou a été supprimée.',
    action: 'Aller à l’accueil',
  },
  recovery: {
    crash: {
      title: 'Un problème est survenu',
      detail: 'Tout ce que vous avez enregistré est toujours sur cet appareil.',
    },
    openFailed: {
      title: 'Impossible d’ouvrir vos données',
      detail: 'Rien n’a été effacé. Vérifiez l’espace de stockage, puis réessayez.',
    },
    newerData: {
      title: 'Mettez Dreamward à jour pour continuer',
      detail: 'Vos données proviennent d’une version plus récente. Rien n’a été effacé.',
    },
    otherTab: {
      title: 'Dreamward est ouvert dans un autre onglet',
      detail: 'Fermez l’autre onglet pour continuer ici.',
    },
  },
};
