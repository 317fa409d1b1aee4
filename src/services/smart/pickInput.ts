import { getDocumentAsync } from 'expo-document-picker';

import { SMART_LIMITS } from '@/core/api/smart';

import { pickPhoto, type PhotoSource } from '../photos';

import { deleteTemporaryFile, readFileBytes } from './temporaryFiles';

export type PickerTarget = PhotoSource | { mimeTypes: string[] };

export interface PickedInput {
  file: Uint8Array;
  fileName?: string;
  /** Set for an image from the camera or the gallery. */
  photoUri?: string;
}

export type PickResult =
  { status: 'picked'; input: PickedInput } | { status: 'canceled' | 'cameraDenied' | 'tooLarge' };

/** Opens the system's file picker, which needs no permission. The picker's temporary copy is deleted. */
async function pickDocumentInput(mimeTypes: string[]): Promise<PickResult> {
  const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true, base64: false })).assets?.[0];
  if (!asset) return { status: 'canceled' };
  try {
    if ((asset.size ?? 0) > SMART_LIMITS.maxFileBytes) return { status: 'tooLarge' };
    return { status: 'picked', input: { fileName: asset.name, file: await readFileBytes(asset.uri) } };
  } finally {
    deleteTemporaryFile(asset.uri);
  }
}

async function pickPhotoInput(source: PhotoSource): Promise<PickResult> {
  const result = await pickPhoto(source, 'ocr');
  if (result.status !== 'picked') return result;
  return { status: 'picked', input: { file: result.photo.bytes, photoUri: result.photo.uri } };
}

export function pickInput(target: PickerTarget): Promise<PickResult> {
  return typeof target === 'string' ? pickPhotoInput(target) : pickDocumentInput(target.mimeTypes);
}
