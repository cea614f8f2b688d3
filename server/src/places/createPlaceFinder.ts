import type { PlaceSearch } from '@friends/core/places/endpoints';
import type { Place } from '@friends/core/places/place';
import { wordsIn } from '@friends/core/places/words';
import { HOUR } from '@friends/core/time/durations';
import { createThreads } from '../createThreads';
import { ApiFailure } from '../http/ApiFailure';
import type { Engine } from '../sync/Engine';
import type { PlaceFinder } from './PlaceFinder';
import { searchListings } from './searchListings';

const MAX_WAITING = 200;

/** The places in our database, and the bundled cities, which a thread of their own loads at the first search. */
export function createPlaceFinder({ pool, log }: Pick<Engine, 'pool' | 'log'>): PlaceFinder {
  const file = new URL('cities/searchCities.ts', import.meta.url);
  const thread = createThreads<PlaceSearch, Place[]>(file, 'searchCities', log, {
    maxThreads: 1,
    idleTimeout: HOUR,
  });

  return {
    async findPlaces({ text, near }) {
      const words = wordsIn(text);
      return words.length > 0 || (near && !text.trim()) ? searchListings(pool, words, near) : [];
    },
    async findCities(search) {
      if (thread.countWaiting() >= MAX_WAITING) throw new ApiFailure('unavailable');
      return thread.run(search);
    },
    close: thread.close,
  };
}
