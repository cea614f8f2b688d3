import { type ReactNode, useState } from 'react';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { Loading } from '../../ui/EmptyState';
import { Viewer } from '../media/viewer/Viewer';
import { MissingTrip } from './MissingTrip';
import { type OfTrip, useStops, useTrip } from './useTrips';

export function StopViewerScreen({ route: { params } }: ScreenProps<'StopViewer'>): ReactNode {
  const trip = useTrip(params);
  return trip ? <TripPhotos trip={trip} {...params} /> : <MissingTrip groupId={params.groupId} />;
}

/** Pages through the whole trip. */
function TripPhotos({ trip, groupId, itemId }: OfTrip & { groupId: string; itemId: string }): ReactNode {
  const { stops, isLoading } = useStops(trip);
  const [shownId, setShownId] = useState(itemId);
  const pages = stops.flatMap(({ data }) => data.photos.map((photo) => ({ ...data, photo })));
  const index = pages.findIndex(({ photo }) => photo.id === shownId);
  const page = pages[index];
  if (!page) return isLoading ? <Loading /> : <Missing what="photo" />;
  return (
    <Viewer
      files={[pages[index - 1]?.photo, page.photo, pages[index + 1]?.photo]}
      credit={{ groupId, personId: page.addedBy, at: page.addedAt }}
      place={index}
      position={`${index + 1} of ${pages.length}`}
      caption={page.place.name}
      onTurn={(direction) => setShownId(pages[index + direction]?.photo.id ?? shownId)}
    />
  );
}
