import { createHmac, timingSafeEqual } from 'node:crypto';

/** An invite in a group's home, or a link in a child's. */
interface Link {
  home: string;
  id: string;
}

const PART_BYTES = 16;

const sign = (key: Buffer, ids: Buffer): Buffer =>
  createHmac('sha256', key).update(ids).digest().subarray(0, PART_BYTES);

const toUuid = (bytes: Buffer): string =>
  bytes.toString('hex').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** Both ids and a signature: nothing in the database is enough to make one. */
export function linkToken(key: Buffer, { home, id }: Link): string {
  const ids = Buffer.from((home + id).replaceAll('-', ''), 'hex');
  return Buffer.concat([ids, sign(key, ids)]).toString('base64url');
}

export function readLinkToken(key: Buffer, token: string): Link | undefined {
  const bytes = Buffer.from(token, 'base64url');
  const ids = bytes.subarray(0, 2 * PART_BYTES);
  const signature = bytes.subarray(2 * PART_BYTES);
  if (signature.length !== PART_BYTES || !timingSafeEqual(signature, sign(key, ids))) return undefined;
  return { home: toUuid(ids.subarray(0, PART_BYTES)), id: toUuid(ids.subarray(PART_BYTES)) };
}
