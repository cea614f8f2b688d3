import { FOREVER, type Situation } from '@friends/core/nearby/rows';
import type { Sighting } from '@friends/core/nearby/sightings';
import { isLastSeen, type SeenFriend } from '@friends/core/nearby/views';
import { HOUR, MINUTE } from '@friends/core/time/durations';
import { joined } from '@friends/core/words';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Earth from 'lucide-react-native/icons/earth';
import House from 'lucide-react-native/icons/house';
import type { LocationServices } from '../../device/location/services';
import type { Emblem } from '../../ui/Tile';
import type { Dates } from '../../wording/dates';

export const SITUATIONS: Record<Situation, Emblem & { label: string; where: string }> = {
  home: { label: 'Home', where: 'at home', icon: House, hue: 'coral' },
  work: { label: 'Work', where: 'at work', icon: Briefcase, hue: 'violet' },
  elsewhere: { label: 'Elsewhere', where: 'elsewhere', icon: Earth, hue: 'blue' },
};

export const SWITCHED_OFF = 'Location sharing and check-ins are switched off on this server.';

export const DURATIONS = [
  { hours: 1, label: 'For 1 hour' },
  { hours: 8, label: 'For 8 hours' },
  { hours: null, label: 'Until I switch it off' },
];

/** Google Play wants background use disclosed before the system asks. */
export const wordReach = ({ background }: LocationServices): string =>
  background
    ? 'For that, this app reads your location even when it is closed or not in use.'
    : 'A browser sends it only while this app is on screen.';

export function wordUntil(end: number, { now, time, isSameDay }: Dates): string {
  if (end === FOREVER) return 'until you switch it off';
  return `until ${time(end)}${isSameDay(end, now) ? '' : ' tomorrow'}`;
}

function wordAge(at: number, now: number): string {
  const age = now - at;
  if (age < MINUTE) return 'Just now';
  const ago = age < HOUR ? `${Math.floor(age / MINUTE)} min ago` : `${Math.floor(age / HOUR)} h ago`;
  return isLastSeen(at, now) ? `Last seen ${ago}` : ago;
}

/** "At Corner Café · 5 min ago" */
export function wordWhereabouts({ place, headingTo, at }: SeenFriend, now: number): string {
  const where = headingTo ? `On the way to ${headingTo}` : place && `At ${place.name}`;
  return joined([where, wordAge(at, now)]);
}

export function wordSighting({ fix, headingTo, checkIn }: Sighting): string {
  const parts = [
    fix && (headingTo ? `your way to ${headingTo}` : 'where you are'),
    checkIn && 'your check-in',
  ];
  return `Sees ${parts.filter(Boolean).join(' and ')}`;
}
