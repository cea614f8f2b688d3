import { DatePoll } from '../datePolls/rows';
import { Event } from '../events/rows';
import { sidesOf } from '../friends/rows';
import { knownPerson } from '../friends/views';
import type { PersonId } from '../ids';
import type { Person } from '../people/person';
import type { View } from '../sync/source';
import { friendsSpace } from '../sync/space';
import type { Place } from './place';
import { Tip, type TipRow, TypedPlace } from './rows';
import { nameAsPlace } from './typed';

export interface ShownTip {
  tip: TipRow;
  author: Person;
}

/** Mine and my friends', newest first. */
export function tipsAt(view: View, me: PersonId, placeId: string): ShownTip[] {
  return [me, ...sidesOf(view, me, 'friends').map(({ data }) => data.personId)]
    .flatMap((authorId) =>
      view.list(Tip, friendsSpace(authorId), placeId).flatMap((tip) => {
        const author = knownPerson(view, me, authorId);
        return author ? { tip, author } : [];
      }),
    )
    .sort((a, b) => b.tip.data.at - a.tip.data.at);
}

/** What can be picked without the server. A place may be there more than once. */
export const placesOnDevice = (view: View): Place[] => [
  ...view.all(TypedPlace).map(({ id, data }) => nameAsPlace(id, data.name)),
  ...[...view.all(Event), ...view.all(DatePoll), ...view.all(Tip)].flatMap(({ data }) => data.place ?? []),
];
