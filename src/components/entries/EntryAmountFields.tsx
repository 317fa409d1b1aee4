import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { EntryType } from '@/core/records/fields';
import { CategoryPicker } from '@/src/components/categories/CategoryPicker';
import { AmountField } from '@/src/components/common/AmountField';
import { Box } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

import type { EntryFieldsProps } from './entryFields.types';
import { EntryTypeControl } from './EntryTypeControl';

/** The type, the amount and the category: all that an entry requires, spaced to fit above the keyboard. */
export function EntryAmountFields({
  form: { control, setValue },
  disabled,
  autoFocus,
}: EntryFieldsProps & { autoFocus: boolean }): ReactNode {
  const { t } = useLocale();
  const type = useController({ control, name: 'type' });
  const category = useController({ control, name: 'categoryId' });

  function changeType(nextType: EntryType): void {
    if (nextType === type.field.value) return;
    type.field.onChange(nextType);
    setValue('categoryId', '', { shouldDirty: true });
  }

  return (
    <Box gap="md">
      <EntryTypeControl value={type.field.value} onChange={changeType} disabled={disabled} />
      <AmountField
        large
        control={control}
        name="amount"
        label={t('common.amount')}
        autoFocus={autoFocus && !disabled}
        editable={!disabled}
      />
      <CategoryPicker
        type={type.field.value}
        value={category.field.value}
        onChange={category.field.onChange}
        error={category.fieldState.error?.message}
        disabled={disabled}
      />
    </Box>
  );
}
