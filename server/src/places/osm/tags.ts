import type { PlaceCategory } from '@friends/core/places/categories';
import { MAX_PLACE_NAME, Place, PlaceName } from '@friends/core/places/place';
import type { Listing } from '../listings';
import type { Tags } from './readExtract';

/** The first line that fits decides. A line without values fits any. */
const CATEGORY_TAGS: [category: PlaceCategory, key: string, values?: string][] = [
  ['cafe', 'amenity', 'cafe'],
  ['restaurant', 'amenity', 'restaurant fast_food food_court ice_cream'],
  ['bar', 'amenity', 'bar pub biergarten nightclub'],
  ['pharmacy', 'amenity', 'pharmacy'],
  ['cinema', 'amenity', 'cinema'],
  ['theatre', 'amenity', 'theatre arts_centre music_venue concert_hall events_venue'],
  ['library', 'amenity', 'library'],
  ['school', 'amenity', 'school kindergarten college university'],
  ['health', 'amenity', 'hospital clinic doctors dentist veterinary'],
  ['bank', 'amenity', 'bank atm bureau_de_change'],
  ['station', 'amenity', 'bus_station ferry_terminal'],
  ['fuel', 'amenity', 'fuel charging_station'],
  ['worship', 'amenity', 'place_of_worship'],
  [
    'supermarket',
    'shop',
    'supermarket convenience grocery greengrocer butcher seafood deli cheese health_food',
  ],
  ['bakery', 'shop', 'bakery pastry'],
  ['pharmacy', 'shop', 'chemist'],
  ['hardware', 'shop', 'hardware doityourself garden_centre paint'],
  ['shop', 'shop'],
  ['hotel', 'tourism', 'hotel hostel motel guest_house camp_site alpine_hut'],
  ['museum', 'tourism', 'museum gallery'],
  ['park', 'leisure', 'park garden playground nature_reserve dog_park'],
  ['sport', 'leisure', 'sports_centre sports_hall fitness_centre stadium ice_rink bowling_alley water_park'],
  ['sight', 'tourism', 'attraction viewpoint zoo aquarium theme_park'],
  ['sight', 'natural', 'beach'],
  ['station', 'railway', 'station halt'],
  ['other', 'aeroway', 'aerodrome'],
  ['other', 'amenity'],
];
const RULES = CATEGORY_TAGS.map(([category, key, values]) => ({ category, key, values: values?.split(' ') }));

/** Undefined unless it can be stored and shows something. */
const tidied = (parts: (string | undefined)[]): string | undefined =>
  PlaceName.safeParse(parts.join(' ').replace(/\s+/g, ' ').slice(0, MAX_PLACE_NAME)).data;

export type Described = Omit<Listing, 'id' | 'point'>;

/** Undefined for what has no name, or is no place to go to. */
export function describe(tags: Tags): Described | undefined {
  const rule =
    tags.name && RULES.find(({ key, values }) => tags[key] && (values?.includes(tags[key]) ?? true));
  const name = rule && tidied([tags.name]);
  if (!name) return undefined;
  const kind = tags[rule.key]?.replace(/^yes$/, '');
  return {
    name,
    category: rule.category,
    address: tags['addr:street'] && tidied([tags['addr:street'], tags['addr:housenumber']]),
    country: Place.shape.country.safeParse(tags['addr:country']).data,
    keywords: tidied([kind, tags.cuisine, tags.sport, tags.brand, tags['name:en']]),
  };
}
