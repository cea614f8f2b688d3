import { type Gathering, guestsOf } from '../events/guests';
import { friendOf } from '../friends/rows';
import type { PersonId } from '../ids';
import type { Person } from '../people/person';
import type { Point } from '../places/geo';
import type { Reader } from '../sync/source';
import { sharingOf } from './rows';

interface JourneyOffer {
  title: string;
  /** My close friends who are going, or might. */
  guests: Person[];
  destination: Point | null;
}

/** What "On my way" offers. Nothing while I hide, or if no guest could follow. */
export function journeyTo(
  reader: Reader,
  gathering: Gathering,
  me: PersonId,
  now: number,
): JourneyOffer | undefined {
  const guests = guestsOf(reader, gathering).flatMap(({ person, answer }) =>
    answer && answer !== 'no' && friendOf(reader, me, person.id)?.data.isClose ? person : [],
  );
  if (guests.length === 0 || sharingOf(reader, me, now).hiddenUntil) return undefined;
  const { title, place } = gathering.occurrence;
  // Nobody arrives at the middle of a city.
  return { title, guests, destination: (place?.category !== 'city' && place?.point) || null };
}
