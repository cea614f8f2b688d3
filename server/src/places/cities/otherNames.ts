import type { Town } from './towns';

/** The data has one name for each town, English for some and local for others. These have two in common use. */
const NAMES_BY_COUNTRY = {
  AT: 'Vienna/Wien',
  BE: 'Brussels/Brussel/Bruxelles, Antwerp/Antwerpen, Ghent/Gent, Bruges/Brugge',
  CH: 'Geneva/Genève, Lucerne/Luzern',
  CU: 'Havana/La Habana',
  CZ: 'Prague/Praha',
  DE: 'Munich/München, Cologne/Köln, Nuremberg/Nürnberg, Hanover/Hannover',
  DK: 'Copenhagen/København, Aarhus/Århus',
  ES: 'Seville/Sevilla',
  GR: 'Athens/Athína',
  IT: 'Rome/Roma, Milan/Milano, Naples/Napoli, Turin/Torino, Florence/Firenze, Venice/Venezia, Genoa/Genova',
  MA: 'Marrakesh/Marrakech',
  MX: 'Mexico City/Ciudad de México',
  NL: 'The Hague/Den Haag',
  PL: 'Warsaw/Warszawa, Cracow/Kraków',
  PT: 'Lisbon/Lisboa',
  RO: 'Bucharest/București',
  RS: 'Belgrade/Beograd',
  RU: 'Moscow/Moskva, St Petersburg/Saint Petersburg',
  SE: 'Gothenburg/Göteborg',
  UA: 'Kiev/Kyiv',
  VN: 'Saigon/Ho Chi Minh City',
};

const namesByKey = new Map<string, string[]>();
for (const [country, towns] of Object.entries(NAMES_BY_COUNTRY))
  for (const names of towns.split(', ').map((town) => town.split('/')))
    for (const name of names) namesByKey.set(country + name, names);

export const namesOf = ({ country, name }: Town): string[] => namesByKey.get(country + name) ?? [name];
