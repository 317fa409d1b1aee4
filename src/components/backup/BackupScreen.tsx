import type { PropsWithChildren, ReactNode } from 'react';

import { Box, Button, Card, IconTile, Notice, Screen, Text, type IconName } from '@/src/components/ui';
import { useCreateBackup, useSelectBackup } from '@/src/hooks/useBackup';
import { useLocale } from '@/src/hooks/useLocale';

import { RestoreScreen } from './RestoreScreen';
import { TaskStatus } from './TaskStatus';

export function BackupScreen(): ReactNode {
  const { t } = useLocale();
  const createBackup = useCreateBackup();
  const selectBackup = useSelectBackup();
  const isBusy = createBackup.isPending || selectBackup.isPending;

  if (selectBackup.data) return <RestoreScreen backup={selectBackup.data} onCancel={selectBackup.reset} />;
  return (
    <Screen title={t('settings.backup.label')}>
      <TaskCard icon="archive-outline" title={t('backup.create.title')} text={t('backup.create.text')}>
        <TaskStatus label={t('backup.create.progress')} task={createBackup} />
        {createBackup.data && <CreatedNotice missingPhotoCount={createBackup.data.missingPhotoCount} />}
        <Button label={t('backup.create.action')} disabled={isBusy} onPress={createBackup.mutate} />
      </TaskCard>
      <TaskCard icon="time-outline" title={t('backup.pick.title')} text={t('backup.pick.text')}>
        <TaskStatus label={t('backup.pick.progress')} task={selectBackup} />
        <Button label={t('backup.pick.action')} variant="secondary" disabled={isBusy} onPress={selectBackup.mutate} />
      </TaskCard>
    </Screen>
  );
}

interface TaskCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  text: string;
}

function TaskCard({ icon, title, text, children }: TaskCardProps): ReactNode {
  return (
    <Card>
      <Box row gap="md">
        <IconTile name={icon} />
        <Text variant="section" role="heading">
          {title}
        </Text>
      </Box>
      <Text color="muted">{text}</Text>
      {children}
    </Card>
  );
}

function CreatedNotice({ missingPhotoCount }: { missingPhotoCount: number }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Notice color="positive" message={t('backup.create.done')} />
      {missingPhotoCount > 0 && (
        <Notice color="warning" message={t('backup.create.missingPhotos', { count: missingPhotoCount })} />
      )}
    </>
  );
}
