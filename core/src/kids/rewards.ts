import { NOBODY, recordActivity } from '../activity/rows';
import { type InGroup, members } from '../groups/access';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { inKids, maySetRewards, OfReward } from './access';
import { MAX_REWARDS } from './limits';
import { Reward, RewardDetails, rewardOf, rewardsIn } from './rows';

const forGrownUps = {
  ...inKids,
  allow: (input: InGroup, tx: Transaction): Refusal | undefined =>
    members(input, tx) ?? (maySetRewards(tx, input.groupId, tx.actor) ? undefined : 'not_allowed'),
};

export const addReward = defineCommand({
  name: 'addReward',
  input: OfReward.extend({ reward: RewardDetails }),
  ...forGrownUps,
  run({ groupId, rewardId, reward }, tx) {
    if (rewardsIn(tx, groupId).length >= MAX_REWARDS) return 'too_many_rewards';
    tx.create(Reward, mainSpace(groupId), { id: rewardId, data: { ...reward, setBy: tx.actor } });
    recordActivity(tx, groupId, { type: 'rewardAdded', subjectId: rewardId }, NOBODY);
  },
});

export const editReward = defineCommand({
  name: 'editReward',
  input: OfReward.extend({ reward: RewardDetails.partial() }),
  ...forGrownUps,
  run({ groupId, rewardId, reward: changes }, tx) {
    const reward = rewardOf(tx, groupId, rewardId);
    if (!reward) return 'not_found';
    tx.update(Reward, reward, { ...changes, setBy: tx.actor });
    recordActivity(tx, groupId, { type: 'rewardChanged', subjectId: rewardId }, NOBODY);
  },
});

/** What was bought already stays bought. */
export const deleteReward = defineCommand({
  name: 'deleteReward',
  input: OfReward,
  ...forGrownUps,
  run({ groupId, rewardId }, tx) {
    const reward = rewardOf(tx, groupId, rewardId);
    if (reward) tx.remove(Reward, reward);
  },
});
