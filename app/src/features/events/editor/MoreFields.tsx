import { isAllDay } from '@friends/core/events/time';
import { dateOf } from '@friends/core/time/localTime';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { SwitchRow } from '../../../ui/SwitchRow';
import { TextField } from '../../../ui/TextField';
import type { Form } from '../../../ui/useForm';
import { RepeatField } from '../../repeats/RepeatField';
import type { Draft } from './draft';
import { RemindersField } from './RemindersField';
import { ZoneField } from './ZoneField';

export function MoreFields({ form, hasGuests }: { form: Form<Draft>; hasGuests: boolean }): ReactNode {
  const { time, reminders, allowsPlusOnes } = form.values;
  return (
    <>
      <TextField label="Details" placeholder="Optional" multiline {...form.field('description')} />
      <RepeatField
        date={dateOf(time.start)}
        value={time.repeat}
        error={form.errorAt('time.repeat')}
        onChange={(repeat) => form.set('time', { ...time, repeat })}
      />
      <RemindersField time={time} value={reminders} onChange={(picked) => form.set('reminders', picked)} />
      {!isAllDay(time) && (
        <ZoneField value={time.zone} onChange={(zone) => form.set('time', { ...time, zone })} />
      )}
      {hasGuests && (
        <>
          <TextField
            label="Limit on guests"
            placeholder="No limit"
            inputMode="numeric"
            {...form.field('seats')}
          />
          <Card>
            <SwitchRow
              title="Plus-ones"
              detail="Guests may bring others, who count towards the limit"
              isOn={allowsPlusOnes}
              onChange={(isOn) => form.set('allowsPlusOnes', isOn)}
            />
          </Card>
        </>
      )}
    </>
  );
}
