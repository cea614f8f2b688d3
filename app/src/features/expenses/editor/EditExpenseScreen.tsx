import { editExpense } from '@friends/core/expenses/commands';
import { peopleOf } from '@friends/core/expenses/ledger';
import { latestOfSeries } from '@friends/core/expenses/repeats';
import type { BillDetails, ExpenseRow } from '@friends/core/expenses/rows';
import { type ReactNode, useState } from 'react';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { useSession } from '../../../session/contexts';
import { useSave } from '../../../session/useRun';
import { changedFields } from '../../../ui/useForm';
import { type OfGroup, useGroupsWith } from '../../groups/useGroups';
import { useExpense } from '../useLedger';
import { draftOf } from './draft';
import { ExpenseForm } from './ExpenseForm';
import { TypedBill } from './readDraft';

export function EditExpenseScreen({ route }: ScreenProps<'EditExpense'>): ReactNode {
  const { groupId, expenseId } = route.params;
  const [group] = useGroupsWith('expenses', groupId);
  const bill = useExpense(groupId, expenseId);
  if (!group || !bill || bill.data.isPayment)
    return <Missing what="expense" groupId={groupId} tool="expenses" />;
  return <Editor key={expenseId} group={group} bill={bill} />;
}

function Editor({ group, bill }: OfGroup & { bill: ExpenseRow }): ReactNode {
  const { view } = useSession();
  const go = useGo();
  const save = useSave();
  // As it was on opening, so that what someone else changes meanwhile does not count as my change.
  const [initial] = useState(() => draftOf(bill.data, peopleOf(view, group.id)));

  function saveChanges(details: BillDetails): string | undefined {
    const changes = changedFields<Partial<BillDetails>>(TypedBill.safeParse(initial).data ?? {}, details);
    return save(editExpense, { groupId: group.id, expenseId: bill.id, changes });
  }

  return (
    <ExpenseForm
      group={group}
      title="Edit expense"
      submitLabel="Save"
      initial={initial}
      isSuperseded={!initial.repeat && latestOfSeries(view, bill).id !== bill.id}
      save={saveChanges}
      onSaved={go.back}
    />
  );
}
