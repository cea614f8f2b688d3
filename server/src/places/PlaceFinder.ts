import type { PlaceSearch } from '@friends/core/places/endpoints';
import type { Place } from '@friends/core/places/place';

/** Finds public places. It is not told who asks. */
export interface PlaceFinder {
  findPlaces(search: PlaceSearch): Promise<Place[]>;
  findCities(search: PlaceSearch): Promise<Place[]>;
  close?(): Promise<void>;
}
