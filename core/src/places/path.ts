import { Place } from './place';

/** A place as the text of an address. */
export type PlaceParameters = { placeId: string } & Partial<
  Record<Exclude<keyof Place, 'id' | 'point'> | 'lat' | 'lng', string>
>;

/** It carries the whole place, so that its screen opens offline and after a reload. */
export function placePath({ id, point, ...fields }: Place): string {
  const query = Object.entries({ ...fields, ...point }).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return `/places/${id}?${query.join('&')}`;
}

export function placeIn({ placeId, lat, lng, ...fields }: PlaceParameters): Place | undefined {
  const point = lat && lng ? { lat: Number(lat), lng: Number(lng) } : undefined;
  return Place.safeParse({ ...fields, id: placeId, point }).data;
}
