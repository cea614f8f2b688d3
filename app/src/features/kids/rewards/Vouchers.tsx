import type { ReactNode } from 'react';
import { ListSection } from '../../../ui/ListSection';
import { PurchaseLine } from './PurchaseLine';
import { useVouchers } from './useRewards';

export function Vouchers({ groupId }: { groupId: string }): ReactNode {
  const { toGive, others } = useVouchers(groupId);
  return Object.entries({ 'To give': toGive, 'Not given yet': others }).map(([title, items]) => (
    <ListSection key={title} title={title} items={items}>
      {(voucher) => <PurchaseLine key={voucher.id} purchase={voucher} showsBuyer />}
    </ListSection>
  ));
}
