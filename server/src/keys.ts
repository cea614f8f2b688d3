import { createHmac, hkdfSync } from 'node:crypto';

/** A key for one purpose. What is stored depends on `purpose`, so never reword one. */
export function deriveKey(secret: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
}

/** Stands in for a guessable value, such as a code or a number, so that a database dump can't reveal it. */
export function keyedHash(key: Buffer, text: string): Buffer {
  return createHmac('sha256', key).update(text).digest();
}
