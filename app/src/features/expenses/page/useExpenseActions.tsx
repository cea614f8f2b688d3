import { deleteExpense, restoreExpense } from '@friends/core/expenses/commands';
import type { People } from '@friends/core/expenses/ledger';
import { editPayment, type PaymentDetails } from '@friends/core/expenses/payments';
import type { Debt, ExpenseRow } from '@friends/core/expenses/rows';
import { transferOf } from '@friends/core/expenses/shares';
import { homeOf } from '@friends/core/sync/space';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useDeleteAndLeave } from '../../../navigation/useDeleteAndLeave';
import { useGo } from '../../../navigation/useGo';
import { useSave } from '../../../session/useRun';
import type { Action } from '../../../ui/Button';
import { useDialog } from '../../../ui/dialogs';
import { changedFields } from '../../../ui/useForm';
import { useShowInChat } from '../../cards/useShowInChat';
import { PaymentForm } from '../balances/PaymentForm';

/** For the header of an expense's page. */
export function useExpenseActions(
  { space, kind, id, data }: ExpenseRow,
  people: People,
): (Required<Action> | false)[] {
  const ref = { groupId: homeOf(space), expenseId: id };
  const noun = data.isPayment ? 'Payment' : 'Expense';
  const go = useGo();
  const save = useSave();
  const show = useDialog();
  const showInChat = useShowInChat(ref.groupId, { kind, id });
  const remove = useDeleteAndLeave(
    deleteExpense,
    restoreExpense,
    ref,
    `${noun} deleted${data.repeat ? '. It no longer repeats.' : ''}`,
  );
  const transfer = transferOf(data);

  function editTransfer(paid: Debt): void {
    const before = { cost: { amount: paid.amount, currency: paid.currency }, date: data.date };
    const change = (details: PaymentDetails): string | undefined =>
      save(editPayment, { ...ref, changes: changedFields(before, details) });
    show({
      type: 'custom',
      title: 'Edit payment',
      holdsInput: true,
      render: (close) => (
        <PaymentForm
          debt={paid}
          paidOn={data.date}
          people={people}
          save={(details) => change(details) ?? close()}
        />
      ),
    });
  }

  function showMenu(): void {
    show({
      type: 'menu',
      title: data.description || noun,
      actions: [
        !data.isPayment && showInChat,
        { label: 'Delete', icon: Trash, isDestructive: true, onPress: remove },
      ],
    });
  }

  return [
    (transfer !== undefined || !data.isPayment) && {
      label: 'Edit',
      icon: Pencil,
      onPress: () => (transfer ? editTransfer(transfer) : go.to('EditExpense', ref)),
    },
    { label: `${noun} options`, icon: Ellipsis, onPress: showMenu },
  ];
}
