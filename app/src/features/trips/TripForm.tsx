import { addDays, daysBetween } from '@friends/core/time/days';
import { PlainDate } from '@friends/core/time/localTime';
import { TripDetails } from '@friends/core/trips/rows';
import { type ReactNode, useState } from 'react';
import { useGo } from '../../navigation/useGo';
import { useScreenForm } from '../../navigation/useScreenForm';
import { DateTimeField } from '../../ui/DateTimeField';
import { FormFooter } from '../../ui/FormFooter';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { changedFields } from '../../ui/useForm';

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
  const form = useScreenForm({
    schema: TripDetails,
    initial,
    save: (details) => save(details, changedFields(initial, details)),
    onSaved,
  });
  const { dates } = form.values;

  /** A start beyond the end takes the end along. */
  function setStart(from: string): void {
    const overtakes = PlainDate.safeParse(from).success && from > dates.to;
    const to = overtakes ? addDays(from, daysBetween(initial.dates.from, initial.dates.to)) : dates.to;
    form.set('dates', { from, to });
  }

  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} onBack={go.back} />}
      footer={<FormFooter form={form} label={submitLabel} />}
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
