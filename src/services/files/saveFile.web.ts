import type { ContentWriter, FileDescription } from './files.types';

// Browsers report no event when a download has finished reading its URL.
const URL_LIFETIME_MS = 60_000;

/** Downloads the file. Each chunk becomes a Blob at once, which the browser can move out of memory. */
export async function saveFile<Result>(
  { fileName, mimeType }: FileDescription,
  writeContent: ContentWriter<Result>
): Promise<Result> {
  const parts: Blob[] = [];
  const result = await writeContent((chunk) => parts.push(new Blob([new Uint8Array(chunk)])));

  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
  return result;
}
