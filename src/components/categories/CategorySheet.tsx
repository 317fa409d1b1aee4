import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { EntryType } from '@/core/records/fields';
import { FormSheet } from '@/src/components/common/FormSheet';
import { FormTextField } from '@/src/components/common/FormTextField';
import { Button } from '@/src/components/ui';
import { CATEGORY_ICONS } from '@/src/constants/categories.config';
import { useCreateCategory, useUpdateCategory } from '@/src/hooks/useCategoryActions';
import { useLocale } from '@/src/hooks/useLocale';
import { playSaveHaptic } from '@/src/services/haptics';
import type { CategoryList, DisplayCategory } from '@/src/utils/categoryList';
import { createCategoryFormSchema, type CategoryFormValues } from '@/src/validation/categoryForm';

import { CategoryActions } from './CategoryActions';
import { IconPicker } from './IconPicker';

interface CategorySheetProps {
  list: CategoryList;
  type: EntryType;
  /** Omit it to add a category. */
  category?: DisplayCategory;
  /** Called after the sheet has disappeared, because iOS cannot close an enclosing sheet before that. */
  onCreated?: (categoryId: string) => void;
  onClose: () => void;
}

/** Adds or edits a category. Mount it to open it. */
export function CategorySheet({ list, type, category, onCreated, onClose }: CategorySheetProps): ReactNode {
  const { t } = useLocale();
  const createMutation = useCreateCategory();
  const updateMutation = useUpdateCategory();
  const [createdCategoryId, setCreatedCategoryId] = useState<string | null>(null);
  const otherCategories = list.categories.filter((other) => other.type === type && other.id !== category?.id);
  const { control, handleSubmit, formState } = useForm<CategoryFormValues>({
    resolver: zodResolver(createCategoryFormSchema(t, otherCategories)),
    defaultValues: { name: category?.label ?? '', icon: category?.icon ?? CATEGORY_ICONS[0].name },
  });

  async function saveCategory({ name, icon }: CategoryFormValues): Promise<void> {
    if (category) {
      // A default category keeps following the language until it is renamed.
      const storedName = name === category.label ? category.name : name;
      await updateMutation.mutateAsync({ id: category.id, name: storedName, icon, archived: category.archived });
      onClose();
    } else {
      setCreatedCategoryId(await createMutation.mutateAsync({ type, name, icon }));
    }
    playSaveHaptic();
  }

  function reportCreation(): void {
    if (createdCategoryId !== null) onCreated?.(createdCategoryId);
    onClose();
  }

  return (
    <FormSheet
      visible={createdCategoryId === null}
      title={t(category ? 'categories.edit' : 'categories.new')}
      isDirty={formState.isDirty}
      onClose={onClose}
      onDismissed={reportCreation}
      footer={<Button label={t(category ? 'common.save' : 'categories.create')} onPress={handleSubmit(saveCategory)} />}
    >
      <FormTextField control={control} name="name" label={t('common.name')} autoFocus={!category} enterKeyHint="done" />
      <Controller
        control={control}
        name="icon"
        render={({ field }) => <IconPicker value={field.value} onChange={field.onChange} />}
      />
      {category && <CategoryActions category={category} onDone={onClose} />}
    </FormSheet>
  );
}
