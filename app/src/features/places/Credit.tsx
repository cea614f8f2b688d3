import type { Place } from '@friends/core/places/place';
import type { ReactNode } from 'react';
import { Link } from '../../ui/Link';
import { Text } from '../../ui/Text';

const SOURCES = [
  {
    idStart: 'osm-',
    lead: 'Place data © ',
    name: 'OpenStreetMap contributors',
    href: 'https://www.openstreetmap.org/copyright',
  },
  { idStart: 'city-', lead: 'City data from ', name: 'GeoNames (CC BY)', href: 'https://www.geonames.org' },
];

/** Names where these places are from, as their licences ask. */
export function Credit({ places }: { places: readonly Place[] }): ReactNode {
  return SOURCES.filter(({ idStart }) => places.some(({ id }) => id.startsWith(idStart))).map(
    ({ lead, name, href }) => (
      <Text key={href} variant="detail" color="muted" centered>
        {lead}
        <Link href={href}>{name}</Link>
      </Text>
    ),
  );
}
