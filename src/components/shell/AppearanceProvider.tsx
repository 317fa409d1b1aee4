import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { createTheme, DEFAULT_THEME_ID } from '@/src/constants/theme';
import { AppThemeContext } from '@/src/hooks/useAppTheme';
import { usePlan } from '@/src/hooks/usePlan';
import { usePreferencesStore } from '@/src/store/preferencesStore';

export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const selectedScheme = usePreferencesStore((preferences) => preferences.colorScheme);
  const selectedThemeId = usePreferencesStore((preferences) => preferences.themeId);
  const scheme = selectedScheme === 'system' ? systemScheme : selectedScheme;
  const themeId = usePlan() === 'vip' ? selectedThemeId : DEFAULT_THEME_ID;

  const theme = useMemo(() => createTheme(themeId, scheme), [themeId, scheme]);
  const navigationTheme = useMemo(() => {
    const baseTheme = theme.scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { primary, page, card, text, divider } = theme.colors;
    return { ...baseTheme, colors: { ...baseTheme.colors, primary, card, text, background: page, border: divider } };
  }, [theme]);

  // Native pickers, dialogs and the window background are outside the React tree.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(selectedScheme === 'system' ? 'unspecified' : selectedScheme);
  }, [selectedScheme]);
  useEffect(() => {
    setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <AppThemeContext value={theme}>
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </AppThemeContext>
  );
}
