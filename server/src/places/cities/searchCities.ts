import { getOrCreate } from '@friends/core/collections';
import type { PlaceSearch } from '@friends/core/places/endpoints';
import { metresBetween, type Point } from '@friends/core/places/geo';
import type { Place } from '@friends/core/places/place';
import { spellingsOf, startAll, wordsIn } from '@friends/core/places/words';
import { namesOf } from './otherNames';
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

/** A town under one of its names. */
interface Named {
  town: Town;
  words: string[];
}

const byFirstLetters = new Map<string, Named[]>();
for (const town of TOWNS)
  for (const name of namesOf(town)) {
    const named = { town, words: spellingsOf(name) };
    for (const word of named.words)
      getOrCreate(byFirstLetters, word.slice(0, FEWEST_LETTERS), () => []).push(named);
  }

/** Ten times the people count for as much as a hundredth of the distance, or half a name typed in full. */
function likelihood({ town, words }: Named, typed: string[], near: Point | undefined): number {
  const farness = near ? Math.log10(metresBetween(near, town.point) + 10_000) / 2 : 0;
  const fit = (2 * words.filter((word) => typed.includes(word)).length) / words.length;
  return Math.log10(town.population + 1000) - farness + fit;
}

/** Towns by their name, which their country may follow. Without text, the one that the searcher is in. */
export function searchCities({ text, near }: PlaceSearch): Place[] {
  const typed = wordsIn(text);
  const [first] = typed;
  if (!first) {
    const town = near && !text.trim() && townAt(near);
    return town ? [placeOf(town)] : [];
  }

  const ranked = (byFirstLetters.get(first.slice(0, FEWEST_LETTERS)) ?? [])
    .filter(
      ({ town, words }) => startAll([first], words) && startAll(typed, [...words, ...areaOf(town).words]),
    )
    .map((named) => ({ town: named.town, score: likelihood(named, typed, near) }))
    .sort((a, b) => b.score - a.score);
  return [...new Set(ranked.map(({ town }) => town))].slice(0, CITIES_AT_ONCE).map(placeOf);
}
