import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { SIZES, type ColorToken } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';
import { showActionError } from '@/src/services/actionErrors';

import { Box } from './box';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** An action that finishes sooner shows no spinner, which would only flicker. */
const SPINNER_DELAY_MS = 300;

type ButtonAppearance = 'primary' | 'secondary' | 'plain' | 'danger' | 'dangerSecondary';

const APPEARANCES: Record<ButtonAppearance, { color: ColorToken; background?: ColorToken; tint?: ColorToken }> = {
  primary: { color: 'onFill', background: 'primary' },
  secondary: { color: 'primary', tint: 'primary' },
  plain: { color: 'primary' },
  danger: { color: 'onFill', background: 'danger' },
  dangerSecondary: { color: 'danger', tint: 'danger' },
};

export interface ButtonAction {
  label: string;
  /** While a returned promise is pending, further presses are ignored. A rejection is shown in the snackbar. */
  onPress: () => unknown;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonAppearance;
  /** It is left out with large text, whose words need the button's full width. */
  icon?: IconName;
  disabled?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, disabled }: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const { color, background, tint } = APPEARANCES[variant];
  const isTextLarge = useIsTextLarge();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  const isPendingRef = useRef(false);

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    const spinnerTimeout = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    result.catch(showActionError).finally(() => {
      isPendingRef.current = false;
      clearTimeout(spinnerTimeout);
      setIsSpinnerVisible(false);
    });
  }

  return (
    <Touchable onPress={handlePress} disabled={disabled} aria-label={label} aria-busy={isSpinnerVisible}>
      <Box
        row
        justify="center"
        gap="sm"
        paddingHorizontal="lg"
        paddingVertical="sm"
        radius="control"
        background={background}
        tint={tint}
        style={{ minHeight: SIZES.control }}
      >
        {isSpinnerVisible ? (
          <ActivityIndicator color={colors[color]} aria-hidden />
        ) : (
          icon && !isTextLarge && <Icon name={icon} color={color} />
        )}
        <Text variant="label" color={color} align="center">
          {label}
        </Text>
      </Box>
    </Touchable>
  );
}
