import type { ReactNode } from 'react';

import { Box } from './box';
import { Field, InputFrame, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
}

/** A field that shows its value and opens a picker when pressed. */
export function PickerField({
  valueText,
  onPress,
  icon = 'chevron-down',
  disabled,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <Touchable aria-label={`${fieldProps.label}: ${valueText}`} onPress={() => onPress()} disabled={disabled}>
        <InputFrame hasError={Boolean(fieldProps.error)} isReadOnly={disabled}>
          <Box fill paddingVertical="sm">
            <Text variant="label">{valueText}</Text>
          </Box>
          <Icon name={icon} color="muted" />
        </InputFrame>
      </Touchable>
    </Field>
  );
}
