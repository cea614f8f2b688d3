import type { BillDetails } from '@friends/core/expenses/rows';
import type { ReactNode } from 'react';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { useGo } from '../../../navigation/useGo';
import { FormFooter } from '../../../ui/FormFooter';
import { Header } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { TextField } from '../../../ui/TextField';
import { useForm } from '../../../ui/useForm';
import type { OfGroup } from '../../groups/useGroups';
import { AmountField } from '../../money/AmountField';
import { ReceiptField } from '../../receipts/ReceiptField';
import { useReceiptPhoto } from '../../receipts/useReceiptPhoto';
import { convertingTo, type Draft } from './draft';
import { CHECKED_FIELDS, TypedBill } from './readDraft';
import { Terms } from './Terms';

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
      footer={<FormFooter form={form} label={submitLabel} hasErrors={CHECKED_FIELDS.some(form.errorAt)} />}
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
      <Terms
        form={form}
        group={group}
        mayRepeat={!isSuperseded}
        onDateChange={(picked) => change({ date: picked })}
      />
    </Screen>
  );
}
