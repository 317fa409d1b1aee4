import { useState, type ReactNode } from 'react';

import { LANGUAGES, type Language } from '@/core/languages';
import { ListRow, OptionSheet } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { updatePreferences, usePreferencesStore } from '@/src/store/preferencesStore';

// Each name is in its own language, so that users can find theirs from any other.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
  ja: '日本語',
  zh: '简体中文',
};

export function LanguageRow(): ReactNode {
  const { t } = useLocale();
  const selectedLanguage = usePreferencesStore((preferences) => preferences.language);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const getLabel = (language: Language | null): string =>
    language === null ? t('settings.language.device') : LANGUAGE_NAMES[language];

  return (
    <>
      <ListRow
        icon="language-outline"
        iconColor="blue"
        label={t('settings.language.label')}
        caption={getLabel(selectedLanguage)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title={t('settings.language.label')}
        visible={isSheetVisible}
        options={[null, ...LANGUAGES].map((language) => ({ value: language, label: getLabel(language) }))}
        value={selectedLanguage}
        onChange={(language) => updatePreferences({ language })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
