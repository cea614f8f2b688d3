import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import type { PersonId } from '../ids';
import { Point } from './geo';
import { MAX_PLACE_NAME, type Place } from './place';

export const PLACES_AT_ONCE = 20;

/** Without text, it finds what is nearest. The server keeps neither field. */
const PlaceSearch = z.object({ text: z.string().max(MAX_PLACE_NAME), near: Point.optional() });
export type PlaceSearch = z.infer<typeof PlaceSearch>;

export interface FoundPlaces {
  /** Nearest first. */
  places: Place[];
  /** By the caller's friends and the people in their groups. */
  typed: { place: Place; authorId: PersonId }[];
}

export const searchPlacesEndpoint = defineEndpoint('/api/places/search', PlaceSearch).answers<FoundPlaces>();

/** Likeliest first. A call of its own, so that other places don't wait while the cities load. */
export const searchCitiesEndpoint = defineEndpoint('/api/places/cities', PlaceSearch).answers<Place[]>();
