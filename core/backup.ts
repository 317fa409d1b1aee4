import type { Ledger } from './records/kinds';

export type BackupErrorCode = 'notBackup' | 'newerVersion' | 'truncated' | 'damaged';

/** A file that cannot be restored. */
export class BackupFileError extends Error {
  override readonly name = 'BackupFileError';

  constructor(
    readonly code: BackupErrorCode,
    message: string
  ) {
    super(message);
  }
}

/** Counts exclude deleted records. */
export interface BackupPreview {
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
  ledgers: (Ledger & { entryCount: number })[];
  goalCount: number;
  photoCount: number;
  /** The number of records in the backup that were deleted on this device after it was made. */
  deletedSinceCount: number;
}

export interface RestoreOptions {
  shouldRecoverDeleted: boolean;
}
