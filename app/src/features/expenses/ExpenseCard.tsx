import { asSentence } from '@friends/core/expenses/words';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { Text } from '../../ui/Text';
import { Tile } from '../../ui/Tile';
import { CardFrame, CardHead, CardNote } from '../cards/CardFrame';
import type { CardProps } from '../cards/CardType';
import { TOOLS } from '../groups/emblems';
import { emblemOf } from './categories';
import { effectOn } from './Figure';
import { useExpense, useLedgerPeople, useNameOf } from './useLedger';
import { wordPaid } from './wording';

export const EXPENSE_GONE = 'This expense was deleted';

export function ExpenseCard({ group, card, onLongPress }: CardProps): ReactNode {
  const go = useGo();
  const { personId } = useSession();
  const people = useLedgerPeople(group.id);
  const nameOf = useNameOf(people);
  const bill = useExpense(group.id, card.id)?.data;
  if (!bill || bill.isDeleted) return <CardNote icon={TOOLS.expenses.icon} text={EXPENSE_GONE} />;
  const { caption, amount, color = 'muted' } = effectOn(personId, bill, people);
  return (
    <CardFrame label={`Expense: ${bill.description}`}>
      <CardHead
        tile={<Tile emblem={emblemOf(bill)} />}
        title={bill.description}
        detail={asSentence(wordPaid(bill, nameOf))}
        onPress={() => go.to('Expense', { groupId: group.id, expenseId: card.id })}
        onLongPress={onLongPress}
      >
        <Text variant="detail" weight="semibold" color={color}>
          {amount ? `${asSentence(caption)} ${amount}` : 'Nothing for you to settle'}
        </Text>
      </CardHead>
    </CardFrame>
  );
}
