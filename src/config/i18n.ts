// i18next requires Intl.PluralRules, which Hermes does not implement.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resolveLanguage, type Language } from '@/core/languages';
import { de } from '@/src/constants/strings/de/catalog';
import { en } from '@/src/constants/strings/en/catalog';
import { es } from '@/src/constants/strings/es/catalog';
import { fr } from '@/src/constants/strings/fr/catalog';
import { ja } from '@/src/constants/strings/ja/catalog';
import type { Catalog } from '@/src/constants/strings/types';
import { zh } from '@/src/constants/strings/zh/catalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}

const resources: Record<Language, { translation: object }> = {
  en: { translation: en },
  es: { translation: es },
  de: { translation: de },
  fr: { translation: fr },
  ja: { translation: ja },
  zh: { translation: zh },
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: resolveLanguage(getLocales().map(({ languageTag }) => languageTag)),
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, so HTML escaping would show entities to the user.
  interpolation: { escapeValue: false },
});
