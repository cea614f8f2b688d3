import { openToken, signToken } from '../signedTokens';

/** An invite in a group's home, or a link in a child's. */
interface Link {
  home: string;
  id: string;
}

const ID_BYTES = 16;

const toUuid = (bytes: Buffer): string =>
  bytes.toString('hex').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

export function linkToken(key: Buffer, { home, id }: Link): string {
  return signToken(key, Buffer.from((home + id).replaceAll('-', ''), 'hex'));
}

export function readLinkToken(key: Buffer, token: string): Link | undefined {
  const ids = openToken(key, token);
  return ids && { home: toUuid(ids.subarray(0, ID_BYTES)), id: toUuid(ids.subarray(ID_BYTES)) };
}
