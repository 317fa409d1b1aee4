import type { Catalog } from '../types';

export const onboarding: Catalog['onboarding'] = {
  ledgerName: 'Privat',
  progress: 'Schritt {{step}} von {{total}}',
  welcome: {
    title: 'Jeden Tag ein Schritt zu deinem Traum',
    description: 'Sag uns, worauf du sparst, und erhalte einen Plan, der machbar ist.',
    start: 'Los geht’s',
    log: {
      label: 'In Sekunden erfasst',
      caption: 'Betrag, Kategorie, fertig.',
    },
    progress: {
      label: 'Sieh dein Ziel näher rücken',
      caption: 'Budgets und Berichte halten dich auf Kurs.',
    },
    offline: {
      label: 'Deins, auch offline',
      caption: 'Kein Konto nötig. Sync nur, wenn du willst.',
    },
  },
  currency: {
    title: 'Wähle deine Währung',
    description: 'Sie gilt für dein Buch „Privat“. Du kannst sie in den Einstellungen ändern.',
    preview: 'So sehen Beträge aus',
  },
  goal: {
    title: 'Wovon träumst du?',
    description: 'Eine Reise, ein Rad, ein Polster: Gib ihm einen Betrag und ein Datum.',
    plan: {
      label: 'Dein Tagesplan',
      caption: 'Sieh, wie viel du täglich zurücklegen musst.',
    },
    credit: {
      label: 'Jeder erfasste Tag zählt',
      caption: 'Was von den Einnahmen des Tages bleibt, geht an dein Ziel.',
    },
    create: 'Erstes Ziel anlegen',
    skip: 'Später',
  },
};
