import { PersonId } from '@friends/core/ids';
import { parse, stringify } from 'uuid';
import { openToken, signToken } from '../signedTokens';

const ID_BYTES = 16;

interface Link {
  personId: PersonId;
  linkNumber: number;
}

export function linkToken(key: Buffer, { personId, linkNumber }: Link): string {
  const body = Buffer.concat([parse(personId)], ID_BYTES + Uint32Array.BYTES_PER_ELEMENT);
  body.writeUInt32BE(linkNumber, ID_BYTES);
  return signToken(key, body);
}

export function readLinkToken(key: Buffer, token: string): Link | undefined {
  const body = openToken(key, token);
  return body && { personId: PersonId.parse(stringify(body)), linkNumber: body.readUInt32BE(ID_BYTES) };
}
