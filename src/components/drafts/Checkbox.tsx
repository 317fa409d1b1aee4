import type { PropsWithChildren, ReactNode } from 'react';

import { Box, Icon, Touchable } from '@/src/components/ui';

const ICONS = { true: 'checkbox', false: 'square-outline', mixed: 'checkbox-outline' } as const;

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
        <Icon name={ICONS[`${checked}`]} size="lg" color={checked ? 'primary' : 'outline'} />
        {children}
      </Box>
    </Touchable>
  );
}
