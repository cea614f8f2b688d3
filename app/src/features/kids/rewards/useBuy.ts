import type { PersonId } from '@friends/core/ids';
import type { RewardRow } from '@friends/core/kids/rows';
import { buyReward } from '@friends/core/kids/spending';
import { homeOf } from '@friends/core/sync/space';
import { useState } from 'react';
import { useClient } from '../../../session/contexts';
import { useRun } from '../../../session/useRun';

/** For a sheet, which buys once however often it is tapped. */
export function useBuy({ id: rewardId, space, data: { cost } }: RewardRow): (personId: PersonId) => boolean {
  const run = useRun();
  const [purchaseId] = useState(useClient().newId);
  return (personId) => run(buyReward, { groupId: homeOf(space), rewardId, purchaseId, personId, cost });
}
