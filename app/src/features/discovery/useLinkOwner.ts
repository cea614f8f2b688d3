import { type Found, linkOwnerEndpoint } from '@friends/core/discovery/personalLinks';
import { useCallback } from 'react';
import { useClient } from '../../session/contexts';
import { type Answer, useAnswer } from '../../session/useAnswer';

export function useLinkOwner(token: string): Answer<Found> {
  const { call } = useClient();
  return useAnswer(useCallback(() => call(linkOwnerEndpoint, { token }), [call, token]));
}
