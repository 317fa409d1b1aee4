import type { Calendar, Locale } from 'expo-localization';
import type { TFunction } from 'i18next';
import { Platform } from 'react-native';
import { getWeekStartByLocale } from 'weekstart';

import type { LocalTime } from '@/core/calendar/dateTime';
import type { LocalDay } from '@/core/calendar/day';
import { formatDay, formatTime, type DayStyle } from '@/core/calendar/formatDate';
import { resolveLanguage, type Language } from '@/core/languages';
import { getNumberFormatter } from '@/core/money/formatMoney';
import { createTranslator } from '@/src/config/i18n';

export interface AppLocale {
  language: Language;
  /** Translates a catalog key into `language`. */
  t: TFunction;
  /** The device's own BCP 47 tag, independent of the language setting. */
  deviceLocale: string;
  numberLocale: string;
  dateLocale: string;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekday: number;
  uses24HourClock: boolean | null;
  formatDay(day: LocalDay, style?: DayStyle): string;
  formatTime(time: LocalTime): string;
  formatNumber(value: number): string;
  /** Formats 0.92 as "92%". */
  formatPercent(fraction: number): string;
}

function getFirstWeekday({ firstWeekday }: Calendar, deviceLocale: string): number {
  // Phones report the user's setting, numbered from 1 for Sunday. Browsers report null or a different numbering.
  return Platform.OS !== 'web' && firstWeekday ? firstWeekday - 1 : getWeekStartByLocale(deviceLocale);
}

/** `selectedLanguage` is null when the app follows the device. */
export function createAppLocale(
  deviceLocales: readonly [Locale, ...Locale[]],
  calendar: Calendar,
  selectedLanguage: Language | null
): AppLocale {
  const [{ languageTag: deviceLocale, languageCode, regionCode }] = deviceLocales;
  const language = selectedLanguage ?? resolveLanguage(deviceLocales.map(({ languageTag }) => languageTag));
  // Dates contain words, so they use the app's language. Numbers follow the device until the user selects a language.
  const dateLocale = languageCode === language ? deviceLocale : [language, regionCode].filter(Boolean).join('-');
  const numberLocale = selectedLanguage ? dateLocale : deviceLocale;
  const uses24HourClock = calendar.uses24hourClock;

  return {
    language,
    t: createTranslator(language),
    deviceLocale,
    numberLocale,
    dateLocale,
    firstWeekday: getFirstWeekday(calendar, deviceLocale),
    uses24HourClock,
    formatDay: (day, style) => formatDay(day, dateLocale, style),
    formatTime: (time) => formatTime(time, dateLocale, uses24HourClock),
    formatNumber: (value) => getNumberFormatter(numberLocale).format(value),
    formatPercent: (fraction) => getNumberFormatter(numberLocale, { style: 'percent' }).format(fraction),
  };
}
