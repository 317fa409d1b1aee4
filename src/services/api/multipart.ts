export interface MultipartForm {
  /** Undefined values are omitted. */
  fields?: Record<string, string | undefined>;
  /** Sent last, as the part named `file`. The server detects its type from the content. */
  file?: Uint8Array;
}

interface EncodedForm {
  contentType: string;
  body: Uint8Array<ArrayBuffer>;
}

function createBoundary(): string {
  return `dreamward-${Math.random().toString(36).slice(2)}${Math.random().toString(36).slice(2)}`;
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Encodes a multipart/form-data body. FormData cannot carry bytes from memory on phones, because React Native's Blob
 * rejects typed arrays. Every `fetch` accepts a typed array as the whole body.
 */
export function encodeMultipartForm({ fields = {}, file }: MultipartForm): EncodedForm {
  const boundary = createBoundary();
  const encoder = new TextEncoder();
  const encodePart = (headerSuffix: string, content: Uint8Array): Uint8Array[] => [
    encoder.encode(`--${boundary}\r\nContent-Disposition: form-data; ${headerSuffix}\r\n\r\n`),
    content,
    encoder.encode('\r\n'),
  ];

  const fieldParts = Object.entries(fields).flatMap(([name, value]) =>
    value === undefined ? [] : encodePart(`name="${name}"`, encoder.encode(value))
  );
  const filePart = file
    ? encodePart('name="file"; filename="upload"\r\nContent-Type: application/octet-stream', file)
    : [];
  return {
    contentType: `multipart/form-data; boundary=${boundary}`,
    body: concatenateBytes([...fieldParts, ...filePart, encoder.encode(`--${boundary}--\r\n`)]),
  };
}
