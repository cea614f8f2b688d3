import { uploaderOf } from '@friends/core/sync/files';
import type { ReactNode } from 'react';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useGroupsWith } from '../../groups/useGroups';
import { Viewer } from '../../media/viewer/Viewer';
import { useExpense } from '../useLedger';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const { groupId, expenseId } = route.params;
  const [group] = useGroupsWith('expenses', groupId);
  const bill = useExpense(groupId, expenseId)?.data;
  if (!group || !bill?.receipt) return <Missing what="receipt" groupId={groupId} tool="expenses" />;
  return (
    <Viewer
      files={[undefined, bill.receipt, undefined]}
      credit={{ groupId, personId: uploaderOf(bill.receipt.id), at: bill.addedAt }}
      place={0}
      position=""
      caption={bill.description}
      onTurn={() => undefined}
    />
  );
}
