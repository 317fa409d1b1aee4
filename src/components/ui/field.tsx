import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { SIZES } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';

import { Box } from './box';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** For a field whose icon and placeholder already name it, such as a search bar. Screen readers still get `label`. */
  hidesLabel?: boolean;
  error?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
}

interface FieldLayoutProps extends FieldProps, PropsWithChildren {
  /** For a tall control, whose lower edge can be outside the screen. */
  showsErrorAbove?: boolean;
}

/** Places a label above a control, and its error or hint below. */
export function Field({ label, hidesLabel, error, hint, showsErrorAbove, children }: FieldLayoutProps): ReactNode {
  // The alert role has no announcement of its own on phones.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  const errorText = error ? (
    <Text color="danger" role="alert">
      {error}
    </Text>
  ) : null;

  return (
    <Box gap="sm">
      {!hidesLabel && (
        <Text color="muted" bold>
          {label}
        </Text>
      )}
      {showsErrorAbove && errorText}
      {children}
      {!showsErrorAbove && errorText}
      {hint && !error ? <Text color="muted">{hint}</Text> : null}
    </Box>
  );
}

interface InputFrameProps extends PropsWithChildren {
  hasError: boolean;
  isFocused?: boolean;
  /** Removes the outline instead of dimming, so that the value stays legible. */
  isReadOnly?: boolean;
}

/** The outlined container of a text input or a picker. */
export function InputFrame({ hasError, isFocused, isReadOnly, children }: InputFrameProps): ReactNode {
  const { colors } = useAppTheme();
  const activeColor = hasError ? colors.danger : colors.primary;
  const idleColor = isReadOnly ? colors.inset : colors.outline;
  return (
    <Box
      row
      gap="sm"
      paddingHorizontal="md"
      radius="control"
      background={isReadOnly ? 'inset' : 'card'}
      style={{
        minHeight: SIZES.control,
        borderWidth: 1,
        borderColor: hasError || isFocused ? activeColor : idleColor,
        boxShadow: isFocused ? `0 0 0 1px ${activeColor}` : undefined,
      }}
    >
      {children}
    </Box>
  );
}
