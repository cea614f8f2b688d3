import { stopIdOf } from '@friends/core/trips/rows';
import { addStop, editStop, type StopRef } from '@friends/core/trips/stopCommands';
import { phaseOf } from '@friends/core/trips/views';
import { type ReactNode, useState } from 'react';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useClient } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useSave } from '../../session/useRun';
import { Loading } from '../../ui/EmptyState';
import { MissingTrip } from './MissingTrip';
import { StopForm } from './StopForm';
import { type OfTrip, useStops, useTrip } from './useTrips';

export function NewStopScreen({ route: { params } }: ScreenProps<'NewStop'>): ReactNode {
  const save = useSave();
  const { today } = useDates();
  const [stopId] = useState(useClient().newId);
  const trip = useTrip(params);
  if (!trip) return <MissingTrip groupId={params.groupId} />;
  const { dates, visits } = trip.data;
  const date = phaseOf(dates, today) === 'now' ? today : (visits.at(-1)?.date ?? dates.from);
  return (
    <StopForm
      trip={trip}
      stopId={stopId}
      title="New stop"
      submitLabel="Add stop"
      stop={{ date, text: '', photos: [] }}
      save={({ details, addedPhotos }) => save(addStop, { ...params, stopId, details, photos: addedPhotos })}
    />
  );
}

export function EditStopScreen({ route: { params } }: ScreenProps<'EditStop'>): ReactNode {
  const trip = useTrip(params);
  return trip ? <EditStop trip={trip} stopRef={params} /> : <MissingTrip groupId={params.groupId} />;
}

function EditStop({ trip, stopRef }: OfTrip & { stopRef: StopRef }): ReactNode {
  const save = useSave();
  const { stops, isLoading } = useStops(trip);
  const stop = stops.find((each) => stopIdOf(each) === stopRef.stopId);
  if (!stop) return isLoading ? <Loading /> : <Missing what="stop" />;
  return (
    <StopForm
      trip={trip}
      stopId={stopRef.stopId}
      title="Edit stop"
      submitLabel="Save"
      stop={stop.data}
      save={({ changes, addedPhotos, removedPhotos }) =>
        save(editStop, { ...stopRef, changes, addedPhotos, removedPhotos })
      }
    />
  );
}
