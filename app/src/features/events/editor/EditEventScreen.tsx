import { editEvent } from '@friends/core/events/commands';
import type { EventDetails } from '@friends/core/events/rows';
import type { Plan } from '@friends/core/events/views';
import { type ReactNode, useState } from 'react';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { useRun } from '../../../session/useRun';
import { changedFields } from '../../../ui/useForm';
import { useAskScope } from '../useAskScope';
import { refOf, usePlan } from '../usePlans';
import { Draft, draftOf, isRepeatChanged } from './draft';
import { EventForm } from './EventForm';

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactNode {
  const { groupId, eventId, occurrence = '' } = route.params;
  const plan = usePlan({ groupId, eventId, occurrence });
  return plan ? (
    <Editor key={eventId + occurrence} plan={plan} />
  ) : (
    <Missing what="event" groupId={groupId} tool="calendar" />
  );
}

function Editor({ plan }: { plan: Plan }): ReactNode {
  const go = useGo();
  const run = useRun();
  const askScope = useAskScope(plan);
  // As it was on opening, so that what someone else changes meanwhile does not count as my change.
  const [initial] = useState(() => draftOf(plan.occurrence));

  function save(details: EventDetails, allowLeaving: () => void): void {
    const changes = changedFields<EventDetails>(Draft.parse(initial), details);
    const leave = (): void => {
      allowLeaving();
      go.back();
    };
    if (Object.keys(changes).length === 0) return leave();
    askScope(
      'Change which events?',
      (scope) => run(editEvent, { ...refOf(plan), scope, changes }) && leave(),
      !isRepeatChanged(initial.time, details.time),
    );
  }

  return (
    <EventForm
      title="Edit event"
      subtitle={plan.group?.data.name ?? 'Just me'}
      submitLabel="Save"
      hasGuests={plan.group !== undefined}
      initial={initial}
      save={save}
    />
  );
}
