import { useMemo, type ReactNode } from 'react';

import { Box, Button, Chip, Notice, Screen, Section, SegmentedControl } from '@/src/components/ui';
import { createTheme } from '@/src/constants/theme';
import { AppThemeContext, useAppTheme } from '@/src/hooks/useAppTheme';
import { useLocale } from '@/src/hooks/useLocale';
import { usePlan } from '@/src/hooks/usePlan';
import { useThemeSelection } from '@/src/hooks/useThemeSelection';
import { showSnackbar } from '@/src/services/snackbar';
import { updatePreferences, usePreferencesStore } from '@/src/store/preferencesStore';
import { openPaywall } from '@/src/utils/navigation';

import { BackgroundPicker } from './BackgroundPicker';
import { ThemePicker } from './ThemePicker';
import { ThemePreview } from './ThemePreview';

const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;

function ColorSchemeControl(): ReactNode {
  const { t } = useLocale();
  const selectedScheme = usePreferencesStore((preferences) => preferences.colorScheme);
  return (
    <SegmentedControl
      label={t('themes.appearance')}
      options={COLOR_SCHEMES.map((value) => ({ value, label: t(`themes.schemes.${value}`) }))}
      value={selectedScheme}
      onChange={(colorScheme) => updatePreferences({ colorScheme })}
    />
  );
}

/** The whole screen is drawn in the selected theme, on every plan, as a preview. */
export function ThemesScreen(): ReactNode {
  const { t } = useLocale();
  const { scheme } = useAppTheme();
  const isVip = usePlan() === 'vip';
  const {
    themeId,
    backgroundId,
    goals,
    selectedGoal,
    isChanged,
    isFallbackActive,
    updateSelection,
    selectGoal,
    applySelection,
  } = useThemeSelection();
  const previewTheme = useMemo(() => createTheme(themeId, scheme), [themeId, scheme]);

  async function saveSelection(): Promise<void> {
    await applySelection();
    showSnackbar({ text: t('themes.applied') });
  }

  const applyButton = isVip ? (
    <Button label={t('themes.apply')} disabled={!isChanged} onPress={saveSelection} />
  ) : (
    <Button label={t('themes.unlock')} icon="diamond-outline" onPress={() => openPaywall('theme')} />
  );

  return (
    <AppThemeContext value={previewTheme}>
      <Screen title={t('themes.title')} footer={(isVip || isChanged) && applyButton}>
        <ColorSchemeControl />
        <ThemePreview themeId={themeId} backgroundId={backgroundId} previewedGoal={selectedGoal} />
        <Section title={t('themes.background')}>
          <BackgroundPicker value={backgroundId} onChange={(id) => updateSelection({ backgroundId: id })} />
          {goals.length > 1 && (
            <Box row wrap gap="sm" role="radiogroup" aria-label={t('themes.goal')}>
              {goals.map(({ goal }) => (
                <Chip
                  key={goal.id}
                  label={goal.name}
                  selected={goal === selectedGoal?.goal}
                  onPress={() => selectGoal(goal.id)}
                />
              ))}
            </Box>
          )}
        </Section>
        <Section title={t('themes.theme')}>
          <ThemePicker value={themeId} onChange={(id) => updateSelection({ themeId: id })} />
        </Section>
        {isFallbackActive && <Notice message={t('themes.remembered')} />}
      </Screen>
    </AppThemeContext>
  );
}
