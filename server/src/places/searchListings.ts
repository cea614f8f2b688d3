import { PLACES_AT_ONCE } from '@friends/core/places/endpoints';
import { nearestFirst, type Point } from '@friends/core/places/geo';
import { eachOnce, type Place } from '@friends/core/places/place';
import type { Pool } from 'pg';
import { inTransaction, prepared } from '../sync/sql';
import { sheetOf, spotOf, STEM_LENGTH, stemOf } from './sheets';

// How many entries a search reads for each word, which is why it costs the same in any size of database.
const READ_BY_PHRASE = 200;
const READ_BY_DISTANCE = 1000;
const MAX_LOOKED_UP_WORDS = 6;

const ANYWHERE: Point = { lat: 0, lng: 0 };

/** More than are shown, since a sheet's order is only nearly the globe's. */
const CANDIDATES = PLACES_AT_ONCE + 5;

/** For `like`, on words that each come after a space. A word holds no wildcard. */
export const patternsFor = (words: readonly string[]): string[] => words.map((word) => `% ${word}%`);

// A city's name only narrows a search. Alone, it would find all that is there.
const MATCHES = `words like all($1) and (cardinality($1) = 0 or split_part(words, '|', 1) like any($1))`;

const placesIn = (entries: string): string =>
  `array(select (select listing - 'keywords' from places where id = place) from (${entries}) found) as places`;

const selectByPhrase = prepared<{ places: Place[]; crowded: string[] }>(
  'selectPlacesByPhrase',
  `with seen as (
     select start, entry.* from unnest($3::point[], $4::text[]) as sought (sheet, start), lateral (
       select place, words, spot <-> ($2::point + sheet) as distance from place_entries
       where phrase between start and start || chr(1114111) order by phrase limit ${READ_BY_PHRASE}
     ) entry
   )
   select
     ${placesIn(`select place from seen where ${MATCHES} group by place order by min(distance) limit ${CANDIDATES}`)},
     array(select start from seen group by start having count(*) = ${READ_BY_PHRASE}) as crowded`,
);

const selectByDistance = prepared<{ places: Place[] }>(
  'selectPlacesByDistance',
  `select ${placesIn(`
     select distinct place from unnest($3::point[]) sheet, lateral (
       select place from (
         select place, words from place_entries order by spot <-> ($2::point + sheet) limit ${READ_BY_DISTANCE}
       ) nearest where ${MATCHES} limit ${CANDIDATES}
     ) entry`)}`,
);

/**
 * The nearest places in which each word starts one of theirs. A rare word's places are all read, wherever
 * they are. If every word is common, each one's nearest places are read too.
 */
export function searchListings(
  pool: Pool,
  words: readonly string[],
  near: Point | undefined,
): Promise<Place[]> {
  const patterns = patternsFor(words);
  const sought = words.slice(0, MAX_LOOKED_UP_WORDS);
  const long = sought.filter(stemOf);
  // A word too short to have a stem is looked up whole, with the space after it.
  const starts = [...new Set([...sought, sought.join(' ')])].map((start) =>
    stemOf(start) ? start : start.padEnd(STEM_LENGTH),
  );
  const origin = spotOf(near ?? ANYWHERE);

  return inTransaction(pool, 'repeatable read, read only', async (connection) => {
    const named = await selectByPhrase(connection, patterns, origin, starts.map(sheetOf), starts);
    const isWhole = long.some((word) => !named[0]?.crowded.includes(word));
    const nearby = isWhole
      ? []
      : await selectByDistance(connection, patterns, origin, (long.length > 0 ? long : ['']).map(sheetOf));
    const found = eachOnce([...named, ...nearby].flatMap(({ places }) => places));
    return nearestFirst(found, near).slice(0, PLACES_AT_ONCE);
  });
}
