import type { Feature } from '../sync/model';
import { closeSpace, friendsSpace, mainSpace } from '../sync/space';
import {
  acceptFriend,
  askFoundFriend,
  askFriend,
  blockPerson,
  forgetFriend,
  setCloseFriend,
  unblockPerson,
  unfriend,
} from './commands';
import { leavePairChat, startPairChat } from './pairs';
import { Block, Friend, Pair } from './rows';

export const friends: Feature = {
  kinds: [Friend, Block, Pair],
  commands: [
    askFriend,
    askFoundFriend,
    acceptFriend,
    unfriend,
    setCloseFriend,
    blockPerson,
    unblockPerson,
    forgetFriend,
    startPairChat,
    leavePairChat,
  ],
  grants: (reader, home) =>
    reader
      .list(Friend, mainSpace(home))
      .filter(({ data }) => data.status === 'friends')
      .flatMap(({ id: person, data }) =>
        [friendsSpace(home), ...(data.isClose ? [closeSpace(home)] : [])].map((space) => ({
          space,
          person,
          floor: 0,
        })),
      ),
};
