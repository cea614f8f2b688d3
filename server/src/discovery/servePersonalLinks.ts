import {
  askByLinkEndpoint,
  type Found,
  linkOwnerEndpoint,
  myLinkEndpoint,
  type PersonalLink,
  replaceLinkEndpoint,
} from '@friends/core/discovery/personalLinks';
import type { PersonId } from '@friends/core/ids';
import { replacePersonalLink } from '@friends/core/people/commands';
import { profileOf } from '@friends/core/people/rows';
import { ApiFailure } from '../http/ApiFailure';
import { serve } from '../http/serve';
import { deriveKey } from '../keys';
import { readRows } from '../sync/readRows';
import { linkToken, readLinkToken } from './linkTokens';
import type { Parts } from './Parts';
import { sendRequest } from './sendRequest';

export function servePersonalLinks(parts: Parts): void {
  const { http, engine, committer, devices, settings } = parts;
  const key = deriveKey(settings.secret, 'personal links');

  async function linkOf(personId: PersonId): Promise<PersonalLink> {
    const linkNumber = await readRows(engine, (reader) => profileOf(reader, personId)?.data.linkNumber ?? 0);
    return { token: linkToken(key, { personId, linkNumber }), linkNumber };
  }

  async function ownerOf(token: string): Promise<Found> {
    const link = readLinkToken(key, token);
    const profile = link && (await readRows(engine, (reader) => profileOf(reader, link.personId)?.data));
    if (!profile || (profile.linkNumber ?? 0) !== link.linkNumber) throw new ApiFailure('not_found');
    return { id: link.personId, name: profile.name };
  }

  serve(http, myLinkEndpoint, async (_input, request) =>
    linkOf((await devices.authenticate(request)).personId),
  );

  serve(http, replaceLinkEndpoint, async (_input, request) => {
    const { personId } = await devices.authenticate(request);
    const refusal = await committer.run(personId, replacePersonalLink, {});
    if (refusal) throw new ApiFailure(refusal);
    return linkOf(personId);
  });

  serve(http, linkOwnerEndpoint, ({ token }) => ownerOf(token));

  serve(http, askByLinkEndpoint, async ({ token }, request) => {
    const { personId } = await devices.authenticate(request);
    return sendRequest(parts, personId, () => ownerOf(token));
  });
}
