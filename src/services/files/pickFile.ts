import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from './files.types';

/** Opens the system's file picker. Returns null if the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // A file handle requires a writable local file, so the picker must copy the document.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets?.[0]) return null;

  const file = new File(assets[0].uri);
  const handle = file.open();
  return {
    size: file.size,
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      if (file.exists) file.delete();
    },
  };
}
