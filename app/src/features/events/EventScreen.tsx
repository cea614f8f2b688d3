import { isOver, type Plan, planOf } from '@friends/core/events/views';
import { personIn } from '@friends/core/groups/views';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { Card } from '../../ui/Card';
import { ChoicePills } from '../../ui/Choice';
import { HeroHeader } from '../../ui/Header';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { DateTile, Tile } from '../../ui/Tile';
import { AlbumStrip } from '../albums/AlbumStrip';
import { PURPOSES } from '../groups/emblems';
import { useGroupsWith } from '../groups/useGroups';
import { Guests } from './Guests';
import { useEventMenu } from './useEventMenu';
import { ANSWERS, useRsvp } from './usePlans';

export function EventScreen({ route }: ScreenProps<'Event'>): ReactNode {
  const { groupId, eventId, occurrence } = route.params;
  const go = useGo();
  const { zone } = useDates();
  const [group] = useGroupsWith('calendar', groupId);
  const plan = useLive(
    ({ view }) => group && planOf(view, { groupId: group.id, eventId, occurrence }, zone),
    [eventId, group, occurrence, zone],
  );
  return plan ? (
    <EventPage plan={plan} onBack={go.back} />
  ) : (
    <Missing what="event" groupId={groupId} tool="calendar" />
  );
}

export function EventPage({ plan, onBack }: { plan: Plan; onBack?: () => void }): ReactNode {
  const { groupId, group, event, when } = plan;
  const { title, placeName, description, cancelled, organiserId } = event.data;
  const dates = useDates();
  const showMenu = useEventMenu(plan, onBack);
  const { guests, myAnswer, answer } = useRsvp(plan);
  const organiser = useLive(
    ({ view, personId }) => (organiserId === personId ? 'you' : personIn(view, groupId, organiserId).name),
    [groupId, organiserId],
  );

  return (
    <Screen
      header={
        <HeroHeader
          hue={PURPOSES[group?.data.purpose ?? 'other'].hue}
          title={title}
          subtitle={`${group?.data.name} · by ${organiser}${event.pending ? ' · Pending' : ''}`}
          onBack={onBack}
          actions={showMenu && [{ label: 'Event options', icon: Ellipsis, onPress: showMenu }]}
        />
      }
    >
      {!cancelled && <ChoicePills label="Your answer" options={ANSWERS} value={myAnswer} onChange={answer} />}
      <Card>
        {cancelled && (
          <Row
            title="This event is cancelled"
            color="bad"
            leading={<Tile emblem={{ icon: Ban, hue: 'pink' }} />}
          />
        )}
        <Row
          title={dates.span(when.startsAt, when.endsAt)}
          detail={isOver(when, dates.now) ? 'This event is over' : undefined}
          leading={<DateTile {...dates.tile(when.startsAt)} />}
        />
        {placeName ? (
          <Row title={placeName} leading={<Tile emblem={{ icon: MapPin, hue: 'blue' }} />} />
        ) : null}
      </Card>
      {description ? (
        <Card padded>
          <Text selectable>{description}</Text>
        </Card>
      ) : null}
      <Guests guests={guests} />
      <AlbumStrip groupId={groupId} albumId={event.id} />
    </Screen>
  );
}
