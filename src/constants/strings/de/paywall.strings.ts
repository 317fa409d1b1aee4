import type { Catalog } from '../types';

export const paywall: Catalog['paywall'] = {
  title: 'Dreamward VIP',
  hero: {
    general: {
      title: 'Weniger tippen, mehr sparen',
      text: 'Erfasse jeden Tag in Sekunden und sieh, wo du sparen kannst.',
    },
    ledger: {
      title: 'Ein Buch für jeden Lebensbereich',
      text: 'Gratis gibt es ein Buch. VIP schafft Platz für mehr.',
    },
    smartEntry: {
      title: 'Spar dir das Tippen',
      text: 'Die Smart-Erfassung gehört zu VIP. Sie entwirft Einträge, du bestätigst sie.',
    },
    tips: {
      title: 'Finde dein Sparpotenzial',
      text: 'Tipps zu deinen Ausgaben gehören zu VIP.',
    },
    theme: {
      title: 'Gib deinem Traum Farbe',
      text: 'Weitere Designs und Hintergründe gehören zu VIP.',
    },
    lapsed: {
      title: 'Mach da weiter, wo du warst',
      text: 'Alle deine Daten sind noch da. Mit VIP kannst du wieder jedes Buch bearbeiten.',
    },
    vipTitle: 'Du bist VIP',
  },
  benefits: {
    smartEntry: {
      label: 'Smart-Erfassung',
      caption: 'Scannen, einfügen, importieren oder sprechen',
    },
    tips: {
      label: 'Persönliche Tipps',
      caption: 'Passend zu deinen Ausgaben',
    },
    ledger: {
      label: 'Bis zu {{limit}} Bücher',
      caption: 'Haushalt, Reisen und Arbeit getrennt',
    },
    theme: {
      label: 'Designs und Hintergründe',
      caption: 'App und Ziele in deinem Stil',
    },
  },
  plans: 'Tarife',
  subscribe: 'Abonnieren',
  restore: 'Käufe wiederherstellen',
  renewal: '{{price}}, verlängert sich bis zur Kündigung',
  freeForever: 'Manuelle Einträge, Ziele, Budgets und Berichte bleiben gratis.',
  failed: 'Der Store hat nicht geantwortet. Dein Tarif ist unverändert. Bitte versuche es erneut.',
  restored: 'Dein Kauf wurde wiederhergestellt.',
  nothingToRestore: 'Für dein Store-Konto wurde kein aktives Abo gefunden.',
  unavailable: 'Abos sind in dieser Version von Dreamward nicht verfügbar.',
};
