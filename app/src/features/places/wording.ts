import type { ApiError } from '@friends/core/api/endpoint';
import { CATEGORY_LABELS } from '@friends/core/places/categories';
import type { Place } from '@friends/core/places/place';
import { joined } from '@friends/core/words';
import type { LocationPermission } from '../../device/location/services';
import { wordError } from '../../wording/errors';

/** "Café · Canal Street 4, Amsterdam", or a city's country. Empty for a typed name. */
export function describePlace({ category, address, city }: Place): string {
  if (category === 'city') return address ?? CATEGORY_LABELS.city;
  const where = [address, city].filter(Boolean).join(', ');
  return joined([category !== 'other' && CATEGORY_LABELS[category], where]);
}

export const wordFailure = (error: ApiError, needsPoint: boolean): string =>
  error === 'unavailable'
    ? `Can’t reach the server, so places may be missing.${needsPoint ? '' : ' You can still type a name.'}`
    : wordError(error);

export function wordNothing(
  text: string,
  permission: LocationPermission | undefined,
  needsPoint: boolean,
): string {
  if (needsPoint) return 'Search for the town or a place close by. Street addresses aren’t listed.';
  if (text) return 'Nothing goes by that name, but you can use it as it is.';
  return permission === 'blocked'
    ? 'Location is off for this app, so search by name.'
    : 'Any name will do, such as “Bo’s place”.';
}
