import { useState, type ReactNode } from 'react';

import { SIZES, TEXT_STYLES } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';

import type { DateTimeFieldProps } from './date-time-field.types';
import { Field, InputFrame } from './field';

// While a value is being typed, the browser reports an empty string or a year with leading zeros.
const COMPLETE_VALUE = /^([12]\d{3}-\d\d-\d\d|\d\d:\d\d)$/;

export function DateTimeField({
  mode,
  value,
  onChange,
  minimumDay,
  maximumDay,
  disabled,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { colors, scheme } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [incompleteValue, setIncompleteValue] = useState<string | null>(null);

  function handleChange(inputValue: string): void {
    const isComplete = COMPLETE_VALUE.test(inputValue);
    setIncompleteValue(isComplete ? null : inputValue);
    if (isComplete) onChange(inputValue);
  }

  function handleBlur(): void {
    setIsFocused(false);
    setIncompleteValue(null);
  }

  return (
    <Field {...fieldProps}>
      <InputFrame hasError={Boolean(fieldProps.error)} isFocused={isFocused} isReadOnly={disabled}>
        <input
          type={mode}
          aria-label={fieldProps.label}
          value={incompleteValue ?? value}
          min={minimumDay}
          max={maximumDay}
          disabled={disabled}
          onChange={(event) => handleChange(event.target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={{
            flex: 1,
            width: 0,
            height: SIZES.touchTarget,
            padding: 0,
            border: 'none',
            outline: 'none',
            background: 'transparent',
            color: colors.text,
            colorScheme: scheme,
            font: `${TEXT_STYLES.label.fontSize}px -apple-system, "Segoe UI", Roboto, sans-serif`,
          }}
        />
      </InputFrame>
    </Field>
  );
}
