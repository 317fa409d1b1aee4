import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { createTheme, DEFAULT_THEME_ID, THEME_IDS, type ThemeId } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';
import { useLocale } from '@/src/hooks/useLocale';

import { SwatchPicker, type SwatchSelectionProps } from './SwatchPicker';

export function ThemePicker(selectionProps: SwatchSelectionProps<ThemeId>): ReactNode {
  const { t } = useLocale();
  const { scheme } = useAppTheme();
  return (
    <SwatchPicker
      {...selectionProps}
      label={t('themes.theme')}
      ids={THEME_IDS}
      freeId={DEFAULT_THEME_ID}
      getName={(id) => t(`themes.names.${id}`)}
      renderSwatch={(id) => (
        <LinearGradient
          colors={createTheme(id, scheme).gradient}
          start={[0, 0]}
          end={[1, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
    />
  );
}
