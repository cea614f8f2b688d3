import type { Place } from '@friends/core/places/place';
import type { StopDetails, TripDetails } from '@friends/core/trips/rows';

const CITIES = {
  Coimbra: ['PT', 40.21, -8.42],
  Évora: ['PT', 38.57, -7.9],
  Ghent: ['BE', 51.05, 3.72],
  Innsbruck: ['AT', 47.26, 11.39],
  Lille: ['FR', 50.63, 3.06],
  Lisbon: ['PT', 38.72, -9.13],
  Ljubljana: ['SI', 46.05, 14.51],
  Mérida: ['MX', 20.98, -89.62],
  'Mexico City': ['MX', 19.43, -99.13],
  Munich: ['DE', 48.14, 11.58],
  Oaxaca: ['MX', 17.07, -96.72],
  Paris: ['FR', 48.85, 2.35],
  Porto: ['PT', 41.15, -8.61],
  Rotterdam: ['NL', 51.92, 4.48],
  Venice: ['IT', 45.44, 12.33],
  Verona: ['IT', 45.43, 10.98],
} as const;

export type CityName = keyof typeof CITIES;
export const CITY_NAMES = Object.keys(CITIES) as CityName[];

export function city(name: CityName): Place {
  const [country, lat, lng] = CITIES[name];
  return {
    id: `sample-${CITY_NAMES.indexOf(name)}`,
    name,
    category: 'city',
    city: name,
    country,
    point: { lat, lng },
  };
}

export const HOLIDAY: TripDetails = { title: 'Holiday', dates: { from: '2026-07-01', to: '2026-07-14' } };

export const stopAt = (name: CityName, text = '', date = HOLIDAY.dates.from): StopDetails => ({
  place: city(name),
  date,
  text,
});
