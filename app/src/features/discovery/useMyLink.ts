import type { ApiError } from '@friends/core/api/endpoint';
import {
  myLinkEndpoint,
  PersonalLink,
  personalLink,
  replaceLinkEndpoint,
} from '@friends/core/discovery/personalLinks';
import { profileOf } from '@friends/core/people/rows';
import { useEffect, useEffectEvent } from 'react';
import { useClient, useDevice } from '../../session/contexts';
import { useKeptAnswer } from '../../session/useKeptAnswer';
import { useLive } from '../../session/useLive';
import { showToast } from '../../ui/toast';
import { wordError } from '../../wording/errors';

interface MyLink {
  link: string | undefined;
  error: ApiError | undefined;
  askAgain: () => void;
  replace: () => Promise<void>;
}

export const invitationWith = (link: string): string => `Add me on Friend Group Social: ${link}`;

export function useMyLink(): MyLink {
  const { call } = useClient();
  const { serverUrl } = useDevice();
  const { value, error, askAgain, keep } = useKeptAnswer(myLinkEndpoint, PersonalLink);
  const linkNumber = useLive(({ view, personId }) => profileOf(view, personId)?.data.linkNumber ?? 0, []);

  const wasReplaced = value !== undefined && value.linkNumber < linkNumber;
  const fetchNewLink = useEffectEvent(askAgain);
  useEffect(() => {
    if (wasReplaced) fetchNewLink();
  }, [wasReplaced]);

  async function replace(): Promise<void> {
    const result = await call(replaceLinkEndpoint, {});
    if (result.ok) keep(result.value);
    showToast(result.ok ? 'You have a new link' : wordError(result.error));
  }

  return {
    link: value && !wasReplaced ? personalLink(serverUrl, value.token) : undefined,
    error,
    askAgain,
    replace,
  };
}
