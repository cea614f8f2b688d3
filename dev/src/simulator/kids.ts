import { randomUUID } from 'node:crypto';
import { reactToTask } from '@friends/core/kids/reactions';
import { addReward, deleteReward, editReward } from '@friends/core/kids/rewards';
import { Purchase, PurchaseState, rewardsIn } from '@friends/core/kids/rows';
import { buyReward, settlePurchase } from '@friends/core/kids/spending';
import { mainSpace } from '@friends/core/sync/space';
import { addTask } from '@friends/core/tasks/commands';
import { completeTask } from '@friends/core/tasks/completing';
import { BLANK_TASK } from '@friends/core/tasks/rows';
import { ICE_CREAM } from '../harness/points';
import type { Move, Turn } from './Move';
import { someCompletion } from './tasks';

const someReward = ({ device, groupId, random }: Turn): { groupId: string; rewardId: string } => ({
  groupId,
  rewardId: random.pick(rewardsIn(device.view, groupId))?.id ?? randomUUID(),
});

/** Sees to a reward and to points first, or hardly any would be bought. */
function buy(turn: Turn): void {
  const { personId, session } = turn.device;
  const [reward, task] = [someReward(turn), { groupId: turn.groupId, taskId: randomUUID() }];
  session.run(addReward, { ...reward, reward: ICE_CREAM });
  session.run(addTask, { ...task, details: { ...BLANK_TASK, title: 'Leaves', points: ICE_CREAM.cost } });
  session.run(completeTask, { ...task, round: 0, completionId: randomUUID() });
  session.run(buyReward, { ...reward, personId, purchaseId: randomUUID(), cost: ICE_CREAM.cost });
}

function change(turn: Turn): void {
  const { device, random } = turn;
  if (random.chance(0.3)) device.session.run(deleteReward, someReward(turn));
  else device.session.run(editReward, { ...someReward(turn), reward: { cost: 1 + random.below(10) } });
}

function settle({ device, groupId, random }: Turn): void {
  const purchase = random.pick(device.view.list(Purchase, mainSpace(groupId), ''));
  const to = random.pick(PurchaseState.options);
  if (purchase && to)
    device.session.run(settlePurchase, { groupId, purchaseId: purchase.id, from: purchase.data.state, to });
}

function react(turn: Turn): void {
  turn.device.session.run(reactToTask, {
    ...someCompletion(turn),
    emoji: turn.random.chance(0.7) ? '🎉' : null,
  });
}

export const kidsMoves: Move[] = [
  [3, buy],
  [1, change],
  [2, settle],
  [1, react],
];
