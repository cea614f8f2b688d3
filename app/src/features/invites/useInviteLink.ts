import { INVITE_LIFETIME_MS } from '@friends/core/groups/inviteCommands';
import { inviteLinkEndpoint, type SignedLink } from '@friends/core/groups/inviteLinks';
import { reusableInvite } from '@friends/core/groups/views';
import type { PersonId } from '@friends/core/ids';
import { useCallback } from 'react';
import { useClient, useDevice, useSession } from '../../session/contexts';
import { type Answer, useAnswer } from '../../session/useAnswer';

/** The link of my own open invite, or of a new one. Needs the server, which signs it. */
export function useInviteLink(groupId: string, withHistory: boolean, claims?: PersonId): Answer<SignedLink> {
  const client = useClient();
  const { ports } = useDevice();
  const { view, personId } = useSession();
  return useAnswer<SignedLink>(
    useCallback(async () => {
      const now = ports.clock.now();
      const mine = reusableInvite(view, groupId, { createdBy: personId, withHistory, claims }, now);
      const inviteId = mine?.id ?? client.newId();
      const result = await client.call(inviteLinkEndpoint, { groupId, inviteId, withHistory, claims });
      if (!result.ok) return result;
      const expiresAt = mine?.data.expiresAt ?? now + INVITE_LIFETIME_MS;
      return { ok: true, value: { ...result.value, expiresAt } };
    }, [claims, client, groupId, personId, ports, view, withHistory]),
  );
}
