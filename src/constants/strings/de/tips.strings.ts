import type { Catalog } from '../types';

export const tips: Catalog['tips'] = {
  title: 'Tipps',
  caption: 'Sieh, wo du sparen kannst',
  refresh: 'Aktualisieren',
  updatedToday: 'Heute aktualisiert',
  updatedOn: 'Stand: {{day}}',
  refreshTomorrow: 'Morgen kannst du wieder aktualisieren.',
  privacy:
    'Für deine Tipps sendet Dreamward Summen und die Namen deiner Kategorien, deines Ziels und deiner laufenden Kosten. Der Server speichert nichts davon.',
  locked: {
    message: 'Tipps zu deinen eigenen Ausgaben gehören zu VIP.',
    detail:
      'Sie finden steigende Ausgaben, laufende Kosten und gefährdete Budgets und zeigen, was das für dein Ziel bedeutet.',
  },
  tooLittleData: {
    message: 'Dafür gibt es noch zu wenige Daten.',
    detail: 'Tipps brauchen {{minCount}} Ausgaben innerhalb eines Monats. Bisher hast du {{expenseCount}}.',
  },
  nothingToFlag: {
    message: 'Gerade fällt nichts auf.',
    detail: 'Weder steigende Ausgaben noch laufende Kosten oder gefährdete Budgets stechen heraus.',
  },
  kinds: {
    risingCategory: 'Ausgaben steigen',
    budgetRunningOut: 'Budget wird knapp',
    budgetExceeded: 'Budget überzogen',
    repeatingCharge: 'Laufende Kosten',
    smallPurchases: 'Kleine Käufe summieren sich',
    missedDays: 'Verpasste Tage',
  },
  targets: {
    history: 'Einträge ansehen',
    budgets: 'Budgets öffnen',
    goal: 'Ziel öffnen',
  },
};
