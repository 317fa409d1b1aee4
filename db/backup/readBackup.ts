import { BackupFileError } from '@/core/backup';

import type { AttachmentInput } from '../queries/attachments';

import { FrameReader, type BackupInput } from './frames';
import { decodeManifest, decodeRecordPage, type Manifest, type RecordPage } from './payloads';

interface BackupHandlers {
  handlePage(page: RecordPage): Promise<void>;
  handlePhoto?(photo: AttachmentInput): Promise<void>;
}

/** Passes the file's content to `handlers` in order. Rejects with `BackupFileError` at the first invalid part. */
export async function readBackup(input: BackupInput, { handlePage, handlePhoto }: BackupHandlers): Promise<Manifest> {
  const reader = await FrameReader.open(input);
  const manifest = decodeManifest((await reader.readFrame('manifest')).payload);

  let recordCount = 0;
  while (recordCount < manifest.recordCount) {
    const page = decodeRecordPage((await reader.readFrame('records')).payload);
    await handlePage(page);
    recordCount += page.records.length;
  }
  for (let photoIndex = 0; photoIndex < manifest.photoCount; photoIndex += 1) {
    const { checksum, payload } = await reader.readFrame('photo');
    await handlePhoto?.({ key: checksum, bytes: payload });
  }

  if (!reader.isAtEnd) throw new BackupFileError('damaged', 'the file continues after its last frame');
  return manifest;
}
