import { CATEGORY_LABELS, type PlaceCategory } from '@friends/core/places/categories';
import type { FoundPlaces } from '@friends/core/places/endpoints';
import type { Place } from '@friends/core/places/place';

/** Each has a chip that searches for its label. */
export const SHORTCUTS: readonly PlaceCategory[] = ['cafe', 'restaurant', 'bar', 'supermarket', 'pharmacy'];

/** So that the typed name under them stays in sight. */
const FEW_CITIES = 2;

export type FirstList = 'nearby' | 'cities';

/** What the picker shows. Each place stays in the first list that has it, and an empty list goes. */
export function placeLists(
  text: string,
  known: Place[],
  found: FoundPlaces & { cities: Place[] },
  first: FirstList | undefined,
  needsPoint: boolean,
): { title: string; items: Place[] }[] {
  const isShortcut = SHORTCUTS.some((category) => CATEGORY_LABELS[category] === text);
  const ours = {
    title: 'Yours and your friends’',
    items: [...known, ...found.typed.map(({ place }) => place)],
  };
  const nearby = { title: text ? 'Places' : 'Nearest', items: found.places };
  const cities = {
    title: 'Towns and cities',
    items: first === 'cities' ? found.cities : found.cities.slice(0, isShortcut ? 0 : FEW_CITIES),
  };
  const seen = new Set<string>();
  const isListed = ({ id, point }: Place): unknown => (point ?? !needsPoint) && !seen.has(id) && seen.add(id);
  return [first ? { nearby, cities }[first] : ours, ours, nearby, cities]
    .map(({ title, items }) => ({ title, items: items.filter(isListed) }))
    .filter(({ items }) => items.length > 0);
}
