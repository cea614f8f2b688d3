import { followedTrips, phaseOf, tripsOfPerson } from '@friends/core/trips/views';
import type { ReactNode } from 'react';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { ListSection } from '../../ui/ListSection';
import { TripLine } from './TripLine';

/** For Home: mine, and those that I follow. */
export function TripsUnderWay(): ReactNode {
  const { today } = useDates();
  const trips = useLive(
    ({ view, personId: me, toolsOff: { value: toolsOff } }) =>
      [...tripsOfPerson(view, me, me, toolsOff), ...followedTrips(view, me, toolsOff)].filter(
        ({ data }) => phaseOf(data.dates, today) === 'now',
      ),
    [today],
  );
  return (
    <ListSection title="On the road" items={trips}>
      {(trip) => <TripLine key={trip.id} trip={trip} />}
    </ListSection>
  );
}
