import type { Place } from '@friends/core/places/place';
import { WebAddress } from '@friends/core/text';
import { Linking, Platform } from 'react-native';
import { showToast } from '../../ui/toast';

// Android has no address for directions that every maps app knows, so there the app opens on the point.
const MAPS = Platform.select({
  ios: { search: 'https://maps.apple.com/?q=', directions: 'https://maps.apple.com/?daddr=' },
  android: { search: 'geo:0,0?q=', directions: 'geo:0,0?q=' },
  default: {
    search: 'https://www.openstreetmap.org/search?query=',
    directions: 'https://www.openstreetmap.org/directions?to=',
  },
});

/** Directions to a point. A mere name is searched for, unless it is a link, as to a video call. */
export function openInMaps({ name, point }: Pick<Place, 'name' | 'point'>): void {
  const address = point
    ? `${MAPS.directions}${point.lat.toFixed(6)},${point.lng.toFixed(6)}`
    : (WebAddress.safeParse(name).data ?? MAPS.search + encodeURIComponent(name));
  Linking.openURL(address).catch(() => showToast('No app here opens this place.'));
}
