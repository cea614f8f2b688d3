import { type SeenFriend, seenFriends } from '@friends/core/nearby/views';
import type { Point } from '@friends/core/places/geo';
import { useLive } from '../../session/useLive';
import { useMyPosition } from './useMyPosition';
import { myFixIn, sightingsIn } from './useSharing';

/** Distances run from this device or, if it doesn't know where it is, from the one that I share from. */
export function useSeenFriends(): { friends: SeenFriend[]; myPoint: Point | undefined } {
  const { point } = useMyPosition();
  return useLive(
    (session) => {
      const myPoint = point ?? myFixIn(session);
      const friends = seenFriends(session.view, session.personId, sightingsIn(session) ?? new Map(), myPoint);
      return { friends, myPoint };
    },
    [point],
  );
}
