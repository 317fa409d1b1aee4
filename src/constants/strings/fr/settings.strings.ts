import type { Catalog } from '../types';

export const settings: Catalog['settings'] = {
  sections: {
    account: 'Formule et compte',
    ledger: 'Carnet',
    preferences: 'Préférences',
    data: 'Vos données',
  },
  plan: {
    free: 'Formule gratuite',
    vip: 'Dreamward VIP',
    upgrade: 'Découvrez les avantages VIP',
    activeUntil: 'Actif jusqu’au {{date}}',
    endedOn: 'VIP a pris fin le {{date}}',
  },
  categories: {
    label: 'Catégories',
    caption: 'Ajouter, renommer ou archiver',
  },
  goals: {
    label: 'Objectifs',
    caption: 'En cours, terminés et archivés',
  },
  repeats: {
    label: 'Récurrences',
    caption: 'Loyer, salaire, abonnements',
  },
  reminder: {
    label: 'Rappel quotidien',
    caption: 'Seulement les jours sans opération',
  },
  themes: {
    label: 'Thèmes',
    caption: 'Clair, sombre et couleurs',
  },
  language: {
    label: 'Langue',
    device: 'Comme l’appareil',
  },
  backup: {
    label: 'Sauvegarde',
    caption: 'Tous les carnets et photos en un fichier',
  },
  version: 'Dreamward {{version}}',
};
