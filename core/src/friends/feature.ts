import type { Feature } from '../sync/model';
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
import { friendGrants } from './grants';
import { leavePairChat, startPairChat } from './pairs';
import { Block, Friend, Knock, Pair } from './rows';

export const friends: Feature = {
  kinds: [Friend, Block, Knock, Pair],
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
  grants: friendGrants,
};
