import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { SPACE } from '@/src/constants/theme';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

import { Box } from './box';
import type { ButtonAction } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const DEFAULT_ICONS = {
  primary: 'information-circle-outline',
  positive: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface NoticeProps {
  message: string;
  /** A second line, such as the cause of an error. */
  detail?: string;
  color?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: ButtonAction;
}

/** An inline message on a tinted background. */
export function Notice({
  message,
  detail,
  color = 'primary',
  icon = DEFAULT_ICONS[color],
  action,
}: NoticeProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const isAlert = color === 'danger';

  // iOS has no live regions.
  useEffect(() => {
    if (isAlert && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [isAlert, message]);

  return (
    <Box
      row={!isTextLarge}
      align={isTextLarge ? 'stretch' : 'flex-start'}
      gap={isTextLarge ? 'xs' : 'md'}
      padding="md"
      radius="card"
      // The warning text color is brown, so its own tint would be gray.
      tint={color === 'warning' ? 'warningFill' : color}
      role={isAlert ? 'alert' : undefined}
      aria-live="polite"
      style={action && { paddingBottom: 0 }}
    >
      <Icon name={icon} color={color} />
      <Box fill={!isTextLarge}>
        <Text>{message}</Text>
        {detail ? (
          <Text color="muted" style={{ marginTop: SPACE.xs }}>
            {detail}
          </Text>
        ) : null}
        {action && (
          <Touchable onPress={() => action.onPress()}>
            <Text color={color} bold>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Box>
    </Box>
  );
}
