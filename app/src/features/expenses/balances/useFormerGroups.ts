import { FormerGroup, formerGroupsEndpoint } from '@friends/core/expenses/formerGroups';
import { type KeptAnswer, useKeptAnswer } from '../../../session/useKeptAnswer';

const FormerGroups = FormerGroup.array();

export const useFormerGroups = (): KeptAnswer<FormerGroup[]> =>
  useKeptAnswer(formerGroupsEndpoint, FormerGroups);
