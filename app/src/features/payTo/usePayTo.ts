import type { Way } from '@friends/core/payTo/rows';
import { audiencesOf, myWays } from '@friends/core/payTo/views';
import { useLive } from '../../session/useLive';

export const useMyWays = (): Way[] => useLive(({ view, personId }) => myWays(view, personId), []);

export const useAudiences = (): ReturnType<typeof audiencesOf> =>
  useLive(({ view, personId, toolsOff }) => audiencesOf(view, personId, toolsOff.value), []);
