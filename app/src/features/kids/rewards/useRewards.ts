import { giversOf } from '@friends/core/kids/access';
import { type PurchaseRow, type RewardRow, rewardsIn, Voucher } from '@friends/core/kids/rows';
import { mainSpace } from '@friends/core/sync/space';
import { useLive } from '../../../session/useLive';

export function useRewards(groupId: string): RewardRow[] {
  return useLive(({ view }) => rewardsIn(view, groupId), [groupId]);
}

/** What was bought and waits: for me to give it, or for someone else. */
export function useVouchers(groupId: string): Record<'toGive' | 'others', PurchaseRow[]> {
  return useLive(
    ({ view, personId }) => {
      const all = view.list(Voucher, mainSpace(groupId));
      const toGive = all.filter((voucher) => giversOf(view, voucher).includes(personId));
      return { toGive, others: all.filter((voucher) => !toGive.includes(voucher)) };
    },
    [groupId],
  );
}
