import type { Point } from '@friends/core/places/geo';
import type { Place } from '@friends/core/places/place';
import { wordsFinding, wordsIn } from '@friends/core/places/words';
import type { Pool } from 'pg';
import { inTransaction, prepared } from '../sync/sql';
import { sheetOf, spotOf } from './sheets';

/** A public place as the database holds it. */
export interface Listing extends Place {
  point: Point;
  /** More words that find it, such as "sushi". */
  keywords?: string;
}

/** The ways to find one place. Each phrase becomes an entry. */
interface Entries {
  place: string;
  spot: string;
  /** All the place's words, a bar, and its city's. Each comes after a space. */
  words: string;
  /** A word, what follows it in the name, and the city, so that a rare name of common words stands out. */
  phrases: string[];
  sheets: string[];
}

// An index row holds 2,700 bytes.
const MAX_PHRASE_LENGTH = 60;
const MAX_WORDS_LENGTH = 600;

const joined = (words: string[], maxLength: number): string =>
  words
    .join(' ')
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '');

function entriesOf(listing: Listing): Entries {
  const { id: place, point, name, city = '', keywords = '' } = listing;
  const [inName, inCity] = [wordsIn(name), wordsIn(city)];
  const own = [...new Set([...wordsFinding(listing), ...wordsIn(keywords)])];
  const words = joined(['', ...own, '|', ...inCity], MAX_WORDS_LENGTH);
  const phrases = ['', ...own].map((word) => {
    const start = inName.includes(word) ? inName.slice(inName.indexOf(word)) : [word];
    return word && joined([...start, ...inCity, ''], MAX_PHRASE_LENGTH);
  });
  return { place, spot: spotOf(point), words, phrases, sheets: phrases.map(sheetOf) };
}

const upsertPlaces = prepared<{ id: string; isNew: boolean }>(
  'upsertPlaces',
  `insert into places select listing->>'id', listing from jsonb_array_elements($1) listing
   on conflict (id) do update set listing = excluded.listing where places.listing <> excluded.listing
   returning id, xmax = 0 as "isNew"`,
);

const deleteEntries = prepared('deletePlaceEntries', 'delete from place_entries where place = any($1)');

const insertEntries = prepared(
  'insertPlaceEntries',
  `insert into place_entries select spot + sheet, place, phrase, words
   from json_to_recordset($1) as entries (place text, spot point, words text, phrases text[], sheets point[]),
     unnest(phrases, sheets) as entry (phrase, sheet)`,
);

export const LISTINGS_AT_ONCE = 1000;

/** Adds new places and rewrites changed ones, all or none. */
export function saveListings(
  pool: Pool,
  listings: readonly Listing[],
): Promise<{ added: number; changed: number }> {
  return inTransaction(pool, 'read committed', async (connection) => {
    const written = await upsertPlaces(connection, JSON.stringify(listings));
    const changed = written.flatMap(({ id, isNew }) => (isNew ? [] : id));
    if (changed.length > 0) await deleteEntries(connection, changed);
    const ids = new Set(written.map(({ id }) => id));
    await insertEntries(connection, JSON.stringify(listings.filter(({ id }) => ids.has(id)).map(entriesOf)));
    return { added: written.length - changed.length, changed: changed.length };
  });
}
