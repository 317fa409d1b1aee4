import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { computeSha256 } from './sha256';

export type PhotoSource = 'camera' | 'gallery';

/** The limit is a pixel count, not a side length, so that a long receipt or screenshot stays legible. */
const ENCODINGS = {
  attachment: { maxPixelCount: 2_000_000, quality: 0.7 },
  ocr: { maxPixelCount: 5_000_000, quality: 0.85 },
};

export type PhotoPurpose = keyof typeof ENCODINGS;

/** A JPEG without the original's metadata. */
export interface Photo {
  /** A temporary file, for display and upload. */
  uri: string;
  bytes: Uint8Array;
  /** The lowercase hexadecimal SHA-256 of `bytes`, which becomes an entry's `attachmentKey`. */
  key: string;
}

export type PickPhotoResult = { status: 'picked'; photo: Photo } | { status: 'canceled' | 'cameraDenied' };

/** Encodes the decoded pixels as a new file, so EXIF data such as the location is not carried over. */
async function encodeJpeg(sourceUri: string, purpose: PhotoPurpose): Promise<ImageResult> {
  const { maxPixelCount, quality } = ENCODINGS[purpose];
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded image is measured, because a picker can report 0 or the size before rotation.
  const originalImage = await context.renderAsync();
  const scale = Math.sqrt(maxPixelCount / (originalImage.width * originalImage.height));
  const size = { width: Math.floor(originalImage.width * scale), height: Math.floor(originalImage.height * scale) };
  const resizedImage = scale < 1 ? await context.resize(size).renderAsync() : undefined;
  try {
    return await (resizedImage ?? originalImage).saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
  } finally {
    context.release();
    originalImage.release();
    resizedImage?.release();
  }
}

/** Shrinks and re-encodes any image that the platform can decode, HEIC included. */
export async function preparePhoto(sourceUri: string, purpose: PhotoPurpose): Promise<Photo> {
  const { uri, base64 } = await encodeJpeg(sourceUri, purpose);
  if (!base64) throw new Error('saveAsync returned no base64 data');
  const bytes = toByteArray(base64);
  return { uri, bytes, key: await computeSha256(bytes) };
}

/** The gallery is the system's picker, which needs no permission. */
export async function pickPhoto(source: PhotoSource, purpose: PhotoPurpose): Promise<PickPhotoResult> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'cameraDenied' };

  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: ['images'] })).assets?.[0];
  return asset ? { status: 'picked', photo: await preparePhoto(asset.uri, purpose) } : { status: 'canceled' };
}

/** Returns the photo that the picker delivered after Android had destroyed the app's activity, if there is one. */
export async function recoverPhoto(purpose: PhotoPurpose): Promise<PickPhotoResult> {
  const result = await getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  return asset ? { status: 'picked', photo: await preparePhoto(asset.uri, purpose) } : { status: 'canceled' };
}
