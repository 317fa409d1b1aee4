import type { TipsRequest } from '@/core/api/tips';
import type { LocalDay } from '@/core/calendar/day';
import { formatDay } from '@/core/calendar/formatDate';
import type { Language } from '@/core/languages';
import { formatMoney, getNumberFormatter } from '@/core/money/formatMoney';

import { de } from './strings/de.strings';
import { en } from './strings/en.strings';
import { es } from './strings/es.strings';
import { fr } from './strings/fr.strings';
import { ja } from './strings/ja.strings';
import { zh } from './strings/zh.strings';
import type { Count, TipTemplates } from './tipTemplates';

const TEMPLATES: Record<Language, TipTemplates> = { en, es, de, fr, ja, zh };

export interface TipFormatter {
  templates: TipTemplates;
  formatMoney(amountMinor: number): string;
  formatDay(day: LocalDay): string;
  formatCount(value: number): Count;
  /** Formats 0.25 as "25%". */
  formatPercent(fraction: number): string;
}

export function createTipFormatter({ locale, summary: { currency } }: TipsRequest): TipFormatter {
  // Formatters are cached by locale. Resolving to a supported locale keeps arbitrary tags from growing the caches.
  const numberLocale = new Intl.NumberFormat([locale.numberLocale, locale.language]).resolvedOptions().locale;
  const dateLocale = new Intl.DateTimeFormat([locale.dateLocale, locale.language]).resolvedOptions().locale;
  return {
    templates: TEMPLATES[locale.language],
    formatMoney: (amountMinor) => formatMoney(amountMinor, { locale: numberLocale, currency }),
    formatDay: (day) => formatDay(day, dateLocale, 'monthDay'),
    formatCount: (value) => ({ value, text: getNumberFormatter(numberLocale).format(value) }),
    formatPercent: (fraction) => getNumberFormatter(numberLocale, { style: 'percent' }).format(fraction),
  };
}
