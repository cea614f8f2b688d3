import { z } from 'zod';
import { InGroup, membersOfAnyState } from '../groups/access';
import { atHome, spreadProfileJob } from '../people/commands';
import { defineCommand } from '../sync/command';
import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { withdrawPayTo } from './copies';
import { ownWays, PayTo, SharedPayTo, type Way, WayType } from './rows';
import { TypedWay } from './typedWay';

// None names a tool: details can be taken back while expenses are switched off.

export const setWayToPay = defineCommand({
  name: 'setWayToPay',
  input: z.object({ way: TypedWay }),
  ...atHome,
  run: ({ way }, tx) => replaceWay(tx, way.type, [way]),
});

export const removeWayToPay = defineCommand({
  name: 'removeWayToPay',
  input: z.object({ type: WayType }),
  ...atHome,
  run: ({ type }, tx) => replaceWay(tx, type, []),
});

export const sharePayTo = defineCommand({
  name: 'sharePayTo',
  input: InGroup.extend({ isShared: z.boolean() }),
  homes: ({ groupId }, actor) => [groupId, actor],
  allow: membersOfAnyState,
  run: ({ groupId, isShared }, tx) =>
    isShared
      ? tx.put(SharedPayTo, mainSpace(groupId), { id: tx.actor, data: { ways: ownWays(tx, tx.actor) } })
      : withdrawPayTo(tx, groupId, tx.actor),
});

function replaceWay(tx: Transaction, type: WayType, replacement: Way[]): void {
  const others = ownWays(tx, tx.actor).filter((way) => way.type !== type);
  tx.put(PayTo, mainSpace(tx.actor), { id: tx.actor, data: { ways: [...others, ...replacement] } });
  tx.enqueue(spreadProfileJob, { personId: tx.actor });
}
