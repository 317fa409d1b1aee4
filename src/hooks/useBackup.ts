import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { BackupFileError, type BackupPreview, type RestoreOptions } from '@/core/backup';
import { toLocalDay } from '@/core/calendar/day';
import { previewBackup } from '@/db/backup/previewBackup';
import { restoreBackup } from '@/db/backup/restoreBackup';
import { writeBackup, type BackupResult } from '@/db/backup/writeBackup';
import { reportError } from '@/src/services/crashReports';
import type { PickedFile } from '@/src/services/files/files.types';
import { pickFile } from '@/src/services/files/pickFile';
import { saveFile } from '@/src/services/files/saveFile';
import { computeSha256 } from '@/src/services/sha256';

import { useDatabaseContext } from './useDatabase';

/** `progress` is a fraction from 0 to 1. */
export type BackupTask<Input, Result> = UseMutationResult<Result, Error, Input> & { progress: number };

export interface SelectedBackup {
  file: PickedFile;
  preview: BackupPreview;
}

function useBackupTask<Input, Result>(
  runTask: (input: Input, onProgress: (fraction: number) => void) => Promise<Result>
): BackupTask<Input, Result> {
  const [progress, setProgress] = useState(0);
  const mutation = useMutation<Result, Error, Input>({
    onMutate: () => setProgress(0),
    // Whole percentages limit a task to 100 renders.
    mutationFn: (input) => runTask(input, (fraction) => setProgress(Math.floor(fraction * 100) / 100)),
    onError(error) {
      if (!(error instanceof BackupFileError)) reportError(error);
    },
  });
  return { ...mutation, progress };
}

export function useCreateBackup(): BackupTask<void, BackupResult> {
  const context = useDatabaseContext();
  return useBackupTask((_input, onProgress) => {
    const fileName = `Dreamward-${toLocalDay(context.clock.now())}.dreamward`;
    return saveFile({ fileName, mimeType: 'application/octet-stream' }, (writeBytes) =>
      writeBackup(context, { writeBytes, computeSha256, onProgress })
    );
  });
}

/** Picks a file and verifies all of it. The result is null if the user cancels. The file stays open until `reset`. */
export function useSelectBackup(): BackupTask<void, SelectedBackup | null> {
  const { database } = useDatabaseContext();
  const task = useBackupTask<void, SelectedBackup | null>(async (_input, onProgress) => {
    const file = await pickFile();
    if (!file) return null;
    try {
      return { file, preview: await previewBackup(database.db, { file, computeSha256, onProgress }) };
    } catch (error) {
      file.close();
      throw error;
    }
  });

  const selectedFile = task.data?.file;
  useEffect(() => () => selectedFile?.close(), [selectedFile]);
  return task;
}

export function useRestoreBackup(file: PickedFile): BackupTask<RestoreOptions, void> {
  const context = useDatabaseContext();
  return useBackupTask((options, onProgress) => restoreBackup(context, { file, computeSha256, onProgress }, options));
}
