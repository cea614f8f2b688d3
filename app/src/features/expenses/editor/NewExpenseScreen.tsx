import type { CardRef } from '@friends/core/chat/rows';
import { planOf } from '@friends/core/events/views';
import { addExpense } from '@friends/core/expenses/commands';
import { billFromMessage } from '@friends/core/expenses/fromMessage';
import { Expense, ForEvent } from '@friends/core/expenses/rows';
import { usualShares } from '@friends/core/expenses/usualShares';
import type { PersonId } from '@friends/core/ids';
import { plainAmount } from '@friends/core/money/words';
import { type ReactNode, useState } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { useClient, useSession } from '../../../session/contexts';
import { useDates } from '../../../session/useDates';
import { useSave } from '../../../session/useRun';
import { Loading } from '../../../ui/EmptyState';
import { useCardOrigin } from '../../cards/useCardOrigin';
import { ToolPage } from '../../groups/ToolPage';
import { type OfGroup, useGroupsWith } from '../../groups/useGroups';
import { useGroupCurrency } from '../useLedger';
import { type Draft, newDraft } from './draft';
import { ExpenseForm } from './ExpenseForm';

export function NewExpenseScreen({ route: { params } }: ScreenProps<'NewExpense'>): ReactNode {
  const [group] = useGroupsWith('expenses', params.groupId);
  const { words, authorId, finish } = useCardOrigin(params);
  if (group && words !== undefined)
    return (
      <NewExpense
        group={group}
        forEvent={ForEvent.safeParse(params).data}
        message={words}
        payer={authorId}
        sendCard={finish}
      />
    );
  return (
    <ToolPage tool="expenses" groupId={params.groupId} title="New expense">
      <Loading />
    </ToolPage>
  );
}

interface NewExpenseProps extends OfGroup {
  forEvent?: ForEvent;
  /** The words of the chat message that it starts from. */
  message: string;
  payer?: PersonId;
  sendCard?: (card: CardRef) => void;
}

function NewExpense({ group, forEvent, message, payer, sendCard }: NewExpenseProps): ReactNode {
  const groupId = group.id;
  const client = useClient();
  const go = useGo();
  const save = useSave();
  const { view, personId } = useSession();
  const { today, zone } = useDates();
  const currency = useGroupCurrency(group);
  const [expenseId] = useState(() => client.newId());
  const [initial] = useState((): Draft => {
    const plan = forEvent && planOf(view, { groupId, ...forEvent }, zone);
    const { description, cost } = billFromMessage(message, currency);
    return newDraft({
      description: plan?.occurrence.title ?? description,
      amount: cost ? plainAmount(cost.amount, cost.currency) : '',
      currency: cost?.currency ?? currency,
      date: plan && plan.when.lastDay < today ? plan.when.firstDay : today,
      paidBy: payer ?? personId,
      shares: usualShares(view, groupId, plan),
    });
  });

  function leave(): void {
    if (sendCard) sendCard({ kind: Expense.name, id: expenseId });
    else if (forEvent) go.backTo('Event', { groupId, ...forEvent });
    else go.backTo('Expenses', { groupId });
  }

  return (
    <ExpenseForm
      group={group}
      title="New expense"
      submitLabel={sendCard ? 'Save and send' : 'Save expense'}
      initial={initial}
      isNew
      save={(details) => save(addExpense, { groupId, expenseId, details, forEvent })}
      onSaved={leave}
    />
  );
}
