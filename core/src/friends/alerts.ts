import type { NewsType } from '../notifications/wording';
import { personPath } from '../paths';
import { friendOf, type FriendStatus } from './rows';

function whileStanding(status: FriendStatus, body: string): NewsType {
  return {
    word(reader, { actor }, me) {
      const side = friendOf(reader, me, actor)?.data;
      return side?.status === status
        ? { kind: 'friends', topic: side.name, body, path: personPath(actor) }
        : undefined;
    },
  };
}

export const friendNews = {
  friendRequest: whileStanding('askedMe', 'Wants to be friends'),
  friendAccepted: whileStanding('friends', 'Accepted your friend request'),
};
