import type { Catalog } from '../types';

export const reminder: Catalog['reminder'] = {
  title: 'Tägliche Erinnerung',
  enable: 'Ans Erfassen erinnern',
  explanation: 'Entfällt an Tagen, an denen du schon etwas erfasst hast.',
  denied: 'Mitteilungen sind für Dreamward ausgeschaltet, daher kann die Erinnerung nicht erscheinen.',
  openSettings: 'Einstellungen öffnen',
  offer: {
    title: 'Möchtest du täglich erinnert werden?',
    message: 'Dein Ziel rückt nur an Tagen mit einem Eintrag näher.',
    accept: 'Erinnere mich',
    decline: 'Nein, danke',
  },
  notification: {
    title: 'Heute schon etwas zu erfassen?',
    body: 'Mit einem Eintrag zählt der heutige Tag für dein Ziel.',
  },
};
