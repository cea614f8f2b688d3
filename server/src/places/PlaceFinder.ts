import type { FoundPlaces, PlaceSearch } from '@friends/core/places/endpoints';

/** Finds public places. It is not told who asks. */
export interface PlaceFinder {
  find(search: PlaceSearch): Promise<Pick<FoundPlaces, 'places' | 'cities'>>;
  close?(): Promise<void>;
}
