import { randomUUID } from 'node:crypto';
import type { PersonId } from '@friends/core/ids';
import { addReward } from '@friends/core/kids/rewards';
import type { RewardDetails } from '@friends/core/kids/rows';
import type { OfTask } from '@friends/core/tasks/access';
import { addTask } from '@friends/core/tasks/commands';
import { completeTask } from '@friends/core/tasks/completing';
import { BLANK_TASK, type TaskDetails } from '@friends/core/tasks/rows';
import type { Device } from './Device';

export const ICE_CREAM: RewardDetails = { name: 'An ice cream', emoji: '🍦', cost: 8 };

export async function makeTask(
  device: Device,
  groupId: string,
  details: Partial<TaskDetails>,
): Promise<OfTask> {
  const task = { groupId, taskId: randomUUID() };
  await device.act(addTask, { ...task, details: { ...BLANK_TASK, ...details } });
  return task;
}

export async function earn(
  device: Device,
  groupId: string,
  personId: PersonId,
  points: number,
): Promise<void> {
  const task = await makeTask(device, groupId, { title: 'Rake the leaves', points });
  await device.act(completeTask, { ...task, round: 0, completionId: randomUUID(), personId });
}

/** Returns what `buyReward` needs to know of it. */
export async function makeReward(
  device: Device,
  groupId: string,
  reward = ICE_CREAM,
): Promise<{ groupId: string; rewardId: string; cost: number }> {
  const rewardId = randomUUID();
  await device.act(addReward, { groupId, rewardId, reward });
  return { groupId, rewardId, cost: reward.cost };
}
