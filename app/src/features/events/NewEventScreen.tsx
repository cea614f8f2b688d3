import { createEvent } from '@friends/core/events/commands';
import { dateOf } from '@friends/core/time/localTime';
import { type ReactNode, useState } from 'react';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useClient } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useSave } from '../../session/useRun';
import { useGroupsWith } from '../groups/useGroups';
import { suggestedTime } from './editorTime';
import { EventForm } from './EventForm';

export function NewEventScreen({ route }: ScreenProps<'NewEvent'>): ReactNode {
  const { groupId } = route.params;
  const client = useClient();
  const go = useGo();
  const save = useSave();
  const { now, zone } = useDates();
  const [eventId] = useState(() => client.newId());
  const [group] = useGroupsWith('calendar', groupId);
  if (!group) return <Missing what="calendar" groupId={groupId} tool="calendar" />;
  return (
    <EventForm
      group={group}
      title="New event"
      submitLabel="Create event"
      initial={{ title: '', time: suggestedTime(now, zone), placeName: '', description: '' }}
      save={(details) => save(createEvent, { groupId, eventId, details })}
      onSaved={({ time }) => go.onTo('Event', { groupId, eventId, occurrence: dateOf(time.start) })}
    />
  );
}
