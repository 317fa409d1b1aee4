import { useCalendars, useLocales } from 'expo-localization';
import { useLayoutEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { i18n } from '@/src/config/i18n';
import { LocaleContext } from '@/src/hooks/useLocale';
import { usePreferencesStore } from '@/src/store/preferencesStore';
import { createAppLocale } from '@/src/utils/locale';

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const deviceLocales = useLocales();
  const [calendar] = useCalendars();
  const selectedLanguage = usePreferencesStore((preferences) => preferences.language);
  const locale = useMemo(
    () => createAppLocale(deviceLocales, calendar, selectedLanguage),
    [deviceLocales, calendar, selectedLanguage]
  );

  useLayoutEffect(() => {
    i18n.changeLanguage(locale.language);
    if (Platform.OS === 'web') document.documentElement.lang = locale.language;
  }, [locale.language]);

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
