import { createHmac, timingSafeEqual } from 'node:crypto';

const SIGNATURE_BYTES = 16;

const sign = (key: Buffer, body: Buffer): Buffer =>
  createHmac('sha256', key).update(body).digest().subarray(0, SIGNATURE_BYTES);

/**
 * For a link: short enough for a QR code, and nothing in the database is enough to make one. Messengers cut
 * a last - or _ off a link, so such a token gets one more letter, too little to decode to a byte.
 */
export const signToken = (key: Buffer, body: Buffer): string =>
  Buffer.concat([body, sign(key, body)])
    .toString('base64url')
    .replace(/[-_]$/, '$&A');

/** The body, if this key signed it. */
export function openToken(key: Buffer, token: string): Buffer | undefined {
  const bytes = Buffer.from(token, 'base64url');
  const [body, signature] = [bytes.subarray(0, -SIGNATURE_BYTES), bytes.subarray(-SIGNATURE_BYTES)];
  return body.length > 0 && timingSafeEqual(signature, sign(key, body)) ? body : undefined;
}
