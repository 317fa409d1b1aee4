import type { ReactNode } from 'react';

import { Box, Button, Text } from '@/src/components/ui';
import { useDeleteCategory, useUpdateCategory } from '@/src/hooks/useCategoryActions';
import { useIsCategoryInUse } from '@/src/hooks/useCategoryUsage';
import { useLocale } from '@/src/hooks/useLocale';
import { showSnackbar } from '@/src/services/snackbar';
import type { DisplayCategory } from '@/src/utils/categoryList';

interface CategoryActionsProps {
  category: DisplayCategory;
  onDone: () => void;
}

/** Archives, restores or deletes a category. */
export function CategoryActions({ category, onDone }: CategoryActionsProps): ReactNode {
  const { t } = useLocale();
  const isInUse = useIsCategoryInUse(category).data;
  const updateMutation = useUpdateCategory();
  const deleteMutation = useDeleteCategory();
  const { id, archived, label } = category;

  async function toggleArchived(): Promise<void> {
    await updateMutation.mutateAsync({ id, archived: !archived });
    onDone();
  }

  async function deleteCategory(): Promise<void> {
    onDone();
    await deleteMutation.mutateAsync(category);
    const action = { label: t('common.undo'), onPress: () => updateMutation.mutate({ id }) };
    showSnackbar({ text: t('categories.deleted', { name: label }), action });
  }

  return (
    <Box gap="sm">
      <Box row wrap gap="sm">
        <Button
          variant="secondary"
          icon={archived ? 'arrow-undo-outline' : 'archive-outline'}
          label={t(archived ? 'common.restore' : 'common.archive')}
          onPress={toggleArchived}
        />
        <Button
          variant="dangerSecondary"
          icon="trash-outline"
          label={t('common.delete')}
          disabled={isInUse !== false}
          onPress={deleteCategory}
        />
      </Box>
      <Text variant="caption" color="muted">
        {t(archived ? 'categories.restoreHint' : 'categories.archiveHint')} {isInUse && t('categories.inUse')}
      </Text>
    </Box>
  );
}
