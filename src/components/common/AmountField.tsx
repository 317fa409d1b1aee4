import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useWindowDimensions, type TextInput } from 'react-native';

import { formatAmountInput } from '@/core/money/formatMoney';
import { parseAmount } from '@/core/money/parseAmount';
import { IconButton, Text, TextField } from '@/src/components/ui';
import { MAX_FONT_SCALES, TEXT_STYLES } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

import type { FormTextFieldProps } from './FormTextField';

/** At a font scale of 1, a longer amount would not fit a narrow phone in the large font. */
const MAX_LARGE_TEXT_LENGTH = 9;

/** The currency code and the largest amount share one line, so they scale no more than a title. */
const MAX_FONT_SCALE = MAX_FONT_SCALES.title;

/** An amount in the current ledger's currency, bound to a form field. It accepts sums and shows their result. */
export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { t } = useLocale();
  const format = useMoneyFormat();
  const { field, fieldState } = useController({ control, name });
  const { fontScale } = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(field.ref, () => inputRef.current);

  const text: string = field.value;
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  const isTooLongForLargeFont = textFieldProps.large && text.length * textScale > MAX_LARGE_TEXT_LENGTH;
  const sum = /.[+-]/.test(text) ? parseAmount(text, format) : undefined;

  // The decimal keypad has no plus key.
  function appendPlusSign(): void {
    field.onChange(`${text}+`);
    inputRef.current?.focus();
  }

  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      placeholder={formatAmountInput(0, format)}
      {...textFieldProps}
      ref={inputRef}
      style={isTooLongForLargeFont && { fontSize: TEXT_STYLES.headline.fontSize }}
      maxFontSizeMultiplier={isTooLongForLargeFont ? 1 : MAX_FONT_SCALE}
      value={text}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      hint={sum?.ok ? `= ${format.formatMoney(sum.amountMinor)}` : hint}
      leading={
        <Text variant="label" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ flexShrink: 0 }}>
          {format.currency}
        </Text>
      }
      trailing={
        textFieldProps.editable !== false &&
        /\d$/.test(text) && <IconButton icon="add-circle-outline" label={t('common.plus')} onPress={appendPlusSign} />
      }
    />
  );
}
