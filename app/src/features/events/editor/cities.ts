import { fold } from '@friends/core/fold';
import { matches, parseQuery } from '@friends/core/search/match';
import { Zone } from '@friends/core/time/localTime';
import { cityOf } from '@friends/core/time/words';
import { rawTimeZones } from '@vvo/tzdb';

const MAX_FOUND = 30;

interface City {
  zone: string;
  name: string;
  region: string;
}

const UTC = {
  name: 'UTC',
  mainCities: [],
  countryName: 'Universal time',
  alternativeName: 'GMT',
  abbreviation: '',
};

const CITIES = [...rawTimeZones, UTC].flatMap(
  ({ name: zone, mainCities, countryName, alternativeName, abbreviation }) =>
    [cityOf(zone), ...mainCities].map((name) => ({
      zone,
      name,
      region: countryName,
      folded: fold([name, countryName, alternativeName, abbreviation, zone].join(' ')),
    })),
);

/** One city for each zone that matches by city, country or name. Cities that start so come first. */
export function findCities(typed: string): City[] {
  const query = parseQuery(typed);
  const found = CITIES.filter(({ folded }) => matches(query, folded));
  return [...found.filter(({ folded }) => folded.startsWith(query.join(' '))), ...found]
    .filter((city, index, all) => all.findIndex(({ zone }) => zone === city.zone) === index)
    .slice(0, MAX_FOUND)
    .filter(({ zone }) => Zone.safeParse(zone).success);
}
