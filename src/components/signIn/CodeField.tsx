import { useState, type ReactNode } from 'react';
import { StyleSheet, type TextInputChangeEvent } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { SIGN_IN_CODE } from '@/core/api/auth';
import { Field } from '@/src/components/ui';
import { MAX_FONT_SCALES, RADII, SIZES, SPACE } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';
import { useLocale } from '@/src/hooks/useLocale';

interface CodeFieldProps {
  error?: string;
  hint?: string;
  onChange: (code: string) => void;
}

function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/** Uncontrolled. Change its `key` to clear it. */
export function CodeField({ error, hint, onChange }: CodeFieldProps): ReactNode {
  const { t } = useLocale();
  const { colors, scheme } = useAppTheme();
  const [pastedCode, setPastedCode] = useState({ code: '', pasteCount: 0 });
  const label = t('signIn.code.label');

  // Paste and autofill put the whole code into one cell. Mounting the library again spreads it over all cells.
  function handleCellChange({ nativeEvent }: TextInputChangeEvent): void {
    const code = extractDigits(nativeEvent.text).slice(-SIGN_IN_CODE.length);
    if (code.length < SIGN_IN_CODE.length) return;
    setPastedCode({ code, pasteCount: pastedCode.pasteCount + 1 });
    onChange(code);
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <OtpTextInput
        key={pastedCode.pasteCount}
        defaultValue={pastedCode.code}
        inputCount={SIGN_IN_CODE.length}
        // The library's limit of one character would truncate a pasted code.
        maxLength={undefined}
        onChange={handleCellChange}
        handleTextChange={(text) => onChange(extractDigits(text))}
        aria-label={label}
        autoFocus
        selectTextOnFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALES.headline}
        tintColor={error ? colors.danger : colors.primary}
        offTintColor={colors.outline}
        containerStyle={styles.row}
        textInputStyle={StyleSheet.flatten([styles.cell, { color: colors.text, backgroundColor: colors.card }])}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.sm },
  cell: {
    flex: 1,
    minWidth: 0,
    height: SIZES.control + SPACE.sm,
    margin: 0,
    padding: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: RADII.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
