import { createEvent } from '@friends/core/events/commands';
import type { EventDetails } from '@friends/core/events/rows';
import { dateOf } from '@friends/core/time/localTime';
import { type ReactNode, useState } from 'react';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useClient } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useSave } from '../../session/useRun';
import { Loading } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useCardOrigin } from '../cards/useCardOrigin';
import { useGroupsWith } from '../groups/useGroups';
import { suggestedTime } from './editorTime';
import { EventForm } from './EventForm';
import { startingWords } from './startingWords';
import { cardOf } from './usePlans';

export function NewEventScreen({ route }: ScreenProps<'NewEvent'>): ReactNode {
  const { groupId = '' } = route.params ?? {};
  const client = useClient();
  const go = useGo();
  const save = useSave();
  const { now, zone } = useDates();
  const [eventId] = useState(() => client.newId());
  const [group] = useGroupsWith('calendar', groupId);
  const { words, finish } = useCardOrigin({ ...route.params, groupId });

  function leave({ time }: EventDetails): void {
    const saved = { groupId, eventId, occurrence: dateOf(time.start) };
    if (finish) finish(cardOf(saved));
    else go.onTo('Event', saved);
  }

  if (!group) return <Missing what="calendar" groupId={groupId} tool="calendar" />;
  if (words === undefined)
    return (
      <Screen header={<Header title="New event" onBack={go.back} />}>
        <Loading />
      </Screen>
    );
  return (
    <EventForm
      group={group}
      title="New event"
      submitLabel={finish ? 'Create and send' : 'Create event'}
      initial={{ ...startingWords(words), time: suggestedTime(now, zone), placeName: '' }}
      save={(details) => save(createEvent, { groupId, eventId, details })}
      onSaved={leave}
    />
  );
}
