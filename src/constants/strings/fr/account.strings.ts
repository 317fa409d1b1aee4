import type { Catalog } from '../types';

export const account: Catalog['account'] = {
  title: 'Compte',
  signedIn: 'Connecté',
  unavailable: {
    title: 'La synchronisation n’est pas disponible dans cette version',
    detail: 'Vos données restent sur cet appareil. Utilisez une sauvegarde pour les transférer.',
  },
  signedOut: {
    caption: 'Connectez-vous pour synchroniser',
    heading: 'Ne perdez aucune opération',
    description: 'Le compte est gratuit et facultatif. Dreamward fonctionne aussi sans.',
    devices: {
      label: 'À jour sur tous vos appareils',
      caption: 'Carnets, objectifs, budgets et photos',
    },
    recovery: {
      label: 'À l’abri si vous perdez votre téléphone',
      caption: 'Connectez-vous sur un autre et continuez',
    },
    offline: {
      label: 'Fonctionne toujours hors ligne',
      caption: 'La synchro reprend avec la connexion',
    },
    expired: 'Votre session a pris fin. Vos données sont toujours sur cet appareil.',
    owner:
      'Les données de cet appareil appartiennent à {{email}}. Connectez-vous avec cette adresse pour les synchroniser.',
  },
  sync: {
    title: 'Synchronisation',
    syncNow: 'Synchroniser',
    lastSync: 'Dernière synchro',
    lastSyncTime: '{{day}}, {{time}}',
    never: 'Pas encore',
    pendingChanges: 'Modifications en attente',
    none: 'Aucune',
    pendingCount_one: '{{count, number}} modification n’est que sur cet appareil',
    pendingCount_other: '{{count, number}} modifications ne sont que sur cet appareil',
    received: 'Éléments reçus : {{total, number}}',
  },
  status: {
    synced: 'Synchronisé',
    syncing: 'Synchro en cours…',
    pending: 'En attente de synchro',
    offline: 'Hors ligne',
    failed: 'Échec de la synchro',
    rejected: 'Des modifications ont été refusées',
  },
  statusDetail: {
    synced: 'Tout est enregistré dans votre compte.',
    syncing: 'Vous pouvez continuer à utiliser l’app.',
    pending: 'Vos modifications sont enregistrées sur cet appareil.',
    offline: 'La synchro reprendra au retour de la connexion.',
    failed: 'Rien n’est perdu, nous allons réessayer.',
    rejected: 'Elles restent sur cet appareil. Tout le reste est synchronisé.',
  },
  rejections: {
    title: 'Refusé par le serveur',
    untitled: 'Élément sans nom',
  },
  firstSync: {
    heading: 'Récupération de vos données',
    description: 'Vos carnets et objectifs arrivent sur cet appareil.',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message: 'Vos données restent sur cet appareil. La synchro reprendra quand vous vous reconnecterez à ce compte.',
    pendingDetail: 'D’ici là, vos autres appareils n’auront pas vos dernières modifications.',
  },
  deletion: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte ?',
    message:
      'Toutes vos données et photos seront supprimées du serveur et tous vos appareils déconnectés. Cette action est irréversible.',
    field: 'Saisissez {{word}} pour confirmer',
    confirm: 'Supprimer définitivement',
    failed: 'La suppression n’a pas pu être confirmée. Vérifiez votre connexion et réessayez.',
    signedOut: 'Votre session a pris fin. Reconnectez-vous pour supprimer votre compte.',
  },
  erase: {
    title: 'Votre compte est supprimé',
    message:
      'Vos carnets sont toujours sur cet appareil. Vous pouvez les utiliser sans compte ou les effacer définitivement.',
    confirm: 'Effacer les données de l’appareil',
    keep: 'Garder mes données',
  },
  earlierData: {
    title: 'Anciennes données trouvées',
    message:
      'Cet appareil contient les carnets d’un ancien compte à l’adresse {{email}}. Si vous les ajoutez, ils seront envoyés vers ce compte.',
    add: 'Ajouter à ce compte',
    later: 'Me le redemander plus tard',
    erase: 'Effacer les anciennes données',
    eraseMessage: 'C’est peut-être la seule copie de ces carnets. Cette action est irréversible.',
  },
  defaultLedger: {
    title: 'Choisissez votre carnet par défaut',
    message:
      'Ces carnets ne peuvent pas être fusionnés : ils sont tous conservés. Sans VIP, vous pouvez modifier le carnet par défaut et consulter ou exporter les autres.',
  },
};
