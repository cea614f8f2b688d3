import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { Card } from '../../ui/Card';
import { Chevron, Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Tile } from '../../ui/Tile';
import { TOOLS } from '../groups/emblems';
import { ExploredLink, useExplored } from './ExploredLink';
import { TripLine } from './TripLine';
import { useShowsTrips, useTripsOf } from './useTrips';

const TRIPS_SHOWN = 3;

/** Mine or a friend's. Nothing for anyone else. */
export function ProfileTrips({ personId }: { personId: string }): ReactNode {
  const go = useGo();
  const isMe = useSession().personId === personId;
  const trips = useTripsOf(personId);
  const explored = useExplored(trips);
  const openAll = (): void => go.to('PersonTrips', { personId });
  if (!useShowsTrips(personId) || (trips.length === 0 && !isMe)) return null;
  if (trips.length === 0)
    return (
      <Card>
        <Row
          title="Trips"
          detail="Keep a map of where you go"
          leading={<Tile emblem={TOOLS.trip} />}
          trailing={<Chevron />}
          onPress={openAll}
        />
      </Card>
    );
  return (
    <Section title="Trips" action={{ label: 'All trips', onPress: openAll }}>
      <Card>
        {explored.countries.length > 0 && <ExploredLink personId={personId} explored={explored} />}
        {trips.slice(0, TRIPS_SHOWN).map((trip) => (
          <TripLine key={trip.id} trip={trip} within={personId} />
        ))}
      </Card>
    </Section>
  );
}
