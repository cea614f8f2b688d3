import { type InGroup, mayChangePlan } from '@friends/core/groups/access';
import { restoreTrip } from '@friends/core/trips/commands';
import { refOf, type TripRow } from '@friends/core/trips/rows';
import { deletedTripsIn, type Phase, phaseOf, tripsIn } from '@friends/core/trips/views';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DeletedSection } from '../../ui/DeletedSection';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { TOOLS } from '../groups/emblems';
import { ExploredLink, useExplored } from './ExploredLink';
import { TripCover, TripLine } from './TripLine';
import { useHomeName, useShowsTrips, useTripsOf } from './useTrips';

const PHASES: readonly [Phase, string][] = [
  ['now', 'Under way'],
  ['upcoming', 'Coming up'],
  ['past', 'Earlier'],
];

export function GroupTripsScreen({ route }: ScreenProps<'GroupTrips'>): ReactNode {
  const { groupId } = route.params;
  const trips = useLive(({ view }) => tripsIn(view, groupId), [groupId]);
  if (!useShowsTrips(groupId)) return <Missing what="page" groupId={groupId} tool="trip" />;
  return <Trips groupId={groupId} trips={trips} mayAdd />;
}

export function PersonTripsScreen({ route }: ScreenProps<'PersonTrips'>): ReactNode {
  const { personId } = route.params;
  const isMe = useSession().personId === personId;
  const trips = useTripsOf(personId);
  const explored = useExplored(trips);
  if (!useShowsTrips(personId))
    return <Missing what="page" why="You see your own trips here, and your friends’." />;
  return (
    <Trips groupId={personId} trips={trips} mayAdd={isMe}>
      {explored.countries.length > 0 && (
        <Card>
          <ExploredLink personId={personId} explored={explored} />
        </Card>
      )}
    </Trips>
  );
}

interface TripsProps extends InGroup {
  trips: readonly TripRow[];
  mayAdd: boolean;
  children?: ReactNode;
}

function Trips({ groupId, trips, mayAdd, children }: TripsProps): ReactNode {
  const go = useGo();
  const { today } = useDates();
  const newTrip = mayAdd && (
    <Button label="New trip" icon={Plus} onPress={() => go.to('NewTrip', { groupId })} />
  );
  return (
    <Screen
      header={<Header title="Trips" subtitle={useHomeName(groupId)} onBack={go.back} />}
      footer={trips.length > 0 && newTrip}
    >
      {children}
      {trips.length === 0 && (
        <EmptyState
          emblems={[TOOLS.trip]}
          title="No trips yet"
          body={
            mayAdd
              ? 'Plan a route or keep a diary of it, with a photo and a note at each stop.'
              : 'Trips that are shared with you appear here.'
          }
        >
          {newTrip}
        </EmptyState>
      )}
      {PHASES.map(([phase, title]) => {
        const items = trips.filter(({ data }) => phaseOf(data.dates, today) === phase);
        return (
          <ListSection key={phase} title={title} items={phase === 'upcoming' ? items.reverse() : items}>
            {(trip) => <TripLine key={trip.id} trip={trip} within={groupId} />}
          </ListSection>
        );
      })}
      <DeletedTrips groupId={groupId} />
    </Screen>
  );
}

function DeletedTrips({ groupId }: InGroup): ReactNode {
  const run = useRun();
  const trips = useLive(
    ({ view, personId }) =>
      deletedTripsIn(view, groupId).filter((trip) => mayChangePlan(view, trip, personId)),
    [groupId],
  );
  return (
    <DeletedSection
      items={trips.map((trip) => ({
        key: trip.id,
        title: trip.data.title,
        leading: <TripCover trip={trip} />,
        onRestore: () => run(restoreTrip, refOf(trip)),
      }))}
    />
  );
}
