import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './files.types';

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.[0]?.file) return null;

  const { file, uri } = assets[0];
  return {
    size: file.size,
    readBytes: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: () => URL.revokeObjectURL(uri),
  };
}
