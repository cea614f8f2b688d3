import { groupOf } from '@friends/core/groups/rows';
import { aboutOf, Audience, spaceFor } from '@friends/core/people/rows';
import { homeOf } from '@friends/core/sync/space';
import { MAX_PAGE_SIZE } from '@friends/core/sync/wire';
import { Stop, type StopRow, stopsOf, tripOf, type TripRef, type TripRow } from '@friends/core/trips/rows';
import { showsTrips, tripsOfPerson } from '@friends/core/trips/views';
import { useCallback, useEffect } from 'react';
import { useSession } from '../../session/contexts';
import { useLive } from '../../session/useLive';

export interface OfTrip {
  trip: TripRow;
}

export const useShowsTrips = (home: string): boolean =>
  useLive(({ view, personId, toolsOff }) => showsTrips(view, personId, home, toolsOff.value), [home]);

export function useTrip({ groupId, tripId }: TripRef): TripRow | undefined {
  const trip = useLive(({ view }) => tripOf(view, { groupId, tripId }), [groupId, tripId]);
  return useShowsTrips(groupId) ? trip : undefined;
}

export const useTripsOf = (personId: string): TripRow[] =>
  useLive(
    ({ view, personId: me, toolsOff }) => tripsOfPerson(view, me, personId, toolsOff.value),
    [personId],
  );

/** The name of a group or a friend. Undefined for me. */
export const useHomeName = (home: string): string | undefined =>
  useLive(
    ({ view, personId }) =>
      home === personId ? undefined : (groupOf(view, home) ?? aboutOf(view, home))?.data.name,
    [home],
  );

interface Stops {
  stops: StopRow[];
  isLoading: boolean;
  hasFailed: boolean;
  loadRest: () => void;
}

/** Loads them all, since the route needs every one. */
export function useStops(trip: TripRow): Stops {
  const session = useSession();
  const { space, id: parent } = trip;
  const { stops, history } = useLive(
    (live) => {
      // A change of audience that waits in the outbox moves only the stops that are in memory.
      for (const audience of Audience.options)
        live.view.list(Stop, spaceFor(audience, homeOf(space)), parent);
      return { stops: stopsOf(live.view, trip), history: live.history({ space, kind: Stop.name, parent }) };
    },
    [space, parent],
  );
  const loadRest = useCallback(
    () => void session.loadOlder({ space, kind: Stop.name, parent }, MAX_PAGE_SIZE),
    [session, space, parent],
  );
  useEffect(() => {
    if (history === 'hasOlder') loadRest();
  }, [history, stops, loadRest]);
  const hasFailed = history === 'failed';
  return { stops, isLoading: history !== 'complete' && !hasFailed, hasFailed, loadRest };
}
