import { createHmac, timingSafeEqual } from 'node:crypto';
import type { OfInvite } from '@friends/core/groups/inviteCommands';

const PART_BYTES = 16;

const sign = (key: Buffer, ids: Buffer): Buffer =>
  createHmac('sha256', key).update(ids).digest().subarray(0, PART_BYTES);

const toUuid = (bytes: Buffer): string =>
  bytes.toString('hex').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** The group's id, the invite's id and a signature: nothing in the database is enough to make one. */
export function inviteToken(key: Buffer, { groupId, inviteId }: OfInvite): string {
  const ids = Buffer.from((groupId + inviteId).replaceAll('-', ''), 'hex');
  return Buffer.concat([ids, sign(key, ids)]).toString('base64url');
}

export function readInviteToken(key: Buffer, token: string): OfInvite | undefined {
  const bytes = Buffer.from(token, 'base64url');
  const ids = bytes.subarray(0, 2 * PART_BYTES);
  const signature = bytes.subarray(2 * PART_BYTES);
  if (signature.length !== PART_BYTES || !timingSafeEqual(signature, sign(key, ids))) return undefined;
  return { groupId: toUuid(ids.subarray(0, PART_BYTES)), inviteId: toUuid(ids.subarray(PART_BYTES)) };
}
