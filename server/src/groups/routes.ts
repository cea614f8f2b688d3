import { joinGroup, type OfInvite, openInvite } from '@friends/core/groups/inviteCommands';
import {
  inviteLinkEndpoint,
  joinEndpoint,
  previewInvite,
  previewInviteEndpoint,
} from '@friends/core/groups/inviteLinks';
import type { FastifyInstance } from 'fastify';
import { ApiFailure } from '../http/ApiFailure';
import { serve } from '../http/serve';
import { deriveKey } from '../keys';
import type { Services } from '../Services';
import { readRows } from '../sync/readRows';
import { linkToken, readLinkToken } from './linkTokens';

export function serveInvites(
  http: FastifyInstance,
  { engine, committer, devices, settings }: Services,
): void {
  const key = deriveKey(settings.secret, 'invites');

  function inviteOf(token: string): OfInvite {
    const link = readLinkToken(key, token);
    if (!link) throw new ApiFailure('invite_ended');
    return { groupId: link.home, inviteId: link.id };
  }

  serve(http, inviteLinkEndpoint, async (input, request) => {
    const { personId } = await devices.authenticate(request);
    const refusal = await committer.run(personId, openInvite, input);
    if (refusal) throw new ApiFailure(refusal);
    return { token: linkToken(key, { home: input.groupId, id: input.inviteId }) };
  });

  serve(http, previewInviteEndpoint, async ({ token }) => {
    const invite = inviteOf(token);
    const preview = await readRows(engine, (reader) => previewInvite(reader, invite, engine.clock.now()));
    if (!preview) throw new ApiFailure('invite_ended');
    return preview;
  });

  serve(http, joinEndpoint, async ({ token }, request) => {
    const { personId } = await devices.authenticate(request);
    const invite = inviteOf(token);
    const refusal = await committer.run(personId, joinGroup, invite);
    if (refusal) throw new ApiFailure(refusal === 'not_found' ? 'invite_ended' : refusal);
    return null;
  });
}
