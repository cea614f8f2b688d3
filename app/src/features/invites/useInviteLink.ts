import { INVITE_LIFETIME_MS } from '@friends/core/groups/inviteCommands';
import { inviteLink, inviteLinkEndpoint } from '@friends/core/groups/inviteLinks';
import { reusableInvite } from '@friends/core/groups/views';
import { useCallback } from 'react';
import { useClient, useDevice, useSession } from '../../session/contexts';
import { type Answer, useAnswer } from '../../session/useAnswer';

export interface InviteLink {
  link: string;
  expiresAt: number;
}

/** The link of my own open invite, or of a new one. Needs the server, which signs it. */
export function useInviteLink(groupId: string, withHistory: boolean): Answer<InviteLink> {
  const client = useClient();
  const { ports, serverUrl } = useDevice();
  const { view, personId } = useSession();
  return useAnswer<InviteLink>(
    useCallback(async () => {
      const now = ports.clock.now();
      const mine = reusableInvite(view, groupId, { createdBy: personId, withHistory }, now);
      const inviteId = mine?.id ?? client.newId();
      const result = await client.call(inviteLinkEndpoint, { groupId, inviteId, withHistory });
      if (!result.ok) return result;
      const expiresAt = mine?.data.expiresAt ?? now + INVITE_LIFETIME_MS;
      return { ok: true, value: { link: inviteLink(serverUrl, result.value.token), expiresAt } };
    }, [client, groupId, personId, ports, serverUrl, view, withHistory]),
  );
}
