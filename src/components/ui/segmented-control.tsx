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
  isOnGradient?: boolean;
}

const PAGE_COLORS = { track: 'inset', text: 'muted', selection: 'primary', selectedText: 'onFill' } as const;
const GRADIENT_COLORS = {
  track: 'gradientInset',
  text: 'onGradient',
  selection: 'card',
  selectedText: 'primary',
} as const;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
  isOnGradient,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = isOnGradient ? GRADIENT_COLORS : PAGE_COLORS;
  return (
    <Box row wrap role="radiogroup" aria-label={label} background={colors.track} radius="card" padding="xs">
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
              background={isSelected ? colors.selection : undefined}
              style={{ minHeight: SIZES.touchTarget }}
            >
              <Text align="center" color={isSelected ? colors.selectedText : colors.text} bold>
                {option.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}
