import { WebAddress } from '@friends/core/text';
import { Linking, Platform } from 'react-native';
import { showToast } from '../../../ui/toast';

const MAP_SEARCH = Platform.select({
  ios: 'https://maps.apple.com/?q=',
  android: 'geo:0,0?q=',
  default: 'https://www.openstreetmap.org/search?query=',
});

/** In the device's maps, unless the place is a link, as to a video call. */
export function openPlace(place: string): void {
  const address = WebAddress.safeParse(place).data ?? MAP_SEARCH + encodeURIComponent(place);
  Linking.openURL(address).catch(() => showToast('No app here opens this place.'));
}
