import { type People, personAmong } from '@friends/core/expenses/ledger';
import { paymentCapOf, type PaymentDetails } from '@friends/core/expenses/payments';
import type { Debt } from '@friends/core/expenses/rows';
import { asSentence } from '@friends/core/expenses/words';
import { minor } from '@friends/core/money/currency';
import { readAmount, typedAmount } from '@friends/core/money/readAmount';
import { plainAmount, wordMoney } from '@friends/core/money/words';
import { PlainDate } from '@friends/core/time/localTime';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useSession } from '../../../session/contexts';
import { useDates } from '../../../session/useDates';
import { Avatar } from '../../../ui/Avatar';
import { Button } from '../../../ui/Button';
import { DateTimeField } from '../../../ui/DateTimeField';
import { ErrorText } from '../../../ui/Field';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { useForm } from '../../../ui/useForm';
import { AmountField } from '../../money/AmountField';
import { HowToPay } from '../../payTo/HowToPay';
import { useNameOf } from '../useLedger';
import { wordSize } from '../wording';

interface PaymentFormProps {
  /** What is owed, or with `paidOn` what was recorded before. */
  debt: Debt;
  paidOn?: string;
  /** Given while it has yet to be paid, to show how. */
  groupId?: string;
  people: People;
  /** Returns words for what went wrong, if anything did. */
  save: (details: PaymentDetails) => string | void | Promise<string | void>;
}

export function PaymentForm({ debt, paidOn, groupId, people, save }: PaymentFormProps): ReactNode {
  const { from, to, currency } = debt;
  const { today } = useDates();
  const { personId } = useSession();
  const receiver = personAmong(people, to);
  const nameOf = useNameOf(people);
  const cap = paymentCapOf(currency);
  const form = useForm({
    schema: z.object({ amount: typedAmount(currency, cap), date: PlainDate }),
    initial: { amount: plainAmount(debt.amount, currency), date: paidOn ?? today },
    onSubmit: ({ amount, date }) => save({ cost: { amount, currency }, date }),
  });
  const typed = readAmount(form.values.amount, currency, cap).minor;
  const rest = minor(debt.amount - (typed ?? debt.amount));
  const verb = from === personId && !paidOn ? 'pay' : 'paid';
  const outcome =
    rest === 0
      ? `To pay a part of the ${wordMoney(debt)}, change the amount.`
      : `${wordSize({ amount: rest, currency })} ${rest > 0 ? 'is still owed after this.' : 'more than is owed.'}`;

  return (
    <>
      <View style={styles.people}>
        <Avatar person={personAmong(people, from)} size={48} />
        <Icon glyph={ArrowRight} color="muted" />
        <Avatar person={receiver} size={48} />
      </View>
      <Text variant="row" centered>{`${asSentence(nameOf(from))} ${verb} ${nameOf(to)}`}</Text>
      <AmountField
        label="Amount"
        currency={currency}
        selectTextOnFocus
        onSubmitEditing={form.submit}
        {...form.field('amount')}
      />
      {!paidOn && (
        <Text variant="detail" color="muted" aria-live="polite">
          {outcome}
        </Text>
      )}
      {groupId !== undefined && to !== personId && !receiver.type && (
        <HowToPay groupId={groupId} receiver={receiver} currency={currency} amount={typed} />
      )}
      <DateTimeField label="Paid on" {...form.field('date')} />
      <ErrorText error={form.failure} />
      <Button label={paidOn ? 'Save' : 'Record payment'} isBusy={form.isBusy} onPress={form.submit} />
      {!paidOn && (
        <Text variant="detail" color="muted" centered>
          This only keeps a record. No money is sent.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  people: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.md },
});
