import { detect } from 'chardet';
import iconv from 'iconv-lite';

import { InputError } from './InputError';

export function decodeText(file: Uint8Array): string {
  const encoding = detect(file) ?? 'UTF-8';
  if (!iconv.encodingExists(encoding)) {
    throw new InputError('unsupported_file', 'file has an unsupported text encoding');
  }
  return iconv.decode(file, encoding);
}
