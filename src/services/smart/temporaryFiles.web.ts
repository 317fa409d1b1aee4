// In a browser, pickers and the recorder return object URLs.

export async function readFileBytes(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

export function deleteTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
