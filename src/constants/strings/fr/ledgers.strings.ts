import type { Catalog } from '../types';

export const ledgers: Catalog['ledgers'] = {
  title: 'Carnets',
  description: 'Chaque carnet a sa devise, ses opérations, ses budgets et ses objectifs.',
  switcher: {
    label: 'Carnet : {{name}}',
    readOnlyLabel: 'Carnet : {{name}}, lecture seule',
    title: 'Changer de carnet',
    manage: 'Gérer les carnets',
  },
  default: 'Par défaut',
  current: 'Ouvert',
  readOnly: 'Lecture seule',
  archived: 'Archivés',
  create: 'Créer un carnet',
  newTitle: 'Nouveau carnet',
  namePlaceholder: 'Voyages, Maison, Activité…',
  nameTaken: 'Un autre carnet porte déjà ce nom.',
  open: 'Ouvrir',
  rename: 'Renommer',
  makeDefault: {
    label: 'Définir par défaut',
    caption: 'Le carnet par défaut reste modifiable sans VIP.',
  },
  archiveCaption: 'Le masque de l’accueil. Rien n’est supprimé.',
  limit: {
    free: 'La formule gratuite comprend un carnet, VIP jusqu’à {{limit}}.',
    lapsed: 'Sans VIP, seul le carnet par défaut est modifiable. Vous pouvez consulter et exporter les autres.',
    used: 'Carnets utilisés : {{used}} sur {{limit}}',
    reached: 'Vous avez atteint la limite de {{limit}} carnets, archivés compris.',
  },
  export: {
    label: 'Exporter en CSV',
    caption: 'Ce carnet, pour un tableur',
    empty: 'Ce carnet n’a pas encore d’opérations à exporter.',
  },
};
