import type { BillDetails } from '@friends/core/expenses/rows';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { useGo } from '../../../navigation/useGo';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { DateTimeField } from '../../../ui/DateTimeField';
import { ErrorText } from '../../../ui/Field';
import { Header } from '../../../ui/Header';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { space } from '../../../ui/theme';
import { useForm } from '../../../ui/useForm';
import type { OfGroup } from '../../groups/useGroups';
import { AmountField } from '../../money/AmountField';
import { ReceiptField } from '../../receipts/ReceiptField';
import { useReceiptPhoto } from '../../receipts/useReceiptPhoto';
import { useGroupCurrency } from '../useLedger';
import { CategoryField } from './CategoryField';
import { ConversionField } from './ConversionField';
import { convertingTo, type Draft } from './draft';
import { MoreFields } from './MoreFields';
import { PayersField } from './PayersField';
import { TypedBill } from './readDraft';
import { SplitField } from './SplitField';
import { useCandidates } from './useCandidates';

const CHECKED = ['description', 'amount', 'conversion', 'date', 'paidBy', 'split', 'repeat', 'note'];

interface ExpenseFormProps extends OfGroup {
  title: string;
  submitLabel: string;
  initial: Draft;
  /** Nobody has chosen its date and currency yet, so a receipt may change them. */
  isNew?: boolean;
  /** A later bill of its series has the repeat. */
  isSuperseded?: boolean;
  /** Returns words for what went wrong, if anything did. */
  save: (details: BillDetails) => string | undefined;
  onSaved: () => void;
}

export function ExpenseForm(props: ExpenseFormProps): ReactNode {
  const { group, title, submitLabel, initial, isNew, isSuperseded, save, onSaved } = props;
  const go = useGo();
  const form = useForm({ schema: TypedBill, initial, onSubmit: submit });
  const allowLeaving = useDiscardGuard(form.isDirty);
  const groupCurrency = useGroupCurrency(group);
  const people = useCandidates(group.id, form.values);
  const [showsMore, setShowsMore] = useState(Boolean(initial.repeat ?? initial.note));
  const photo = useReceiptPhoto((picked) => form.set('receipt', picked));
  const { currency, conversion, date, receipt } = form.values;

  function submit(details: BillDetails): string | void {
    if (photo.isNew && !receipt) return 'The photo isn’t ready yet. Try again in a moment.';
    const failure = save(details);
    if (failure) return failure;
    photo.keep();
    allowLeaving();
    onSaved();
  }

  function change(changes: Partial<Draft>): void {
    const next = { currency, date, ...changes };
    // A fetched rate follows the date until the bill is saved. From then on it is frozen.
    const needsRate =
      next.currency !== currency || (next.date !== date && conversion?.source && !initial.conversion);
    form.change(
      conversion && needsRate
        ? { ...changes, conversion: convertingTo(conversion.to, next.currency) }
        : changes,
    );
  }

  return (
    <Screen
      header={<Header title={title} subtitle={group.data.name} onBack={go.back} />}
      footer={
        <>
          <ErrorText error={form.failure} />
          {CHECKED.some(form.errorAt) && (
            <Text variant="detail" weight="semibold" color="bad" centered>
              Not saved yet. Check the marked field.
            </Text>
          )}
          <Button label={submitLabel} onPress={form.submit} />
        </>
      }
    >
      <ReceiptField
        value={receipt}
        photo={photo}
        fields={form.values}
        defaults={isNew ? { currency: initial.currency, date: initial.date } : {}}
        onFill={change}
      />
      <TextField
        label="Description"
        placeholder="What was it for?"
        autoFocus={!initial.description && !photo.isNew}
        {...form.field('description')}
      />
      <AmountField
        label="Amount"
        currency={currency}
        onCurrencyChange={(picked) => change({ currency: picked })}
        autoFocus={Boolean(initial.description) && !initial.amount}
        onSubmitEditing={form.submit}
        {...form.field('amount')}
      />
      {(conversion ?? currency !== groupCurrency) && (
        <ConversionField form={form} to={conversion?.to ?? groupCurrency} />
      )}
      <View style={styles.pair}>
        <View style={styles.half}>
          <DateTimeField
            label="Date"
            {...form.field('date')}
            onChange={(picked) => change({ date: picked })}
          />
        </View>
        <View style={styles.half}>
          <CategoryField form={form} />
        </View>
      </View>
      <PayersField form={form} people={people} />
      <SplitField form={form} people={people} groupId={group.id} />
      {showsMore ? (
        <MoreFields form={form} mayRepeat={!isSuperseded} />
      ) : (
        <Card>
          <Row
            title="More"
            detail={isSuperseded ? 'Note' : 'Repeat, note'}
            trailing={<Icon glyph={ChevronDown} color="muted" />}
            onPress={() => setShowsMore(true)}
          />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.gutter },
  half: { flexGrow: 1, flexBasis: 160 },
});
