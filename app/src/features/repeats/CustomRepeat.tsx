import { repeatsFrom } from '@friends/core/repeats/choices';
import { MAX_INTERVAL, type Repeat } from '@friends/core/repeats/repeat';
import type { ReactNode } from 'react';
import { useDates } from '../../session/useDates';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceList, ChoicePills, type Option } from '../../ui/Choice';
import { DateTimeField } from '../../ui/DateTimeField';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/Row';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useForm } from '../../ui/useForm';
import { type CustomDraft, customDraftOf, customRepeatFrom, plainRhythm } from './customDraft';
import { Weekdays } from './Weekdays';
import { wordRepeat } from './wording';

const UNITS: readonly Option<Repeat['unit']>[] = [
  { value: 'day', label: 'Daily' },
  { value: 'week', label: 'Weekly' },
  { value: 'month', label: 'Monthly' },
  { value: 'year', label: 'Yearly' },
];

const ENDS: readonly Option<CustomDraft['ends']>[] = [
  { value: 'never', label: 'Never' },
  { value: 'until', label: 'On a date' },
  { value: 'times', label: 'After…' },
];

interface CustomRepeatProps {
  date: string;
  repeat: Repeat | undefined;
  times: number | undefined;
  onDone: (repeat: Repeat, times?: number) => void;
}

export function CustomRepeat({ date, repeat, times, onDone }: CustomRepeatProps): ReactNode {
  const dates = useDates();
  const schema = customRepeatFrom(date);
  const form = useForm({
    schema,
    initial: customDraftOf(date, repeat, times),
    onSubmit: (result) => onDone(result.repeat, result.times),
  });
  const { rhythm, ends } = form.values;
  const { every, unit } = rhythm;
  const setRhythm = (changed: Repeat): void => form.set('rhythm', changed);
  const result = schema.safeParse(form.values).data;

  return (
    <>
      <ChoicePills
        isCompact
        label="How often"
        options={UNITS}
        value={unit}
        onChange={(picked) => picked !== unit && setRhythm({ ...plainRhythm(picked, date), every })}
      />
      <Card>
        <Row
          title={every === 1 ? `Every ${unit}` : `Every ${every} ${unit}s`}
          controls={
            <Stepper
              of={`${unit}s`}
              value={every}
              min={1}
              max={MAX_INTERVAL}
              onChange={(count) => setRhythm({ ...rhythm, every: count })}
            />
          }
        />
      </Card>
      {rhythm.unit === 'week' && (
        <Field label="On" error={form.errorAt('rhythm.weekdays')}>
          <Weekdays value={rhythm.weekdays} onChange={(weekdays) => setRhythm({ ...rhythm, weekdays })} />
        </Field>
      )}
      {unit === 'month' && <DayOfMonth date={date} value={rhythm} onChange={setRhythm} />}
      <Field label="Ends">
        <ChoicePills
          isCompact
          label="Ends"
          options={ENDS}
          value={ends}
          onChange={(picked) => form.set('ends', picked)}
        />
      </Field>
      {ends === 'until' && <DateTimeField label="Until" {...form.field('until')} />}
      {ends === 'times' && (
        <TextField label="Number of times" inputMode="numeric" selectTextOnFocus {...form.field('times')} />
      )}
      <Text color="muted" aria-live="polite">
        {result ? wordRepeat(result.repeat, dates) : ' '}
      </Text>
      <Button label="Done" onPress={form.submit} />
    </>
  );
}

function DayOfMonth({
  date,
  value,
  onChange,
}: {
  date: string;
  value: Repeat;
  onChange: (rhythm: Repeat) => void;
}): ReactNode {
  const dates = useDates();
  const usual = repeatsFrom(date).flatMap((each) =>
    each.unit === 'month' ? { ...each, every: value.every } : [],
  );
  const byWords = new Map([...usual, value].map((each) => [wordRepeat(each, dates), each]));
  return (
    <ChoiceList
      label="Day of the month"
      options={[...byWords.keys()].map((label) => ({ value: label, label }))}
      value={wordRepeat(value, dates)}
      onChange={(label) => onChange(byWords.get(label) ?? value)}
    />
  );
}
