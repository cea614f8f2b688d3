import { v5 } from 'uuid';
import { z } from 'zod';
import { fold } from '../fold';
import type { PersonId } from '../ids';
import { atHome } from '../people/commands';
import { defineCommand } from '../sync/command';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { type Place, PlaceName } from './place';
import { TypedPlace } from './rows';
import { spellingsOf } from './words';

// Stored ids depend on it.
const TYPED_PLACES = '5d0c7f2e-9a41-4b6d-8e37-c1f4a2b96d58';

export const MAX_TYPED_PLACES = 200;

export const nameAsPlace = (id: string, name: string): Place => ({ id, name, category: 'other' });

/** One person's name is one place however often they type it, while Ana's "Home" is not Bo's. */
export const typedPlace = (author: PersonId, name: string): Place =>
  nameAsPlace(`typed-${v5(author + fold(name).replace(/\s+/g, ' '), TYPED_PLACES)}`, name);

export const isSharedBy = (reader: Reader, author: PersonId, placeId: string): boolean =>
  reader.get(TypedPlace, mainSpace(author), placeId) !== undefined;

/** Lets the actor's friends and groups find a name, or no longer. The oldest makes room for one too many. */
export const shareTypedPlace = defineCommand({
  name: 'shareTypedPlace',
  input: z.object({ name: PlaceName, isShared: z.boolean() }),
  ...atHome,
  run({ name, isShared }, tx) {
    const [space, { id }] = [mainSpace(tx.actor), typedPlace(tx.actor, name)];
    const shared = tx.get(TypedPlace, space, id);
    if (!isShared) return shared && tx.remove(TypedPlace, shared);
    const oldest = tx.list(TypedPlace, space).at(-MAX_TYPED_PLACES);
    if (oldest && !shared) tx.remove(TypedPlace, oldest);
    tx.put(TypedPlace, space, { id, data: { name, words: ['', ...spellingsOf(name)].join(' ') } });
  },
});
