import { createHash, createHmac } from 'node:crypto';

export function computeSha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

/** For values with so little entropy that an unkeyed hash could be reversed by enumeration. */
export function computeHmac(secret: string, content: string): string {
  return createHmac('sha256', secret).update(content).digest('hex');
}
