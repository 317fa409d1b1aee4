import type { ReactNode } from 'react';

import { useDeleteEntry, useRestoreEntry } from '@/src/hooks/useEntries';
import { useLocale } from '@/src/hooks/useLocale';
import { showSnackbar } from '@/src/services/snackbar';

import { DeleteButton } from './DeleteButton';

interface DeleteEntryButtonProps {
  entryId: string;
  onDeleted: () => void;
}

export function DeleteEntryButton({ entryId, onDeleted }: DeleteEntryButtonProps): ReactNode {
  const { t } = useLocale();
  const deleteMutation = useDeleteEntry();
  const restoreMutation = useRestoreEntry();

  async function deleteEntry(): Promise<void> {
    await deleteMutation.mutateAsync(entryId);
    onDeleted();
    const action = { label: t('common.undo'), onPress: () => restoreMutation.mutate(entryId) };
    showSnackbar({ text: t('entry.delete.done'), action });
  }

  return (
    <DeleteButton
      label={t('entry.delete.action')}
      title={t('entry.delete.title')}
      message={t('entry.delete.message')}
      confirmLabel={t('common.delete')}
      onConfirmed={deleteEntry}
    />
  );
}
