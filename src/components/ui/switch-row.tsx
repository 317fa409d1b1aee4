import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useAppTheme } from '@/src/hooks/useAppTheme';

import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'caption' | 'icon' | 'iconColor'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // Unlike View, Switch does not convert `aria-label` to the native prop.
          accessibilityLabel={rowProps.label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors.onGradient}
          // react-native-web takes the thumb color of the "on" state from a prop of its own.
          {...{ activeThumbColor: colors.onGradient }}
        />
      }
    />
  );
}
