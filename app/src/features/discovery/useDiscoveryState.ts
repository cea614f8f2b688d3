import { DiscoveryState, discoveryStateEndpoint } from '@friends/core/discovery/numbers';
import { type KeptAnswer, useKeptAnswer } from '../../session/useKeptAnswer';

export const useDiscoveryState = (): KeptAnswer<DiscoveryState> =>
  useKeptAnswer(discoveryStateEndpoint, DiscoveryState);
