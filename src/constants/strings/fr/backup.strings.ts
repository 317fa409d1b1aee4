import type { Catalog } from '../types';

export const backup: Catalog['backup'] = {
  create: {
    title: 'Sauvegarder',
    text: 'Un fichier avec tous vos carnets, opérations, budgets, objectifs et photos. Aucun compte requis.',
    action: 'Créer une sauvegarde',
    progress: 'Création de la sauvegarde',
    done: 'La sauvegarde est prête. Gardez-la hors de cet appareil, en lieu sûr : elle n’est pas chiffrée.',
    missingPhotos_one:
      '{{count, number}} photo n’est que dans votre compte, pas sur cet appareil : elle n’est pas incluse.',
    missingPhotos_other:
      '{{count, number}} photos ne sont que dans votre compte, pas sur cet appareil : elles ne sont pas incluses.',
  },
  pick: {
    title: 'Restaurer',
    text: 'Importez une sauvegarde sur cet appareil. Vous verrez son contenu avant tout changement.',
    action: 'Choisir un fichier',
    progress: 'Vérification du fichier',
  },
  preview: {
    title: 'Dans cette sauvegarde',
    createdAt: 'Créée',
    entries_one: '{{count, number}} opération',
    entries_other: '{{count, number}} opérations',
    goals_one: '{{count, number}} objectif',
    goals_other: '{{count, number}} objectifs',
    photos_one: '{{count, number}} photo',
    photos_other: '{{count, number}} photos',
    mergeRule:
      'La sauvegarde est fusionnée avec les données de cet appareil. Si un élément figure dans les deux, le plus récent est conservé.',
    recover: 'Récupérer les éléments supprimés',
    deletedSince_one: '{{count, number}} élément a été supprimé depuis cette sauvegarde.',
    deletedSince_other: '{{count, number}} éléments ont été supprimés depuis cette sauvegarde.',
  },
  restore: {
    action: 'Restaurer la sauvegarde',
    progress: 'Restauration',
    done: 'La sauvegarde a été restaurée.',
  },
  errors: {
    notBackup: 'Ce fichier n’est pas une sauvegarde Dreamward.',
    newerVersion:
      'Cette sauvegarde provient d’une version plus récente de Dreamward. Mettez l’app à jour, puis réessayez.',
    truncated: 'Cette sauvegarde est incomplète. Copiez-la ou téléchargez-la à nouveau.',
    damaged: 'Cette sauvegarde est endommagée. Essayez une autre copie.',
    storage: 'Cela n’a pas fonctionné. Vérifiez l’espace de stockage, puis réessayez.',
    unchanged: 'Rien n’a été modifié sur cet appareil.',
  },
};
