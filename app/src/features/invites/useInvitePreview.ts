import { type InvitePreview, previewInviteEndpoint } from '@friends/core/groups/inviteLinks';
import type { ApiError } from '@friends/core/api/endpoint';
import { useCallback } from 'react';
import { useClient } from '../../session/contexts';
import { type Answer, useAnswer } from '../../session/useAnswer';
import { countedPeople } from '../../wording/counts';

export function useInvitePreview(token: string): Answer<InvitePreview> {
  const { call } = useClient();
  return useAnswer(useCallback(() => call(previewInviteEndpoint, { token }), [call, token]));
}

export const describeInvite = ({ invitedBy, meantFor = 'you', memberCount }: InvitePreview): string =>
  `${invitedBy} invited ${meantFor} · ${countedPeople(memberCount)}`;

/** Whether asking again is pointless. */
export const isDeadLink = (error: ApiError): boolean =>
  error === 'invite_ended' || error === 'not_found' || error === 'invalid';
