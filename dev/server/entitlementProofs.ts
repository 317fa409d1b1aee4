import { createHash, createPrivateKey, createPublicKey } from 'node:crypto';

import { SignJWT } from 'jose';

/** The PKCS #8 encoding of an Ed25519 key is this prefix followed by a 32-byte seed. */
const ED25519_PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

// The seed is constant, so a proof that the app has cached stays valid when the dev server restarts. Anyone can
// derive this key: a production server must never trust it.
const seed = createHash('sha256').update('Dreamward development billing').digest();

export const DEV_BILLING_PRIVATE_KEY = createPrivateKey({
  key: Buffer.concat([ED25519_PKCS8_PREFIX, seed]),
  format: 'der',
  type: 'pkcs8',
});

export const DEV_BILLING_PUBLIC_KEY_PEM = createPublicKey(DEV_BILLING_PRIVATE_KEY)
  .export({ type: 'spki', format: 'pem' })
  .toString();

export function signProof(subject: string, expiresAt: Date): Promise<string> {
  return new SignJWT({ plan: 'vip' })
    .setProtectedHeader({ alg: 'EdDSA' })
    .setSubject(subject)
    .setExpirationTime(expiresAt)
    .sign(DEV_BILLING_PRIVATE_KEY);
}
