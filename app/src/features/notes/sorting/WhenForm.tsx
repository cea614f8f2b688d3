import { EventTime } from '@friends/core/events/time';
import type { ReactNode } from 'react';
import { useDates } from '../../../session/useDates';
import { Button } from '../../../ui/Button';
import { useForm } from '../../../ui/useForm';
import { suggestedTime } from '../../events/editorTime';
import { WhenField } from '../../events/WhenField';

/** For a line that is to be an event, and names no day. */
export function WhenForm({ onSave }: { onSave: (time: EventTime) => void }): ReactNode {
  const { now, zone } = useDates();
  const form = useForm({ schema: EventTime, initial: suggestedTime(now, zone), onSubmit: onSave });
  return (
    <>
      <WhenField
        value={form.values}
        errors={{ start: form.errorAt('start'), end: form.errorAt('end') }}
        onChange={form.change}
      />
      <Button label="Done" onPress={form.submit} />
    </>
  );
}
