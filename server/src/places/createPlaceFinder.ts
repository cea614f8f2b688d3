import type { PlaceSearch } from '@friends/core/places/endpoints';
import { metresBetween } from '@friends/core/places/geo';
import type { Place } from '@friends/core/places/place';
import { wordsIn } from '@friends/core/places/words';
import { HOUR } from '@friends/core/time/durations';
import { createThreads } from '../createThreads';
import type { Engine } from '../sync/Engine';
import type { PlaceFinder } from './PlaceFinder';
import { searchListings } from './searchListings';

const WALKABLE_METRES = 2000;

/** The places in our database, and the bundled cities, which a thread of their own loads at the first search. */
export function createPlaceFinder({ pool, log }: Pick<Engine, 'pool' | 'log'>): PlaceFinder {
  const file = new URL('cities/searchCities.ts', import.meta.url);
  const thread = createThreads<PlaceSearch, Place[]>(file, 'searchCities', log, {
    maxThreads: 1,
    idleTimeout: HOUR,
  });

  return {
    async find({ text, near }) {
      const words = wordsIn(text);
      const wantsNearest = words.length === 0;
      if (wantsNearest && text.trim()) return { places: [], cities: [] };
      // Started even if its answer is not waited for, so that the cities load while the person types.
      const cities = thread.run({ text, near });
      cities.catch(() => {});
      if (wantsNearest && !near) return { places: [], cities: [] };

      const places = await searchListings(pool, words, near);
      const nearest = places[0]?.point;
      const isEnough = wantsNearest && near && nearest && metresBetween(near, nearest) < WALKABLE_METRES;
      return { places, cities: isEnough ? [] : await cities };
    },
    close: thread.close,
  };
}
