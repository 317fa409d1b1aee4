import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Icon, Touchable } from '@/src/components/ui';

const ICONS = { true: 'checkbox', false: 'square-outline', mixed: 'square' } as const;

interface CheckboxProps extends PropsWithChildren {
  label: string;
  checked: boolean | 'mixed';
  disabled: boolean;
  /** A mixed checkbox becomes checked. */
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, disabled, onChange, children }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(checked !== true)}
    >
      <Box row gap="md" paddingHorizontal="md">
        <Box>
          <Icon name={ICONS[`${checked}`]} size="lg" color={checked ? 'primary' : 'outline'} />
          {checked === 'mixed' && (
            <Box align="center" justify="center" style={StyleSheet.absoluteFill}>
              <Icon name="remove" size="sm" color="onFill" />
            </Box>
          )}
        </Box>
        {children}
      </Box>
    </Touchable>
  );
}
