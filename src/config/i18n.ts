// i18next requires Intl.PluralRules, which Hermes does not implement.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/core/languages';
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

// Metro evaluates an import at its first use, so these functions keep the unused catalogs out of the start-up.
const CATALOG_GETTERS: Record<Language, () => object> = {
  en: () => en,
  es: () => es,
  de: () => de,
  fr: () => fr,
  ja: () => ja,
  zh: () => zh,
};

export const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en } },
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, so HTML escaping would show entities to the user.
  interpolation: { escapeValue: false },
});

export function createTranslator(language: Language): TFunction {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', CATALOG_GETTERS[language]());
  }
  return i18n.getFixedT(language);
}
