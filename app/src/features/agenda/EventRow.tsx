import type { EventEntry } from '@friends/core/agenda/eventSource';
import { isOver } from '@friends/core/events/views';
import { PERSONAL } from '@friends/core/words';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useDates } from '../../session/useDates';
import { AvatarStack } from '../../ui/Avatar';
import { Chip } from '../../ui/Chip';
import { useDialog } from '../../ui/dialogs';
import { Row } from '../../ui/Row';
import { ANSWERS, useRsvp } from '../events/usePlans';
import { type EntryRowProps, useEntryRow } from './useEntryRow';

export function EventRow(props: EntryRowProps<EventEntry>): ReactNode {
  const { key, title, when, group, state, plan } = props.entry;
  const show = useDialog();
  const { now } = useDates();
  const { going, me, myAnswer, answer } = useRsvp(plan);
  const row = useEntryRow(props, [
    group ? !props.showsGroup && plan.occurrence.placeName : PERSONAL,
    me?.isWaiting && 'On the waiting list',
    plan.event.pending && 'Pending',
  ]);
  const hasGuests = Boolean(group) && state !== 'cancelled';
  // A clash is settled by changing an answer.
  const asks = hasGuests && !isOver(when, now) && (!myAnswer || props.clashes?.has(key));
  const given = ANSWERS.find(({ value }) => value === myAnswer)?.label;

  function askForAnswer(): void {
    show({
      type: 'menu',
      title,
      actions: ANSWERS.map(({ value, label }) => ({ label, onPress: () => answer(value) })),
    });
  }

  return (
    <Row
      {...row}
      trailing={hasGuests && !asks && <AvatarStack people={going} label={`${going.length} going`} />}
      controls={
        asks && (
          <Chip
            label={given ?? 'Going?'}
            icon={given ? Check : undefined}
            about={title}
            onPress={askForAnswer}
          />
        )
      }
    />
  );
}
