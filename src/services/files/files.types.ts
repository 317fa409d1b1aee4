import type { ReadableFile } from '@/db/backup/frames';

export interface FileDescription {
  fileName: string;
  mimeType: string;
}

/** Produces a file's content by calling `writeBytes` once per chunk. */
export type ContentWriter<Result> = (writeBytes: (chunk: Uint8Array) => void) => Promise<Result>;

export interface PickedFile extends ReadableFile {
  /** Releases the file and deletes the picker's temporary copy. The original is not affected. */
  close(): void;
}
