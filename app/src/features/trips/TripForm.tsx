import { addDays, daysBetween } from '@friends/core/time/days';
import { PlainDate } from '@friends/core/time/localTime';
import { TripDetails } from '@friends/core/trips/rows';
import { type ReactNode, useState } from 'react';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useGo } from '../../navigation/useGo';
import { Button } from '../../ui/Button';
import { DateTimeField } from '../../ui/DateTimeField';
import { ErrorText } from '../../ui/Field';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { changedFields, useForm } from '../../ui/useForm';

interface TripFormProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  initial: TripDetails;
  /** Returns words for what went wrong, if anything did. */
  save: (details: TripDetails, changes: Partial<TripDetails>) => string | undefined;
  onSaved: () => void;
  children?: ReactNode;
}

export function TripForm({
  title,
  subtitle,
  submitLabel,
  save,
  onSaved,
  children,
  ...given
}: TripFormProps): ReactNode {
  const go = useGo();
  const [initial] = useState(given.initial);
  const form = useForm({ schema: TripDetails, initial, onSubmit: saveAndLeave });
  const allowLeaving = useDiscardGuard(form.isDirty);
  const { dates } = form.values;

  function saveAndLeave(details: TripDetails): string | void {
    const failure = save(details, changedFields(initial, details));
    if (failure) return failure;
    allowLeaving();
    onSaved();
  }

  /** A start beyond the end takes the end along. */
  function setStart(from: string): void {
    const overtakes = PlainDate.safeParse(from).success && from > dates.to;
    const to = overtakes ? addDays(from, daysBetween(initial.dates.from, initial.dates.to)) : dates.to;
    form.set('dates', { from, to });
  }

  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} onBack={go.back} />}
      footer={
        <>
          <ErrorText error={form.failure} />
          <Button label={submitLabel} onPress={form.submit} />
        </>
      }
    >
      <TextField label="Name" placeholder="Where to?" autoFocus={!initial.title} {...form.field('title')} />
      <DateTimeField
        label="First day"
        value={dates.from}
        error={form.errorAt('dates.from')}
        onChange={setStart}
      />
      <DateTimeField
        label="Last day"
        value={dates.to}
        error={form.errorAt('dates.to')}
        onChange={(to) => form.set('dates', { ...dates, to })}
      />
      {children}
    </Screen>
  );
}
