import type { ReactNode } from 'react';

import { SIZES } from '@/src/constants/theme';

import { Box } from './box';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <Box row wrap role="radiogroup" aria-label={label} background="inset" radius="card" padding="xs">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={{ flexGrow: 1 }}
          >
            <Box
              justify="center"
              paddingHorizontal="sm"
              radius="control"
              background={isSelected ? 'primary' : undefined}
              style={{ minHeight: SIZES.touchTarget }}
            >
              <Text align="center" color={isSelected ? 'onFill' : 'muted'} bold>
                {option.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}
