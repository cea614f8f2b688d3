import type { Place } from '@friends/core/places/place';
import { WebAddress } from '@friends/core/text';
import { joined } from '@friends/core/words';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Tile } from '../../ui/Tile';
import { useMyPosition } from '../nearby/useMyPosition';
import { PLACE_EMBLEMS } from './emblems';
import { openInMaps } from './openInMaps';
import type { Venue } from './PlaceField';
import { useDistance } from './useDistance';
import { useOpenPlace } from './useOpenPlace';

export function VenueRow({ venue: { placeName: name, place } }: { venue: Venue }): ReactNode {
  const openPlace = useOpenPlace();
  const point = place?.point;
  return (
    <Row
      title={name}
      detail={point && <Whereabouts place={place} />}
      leading={<Tile emblem={PLACE_EMBLEMS[place?.category ?? 'other']} />}
      onPress={place && !WebAddress.safeParse(name).success ? () => openPlace(place) : undefined}
      controls={
        <IconButton
          label={point ? 'Directions' : 'Find this place'}
          icon={Navigation}
          onPress={() => openInMaps({ name, point })}
        />
      }
    />
  );
}

/** Apart, so that the device looks for itself only when there is a distance to give. */
function Whereabouts({ place }: { place: Place }): ReactNode {
  const distance = useDistance(useMyPosition().point, place.point);
  return joined([distance && `${distance} away`, place.address ?? place.city]);
}
