import type { joinEndpoint } from '@friends/core/groups/inviteLinks';
import { profileOf } from '@friends/core/people/rows';
import { useCallback } from 'react';
import { useClient, useSession } from '../../session/contexts';
import { type Answer, useAnswer } from '../../session/useAnswer';
import { useLive } from '../../session/useLive';

/** A name given a moment ago must reach the server before it can let its owner in. */
export function useIsNameSent(): boolean {
  return useLive(({ view, personId }) => !profileOf(view, personId)?.pending, []);
}

/** Uses a link, and answers once what it opened is on the device. */
export function useFollowLink(endpoint: typeof joinEndpoint, token: string): Answer<null> {
  const { call } = useClient();
  const session = useSession();
  return useAnswer(
    useCallback(async () => {
      const followed = await call(endpoint, { token });
      if (followed.ok) await session.refresh();
      return followed;
    }, [call, endpoint, session, token]),
  );
}
