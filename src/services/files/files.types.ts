export interface FileDescription {
  fileName: string;
  mimeType: string;
}

/** Produces a file's content by calling `writeBytes` once per chunk. */
export type ContentWriter = (writeBytes: (chunk: Uint8Array) => void) => Promise<unknown>;
