import type { Catalog } from '../types';

export const currencies: Catalog['currencies'] = {
  searchPlaceholder: 'Nom ou code',
  noMatch: 'Aucune devise trouvée. Essayez son code à trois lettres.',
  noAmounts: 'Ce carnet ne contient aucun montant : vous pouvez changer sa devise librement.',
  notConverted: 'Changer de devise ne change que le libellé. Chaque montant garde sa valeur, sans taux de change.',
  preview: 'Aperçu',
  before: 'Avant',
  after: 'Après',
  affected_one: '{{count, number}} montant de ce carnet sera affiché en {{currency}}, sans conversion.',
  affected_other: '{{count, number}} montants de ce carnet seront affichés en {{currency}}, sans conversion.',
  blocked: {
    tooManyDecimals_one: '{{count, number}} montant, {{example}}, a trop de décimales pour la devise {{currency}}.',
    tooManyDecimals_other:
      '{{count, number}} montants, dont {{example}}, ont trop de décimales pour la devise {{currency}}.',
    tooLarge_one: '{{count, number}} montant, {{example}}, dépasse le maximum en {{currency}}.',
    tooLarge_other: '{{count, number}} montants, dont {{example}}, dépassent le maximum en {{currency}}.',
    advice:
      'Les montants ne sont jamais arrondis ni tronqués. Modifiez-les d’abord ou utilisez un autre carnet en {{currency}}.',
  },
  relabel: 'Libeller en {{currency}}',
  changed: 'Ce carnet est maintenant en {{currency}}.',
};
