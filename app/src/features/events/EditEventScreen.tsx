import { editEvent } from '@friends/core/events/commands';
import type { EventDetails, EventRow } from '@friends/core/events/rows';
import { eventOf } from '@friends/core/events/rows';
import { type ReactNode, useState } from 'react';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { useSave } from '../../session/useRun';
import { changedFields } from '../../ui/useForm';
import { type OfGroup, useGroupsWith } from '../groups/useGroups';
import { inZone } from './editorTime';
import { EventForm } from './EventForm';

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactNode {
  const { groupId, eventId } = route.params;
  const [group] = useGroupsWith('calendar', groupId);
  const event = useLive(({ view }) => eventOf(view, groupId, eventId), [eventId, groupId]);
  return group && event ? (
    <Editor key={eventId} group={group} event={event} />
  ) : (
    <Missing what="event" groupId={groupId} tool="calendar" />
  );
}

function Editor({ group, event }: OfGroup & { event: EventRow }): ReactNode {
  const go = useGo();
  const save = useSave();
  const { zone } = useDates();
  // As it was on opening, so that what someone else changes meanwhile does not count as my change.
  const [initial] = useState<EventDetails>(() => ({ ...event.data, time: inZone(event.data.time, zone) }));
  return (
    <EventForm
      group={group}
      title="Edit event"
      submitLabel="Save"
      initial={initial}
      save={(details) =>
        save(editEvent, { groupId: group.id, eventId: event.id, changes: changedFields(initial, details) })
      }
      onSaved={go.back}
    />
  );
}
