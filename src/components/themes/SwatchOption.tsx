import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Icon, Text, Touchable } from '@/src/components/ui';
import { GOAL_SIZES } from '@/src/constants/goals.config';
import { SPACE } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';
import { useLocale } from '@/src/hooks/useLocale';

const SELECTION_BORDER_WIDTH = 2;

interface SwatchOptionProps extends PropsWithChildren {
  name: string;
  width: number;
  isSelected: boolean;
  isLocked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A radio button whose picture is `children`. */
export function SwatchOption({
  name,
  width,
  isSelected,
  isLocked,
  children,
  ...touchableProps
}: SwatchOptionProps): ReactNode {
  const { t } = useLocale();
  const { colors } = useAppTheme();

  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-label={isLocked ? t('themes.vipOption', { name }) : name}
      aria-checked={isSelected}
      style={styles.option}
    >
      <Box radius="hero" style={[styles.frame, { width }, isSelected && { borderColor: colors.primary }]}>
        <Box radius="card" align="flex-start" padding="xs" style={styles.swatch}>
          {children}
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
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: SPACE.xs },
  frame: { padding: SELECTION_BORDER_WIDTH, borderWidth: SELECTION_BORDER_WIDTH, borderColor: 'transparent' },
  swatch: { height: GOAL_SIZES.swatchHeight, overflow: 'hidden' },
});
