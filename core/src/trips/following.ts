import { z } from 'zod';
import type { PersonId } from '../ids';
import { atHome } from '../people/commands';
import { defineCommand } from '../sync/command';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { Following, TripRef } from './rows';

/** Beyond this the oldest is let go: a trip that is gone can't be unfollowed by hand. */
const MAX_FOLLOWED = 200;

const followingId = ({ groupId, tripId }: TripRef): string => `${groupId}/${tripId}`;

export const isFollowing = (reader: Reader, me: PersonId, ref: TripRef): boolean =>
  reader.get(Following, mainSpace(me), followingId(ref)) !== undefined;

/** It opens nothing: alerts go only to those who see the new stop. */
export const followTrip = defineCommand({
  name: 'followTrip',
  input: TripRef.extend({ follows: z.boolean() }),
  tool: 'trip',
  ...atHome,
  run({ follows, ...ref }, tx) {
    const [space, id] = [mainSpace(tx.actor), followingId(ref)];
    if (follows) tx.put(Following, space, { id, data: { ...ref, since: tx.at } });
    const latestFirst = tx.list(Following, space).sort((a, b) => b.data.since - a.data.since);
    for (const [index, row] of latestFirst.entries())
      if (index >= MAX_FOLLOWED || (row.id === id && !follows)) tx.remove(Following, row);
  },
});
