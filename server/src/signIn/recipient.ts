import { domainToASCII } from 'node:url';
import type { Address } from '@friends/core/signIn/endpoints';
import { z } from 'zod';
import { ApiFailure } from '../http/ApiFailure';
import { readPhoneNumber } from './phoneNumber';
import { plainCharacters } from './plainCharacters';

/** An address in the one form that it is stored, counted and matched in. */
export interface Recipient {
  channel: Address['channel'];
  address: string;
}

const Email = z
  .email({ pattern: z.regexes.html5Email })
  .regex(/\.[a-z][\w-]+$/)
  .max(254);

export function readRecipient({ channel, address: typed, region }: Address): Recipient {
  const address = channel === 'email' ? readEmail(typed) : readPhoneNumber(typed, region);
  if (!address) throw new ApiFailure(channel === 'email' ? 'bad_email' : 'bad_phone');
  return { channel, address };
}

function readEmail(typed: string): string | undefined {
  const text = plainCharacters(typed).toLowerCase().replaceAll('’', "'");
  // Mail programs copy an address as "Ana <ana@example.org>" or "mailto:ana@example.org".
  const bare = /^[^<>]*<([^<>]*)>$/.exec(text)?.[1] ?? text.replace(/^mailto:/, '');
  const [, name, domain] = /^([^@]+)@([\p{L}\p{M}\p{N}.-]+)$/u.exec(bare) ?? [];
  return domain ? Email.safeParse(`${name}@${domainToASCII(domain)}`).data : undefined;
}
