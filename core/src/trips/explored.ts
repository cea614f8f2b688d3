import { groupBy } from '../collections';
import type { TripRow, Visit } from './rows';

export interface Explored {
  /** Two letters each. */
  countries: string[];
  cities: Visit[];
}

/** One for each city, earliest first. */
export function firstVisits(visits: readonly Visit[]): Visit[] {
  const inOrder = [...visits].sort((a, b) => a.date.localeCompare(b.date));
  return [...groupBy(inOrder, ({ country, city }) => country + city).values()].flatMap((same) =>
    same.slice(0, 1),
  );
}

/** A stop that is only planned doesn't count yet. */
export function exploredOn(trips: readonly TripRow[], today: string): Explored {
  const visits = firstVisits(trips.flatMap(({ data }) => data.visits).filter(({ date }) => date <= today));
  return {
    countries: [...new Set(visits.map(({ country }) => country))],
    cities: visits.filter(({ city }) => city),
  };
}
