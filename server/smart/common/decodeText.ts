import { detect } from 'chardet';
import iconv from 'iconv-lite';

import { InputError } from './InputError';

const BLOCK_BYTES = 8192;

export function decodeText(file: Uint8Array): string {
  // Detection scans its input once for each encoding, so it gets two blocks, from where the text stops being ASCII.
  const firstNonAsciiIndex = Math.max(
    0,
    file.findIndex((byte) => byte > 0x7f)
  );
  const sampleStart = firstNonAsciiIndex - (firstNonAsciiIndex % BLOCK_BYTES);
  const encoding = detect(file.subarray(sampleStart, sampleStart + 2 * BLOCK_BYTES)) ?? 'UTF-8';
  if (!iconv.encodingExists(encoding)) {
    throw new InputError('unsupported_file', 'file has an unsupported text encoding');
  }
  return iconv.decode(file, encoding);
}
