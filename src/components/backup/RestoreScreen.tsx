import { usePreventRemove } from '@react-navigation/native';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button, Notice, RowGroup, Screen, SwitchRow, Text } from '@/src/components/ui';
import { useRestoreBackup, type SelectedBackup } from '@/src/hooks/useBackup';
import { useLocale } from '@/src/hooks/useLocale';
import { playSaveHaptic } from '@/src/services/haptics';

import { BackupContents } from './BackupContents';
import { TaskStatus } from './TaskStatus';

export function RestoreScreen({ backup, onCancel }: { backup: SelectedBackup; onCancel: () => void }): ReactNode {
  const { t } = useLocale();
  const restoreBackup = useRestoreBackup(backup.file);
  const [shouldRecoverDeleted, setShouldRecoverDeleted] = useState(false);
  const { deletedSinceCount } = backup.preview;
  const { isPending, isSuccess } = restoreBackup;

  // Back returns to the choice of a file. During the restore it does nothing, because leaving would close the file.
  usePreventRemove(!isSuccess, () => {
    if (!isPending) onCancel();
  });

  const footer = isSuccess ? (
    <Button label={t('common.done')} onPress={() => router.dismissTo('/')} />
  ) : (
    <>
      <TaskStatus label={t('backup.restore.progress')} task={restoreBackup} />
      <Button
        label={t('backup.restore.action')}
        disabled={isPending}
        onPress={() => restoreBackup.mutate({ shouldRecoverDeleted }, { onSuccess: playSaveHaptic })}
      />
    </>
  );

  return (
    <Screen title={t('backup.pick.title')} footer={footer}>
      {isSuccess && <Notice color="positive" message={t('backup.restore.done')} />}
      {!isSuccess && !isPending && deletedSinceCount > 0 && (
        <RowGroup>
          <SwitchRow
            label={t('backup.preview.recover')}
            caption={t('backup.preview.deletedSince', { count: deletedSinceCount })}
            value={shouldRecoverDeleted}
            onChange={setShouldRecoverDeleted}
          />
        </RowGroup>
      )}
      <BackupContents preview={backup.preview} />
      {!isSuccess && <Text color="muted">{t('backup.preview.mergeRule')}</Text>}
    </Screen>
  );
}
