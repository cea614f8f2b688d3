import { z } from 'zod';
import { PersonId } from '../ids';
import { defineKind, type RowOf, type Thread } from '../sync/row';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { Emoji, requiredText } from '../text';

const MAX_COST = 10_000;
const COST_RANGE = `Enter a whole number from 1 to ${MAX_COST}.`;

export const RewardDetails = z.object({
  name: requiredText(60, 'Give the reward a name.'),
  emoji: Emoji,
  cost: z.int(COST_RANGE).min(1, COST_RANGE).max(MAX_COST, COST_RANGE),
});
export type RewardDetails = z.infer<typeof RewardDetails>;

/** `setBy` made it, or was the last to change it. */
const Terms = RewardDetails.extend({ setBy: PersonId });

export const Reward = defineKind({ name: 'reward', schema: Terms });
export type RewardRow = RowOf<typeof Reward>;

export function rewardOf(reader: Reader, groupId: string, rewardId: string): RewardRow | undefined {
  return reader.get(Reward, mainSpace(groupId), rewardId);
}

/** Cheapest first. */
export function rewardsIn(reader: Reader, groupId: string): RewardRow[] {
  return reader.list(Reward, mainSpace(groupId)).sort((a, b) => a.data.cost - b.data.cost);
}

export const PurchaseState = z.enum(['waiting', 'given', 'refunded']);
export type PurchaseState = z.infer<typeof PurchaseState>;

const Bought = Terms.extend({ personId: PersonId, at: z.int(), state: PurchaseState });

/** The ledger of spending, with each reward as it was when bought. Its `sort` is its time. */
export const Purchase = defineKind({ name: 'purchase', schema: Bought, paged: true });
export type PurchaseRow = RowOf<typeof Purchase>;

export const purchasesThread = (groupId: string): Thread => ({
  space: mainSpace(groupId),
  kind: Purchase.name,
  parent: '',
});

/** A copy of a purchase for as long as it waits, with the same id, so that every device holds it. */
export const Voucher = defineKind({ name: 'voucher', schema: Bought });

/** The sum of one id's purchases that were not refunded. Its id is the person's. */
export const SpentTotal = defineKind({
  name: 'spentTotal',
  schema: z.object({ personId: PersonId, spent: z.int() }),
});
