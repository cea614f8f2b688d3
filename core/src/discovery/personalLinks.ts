import { WithToken } from '../groups/inviteLinks';
import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import type { Person } from '../people/person';

/** All that a link or a number tells about its owner. */
export type Found = Pick<Person, 'id' | 'name'>;

export const PersonalLink = z.object({ token: z.string(), linkNumber: z.int() });
export type PersonalLink = z.infer<typeof PersonalLink>;

export const myLinkEndpoint = defineEndpoint('/api/discovery/link', z.object({})).answers<PersonalLink>();

export const replaceLinkEndpoint = defineEndpoint(
  '/api/discovery/link/replace',
  z.object({}),
).answers<PersonalLink>();

/** Open to anyone who holds the link. */
export const linkOwnerEndpoint = defineEndpoint('/api/discovery/link/owner', WithToken).answers<Found>();

export const askByLinkEndpoint = defineEndpoint('/api/discovery/link/ask', WithToken).answers<null>();

export const personalLink = (origin: string, token: string): string => `${origin}/add/${token}`;

/** Finds the token in a pasted link, or in a whole message around one. */
export function personalTokenIn(text: string): string | undefined {
  return /\/add\/([\w-]{47})(?![\w-])/.exec(text)?.[1];
}
