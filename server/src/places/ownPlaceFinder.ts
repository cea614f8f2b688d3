import { createRequire } from 'node:module';
import type { PlaceSearch } from '@friends/core/places/endpoints';
import { metresBetween } from '@friends/core/places/geo';
import type { Place } from '@friends/core/places/place';
import { wordsIn } from '@friends/core/places/words';
import { HOUR } from '@friends/core/time/durations';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import { Piscina } from 'piscina';
import type { PlaceFinder } from './PlaceFinder';
import { searchListings } from './searchListings';

const SEARCH_CITIES = {
  filename: new URL('cities/searchCities.ts', import.meta.url).href,
  name: 'searchCities',
};
const WALKABLE_METRES = 2000;

/** The places in our database, and the bundled cities, which a thread of their own loads at the first search. */
export function ownPlaceFinder(pool: Pool, log: FastifyBaseLogger): PlaceFinder {
  const cityWorker = new Piscina<PlaceSearch, Place[]>({
    execArgv: ['--require', createRequire(import.meta.url).resolve('tsx/cjs')],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: HOUR,
  });
  cityWorker.on('error', (err) => log.error({ err }, 'The worker for cities failed'));

  return {
    async find({ text, near }) {
      const words = wordsIn(text);
      const wantsNearest = words.length === 0;
      if (wantsNearest && text.trim()) return { places: [], cities: [] };
      // Started even if its answer is not waited for, so that the cities load while the person types.
      const cities = cityWorker.run({ text, near }, SEARCH_CITIES);
      cities.catch(() => {});
      if (wantsNearest && !near) return { places: [], cities: [] };

      const places = await searchListings(pool, words, near);
      const nearest = places[0]?.point;
      const isEnough = wantsNearest && near && nearest && metresBetween(near, nearest) < WALKABLE_METRES;
      return { places, cities: isEnough ? [] : await cities };
    },
    close: () => cityWorker.destroy(),
  };
}
