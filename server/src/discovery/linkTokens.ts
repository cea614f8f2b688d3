import { PersonId } from '@friends/core/ids';
import { parse, stringify } from 'uuid';
import { openToken, signToken } from '../signedTokens';

const ID_BYTES = 16;
const NUMBER_BYTES = 3;

interface Link {
  personId: PersonId;
  linkNumber: number;
}

export function linkToken(key: Buffer, { personId, linkNumber }: Link): string {
  const body = Buffer.concat([parse(personId)], ID_BYTES + NUMBER_BYTES);
  body.writeUIntBE(linkNumber, ID_BYTES, NUMBER_BYTES);
  return signToken(key, body);
}

export function readLinkToken(key: Buffer, token: string): Link | undefined {
  const body = openToken(key, token);
  if (!body) return undefined;
  return { personId: PersonId.parse(stringify(body)), linkNumber: body.readUIntBE(ID_BYTES, NUMBER_BYTES) };
}
