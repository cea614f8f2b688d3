import { randomUUID } from 'node:crypto';
import type { PlaceCategory } from '@friends/core/places/categories';
import type { Place } from '@friends/core/places/place';
import { addTip } from '@friends/core/places/tips';
import { shareTypedPlace } from '@friends/core/places/typed';
import { wordsIn } from '@friends/core/places/words';
import { DAY } from '@friends/core/time/durations';
import type { Listing } from '@friends/server/places/listings';
import type { Device } from '../harness/Device';
import type { Circle } from './groups';

function sample(name: string, category: PlaceCategory, address: string, lat: number, lng: number): Listing {
  const id = ['sample', ...wordsIn(name)].join('-');
  return { id, name, category, address, point: { lat, lng }, city: 'Amsterdam', country: 'NL' };
}

/** An invented neighbourhood. */
export const SAMPLE_PLACES = {
  cornerCafe: sample('Corner Café', 'cafe', 'Heron Street 1', 52.37, 4.89),
  littleBean: sample('Little Bean', 'cafe', 'Ropemakers’ Lane 14', 52.3728, 4.8851),
  bakery: sample('Crumb & Crust', 'bakery', 'Heron Street 9', 52.3705, 4.8909),
  market: sample('Canal Market', 'supermarket', 'Barge Quay 22', 52.3689, 4.8878),
  pharmacy: sample('Willow Pharmacy', 'pharmacy', 'Willow Square 3', 52.3714, 4.8926),
  hardware: sample('Nuts & Bolts', 'hardware', 'Anvil Street 40', 52.3672, 4.8932),
  bookshop: sample('Second Chapter', 'shop', 'Ropemakers’ Lane 2', 52.3721, 4.8868),
  trattoria: sample('Trattoria Lumaca', 'restaurant', 'Barge Quay 5', 52.3683, 4.8896),
  noodles: sample('Nine Noodles', 'restaurant', 'Lantern Alley 9', 52.3739, 4.8978),
  boathouse: sample('The old boathouse', 'restaurant', 'Sluice Path 1', 52.3621, 4.9034),
  bar: sample('The Tipsy Heron', 'bar', 'Heron Street 31', 52.3712, 4.8887),
  cinema: sample('Cinema Zenith', 'cinema', 'Willow Square 12', 52.3662, 4.8845),
  museum: sample('Museum of Small Things', 'museum', 'Clockmakers’ Row 7', 52.3649, 4.8912),
  library: sample('Quayside Library', 'library', 'Barge Quay 60', 52.3756, 4.9021),
  park: sample('Orchard Park', 'park', 'Orchard Road', 52.3608, 4.8772),
  climbingHall: sample('The climbing hall', 'sport', 'Depot Road 18', 52.3782, 4.8784),
  hotel: sample('Hotel Slow Morning', 'hotel', 'Clockmakers’ Row 20', 52.3657, 4.8957),
};

export const venue = (place: Place): { place: Place; placeName: string } => ({
  place,
  placeName: place.name,
});

export async function seedPlaces({ ana, bo, cleo, dev }: Circle): Promise<void> {
  const { cornerCafe, bakery, climbingHall, trattoria } = SAMPLE_PLACES;
  const tips: [Device, Place, daysAgo: number, text: string][] = [
    [cleo, cornerCafe, 2, 'The cardamom buns are gone by ten. Ask for the window seat upstairs.'],
    [bo, cornerCafe, 19, 'Cards only, and no laptops at the weekend.'],
    [ana, bakery, 6, 'Yesterday’s sourdough is half price, and makes better toast.'],
    [cleo, climbingHall, 11, 'Quiet before noon. They rent out shoes.'],
    [dev, trattoria, 30, 'Book ahead, and order whatever is on the blackboard.'],
  ];
  await Promise.all([
    ...tips.map(([author, place, daysAgo, text]) =>
      author.act(addTip, { tipId: randomUUID(), place, text, at: Date.now() - daysAgo * DAY }),
    ),
    bo.act(shareTypedPlace, { name: 'Bo’s place', isShared: true }),
    dev.act(shareTypedPlace, { name: 'The allotment', isShared: true }),
  ]);
}
