import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALES, SPACE, TEXT_STYLES } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';

import { Field, InputFrame, type FieldProps } from './field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  large?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hidesLabel,
  error,
  hint,
  large,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hidesLabel={hidesLabel} error={error} hint={hint}>
      <InputFrame hasError={Boolean(error)} isFocused={isFocused} isReadOnly={inputProps.editable === false}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={large ? MAX_FONT_SCALES.title : MAX_FONT_SCALES.label}
          {...inputProps}
          style={[styles.input, large && styles.large, { color: colors.text }, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  // InputFrame draws the focus indicator.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACE.md,
    fontSize: TEXT_STYLES.label.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { fontSize: TEXT_STYLES.title.fontSize, fontWeight: TEXT_STYLES.title.fontWeight },
});
