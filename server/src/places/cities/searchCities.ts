import { getOrCreate } from '@friends/core/collections';
import type { PlaceSearch } from '@friends/core/places/endpoints';
import { metresBetween } from '@friends/core/places/geo';
import type { Place } from '@friends/core/places/place';
import { spellingsOf, startAll, wordsIn } from '@friends/core/places/words';
import { type Town, townAt, TOWNS } from './towns';

const CITIES_AT_ONCE = 5;
const FEWEST_LETTERS = 2;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const areas = new Map<string, { name: string; words: string[] }>();

/** "France", or "TX, United States". */
function areaOf({ country, region }: Town): { name: string; words: string[] } {
  const state = country === 'US' ? `${region}, ` : '';
  return getOrCreate(areas, state + country, () => {
    const name = state + (countryNames.of(country) ?? country);
    return { name, words: wordsIn(`${name} ${country}`) };
  });
}

function placeOf(town: Town): Place {
  const { id, name, point, country } = town;
  return { id: `city-${id}`, name, category: 'city', point, address: areaOf(town).name, city: name, country };
}

const byFirstLetters = new Map<string, { town: Town; words: string[] }[]>();
for (const town of TOWNS) {
  const named = { town, words: spellingsOf(town.name) };
  for (const word of named.words)
    getOrCreate(byFirstLetters, word.slice(0, FEWEST_LETTERS), () => []).push(named);
}

/** Towns by their name, which their country may follow. Without text, the one that the searcher is in. */
export function searchCities({ text, near }: PlaceSearch): Place[] {
  const typed = wordsIn(text);
  const [first] = typed;
  if (!first) {
    const town = near && townAt(near);
    return town ? [placeOf(town)] : [];
  }

  const scored = [
    ...new Set(
      byFirstLetters.get(first.slice(0, FEWEST_LETTERS))?.filter(({ words }) => startAll([first], words)),
    ),
  ]
    .filter(({ town, words }) => startAll(typed, [...words, ...areaOf(town).words]))
    .map(({ town, words }) => {
      // Ten times the people count for as much as a hundredth of the distance, or half a name typed in full.
      const size = Math.log10(town.population + 1000);
      const farness = near ? Math.log10(metresBetween(near, town.point) + 10_000) / 2 : 0;
      const fit = (2 * words.filter((word) => typed.includes(word)).length) / words.length;
      return { town, score: size - farness + fit };
    });
  return scored
    .sort((a, b) => b.score - a.score)
    .slice(0, CITIES_AT_ONCE)
    .map(({ town }) => placeOf(town));
}
