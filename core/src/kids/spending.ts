import { NOBODY, recordActivity } from '../activity/rows';
import { InGroup, isAdmin, mayActFor } from '../groups/access';
import { currentId } from '../groups/rows';
import { PersonId, Uuid } from '../ids';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import type { Reader } from '../sync/source';
import { homeOf, mainSpace, type SpaceId } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { giversOf, inKids, OfReward } from './access';
import { MAX_VOUCHERS } from './limits';
import {
  Purchase,
  PurchaseState,
  RewardDetails,
  rewardOf,
  type RewardRow,
  SpentTotal,
  Voucher,
} from './rows';
import { scoreOf } from './scores';

function charge(tx: Transaction, space: SpaceId, personId: PersonId, points: number): void {
  const spent = (tx.get(SpentTotal, space, personId)?.data.spent ?? 0) + points;
  tx.put(SpentTotal, space, { id: personId, data: { personId, spent } });
}

export function whyNotFor(
  reader: Reader,
  { space, data }: RewardRow,
  personId: PersonId,
): Refusal | undefined {
  const groupId = homeOf(space);
  // Anyone can become a guardian by adding a child, so being one is not enough.
  if (data.setBy === personId && !isAdmin(reader, groupId, personId)) return 'own_reward';
  if (scoreOf(reader, groupId, personId).left < data.cost) return 'not_enough_points';
  const waiting = reader.list(Voucher, space).filter((voucher) => voucher.data.personId === personId);
  return waiting.length < MAX_VOUCHERS ? undefined : 'too_many_vouchers';
}

/** `cost` is the one that the person saw, and the most that they pay. */
export const buyReward = defineCommand({
  name: 'buyReward',
  input: OfReward.extend({ purchaseId: Uuid, personId: PersonId, cost: RewardDetails.shape.cost }),
  ...inKids,
  run({ groupId, rewardId, purchaseId: id, personId, cost }, tx) {
    const reward = rewardOf(tx, groupId, rewardId);
    if (!mayActFor(tx, groupId, tx.actor, personId)) return 'not_allowed';
    if (!reward) return 'not_found';
    const refusal = reward.data.cost > cost ? 'cost_raised' : whyNotFor(tx, reward, personId);
    if (refusal) return refusal;

    const { space } = reward;
    const data = { ...reward.data, personId, at: tx.at, state: 'waiting' } as const;
    tx.create(Purchase, space, { id, sort: tx.at, data });
    tx.create(Voucher, space, { id, data });
    charge(tx, space, personId, data.cost);
    tx.tell('rewardBought', Voucher, space, id, giversOf(tx, { space, data }));
    const part = personId === tx.actor ? undefined : personId;
    recordActivity(tx, groupId, { type: 'pointsSpent', subjectId: personId, part, count: data.cost }, NOBODY);
  },
});

/** `from` is the state that the person saw, so that what one guardian gives, another can't refund unawares. */
export const settlePurchase = defineCommand({
  name: 'settlePurchase',
  input: InGroup.extend({ purchaseId: Uuid, from: PurchaseState, to: PurchaseState }),
  ...inKids,
  run({ groupId, purchaseId: id, from, to }, tx) {
    const space = mainSpace(groupId);
    const [purchase, voucher] = [tx.get(Purchase, space, id), tx.get(Voucher, space, id)];
    // A device may not have loaded that page of the ledger.
    const known = purchase ?? voucher;
    if (!known) return 'not_found';
    if (!giversOf(tx, known).includes(tx.actor)) return 'not_allowed';
    const { personId, cost, state } = known.data;
    if (state === to) return;
    if (state !== from) return 'already_settled';
    if (from === 'refunded' && scoreOf(tx, groupId, personId).left < cost) return 'not_enough_points';

    const data = { ...known.data, state: to };
    tx.put(Purchase, space, { id, sort: data.at, data });
    if (voucher) tx.remove(Voucher, voucher);
    if (to === 'waiting') tx.put(Voucher, space, { id, data });
    if (from === 'refunded') charge(tx, space, personId, cost);
    if (to !== 'refunded') return;
    charge(tx, space, personId, -cost);
    tx.tell('rewardRefunded', Purchase, space, id, [currentId(tx, groupId, personId)]);
  },
});
