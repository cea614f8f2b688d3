import type { ApiError, Result } from '@friends/core/api/endpoint';
import { type Standing, standingWith } from '@friends/core/friends/views';
import type { PersonId } from '@friends/core/ids';
import { useState } from 'react';
import { useSession } from '../../session/contexts';
import { useLive } from '../../session/useLive';
import { showToast } from '../../ui/toast';
import { wordError } from '../../wording/errors';

export type RequestState = Standing | 'me' | 'sending';

const FAILURES: Partial<Record<ApiError, string>> = {
  not_found: 'They can no longer be found this way. Ask them for their link.',
  too_many_requests: 'You have sent many requests today. Try again tomorrow.',
};

/** A request to someone who was found. It can't be queued, since the server must see the link or number. */
export function useRequest(
  id: PersonId,
  ask: () => Promise<Result<null>>,
): { state: RequestState; send: () => void } {
  const session = useSession();
  const [isSending, setIsSending] = useState(false);
  const standing = useLive(
    ({ view, personId }) => (id === personId ? 'me' : standingWith(view, personId, id)),
    [id],
  );

  async function send(): Promise<void> {
    setIsSending(true);
    const result = await ask();
    if (result.ok) await session.refresh();
    else showToast(FAILURES[result.error] ?? wordError(result.error));
    setIsSending(false);
  }

  return { state: isSending && standing === 'none' ? 'sending' : standing, send: () => void send() };
}
