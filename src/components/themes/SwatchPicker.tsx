import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Box, Icon, Text, Touchable } from '@/src/components/ui';
import { GOAL_SIZES } from '@/src/constants/goals.config';
import { SPACE } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';
import { usePlan } from '@/src/hooks/usePlan';

const SELECTION_BORDER_WIDTH = 2;

export interface SwatchSelectionProps<Id> {
  value: Id;
  onChange: (id: Id) => void;
  disabled?: boolean;
}

interface SwatchPickerProps<Id> extends SwatchSelectionProps<Id> {
  /** The group's name for screen readers. */
  label: string;
  ids: readonly Id[];
  /** Every other option is marked with a lock on the free plan. */
  freeId: Id;
  getName: (id: Id) => string;
  /** The result must fill its parent. */
  renderSwatch: (id: Id) => ReactNode;
}

/** One horizontally scrolling row of options. It extends into the screen's gutters. */
export function SwatchPicker<Id extends string>({
  label,
  ids,
  freeId,
  getName,
  renderSwatch,
  value,
  onChange,
  disabled,
}: SwatchPickerProps<Id>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isFreePlan = usePlan() === 'free';

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Box row align="flex-start" gap="xs" paddingHorizontal="lg" role="radiogroup" aria-label={label}>
        {ids.map((id) => {
          const name = getName(id);
          const isSelected = id === value;
          const isLocked = isFreePlan && id !== freeId;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-label={isLocked ? t('themes.vipOption', { name }) : name}
              aria-checked={isSelected}
              disabled={disabled}
              onPress={() => onChange(id)}
              style={styles.option}
            >
              <Box radius="hero" style={[styles.frame, isSelected && { borderColor: colors.primary }]}>
                <Box radius="card" align="flex-start" padding="xs" style={styles.swatch}>
                  {renderSwatch(id)}
                  {(isSelected || isLocked) && (
                    <Icon name={isLocked ? 'lock-closed' : 'checkmark-circle'} size="sm" color="onGradient" />
                  )}
                </Box>
              </Box>
              <Text variant="caption" color={isSelected ? 'primary' : 'muted'} bold={isSelected}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Box>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACE.gutter },
  option: { alignItems: 'center', gap: SPACE.xs },
  frame: { padding: SELECTION_BORDER_WIDTH, borderWidth: SELECTION_BORDER_WIDTH, borderColor: 'transparent' },
  swatch: { width: GOAL_SIZES.optionWidth, height: GOAL_SIZES.optionHeight, overflow: 'hidden' },
});
