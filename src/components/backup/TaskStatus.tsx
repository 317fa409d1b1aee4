import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { BackupFileError } from '@/core/backup';
import { Box, Notice, ProgressBar, Text } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

function getErrorText(error: Error, t: TFunction): string {
  if (error instanceof BackupFileError) return t(`backup.errors.${error.code}`);
  return t('backup.errors.storage');
}

interface TaskStatusProps {
  label: string;
  task: { isPending: boolean; progress: number; error: Error | null };
}

/** The progress of a running task, or the reason why it failed. */
export function TaskStatus({ label, task: { isPending, progress, error } }: TaskStatusProps): ReactNode {
  const { t, formatPercent } = useLocale();

  if (error) return <Notice color="danger" message={getErrorText(error, t)} detail={t('backup.errors.unchanged')} />;
  if (!isPending) return null;
  return (
    <Box gap="sm">
      <Box row justify="space-between" gap="md">
        <Text color="muted">{label}</Text>
        <Text bold tabular>
          {formatPercent(progress)}
        </Text>
      </Box>
      <ProgressBar label={label} fraction={progress} />
    </Box>
  );
}
