import type { Catalog } from '../types';

export const currencies: Catalog['currencies'] = {
  searchPlaceholder: 'Name oder Code',
  noMatch: 'Keine Währung gefunden. Versuche den dreistelligen Code.',
  noAmounts: 'Dieses Buch enthält noch keine Beträge. Du kannst die Währung frei ändern.',
  notConverted:
    'Ein Währungswechsel ändert nur die Bezeichnung. Jeder Betrag behält seine Zahl, es wird nichts umgerechnet.',
  preview: 'Vorschau',
  before: 'Jetzt',
  after: 'Danach',
  affected_one: '{{count, number}} Betrag in diesem Buch wird ohne Umrechnung in {{currency}} angezeigt.',
  affected_other: '{{count, number}} Beträge in diesem Buch werden ohne Umrechnung in {{currency}} angezeigt.',
  blocked: {
    tooManyDecimals_one: '{{count, number}} Betrag ({{example}}) hat mehr Nachkommastellen, als {{currency}} erlaubt.',
    tooManyDecimals_other:
      '{{count, number}} Beträge, etwa {{example}}, haben mehr Nachkommastellen, als {{currency}} erlaubt.',
    tooLarge_one: '{{count, number}} Betrag ({{example}}) ist für {{currency}} zu groß.',
    tooLarge_other: '{{count, number}} Beträge, etwa {{example}}, sind für {{currency}} zu groß.',
    advice: 'Beträge werden nie gerundet oder gekürzt. Ändere sie zuerst oder nutze für {{currency}} ein eigenes Buch.',
  },
  relabel: 'Als {{currency}} ausweisen',
  changed: 'Dieses Buch verwendet jetzt {{currency}}.',
};
