import { fileTypeFromBuffer } from 'file-type';

import { InputError } from '../common/InputError';

import type { TextPage, TextRecognizer } from './positionedText';

/** `unknown` has no binary signature, as is the case for plain text. */
export type FileKind = 'pdf' | 'image' | 'unsupported' | 'unknown';

const IMAGE_EXTENSIONS = ['jpg', 'png', 'apng', 'webp', 'gif', 'tif', 'avif'];
// The UTF-16 byte order mark FF FE is also a valid MPEG audio frame header.
const UTF16_FALSE_POSITIVE_EXTENSION = 'mp1';

export async function detectFileKind(file: Uint8Array): Promise<FileKind> {
  const extension = (await fileTypeFromBuffer(file))?.ext;
  if (extension === undefined || extension === UTF16_FALSE_POSITIVE_EXTENSION) return 'unknown';
  if (extension === 'pdf') return 'pdf';
  return IMAGE_EXTENSIONS.includes(extension) ? 'image' : 'unsupported';
}

/** Returns the positioned text of a PDF or an image. Throws InputError for any other `file`. */
export async function readDocumentPages(
  file: Uint8Array,
  options: { password?: string },
  recognizeText: TextRecognizer
): Promise<TextPage[]> {
  if (file.length === 0) throw new InputError('empty_input', 'file has 0 bytes');
  const kind = await detectFileKind(file);
  if (kind === 'image') return [await recognizeText(file)];
  if (kind !== 'pdf') throw new InputError('unsupported_file', 'file is not in a supported format');
  const { readPdfPages } = await import('./readPdfPages');
  return readPdfPages(file, options.password, recognizeText);
}
