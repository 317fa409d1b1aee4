import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';

import type { NoteSuggestion } from '@/core/entries';
import { FormTextField } from '@/src/components/common/FormTextField';
import { Box, Chip } from '@/src/components/ui';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useNoteSuggestions } from '@/src/hooks/useEntries';
import { useLocale } from '@/src/hooks/useLocale';

import type { EntryFieldsProps } from './entryFields.types';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** While the user types, it suggests earlier notes. Pressing one also selects that note's category. */
export function EntryNoteField({ form: { control, setValue, formState }, disabled }: EntryFieldsProps): ReactNode {
  const { t } = useLocale();
  const { list } = useCategoryList();
  const [type, note, categoryId] = useWatch({ control, name: ['type', 'note', 'categoryId'] });
  const typedText = disabled || note === formState.defaultValues?.note ? '' : note;

  const suggestions = useNoteSuggestions(type, typedText).flatMap((suggestion) => {
    const category = list?.categories.find(({ id, archived }) => id === suggestion.categoryId && !archived);
    const isApplied = suggestion.note === note && suggestion.categoryId === categoryId;
    return category && !isApplied ? [{ suggestion, category }] : [];
  });

  function applySuggestion(suggestion: NoteSuggestion): void {
    setValue('note', suggestion.note, SET_VALUE_OPTIONS);
    setValue('categoryId', suggestion.categoryId, SET_VALUE_OPTIONS);
  }

  return (
    <Box gap="sm">
      <FormTextField
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={t('entry.notePlaceholder')}
        editable={!disabled}
        autoComplete="off"
        enterKeyHint="done"
      />
      {suggestions.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
          <Box row gap="sm" role="group" aria-label={t('entry.suggestions')}>
            {suggestions.map(({ suggestion, category }) => (
              <Chip
                key={suggestion.note}
                role="button"
                label={`${suggestion.note} · ${category.label}`}
                icon={category.icon}
                iconColor={category.color}
                onPress={() => applySuggestion(suggestion)}
              />
            ))}
          </Box>
        </ScrollView>
      )}
    </Box>
  );
}
