import { randomUUID } from 'node:crypto';
import { childrenIn } from '@friends/core/kids/access';
import { reactToTask } from '@friends/core/kids/reactions';
import { buyReward } from '@friends/core/kids/spending';
import { mainSpace } from '@friends/core/sync/space';
import { Completion } from '@friends/core/tasks/rows';
import { ICE_CREAM, makeReward } from '../harness/points';
import type { Circle } from './groups';

const STORY = { name: 'An extra bedtime story', emoji: '📖', cost: 5 };
const OTHERS = [
  ICE_CREAM,
  { name: 'Choose the film', emoji: '🎬', cost: 20 },
  { name: 'A day at the zoo', emoji: '🦒', cost: 100 },
];

/** Mila has her first badge and a story coming, and is one goldfish short of an ice cream. */
export async function seedKids({ ana, bo, cleo, flat: groupId }: Circle): Promise<void> {
  const [personId] = childrenIn(ana.view, groupId, ana.personId);
  if (!personId) throw new Error('The demo needs a child');
  await Promise.all([bo, cleo].map(({ session }) => session.refresh()));
  await Promise.all(OTHERS.map((reward) => makeReward(ana, groupId, reward)));
  bo.run(buyReward, { ...(await makeReward(bo, groupId, STORY)), personId, purchaseId: randomUUID() });

  const deeds = cleo.view.list(Completion, mainSpace(groupId), '');
  for (const { id: completionId, data } of deeds.filter((deed) => deed.data.title === 'Sort the socks')) {
    bo.run(reactToTask, { groupId, taskId: data.taskId, completionId, emoji: '❤️' });
    cleo.run(reactToTask, { groupId, taskId: data.taskId, completionId, emoji: '🎉' });
  }
  await Promise.all([bo, cleo].map((device) => device.sent()));
}
